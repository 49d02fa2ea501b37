import { countChanges, differencesBetween, type Release, type ReleaseSummary } from '@curve-sketch/content/api';
import { type Content, ContentSchema } from '@curve-sketch/content/documents';
import * as v from 'valibot';
import { Refused } from '../errors';
import { type DataFolder } from '../storage/DataFolder';
import { raiseVersions } from './versions';

const SummarySchema = v.object({
  number: v.number(),
  publishedAt: v.string(),
  note: v.string(),
  restoredFrom: v.nullable(v.number()),
  exercises: v.number(),
  topics: v.number(),
  changes: v.object({ added: v.number(), changed: v.number(), removed: v.number() }),
});

const StoredReleaseSchema = v.object({
  ...SummarySchema.entries,
  content: ContentSchema,
  /** For every id that was ever published, deleted ones included. */
  highestVersions: v.array(v.tuple([v.string(), v.number()])),
});
export type StoredRelease = v.InferOutput<typeof StoredReleaseSchema>;

export const publicPart = (release: StoredRelease): Release => ({
  ...v.parse(SummarySchema, release),
  content: release.content,
});

const NO_CONTENT: Content = { exercises_v: [], explanations_v: [], contact_address: '', feature_video_enabled: true };

const fileOf = (number: number): string => `releases/${String(number).padStart(6, '0')}.json`;

/** A release is one file that never changes, and the highest number is live: publishing is a single rename. */
export class Releases {
  private lastLive: StoredRelease | undefined;
  private readonly summaries = new Map<number, ReleaseSummary>();

  constructor(private readonly folder: DataFolder) {}

  /** Newest first. */
  async numbers(): Promise<number[]> {
    const names = (await this.folder.list('releases')).filter((name) => /^\d{6,}\.json$/.test(name));
    return names.map((name) => parseInt(name, 10)).sort((left, right) => right - left);
  }

  read(number: number): Promise<StoredRelease> {
    return this.readAs(StoredReleaseSchema, number);
  }

  async live(): Promise<StoredRelease> {
    const [number = 0] = await this.numbers();
    if (this.lastLive?.number === number) return this.lastLive;
    return (this.lastLive = await this.read(number));
  }

  async history(): Promise<ReleaseSummary[]> {
    const history: ReleaseSummary[] = [];
    for (const number of await this.numbers()) {
      const summary = this.summaries.get(number) ?? (await this.readAs(SummarySchema, number));
      this.summaries.set(number, summary);
      history.push(summary);
    }
    return history;
  }

  /** The caller holds the content lock, under which it has read `previous`. */
  async add(
    previous: StoredRelease | null,
    { content, note, restoredFrom }: Pick<Release, 'content' | 'note' | 'restoredFrom'>,
  ): Promise<StoredRelease> {
    const release: StoredRelease = {
      number: (previous?.number ?? 0) + 1,
      publishedAt: new Date().toISOString(),
      note,
      restoredFrom,
      exercises: content.exercises_v.length,
      topics: content.explanations_v.length,
      changes: countChanges(differencesBetween(previous?.content ?? NO_CONTENT, content)),
      content,
      highestVersions: raiseVersions(previous?.highestVersions ?? [], content.exercises_v),
    };
    await this.folder.writeJson(fileOf(release.number), release);
    return (this.lastLive = release);
  }

  private async readAs<Value>(schema: v.GenericSchema<unknown, Value>, number: number): Promise<Value> {
    const value = await this.folder.readJson(fileOf(number), schema);
    if (!value) throw new Refused({ code: 'notFound' });
    return value;
  }
}
