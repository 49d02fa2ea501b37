import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { API_PATHS, type UploadReply } from '@curve-sketch/content/api';
import { CONTENT_KEYS } from '@curve-sketch/content/documents';
import { expect, it } from 'vitest';
import { DataFolder, exportSite } from '../src';
import { mp4, topic } from './support/samples';
import { build, newFolder, startSignedIn } from './support/servers';

const { author, dataFolder } = await startSignedIn();
const exportTo = async (target: string) =>
  exportSite(await DataFolder.open(dataFolder), (await author.draft()).live, build.web, target);

async function publishVideo(size: number): Promise<string> {
  const { videoUrl } = await author.succeed<UploadReply>('POST', API_PATHS.videos, mp4(size));
  await author.publish({
    explanations_v: [topic({ videoUrl }), topic({ id: 'far', videoUrl: 'https://example.org/a.mp4' })],
  });
  return videoUrl;
}

it('writes the app, the live documents and their videos, and nothing private', async () => {
  const target = newFolder();
  const videoUrl = await publishVideo(6000);
  await author.save({ contact_address: 'unpublished@example.org' });
  await exportTo(target);

  const files = readdirSync(target, { recursive: true, encoding: 'utf8' }).filter((name) =>
    statSync(join(target, name)).isFile(),
  );
  const app = ['index.html', 'analyse/index.html', 'sw.js', '_expo/static/js/app-0123abcd.js'];
  expect(files.sort()).toEqual(
    ['.curve-sketch-export', ...app, ...CONTENT_KEYS.map((key) => `content/${key}`), videoUrl].sort(),
  );
  for (const path of [...CONTENT_KEYS.map((key) => `content/${key}`), videoUrl]) {
    expect(readFileSync(join(target, path)).equals((await author.get(`/${path}`)).body)).toBe(true);
  }
  expect(statSync(join(target, videoUrl)).mode).toBe(statSync(join(target, 'index.html')).mode);
  expect(readFileSync(join(target, 'analyse/index.html'), 'utf8')).toContain(`Policy" content="default-src 'none'`);
});

it('updates an earlier export, and takes a withdrawn video off it', async () => {
  const target = newFolder();
  await publishVideo(7000);
  await exportTo(target);
  const videoUrl = await publishVideo(8000);
  await exportTo(target);
  expect(readdirSync(join(target, 'videos')).map((name) => `videos/${name}`)).toEqual([videoUrl]);
});

it('leaves a folder with other files alone', async () => {
  const target = newFolder();
  writeFileSync(join(target, 'index.html'), 'the school’s own page');
  await expect(exportTo(target)).rejects.toThrow('holds other files');
  expect(readdirSync(target)).toEqual(['index.html']);
});
