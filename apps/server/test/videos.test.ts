import { createHash } from 'node:crypto';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { API_PATHS, type UploadReply } from '@curve-sketch/content/api';
import { LIMITS } from '@curve-sketch/content/documents';
import { expect, it, vi } from 'vitest';
import { replyTo } from './support/Client';
import { mp4 } from './support/samples';
import { startSignedIn } from './support/servers';

const { author, visitor, dataFolder } = await startSignedIn();
const upload = (bytes: Buffer) => author.succeed<UploadReply>('POST', API_PATHS.videos, bytes);
const scraps = () => readdirSync(join(dataFolder, 'incoming'));
const WEBM = Buffer.from('1a45dfa39f4286810142f7810142f2810442f381084282847765626d4287810242858102', 'hex');

it.each([
  ['MP4', mp4(300_000), 'mp4'],
  ['MOV', mp4(5000, 'qt  '), 'mp4'],
  ['WebM', WEBM, 'webm'],
])('stores %s under its hash, and serves it to anyone', async (_, bytes, extension) => {
  const videoUrl = `videos/${createHash('sha256').update(bytes).digest('hex')}.${extension}`;
  expect(await upload(bytes)).toEqual({ videoUrl, bytes: bytes.length });
  const { headers, body } = await visitor.get(`/${videoUrl}`);
  expect(body.equals(bytes)).toBe(true);
  expect(headers).toMatchObject({
    'content-type': `video/${extension}`,
    'accept-ranges': 'bytes',
    'access-control-allow-origin': '*',
    'x-content-type-options': 'nosniff',
  });
});

it.each([
  ['bytes=0-1', 0, 1],
  ['bytes=19000-', 19_000, 19_999],
  ['bytes=-50', 19_950, 19_999],
  ['bytes=100-999999', 100, 19_999],
])('answers the range %s', async (range, first, last) => {
  const { status, headers, body } = await visitor.get(`/${(await upload(mp4())).videoUrl}`, { range });
  expect([status, headers['content-range']]).toEqual([206, `bytes ${first}-${last}/20000`]);
  expect(body.equals(mp4().subarray(first, last + 1))).toBe(true);
});

it('refuses a range beyond the end', async () => {
  expect((await visitor.get(`/${(await upload(mp4())).videoUrl}`, { range: 'bytes=20000-' })).status).toBe(416);
});

it.each([
  ['a page', Buffer.from('<html><script>alert(1)</script>')],
  ['an empty file', Buffer.alloc(0)],
  ['a HEIC photo', mp4(5000, 'heic')],
  ['a sound file', mp4(5000, 'M4A ')],
])('refuses %s, whatever type it claims', async (_, bytes) => {
  expect((await author.send('POST', API_PATHS.videos, bytes, { 'content-type': 'video/mp4' })).code).toBe('notAVideo');
  expect(scraps()).toEqual([]);
});

it.each([
  ['notAVideo', 500_000_000, Buffer.alloc(10_000, 'text')],
  ['tooLarge', LIMITS.videoBytes + 1, mp4()],
])('says %s without waiting for the rest', async (code, length, start) => {
  const sent = author.open('POST', API_PATHS.videos, { 'content-length': `${length}` });
  sent.write(start);
  expect((await replyTo(sent)).code).toBe(code);
});

it('keeps nothing of an upload that is broken off', async () => {
  const before = readdirSync(join(dataFolder, 'videos'));
  const sent = author.open('POST', API_PATHS.videos, { 'content-length': '100000' });
  sent.write(mp4(50_000));
  await vi.waitFor(() => expect(scraps()).toHaveLength(1), { timeout: 60_000 });
  sent.destroy();
  await vi.waitFor(() => expect(scraps()).toEqual([]), { timeout: 60_000 });
  expect(readdirSync(join(dataFolder, 'videos'))).toEqual(before);
});

it('holds no more than the stated number', async () => {
  const full = await startSignedIn();
  for (let index = 0; index < LIMITS.videos; index++) writeFileSync(join(full.dataFolder, `videos/${index}.mp4`), '');
  expect((await full.author.send('POST', API_PATHS.videos, mp4())).code).toBe('tooManyVideos');
});
