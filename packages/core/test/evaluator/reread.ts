import type { Expr, FunctionName, Term } from '../../src/formula';
import { ensure } from './value';

const LEVEL = '0123456789n+−,';
const levelled = (text: string, alphabet: string): string =>
  text.replace(/./g, (mark) => LEVEL[alphabet.indexOf(mark)]!);
const SIGNS: Record<string, Term['sign']> = { '+': '+', '−': '-', '±': '±' };

/**
 * Reads printed text as a careful student would: powers first, then roots, then from left to right. It refuses what
 * books never print or what has two readings, such as `+ −3`, `2 3` and `1/2x`.
 */
export function reread(printed: string): Expr {
  let rest = printed;
  function take(pattern: RegExp): string | undefined {
    const match = pattern.exec(rest);
    if (match) rest = rest.slice(match[0].length);
    return match ? (match[1] ?? match[0]) : undefined;
  }

  function bracketed(): Expr {
    const inner = sum();
    ensure(take(/^\)/) !== undefined, `no closing bracket in ${printed}`);
    return inner;
  }

  function atom(): Expr {
    const digits = take(/^\d+(?:[.,]\d+)?/);
    if (digits) return { kind: 'number', digits: digits.replace(',', '.') };
    if (take(/^\(/)) {
      const inner = bracketed();
      return take(/^′/) ? { kind: 'derivative', of: inner } : inner;
    }
    const called = take(/^(arccos|cos|f[′″‴]?|[tn])\(/);
    if (called) {
      const primes = ('′″‴'.indexOf(called.slice(-1)) + 1) as 0 | 1 | 2 | 3;
      return { kind: 'call', name: called.replace(/[′″‴]/, '') as FunctionName, primes, argument: bracketed() };
    }
    const name = take(/^[a-zA-ZΔφπ]/);
    ensure(name !== undefined, `"${rest}" cannot be read in ${printed}`);
    const index = take(/^[₀-₉ₙ₊₋]+(?:,[₀-₉])?/);
    return { kind: 'symbol', name, index: index && levelled(index, '₀₁₂₃₄₅₆₇₈₉ₙ₊₋,') };
  }

  function power(): Expr {
    const radical = take(/^[√∛]/);
    if (radical) return { kind: 'root', degree: radical === '√' ? 2 : 3, radicand: power() };
    const base = atom();
    if (take(/^\^\(/)) return { kind: 'power', base, exponent: bracketed() };
    const raised = take(/^[⁰¹²³⁴-⁹ⁿ⁺⁻]+/);
    if (!raised) return base;
    return { kind: 'power', base, exponent: reread(levelled(raised, '⁰¹²³⁴⁵⁶⁷⁸⁹ⁿ⁺⁻').replace(/(?!^)[+−]/, ' $& ')) };
  }

  function product(): Expr {
    let left = power();
    for (;;) {
      const isOpenEnded = left.kind === 'fraction' && !printed.slice(0, -rest.length).endsWith(')');
      if (take(/^(?:\/| [:÷] )/)) left = { kind: 'fraction', top: left, bottom: power() };
      else if (take(/^·/) || (!isOpenEnded && /^[(√∛a-zA-ZΔφπ]/.test(rest))) {
        left = { kind: 'product', factors: [left, power()], dots: true };
      } else return left;
    }
  }

  function sum(): Expr {
    const terms: Term[] = [{ sign: SIGNS[take(/^[−±]/) ?? '+']!, value: product() }];
    for (let sign; (sign = take(/^ ([+−±]) /));) terms.push({ sign: SIGNS[sign]!, value: product() });
    return { kind: 'sum', terms };
  }

  const expr = sum();
  ensure(rest === '', `"${rest}" cannot be read in ${printed}`);
  return expr;
}
