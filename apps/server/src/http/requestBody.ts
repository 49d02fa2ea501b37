import { text } from 'node:stream/consumers';
import { problemsOf } from '@curve-sketch/content/documents';
import * as v from 'valibot';
import { Refused } from '../errors';
import { type NodeContext } from './context';

const SMALL_BODY_BYTES = 4096;
const MAX_PROBLEMS = 100;

/** The body as it arrives. One that announces or reaches more than `maxBytes` is refused there and then. */
export async function* bodyChunks(c: NodeContext, maxBytes: number): AsyncGenerator<Uint8Array> {
  if (Number(c.req.header('content-length')) > maxBytes) throw new Refused({ code: 'tooLarge' });
  let bytes = 0;
  // The connection has to outlive a refusal, or the client would never read it.
  const chunks: AsyncIterable<Uint8Array> = c.env.incoming.iterator({ destroyOnReturn: false });
  for await (const chunk of chunks) {
    bytes += chunk.length;
    if (bytes > maxBytes) throw new Refused({ code: 'tooLarge' });
    yield chunk;
  }
}

export async function readJson<Value>(
  c: NodeContext,
  schema: v.GenericSchema<unknown, Value>,
  maxBytes = SMALL_BODY_BYTES,
): Promise<Value> {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), await text(bodyChunks(c, maxBytes)));
  if (result.success) return result.output;
  const problems = problemsOf(result.issues.slice(0, MAX_PROBLEMS)).map(({ code, path }) => ({
    code,
    path: path[0] === 'changes' ? path.slice(1) : path,
  }));
  throw new Refused({ code: 'invalid', problems });
}
