import { type Page } from '@playwright/test';
import { expectAccessible } from '../support';
import { button, entries, expect, field, goTo, openConsole, published, save, submit, test } from './support';

async function secondTab(page: Page, path: string): Promise<Page> {
  const tab = await page.context().newPage();
  await tab.goto(`/console/#${path}`);
  return tab;
}

test('edits to different topics in two tabs are both kept', async ({ page, backend }) => {
  await openConsole(page, backend, '/topics/edit?id=symmetry-en');
  await field(page, 'Title').fill('From the first tab');
  const other = await secondTab(page, '/topics/edit?id=horner-en');
  await field(other, 'Title').fill('From the second tab');
  await save(other);
  await save(page);
  await goTo(page, 'Explanations');
  await expect(page.getByRole('link', { name: /From the (first|second) tab/ })).toHaveCount(2);
});

test('edits to the same topic are shown to the author, who can keep both', async ({ page, backend }) => {
  await openConsole(page, backend, '/topics/edit?id=symmetry-en');
  await field(page, 'Title').fill('From the first tab');
  const other = await secondTab(page, '/topics/edit?id=symmetry-en');
  await field(other, 'Title').fill('From the second tab');
  await save(other);

  await button(page, 'Save').click();
  const conflict = page.getByRole('dialog', { name: 'Changed in another tab' });
  await expect(conflict).toContainText('From the second tab');
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(field(page, 'Title')).toHaveValue('From the first tab');

  await button(page, 'Save').click();
  await button(conflict, 'Keep both').click();
  await expect(page).not.toHaveURL(/symmetry/);
  await goTo(page, 'Explanations');
  await expect(page.getByRole('link', { name: /From the (first|second) tab/ })).toHaveCount(2);
});

test('an exercise that another tab has deleted can be saved again', async ({ page, backend }) => {
  await openConsole(page, backend, '/exercises/edit?id=ex-001');
  await field(page, 'Function').fill('7x^3 - 7x');
  const other = await secondTab(page, '/exercises');
  await other.getByLabel('Select ex-001').check();
  await button(other, 'Delete').click();
  await submit(other, button(other.getByRole('dialog'), 'Delete'));

  await button(page, 'Save').click();
  await button(page, 'Save it again').click();
  await field(page, 'Search').fill('7x³ − 7x');
  await expect(entries(page)).toHaveText([/ex-001 · version 2/]);
});

test('publishing never includes a change that the page has not shown', async ({ page, backend }) => {
  await openConsole(page, backend, '/settings');
  await page.getByLabel('Show videos in the app').uncheck();
  await save(page);
  await goTo(page, 'Publish');
  const other = await secondTab(page, '/topics/edit?id=horner-en');
  await field(other, 'Title').fill('Half finished');
  await save(other);

  await button(page, 'Publish now').click();
  await expect(page.getByRole('alert')).toContainText('changed somewhere else');
  await expect(entries(page).filter({ hasText: 'Half finished' })).toBeVisible();
  expect(await published(page, 'feature_video_enabled')).toBe(true);
});
