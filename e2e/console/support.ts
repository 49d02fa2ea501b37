import { type Locator, type Page } from '@playwright/test';
import { expect, type Server, startServer, test as base } from '../support';
import { PASSWORD, setupLinkOf } from '../support/author';

export { expect };

/** Each test has a server of its own, and a laptop's screen. Anything that the CSP blocks fails the test. */
export const test = base.extend<{ backend: Server }>({
  viewport: { width: 1280, height: 800 },
  hasTouch: false,
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async backend({}, use) {
    const backend = await startServer();
    await use(backend);
    await backend.stop();
  },
  async context({ context }, use) {
    const logged: string[] = [];
    context.on('console', (message) => logged.push(message.text()));
    await use(context);
    expect(logged.filter((text) => text.includes('Content Security Policy'))).toEqual([]);
  },
  baseURL: ({ backend }, use) => use(backend.url),
});

export const button = (within: Page | Locator, name: string | RegExp): Locator =>
  within.getByRole('button', { name, exact: true });

export const field = (page: Page, label: string): Locator => page.getByLabel(label, { exact: true });

export const entries = (page: Page): Locator => page.locator('.entries > li');

export async function goTo(page: Page, section: string): Promise<void> {
  await page.getByRole('navigation').getByRole('link', { name: section }).click();
}

/** Sets the password through the API, which also signs the browser in, and opens the console. */
export async function openConsole(page: Page, backend: Server, path = '/exercises'): Promise<void> {
  const [, token] = setupLinkOf(backend).split('#setup=');
  await page.request.post('/api/setup', { data: { token, password: PASSWORD }, headers: { Origin: backend.url } });
  await page.goto(`/console/#${path}`);
  await expect(page.getByRole('navigation')).toBeVisible();
}

/** Presses a button that writes, and waits until the server has accepted it. */
export async function submit(page: Page, control: Locator): Promise<void> {
  const accepted = page.waitForResponse((reply) => reply.request().method() !== 'GET' && reply.ok());
  await control.click();
  await (await accepted).finished();
}

export async function save(page: Page): Promise<void> {
  await submit(page, button(page, 'Save'));
  await expect(page.getByText('Not saved yet')).toBeHidden();
}

export async function publish(page: Page, note = ''): Promise<void> {
  await goTo(page, 'Publish');
  await page.getByLabel('Note for yourself').fill(note);
  await button(page, 'Publish now').click();
  await expect(page.getByText('Everything is published')).toBeVisible();
}

export const published = async <Value>(page: Page, key: string): Promise<Value> =>
  (await page.request.get(`/content/${key}`)).json();
