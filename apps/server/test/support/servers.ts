import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { afterAll } from 'vitest';
import { type Build, type RunningServer, serve, type ServeOptions } from '../../src';
import { Client } from './Client';

const scratch = mkdtempSync(join(tmpdir(), 'curve-sketch-'));
const running: RunningServer[] = [];

afterAll(async () => {
  await Promise.all(running.map((server) => server.close()));
  rmSync(scratch, { recursive: true, force: true });
});

export const newFolder = (): string => mkdtempSync(join(scratch, 'folder-'));

export const APP_SCRIPT = 'console.log("a script long enough to compress");\n'.repeat(50);

const SITE = {
  'web/index.html': '<meta charset="utf-8"><title>App</title><script>start()</script>',
  'web/analyse/index.html': '<meta charset="utf-8"><title>Analyse</title>',
  'web/sw.js': '// worker',
  'web/_expo/static/js/app-0123abcd.js': APP_SCRIPT,
  'console/index.html': '<title>Console</title>',
  'console/assets/index-0123abcd.js': '// console',
  'outside.txt': 'not for visitors',
};
for (const [name, text] of Object.entries(SITE)) {
  mkdirSync(dirname(join(scratch, name)), { recursive: true });
  writeFileSync(join(scratch, name), text);
}

/** A few small files stand in for the app and the console. The browser tests run against the real ones. */
export const build: Build = {
  web: join(scratch, 'web'),
  console: join(scratch, 'console'),
  starterClips: fileURLToPath(new URL('../../../../packages/content/src/starter/clips', import.meta.url)),
};

export interface TestServer extends RunningServer {
  readonly dataFolder: string;
  /** Has no cookie. */
  readonly visitor: Client;
}

export async function startServer(options: Partial<ServeOptions> = {}): Promise<TestServer> {
  const { dataFolder = newFolder() } = options;
  const server = await serve({ port: 0, host: '127.0.0.1', build, ...options, dataFolder });
  running.push(server);
  return { ...server, dataFolder, visitor: new Client(server.origin) };
}

export async function startSignedIn(options?: Partial<ServeOptions>): Promise<TestServer & { author: Client }> {
  const server = await startServer(options);
  const author = new Client(server.origin);
  await (server.setupLink ? author.setUp(server.setupLink) : author.signIn());
  return { ...server, author };
}
