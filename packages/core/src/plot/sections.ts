import { polynomialOf, valueAt } from '../algebra';
import {
  type Analysis,
  curvature,
  extremesOn,
  monotonicity,
  normalAt,
  type Point,
  runNewton,
  type Stretch,
  tangentAt,
} from '../analysis';
import { type IntervalClaim } from '../formula';
import { type Rational, type Real, toNumber, ZERO } from '../number';
import { type Section, type StepOptions } from '../steps';
import { newtonOverlays } from './newton';
import { type Overlay, type Picture, wholePicture } from './picture';
import { merged, type PlotPoint, plotPoint, type Role } from './points';
import { automaticRange, withHeadroom } from './ranges';
import { STROKES } from './shapes';
import { rangeOver, spanOf, widened } from './viewport';

const drawn = ({ x, y }: Point<Real>): Point<number> => ({ x: toNumber(x), y: toNumber(y) });

/** The picture's points in only some of their roles. */
const only = ({ points }: Picture, ...names: Role['name'][]): PlotPoint[] =>
  points
    .map((point) => ({ ...point, roles: point.roles.filter(({ name }) => names.includes(name)) }))
    .filter(({ roles }) => roles.length > 0);

const stretchOverlay = ({ from, to, property }: Stretch<IntervalClaim['property']>): Overlay => ({
  kind: 'stretch',
  range: { from: from ? toNumber(from) : -Infinity, to: to ? toNumber(to) : Infinity },
  property,
});

function tangentOverlay(analysis: Analysis, x: Rational): Overlay {
  const { through, slope } = tangentAt(analysis, x);
  return { kind: 'line', through: drawn(through), slope: toNumber(slope), stroke: STROKES.aid, name: 't' };
}

function tangentAndNormal(whole: Picture, x: Rational): Partial<Picture> {
  const { analysis } = whole;
  const point = plotPoint(tangentAt(analysis, x).through, { name: 'onGraph' });
  const normal = normalAt(analysis, x);
  const slope = normal ? toNumber(normal.slope) : Infinity;
  return {
    points: [point],
    overlays: [
      tangentOverlay(analysis, x),
      { kind: 'line', through: point, slope, stroke: { ...STROKES.aid, dash: [12, 4] }, name: 'n' },
    ],
    range: { x: widened(rangeOver([point.x]), 4), y: whole.range.y },
    trueAnglesAt: point,
  };
}

function rangeShowing({ points }: Picture, shown: readonly Point<number>[]): Picture['range'] {
  const x = rangeOver(shown.map((point) => point.x));
  const between = points.filter((point) => point.x > x.from && point.x < x.to);
  const y = rangeOver([0, ...[...shown, ...between].map((point) => point.y)]);
  return { x: widened(x, spanOf(x) / 5 || 1), y: spanOf(y) > 0 ? withHeadroom(y) : widened(y, 1) };
}

function tablePoints(whole: Picture, { from, to, step }: NonNullable<StepOptions['table']>): Partial<Picture> {
  const dots: Point<number>[] = [];
  for (let x = from; x.lte(to); x = x.add(step)) {
    dots.push(drawn({ x, y: valueAt(polynomialOf(whole.analysis.cubic), x) }));
  }
  return { points: [], overlays: dots.map((at) => ({ kind: 'dot', at })), range: rangeShowing(whole, dots) };
}

function intervalExtremes(whole: Picture, { from, to }: NonNullable<StepOptions['interval']>): Partial<Picture> {
  const { candidates, greatest, least } = extremesOn(whole.analysis, from, to);
  return {
    points: merged([
      ...greatest.map((point) => plotPoint(point, { name: 'greatest' })),
      ...least.map((point) => plotPoint(point, { name: 'least' })),
    ]),
    overlays: [
      { kind: 'stretch', range: { from: toNumber(from), to: toNumber(to) } },
      ...candidates.map((point): Overlay => ({ kind: 'dot', at: drawn(point) })),
    ],
    range: rangeShowing(whole, candidates.map(drawn)),
  };
}

/** Two points that the half turn about the inflection point carries into each other. */
function mirroredPair({ analysis, curves, range }: Picture): Overlay[] {
  const centre = drawn(analysis.inflection);
  const [extremum] = analysis.extrema.map(drawn);
  const reach = extremum && centre.x - extremum.x > spanOf(range.x) / 20 ? centre.x - extremum.x : 1;
  const from = { x: centre.x - reach, y: curves.f.at(centre.x - reach) };
  const to = { x: centre.x + reach, y: curves.f.at(centre.x + reach) };
  return [
    { kind: 'segment', from, to, stroke: STROKES.guide },
    { kind: 'dot', at: from, name: 'P' },
    { kind: 'dot', at: to, name: 'P′' },
  ];
}

function changesFor(section: Section, whole: Picture, options: Partial<StepOptions>): Partial<Picture> {
  const { analysis } = whole;
  const centre = only(whole, 'inflection', 'saddle');
  switch (section) {
    case 'graph':
      return {};
    case 'derivatives':
      return { points: [], shown: ['f', 'f1', 'f2'] };
    case 'symmetry':
      return { points: centre, overlays: mirroredPair(whole) };
    case 'zeros': {
      const run = options.method === 'newton' ? runNewton(analysis, options.newtonStart ?? ZERO) : null;
      return { points: only(whole, 'zero'), overlays: run ? newtonOverlays(run, 2) : [] };
    }
    case 'infinity':
    case 'domain':
      return { points: [] };
    case 'extrema':
      return { points: only(whole, 'max', 'min', 'saddle') };
    case 'inflection':
      return { points: centre };
    case 'yIntercept': {
      const point = plotPoint({ x: ZERO, y: analysis.cubic.d }, { name: 'yIntercept' });
      return { points: [point], range: automaticRange(whole.curves.f, [...whole.points, point]) };
    }
    case 'monotonicity':
      return { points: only(whole, 'max', 'min', 'saddle'), overlays: monotonicity(analysis).map(stretchOverlay) };
    case 'curvature':
      return { points: centre, overlays: curvature(analysis).map(stretchOverlay) };
    case 'inflectionTangent':
      return { points: centre, overlays: [tangentOverlay(analysis, analysis.inflection.x)] };
    case 'tangent':
      return options.tangentAt ? tangentAndNormal(whole, options.tangentAt) : {};
    case 'valueTable':
      return options.table ? tablePoints(whole, options.table) : {};
    case 'interval':
      return options.interval ? intervalExtremes(whole, options.interval) : {};
  }
}

/** The graph with what one section of the analysis is about. */
export function pictureOf(section: Section, analysis: Analysis, options: Partial<StepOptions> = {}): Picture {
  const whole = wholePicture(analysis);
  return { ...whole, ...changesFor(section, whole, options) };
}
