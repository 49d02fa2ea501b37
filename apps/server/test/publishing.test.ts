import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  API_PATHS,
  type Draft,
  type ErrorReply,
  type Release,
  type ReleaseSummary,
  type UploadReply,
} from '@curve-sketch/content/api';
import { type Exercise, LIMITS } from '@curve-sketch/content/documents';
import * as fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { type Client, replyTo } from './support/Client';
import { manyTasks, mp4, task, topic } from './support/samples';
import { newFolder, startServer, startSignedIn } from './support/servers';

const contact = async (client: Client) => (await client.get('/content/contact_address')).json();
const liveVersion = ({ live }: Draft) => live.content.exercises_v[0]?.version;

describe('the draft', () => {
  it('reaches students only when published, with answers that the server has computed', async () => {
    const { author, visitor } = await startSignedIn();
    const withWrongKey: Exercise = { ...task(), expected: [7], version: 99 };
    const { revision } = await author.save({ exercises_v: [withWrongKey], contact_address: ' author@example.org ' });
    expect(await contact(visitor)).toBe('');
    await author.succeed('POST', API_PATHS.releases, { revision, note: 'Week 1' });
    expect(await contact(visitor)).toBe('author@example.org');
    expect((await visitor.get('/content/exercises_v')).json()).toEqual([
      { ...task(), expected: [1, 2, 3], version: 1 },
    ]);
    const history = await author.succeed<ReleaseSummary[]>('GET', API_PATHS.releases);
    expect(history).toMatchObject([
      { number: 2, note: 'Week 1', exercises: 1, changes: { added: 1, changed: 1 } },
      { number: 1 },
    ]);
  });

  it('is not published when nothing differs', async () => {
    const { author } = await startSignedIn();
    const { revision } = await author.save((await author.draft()).content);
    expect((await author.send('POST', API_PATHS.releases, { revision })).code).toBe('nothingToPublish');
  });

  it('refuses invalid content, and says where', async () => {
    const { author } = await startSignedIn();
    const before = await author.draft();
    const changes = {
      exercises_v: [task(), task({ id: 'flat', a: 0 }), task()],
      explanations_v: [topic({ videoUrl: 'videos/../author.json' })],
      contact_address: 'author@example.org?bcc=other@example.org',
    };
    const reply = await author.send('PUT', API_PATHS.draft, { revision: before.revision, changes });
    expect(reply.json<ErrorReply>().error.problems).toEqual([
      { code: 'badFunction', path: ['exercises_v', 1] },
      { code: 'duplicateId', path: ['exercises_v', 2] },
      { code: 'badVideoAddress', path: ['explanations_v', 0, 'videoUrl'] },
      { code: 'badContactAddress', path: ['contact_address'] },
    ]);
    expect((await author.send('PUT', API_PATHS.draft, Buffer.from('{"revision": '))).code).toBe('invalid');
    expect(await author.draft()).toEqual(before);
  });

  it('holds the stated number of exercises and no more', async () => {
    const { author } = await startSignedIn();
    expect((await author.publish({ exercises_v: manyTasks(LIMITS.exercises) })).live.exercises).toBe(LIMITS.exercises);
    await expect(author.save({ exercises_v: manyTasks(LIMITS.exercises + 1) })).rejects.toThrow('tooMany');
  });

  it('refuses a document that the app would refuse for its size', async () => {
    const { author } = await startSignedIn();
    const textMarkdown = 'ü'.repeat(LIMITS.textLength);
    const topics = Array.from({ length: 220 }, (_, index) => topic({ id: `${index}`, textMarkdown }));
    await expect(author.save({ explanations_v: topics })).rejects.toThrow('tooLarge');
  });

  it('refuses an oversized body before it has all arrived', async () => {
    const { author } = await startSignedIn();
    const announced = author.open('PUT', API_PATHS.draft, { 'content-length': '999999999' });
    announced.flushHeaders();
    expect((await replyTo(announced)).code).toBe('tooLarge');
    const endless = author.open('POST', API_PATHS.session);
    endless.write(' '.repeat(5000));
    expect((await replyTo(endless)).code).toBe('tooLarge');
  });
});

describe('two tabs', () => {
  it('cannot save, publish or restore over a change that they have not seen', async () => {
    const { author } = await startSignedIn();
    const changes = [
      () => author.save({ contact_address: 'first@example.org' }),
      async () => author.succeed('POST', API_PATHS.releases, { revision: (await author.draft()).revision }),
      () => author.restore(1, false),
    ];
    for (const otherTab of changes) {
      const stale = { revision: (await author.draft()).revision, changes: {}, release: 1, resetDraft: true };
      await otherTab();
      expect((await author.send('PUT', API_PATHS.draft, stale)).code).toBe('conflict');
      expect((await author.send('POST', API_PATHS.releases, stale)).code).toBe('conflict');
      expect((await author.send('POST', API_PATHS.restore, stale)).code).toBe('conflict');
    }
  });

  it('on two servers with one folder have one winner, whose release both serve', async () => {
    const first = await startSignedIn();
    const second = await startSignedIn({ dataFolder: first.dataFolder });
    const { revision } = await first.author.draft();
    const replies = await Promise.all(
      [first, second, first, second, first, second].map(({ author }, tab) =>
        author.send('PUT', API_PATHS.draft, { revision, changes: { contact_address: `tab${tab}@example.org` } }),
      ),
    );
    const statuses = replies.map(({ status }) => status);
    expect([...statuses].sort()).toEqual([200, 409, 409, 409, 409, 409]);
    await second.author.publish({});
    const winner = `tab${statuses.indexOf(200)}@example.org`;
    await vi.waitFor(async () => expect(await contact(first.visitor)).toBe(winner), { timeout: 60_000 });
  });
});

