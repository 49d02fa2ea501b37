import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { API_PATHS, type SessionReply } from '@curve-sketch/content/api';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { Author, DataFolder } from '../src';
import { Throttle } from '../src/auth/Throttle';
import { createApp } from '../src/http/app';
import { type Backend } from '../src/http/authorApi';
import { Client, PASSWORD } from './support/Client';
import { mp4 } from './support/samples';
import { build, startServer, startSignedIn } from './support/servers';

const HOUR = 60 * 60 * 1000;
const PUBLIC_ORIGIN = 'https://maths.example.org';

afterEach(() => vi.useRealTimers());

const skip = (milliseconds: number) => vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + milliseconds });
const stateOf = async (client: Client) => (await client.get(API_PATHS.session)).json<SessionReply>().state;

const filesIn = (folder: string) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => `${name}: ${readFileSync(join(parentPath, name), 'latin1')}`);

describe('every route that the server has', () => {
  const routes = createApp({} as Backend, build)
    .routes.filter(({ method }) => method !== 'ALL')
    .map(({ method, path }) => ({ method, path: path.replace(/:.*/, '1') }));
  const writes = routes.filter(({ method }) => method !== 'GET' && method !== 'OPTIONS');
  const waysIn = [`POST ${API_PATHS.session}`, `POST ${API_PATHS.setup}`];

  /** Requests that would succeed for the author. */
  async function prepared() {
    const server = await startSignedIn();
    const { revision } = await server.author.save({ contact_address: 'draft@example.org' });
    const changes = { contact_address: 'other@example.org' };
    const json = { revision, changes, release: 1, resetDraft: true, current: PASSWORD, password: PASSWORD, token: '' };
    const bodyFor = (path: string) => (path === API_PATHS.videos ? mp4() : json);
    return { ...server, bodyFor, before: filesIn(server.dataFolder) };
  }

  it('refuses a write without a session, and changes no file', async () => {
    const { visitor, dataFolder, bodyFor, before } = await prepared();
    const guarded = writes.filter(({ method, path }) => !waysIn.includes(`${method} ${path}`));
    expect(guarded.length).toBeGreaterThanOrEqual(6);
    for (const { method, path } of guarded) {
      for (const cookie of [undefined, 'author_session=', 'author_session=guessed']) {
        expect((await visitor.send(method, path, bodyFor(path), { cookie })).code, path).toBe('notSignedIn');
      }
    }
    expect(filesIn(dataFolder)).toEqual(before);
  });

  it('refuses a write from another origin or none, even with a session', async () => {
    const { author, dataFolder, bodyFor, before } = await prepared();
    for (const { method, path } of writes) {
      for (const origin of [
        undefined,
        'null',
        'https://example.org',
        'http://127.0.0.1:1',
        `${author.origin}.example.org`,
      ]) {
        expect((await author.send(method, path, bodyFor(path), { origin })).code, path).toBe('foreignOrigin');
      }
    }
    expect(filesIn(dataFolder)).toEqual(before);
  });

  it('keeps the draft and the history from visitors', async () => {
    const { visitor } = await prepared();
    const reads = routes.filter(({ method, path }) => method === 'GET' && /^\/api\/(?!session)/.test(path));
    expect(reads.length).toBeGreaterThanOrEqual(3);
    for (const { path } of reads) expect((await visitor.get(path)).code, path).toBe('notSignedIn');
  });
});

describe('the set-up link', () => {
  it('is the only way in, and works once', async () => {
    const { visitor, setupLink, origin, dataFolder } = await startServer();
    expect(await stateOf(visitor)).toBe('needsSetup');
    expect((await visitor.signIn('')).code).toBe('wrongPassword');
    expect((await visitor.setUp('#setup=guessed')).code).toBe('badSetupLink');
    expect((await visitor.setUp(setupLink, 'too short')).code).toBe('weakPassword');
    const replies = await Promise.all([1, 2, 3].map(() => new Client(origin).setUp(setupLink)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 403, 403]);
    expect((await startServer({ dataFolder })).setupLink).toBeNull();
  });

  it('expires after a day', async () => {
    const { visitor, setupLink } = await startServer();
    skip(24 * HOUR + 1);
    expect((await visitor.setUp(setupLink)).code).toBe('badSetupLink');
  });

  it('comes anew from a reset, which signs everyone out of a running server', async () => {
    const { author, visitor, dataFolder, origin } = await startSignedIn();
    const link = await new Author(await DataFolder.open(dataFolder)).reset('unused');
    expect(link.startsWith(`${origin}/console/#setup=`)).toBe(true);
    expect((await author.signIn()).code).toBe('wrongPassword');
    expect((await visitor.setUp(link, 'a new password')).status).toBe(200);
    expect(await stateOf(author)).toBe('signedOut');
  });
});

