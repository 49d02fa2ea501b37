import {
  API_PATHS,
  PasswordRequestSchema,
  PublishRequestSchema,
  RestoreRequestSchema,
  SaveRequestSchema,
  type SessionReply,
  SetupRequestSchema,
  SignInRequestSchema,
} from '@curve-sketch/content/api';
import { LIMITS } from '@curve-sketch/content/documents';
import { Hono } from 'hono';
import { deleteCookie, getCookie, setCookie } from 'hono/cookie';
import { type Author, SESSION_SECONDS } from '../auth/Author';
import { Throttle } from '../auth/Throttle';
import { Refused } from '../errors';
import { type Publisher } from '../publishing/Publisher';
import { publicPart } from '../publishing/Releases';
import { type DataFolder } from '../storage/DataFolder';
import { storeVideo } from '../storage/videos';
import { clientAddress, comesFromOwnPage, isHttps, type NodeContext, type NodeEnv } from './context';
import { type LiveContent } from './LiveContent';
import { bodyChunks, readJson } from './requestBody';
import { BASE_HEADERS } from './securityHeaders';

export interface Backend {
  readonly folder: DataFolder;
  readonly author: Author;
  readonly publisher: Publisher;
  readonly liveContent: LiveContent;
  readonly publicOrigin: string | undefined;
}

const COOKIE = 'author_session';
const COOKIE_OPTIONS = { path: '/api', httpOnly: true, sameSite: 'Strict' } as const;
const API_HEADERS = { ...BASE_HEADERS, 'cache-control': 'no-store' };
/** Room for both lists at their limit, and the request around them. */
const DRAFT_BYTES = 2 * LIMITS.documentBytes + 4096;

const sessionOf = (c: NodeContext): string => getCookie(c, COOKIE) ?? '';

function signedIn(c: NodeContext, session: string): Response {
  setCookie(c, COOKIE, session, { ...COOKIE_OPTIONS, secure: isHttps(c), maxAge: SESSION_SECONDS });
  return c.json({ state: 'signedIn' } satisfies SessionReply);
}

export function authorApi({ folder, author, publisher, liveContent, publicOrigin }: Backend): Hono<NodeEnv> {
  const api = new Hono<NodeEnv>();
  const throttle = new Throttle();

  api.use('/api/*', async (c, next) => {
    for (const [name, value] of Object.entries(API_HEADERS)) c.header(name, value);
    const isWrite = c.req.method !== 'GET' && c.req.method !== 'HEAD';
    if (isWrite && !comesFromOwnPage(c, publicOrigin)) throw new Refused({ code: 'foreignOrigin' });
    await next();
  });

  api.get(API_PATHS.session, async (c) => c.json({ state: await author.stateOf(sessionOf(c)) } satisfies SessionReply));

  api.post(API_PATHS.session, async (c) => {
    const { password } = await readJson(c, SignInRequestSchema);
    return signedIn(c, await throttle.attempt(clientAddress(c, publicOrigin), () => author.signIn(password)));
  });

  api.post(API_PATHS.setup, async (c) => {
    const { token, password } = await readJson(c, SetupRequestSchema);
    return signedIn(c, await author.setUp(token, password));
  });

  // Everything below this line needs a session, whatever is added later.
  api.use('/api/*', async (c, next) => {
    if ((await author.stateOf(sessionOf(c))) !== 'signedIn') throw new Refused({ code: 'notSignedIn' });
    await next();
  });

  api.delete(API_PATHS.session, async (c) => {
    await author.signOut(sessionOf(c));
    deleteCookie(c, COOKIE, { ...COOKIE_OPTIONS, secure: isHttps(c) });
    return c.json({ state: 'signedOut' } satisfies SessionReply);
  });

  api.put(API_PATHS.password, async (c) => {
    const { current, password } = await readJson(c, PasswordRequestSchema);
    const change = (): Promise<string> => author.changePassword(current, password);
    return signedIn(c, await throttle.attempt(clientAddress(c, publicOrigin), change));
  });

  api.get(API_PATHS.draft, async (c) => c.json(await publisher.draft()));

  api.put(API_PATHS.draft, async (c) =>
    c.json(await publisher.save(await readJson(c, SaveRequestSchema, DRAFT_BYTES))),
  );

  api.get(API_PATHS.releases, async (c) => c.json(await publisher.releases.history()));

  api.get(`${API_PATHS.releases}/:number{[0-9]+}`, async (c) =>
    c.json(publicPart(await publisher.releases.read(Number(c.req.param('number'))))),
  );

  api.post(API_PATHS.releases, async (c) => {
    const draft = await publisher.publish(await readJson(c, PublishRequestSchema));
    await liveContent.refresh();
    return c.json(draft);
  });

  api.post(API_PATHS.restore, async (c) => {
    const draft = await publisher.restore(await readJson(c, RestoreRequestSchema));
    await liveContent.refresh();
    return c.json(draft);
  });

  api.post(API_PATHS.videos, async (c) => c.json(await storeVideo(folder, bodyChunks(c, LIMITS.videoBytes))));

  api.all('/api/*', () => {
    throw new Refused({ code: 'notFound' });
  });

  return api;
}
