import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { transformAsync, type TransformCaller } from '@babel/core';
import { build } from 'esbuild';
import { root } from '../build/paths';

const { resolve } = createRequire(import.meta.url);

const BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermes',
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

/** What a phone's Hermes and React Native provide, and the bare VM does not. */
const PHONE_GLOBALS = `
  globalThis.Intl = {};
  globalThis.navigator = { product: 'ReactNative' };
  globalThis.console = { log: print, warn: print, error: print };
`;

const METRO: TransformCaller & Record<string, unknown> = {
  name: 'metro',
  bundler: 'metro',
  platform: 'android',
  engine: 'hermes',
  isDev: false,
};

async function bundle(program: URL): Promise<string> {
  const contents = `
    import '@formatjs/intl-getcanonicallocales/polyfill.js';
    import './apps/mobile/src/polyfills';
    import program from ${JSON.stringify(fileURLToPath(program))};
    print(JSON.stringify(program(JSON.parse(globalThis.input))));
  `;
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: root },
    absWorkingDir: root,
    bundle: true,
    write: false,
    target: 'es2020',
    alias: { '#default-font': '@mathjax/mathjax-tex-font/mjs' },
    define: { 'process.env.NODE_ENV': '"production"' },
    logLevel: 'error',
  });
  const preset = [resolve('babel-preset-expo'), { unstable_transformProfile: 'hermes-v0', enableBabelRuntime: false }];
  const compiled = await transformAsync(outputFiles.map(({ text }) => text).join(''), {
    filename: 'program.js',
    babelrc: false,
    configFile: false,
    compact: true,
    sourceType: 'script',
    caller: METRO,
    presets: [preset],
  });
  return `(function () {${compiled?.code}\n})();`;
}

/**
 * Calls the default export of `program` in Hermes, the phones' engine, compiled by Expo's Babel preset as for a phone.
 * Input and result travel as JSON. The only clock there is `Date.now()`.
 */
export async function runInHermes<Result>(program: URL, input: unknown): Promise<Result> {
  const binary = BINARIES[process.platform];
  if (!binary) throw new Error(`There is no Hermes binary for ${process.platform}.`);
  const folder = await mkdtemp(join(tmpdir(), 'curve-sketch-hermes-'));
  try {
    const script = join(folder, 'program.js');
    const givenInput = `globalThis.input = ${JSON.stringify(JSON.stringify(input))};\n`;
    await writeFile(script, PHONE_GLOBALS + givenInput + (await bundle(program)));
    const hermes = join(dirname(resolve('hermes-engine-cli/package.json')), binary);
    const { stdout } = await promisify(execFile)(hermes, ['-O', '-w', script], { maxBuffer: Infinity });
    return JSON.parse(stdout);
  } finally {
    await rm(folder, { recursive: true });
  }
}
