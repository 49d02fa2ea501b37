import { type HttpBindings } from '@hono/node-server';
import { type Context } from 'hono';

export interface NodeEnv {
  Bindings: HttpBindings;
}
export type NodeContext = Context<NodeEnv>;

/** `publicOrigin` is set when a proxy stands in front, and only then is its word on the client taken. */
export function clientAddress(c: NodeContext, publicOrigin: string | undefined): string {
  // The proxy appends the address that it saw. Whatever stands before that is the client's own claim.
  const forwarded = publicOrigin && c.req.header('x-forwarded-for')?.split(',').at(-1)?.trim();
  return forwarded || (c.env.incoming.socket.remoteAddress ?? '');
}

export function comesFromOwnPage(c: NodeContext, publicOrigin: string | undefined): boolean {
  const origin = c.req.header('origin');
  const host = c.req.header('host');
  if (origin === undefined) return false;
  if (origin === publicOrigin || origin === `https://${host}`) return true;
  return origin === `http://${host}` && !isHttps(c);
}

export const isHttps = (c: NodeContext): boolean =>
  c.req.header('x-forwarded-proto') === 'https' || c.req.header('origin')?.startsWith('https:') === true;
