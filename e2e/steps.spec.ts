import { type Locator, type Page } from '@playwright/test';
import { doubleTextSize, expect, expectAccessible, german, overviewOf, shown, smallPhone, test } from './support';

const THREE_ZEROS = 'x^3 - 6x^2 + 11x - 6';
const UGLY = '-999.9999x^3 + 123.4567x^2 - 765.4321x + 0.0001';

const stepsOf = (f: string, section: string, more: Record<string, string> = {}): string =>
  `/analyse/steps?${new URLSearchParams({ f, section, ...more })}`;

const formulasIn = (part: Locator): Promise<string> =>
  part
    .locator('[data-formula]')
    .evaluateAll((nodes) => nodes.map((node) => node.getAttribute('data-formula')).join('\n'));

async function expectFormulas(part: Locator, ...texts: string[]): Promise<void> {
  for (const text of texts) await expect.poll(() => formulasIn(part)).toContain(text);
}

async function analyse(page: Page, coefficients: readonly string[]): Promise<void> {
  await page.goto('/');
  for (const [index, value] of coefficients.entries()) await shown(page, `coefficient-${'abcd'[index]}`).fill(value);
  await shown(page, 'analyse').click();
}

async function openNewton(page: Page, start: string): Promise<void> {
  await analyse(page, ['1', '0', '-3', '1']);
  await shown(page, 'card-zeros').click();
  await shown(page, 'method-newton').click();
  await expect(shown(page, 'newton-start')).toHaveValue('0');
  await shown(page, 'newton-start').click();
  await shown(page, 'key-backspace').click();
  await shown(page, `key-${start}`).click();
}

test('the overview gives the results of x³ − 3x in order', async ({ page }) => {
  await analyse(page, ['1', '0', '-3', '0']);
  await expectFormulas(shown(page, 'card-zeros'), '−√3 ≈ −1.7321', '= 0', '= √3 ≈ 1.7321');
  await expect(shown(page, 'card-symmetry')).toContainText('origin');
  await expect(shown(page, 'card-extrema')).toContainText(/maximum.*minimum/is);
  await expectFormulas(shown(page, 'card-extrema'), '(−1, 2)\n(1, −2)');
  await expectFormulas(shown(page, 'card-inflection'), '(0, 0)');
  await expect(shown(page, 'card-interval')).toBeAttached();
  const cards = await page.getByTestId(/^card-/).evaluateAll((nodes) => nodes.map(({ dataset }) => dataset.testid));
  expect(cards.slice(0, 7).join(' ').replaceAll('card-', '')).toBe(
    'derivatives symmetry zeros infinity extrema inflection graph',
  );
});

test('Horner divides by x = 1, and factoring gives its reason', async ({ page }) => {
  await analyse(page, ['1', '-6', '11', '-6']);
  await shown(page, 'card-zeros').click();
  await expect(shown(page, 'method-horner')).toBeChecked();
  await expectFormulas(shown(page, 'table-horner'), '1\n1\n−6\n11\n−6\n1\n−5\n6\n1\n−5\n6\n0');
  await expectFormulas(shown(page, 'steps'), 'x₁ = 1', 'x₂ = 2', 'x₃ = 3');

  await expect(shown(page, 'method-factoring')).toHaveAccessibleName(/absolute term is not 0/);
  await shown(page, 'method-factoring').click();
  await expect(shown(page, 'method-reason')).toContainText('absolute term is not 0');
  await expect(shown(page, 'step')).toHaveCount(0);
});

test('x³ has a saddle point and no extrema', async ({ page }) => {
  await analyse(page, ['1']);
  await expect(shown(page, 'card-extrema')).toContainText(/saddle point/i);
  await expect(shown(page, 'card-extrema')).toContainText(/no extrem/i);
  await expectFormulas(shown(page, 'card-extrema'), '(0, 0)');
  await expectFormulas(shown(page, 'card-infinity'), 'lim(x → −∞) f(x) = −∞', 'lim(x → +∞) f(x) = +∞');
});

test('Newton stops at a horizontal tangent', async ({ page }) => {
  await openNewton(page, '1');
  await expect(shown(page, 'newton-outcome')).toContainText('Tangent is horizontal');
});

test('Newton converges from 2, also after a reload', async ({ page }) => {
  await openNewton(page, '2');
  await expectFormulas(shown(page, 'newton-outcome'), '≈ 1.5321');
  await page.reload();
  await expect(shown(page, 'newton-start')).toHaveValue('2');
  const rows = shown(page, 'table-newton').getByRole('row');
  await expect(rows.last()).toContainText('1.5320888862');
  expect(await rows.count()).toBeLessThanOrEqual(12);
});

test('a school’s choice changes the working and is remembered', async ({ page }) => {
  await page.goto(stepsOf(THREE_ZEROS, 'zeros'));
  await page.getByRole('radio', { name: /long division/i }).click();
  await expect(shown(page, 'table-division')).toBeVisible();
  await page.getByRole('radio', { name: /pq/ }).click();
  await page.reload();
  await expect(shown(page, 'table-division')).toBeVisible();
  await expect(page.getByRole('radio', { name: /pq/ })).toBeChecked();

  await page.goto(stepsOf('x^3 - 3x', 'extrema'));
  await page.getByRole('radio', { name: /sign/i }).click();
  await expect(shown(page, 'table-signs').first()).toBeVisible();
  await expect(page.getByRole('radio', { name: /pq/ })).toHaveCount(0);
});

