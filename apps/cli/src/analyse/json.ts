import {
  analyse,
  type Analysis,
  METHODS,
  type NewtonRun,
  obstacleTo,
  type Point,
  runNewton,
  tangentAt,
} from '@curve-sketch/core/analysis';
import { cellText, hasExactForm, num, toTex, toText } from '@curve-sketch/core/formula';
import { type ParsedTerm } from '@curve-sketch/core/input';
import {
  decimalText,
  exactText,
  fractionText,
  isInteger,
  isQuadratic,
  isRational,
  type Real,
  toNumber,
  ZERO,
} from '@curve-sketch/core/number';
import { expansionSteps, type Step, stepsFor } from '@curve-sketch/core/steps';
import { type Locale, translate, usualLocale } from '@curve-sketch/language/catalogue';
import { obstacleReasons, say } from '@curve-sketch/language/steps';
import { type Request } from './request';

interface Value {
  readonly decimal: string;
  readonly exact: string | null;
}

function exactForm(real: Real): string | null {
  if (!isQuadratic(real) || !hasExactForm(real)) return null;
  return isRational(real) ? fractionText(real) : toText(num(real, 'fraction'), usualLocale('en')).replaceAll('−', '-');
}

function value(real: Real): Value {
  const exact = exactForm(real);
  return { decimal: exact !== null && isRational(real) && isInteger(real) ? exact : decimalText(real), exact };
}

const point = ({ x, y }: Point<Real>): Point<Value> => ({ x: value(x), y: value(y) });

const methodsJson = (analysis: Analysis, { language }: Locale): object =>
  Object.fromEntries(
    METHODS.map((method) => {
      const obstacle = obstacleTo(method, analysis);
      return [method, { applicable: !obstacle, reason: obstacle && translate(obstacleReasons[obstacle], language) }];
    }),
  );

const newtonJson = ({ outcome, cause, zero, iterations }: NewtonRun): object => ({
  outcome,
  cause,
  zero: zero && value(zero.x),
  iterations: iterations.map(({ n, x, fx, dfx }) => ({ n, x: toNumber(x), fx: toNumber(fx), dfx: toNumber(dfx) })),
});

const stepsJson = (steps: readonly Step[], locale: Locale): object[] =>
  steps.map((step, index) => ({
    index: index + 1,
    formula: toText(step.claim, locale),
    tex: toTex(step.claim, locale),
    explanation: say(step.say, locale),
    table: step.table?.rows.map((row) => row.map((cell) => cellText(cell, locale))),
  }));

function sectionsJson({ cubic, written }: ParsedTerm, analysis: Analysis, request: Request): object {
  const { sections, options, locale } = request;
  return {
    expansion: written ? stepsJson(expansionSteps(written, cubic), locale) : undefined,
    ...Object.fromEntries(
      sections.map((section) => [section, stepsJson(stepsFor(section, analysis, options), locale)]),
    ),
  };
}

/** One line of `--json`, as docs/command.md describes it. */
export function jsonReport(term: ParsedTerm, request: Request): object {
  const analysis = analyse(term.cubic);
  const { cubic, derivatives, saddle, inflection } = analysis;
  const { method, newtonStart = ZERO } = request.options;
  const tangent = tangentAt(analysis, inflection.x);
  return {
    coefficients: { a: exactText(cubic.a), b: exactText(cubic.b), c: exactText(cubic.c), d: exactText(cubic.d) },
    derivatives: { f1: derivatives.f1.map(value), f2: derivatives.f2.map(value), f3: value(derivatives.f3) },
    symmetry: analysis.symmetry,
    zeros: analysis.zeros.map(({ x, multiplicity }) => ({ x: value(x), multiplicity })),
    limits: analysis.limits,
    extrema: analysis.extrema.map(({ x, y, kind }) => ({ x: value(x), y: value(y), kind })),
    saddle: saddle && point(saddle),
    inflection: point(inflection),
    yIntercept: value(cubic.d),
    inflectionTangent: { slope: value(tangent.slope), intercept: value(tangent.intercept) },
    methods: methodsJson(analysis, request.locale),
    newton: method === 'newton' ? newtonJson(runNewton(analysis, newtonStart)) : undefined,
    steps: request.withSteps ? sectionsJson(term, analysis, request) : undefined,
  };
}
