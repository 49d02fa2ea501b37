import { API_PATHS, type UploadReply } from '@curve-sketch/content/api';
import { LIMITS } from '@curve-sketch/content/documents';
import { accepted, Refused, Unreachable } from './errors';
import { authorRequest } from './request';

interface UploadOptions {
  /** From 0 to 1. */
  readonly onProgress: (share: number) => void;
  readonly signal: AbortSignal;
}

/** By XMLHttpRequest, because fetch reports no progress. */
export async function uploadVideo(file: File, { onProgress, signal }: UploadOptions): Promise<UploadReply> {
  if (file.size > LIMITS.videoBytes) throw new Refused({ code: 'tooLarge' });
  // An expired session is met here, before the file is on its way.
  await authorRequest('GET', API_PATHS.releases);
  signal.throwIfAborted();

  const upload = new XMLHttpRequest();
  await new Promise((resolve, reject) => {
    upload.open('POST', API_PATHS.videos);
    upload.responseType = 'json';
    upload.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    upload.onload = resolve;
    upload.onerror = () => reject(new Unreachable());
    upload.onabort = () => reject(signal.reason);
    signal.addEventListener('abort', () => upload.abort());
    upload.send(file);
  });
  return accepted(upload.status, upload.response);
}
