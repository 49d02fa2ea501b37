#!/usr/bin/env node
import { Command } from 'commander';
import { description, version } from '../../../package.json';
import { addAnalyseCommand } from './analyse/command';
import { addServerCommands } from './serverCommands';

const program = new Command('curve-sketch')
  .description(`${description}.`)
  .version(version, '--version')
  .showHelpAfterError('Add --help to see what is possible.');

// Each command only describes itself here, and imports its code when it is called.
addAnalyseCommand(program);
addServerCommands(program);

await program.parseAsync();
