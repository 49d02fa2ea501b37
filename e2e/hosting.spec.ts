import { execFileSync } from 'node:child_process';
import { CONTENT_KEYS } from '@curve-sketch/content/documents';
import { type Page } from '@playwright/test';
import { allPaths } from '../apps/mobile/src/navigation/routes';
import { command, expect, shown, test as base } from './support';
import { startPlainWebServer } from './support/plainWebServer';

const test = base.extend<{ exportUrl: string }>({
  exportUrl: async ({ server }, use) => {
    const folder = test.info().outputPath('site');
    execFileSync(process.execPath, [command, 'export', folder, '--data', server.dataFolder]);
    const { url, stop } = await startPlainWebServer(folder);
    await use(url);
    stop();
  },
});

async function watchPolicy(page: Page): Promise<string[]> {
  const violations: string[] = [];
  await page.exposeFunction('reportViolation', (text: string) => violations.push(text));
  await page.addInitScript(
    `addEventListener('securitypolicyviolation', (event) => reportViolation(event.effectiveDirective + ' ' + event.blockedURI))`,
  );
  return violations;
}

async function expectEveryScreenWithinPolicy(page: Page, site: string): Promise<void> {
  const violations = await watchPolicy(page);
  for (const path of allPaths) {
    const response = await page.goto(`${site}/${path}?f=x%5E3-3x&section=zeros`, { waitUntil: 'networkidle' });
    expect(response?.status(), path).toBe(200);
    await expect(page.locator('#root'), path).not.toBeEmpty();
  }
  expect(violations).toEqual([]);
  await page.evaluate(`document.head.append(Object.assign(document.createElement('script'), { text: 'void 0' }))`);
  await expect.poll(() => violations).toEqual(['script-src-elem inline']);
}

test('every screen opens by its address on the server, within a policy that stops a foreign script', ({
  page,
  server,
}) => expectEveryScreenWithinPolicy(page, server.url));

test('every screen opens by its address from the static export, within the same policy', ({ page, exportUrl }) =>
  expectEveryScreenWithinPolicy(page, exportUrl));

test('the exported app fetches the server’s documents from its own host', async ({ page, server, exportUrl }) => {
  const replies = CONTENT_KEYS.map(async (key) => (await page.waitForResponse(`${exportUrl}/content/${key}`)).json());
  await page.goto(exportUrl);
  await expect(shown(page, 'coefficient-a')).toBeVisible();
  const served = CONTENT_KEYS.map(async (key) => (await page.request.get(`${server.url}/content/${key}`)).json());
  expect(await Promise.all(replies)).toEqual(await Promise.all(served));
});

test('the policy lets a video be requested from another host', async ({ page, exportUrl }) => {
  const violations = await watchPolicy(page);
  await page.goto('/');
  const src = `${exportUrl}/videos/elsewhere.mp4`;
  const answered = page.waitForEvent('requestfinished', (request) => request.url() === src);
  const failed = page.waitForEvent('requestfailed', (request) => request.url() === src);
  await page.evaluate((src) => Object.assign(document.createElement('video'), { src }).load(), src);
  expect((await Promise.any([answered, failed])).failure()?.errorText ?? '').not.toMatch(/csp/i);
  expect(violations).toEqual([]);
});
