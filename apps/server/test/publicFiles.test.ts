import { createHash } from 'node:crypto';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { API_PATHS } from '@curve-sketch/content/api';
import { CONTENT_KEYS, type Topic } from '@curve-sketch/content/documents';
import { starterDocuments } from '@curve-sketch/content/starter';
import { describe, expect, it } from 'vitest';
import { APP_SCRIPT, startServer, startSignedIn } from './support/servers';

const { visitor, origin } = await startServer();
const PAGE = { accept: 'text/html' };
const SCRIPT = '/_expo/static/js/app-0123abcd.js';

describe('content', () => {
  it('starts as the starter content, in bare JSON', async () => {
    const topics = starterDocuments.explanations_v as Topic[];
    const uploaded = expect.stringMatching(/^videos\/[0-9a-f]{64}\.\w+$/);
    const expected = {
      ...starterDocuments,
      explanations_v: topics.map((topic) => ({ ...topic, videoUrl: topic.videoUrl && uploaded })),
    };
    for (const key of CONTENT_KEYS) {
      const reply = await visitor.get(`/content/${key}`);
      expect(reply.headers['content-type']).toBe('application/json; charset=utf-8');
      expect(reply.json()).toEqual(expected[key]);
    }
  });

  it('answers 304 until the document itself changes', async () => {
    const { author } = await startSignedIn();
    const paths = ['/content/exercises_v', '/content/contact_address'];
    const tags = await Promise.all(paths.map(async (path) => (await author.get(path)).headers.etag));
    const statuses = () =>
      Promise.all(
        paths.map(async (path, at) => (await author.get(path, { 'if-none-match': `"x", ${tags[at]}` })).status),
      );
    expect(await statuses()).toEqual([304, 304]);
    await author.publish({ contact_address: 'author@example.org' });
    expect(await statuses()).toEqual([304, 200]);
  });

  it.each([
    ['gzip, deflate, br', 'br', brotliDecompressSync],
    ['gzip', 'gzip', gunzipSync],
    ['br;q=0, gzip;q=0.5', 'gzip', gunzipSync],
    ['gzip;q=0.0', undefined, (bytes: Buffer) => bytes],
  ])('for Accept-Encoding "%s" comes as %s', async (accepted, encoding, decode) => {
    const plain = await visitor.get('/content/explanations_v');
    const { headers, body } = await visitor.get('/content/explanations_v', { 'accept-encoding': accepted });
    expect([headers['content-encoding'], headers.vary]).toEqual([encoding, 'Accept-Encoding']);
    expect(decode(body).equals(plain.body)).toBe(true);
  });

  it('is the same with a query', async () => {
    const [plain, withQuery] = await Promise.all(
      ['', '?fresh=1'].map((query) => visitor.get(`/content/exercises_v${query}`)),
    );
    expect([withQuery?.headers.etag, withQuery?.json()]).toEqual([plain?.headers.etag, plain?.json()]);
  });

  it('answers HEAD with the length and no body', async () => {
    const { body } = await visitor.get('/content/exercises_v');
    const head = await visitor.send('HEAD', '/content/exercises_v');
    expect([head.headers['content-length'], head.body.length]).toEqual([`${body.length}`, 0]);
  });

  it.each(['draft', '__proto__', 'constructor', 'exercises_v.json'])('has no key %s', async (key) => {
    expect((await visitor.get(`/content/${key}`, PAGE)).code).toBe('notFound');
  });

  it('is open to other origins, while the API and the pages are not', async () => {
    const allowed = async (method: string, path: string) =>
      (await visitor.send(method, path, undefined, { origin: 'https://example.org' })).headers[
        'access-control-allow-origin'
      ];
    expect(await allowed('GET', '/content/exercises_v')).toBe('*');
    expect(await allowed('OPTIONS', '/content/exercises_v')).toBe('*');
    for (const path of [...Object.values(API_PATHS), '/', '/console/']) {
      expect([await allowed('GET', path), await allowed('OPTIONS', path)]).toEqual([undefined, undefined]);
    }
  });
});

describe('the built files', () => {
  it.each([
    ['/', 'App', 200],
    ['/analyse?f=x%5E3', 'Analyse', 200],
    ['/analyse/', 'Analyse', 200],
    ['/console/', 'Console', 200],
    ['/mistyped', 'App', 404],
  ])('%s is the page %s', async (path, title, status) => {
    const reply = await visitor.get(path, PAGE);
    expect([reply.status, reply.headers['cache-control']]).toEqual([status, 'no-cache']);
    expect(reply.body.toString()).toContain(`<title>${title}</title>`);
  });

  it('leads /console to /console/', async () => {
    expect((await visitor.get('/console')).headers.location).toBe('/console/');
  });

  it('compresses scripts, keeps hashed ones for ever and the service worker never', async () => {
    const script = await visitor.get(SCRIPT, { 'accept-encoding': 'br' });
    expect(brotliDecompressSync(script.body).toString()).toBe(APP_SCRIPT);
    expect(script.headers['cache-control']).toContain('immutable');
    expect((await visitor.get('/console/assets/index-0123abcd.js')).headers['cache-control']).toContain('immutable');
    expect((await visitor.get('/sw.js')).headers['cache-control']).toBe('no-store');
  });

  it('does not send a page for a missing script', async () => {
    expect((await visitor.get('/_expo/static/js/gone.js', { accept: '*/*' })).code).toBe('notFound');
  });

  it('allows a page only its own scripts, inline ones by their hash', async () => {
    const hash = createHash('sha256').update('start()').digest('base64');
    const policy = String((await visitor.get('/')).headers['content-security-policy']).split('; ');
    expect(policy).toEqual(
      expect.arrayContaining([
        "default-src 'none'",
        `script-src 'self' 'sha256-${hash}'`,
        "connect-src 'self'",
        "frame-ancestors 'none'",
      ]),
    );
  });

  it.each(['/', SCRIPT, '/console/', '/content/exercises_v', '/api/session', '/api/draft', '/videos/none.mp4', '/no'])(
    'sends nosniff and a policy with %s',
    async (path) => {
      const { headers } = await visitor.get(path);
      expect(headers['x-content-type-options']).toBe('nosniff');
      expect(headers['content-security-policy']).toContain("default-src 'none'");
    },
  );

  it.each([
    '/../outside.txt',
    '/%2e%2e/outside.txt',
    '/..%2foutside.txt',
    '/..%5coutside.txt',
    '/console/..%2foutside.txt',
    '/console/%252e%252e/outside.txt',
    '/videos/..%2fauthor.json',
    '/videos/../author.json',
    '/videos/..%2freleases%2f000001.json',
    '/content/..%2fauthor.json',
    '/author.json',
    '/index.html%00',
    '/%E0%A4%A',
    `/${'a'.repeat(5000)}`,
  ])('finds nothing outside its folders (path %#)', async (path) => {
    expect((await visitor.get(path)).status).toBeOneOf([400, 404]);
  });
});

it('says that a port is in use, and what to do', async () => {
  const port = Number(new URL(origin).port);
  await expect(startServer({ port })).rejects.toThrow(new RegExp(`^Port ${port} is in use.*--port`));
});
