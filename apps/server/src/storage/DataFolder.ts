import { randomUUID } from 'node:crypto';
import { type FileHandle, mkdir, open, readdir, readFile, rename, rm, stat } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import lockfile from 'proper-lockfile';
import * as v from 'valibot';
import { nullIfMissing, OperatorError } from '../errors';

const FORMAT = 1;
const FORMAT_FILE = 'format.json';
const INCOMING = 'incoming';
const ABANDONED_AFTER_MS = 10 * 60 * 1000;
/** A lock that a killed process left behind holds up the next write for this long. */
const STALE_LOCK_MS = 5000;

/** Makes a rename survive a power cut. Windows cannot open a folder, and does not need it. */
async function flushFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

/** Plain files that appear whole or not at all, shared safely by servers and commands that run at the same time. */
export class DataFolder {
  private constructor(readonly root: string) {}

  static async exists(root: string): Promise<boolean> {
    return (await stat(join(root, FORMAT_FILE)).catch(nullIfMissing)) !== null;
  }

  static async open(root: string): Promise<DataFolder> {
    const folder = new DataFolder(resolve(root));
    const stored = await folder.readJson(FORMAT_FILE, v.object({ format: v.number() }));
    if (stored && stored.format !== FORMAT) {
      throw new OperatorError(
        `The data folder ${folder.root} has format ${stored.format}, and this version reads format ${FORMAT}. Install the version of curve-sketch that wrote it, or a later one.`,
      );
    }
    for (const name of [INCOMING, 'releases', 'videos']) {
      await mkdir(folder.path(name), { recursive: true, mode: 0o700 });
    }
    if (!stored) await folder.writeJson(FORMAT_FILE, { format: FORMAT });
    await folder.removeAbandonedFiles();
    return folder;
  }

  path(name: string): string {
    return join(this.root, name);
  }

  list(name: string): Promise<string[]> {
    return readdir(this.path(name));
  }

  /** Null if there is no such file. */
  async readJson<Value>(name: string, schema: v.GenericSchema<unknown, Value>): Promise<Value | null> {
    const text = await readFile(this.path(name), 'utf8').catch(nullIfMissing);
    if (text === null) return null;
    const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text, { abortEarly: true });
    if (result.success) return result.output;
    const place = v.getDotPath(result.issues[0]);
    throw new OperatorError(
      `${this.path(name)} is damaged${place ? ` at ${place}` : ''}. Put the file from a backup in its place.`,
    );
  }

  async writeJson(name: string, value: unknown): Promise<void> {
    await this.writeWhole(async (file) => {
      await file.writeFile(`${JSON.stringify(value)}\n`);
      return name;
    });
  }

  /** `fill` writes to a scratch file and returns the name under which it is then to appear. */
  async writeWhole(fill: (file: FileHandle) => Promise<string>): Promise<string> {
    const scratch = this.path(join(INCOMING, `${randomUUID()}.part`));
    try {
      const file = await open(scratch, 'wx', 0o600);
      let name: string;
      try {
        name = await fill(file);
        await file.sync();
      } finally {
        await file.close();
      }
      await rename(scratch, this.path(name));
      await flushFolder(dirname(this.path(name)));
      return name;
    } finally {
      await rm(scratch, { force: true });
    }
  }

  /** Runs `work` while no other request or process runs work of the same name. */
  async exclusively<Result>(name: 'content' | 'author', work: () => Promise<Result>): Promise<Result> {
    const release = await lockfile.lock(this.path(join(INCOMING, name)), {
      realpath: false,
      stale: STALE_LOCK_MS,
      retries: { retries: 600, minTimeout: 10, maxTimeout: 100 },
    });
    try {
      return await work();
    } finally {
      await release();
    }
  }

  /** Age decides, because a fresh scratch file may be another server's running upload. */
  async removeAbandonedFiles(): Promise<void> {
    for (const name of await this.list(INCOMING)) {
      if (!name.endsWith('.part')) continue;
      const path = this.path(join(INCOMING, name));
      const stats = await stat(path).catch(nullIfMissing);
      if (stats && Date.now() - stats.mtimeMs > ABANDONED_AFTER_MS) await rm(path, { force: true });
    }
  }
}
