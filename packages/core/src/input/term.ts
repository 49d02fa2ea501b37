import { COEFFICIENT_NAMES, coefficientTexts, type Cubic, cubicOf, degreeOf, type Polynomial } from '../algebra';
import { type Expr } from '../formula';
import { polynomials } from './arithmetic';
import { checkDenominator, checkRange, hasTooManyDecimals } from './coefficients';
import { evaluate, literalValue } from './evaluate';
import { unframe } from './frame';
import { readSyntax, type Syntax } from './grammar';
import { attempt, type Parsed, refuse } from './refusal';
import { formOf, isStandardForm } from './shape';
import { readShorthand } from './shorthand';
import { tokenize } from './tokens';

export interface ParsedTerm {
  readonly cubic: Cubic;
  /** The term as typed, but in x, where it has to be expanded or put in order. For an equation, left minus right. */
  readonly written: Expr | null;
}

/** A fifth decimal place may come from a fraction or from expanding, but not from typing it. */
function checkDecimals(coefficients: Polynomial, { spans }: Syntax): void {
  if (!coefficients.some(hasTooManyDecimals)) return;
  spans.forEach((span, expr) => {
    if (expr.kind === 'number' && hasTooManyDecimals(literalValue(expr))) refuse('tooManyDecimals', span);
  });
}

function readTerm(text: string): ParsedTerm {
  const { body, variable, prime } = unframe(tokenize(text, 'term'), 'term');
  if (prime) refuse('derivativeGiven', prime);
  const syntax = readSyntax(body, variable);
  const expanded = evaluate(syntax, polynomials);
  const [d, c, b, a, higher] = expanded;
  if (!a || !b || !c || !d || higher) return refuse('notCubic', undefined, { degree: Math.max(0, degreeOf(expanded)) });
  checkDecimals(expanded, syntax);
  return {
    cubic: cubicOf(a, b, c, d, formOf([syntax.expr])),
    written: isStandardForm(syntax.expr) ? null : syntax.expr,
  };
}

/** A whole function or equation, as books print it. */
export const parseTerm = (text: string): Parsed<ParsedTerm> =>
  attempt(text, () => {
    const cubic = readShorthand(text);
    const term = cubic ? { cubic, written: null } : readTerm(text);
    for (const name of COEFFICIENT_NAMES) checkRange(name, term.cubic[name]);
    checkDenominator(term.cubic);
    return term;
  });

/** A typed derivative, with or without `f′(x) =`. */
export const parsePolynomial = (text: string): Parsed<Polynomial> =>
  attempt(text, () => {
    const { body, variable } = unframe(tokenize(text, 'term'), 'term');
    const equals = body.find(({ kind }) => kind === '=');
    if (equals) refuse('unexpected', equals);
    return evaluate(readSyntax(body, variable), polynomials);
  });

const POWERS = { a: 'x^3', b: 'x^2', c: 'x', d: '' };

/** ASCII that parses back to the same cubic, with fractions or decimals as it was written: `-1/3x^3 + 3x`. */
export function termText(cubic: Cubic): string {
  const texts = coefficientTexts(cubic);
  return COEFFICIENT_NAMES.filter((name) => texts[name] !== '0')
    .map((name) => (name === 'd' ? texts.d : texts[name].replace(/^(-?)1$/, '$1') + POWERS[name]))
    .join(' + ')
    .replace(/\+ -/g, '- ');
}
