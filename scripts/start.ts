// Builds everything and serves it. Arguments go to `curve-sketch serve`: npm start -- --port 9000
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { dist, root } from './build/paths';

execFileSync(process.execPath, [...process.execArgv, join(root, 'scripts/build.ts')], { stdio: 'inherit' });

// The server runs in this process, so that stopping `npm start` leaves nothing behind.
const command = join(dist, 'curve-sketch.js');
process.argv.splice(1, 1, command, 'serve');
await import(pathToFileURL(command).href);
