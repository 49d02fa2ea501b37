import { type Method, type TableRange, VALUE_TABLE_MAX_ROWS } from '@curve-sketch/core/analysis';
import { parseRational } from '@curve-sketch/core/input';
import { ONE, type Rational } from '@curve-sketch/core/number';
import {
  CARDS,
  defaultSchoolOptions,
  EXTRAS,
  type SchoolOptions,
  type Section,
  type StepOptions,
} from '@curve-sketch/core/steps';
import { type Language, type Locale, translate, usualLocale } from '@curve-sketch/language/catalogue';
import { refusalText } from '@curve-sketch/language/refusals';
import { messages } from './messages';

/** The options as they were typed. */
export interface Flags extends Partial<SchoolOptions> {
  readonly method?: Method;
  readonly start?: string;
  readonly json?: boolean;
  readonly steps: boolean;
  readonly lang: Language;
  readonly separator?: Locale['decimalSeparator'];
  readonly sections?: readonly (Section | 'all')[];
  readonly tangentAt?: string;
  readonly table?: string;
  readonly tableStep?: string;
  readonly interval?: string;
}

/** What to work out for each term. */
export interface Request {
  readonly locale: Locale;
  readonly withSteps: boolean;
  readonly sections: readonly Section[];
  readonly options: StepOptions;
}

export class BadOption extends Error {
  constructor(
    readonly code: string,
    option: string,
    reason: string,
  ) {
    super(`${option}: ${reason}`);
  }
}

function badOption(option: string, code: keyof typeof messages, { language }: Locale): never {
  throw new BadOption(code, option, translate(messages[code], language, { rows: VALUE_TABLE_MAX_ROWS }));
}

function readNumber(option: string, text: string, locale: Locale): Rational {
  const parsed = parseRational(text);
  if (!parsed.ok) throw new BadOption(parsed.refusal.code, option, refusalText(parsed.refusal, locale));
  return parsed.value;
}

function readRange(option: string, text: string, locale: Locale): { from: Rational; to: Rational } {
  const ends = text.split(/\.{2,}/);
  const [from, to] = ends.length === 2 ? ends.map((end) => readNumber(option, end, locale)) : [];
  return from && to && from.lt(to) ? { from, to } : badOption(option, 'badRange', locale);
}

function readTable({ table, tableStep }: Flags, locale: Locale): TableRange {
  const step = tableStep === undefined ? ONE : readNumber('--table-step', tableStep, locale);
  const range = table !== undefined && { ...readRange('--table', table, locale), step };
  return range && step.gt(0) && range.to.sub(range.from).div(step).lt(VALUE_TABLE_MAX_ROWS)
    ? range
    : badOption('--table', 'badTable', locale);
}

function readOptions(flags: Flags, locale: Locale): StepOptions {
  const { method, start, tangentAt, table, tableStep, interval } = flags;
  if (start !== undefined && method !== 'newton') badOption('--start', 'startWithoutNewton', locale);
  const usual = defaultSchoolOptions(locale.language);
  return {
    quadratic: flags.quadratic ?? usual.quadratic,
    division: flags.division ?? usual.division,
    extremumTest: flags.extremumTest ?? usual.extremumTest,
    method,
    newtonStart: start === undefined ? undefined : readNumber('--start', start, locale),
    tangentAt: tangentAt === undefined ? undefined : readNumber('--tangent-at', tangentAt, locale),
    table: (table ?? tableStep) === undefined ? undefined : readTable(flags, locale),
    interval: interval === undefined ? undefined : readRange('--interval', interval, locale),
  };
}

export function readRequest(flags: Flags): Request {
  const locale = {
    language: flags.lang,
    decimalSeparator: flags.separator ?? usualLocale(flags.lang).decimalSeparator,
  };
  const options = readOptions(flags, locale);
  const wanted = new Set<Section | 'all'>(flags.sections ?? CARDS);
  if (options.tangentAt) wanted.add('tangent');
  if (options.table) wanted.add('valueTable');
  if (options.interval) wanted.add('interval');
  const sections = [...CARDS, ...EXTRAS].filter((section) => wanted.has(section) || wanted.has('all'));
  return { locale, withSteps: flags.steps, sections, options };
}
