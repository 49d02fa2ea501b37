import { type Cubic } from '../algebra';
import { call, type Claim, definitionOf, statement, X } from '../formula';
import { parseTerm } from './term';

/** f(x) = … as an exercise sets it: in brackets or out of order where it has such a `term`. */
export function definitionAsSet(cubic: Cubic, term: string | undefined): Claim {
  const parsed = term === undefined ? undefined : parseTerm(term);
  const written = parsed?.ok ? parsed.value.written : null;
  return written ? statement(call('f', X), [written]) : definitionOf(cubic);
}
