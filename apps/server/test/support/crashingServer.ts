// A real server that, once told a moment, kills itself at that moment of its next write.
import files from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { serve } from '../../src';

export type Moment = 'halfWritten' | 'beforeRename' | 'afterRename';

const die = (): Promise<never> => new Promise(() => process.kill(process.pid, 'SIGKILL'));
const { open, rename } = files;

process.on('message', (moment: Moment) => {
  files.open = async (...args) => {
    const file = await open(...args);
    const write = file.writeFile.bind(file);
    if (moment === 'halfWritten') file.writeFile = (text: string) => write(text.slice(0, text.length / 2)).then(die);
    return file;
  };
  files.rename = (...args) => (moment === 'beforeRename' ? die() : rename(...args).then(die));
  syncBuiltinESMExports();
  process.send?.('armed');
});

const { origin, setupLink } = await serve(JSON.parse(process.argv[2] ?? ''));
process.send?.({ origin, setupLink });
