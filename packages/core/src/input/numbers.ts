import { type Expr } from '../formula';
import { isRational, type Rational, type Real } from '../number';
import { numbers } from './arithmetic';
import { evaluate } from './evaluate';
import { unframe } from './frame';
import { readSyntax, type Syntax } from './grammar';
import { attempt, INPUT_LIMITS, type Parsed, refuse } from './refusal';
import { isPlainNumber } from './shape';
import { tokenize } from './tokens';

function readNumberSyntax(text: string): Syntax {
  const { body } = unframe(tokenize(text, 'number'), 'number');
  const stray = body.find(({ kind }) => kind === 'l' || kind === '=');
  if (stray) refuse(stray.kind === 'l' ? 'notANumber' : 'unexpected', stray);
  return readSyntax(body);
}

/** A decimal or a fraction. A sum such as 1-2 is more likely a slip than a number, so it is not worked out. */
export function readPlainNumber(text: string): { value: Rational; written: Expr } {
  const syntax = readNumberSyntax(text);
  const value = isPlainNumber(syntax.expr) && evaluate(syntax, numbers);
  return isRational(value) ? { value, written: syntax.expr } : refuse('notANumber', syntax.spans.get(syntax.expr));
}

export const exceeds = (value: Rational, limit: number): boolean => value.n > BigInt(limit) * value.d;

/** A start value, an x or the end of a range: a decimal or a fraction within ±10¹⁰. */
export const parseRational = (text: string): Parsed<Rational> =>
  attempt(text, () => {
    const { value } = readPlainNumber(text);
    return exceeds(value, INPUT_LIMITS.number) ? refuse('numberOutOfRange') : value;
  });

/** A student's answer, such as `-0,5`, `x = 1/3` or `(1+√5)/2`. */
export const parseAnswer = (text: string): Parsed<Real> =>
  attempt(text, () => evaluate(readNumberSyntax(text), numbers));
