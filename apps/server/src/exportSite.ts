import { createReadStream, createWriteStream } from 'node:fs';
import { copyFile, mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join, relative, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { type Release } from '@curve-sketch/content/api';
import { CONTENT_KEYS, isUploadedVideo } from '@curve-sketch/content/documents';
import { nullIfMissing, OperatorError } from './errors';
import { pagePolicy } from './http/securityHeaders';
import { type DataFolder } from './storage/DataFolder';

/** Marks a folder as ours to overwrite. */
const MARKER = '.curve-sketch-export';

/** The folder may be served while it is exported to again, so each file appears whole. */
async function place(path: string, write: (scratch: string) => Promise<void>): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await write(`${path}.part`);
  await rename(`${path}.part`, path);
}

/** A plain web server sends no policy, so each page carries its own. */
const withPolicy = (html: string): string =>
  html.replace(
    /<meta charset[^>]*>|<\/title>/i,
    (tag) =>
      `${tag}<meta http-equiv="Content-Security-Policy" content="${pagePolicy(html)}"><meta name="referrer" content="no-referrer">`,
  );

async function claim(target: string): Promise<void> {
  await mkdir(target, { recursive: true });
  const names = await readdir(target);
  // Hidden files do not count: a folder that is published through git has some.
  if (!names.includes(MARKER) && names.some((name) => !name.startsWith('.'))) {
    throw new OperatorError(`${target} holds other files. Choose a new or empty folder, or that of an earlier export.`);
  }
  await writeFile(join(target, MARKER), '');
}

/** Pages and the service worker go last, once the files that they name are there. */
async function copyApp(web: string, target: string): Promise<void> {
  const entries = await readdir(web, { recursive: true, withFileTypes: true }).catch(nullIfMissing);
  if (!entries) throw new OperatorError('The web app has not been built. Run "npm run build" first.');
  const files = entries.filter((entry) => entry.isFile()).map(({ parentPath, name }) => join(parentPath, name));
  const turn = (file: string): number => (file.endsWith('.html') ? 1 : dirname(file) === resolve(web) ? 2 : 0);
  for (const file of files.sort((left, right) => turn(left) - turn(right))) {
    await place(join(target, relative(web, file)), async (scratch) =>
      file.endsWith('.html') ? writeFile(scratch, withPolicy(await readFile(file, 'utf8'))) : copyFile(file, scratch),
    );
  }
}

/** Writes the app, a release and its videos as static files. Earlier scripts stay, for tabs that are still open. */
export async function exportSite(
  folder: DataFolder,
  { content }: Release,
  web: string,
  target: string,
): Promise<{ videos: number }> {
  const videoUrls = content.explanations_v.flatMap(({ videoUrl }) => videoUrl ?? []);
  const videos = new Set(videoUrls.filter(isUploadedVideo));
  await claim(target);
  await copyApp(web, target);

  await mkdir(join(target, 'videos'), { recursive: true });
  const exported = (await readdir(join(target, 'videos'))).map((name) => `videos/${name}`);
  for (const video of videos) {
    if (exported.includes(video)) continue;
    // Not copied with its mode: the data folder's files are private, and a web server has to read these.
    await place(join(target, video), (scratch) =>
      pipeline(createReadStream(folder.path(video)), createWriteStream(scratch)),
    );
  }
  for (const key of CONTENT_KEYS) {
    await place(join(target, 'content', key), (scratch) => writeFile(scratch, JSON.stringify(content[key])));
  }
  for (const video of exported) {
    if (isUploadedVideo(video) && !videos.has(video)) await rm(join(target, video));
  }
  return { videos: videos.size };
}
