import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const command = fileURLToPath(new URL('../../dist/curve-sketch.js', import.meta.url));

export interface Server {
  /** Without a trailing slash. */
  readonly url: string;
  readonly dataFolder: string;
  /** What it has printed so far, the set-up link included. */
  readonly output: () => string;
  readonly stop: () => Promise<void>;
}

/** The built `curve-sketch serve`, on a free port and a new data folder. */
export async function startServer(): Promise<Server> {
  const dataFolder = await mkdtemp(join(tmpdir(), 'curve-sketch-'));
  const child = spawn(process.execPath, [command, 'serve', '--port', '0', '--data', dataFolder], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.setEncoding('utf8').on('data', (text: string) => {
      output += text;
      const [, address] = /(http:\/\/127\.0\.0\.1:\d+)\D/.exec(output) ?? [];
      if (address) resolve(address);
    });
    void exited.then(() => reject(new Error('The server did not start. Has `npm run build` been run?')));
  });
  return {
    url,
    dataFolder,
    output: () => output,
    async stop() {
      child.kill();
      await exited;
      await rm(dataFolder, { recursive: true, force: true });
    },
  };
}
