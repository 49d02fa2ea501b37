import { request } from 'node:https';
import { API_PATHS, type Draft, type UploadReply } from '@curve-sketch/content/api';
import { replyTo } from '../apps/server/test/support/Client';
import { mp4 } from '../apps/server/test/support/samples';
import { expect, test as base, shown, startServer } from './support';
import { PASSWORD, setupLinkOf } from './support/author';
import { freePort, startCaddy } from './support/caddy';

const test = base.extend<{ site: { url: string; setupLink: string } }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  site: async ({}, use) => {
    const url = `https://127.0.0.1:${await freePort()}`;
    process.env.CURVE_SKETCH_PUBLIC_URL = url;
    const server = await startServer().finally(() => delete process.env.CURVE_SKETCH_PUBLIC_URL);
    try {
      const stopCaddy = await startCaddy(url, server.url);
      await use({ url, setupLink: setupLinkOf(server) });
      await stopCaddy();
    } finally {
      await server.stop();
    }
  },
});

test.use({ ignoreHTTPSErrors: true });

test('behind Caddy the author publishes over HTTPS, and a stranger’s guesses do not lock the author out', async ({
  page,
  site,
}) => {
  const send = <Reply>(method: string, path: string, body?: object): Promise<Reply> =>
    page.evaluate(
      async ({ method, path, body }) => {
        const response = await fetch(path, {
          method,
          body: Array.isArray(body) ? new Uint8Array(body) : JSON.stringify(body),
        });
        if (!response.ok) throw new Error(await response.text());
        return response.json();
      },
      { method, path, body },
    );

  await expect(async () =>
    expect((await page.goto(site.url))?.headers()).toHaveProperty('strict-transport-security'),
  ).toPass();
  await expect(shown(page, 'coefficient-a')).toBeVisible();

  const [address, token] = site.setupLink.split('#setup=');
  expect(address).toBe(`${site.url}/console/`);
  await send('POST', API_PATHS.setup, { token, password: PASSWORD });
  expect(await page.context().cookies()).toMatchObject([{ secure: true, httpOnly: true, sameSite: 'Strict' }]);

  const { revision } = await send<Draft>('GET', API_PATHS.draft);
  const saved = await send<Draft>('PUT', API_PATHS.draft, {
    revision,
    changes: { contact_address: 'author@example.org' },
  });
  await send('POST', API_PATHS.releases, { revision: saved.revision });
  expect(await send('GET', '/content/contact_address')).toBe('author@example.org');

  const { videoUrl } = await send<UploadReply>('POST', API_PATHS.videos, [...mp4()]);
  const part = await page.request.get(`${site.url}/${videoUrl}`, { headers: { range: 'bytes=4-7' } });
  expect([part.status(), await part.text()]).toEqual([206, 'ftyp']);

  const statuses = [];
  for (let guess = 0; guess < 6; guess++) {
    const headers = { origin: site.url, 'x-forwarded-for': `192.0.2.${guess}` };
    const stranger = request(site.url + API_PATHS.session, {
      method: 'POST',
      headers,
      localAddress: '127.0.0.2',
      rejectUnauthorized: false,
    });
    statuses.push((await replyTo(stranger.end(JSON.stringify({ password: `guess ${guess}` })))).status);
  }
  expect(statuses).toEqual([403, 403, 403, 403, 403, 429]);
  expect(await send('POST', API_PATHS.session, { password: PASSWORD })).toEqual({ state: 'signedIn' });
});
