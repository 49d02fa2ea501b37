import { quoted, type SqlValue, toSqlValue } from './connection';

export interface Condition {
  readonly sql: string;
  readonly values: readonly SqlValue[];
  /** False where the SQL only narrows the rows down, and RxDB's matcher must have the last word. */
  readonly isExact: boolean;
}

const COMPARISONS: Readonly<Record<string, string>> = { $eq: '=', $gt: '>', $gte: '>=', $lt: '<', $lte: '<=' };
const UNTRANSLATED: Condition = { sql: '1', values: [], isExact: false };

function joined(conditions: readonly Condition[], operator: 'AND' | 'OR'): Condition {
  const neutral = operator === 'AND' ? '1' : '0';
  return {
    sql: `(${conditions.map(({ sql }) => sql).join(` ${operator} `) || neutral})`,
    values: conditions.flatMap(({ values }) => values),
    isExact: conditions.every(({ isExact }) => isExact),
  };
}

function comparison(column: string, operator: string, operand: unknown): Condition {
  const sign = COMPARISONS[operator];
  const value = toSqlValue(operand);
  if (sign === undefined || value === null) return UNTRANSLATED;
  return { sql: `${quoted(column)} ${sign} ?`, values: [value], isExact: true };
}

/** Turns as much of a normalised Mango selector into SQL as the table's columns allow. */
export function conditionFor(selector: object, columns: readonly string[]): Condition {
  const conditions = Object.entries(selector).flatMap(([field, matcher]: [string, object]) => {
    if ((field === '$and' || field === '$or') && Array.isArray(matcher)) {
      const branches = matcher.map((branch: object) => conditionFor(branch, columns));
      return joined(branches, field === '$and' ? 'AND' : 'OR');
    }
    if (!columns.includes(field)) return UNTRANSLATED;
    return Object.entries(matcher).map(([operator, operand]) => comparison(field, operator, operand));
  });
  return joined(conditions, 'AND');
}
