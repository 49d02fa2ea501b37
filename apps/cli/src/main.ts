#!/usr/bin/env node
import { Command } from 'commander';
import { addServerCommands } from './serverCommands';

const program = new Command('curve-sketch').description('Exact, step-by-step analysis of cubic functions');
addServerCommands(program);
await program.parseAsync();
