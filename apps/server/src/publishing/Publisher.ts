import { randomUUID } from 'node:crypto';
import {
  contentDiffers,
  type Draft,
  type PublishRequest,
  type RestoreRequest,
  type SaveRequest,
} from '@curve-sketch/content/api';
import {
  type AuthoredContent,
  AuthoredContentSchema,
  type Content,
  isUploadedVideo,
  LIMITS,
  type Problem,
} from '@curve-sketch/content/documents';
import * as v from 'valibot';
import { Refused } from '../errors';
import { type DataFolder } from '../storage/DataFolder';
import { publicPart, Releases, type StoredRelease } from './Releases';
import { installStarter } from './starter';
import { assignVersions } from './versions';

const DRAFT_FILE = 'draft.json';
const StoredDraftSchema = v.object({ saveId: v.string(), content: AuthoredContentSchema });
type StoredDraft = v.InferOutput<typeof StoredDraftSchema>;

interface State {
  readonly stored: StoredDraft;
  readonly live: StoredRelease;
}

/** Covers the release as well, so that a tab which missed a restore cannot publish over it. */
const revisionOf = ({ stored, live }: State): string => `${live.number}.${stored.saveId}`;

const contentOf = ({ stored: { content }, live }: State): Content => ({
  ...content,
  exercises_v: assignVersions(content.exercises_v, live.content.exercises_v, live.highestVersions),
});

const draftOf = (state: State): Draft => ({
  revision: revisionOf(state),
  content: contentOf(state),
  live: publicPart(state.live),
});

/** The author's draft, and its way into the releases. */
export class Publisher {
  private constructor(
    private readonly folder: DataFolder,
    readonly releases: Releases,
    /** Whether opening found no release, and published the starter content. */
    readonly isNew: boolean,
  ) {}

  static async open(folder: DataFolder, starterClips: string): Promise<Publisher> {
    const releases = new Releases(folder);
    const isEmpty = async (): Promise<boolean> => (await releases.numbers()).length === 0;
    const isNew = await isEmpty();
    if (isNew) {
      const content = await installStarter(folder, starterClips);
      await folder.exclusively('content', async () => {
        if (await isEmpty()) await releases.add(null, { content, note: '', restoredFrom: null });
      });
    }
    return new Publisher(folder, releases, isNew);
  }

  async draft(): Promise<Draft> {
    return draftOf(await this.readState());
  }

  save({ revision, changes }: SaveRequest): Promise<Draft> {
    return this.change(revision, async ({ stored, live }) => {
      const content = { ...stored.content, ...changes };
      const documents = Object.values(contentOf({ stored: { ...stored, content }, live }));
      if (documents.some((document) => Buffer.byteLength(JSON.stringify(document)) > LIMITS.documentBytes)) {
        throw new Refused({ code: 'tooLarge' });
      }
      return { stored: await this.writeDraft(content), live };
    });
  }

  publish({ revision, note = '' }: PublishRequest): Promise<Draft> {
    return this.change(revision, async (state) => {
      const content = contentOf(state);
      if (!contentDiffers(state.live.content, content)) throw new Refused({ code: 'nothingToPublish' });
      await this.requireVideos(content);
      return { ...state, live: await this.releases.add(state.live, { content, note, restoredFrom: null }) };
    });
  }

  /** The restored exercises keep their old versions, which still stand for the same tasks. */
  restore({ revision, release, resetDraft }: RestoreRequest): Promise<Draft> {
    return this.change(revision, async (state) => {
      const { content } = await this.releases.read(release);
      await this.requireVideos(content);
      const live = await this.releases.add(state.live, { content, note: '', restoredFrom: release });
      const stored = resetDraft ? await this.writeDraft(v.parse(AuthoredContentSchema, content)) : state.stored;
      return { stored, live };
    });
  }

  private async change(revision: string, work: (state: State) => Promise<State>): Promise<Draft> {
    const changed = await this.folder.exclusively('content', async () => {
      const state = await this.readState();
      if (revisionOf(state) !== revision) throw new Refused({ code: 'conflict' });
      return work(state);
    });
    return draftOf(changed);
  }

  /** Until the first save, the draft is the live content. */
  private async readState(): Promise<State> {
    const live = await this.releases.live();
    const stored = await this.folder.readJson(DRAFT_FILE, StoredDraftSchema);
    return { live, stored: stored ?? { saveId: 'unsaved', content: v.parse(AuthoredContentSchema, live.content) } };
  }

  private async writeDraft(content: AuthoredContent): Promise<StoredDraft> {
    const stored = { saveId: randomUUID(), content };
    await this.folder.writeJson(DRAFT_FILE, stored);
    return stored;
  }

  private async requireVideos({ explanations_v: topics }: Content): Promise<void> {
    const stored = new Set((await this.folder.list('videos')).map((name) => `videos/${name}`));
    const problems = topics.flatMap(({ videoUrl }, index): Problem[] =>
      videoUrl !== null && isUploadedVideo(videoUrl) && !stored.has(videoUrl)
        ? [{ code: 'videoMissing', path: ['explanations_v', index, 'videoUrl'] }]
        : [],
    );
    if (problems.length > 0) throw new Refused({ code: 'invalid', problems });
  }
}
