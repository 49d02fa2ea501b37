import { type RequestListener } from 'node:http';
import { type ApiFailure, CONSOLE_PATH, ERROR_STATUS, type ErrorReply } from '@curve-sketch/content/api';
import { isUploadedVideo } from '@curve-sketch/content/documents';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { type Build } from '../build';
import { hasCode, OperatorError, Refused } from '../errors';
import { authorApi, type Backend } from './authorApi';
import { type NodeContext, type NodeEnv } from './context';
import { PUBLIC_HEADERS } from './LiveContent';
import { toResponse } from './preparedReply';
import { BASE_HEADERS } from './securityHeaders';
import { IMMUTABLE, StaticSite, streamFile } from './staticFiles';

const PREFLIGHT_HEADERS = {
  ...PUBLIC_HEADERS,
  'access-control-allow-methods': 'GET, HEAD',
  'access-control-allow-headers': '*',
  'access-control-max-age': '86400',
};

function failureOf(error: Error): ApiFailure {
  if (error instanceof Refused) return error.failure;
  // A client that gives up mid-request is no fault of the server.
  if (!hasCode(error, 'ECONNRESET')) console.error(error instanceof OperatorError ? error.message : error);
  return { code: hasCode(error, 'ENOSPC', 'EDQUOT') ? 'diskFull' : 'serverError' };
}

function refuse(c: NodeContext, error: ApiFailure, headers: Record<string, string> = BASE_HEADERS): Response {
  if (error.retryAfterSeconds) c.header('retry-after', `${error.retryAfterSeconds}`);
  return c.json({ error } satisfies ErrorReply, ERROR_STATUS[error.code], headers);
}

const wantsPage = (c: NodeContext): boolean => c.req.header('accept')?.includes('text/html') === true;

export function createApp(backend: Backend, build: Build): Hono<NodeEnv> {
  const app = new Hono<NodeEnv>();
  const consoleSite = new StaticSite(build.console);
  const webSite = new StaticSite(build.web);
  const notFound = (c: NodeContext): Response => refuse(c, { code: 'notFound' });

  app.get('/content/:key', (c) => {
    const reply = backend.liveContent.replyAt(c.req.path);
    return reply ? toResponse(reply(c.env.incoming.headers)) : refuse(c, { code: 'notFound' }, PUBLIC_HEADERS);
  });
  app.options('/content/:key', (c) => c.body(null, 204, PREFLIGHT_HEADERS));

  app.get('/videos/:name', async (c) => {
    const videoUrl = `videos/${c.req.param('name')}`;
    if (!isUploadedVideo(videoUrl)) return notFound(c);
    const headers = { ...PUBLIC_HEADERS, 'cache-control': IMMUTABLE };
    return (await streamFile(c, backend.folder.path(videoUrl), headers)) ?? notFound(c);
  });

  app.route('/', authorApi(backend));

  app.get(`${CONSOLE_PATH}*`, async (c) => {
    if (!c.req.path.startsWith(CONSOLE_PATH)) return c.redirect(CONSOLE_PATH);
    const file = await consoleSite.respond(c, c.req.path.slice(CONSOLE_PATH.length - 1));
    return file ?? (wantsPage(c) ? await consoleSite.respond(c, '/') : null) ?? notFound(c);
  });

  app.notFound(async (c) => {
    if (c.req.method !== 'GET' && c.req.method !== 'HEAD') return notFound(c);
    const file = await webSite.respond(c, c.req.path);
    if (file) return file;
    // A mistyped address still opens the app, but a missing script must not turn into a page.
    const page = wantsPage(c) && (await webSite.respond(c, '/'));
    return page && page.ok ? new Response(page.body, { status: 404, headers: page.headers }) : notFound(c);
  });

  app.onError((error, c) => refuse(c, failureOf(error)));
  return app;
}

/** Every student's app asks for the four documents, so the usual form of that request skips the framework. */
export function createListener(backend: Backend, build: Build): RequestListener {
  const viaApp = getRequestListener(createApp(backend, build).fetch);
  return (request, response) => {
    const reply = request.method === 'GET' && backend.liveContent.replyAt(request.url ?? '');
    if (!reply) return void viaApp(request, response);
    const { status, headers, body } = reply(request.headers);
    response.writeHead(status, headers).end(body);
  };
}
