import { type Polynomial } from '../algebra';
import { type Method, type Point, type TableRange } from '../analysis';
import { type Claim, type Expr, type Table } from '../formula';
import { type Rational, type Real } from '../number';
import { type SchoolOptions } from './options';
import { type SentenceKey } from './sentenceKeys';

export interface Sentence {
  readonly key: SentenceKey;
  readonly params?: Readonly<Record<string, string | number | Expr>>;
}

/** Names the steps that a hint, a diagnosis or a link can point at. */
export type StepRole =
  | 'expansion'
  | 'f1'
  | 'f2'
  | 'f3'
  | 'condition'
  | 'factorOut'
  | 'guess'
  | 'division'
  | 'normalise'
  | 'discriminant'
  | 'quadraticFormula'
  | 'squareRoot'
  | 'linearFactor'
  | 'zeros'
  | 'factoredForm'
  | 'leadingTerm'
  | 'limitLeft'
  | 'limitRight'
  | 'stationary'
  | 'kind'
  | 'inflectionX'
  | 'y'
  | 'point';

/** What a student can type before revealing a step. `numbers` may come in any order. */
export type StepAnswer =
  | { readonly kind: 'polynomial'; readonly value: Polynomial }
  | { readonly kind: 'number'; readonly value: Real }
  | { readonly kind: 'numbers'; readonly values: readonly Real[] }
  | { readonly kind: 'point'; readonly value: Point<Real> }
  | { readonly kind: 'limit'; readonly sign: 1 | -1 };

export interface Step {
  readonly say: Sentence;
  /** Replaces `say` while the step is masked, where `say` would give the result away. */
  readonly ask?: Sentence;
  readonly claim: Claim;
  readonly table?: Table;
  readonly role?: StepRole;
  readonly answer?: StepAnswer;
  /** Marks what the card set out to find. */
  readonly isResult?: boolean;
  /** Marks a line that only restates what is given, and so has nothing to mask. */
  readonly isGiven?: boolean;
}

/** One line of a card's result: a short label, and a formula unless the label says it all. */
export interface Finding {
  readonly say: Sentence;
  readonly claim?: Claim;
}

export interface StepOptions extends SchoolOptions {
  /** The quickest by hand if left out. */
  readonly method?: Method;
  /** 0 if left out. */
  readonly newtonStart?: Rational;
  /** Where `tangent` touches the graph. */
  readonly tangentAt?: Rational;
  /** The range of `valueTable`. */
  readonly table?: TableRange;
  /** The ends of `interval`, from < to. */
  readonly interval?: { readonly from: Rational; readonly to: Rational };
}
