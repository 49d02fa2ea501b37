import { join } from 'node:path';
import { build } from 'vite';
import { dist, root } from './paths';

export async function buildConsole(): Promise<void> {
  await build({
    root: join(root, 'apps/console'),
    logLevel: 'warn',
    build: { outDir: join(dist, 'console'), emptyOutDir: true },
  });
}
