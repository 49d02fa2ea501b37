import { readFileSync } from 'node:fs';
import { type CoefficientName, type Cubic, cubicOf } from '../src/algebra';
import { rationalFromText } from '../src/number';

/** Clean ASCII such as `-0.5` or `1/3`. */
export type CoefficientTexts = Readonly<Record<CoefficientName, string>>;

export interface ReferencePoint {
  readonly x: string;
  readonly y: string;
}

/** A cubic and its answers, rounded to four decimals. */
export interface ReferenceCubic extends CoefficientTexts {
  readonly family: string;
  readonly symmetry: 'originPoint' | 'pointAboutInflection';
  readonly zeros: readonly { readonly x: string; readonly multiplicity: 1 | 2 | 3 }[];
  readonly hasRationalZero: boolean;
  readonly extrema: readonly (ReferencePoint & { readonly kind: 'max' | 'min' })[];
  readonly saddle: ReferencePoint | null;
  readonly inflection: ReferencePoint;
}

/** The answers as their source prints them. */
export interface PublishedAnswers {
  readonly zeros?: readonly string[];
  readonly rational_zeros?: readonly string[];
  readonly zero_brackets?: readonly (readonly [string, string])[];
  readonly quotient?: string;
  readonly stationary?: readonly string[];
  readonly extrema?: readonly { readonly kind: 'max' | 'min'; readonly x: string; readonly y?: string }[];
  readonly inflection?: { readonly x: string; readonly y?: string };
  readonly inflection_tangent?: string;
  readonly y_intercept?: string;
  readonly values?: Readonly<Record<string, string>>;
  readonly monotonicity?: string;
  readonly concavity?: string;
  readonly limits?: readonly [string, string];
  readonly newton?: readonly { readonly start: string; readonly iterates: readonly string[]; readonly cycles?: true }[];
  readonly absolute?: Readonly<Record<string, { readonly max: string; readonly min: string }>>;
}

export interface PublishedCase extends CoefficientTexts {
  readonly source: string;
  readonly typed: string;
  readonly published: PublishedAnswers;
}

const read = (name: string): string => readFileSync(new URL(`../../../reference/${name}`, import.meta.url), 'utf8');

const readLines = (name: string): readonly ReferenceCubic[] =>
  read(name)
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

/** 100 cubics in each of 12 families. */
export const familyCubics = readLines('cubics.jsonl');
export const hardCubics = readLines('hard-cubics.jsonl');
export const referenceCubics: readonly ReferenceCubic[] = [...familyCubics, ...hardCubics];
/** One of them has a coefficient beyond ±1000. */
export const publishedCases: readonly PublishedCase[] = JSON.parse(read('published.json'));

/** The first `count` cubics of each family, and so all the hard ones, for tests that cannot afford them all. */
export function sampleCubics(count: number): ReferenceCubic[] {
  const seen = new Map<string, number>();
  return referenceCubics.filter(({ family }) => {
    const position = seen.get(family) ?? 0;
    seen.set(family, position + 1);
    return position < count;
  });
}

/** Without the parser, so that a fault there cannot hide one elsewhere. */
export const cubicFrom = ({ a, b, c, d }: CoefficientTexts): Cubic =>
  cubicOf(
    rationalFromText(a),
    rationalFromText(b),
    rationalFromText(c),
    rationalFromText(d),
    [a, b, c, d].some((text) => text.includes('/')) ? 'fraction' : undefined,
  );

/** A term that the parser accepts, also good as a test's name. */
export const termFrom = ({ a, b, c, d }: CoefficientTexts): string =>
  `${a}x^3 + ${b}x^2 + ${c}x + ${d}`.replaceAll('+ -', '- ');
