import { createHash } from 'node:crypto';
import { type IncomingHttpHeaders } from 'node:http';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

export interface Reply {
  readonly status: number;
  readonly headers: Readonly<Record<string, string>>;
  readonly body: Uint8Array<ArrayBuffer> | null;
}

export type PreparedReply = (request: IncomingHttpHeaders) => Reply;

export const toResponse = ({ status, headers, body }: Reply): Response => new Response(body, { status, headers });

/** Below this, compressing saves less than its headers cost. */
const COMPRESS_FROM_BYTES = 256;

/** Preferred first. Brotli's two highest levels would keep the first visitor waiting for seconds. */
const ENCODERS = {
  br: (bytes: Uint8Array) => promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  gzip: (bytes: Uint8Array) => promisify(gzip)(bytes, { level: 9 }),
};

const acceptedUnlessRefused = (encoding: string): RegExp =>
  new RegExp(`(?:^|[ ,])${encoding}\\b(?! *; *q=0(?:\\.0*)? *(?:,|$))`, 'i');

/** Compresses and hashes once, so that answering a request only picks bytes that are ready. */
export async function prepareReply(
  bytes: Uint8Array<ArrayBuffer>,
  ownHeaders: Readonly<Record<string, string>>,
): Promise<PreparedReply> {
  const tag = `"${createHash('sha256').update(bytes).digest('base64url').slice(0, 22)}"`;
  // Weak, because one tag stands for the same text in every encoding.
  const headers = { ...ownHeaders, etag: `W/${tag}`, vary: 'Accept-Encoding' };
  const unchanged = { status: 304, body: null, headers };
  const plain = { status: 200, body: bytes, headers: { ...headers, 'content-length': `${bytes.length}` } };
  const encoded = await Promise.all(
    (bytes.length < COMPRESS_FROM_BYTES ? [] : Object.entries(ENCODERS)).map(async ([encoding, encode]) => {
      const body = await encode(bytes);
      return {
        accepted: acceptedUnlessRefused(encoding),
        status: 200,
        body,
        headers: { ...headers, 'content-encoding': encoding, 'content-length': `${body.length}` },
      };
    }),
  );

  return ({ 'if-none-match': known = '', 'accept-encoding': encodings = '' }) =>
    known === '*' || known.includes(tag)
      ? unchanged
      : (encoded.find(({ accepted }) => accepted.test(encodings)) ?? plain);
}
