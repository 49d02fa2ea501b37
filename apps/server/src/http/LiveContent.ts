import { CONTENT_KEYS } from '@curve-sketch/content/documents';
import { type Releases, type StoredRelease } from '../publishing/Releases';
import { type PreparedReply, prepareReply } from './preparedReply';
import { BASE_HEADERS } from './securityHeaders';

export const PUBLIC_HEADERS = { ...BASE_HEADERS, 'access-control-allow-origin': '*' } as const;

const DOCUMENT_HEADERS = {
  ...PUBLIC_HEADERS,
  'access-control-expose-headers': 'ETag',
  'content-type': 'application/json; charset=utf-8',
  'cache-control': 'no-cache',
};

async function prepareDocuments({ content }: StoredRelease): Promise<Map<string, PreparedReply>> {
  const entries = CONTENT_KEYS.map(async (key) => {
    return [
      `/content/${key}`,
      await prepareReply(Buffer.from(JSON.stringify(content[key])), DOCUMENT_HEADERS),
    ] as const;
  });
  return new Map(await Promise.all(entries));
}

/** The live release, ready to send. All four documents switch at once. */
export class LiveContent {
  private number = 0;
  private replies = new Map<string, PreparedReply>();
  private lastRefresh: Promise<void> = Promise.resolve();

  constructor(private readonly releases: Releases) {}

  replyAt(path: string): PreparedReply | undefined {
    return this.replies.get(path);
  }

  /** Refreshes run in turn, so that a slow one cannot bring back an older release. */
  refresh(): Promise<void> {
    const load = async (): Promise<void> => {
      const live = await this.releases.live();
      if (live.number === this.number) return;
      this.replies = await prepareDocuments(live);
      this.number = live.number;
    };
    return (this.lastRefresh = this.lastRefresh.then(load, load));
  }
}
