import { LIMITS } from '@curve-sketch/content/documents';
import { starterDocuments } from '@curve-sketch/content/starter';
import { type ServerResponse } from 'node:http';
import { gzipSync } from 'node:zlib';
import { bundledSource } from '../../src/data/content/bundledSource';
import { httpSource } from '../../src/data/content/httpSource';
import { type KeyOutcome, syncDocuments } from '../../src/data/content/syncDocuments';
import { type Database } from '../../src/data/database';
import {
  type ContentBackend,
  type Documents,
  exercise,
  published,
  startBackend,
  topic,
} from '../support/contentBackend';
import { connect, openOn } from '../support/sqliteDatabase';

const HOUR = 60 * 60 * 1000;
let backend: ContentBackend;
let connection: ReturnType<typeof connect>;
let database: Database;
let log: jest.SpyInstance;

const sync = (force: boolean): Promise<KeyOutcome[]> =>
  syncDocuments(database, { source: httpSource(backend.address), origin: backend.address, force });
const all = (outcome: KeyOutcome): KeyOutcome[] => Array(4).fill(outcome);

async function stored(): Promise<Documents> {
  const rows = await database.cachedContent.find().exec();
  return Object.fromEntries(rows.map(({ key, json }) => [key, JSON.parse(json)]));
}

function moveClock(by: number): void {
  const { now } = Date;
  Date.now = () => now() + by;
}

const realNow = Date.now;
beforeEach(async () => {
  log = jest.spyOn(console, 'warn').mockImplementation();
  backend = await startBackend();
  connection = connect();
  database = await openOn(connection);
  expect(await sync(false)).toEqual(all('fetched'));
});
afterEach(async () => {
  Date.now = realNow;
  log.mockRestore();
  await Promise.all([backend.close(), database.close()]);
  connection.close();
});

describe('the stored content stays whole when the backend', () => {
  const spaces = ' '.repeat(LIMITS.documentBytes);
  const failures: Record<string, (response: ServerResponse) => unknown> = {
    refuses: (response) => response.writeHead(403).end('[]'),
    fails: (response) => response.writeHead(500).end('[]'),
    'sends a login page': (response) => response.end('<!doctype html><title>Wi-Fi login</title>'),
    'sends nothing': (response) => response.end(),
    'sends cut-off JSON': (response) => response.end('[{"id":"ex-014","diffic'),
    'hangs up before the stated length': (response) =>
      response.writeHead(200, { 'Content-Length': 99 }).write('[]', () => response.destroy()),
    'sends the wrong kind of JSON': (response) => response.end('{"error":"maintenance"}'),
    'sends only invalid items': (response) => response.end('[{"id":1},null]'),
    'sends an oversized reply': (response) => response.end(`[${spaces}]`),
    'sends a small reply that unpacks to an oversized one': (response) =>
      response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync(`[${spaces}]`)),
  };

  test.each(Object.entries(failures))('%s', async (_name, misbehave) => {
    backend.misbehave = misbehave;
    expect(await sync(true)).toEqual(all('unavailable'));
    expect(await stored()).toEqual(published);
  });

  test('is down', async () => {
    await backend.close();
    expect(await sync(true)).toEqual(all('unavailable'));
    expect(await stored()).toEqual(published);
  });

  test('is slow to answer or stalls within its reply, while a quick document still arrives', async () => {
    backend.misbehave = (response, key) => {
      if (key === 'exercises_v') response.write('[');
      if (key === 'contact_address') response.end('"new@example.org"');
    };
    expect(await sync(true)).toEqual(['unavailable', 'unavailable', 'fetched', 'unavailable']);
    expect(await stored()).toEqual({ ...published, contact_address: 'new@example.org' });
  }, 30_000);

  test('redirects to another host, which is never asked', async () => {
    const other = await startBackend();
    backend.misbehave = (response, key) =>
      response.writeHead(302, { Location: `${other.address}/content/${key}` }).end();
    const outcomes = await sync(true);
    await other.close();
    expect([outcomes, other.requests]).toEqual([all('unavailable'), []]);
  });
});

test('invalid items are dropped and counted, and unknown fields are ignored', async () => {
  const wrongKey = { ...exercise, id: 'wrong-key', expected: [1, 2, 4] };
  const next = { ...exercise, id: 'next' };
  backend.documents = { ...published, exercises_v: [wrongKey, { ...next, points: 3 }, { ...exercise, a: 0 }, 7] };
  await sync(true);
  expect((await stored()).exercises_v).toEqual([next]);
  expect(log.mock.calls).toEqual([['Content exercises_v: dropped 3 invalid item(s).']]);
});

test('an empty list is honoured', async () => {
  backend.documents = { ...published, explanations_v: [] };
  await sync(true);
  expect(await stored()).toEqual(backend.documents);
});

test('a long text arrives whole, wherever the network cuts its letters', async () => {
  const topics = Array.from({ length: 30 }, (_, index) => ({
    ...topic,
    id: `t${index}`,
    textMarkdown: 'ä∞📐'.repeat(4000),
  }));
  backend.documents = { ...published, explanations_v: topics };
  await sync(true);
  expect(await stored()).toEqual(backend.documents);
});

test('a refused write is told apart from a backend that failed', async () => {
  backend.documents = { ...published, explanations_v: [] };
  connection.execSync('PRAGMA query_only = true');
  expect(await sync(true)).toEqual(all('notStored'));
  expect(await stored()).toEqual(published);
});

describe('the 12 hours', () => {
  test('keep the app from asking again, unless the student refreshes', async () => {
    moveClock(11.9 * HOUR);
    expect(await sync(false)).toEqual(all('fresh'));
    expect(backend.requests).toHaveLength(4);
    expect(await sync(true)).toEqual(all('fetched'));
  });

  test('start only with a successful fetch, for each document on its own', async () => {
    moveClock(12 * HOUR);
    backend.documents = { ...published, exercises_v: 'broken' };
    await sync(false);
    backend.documents = published;
    expect(await sync(false)).toEqual(['fetched', 'fresh', 'fresh', 'fresh']);
  });

  test('do not outlast a clock that was set back', async () => {
    moveClock(-HOUR);
    expect(await sync(false)).toEqual(all('fetched'));
  });

  test('do not hold for another source', async () => {
    expect(await syncDocuments(database, { source: bundledSource, origin: '', force: false })).toEqual(all('fetched'));
    expect(await stored()).toEqual(starterDocuments);
  });
});
