import { divideOutZero, polynomialOf } from '@curve-sketch/core/algebra';
import { analyse, type Analysis, type Point } from '@curve-sketch/core/analysis';
import { parseTerm } from '@curve-sketch/core/input';
import { rational, type Real, ZERO } from '@curve-sketch/core/number';
import { functionsOf, scopeOf, toNumber } from './engineFacts';
import { evaluateTex, type Scope } from './evaluateTex';

const FORMULA = /\$\$([^$]+)\$\$|\$([^$]+)\$/g;
const PLOT = /~~~plot\n(.*)\n~~~/g;
const RELATION = /(=|<|>|\\approx|\\neq)/;
const SAMPLES = [0.7, 1.9, 3.3];

const near = (left: number, right: number): boolean => Math.abs(left - right) < 1e-6;
const numbersIn = (text: string): number[] => (text.match(/-?\d+/g) ?? []).map(Number);

/** One statement for each row; a row that starts with its relation continues the one above. */
function statementsIn(formula: string): string[] {
  if (formula.includes('{array}')) return [formula];
  return formula
    .replace(/\\(begin|end)\{\w+\}|\\left|\\right/g, '')
    .replaceAll('{,}', '.')
    .split(/\\\\(?!\s*&)/)
    .map((row) =>
      row
        .replace(/\\\\|&/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    );
}

function analysisOf(term: string | undefined): Analysis | null {
  const parsed = parseTerm(term ?? '');
  return parsed.ok ? analyse(parsed.value.cubic) : null;
}

function pointsNamed(name: string, { zeros, extrema, inflection }: Analysis): Point<Real>[] {
  const named: Record<string, Point<Real>[]> = {
    N: zeros.map(({ x }) => ({ x, y: ZERO })),
    H: extrema.filter(({ kind }) => kind === 'max'),
    T: extrema.filter(({ kind }) => kind === 'min'),
    W: [inflection],
  };
  return named[name] ?? Object.values(named).flat();
}

function hornerTable({ cubic }: Analysis, zero: number): number[] {
  const top = [...polynomialOf(cubic)].reverse().map(toNumber);
  const bottom = [...divideOutZero(polynomialOf(cubic), rational(zero))].reverse().map(toNumber);
  return [zero, ...top, ...bottom.map((value) => value * zero), ...bottom, 0];
}

function linkHolds(left: string, relation: string, right: string, scope: Scope): boolean {
  const at = (tex: string, x: number): number => evaluateTex(tex, { ...scope, letters: { ...scope.letters, x } });
  const gap = (x: number): number => at(left, x) - at(right, x);
  const solutions = Object.entries(scope.letters).flatMap(([name, x]) => (name.startsWith('x_') ? [x] : []));

  if (relation === '\\approx') return Math.abs(gap(0)) <= 0.00005;
  if (relation === '=') {
    const degree = Math.round(Math.log10(Math.abs(gap(1e6) / gap(1e5))));
    const leading = gap(1e9) / 1e9 ** degree;
    // An equation is one of f, f′ and f″ set to 0, or a factor of one, or it gives x or x² a value.
    const isEquation = (right === '0' || /^x(\^2)?$/.test(left)) && degree > 0;
    const isScaled = near(leading, 1) || near(leading / scope.letters.a!, [6, 3, 1][degree - 1]!);
    const isSolved = isEquation && isScaled && solutions.filter((x) => near(gap(x), 0)).length === degree;
    return isSolved || SAMPLES.every((x) => near(gap(x), 0));
  }
  if (left === 'x' || right === 'x') return solutions.some((x) => near(gap(x), 0));
  const sign = Math.sign(gap(0));
  return right === '0' && { '<': sign < 0, '>': sign > 0, '\\neq': sign !== 0 }[relation] === true;
}

function holds(statement: string, analysis: Analysis, scope: Scope): boolean {
  if (statement.includes('{array}')) {
    return String(numbersIn(statement)) === String(hornerTable(analysis, scope.letters.x_1!));
  }
  if (statement.startsWith('\\pm')) {
    const constant = Math.abs(toNumber(analysis.cubic.d));
    const divisors = Array.from({ length: constant }, (_, index) => index + 1).filter((each) => constant % each === 0);
    return String(numbersIn(statement)) === String(divisors);
  }
  const [, towards, limit] = /^\\lim_\{x \\to ([+-])\\infty\} f\(x\) = ([+-])\\infty$/.exec(statement) ?? [];
  if (towards) return analysis.limits[towards === '-' ? 'minusInf' : 'plusInf'] === `${limit}∞`;

  const [, name = '', x, y] = /^([NHTW]?)\((-?\d+)(?:,| \\mid) (-?\d+)\)$/.exec(statement) ?? [];
  if (x) return pointsNamed(name, analysis).some((p) => toNumber(p.x) === Number(x) && toNumber(p.y) === Number(y));

  const isCondition = /^f'*\(x\) (=|<|>|\\neq) 0$/.test(statement);
  if (isCondition) return true;
  // A term on its own only names something, so it may hold no number to get wrong.
  if (!RELATION.test(statement)) return !/\d/.test(statement.replace(/x(_\d|\^[23])/g, ''));

  return ['+', '-'].every((sign) => {
    const branch = statement.replaceAll('\\pm', sign).replace(/_\{(\d),(\d)\}/, sign === '+' ? '_$1' : '_$2');
    const parts = branch.split(RELATION).map((part) => part.trim());
    return parts.every(
      (part, index) => index % 2 === 0 || linkHolds(parts[index - 1]!, part, parts[index + 1]!, scope),
    );
  });
}

/** Whatever a topic's text says about its example that the engine does not confirm. */
export function falseStatements(topic: string, text: string): string[] {
  const statements = [...text.matchAll(FORMULA)].flatMap(([, display, inline]) => statementsIn(display ?? inline!));
  const defined = (name: string): Analysis | null =>
    analysisOf(statements.find((each) => each.startsWith(`${name}(x) = `) && each.includes('^'))?.split('=')[1]);
  const [f, g] = [defined('f'), defined('g')];
  if (!f) return ['The example is no cubic.'];

  const isFalse = (statement: string): boolean => {
    try {
      const { letters, functions } = scopeOf(topic, f);
      return !holds(statement, f, { letters, functions: { ...functions, ...(g && functionsOf('g', g)) } });
    } catch {
      return true;
    }
  };
  const plots = [...text.matchAll(PLOT)].map(([, term]) => `f(x) = ${term}`);
  const prose = text
    .replace(FORMULA, '')
    .replace(PLOT, '')
    .replace(/^\d\. /gm, '');
  return [...[...statements, ...plots].filter(isFalse), ...(prose.match(/\d+/g) ?? [])];
}
