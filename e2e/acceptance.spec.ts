import { expect, overviewOf, shown, startServer, test } from './support';
import { signInAuthor } from './support/author';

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

test('the graph labels its points, and f′ can be added', async ({ page }) => {
  await page.goto(`/analyse/graph?f=${encodeURIComponent('x^3 - 3x')}`);
  const graph = shown(page, 'graph');
  for (const label of ['(−1.7321, 0)', '(1.7321, 0)', '(−1, 2)', '(1, −2)', 'Zero & Inflection']) {
    await expect(graph).toContainText(label);
  }
  const dashed = graph.locator('path[stroke-dasharray]');
  await expect(dashed).toHaveCount(0);
  await page.getByRole('checkbox').first().click();
  await expect(dashed.first()).toBeAttached();
});

test('zeros in any order and within 0.01 solve an exercise, also after a reload', async ({ page }) => {
  await page.goto('/exercises/task?id=ex-014');
  for (const [index, text] of ['3', '1', '2.004'].entries()) {
    if (index > 0) await page.getByTestId('zeros-add').click();
    await page.locator(`input[data-testid="zeros-${index + 1}-x"]`).fill(text);
  }
  await page.getByTestId('check').click();
  await expect(page.getByTestId('outcome-right')).toBeVisible();
  await expect(shown(page, 'status-solved').first()).toBeVisible();
  await page.reload();
  await expect(shown(page, 'status-solved').first()).toBeVisible();
});

test('offline, a synced topic shows its text and says that the video needs a connection', async ({ page, context }) => {
  await page.goto('/explanations');
  const topic = page.getByTestId('topic').filter({ has: page.getByTestId('badge-video') });
  // A browser, unlike a phone, has to download the screen's code first.
  await topic.last().click();
  await expect(page.getByTestId('play-video')).toBeVisible();
  await expect(page.locator('[data-formula] svg').filter({ visible: true }).first()).toBeVisible();
  await page.waitForLoadState('networkidle');
  await shown(page, 'back').click();
  await context.setOffline(true);
  await topic.first().click();
  await expect(page.getByText('Video needs a connection')).toBeVisible();
  await expect(page.locator('[data-formula]').filter({ visible: true }).first()).toBeVisible();
});

test('a question of five characters cannot be sent', async ({ page }) => {
  const server = await startServer();
  try {
    await (await signInAuthor(server)).publish({ contact_address: 'author@example.org' });
    await page.goto(`${server.url}/more/ask`);
    await page.getByTestId('ask-message').fill('Hello');
    await expect(page.getByTestId('ask-send')).toBeDisabled();
    await page.getByTestId('ask-message').fill('Hello, what is a saddle point?');
    await expect(page.getByTestId('ask-send')).toBeEnabled();
  } finally {
    await server.stop();
  }
});