describe('restoring', () => {
  it('publishes a copy, leaves earlier releases as they were, and replaces the draft only if asked', async () => {
    const { author, visitor } = await startSignedIn();
    const { live: second } = await author.publish({ contact_address: 'second@example.org' });
    await author.publish({ contact_address: 'third@example.org' });
    await author.save({ contact_address: 'unpublished@example.org' });

    const kept = await author.restore(2, false);
    expect(kept.live).toMatchObject({ number: 4, restoredFrom: 2, content: second.content });
    expect([await contact(visitor), kept.content.contact_address]).toEqual([
      'second@example.org',
      'unpublished@example.org',
    ]);
    expect((await author.restore(3, true)).content.contact_address).toBe('third@example.org');
    expect(await author.succeed<Release>('GET', `${API_PATHS.releases}/2`)).toEqual(second);
    await expect(author.restore(99)).rejects.toThrow('notFound');
  });

  it('and publishing refuse a video whose file is gone', async () => {
    const { author, dataFolder } = await startSignedIn();
    const { videoUrl } = await author.succeed<UploadReply>('POST', API_PATHS.videos, mp4());
    await author.publish({ explanations_v: [topic({ videoUrl })] });
    await author.restore(1);
    rmSync(join(dataFolder, videoUrl));
    await expect(author.restore(2)).rejects.toThrow('videoMissing');
    await expect(author.publish({ explanations_v: [topic({ videoUrl })] })).rejects.toThrow('videoMissing');
  });
});

describe('an exercise’s version', () => {
  it('rises with the task and not with the difficulty, past every version that the id has had', async () => {
    const { author } = await startSignedIn();
    const publish = async (...tasks: ReturnType<typeof task>[]) =>
      liveVersion(await author.publish({ exercises_v: tasks }));
    expect(await publish(task())).toBe(1);
    expect(await publish(task({ difficulty: 'hard', a: '2/2' }))).toBe(1);
    expect(await publish(task({ taskType: 'extrema' }))).toBe(2);
    expect(liveVersion(await author.restore(2))).toBe(1);
    expect(await publish(task({ d: 5 }))).toBe(3);
    await publish();
    expect(await publish(task({ d: 6 }))).toBe(4);
  });

  it('never stands for two tasks, in any run of edits, deletions and restores', async () => {
    const { author } = await startSignedIn();
    const actions = fc.record({
      kind: fc.constantFrom('edit', 'edit', 'save', 'delete', 'restore'),
      pick: fc.nat(1000),
    });
    const taskOfVersion = new Map<number, Exercise['d']>();
    let draft = await author.publish({ exercises_v: [] });
    for (const [turn, { kind, pick }] of (await fc.sample(actions, { seed: 17, numRuns: 60 })).entries()) {
      const changes = {
        exercises_v: kind === 'delete' ? [] : [task({ d: pick % 4 })],
        contact_address: `${turn}@example.org`,
      };
      if (kind === 'restore') draft = await author.restore(2 + (pick % (draft.live.number - 1)), pick % 2 === 0);
      else draft = await (kind === 'save' ? author.save(changes) : author.publish(changes));
      for (const { version, d } of draft.live.content.exercises_v) {
        expect(taskOfVersion.get(version) ?? d).toBe(d);
        taskOfVersion.set(version, d);
      }
    }
    expect(taskOfVersion.size).toBeGreaterThan(5);
  });
});

describe('the data folder', () => {
  it('is backed up by a copy', async () => {
    const { author, dataFolder } = await startSignedIn();
    const { videoUrl } = await author.succeed<UploadReply>('POST', API_PATHS.videos, mp4());
    await author.publish({ explanations_v: [topic({ videoUrl })] });
    const draft = await author.save({ exercises_v: [task()] });
    const copy = newFolder();
    cpSync(dataFolder, copy, { recursive: true });

    const restored = await startSignedIn({ dataFolder: copy });
    expect(await restored.author.draft()).toEqual(draft);
    expect((await restored.visitor.get(`/${videoUrl}`)).body.equals(mp4())).toBe(true);
  });

  // Later versions have to open this folder as it is. Never write it anew.
  it('of format 1 opens, with its password, draft, history, versions and video', async () => {
    const dataFolder = newFolder();
    cpSync(new URL('fixtures/format-1', import.meta.url), dataFolder, { recursive: true });
    const { author, visitor } = await startSignedIn({ dataFolder });
    const { content, live } = await author.draft();
    expect(live).toMatchObject({ number: 3, restoredFrom: 1 });
    expect(live.content.exercises_v).toEqual([{ ...task(), expected: [1, 2, 3], version: 1 }]);
    expect(content.exercises_v).toMatchObject([{ a: '1/3', version: 3 }]);
    expect((await visitor.get(`/${live.content.explanations_v[0]?.videoUrl}`)).status).toBe(200);
    expect((await author.restore(2)).live.content.contact_address).toBe('author@example.org');
  });

  it('of a later format is refused and left alone', async () => {
    const dataFolder = newFolder();
    writeFileSync(join(dataFolder, 'format.json'), '{"format":2}');
    await expect(startServer({ dataFolder })).rejects.toThrow('has format 2');
    expect(readFileSync(join(dataFolder, 'format.json'), 'utf8')).toBe('{"format":2}');
  });

  it.each(['releases/000001.json', 'author.json'])('with a damaged %s is refused by name', async (name) => {
    const { dataFolder, close } = await startSignedIn();
    await close();
    writeFileSync(join(dataFolder, name), '{"cut": ');
    await expect(startServer({ dataFolder })).rejects.toThrow(`${join(dataFolder, name)} is damaged`);
  });
});
