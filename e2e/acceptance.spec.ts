import { expect, overviewOf, shown, test } from './support';

test('a saved function survives a reload, and can be edited and deleted', async ({ page }) => {
  await page.goto(`/?f=${encodeURIComponent('x^3 - 3x')}`);
  await page.getByTestId('save').dblclick();
  const rows = page.getByTestId('saved-function');
  const formula = rows.locator('[data-formula]');
  await expect(rows).toHaveCount(1);

  await page.goto('/');
  await expect(formula).toHaveAttribute('data-formula', 'f(x) = x³ − 3x');
  await rows.click();
  await page.getByTestId('coefficient-c').fill('5');
  await page.getByTestId('save').click();
  await expect(formula).toHaveAttribute('data-formula', 'f(x) = x³ + 5x');

  await page.getByTestId('delete-saved').click();
  await page.getByTestId('confirm').click();
  await expect(rows).toHaveCount(0);
});

test('a = 0 is refused, and Analyse is disabled', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('coefficient-a').fill('0');
  await expect(page.getByText(/Not a cubic function/).first()).toBeVisible();
  await expect(page.getByTestId('analyse')).toBeDisabled();
});

test('the app contacts no host but its own', async ({ page, server }) => {
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await page.goto(overviewOf('x^3 - 3x'));
  await expect(shown(page, 'card-graph').locator('svg').first()).toBeVisible();
  for (const tab of ['exercises', 'explanations', 'more']) await page.getByTestId(`tab-${tab}`).click();
  await page.waitForLoadState('networkidle');
  expect([...origins]).toEqual([new URL(server.url).origin]);
});
