import { call, contains, isRounded, signed, symbol, termsOf, X } from './build';
import { type Cell, type Claim, type Equation, type IntervalClaim, type PointClaim, type Relation } from './claim';
import { type Dialect } from './dialect';
import { type Expr } from './expression';
import { printExpression, printFactor, printTerms } from './printExpression';

/** Rows, each of links that start at a relation, each of pieces that must not be broken. */
export type Layout = string[][][];

export const isTall = (expr: Expr): boolean => contains(expr, ({ kind }) => kind === 'fraction');

const prefixed = (prefix: string, [first = '', ...rest]: readonly string[]): string[] => [prefix + first, ...rest];

const suffixed = (pieces: readonly string[], suffix: string): string[] =>
  pieces.map((piece, index) => (index === pieces.length - 1 ? piece + suffix : piece));

const link = (relation: Relation, to: Expr, dialect: Dialect): string[] =>
  prefixed(dialect.relation(relation), printTerms(to, dialect));

function layOutEquation({ left, right, next }: Equation, dialect: Dialect): string[][] {
  const row = [[...printTerms(left, dialect), ...link('=', right, dialect)]];
  // Only German schools note the next operation in the margin.
  if (!next || dialect.locale.language !== 'de') return row;
  const operand = next.operand.kind === 'fraction' && next.operator !== ':' ? printExpression : printFactor;
  return [...row, [dialect.marginNote(next.operator, operand(next.operand, dialect))]];
}

function layOutPoint({ name, index, forms }: PointClaim, dialect: Dialect): string[][] {
  return forms.map(({ x, y }, position) => {
    const tall = isTall(x) || isTall(y);
    const rounded = isRounded(x) || isRounded(y);
    const relation = rounded || position > 0 ? dialect.relation(rounded ? '≈' : '=') : '';
    const opening = (position === 0 ? dialect.pointName(name, index) : '') + relation + dialect.loneBracket('(', tall);
    return [
      ...prefixed(opening, suffixed(printTerms(x, dialect), dialect.coordinateSeparator(tall))),
      ...suffixed(printTerms(y, dialect), dialect.loneBracket(')', tall)),
    ];
  });
}

function layOutInterval({ from, to }: IntervalClaim, dialect: Dialect): string[][] {
  const x = printTerms(X, dialect);
  if (from && to) return [printTerms(from, dialect), link('<', X, dialect), link('<', to, dialect)];
  if (from) return [x, link('>', from, dialect)];
  return [x, to ? link('<', to, dialect) : [dialect.inReals]];
}

export function layOut(claim: Claim | Expr, dialect: Dialect): Layout {
  switch (claim.kind) {
    case 'rows':
      return claim.rows.flatMap((row) => layOut(row, dialect));
    case 'chain': {
      const links = [...claim.work, ...claim.result].map(({ relation, to }) => link(relation, to, dialect));
      return [[printTerms(claim.start, dialect), ...links]];
    }
    case 'equation':
      return [layOutEquation(claim, dialect)];
    case 'rule':
      return [[printTerms(claim.left, dialect), link('=', claim.right, dialect)]];
    case 'limit': {
      const limits = claim.of.map((term, index) => [
        (index > 0 ? dialect.relation('=') : '') +
          dialect.limit(claim.towards) +
          (term.kind === 'sum' ? printFactor : printExpression)(term, dialect),
      ]);
      return [[...limits, link('=', claim.result, dialect)]];
    }
    case 'point':
      return [layOutPoint(claim, dialect)];
    case 'interval':
      return [layOutInterval(claim, dialect)];
    case 'allReals': {
      const isDomain = claim.set === 'domain';
      return dialect.locale.language === 'de'
        ? [[printTerms(symbol(isDomain ? 'D' : 'W'), dialect), [dialect.relation('=') + dialect.reals]]]
        : [[printTerms(isDomain ? X : call('f', X), dialect), [dialect.inReals]]];
    }
    case 'list': {
      const items = claim.values.map((value) =>
        printExpression(claim.of === 'candidates' ? signed('±', value) : value, dialect),
      );
      if (!claim.complete) items.push(dialect.ellipsis);
      return [items.map((item, index) => [index < items.length - 1 ? item + dialect.listSeparator : item])];
    }
    case 'term':
      return [[printTerms(claim.term, dialect)]];
    default:
      return [[printTerms(claim, dialect)]];
  }
}

export const printRows = (claim: Claim | Expr, dialect: Dialect): string[] =>
  layOut(claim, dialect).map((row) =>
    row
      .map((pieces) => pieces.join(''))
      .join('')
      .trim(),
  );

export function printCell(cell: Cell, dialect: Dialect): string {
  if (!cell) return '';
  if ('mark' in cell) return dialect.mark(cell.mark);
  const { value, before, after } = cell;
  const tall = isTall(value);
  const body = termsOf(value).map(
    (term, index) => dialect.sign(term.sign, index === 0 && before !== '+') + printExpression(term.value, dialect),
  );
  const opening = before === '-(' ? dialect.sign('-', true) + dialect.loneBracket('(', tall) : '';
  return (opening + body.join('') + (after ? dialect.loneBracket(')', tall) : '')).trim();
}