test('"Try yourself" hides each result until it is revealed, by keyboard too', async ({ page }) => {
  await page.goto(stepsOf(THREE_ZEROS, 'derivatives'));
  await expect(shown(page, 'next-section')).toBeAttached();
  const all = await formulasIn(shown(page, 'steps'));
  await shown(page, 'try-yourself').press('Space');
  await expectFormulas(shown(page, 'step').last(), '□');
  expect(await formulasIn(shown(page, 'steps'))).not.toContain('3x² − 12x + 11');
  await expect(shown(page, 'open-graph')).toHaveCount(0);
  await expectAccessible(page);

  await shown(page, 'reveal').focus();
  while (await shown(page, 'reveal').count()) {
    await expect(page.getByTestId('announcer')).toContainText('Your turn');
    await expect(shown(page, 'step').last()).toBeInViewport();
    await page.keyboard.press('Enter');
  }
  await expect(page.getByTestId('announcer')).toContainText('That was the last step');
  expect(await formulasIn(shown(page, 'steps'))).toBe(all);
});

test('a link with a role shows that step', async ({ page }) => {
  await page.goto(`/exercises${stepsOf(THREE_ZEROS, 'zeros', { role: 'factoredForm' })}`);
  const linked = page.locator('[aria-current="step"]');
  await expectFormulas(linked, '(x − 1)(x − 2)(x − 3)');
  await expect(linked).toBeInViewport();
  await shown(page, 'open-compare').click();
  await expect(page).toHaveURL(/\/exercises\/analyse\/compare/);
});

test('the inputs of a value table state their limits', async ({ page }) => {
  await page.goto(stepsOf('x^3', 'valueTable', { from: '-1', to: '1', step: '0,5' }));
  await expect(shown(page, 'table-values').getByRole('row')).toHaveCount(6);
  for (const [step, message] of [
    ['0.01', 'more than 51 rows'],
    ['0', 'greater than 0'],
  ] as const) {
    await shown(page, 'input-step').fill(step);
    await expect(shown(page, 'input-error')).toContainText(message);
    await expect(shown(page, 'step')).toHaveCount(0);
  }
});

test('a comparison leads to the steps of a method', async ({ page }) => {
  await page.goto(stepsOf(THREE_ZEROS, 'zeros'));
  await shown(page, 'open-compare').click();
  await expect(shown(page, 'compare-factoring')).toContainText('absolute term is not 0');
  await expect(shown(page, 'compare-horner')).toContainText('Quickest by hand');
  await shown(page, 'compare-formula').getByRole('button').click();
  await expect(shown(page, 'method-formula')).toBeChecked();
});

test('a question takes the function and the step along', async ({ page }) => {
  await page.goto(stepsOf(THREE_ZEROS, 'inflection'));
  await shown(page, 'ask-about-step').click();
  await shown(page, 'dialog').getByRole('button', { name: /^2\./ }).click();
  await expect(page).toHaveURL(/\/analyse\/ask/);
  const query = new URL(page.url()).searchParams;
  expect([query.get('f'), query.get('step')]).toEqual([THREE_ZEROS, expect.stringMatching(/^2\. /)]);
});

test('a term in brackets is multiplied out first', async ({ page }) => {
  await page.goto(overviewOf('(x-2)^2(x+1)'));
  await expectFormulas(shown(page, 'expansion'), '(x − 2)²', '= x³ − 3x² + 4');
});

test('a link to what is no cubic says why, and leads to the input', async ({ page }) => {
  await page.goto(overviewOf('x^2 + 1'));
  await expect(shown(page, 'unreadable-function')).toContainText('Not a cubic function');
  await page.getByRole('button', { name: 'Correct the function' }).click();
  await expect(shown(page, 'term')).toHaveValue('x^2 + 1');
});

test.describe('on a small phone in German', () => {
  test.use({ ...smallPhone, ...german });
  const screens = [
    [overviewOf(UGLY), 'card-interval'],
    [stepsOf(UGLY, 'zeros'), 'ask-about-step'],
    [stepsOf(UGLY, 'zeros', { method: 'newton' }), 'ask-about-step'],
    [stepsOf(THREE_ZEROS, 'zeros'), 'ask-about-step'],
    [stepsOf(THREE_ZEROS, 'monotonicity'), 'ask-about-step'],
    [`/analyse/compare?f=${encodeURIComponent(UGLY)}`, 'compare-newton'],
  ] as const;

  /** What reaches beyond the window without standing in something that scrolls sideways. */
  const cutOff = (page: Page): Promise<string[]> =>
    page.locator('[role="main"] :is([data-formula], [dir="auto"])').evaluateAll((nodes) => {
      const scrolls = (node: Element | null): boolean =>
        node !== null && (getComputedStyle(node).overflowX === 'auto' || scrolls(node.parentElement));
      return nodes
        .filter((node) => node.getBoundingClientRect().right > innerWidth && !scrolls(node))
        .map((node) => node.getAttribute('data-formula') ?? node.textContent);
    });

  for (const textSize of [100, 200]) {
    test(`nothing is cut off with text at ${textSize}%`, async ({ page }) => {
      if (textSize === 200) await doubleTextSize(page);
      for (const [path, lastPart] of screens) {
        await page.goto(path);
        await expect(shown(page, lastPart)).toBeAttached();
        await expect(shown(page, 'definition').locator('path')).toBeAttached();
        await expect.poll(() => cutOff(page), path).toEqual([]);
        if (textSize === 100) await expectAccessible(page);
      }
    });
  }
});
