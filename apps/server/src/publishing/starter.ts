import { createReadStream } from 'node:fs';
import { basename, join } from 'node:path';
import { type Content, ContentSchema, isUploadedVideo } from '@curve-sketch/content/documents';
import { starterDocuments } from '@curve-sketch/content/starter';
import * as v from 'valibot';
import { type DataFolder } from '../storage/DataFolder';
import { storeVideo } from '../storage/videos';

async function* bytesOf(path: string): AsyncGenerator<Uint8Array> {
  yield* createReadStream(path);
}

/** The starter content, with its clips stored like any upload, so that the data folder needs nothing outside itself. */
export async function installStarter(folder: DataFolder, clipsFolder: string): Promise<Content> {
  const content = v.parse(ContentSchema, starterDocuments);
  for (const topic of content.explanations_v) {
    if (topic.videoUrl === null || !isUploadedVideo(topic.videoUrl)) continue;
    topic.videoUrl = (await storeVideo(folder, bytesOf(join(clipsFolder, basename(topic.videoUrl))))).videoUrl;
  }
  return content;
}
