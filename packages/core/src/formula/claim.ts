import { type Expr } from './expression';

export type Relation = '=' | '≈' | '≠' | '<' | '>' | '≤' | '≥';

export interface Link {
  readonly relation: Relation;
  readonly to: Expr;
}

/**
 * The equation that a line belongs to: f(x) = 0, f′(x) = 0, f″(x) = 0, a factor of f or of f′ set to 0, or f(x) = 0 after
 * x = t − b/(3a).
 */
export type Subject = 'f' | 'f1' | 'f2' | 'factor' | 'f1Factor' | 'depressed';

/**
 * start = work = … = result. A chain that starts with a symbol, t(x) or n(x) gives it its value for the lines below.
 * With `solves`, that value solves the subject.
 */
export interface Chain {
  readonly kind: 'chain';
  readonly start: Expr;
  readonly work: readonly Link[];
  readonly result: readonly Link[];
  readonly solves?: Subject;
}

/** Has the same solutions as its subject. `next` is the operation noted in the margin, as in `| : 3`. */
export interface Equation {
  readonly kind: 'equation';
  readonly left: Expr;
  readonly right: Expr;
  readonly solves: Subject;
  readonly next?: { readonly operator: '+' | '-' | '·' | ':'; readonly operand: Expr };
}

/** lim of[0] = lim of[1] = … = result, as x runs towards ±∞. */
export interface LimitClaim {
  readonly kind: 'limit';
  readonly towards: 1 | -1;
  readonly of: readonly Expr[];
  readonly result: Expr;
}

export type PointName = 'zero' | 'max' | 'min' | 'inflection' | 'saddle' | 'yIntercept' | 'onGraph';

/** H(√3 | 2) ≈ (1.7321 | 2): the exact form, the decimals, or both. */
export interface PointClaim {
  readonly kind: 'point';
  readonly name: PointName;
  readonly index?: number;
  readonly forms: readonly { readonly x: Expr; readonly y: Expr }[];
}

/** f has the property for from < x < to; a missing end is unbounded. */
export interface IntervalClaim {
  readonly kind: 'interval';
  readonly property: 'increasing' | 'decreasing' | 'concaveUp' | 'concaveDown';
  readonly from?: Expr;
  readonly to?: Expr;
}

/** The domain or the range is ℝ. */
export interface AllRealsClaim {
  readonly kind: 'allReals';
  readonly set: 'domain' | 'range';
}

/**
 * The first positive divisors of the scaled d or a, or the first candidates for a rational zero (each as ±). Unless
 * the list is `complete` it ends in dots.
 */
export interface ListClaim {
  readonly kind: 'list';
  readonly of: 'constantDivisors' | 'leadingDivisors' | 'candidates';
  readonly values: readonly Expr[];
  readonly complete: boolean;
}

/** A general rule in letters, true for all their values; or a definition such as Newton's. Never masked. */
export interface RuleClaim {
  readonly kind: 'rule';
  readonly left: Expr;
  readonly right: Expr;
}

/** A term on its own, such as a masked line. It claims nothing. */
export interface TermClaim {
  readonly kind: 'term';
  readonly term: Expr;
}

/** Several claims, each on a row of its own. */
export interface Rows {
  readonly kind: 'rows';
  readonly rows: readonly Claim[];
}

export type Claim =
  Chain | Equation | LimitClaim | PointClaim | IntervalClaim | AllRealsClaim | ListClaim | RuleClaim | TermClaim | Rows;

export type Mark = 'positive' | 'negative' | 'rising' | 'falling' | 'level' | 'cup' | 'cap';

/** `before` and `after` are the signs and brackets that long division spreads over several columns. */
export type Cell =
  { readonly value: Expr; readonly before?: '+' | '-('; readonly after?: ')' } | { readonly mark: Mark } | null;

/**
 * - horner: [x, A, B, C, D], [null, null, products…], [null, sums…]
 * - division: one column for each of x³, x², x and 1; the dividend, then in turn what is subtracted and what remains
 * - newton: a head, then [n, xₙ, f(xₙ), f′(xₙ)]
 * - signs: a head [x, f′(x) or f″(x), null, null], then [x, value, sign, the graph's course]
 * - values: a head, then [x, f(x)]
 */
export interface Table {
  readonly kind: 'horner' | 'division' | 'newton' | 'signs' | 'values';
  /** All of the same length. The first stays visible when the step is masked. */
  readonly rows: readonly (readonly Cell[])[];
  /** Indices of the rows that have a line above them. */
  readonly ruledRows: readonly number[];
}
