// Builds everything into dist/, or only the targets named: npm run build -- web cli
import { buildCommand } from './build/command';
import { buildConsole } from './build/console';
import { buildWeb } from './build/web';

const targets = new Map([
  ['cli', buildCommand],
  ['console', buildConsole],
  ['web', buildWeb],
]);

const named = process.argv.slice(2);

for (const name of named.length > 0 ? named : targets.keys()) {
  const build = targets.get(name);
  if (!build) throw new Error(`There is no target "${name}". Choose from ${[...targets.keys()].join(', ')}.`);
  // Not on stdout, which `npm pack --json` shares with this script.
  console.error(`Building ${name} …`);
  await build();
}
