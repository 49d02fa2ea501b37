import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { type AddressInfo } from 'node:net';

export type Documents = Record<string, unknown>;

export interface ContentBackend {
  readonly address: string;
  /** The paths that were asked for. */
  readonly requests: string[];
  documents: Documents;
  /** Replaces the proper reply while it is set. */
  misbehave?: (response: ServerResponse, key: string) => void;
  close(): Promise<void>;
}

export const exercise = {
  id: 'ex-014',
  difficulty: 'easy',
  a: 1,
  b: -6,
  c: 11,
  d: -6,
  taskType: 'zeros',
  expected: [1, 2, 3],
  version: 1,
};
export const topic = {
  id: 'zeros',
  title: 'Zeros',
  textMarkdown: 'A zero solves $f(x) = 0$.',
  videoUrl: 'videos/zeros.mp4',
  order: 1,
  language: 'en',
  explains: 'zeros',
};
export const published: Documents = {
  exercises_v: [exercise],
  explanations_v: [topic],
  contact_address: 'author@example.org',
  feature_video_enabled: true,
};

/** A real HTTP server on loopback that answers `GET /content/{key}`. */
export async function startBackend(documents: Documents = published): Promise<ContentBackend> {
  const server = createServer(({ url = '' }, response) => {
    const key = url.replace('/content/', '');
    backend.requests.push(url);
    if (backend.misbehave) backend.misbehave(response, key);
    else response.setHeader('Content-Type', 'application/json').end(JSON.stringify(backend.documents[key]));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const backend: ContentBackend = {
    address: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests: [],
    documents,
    close: () => new Promise((resolve) => server.close(() => resolve()).closeAllConnections()),
  };
  return backend;
}
