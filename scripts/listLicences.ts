// Rewrites the list under More → About → Licences from the app's direct dependencies.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { mobile, root } from './build/paths';

interface Manifest {
  readonly license?: string;
  readonly dependencies?: Record<string, string>;
}

const manifestOf = (folder: string): Manifest =>
  JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8')) as Manifest;

const workspaces = [mobile, ...readdirSync(join(root, 'packages')).map((name) => join(root, 'packages', name))];
const names = new Set(workspaces.flatMap((folder) => Object.keys(manifestOf(folder).dependencies ?? {})));
const texts: string[] = [];
const libraries = [...names]
  .filter((name) => !name.startsWith('@curve-sketch/'))
  .sort()
  .map((name) => {
    const folder = join(root, 'node_modules', name);
    const licence = manifestOf(folder).license ?? '';
    const file = readdirSync(folder).find((entry) => /^licen[sc]e/i.test(entry));
    const text = file ? readFileSync(join(folder, file), 'utf8').trim() : licence;
    if (!texts.includes(text)) texts.push(text);
    return { name, licence, text: texts.indexOf(text) };
  });

writeFileSync(join(mobile, 'src/features/more/licences.json'), JSON.stringify({ libraries, texts }, null, 2) + '\n');