describe('a session', () => {
  it('lives in a strict HttpOnly cookie, which is Secure behind HTTPS', async () => {
    const { visitor } = await startSignedIn({ publicOrigin: PUBLIC_ORIGIN });
    const attributes = async (origin: string) =>
      (await visitor.signIn(PASSWORD, { origin })).headers['set-cookie']?.[0]?.split('; ').slice(1).sort();
    const always = ['HttpOnly', 'Max-Age=43200', 'Path=/api', 'SameSite=Strict'];
    expect(await attributes(visitor.origin)).toEqual(always);
    expect(await attributes(PUBLIC_ORIGIN)).toEqual([...always, 'Secure']);
  });

  it('ends on the server after twelve hours', async () => {
    const { author } = await startSignedIn();
    skip(11.9 * HOUR);
    expect(await stateOf(author)).toBe('signedIn');
    skip(0.2 * HOUR);
    expect(await stateOf(author)).toBe('signedOut');
  });

  it('ends with signing out, also for a copy of its cookie', async () => {
    const { author } = await startSignedIn();
    const { cookie } = author;
    await author.succeed('DELETE', API_PATHS.session);
    expect((await author.get(API_PATHS.draft, { cookie })).code).toBe('notSignedIn');
  });

  it('ends when the password is changed elsewhere', async () => {
    const { author, visitor: laptop } = await startSignedIn();
    await laptop.signIn();
    const change = (current: string) =>
      author.send('PUT', API_PATHS.password, { current, password: 'f\u00fcnf Wendepunkte' });
    expect((await change('not the password')).code).toBe('wrongPassword');
    await change(PASSWORD);
    expect([await stateOf(author), await stateOf(laptop)]).toEqual(['signedIn', 'signedOut']);
    expect((await laptop.signIn('fu\u0308nf Wendepunkte')).status).toBe(200);
  });

  it('leaves no password, link or cookie in the data folder', async () => {
    const { author, setupLink, dataFolder } = await startSignedIn();
    const stored = readFileSync(join(dataFolder, 'author.json'), 'utf8');
    expect(stored).toContain('scrypt');
    for (const secret of [PASSWORD, setupLink!.split('=')[1], author.cookie!.split('=')[1]]) {
      expect(stored).not.toContain(secret);
    }
  });
});

describe('wrong passwords', () => {
  const guess = (client: Client, headers: (index: number) => Record<string, string>) =>
    Promise.all(Array.from({ length: 8 }, async (_, index) => (await client.signIn('wrong', headers(index))).status));
  const FIVE_TRIES = [403, 403, 403, 403, 403, 429, 429, 429];

  it('are limited to five in a quarter of an hour, whatever address the client claims', async () => {
    const { visitor, author } = await startSignedIn();
    expect((await guess(visitor, (index) => ({ 'x-forwarded-for': `192.0.2.${index}` }))).sort()).toEqual(FIVE_TRIES);
    const blocked = await visitor.signIn();
    expect(blocked.code).toBe('throttled');
    expect(Number(blocked.headers['retry-after'])).toBeGreaterThan(600);
    expect(await stateOf(author)).toBe('signedIn');
    skip(HOUR / 4);
    expect((await visitor.signIn()).status).toBe(200);
  });

  it('behind a proxy count against the address that the proxy saw, and do not lock the author out', async () => {
    const { visitor } = await startSignedIn({ publicOrigin: PUBLIC_ORIGIN });
    const statuses = await guess(visitor, (index) => ({ 'x-forwarded-for': `192.0.2.${index}, 198.51.100.1` }));
    expect(statuses.sort()).toEqual(FIVE_TRIES);
    expect((await visitor.signIn(PASSWORD, { 'x-forwarded-for': '198.51.100.2' })).status).toBe(200);
  });

  it('are limited to a hundred from all addresses together', async () => {
    const throttle = new Throttle();
    const check = vi.fn(() => Promise.reject(new Error('wrong')));
    await Promise.allSettled(Array.from({ length: 150 }, (_, index) => throttle.attempt(`client ${index}`, check)));
    expect(check).toHaveBeenCalledTimes(100);
  });
});
