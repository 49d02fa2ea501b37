import { type NumberForm, type Polynomial } from '../../algebra';
import { type Analysis } from '../../analysis';
import {
  type Chain,
  type Claim,
  type Equation,
  type Expr,
  hasExactForm,
  isRounded,
  isSame,
  type Link,
  linksOf,
  num,
  polynomialExpr,
  type Relation,
  resultForms,
  type Subject,
  whole,
} from '../../formula';
import {
  compare,
  decimalPlacesOf,
  digitCount,
  isQuadratic,
  isRational,
  placesToTellApart,
  type Quadratic,
  rational,
  type Real,
  RESULT_PLACES,
} from '../../number';
import { type SentenceKey } from '../sentenceKeys';
import { type Sentence, type Step, type StepOptions } from '../step';
import { calculate } from './calculator';
import { isPlainNumber, Precision } from './precision';

export type StepDetails = Omit<Step, 'say' | 'claim' | 'ask'> & { readonly ask?: Sentence | SentenceKey };

const LONGEST_DECIMAL = 12;

const sentence = (said: Sentence | SentenceKey): Sentence => (typeof said === 'string' ? { key: said } : said);

export const rows = (claims: readonly Claim[]): Claim =>
  claims.length === 1 && claims[0] ? claims[0] : { kind: 'rows', rows: claims };

/** Ends a chain with a comparison to 0. */
export const againstZero = (chain: Chain, relation: Relation): Chain => ({
  ...chain,
  result: [...chain.result, { relation, to: whole(0) }],
});

function isHandy(value: Real): value is Quadratic {
  if (!isRational(value)) return hasExactForm(value);
  const places = decimalPlacesOf(value);
  return hasExactForm(value) || digitCount(value.n / value.d) + places <= LONGEST_DECIMAL;
}

/** The blackboard that one section's script writes on. It chooses how numbers are written, and keeps the steps. */
export class Board {
  readonly form: NumberForm;
  private readonly steps: Step[] = [];
  private readonly precision = new Precision();
  private readonly approximations: { readonly from: Expr; readonly link: { relation: Relation; readonly to: Expr } }[] =
    [];

  constructor(
    readonly analysis: Analysis,
    readonly options: StepOptions,
  ) {
    this.form = analysis.cubic.form;
  }

  exact(value: Quadratic): Expr {
    return num(value, this.form);
  }

  polynomial(of: Polynomial, variable?: Expr): Expr {
    return polynomialExpr(of, this.form, variable);
  }

  /** Exact where that is handy, else rounded. `from` is the calculation that the student gets it by. */
  show(value: Real, from?: Expr): Expr {
    const exact = isHandy(value) ? this.exact(value) : null;
    // Nobody gets a fraction or a root out of rounded numbers.
    const staysExact = exact && (!from || isPlainNumber(exact) || !isRounded(from));
    return this.recomputable(staysExact ? exact : this.precision.round(value), from);
  }

  /** The decimal of an exact formula that has no simpler form, such as a cube root or a cosine. */
  approximate(formula: Expr, from?: Expr): Expr {
    return this.recomputable(this.precision.round(rational(...calculate(formula)), true), from);
  }

  recomputable(shown: Expr, from: Expr | undefined): Expr {
    if (from) this.precision.require(from, shown);
    return shown;
  }

  /** Four, or as many as tell this zero or extremum from its neighbour. */
  placesOf(x: Real): number {
    let places = RESULT_PLACES;
    for (const points of [this.analysis.zeros, this.analysis.extrema]) {
      const index = points.findIndex((point) => compare(point.x, x) === 0);
      if (index >= 0) places = Math.max(places, placesToTellApart(points.map((point) => point.x))[index] ?? 0);
    }
    return places;
  }

  result(value: Real): Expr[] {
    return resultForms(value, this.form);
  }

  /** As `result`, for a zero or the place of an extremum. */
  solution(x: Real): Expr[] {
    return resultForms(x, this.form, this.placesOf(x));
  }

  /** Chooses between exact working throughout, which an exact result calls for, and `show`. */
  numbersFor(...results: readonly Real[]): (value: Quadratic, from?: Expr) => Expr {
    return results.every((value) => isQuadratic(value) && hasExactForm(value))
      ? (value) => this.exact(value)
      : (value, from) => this.show(value, from);
  }

  /** Leaves out work that only repeats its neighbour. */
  chain(start: Expr, work: readonly Expr[], result: readonly Expr[], solves?: Subject): Chain {
    const kept = work.filter(
      (expr, index) =>
        !isSame(expr, work[index + 1] ?? result[0]) &&
        !isSame(expr, start) &&
        !(isPlainNumber(expr) && isRounded(expr)),
    );
    const forms = [...kept, ...result];
    const links: Link[] = linksOf(start, forms);
    links.forEach((link, index) => {
      const from = forms[index - 1] ?? start;
      if (link.relation === '=') return;
      this.approximations.push({ from, link });
      if (isPlainNumber(link.to)) this.precision.require(from, link.to);
    });
    return { kind: 'chain', start, work: links.slice(0, kept.length), result: links.slice(kept.length), solves };
  }

  write(say: Sentence | SentenceKey, claim: Claim, { ask, ...details }: StepDetails = {}): void {
    this.steps.push({ ...details, say: sentence(say), ask: ask === undefined ? undefined : sentence(ask), claim });
  }

  equation(say: Sentence | SentenceKey, left: Expr, right: Expr, solves: Subject, details?: StepDetails): void {
    this.write(say, { kind: 'equation', left, right, solves }, details);
  }

  /** Notes an operation in the margin of the equation just written. */
  noteOperation(next: Equation['next']): void {
    const last = this.steps[this.steps.length - 1];
    if (last?.claim.kind === 'equation')
      this.steps[this.steps.length - 1] = { ...last, claim: { ...last.claim, next } };
  }

  finish(): Step[] {
    this.precision.settle();
    // A long decimal may have been lengthened until it is exact.
    for (const { from, link } of this.approximations) if (!isRounded(from) && !isRounded(link.to)) link.relation = '=';
    return this.steps;
  }
}
