import { type Analysis, type Method, valueTable } from '@curve-sketch/core/analysis';
import { withSeparator } from '@curve-sketch/core/formula';
import { parseRational, type Refusal } from '@curve-sketch/core/input';
import { exactText, type Rational, ZERO } from '@curve-sketch/core/number';
import { defaultInputs, type Section, type StepOptions } from '@curve-sketch/core/steps';
import { type Locale } from '@curve-sketch/language/catalogue';

export type InputName = 'start' | 'at' | 'from' | 'to' | 'step';
export type InputTexts = Readonly<Partial<Record<InputName, string>>>;
export type InputProblem = Refusal | 'notAscending' | 'stepNotPositive' | 'tooManyRows';

export interface InputField {
  readonly name: InputName;
  readonly text: string;
  readonly problem?: InputProblem;
}

export interface SectionInputs {
  readonly fields: readonly InputField[];
  /** Null while a field has a problem. */
  readonly options: Pick<StepOptions, 'newtonStart' | 'tangentAt' | 'table' | 'interval'> | null;
}

type Values = Partial<Record<InputName, Rational>>;

export const inputText = (value: Rational, locale: Locale): string => withSeparator(exactText(value), locale);

function defaultsFor(section: Section, method: Method | undefined, analysis: Analysis): Values {
  if (section === 'zeros' && method === 'newton') return { start: ZERO };
  if (section === 'tangent') return { at: defaultInputs(analysis).tangentAt };
  if (section === 'valueTable') return defaultInputs(analysis).table;
  if (section === 'interval') return defaultInputs(analysis).interval;
  return {};
}

function problemsBetween({ from, to, step }: Values, analysis: Analysis): Partial<Record<InputName, InputProblem>> {
  if (step?.lte(0)) return { step: 'stepNotPositive' };
  if (!from || !to) return {};
  if (to.lte(from)) return { to: 'notAscending' };
  return step && !valueTable(analysis, { from, to, step }) ? { step: 'tooManyRows' } : {};
}

/** The numbers that a section asks for: what the student typed, and the usual value where they typed nothing. */
export function readInputs(
  subject: { readonly section: Section; readonly method?: Method; readonly analysis: Analysis },
  typed: InputTexts,
  locale: Locale,
): SectionInputs {
  const values: Values = {};
  const defaults = Object.entries(defaultsFor(subject.section, subject.method, subject.analysis));
  const readings = (defaults as [InputName, Rational][]).map(([name, usual]): InputField => {
    const text = typed[name];
    if (typeof text !== 'string') {
      values[name] = usual;
      return { name, text: inputText(usual, locale) };
    }
    const parsed = parseRational(text);
    if (!parsed.ok) return { name, text, problem: parsed.refusal };
    values[name] = parsed.value;
    return { name, text };
  });

  const between = problemsBetween(values, subject.analysis);
  const fields = readings.map((field) => ({ ...field, problem: field.problem ?? between[field.name] }));
  if (fields.some(({ problem }) => problem)) return { fields, options: null };
  const { start, at, from, to, step } = values;
  const range = from && to && (step ? { table: { from, to, step } } : { interval: { from, to } });
  return { fields, options: { newtonStart: start, tangentAt: at, ...range } };
}
