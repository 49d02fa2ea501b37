import { existsSync } from 'node:fs';
import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { dist, root } from './paths';

/** One file that needs nothing but Node, and the clips that a new data folder starts with. */
export async function buildCommand(): Promise<void> {
  await build({
    absWorkingDir: root,
    entryPoints: ['apps/cli/src/main.ts'],
    outfile: join(dist, 'curve-sketch.js'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    logLevel: 'warning',
    // Bundled CommonJS packages call require() for Node's own modules.
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
  });
  const clips = join(root, 'packages/content/src/starter/clips');
  await rm(join(dist, 'starter'), { recursive: true, force: true });
  if (existsSync(clips)) await cp(clips, join(dist, 'starter'), { recursive: true });
}
