import { type Command, InvalidArgumentError, Option } from 'commander';
import type { ImportOptions } from './server/importFile';
import { DEFAULT_HOST, DEFAULT_PORT, type FolderOptions, type ServeCommandOptions } from './server/options';

function parsePort(text: string): number {
  if (!/^\d{1,5}$/.test(text) || Number(text) > 65535) throw new InvalidArgumentError('Give a number from 0 to 65535.');
  return Number(text);
}

function parseOrigin(text: string): string {
  const url = URL.canParse(text) ? new URL(text) : null;
  if (!url || !/^https?:$/.test(url.protocol) || url.href !== `${url.origin}/`) {
    throw new InvalidArgumentError('Give an address without a path, such as https://maths.example.org.');
  }
  return url.origin;
}

const dataOption = (): Option => new Option('--data <dir>', 'the folder that holds all content').default('data');

/** The server loads only when one of its commands runs, so `analyse` starts without it. */
async function run(action: (actions: typeof import('./server/actions')) => Promise<void>): Promise<void> {
  const actions = await import('./server/actions');
  await action(actions).catch(actions.reportFailure);
}

export function addServerCommands(program: Command): void {
  program
    .command('serve')
    .description('serve the app at /, its content at /content and the author’s console at /console')
    .option('--port <number>', 'the port; 0 takes any free one', parsePort, DEFAULT_PORT)
    .option('--host <address>', 'the address to listen on; 0.0.0.0 lets other devices in', DEFAULT_HOST)
    .addOption(dataOption())
    .addOption(
      new Option('--public-url <url>', 'the address of the HTTPS proxy in front of this server')
        .argParser(parseOrigin)
        .env('CURVE_SKETCH_PUBLIC_URL'),
    )
    .action((options: ServeCommandOptions) => run(({ startServer }) => startServer(options)));

  program
    .command('export')
    .description('write the app, the live content and its videos as static files for any web server')
    .argument('<dir>', 'a new or empty folder, or that of an earlier export')
    .addOption(dataOption())
    .action((target: string, options: FolderOptions) => run(({ exportTo }) => exportTo(target, options)));

  program
    .command('import')
    .description('add exercises from a CSV or JSON file to the draft')
    .argument('<file>', 'with the columns difficulty, task and function (or a, b, c, d), and optionally id')
    .addOption(dataOption())
    .option('--dry-run', 'show what would change, and change nothing')
    .option('--skip-invalid', 'import the good rows even if others have errors')
    .addOption(new Option('--publish', 'then publish the whole draft').conflicts('dryRun'))
    .addOption(new Option('--lang <language>', 'the language of the report').choices(['de', 'en']).default('en'))
    .action((file: string, options: ImportOptions) => run(({ importFile }) => importFile(file, options)));

  program
    .command('reset-password')
    .description('forget the author’s password, sign out everywhere and print a new set-up link')
    .addOption(dataOption())
    .action((options: FolderOptions) => run(({ resetPassword }) => resetPassword(options)));
}
