import { COEFFICIENT_NAMES, type NumberForm } from '@curve-sketch/core/algebra';
import {
  call,
  type Chain,
  cubicExpr,
  type Expr,
  monomial,
  num,
  polynomialExpr,
  statement,
  sum,
  symbol,
  X,
} from '@curve-sketch/core/formula';
import { parsePolynomial, parseRational } from '@curve-sketch/core/input';
import { isZero } from '@curve-sketch/core/number';
import { type CoefficientTexts } from './entry';
import { type Draft } from './useDraft';

const formIn = (text: string): NumberForm => (/[.,]/.test(text) ? 'decimal' : 'fraction');

/** ax³ + bx² + cx + d, with the numbers that are there already. */
const template = (texts: CoefficientTexts): Expr =>
  sum(
    ...COEFFICIENT_NAMES.flatMap((name, index) => {
      const parsed = parseRational(texts[name]);
      if (parsed.ok && isZero(parsed.value) && name !== 'a') return [];
      return monomial(parsed.ok ? num(parsed.value, formIn(texts[name])) : symbol(name), 3 - index, X);
    }),
  );

/** What can be read of a term that is still being typed, so that the preview does not blink at each operator. */
function termSoFar(term: string): Expr | null {
  const parsed = parsePolynomial(term.replace(/[-−+·*/^( ]{1,8}$/, ''));
  return parsed.ok ? polynomialExpr(parsed.value, formIn(term)) : null;
}

export function previewOf({ cubic, written, texts }: Draft): Chain {
  if (!cubic) return statement(call('f', X), [termSoFar(texts.term) ?? template(texts)]);
  return statement(call('f', X), written ? [written, cubicExpr(cubic)] : [cubicExpr(cubic)]);
}
