import { METHODS } from '@curve-sketch/core/analysis';
import { CARDS, EXTRAS } from '@curve-sketch/core/steps/options';
import { LANGUAGES } from '@curve-sketch/language/catalogue';
import { type Command, InvalidArgumentError, Option } from 'commander';
import type { Flags } from './request';

const EXAMPLES = `
Examples:
  curve-sketch analyse "-x^3 + 3x"
  curve-sketch analyse "f(x) = 0,5x³ − 2x² + 4" --lang de --sections zeros,extrema
  curve-sketch analyse "x^3 - 3x + 1" --method newton --start 2
  curve-sketch analyse "(x-1)^2(x+2)" --sections all --interval -3..2
  curve-sketch analyse --json --no-steps < terms.txt

The exit status is 1 if any term was refused.`;

const choice = (flags: string, description: string, choices: readonly string[]): Option =>
  new Option(flags, description).choices(choices);

const SECTIONS: readonly string[] = [...CARDS, ...EXTRAS, 'all'];

function sectionsIn(list: string): string[] {
  const names = list.split(',').map((name) => name.trim());
  if (names.every((name) => SECTIONS.includes(name))) return names;
  throw new InvalidArgumentError(`Allowed choices are ${SECTIONS.join(', ')}.`);
}

function onlyTerm(words: readonly string[], command: Command): string | undefined {
  const unknown = words.find((word) => /^--[a-z]{2}/i.test(word));
  if (unknown) command.error(`error: unknown option '${unknown}'`);
  if (words.length > 1) command.error('error: give one term, in quotes, as in "x^3 - 3x"');
  if (words.length === 0 && process.stdin.isTTY) command.help({ error: true });
  return words[0];
}

export function addAnalyseCommand(program: Command): void {
  program
    .command('analyse')
    .alias('analyze')
    .summary('analyse a cubic function, step by step')
    .description('Analyses a cubic function exactly, with every step. Without a term, reads one a line from stdin.')
    .argument('[term]', 'the function as a book prints it, in quotes')
    .addOption(choice('--method <name>', 'how to find the zeros; the quickest by hand if left out', METHODS))
    .addOption(
      new Option('--start <x>', 'start value for Newton’s method; 0 if left out').implies({ method: 'newton' }),
    )
    .optionsGroup('Output:')
    .option('--json', 'one line of JSON for each term')
    .option('--no-steps', 'results only')
    .addOption(choice('--lang <code>', 'language', LANGUAGES).default('en'))
    .addOption(choice('--separator <mark>', 'decimal separator; the language’s if left out', ['comma', 'point']))
    .option('--sections <names>', `with commas; up to graph if left out: ${SECTIONS.join(', ')}`, sectionsIn)
    .optionsGroup('As my school does it:')
    .addOption(choice('--quadratic <formula>', 'pq in German and abc in English if left out', ['pq', 'abc']))
    .addOption(choice('--division <way>', 'Horner’s table, or long division', ['horner', 'long']))
    .addOption(choice('--extremum-test <test>', 'f″, or the sign change of f′', ['secondDerivative', 'signChange']))
    .optionsGroup('More about the function (each adds its section):')
    .option('--tangent-at <x>', 'tangent and normal at x')
    .option('--table <from..to>', 'table of values')
    .option('--table-step <size>', 'its step')
    .option('--interval <from..to>', 'greatest and least value on an interval')
    .addHelpText('after', EXAMPLES)
    // A term may begin with a minus, so `onlyTerm` tells terms from mistyped options.
    .allowUnknownOption()
    .allowExcessArguments()
    .action(async (_: unknown, flags: Flags, command: Command) => {
      const term = onlyTerm(command.args, command);
      const { runAnalyse } = await import('./run');
      await runAnalyse(term, flags);
    });
}
