import { createHash } from 'node:crypto';
import { type UploadReply } from '@curve-sketch/content/api';
import { LIMITS } from '@curve-sketch/content/documents';
import { fileTypeFromBuffer } from 'file-type';
import { Refused } from '../errors';
import { type DataFolder } from './DataFolder';

const SIGNATURE_BYTES = 4100;

/** MOV and M4V are MP4's container under other names, and browsers play them as that. */
const STORED_EXTENSIONS: Readonly<Record<string, string>> = { mp4: 'mp4', m4v: 'mp4', mov: 'mp4', webm: 'webm' };

async function videoExtension(firstBytes: Uint8Array): Promise<string> {
  const type = await fileTypeFromBuffer(firstBytes).catch(() => undefined);
  const extension = type && STORED_EXTENSIONS[type.ext];
  if (!extension) throw new Refused({ code: 'notAVideo' });
  return extension;
}

/** Streams a video to disk under the hash of its bytes, and stops as soon as it proves to be none. */
export async function storeVideo(folder: DataFolder, chunks: AsyncIterable<Uint8Array>): Promise<UploadReply> {
  if ((await folder.list('videos')).length >= LIMITS.videos) throw new Refused({ code: 'tooManyVideos' });
  await folder.removeAbandonedFiles();
  let bytes = 0;
  const videoUrl = await folder.writeWhole(async (file) => {
    const hash = createHash('sha256');
    const head: Uint8Array[] = [];
    const recognise = (): Promise<string> => videoExtension(Buffer.concat(head).subarray(0, SIGNATURE_BYTES));
    let extension: string | undefined;
    for await (const chunk of chunks) {
      bytes += chunk.length;
      if (!extension) {
        head.push(chunk);
        if (bytes >= SIGNATURE_BYTES) extension = await recognise();
      }
      hash.update(chunk);
      await file.appendFile(chunk);
    }
    return `videos/${hash.digest('hex')}.${extension ?? (await recognise())}`;
  });
  return { videoUrl, bytes };
}
