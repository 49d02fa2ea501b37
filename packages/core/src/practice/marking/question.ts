import { type Polynomial } from '../../algebra';
import { type Extremum, type Limit } from '../../analysis';
import { parseAnswer, type Parsed, parsePolynomial, type Refusal } from '../../input';
import { type Real } from '../../number';
import { type Diagnosis } from '../mistakes';

interface Values {
  readonly term: Polynomial;
  readonly x: Real;
  readonly y: Real;
  readonly kind: Extremum['kind'];
  readonly limit: Limit;
}

export type Field = keyof Values;

/** One line of an answer as the student typed or chose it. */
export type TypedRow = Readonly<Partial<Record<Field, string>>>;

export type Verdict =
  { readonly is: 'right' | 'wrong' | 'empty' } | { readonly is: 'unreadable'; readonly refusal: Refusal };

/** `unreadable` is not an attempt: nothing is marked until every field can be read. */
export type Outcome = 'right' | 'wrong' | 'unreadable';

export interface Marking {
  readonly outcome: Outcome;
  /** Row by row, as typed. */
  readonly verdicts: readonly Readonly<Partial<Record<Field, Verdict>>>[];
  readonly diagnoses: readonly Diagnosis[];
}

export interface Question {
  readonly fields: readonly Field[];
  /** With `any` the student adds rows or answers "none", which is no row at all. */
  readonly rowCount: number | 'any';
  mark(rows: readonly TypedRow[]): Marking;
}

/** An answer is right exactly when there is nothing to say about it. */
export interface Judgement<Asked extends Field> {
  readonly isRight: readonly Readonly<Partial<Record<Asked, boolean>>>[];
  readonly diagnoses: readonly Diagnosis[];
}

/** More than any cubic needs, so that the limit tells nothing. */
export const MAX_ROWS = 6;

function oneOf<Choice extends string>(...choices: Choice[]): (text: string) => Parsed<Choice> | null {
  return (text) => {
    const value = choices.find((choice) => choice === text);
    return value === undefined ? null : { ok: true, value };
  };
}

const readers: { [Name in Field]: (text: string) => Parsed<Values[Name]> | null } = {
  term: parsePolynomial,
  x: parseAnswer,
  y: parseAnswer,
  kind: oneOf('max', 'min'),
  limit: oneOf('-∞', '+∞'),
};

function readRow<Asked extends Field>(
  fields: readonly Asked[],
  row: TypedRow,
): { values: Partial<Pick<Values, Asked>>; problems: Partial<Record<Field, Verdict>> } {
  const values: Partial<Pick<Values, Asked>> = {};
  const problems: Partial<Record<Field, Verdict>> = {};
  for (const field of fields) {
    const text = row[field] ?? '';
    const parsed = text.trim() === '' ? null : readers[field](text);
    if (parsed?.ok) values[field] = parsed.value;
    else problems[field] = parsed ? { is: 'unreadable', refusal: parsed.refusal } : { is: 'empty' };
  }
  return { values, problems };
}

export function question<Asked extends Field>(
  fields: readonly Asked[],
  rowCount: number | 'any',
  judge: (rows: readonly Pick<Values, Asked>[]) => Judgement<Asked>,
): Question {
  const isComplete = (values: Partial<Pick<Values, Asked>>): values is Pick<Values, Asked> =>
    fields.every((field) => field in values);

  const mark = (typed: readonly TypedRow[]): Marking => {
    const length = rowCount === 'any' ? typed.length : rowCount;
    const read = Array.from({ length }, (_, index) => readRow(fields, typed[index] ?? {}));
    const rows = read.map(({ values }) => values).filter(isComplete);
    if (rows.length < length)
      return { outcome: 'unreadable', verdicts: read.map(({ problems }) => problems), diagnoses: [] };

    const { isRight, diagnoses } = judge(rows);
    const verdicts = isRight.map((row) =>
      Object.fromEntries(fields.map((field): [Field, Verdict] => [field, { is: row[field] ? 'right' : 'wrong' }])),
    );
    return { outcome: diagnoses.length === 0 ? 'right' : 'wrong', verdicts, diagnoses };
  };
  return { fields, rowCount, mark };
}

export const blankRows = ({ rowCount }: Question): TypedRow[] =>
  Array.from({ length: rowCount === 'any' ? 1 : rowCount }, () => ({}));

/** A row that was added and never used is no answer. One stays, because no row at all would mean "none". */
export function withoutUnusedRows({ rowCount }: Question, rows: readonly TypedRow[]): readonly TypedRow[] {
  if (rowCount !== 'any') return rows;
  const used = rows.filter((row) => Object.values(row).some((text) => text.trim() !== ''));
  return used.length > 0 ? used : rows.slice(0, 1);
}
