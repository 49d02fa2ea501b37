import { doubleTextSize, expectAccessible, german, smallPhone } from '../support';
import { expect, openConsole, test } from './support';

const PAGES = [
  '/exercises',
  '/exercises/edit?id=ex-100',
  '/exercises/suggest',
  '/exercises/import',
  '/topics',
  '/topics/edit?id=horner-de',
  '/settings',
  '/publish',
  '/history',
];

const SCREENS = [
  { name: 'a laptop', options: {}, hasLargeText: false },
  { name: 'a 320 px screen in German', options: { ...german, ...smallPhone }, hasLargeText: false },
  { name: 'a laptop with 200% text', options: german, hasLargeText: true },
];

for (const { name, options, hasLargeText } of SCREENS) {
  test.describe(name, () => {
    test.use(options);
    test('every page opens by its address, fits and passes axe', async ({ page, backend }) => {
      if (hasLargeText) await doubleTextSize(page);
      await openConsole(page, backend, '/history');
      for (const path of PAGES) {
        await page.goto(`/console/#${path}`);
        await expect(page.getByRole('heading', { level: 1 })).toBeFocused();
        if (!hasLargeText) await expectAccessible(page);
        expect(page.url()).toContain(path);
        expect(await page.evaluate(() => document.documentElement.scrollWidth - innerWidth), path).toBeLessThanOrEqual(
          0,
        );
      }
    });
  });
}
