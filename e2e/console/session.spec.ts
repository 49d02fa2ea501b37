import { expectAccessible } from '../support';
import { PASSWORD, setupLinkOf } from '../support/author';
import { button, expect, field, goTo, openConsole, save, test } from './support';

test('the set-up link sets the password, by keyboard alone, and signing out locks the console', async ({
  page,
  backend,
}) => {
  await page.goto('/console/');
  await expect(page.getByRole('heading', { name: 'Open your set-up link' })).toBeVisible();
  await expectAccessible(page);

  await page.goto(setupLinkOf(backend));
  await expect(page.getByRole('heading', { name: 'Choose your password' })).toBeFocused();
  await page.keyboard.press('Tab');
  await page.keyboard.type('short\n');
  await expect(page.getByText('The password needs 10 to 200 characters.')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.type(PASSWORD);
  await page.keyboard.press('Tab');
  await page.keyboard.type(`${PASSWORD}\n`);
  await expect(page.getByRole('heading', { name: 'Exercises' })).toBeFocused();
  expect(page.url()).not.toContain('setup');

  await page.getByRole('link', { name: 'Sign out' }).click();
  await field(page, 'Password').fill('not the password');
  await page.keyboard.press('Enter');
  await expect(page.getByText('The password is wrong.')).toBeVisible();
  await expectAccessible(page);
  expect((await page.request.get('/api/draft')).status()).toBe(401);
  await field(page, 'Password').fill(PASSWORD);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Exercises' })).toBeVisible();
});

test('a changed password is the one that signs in', async ({ page, backend }) => {
  await openConsole(page, backend, '/settings');
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(PASSWORD);
  await field(page, 'New password').fill('a different sentence');
  await field(page, 'New password again').fill('a different sentence');
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await expect(page.getByText('Your password has been changed.')).toBeVisible();
  await page.getByRole('link', { name: 'Sign out' }).click();
  await field(page, 'Password').fill('a different sentence');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('navigation')).toBeVisible();
});

test('an expired session and an unreachable server lose no typing', async ({ page, backend, context }) => {
  await openConsole(page, backend, '/topics');
  await button(page, 'New topic').click();
  await field(page, 'Title').fill('Written slowly');
  await field(page, 'Text').fill('An hour’s work.');

  await context.setOffline(true);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('The server is not answering');
  await context.setOffline(false);

  await context.clearCookies();
  await button(page, 'Save').click();
  await field(page, 'Password').fill(PASSWORD);
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await expect(page.getByText('Saved. Students see it once you publish.')).toBeVisible();
  await page.reload();
  await expect(field(page, 'Text')).toHaveValue('An hour’s work.');
});

test('every way out of unsaved work asks first', async ({ page, backend }) => {
  await openConsole(page, backend, '/topics');
  await page.getByRole('link', { name: 'Spotting symmetry' }).click();
  await field(page, 'Title').fill('Symmetry at a glance');

  const waysOut = [
    () => goTo(page, 'Settings'),
    () => page.getByRole('link', { name: 'Sign out' }).click(),
    () => page.evaluate(() => history.back()),
  ];
  for (const leave of waysOut) {
    await leave();
    await button(page.getByRole('dialog', { name: 'Leave without saving?' }), 'Keep editing').click();
    await expect(field(page, 'Title')).toHaveValue('Symmetry at a glance');
  }
  const asked = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  expect((await asked).type()).toBe('beforeunload');
  await (await asked).dismiss();

  await save(page);
  await goTo(page, 'Settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
