import { once } from 'node:events';
import { type AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

/** Files and each folder's index.html, with no fallback page and none of our headers, as any static host has it. */
export async function startPlainWebServer(root: string): Promise<{ url: string; stop: () => void }> {
  const app = new Hono().use(serveStatic({ root }));
  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0, overrideGlobalObjects: false });
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, stop: () => void server.close() };
}
