import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { Client } from '../apps/server/test/support/Client';
import { command, expect, type Server, startServer, test } from './support';
import { signInAuthor } from './support/author';

let server: Server;
test.beforeEach(async () => {
  server = await startServer();
});
test.afterEach(() => server.stop());

const run = (...args: string[]) =>
  spawnSync(process.execPath, [command, ...args, '--data', server.dataFolder], { encoding: 'utf8', timeout: 120_000 });

function sheet(...rows: string[]): string {
  const file = test.info().outputPath('sheet.csv');
  writeFileSync(file, ['Blatt 1', 'ID;Schwierigkeit;Aufgabe;Funktion', ...rows].join('\r\n'));
  return file;
}

test('import previews, refuses a file with errors, and publishes to a running server', async () => {
  const author = await signInAuthor(server);
  const before = await author.draft();
  const file = sheet('B1;leicht;Nullstellen;0,5x³ − 2x', 'B2;leicht;Nullstellen;x² − 1');

  const refused = run('import', file, '--lang', 'de');
  expect([refused.status, refused.stderr]).toEqual([1, expect.stringMatching(/^Zeile 4: Funktion „x² − 1“/)]);
  expect(run('import', file, '--skip-invalid', '--dry-run').stdout).toContain(
    '1 new, 0 changed, 0 unchanged, 1 with errors',
  );
  expect(await author.draft()).toEqual(before);

  const imported = expect.objectContaining({ id: 'B1', a: 0.5, c: -2, expected: [-2, 0, 2], version: 1 });
  expect(run('import', file, '--skip-invalid').status).toBe(0);
  const { content, live } = await author.draft();
  expect([content.exercises_v, live]).toEqual([[...before.content.exercises_v, imported], before.live]);

  expect(run('import', file, '--skip-invalid', '--publish').stdout).toContain('Release 2 is live');
  await expect.poll(async () => (await author.get('/content/exercises_v')).json()).toContainEqual(imported);
});

test('reset-password signs the author out and prints a link that works', async () => {
  const author = await signInAuthor(server);
  const [link = ''] = /http\S+/.exec(run('reset-password').stdout) ?? [];
  expect(link).toContain(`${server.url}/console/#setup=`);
  await expect(author.draft()).rejects.toThrow('notSignedIn');
  expect((await new Client(server.url).setUp(link, 'another password')).status).toBe(200);
});

test('a mistake gets one line that names it', () => {
  const mistakes = [
    [['serve', '--port', new URL(server.url).port], /^Port \d+ is in use/],
    [['serve', '--port', '80a'], /0 to 65535/],
    [['serve', '--public-url', 'https://example.org/maths'], /without a path/],
    [['import', 'missing.csv'], /missing\.csv/],
    [['export', server.dataFolder], /holds other files/],
  ] as const;
  for (const [args, message] of mistakes) {
    const { status, stderr } = run(...args);
    expect([status, stderr]).toEqual([1, expect.stringMatching(message)]);
    expect(stderr).not.toMatch(/^\s+at /m);
  }
});
