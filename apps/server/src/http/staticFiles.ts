import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import { getMimeType } from 'hono/utils/mime';
import { nullIfMissing } from '../errors';
import { type NodeContext } from './context';
import { type PreparedReply, prepareReply, toResponse } from './preparedReply';
import { BASE_HEADERS, pageHeaders } from './securityHeaders';

export const IMMUTABLE = 'public, max-age=31536000, immutable';

/** The bundlers put a hash into every name in these folders. */
const HASHED = /^\/(_expo\/static|assets)\//;
const SERVICE_WORKER = /^\/(sw|service-worker)\.js$/;
const LEAVES_FOLDER = /(^|\/)\.\.(\/|$)|[\\\0]/;

const cacheControl = (path: string): string =>
  SERVICE_WORKER.test(path) ? 'no-store' : HASHED.test(path) ? IMMUTABLE : 'no-cache';

/** Streams a file, with Range requests. Null if it is not there. */
export async function streamFile(
  c: NodeContext,
  file: string,
  headers: Readonly<Record<string, string>>,
): Promise<Response | null> {
  const onFound = (): void => {
    for (const [name, value] of Object.entries({ ...headers, 'accept-ranges': 'bytes' })) c.header(name, value);
  };
  return (await serveStatic({ path: file, onFound })(c, async () => {})) ?? null;
}

/** A built site. A file is compressed when first asked for, and again when a new build has replaced it. */
export class StaticSite {
  private readonly prepared = new Map<string, { modified: number; reply: Promise<PreparedReply> }>();

  constructor(private readonly root: string) {}

  /** A folder answers with its index.html. Null if there is no such file. */
  async respond(c: NodeContext, path: string): Promise<Response | null> {
    if (LEAVES_FOLDER.test(path)) return null;
    const file = join(this.root, path);
    const stats = await stat(file).catch(nullIfMissing);
    if (!stats) return null;
    if (stats.isDirectory()) return this.respond(c, `${path.replace(/\/$/, '')}/index.html`);

    const type = getMimeType(file) ?? 'application/octet-stream';
    const caching = { 'cache-control': cacheControl(path.replace(/\/+/g, '/')) };
    if (type.startsWith('video/')) return streamFile(c, file, { ...BASE_HEADERS, ...caching });

    let entry = this.prepared.get(file);
    if (entry?.modified !== stats.mtimeMs) {
      const reply = readFile(file).then((bytes) => {
        const security = pageHeaders(type.startsWith('text/html') ? bytes.toString() : '');
        return prepareReply(bytes, { ...security, ...caching, 'content-type': type });
      });
      reply.catch(() => this.prepared.delete(file));
      this.prepared.set(file, (entry = { modified: stats.mtimeMs, reply }));
    }
    return toResponse((await entry.reply)(c.env.incoming.headers));
  }
}
