// Runs a command with a recent Node and the dependencies in place.
// Plain JavaScript, because it has to start on Node 20 with nothing installed.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const searchPath = [join(root, 'node_modules', '.bin'), process.env.PATH];

/** @type {(command: string, args: string[]) => import('node:child_process').SpawnSyncReturns<Buffer>} */
const run = (command, args) =>
  spawnSync(command, args, {
    cwd: root,
    stdio: 'inherit',
    shell: process.platform === 'win32',
    env: { ...process.env, PATH: searchPath.join(delimiter), EXPO_NO_TELEMETRY: '1' },
  });

/** @type {(message: string) => never} */
const fail = (message) => {
  console.error(message);
  process.exit(1);
};

/** @returns {void} */
function provideNode() {
  const [major = 0, minor = 0] = process.versions.node.split('.').map(Number);
  if (major > 22 || (major === 22 && minor >= 19)) return;
  const prefix = join(root, '.node');
  const bin = process.platform === 'win32' ? prefix : join(prefix, 'bin');
  if (!existsSync(join(bin, 'npm'))) {
    const create = ['create', '--yes', '--quiet', '--prefix', prefix, '--channel', 'conda-forge', 'nodejs=24'];
    if (run('micromamba', create).status !== 0) {
      fail(`Building needs Node 22.19 or later (this is ${process.version}). Install it, or put micromamba on PATH.`);
    }
  }
  searchPath.unshift(bin);
}

/** @type {(file: string) => Record<string, { version?: string, optional?: boolean, devOptional?: boolean }>} */
const packagesIn = (file) => JSON.parse(readFileSync(join(root, file), 'utf8')).packages;

/** @returns {boolean} */
function dependenciesMatchLock() {
  if (!existsSync(join(root, 'node_modules', '.package-lock.json'))) return false;
  const installed = packagesIn('node_modules/.package-lock.json');
  return Object.entries(packagesIn('package-lock.json')).every(
    ([path, { version, optional, devOptional }]) =>
      !path.includes('node_modules/') || optional || devOptional || installed[path]?.version === version,
  );
}

provideNode();
// Without --ignore-scripts the install would call `prepare`, and so this launcher, again.
const install = ['ci', '--ignore-scripts', '--include=dev', '--no-dry-run'];
if (!dependenciesMatchLock() && run('npm', install).status !== 0) fail('Installing the dependencies failed.');

const [command = 'node', ...args] = process.argv.slice(2);
const { status, error } = run(command, args);
if (error) fail(`Could not run ${command}: ${error.message}`);
process.exit(status ?? 1);
