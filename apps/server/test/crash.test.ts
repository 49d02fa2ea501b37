import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, statSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { API_PATHS } from '@curve-sketch/content/api';
import { type Content, CONTENT_KEYS } from '@curve-sketch/content/documents';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { Client } from './support/Client';
import { type Moment } from './support/crashingServer';
import { manyTasks, mp4, topic } from './support/samples';
import { build, newFolder, startServer, startSignedIn } from './support/servers';

const children: ChildProcess[] = [];
afterAll(() => children.forEach((child) => child.kill('SIGKILL')));

async function startProcess() {
  const dataFolder = newFolder();
  const options = JSON.stringify({ port: 0, host: '127.0.0.1', dataFolder, build });
  const child = fork(new URL('support/crashingServer.ts', import.meta.url), [options], {
    execArgv: ['--import', 'tsx'],
  });
  children.push(child);
  const exited = once(child, 'exit');
  const [{ origin, setupLink }] = await once(child, 'message');
  const author = new Client(origin);
  await author.setUp(setupLink);
  const dieDuring = async (moment: Moment, request: () => Promise<unknown>) => {
    child.send(moment);
    await once(child, 'message');
    await expect(request()).rejects.toThrow();
    expect(await exited).toEqual([null, 'SIGKILL']);
  };
  return { child, exited, author, dataFolder, dieDuring };
}

async function served(client: Client): Promise<Content> {
  const entries = CONTENT_KEYS.map(async (key) => [key, (await client.get(`/content/${key}`)).json()]);
  return Object.fromEntries(await Promise.all(entries));
}

const allFourChanged = {
  exercises_v: manyTasks(300),
  explanations_v: [topic()],
  contact_address: 'author@example.org',
  feature_video_enabled: false,
};

describe.concurrent('a killed server', () => {
  it.for([
    ['halfWritten', 'old'],
    ['beforeRename', 'old'],
    ['afterRename', 'new'],
  ] as const)('in a publish (%s) leaves the %s release whole, and can publish again', async ([moment, left]) => {
    const { author, dataFolder, dieDuring } = await startProcess();
    const { revision, content, live } = await author.save(allFourChanged);
    await dieDuring(moment, () => author.send('POST', API_PATHS.releases, { revision }));

    const restarted = await startSignedIn({ dataFolder });
    expect(await served(restarted.visitor)).toEqual(left === 'old' ? live.content : content);
    expect((await restarted.author.draft()).content).toEqual(content);
    const next = await restarted.author.publish({ contact_address: 'other@example.org' });
    expect(next.live.number).toBe(left === 'old' ? 2 : 3);
  });

  it('in a save leaves the earlier draft', async () => {
    const { author, dataFolder, dieDuring } = await startProcess();
    const earlier = await author.save({ contact_address: 'earlier@example.org' });
    await dieDuring('halfWritten', () => author.save(allFourChanged));
    expect(await (await startSignedIn({ dataFolder })).author.draft()).toEqual(earlier);
  });

  it('in an upload leaves no video, and the scrap is cleared away later', async () => {
    const { child, exited, author, dataFolder } = await startProcess();
    const [before, videos] = [await served(author), readdirSync(join(dataFolder, 'videos'))];
    const incoming = join(dataFolder, 'incoming');
    author.open('POST', API_PATHS.videos, { 'content-length': '2000000' }).write(mp4(1_000_000));
    const scrap = () => join(incoming, readdirSync(incoming)[0] ?? 'none');
    await vi.waitFor(() => expect(statSync(scrap()).size).toBe(1_000_000), { timeout: 60_000 });
    child.kill('SIGKILL');
    await exited;

    utimesSync(scrap(), 0, 0);
    expect(await served((await startServer({ dataFolder })).visitor)).toEqual(before);
    expect(readdirSync(join(dataFolder, 'videos'))).toEqual(videos);
    expect(readdirSync(incoming)).toEqual([]);
  });
});
