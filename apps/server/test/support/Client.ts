import { once } from 'node:events';
import { type ClientRequest, type IncomingHttpHeaders, type IncomingMessage, request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { API_PATHS, type Draft, type ErrorReply, type SaveRequest } from '@curve-sketch/content/api';

export const PASSWORD = 'drei Nullstellen';

export interface Reply {
  readonly status: number;
  readonly headers: IncomingHttpHeaders;
  readonly body: Buffer;
  json<Value = unknown>(): Value;
  /** The error's code, for a refusal. */
  readonly code: string | undefined;
}

type Headers = Record<string, string | undefined>;

export async function replyTo(sent: ClientRequest): Promise<Reply> {
  const [response] = (await once(sent, 'response')) as [IncomingMessage];
  const body = await buffer(response);
  const status = response.statusCode ?? 0;
  const json = <Value>(): Value => JSON.parse(body.toString());
  const isRefusal = status >= 400 && body.length > 0 && response.headers['content-type']?.includes('json');
  return { status, headers: response.headers, body, json, code: isRefusal ? json<ErrorReply>().error.code : undefined };
}

/** One browser: it keeps its cookie and names its origin. Paths and bytes travel exactly as given. */
export class Client {
  cookie: string | undefined;

  constructor(readonly origin: string) {}

  open(method: string, path: string, headers: Headers = {}): ClientRequest {
    const all = Object.entries({ origin: this.origin, cookie: this.cookie, ...headers });
    const given = Object.fromEntries(all.filter(([, value]) => value !== undefined));
    return request(this.origin, { method, path, headers: given, agent: false }).on('error', () => {});
  }

  async send(method: string, path: string, body?: unknown, headers: Headers = {}): Promise<Reply> {
    const bytes = body === undefined || body instanceof Uint8Array ? body : Buffer.from(JSON.stringify(body));
    const length = bytes && `${bytes.length}`;
    const reply = await replyTo(this.open(method, path, { 'content-length': length, ...headers }).end(bytes));
    this.cookie = reply.headers['set-cookie']?.[0]?.split(';')[0] ?? this.cookie;
    return reply;
  }

  get(path: string, headers?: Headers): Promise<Reply> {
    return this.send('GET', path, undefined, headers);
  }

  setUp(link: string | null, password = PASSWORD): Promise<Reply> {
    return this.send('POST', API_PATHS.setup, { token: link?.split('#setup=')[1], password });
  }

  signIn(password = PASSWORD, headers?: Headers): Promise<Reply> {
    return this.send('POST', API_PATHS.session, { password }, headers);
  }

  draft(): Promise<Draft> {
    return this.succeed('GET', API_PATHS.draft);
  }

  async save(changes: SaveRequest['changes']): Promise<Draft> {
    return this.succeed('PUT', API_PATHS.draft, { revision: (await this.draft()).revision, changes });
  }

  async publish(changes: SaveRequest['changes']): Promise<Draft> {
    return this.succeed('POST', API_PATHS.releases, { revision: (await this.save(changes)).revision });
  }

  async restore(release: number, resetDraft = true): Promise<Draft> {
    return this.succeed('POST', API_PATHS.restore, { revision: (await this.draft()).revision, release, resetDraft });
  }

  async succeed<Value>(method: string, path: string, body?: unknown): Promise<Value> {
    const reply = await this.send(method, path, body);
    if (reply.status !== 200) throw new Error(`${method} ${path} gave ${reply.status}: ${reply.body.toString()}`);
    return reply.json();
  }
}
