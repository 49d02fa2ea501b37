/** An unsimplified formula. Printers add the brackets that it needs, so no tree can print as `+ −3` or `−2²` for (−2)². */
export type Expr =
  /** Never negative. ASCII with a point; `tenTo` makes it digits · 10^tenTo. `rounded` marks a value that was cut. */
  | { readonly kind: 'number'; readonly digits: string; readonly tenTo?: number; readonly rounded?: boolean }
  /** x, a, p, D, Δ, φ, π … An index such as `1,2` names two values at once. */
  | { readonly kind: 'symbol'; readonly name: string; readonly index?: string }
  /** The first term's `+` is not printed; a negative number is a sum of one term. */
  | { readonly kind: 'sum'; readonly terms: readonly Term[] }
  /** With `dots` every factor is set off by a dot; without, only where two would run together. */
  | { readonly kind: 'product'; readonly factors: readonly Expr[]; readonly dots: boolean }
  | { readonly kind: 'fraction'; readonly top: Expr; readonly bottom: Expr }
  /** Division on one line, as in long division. */
  | { readonly kind: 'quotient'; readonly dividend: Expr; readonly divisor: Expr }
  | { readonly kind: 'power'; readonly base: Expr; readonly exponent: Expr }
  | { readonly kind: 'root'; readonly degree: 2 | 3; readonly radicand: Expr }
  /** `t` is a tangent and `n` a normal; `primes` counts derivatives of f. Angles are in radians. */
  | { readonly kind: 'call'; readonly name: FunctionName; readonly primes: 0 | 1 | 2 | 3; readonly argument: Expr }
  /** (…)′ with respect to x. */
  | { readonly kind: 'derivative'; readonly of: Expr }
  /** Brackets that precedence does not ask for. */
  | { readonly kind: 'group'; readonly inner: Expr }
  | { readonly kind: 'infinity'; readonly sign: 1 | -1 }
  /** The box that stands for a masked result. */
  | { readonly kind: 'hidden' };

export type FunctionName = 'f' | 't' | 'n' | 'cos' | 'arccos';

export interface Term {
  readonly sign: '+' | '-' | '±';
  readonly value: Expr;
}
