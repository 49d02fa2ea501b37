import { fileURLToPath } from 'node:url';
import { type Build, DataFolder, Publisher } from '@curve-sketch/server';

/** The build puts these folders beside the bundled command. */
const besideCommand = (name: string): string => fileURLToPath(new URL(name, import.meta.url));

export const build: Build = {
  web: besideCommand('web'),
  console: besideCommand('console'),
  starterClips: besideCommand('starter'),
};

export async function openData(path: string): Promise<{ folder: DataFolder; publisher: Publisher }> {
  const folder = await DataFolder.open(path);
  const publisher = await Publisher.open(folder, build.starterClips);
  if (publisher.isNew) {
    console.error(
      `${folder.root} held no content, and now has the starter content. To use another folder, add --data.`,
    );
  }
  return { folder, publisher };
}
