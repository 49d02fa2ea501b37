import { resolve } from 'node:path';
import { CONSOLE_PATH, failureText } from '@curve-sketch/content/api';
import { Author, DataFolder, exportSite, OperatorError, Refused, serve } from '@curve-sketch/server';
import { build, openData } from './openData';
import { DEFAULT_HOST, DEFAULT_PORT, type FolderOptions, type ServeCommandOptions } from './options';

export { importFile } from './importFile';

const setupAdvice = (link: string): string =>
  `Choose the author’s password with this link. It works once, within 24 hours:\n${link}`;

export async function startServer({ port, host, data, publicUrl }: ServeCommandOptions): Promise<void> {
  const { origin, setupLink } = await serve({ port, host, dataFolder: data, build, publicOrigin: publicUrl });
  const lines = [
    `App:     ${publicUrl ?? origin}/`,
    `Console: ${publicUrl ?? origin}${CONSOLE_PATH}`,
    ...(publicUrl ? [`Local:   ${origin}/`] : []),
    `Data:    ${resolve(data)}`,
    ...(setupLink ? ['', setupAdvice(setupLink)] : []),
  ];
  console.log(lines.join('\n'));
}

export async function exportTo(target: string, { data }: FolderOptions): Promise<void> {
  const { folder, publisher } = await openData(data);
  const release = await publisher.releases.live();
  const { videos } = await exportSite(folder, release, build.web, resolve(target));
  const { number, exercises, topics } = release;
  console.log(`Exported release ${number} to ${resolve(target)}`);
  console.log(`Exercises: ${exercises}, topics: ${topics}, videos: ${videos}`);
}

export async function resetPassword({ data }: FolderOptions): Promise<void> {
  // A reset in the wrong folder would leave the real password in force.
  if (!(await DataFolder.exists(data))) {
    throw new OperatorError(`${resolve(data)} is not a data folder. Name the server’s folder with --data.`);
  }
  const link = await new Author(await DataFolder.open(data)).reset(`http://${DEFAULT_HOST}:${DEFAULT_PORT}`);
  console.log(`The password is forgotten, and every session has ended.\n${setupAdvice(link)}`);
}

/** What the user can put right is told in a line. Anything else is a bug, and keeps its stack trace. */
export function reportFailure(error: unknown): void {
  if (error instanceof Refused) console.error(failureText(error.failure, 'en'));
  else if (error instanceof OperatorError || (error instanceof Error && 'syscall' in error))
    console.error(error.message);
  else throw error;
  process.exitCode = 1;
}
