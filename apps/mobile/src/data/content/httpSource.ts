import { LIMITS } from '@curve-sketch/content/documents';
import { type ContentSource } from './source';

const TIMEOUT_MS = 5000;

/** A refresh must get past the device's HTTP cache. Expo's fetch ignores `cache`, and in a browser the header needs CORS. */
const REVALIDATE: RequestInit =
  process.env.EXPO_OS === 'web' ? { cache: 'no-cache' } : { headers: { 'Cache-Control': 'no-cache' } };

/** Counts as it reads, because a compressed or endless reply states no true length. */
async function readText(body: ReadableStream<Uint8Array>): Promise<string> {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let bytes = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    bytes += chunk.value.length;
    if (bytes > LIMITS.documentBytes) throw new Error(`The reply is longer than ${LIMITS.documentBytes} bytes.`);
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text + decoder.decode();
}

export const httpSource = (address: string): ContentSource => ({
  async get(key) {
    const request = new AbortController();
    const timer = setTimeout(() => request.abort(), TIMEOUT_MS);
    try {
      const response = await fetch(`${address}/content/${key}`, {
        signal: request.signal,
        ...REVALIDATE,
        // A redirect could lead to a host that the student has nothing to do with.
        redirect: 'error',
      });
      if (!response.ok || !response.body) throw new Error(`The backend answered with status ${response.status}.`);
      return JSON.parse(await readText(response.body)) as unknown;
    } finally {
      clearTimeout(timer);
      request.abort();
    }
  },
});
