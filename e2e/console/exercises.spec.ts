import { readFile } from 'node:fs/promises';
import { type Exercise } from '@curve-sketch/content/documents';
import { type Page } from '@playwright/test';
import { expectAccessible } from '../support';
import { button, entries, expect, field, goTo, openConsole, publish, published, save, submit, test } from './support';

const liveExercises = (page: Page): Promise<Exercise[]> => published(page, 'exercises_v');

const chooseFile = (page: Page, text: string): Promise<void> =>
  page
    .locator('input[type=file]')
    .setInputFiles({ name: 'class.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });

test('answers are computed, and the version rises with the task but not with the difficulty', async ({
  page,
  backend,
}) => {
  await openConsole(page, backend);
  await button(page, 'New exercise').click();
  await field(page, 'Function').fill('x^2 + 1');
  await button(page, 'Save').click();
  await expect(field(page, 'Function')).toHaveAccessibleDescription(/cubic/);
  await field(page, 'Function').fill('f(x) = 0,5x³ − 8x');
  await expect(page.locator('.answers [data-formula*="= −4"]')).toBeVisible();
  await expectAccessible(page);
  await save(page);
  await publish(page);
  const added = (await liveExercises(page)).at(-1)!;
  expect(added).toMatchObject({ a: 0.5, c: -8, taskType: 'zeros', expected: [-4, 0, 4], version: 1 });

  const choose = async (option: string): Promise<Exercise | undefined> => {
    await page.goto(`/console/#/exercises/edit?id=${added.id}`);
    await page.getByRole('radio', { name: option }).check();
    await save(page);
    await publish(page);
    return (await liveExercises(page)).at(-1);
  };
  expect(await choose('Hard')).toMatchObject({ difficulty: 'hard', version: 1 });
  expect(await choose('Inflection point')).toMatchObject({ expected: [0, 0], version: 2 });
});

test('an import shows its errors by row, and an export imports as unchanged', async ({ page, backend }) => {
  await openConsole(page, backend, '/exercises/import');
  const before = await liveExercises(page);
  await expectAccessible(page);
  await chooseFile(
    page,
    'Klasse 11b;;\n\nFUNKTION;Aufgabenart;Schwierigkeit\n0,25x^3-9x;Nullstellen;leicht\nx^2;Nullstellen;leicht\n7x^3-21x;Extrempunkte;mittel\n',
  );
  await expect(page.getByText('2 new, 0 changed, 0 already there, 1 with errors')).toBeVisible();
  await expect(entries(page).first()).toContainText(/Row 5.*cubic/);
  await expectAccessible(page);
  await button(page, 'Import 2 exercises').click();
  await expect(page.getByText('0 new, 0 changed, 2 already there, 1 with errors')).toBeVisible();
  await publish(page);
  expect((await liveExercises(page)).slice(before.length)).toMatchObject([
    { expected: [-6, 0, 6] },
    { expected: [-1, 14, 1, -14] },
  ]);

  for (const format of ['Spreadsheet (CSV)', 'JSON file']) {
    await goTo(page, 'Exercises');
    await button(page, 'Export').click();
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, format).click()]);
    await button(page, 'Close').click();
    await button(page, 'Import').click();
    await chooseFile(page, await readFile(await download.path(), 'utf8'));
    await expect(page.getByText(`0 new, 0 changed, ${before.length + 2} already there, 0 with errors`)).toBeVisible();
  }
});

test('with 5,000 exercises the list draws one page, and finds any of them', async ({ page, backend }) => {
  await openConsole(page, backend, '/exercises/import');
  const rows = Array.from({ length: 5000 }, (_, index) => `big-${index},x^3 - ${(index + 1) / 8}x,zeros,hard`);
  await chooseFile(page, ['id,function,task,difficulty', ...rows].join('\n'));
  await button(page, 'Import 5,000 exercises').click();
  await field(page, 'Search').fill('big');
  await expect(page.getByText('1–25 of 5,000').first()).toBeVisible();
  await expect(entries(page)).toHaveCount(25);
  await field(page, 'Search').fill('x³ − 624,875x');
  await expect(entries(page)).toHaveText([/big-4998/]);
  await page.reload();
  await expect(entries(page)).toHaveText([/big-4998/]);
});

test('ticked suggestions stay through other rounds and become exercises', async ({ page, backend }) => {
  await openConsole(page, backend);
  const before = await liveExercises(page);
  await button(page, 'Suggest exercises').click();
  await entries(page).first().getByRole('checkbox').check();
  await page.getByRole('radio', { name: 'Derivatives' }).check();
  await page.getByRole('radio', { name: 'Hard' }).check();
  await entries(page).last().getByRole('checkbox').check();
  await button(page, 'Show others').click();
  await expectAccessible(page);
  await submit(page, button(page, 'Add 2 exercises'));
  await expect(field(page, 'Search')).toBeVisible();
  await publish(page);
  expect((await liveExercises(page)).slice(before.length)).toMatchObject([
    { taskType: 'zeros', difficulty: 'easy' },
    { taskType: 'derivatives', difficulty: 'hard' },
  ]);
});

test('a worksheet prints the chosen exercises, and its answers apart', async ({ page, backend }) => {
  await openConsole(page, backend);
  await page.getByLabel('Select ex-002').check();
  await page.getByLabel('Select ex-005').check();
  await button(page, 'Worksheet').click();
  await page.getByLabel('Heading').fill('Class <b>11</b>');
  await expectAccessible(page);

  const sheet = page.locator('#print-host');
  await button(page, 'Print worksheet').click();
  await expect(sheet).toContainText('Class <b>11</b>');
  await expect(sheet.locator('.task')).toHaveCount(2);
  const formulasOnWorksheet = await sheet.locator('svg').count();
  await button(page, 'Print answer key').click();
  await expect(sheet).toContainText(/answer/i);
  expect(await sheet.locator('svg').count()).toBeGreaterThan(formulasOnWorksheet);
});
