import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { allPaths } from '../../apps/mobile/src/navigation/routes';
import { runExpo } from './expo';
import { dist } from './paths';

const web = join(dist, 'web');
const headingFont = createRequire(import.meta.url).resolve(
  '@fontsource/source-serif-4/files/source-serif-4-latin-600-normal.woff2',
);

export async function buildWeb(): Promise<void> {
  runExpo(['export', '--platform', 'web', '--output-dir', web]);
  await cp(headingFont, join(web, 'fonts/heading.woff2'));
  // With a page for each route, deep links work on any static host.
  for (const path of allPaths.filter(Boolean)) await cp(join(web, 'index.html'), join(web, path, 'index.html'));
}
