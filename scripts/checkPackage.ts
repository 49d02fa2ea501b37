// Installs the package into an empty folder outside the checkout, and uses it there as its owner would.
//   tsx scripts/checkPackage.ts [--node /usr/bin/node]    the tarball of the build that is in dist/
//   tsx scripts/checkPackage.ts --git                     the last commit, by its git URL, which builds it anew
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { CONTENT_KEYS, readDocument, type Topic } from '@curve-sketch/content/documents';
import { root } from './build/paths';

const { values: options } = parseArgs({
  options: { node: { type: 'string', default: process.execPath }, git: { type: 'boolean' } },
});
const scratch = mkdtempSync(join(tmpdir(), 'curve-sketch-package-'));
const project = join(scratch, 'project');
const installed = join(project, 'node_modules/.bin/curve-sketch');

/** With the chosen Node first on PATH, and none of the checkout's tools. */
function runInProject(command: string, ...args: string[]): string {
  const outside = (process.env.PATH ?? '').split(delimiter).filter((folder) => !folder.startsWith(root));
  const env = { ...process.env, PATH: [dirname(options.node), ...outside].join(delimiter) };
  return execFileSync(command, args, { cwd: project, env, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });
}

function pack(): string {
  const args = ['pack', '--ignore-scripts', '--silent', '--pack-destination', scratch];
  return join(scratch, execFileSync('npm', args, { cwd: root, encoding: 'utf8' }).trim());
}

function checkCommands(): void {
  const { zeros } = JSON.parse(runInProject(installed, 'analyse', '-x^3 + 3x', '--json'));
  assert.deepEqual(
    zeros.map(({ x }: { x: { decimal: string } }) => x.decimal),
    ['-1.7321', '0', '1.7321'],
  );
  writeFileSync(join(project, 'sheet.csv'), 'difficulty;task;function\neasy;zeros;0,5x^3 - 987x\n');
  assert.match(runInProject(installed, 'import', 'sheet.csv', '--publish'), /Release 2 is live/);
  runInProject(installed, 'export', 'site');
  assert.ok(existsSync(join(project, 'site/analyse/index.html')), 'The export has no page for /analyse.');
}

async function checkServer(url: string): Promise<void> {
  const get = async (path: string): Promise<Response> => {
    const response = await fetch(new URL(path, url));
    assert.equal(response.status, 200, path);
    return response;
  };
  for (const page of ['/', '/analyse', '/console/']) {
    const scripts = [...(await (await get(page)).text()).matchAll(/<script[^>]* src="([^"]+)"/g)];
    assert.ok(scripts.length > 0, `${page} loads no script.`);
    for (const [, path = ''] of scripts)
      assert.match((await get(path)).headers.get('content-type') ?? '', /javascript/);
  }
  for (const key of CONTENT_KEYS) {
    const { ok, dropped } = readDocument(key, await (await get(`/content/${key}`)).json());
    assert.deepEqual({ key, ok, dropped }, { key, ok: true, dropped: 0 });
  }
  const topics: Topic[] = await (await get('/content/explanations_v')).json();
  const clips = topics.flatMap(({ videoUrl }) => videoUrl ?? []);
  assert.ok(clips.length > 0, 'The starter content has no clip.');
  for (const clip of clips) await (await get(clip)).arrayBuffer();
}

try {
  mkdirSync(project);
  writeFileSync(join(project, 'package.json'), '{}');
  runInProject('npm', 'install', '--no-audit', '--no-fund', options.git ? `git+${pathToFileURL(root)}` : pack());
  const packages = readdirSync(join(project, 'node_modules')).filter((name) => !name.startsWith('.'));
  assert.deepEqual(packages, ['curve-sketch'], 'The command must need no other package.');

  checkCommands();
  const server = spawn(options.node, [installed, 'serve', '--port', '0'], {
    cwd: project,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  try {
    const [greeting] = await Promise.race([once(server.stdout, 'data'), exited]);
    await checkServer(/http:\S+/.exec(String(greeting))?.[0] ?? assert.fail('The server did not start.'));
  } finally {
    server.kill();
    await exited;
  }
  console.log(`The installed package works on Node ${runInProject('node', '--version').trim()}.`);
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
