import { analyse, METHODS, suggestStarts } from '@curve-sketch/core/analysis';
import { toTex, toText } from '@curve-sketch/core/formula';
import { parseAnswer, type ParsedTerm, parseTerm, termText } from '@curve-sketch/core/input';
import { decimalText, fractionText, toNumber } from '@curve-sketch/core/number';
import {
  CARDS,
  expansionSteps,
  EXTRAS,
  findingsFor,
  type SchoolOptions,
  type Step,
  stepsFor,
} from '@curve-sketch/core/steps';
import { type Language, LANGUAGES, usualLocale } from '@curve-sketch/language/catalogue';
import { toSpeech } from '@curve-sketch/language/notation';
import { refusalText } from '@curve-sketch/language/refusals';
import { say, transcript } from '@curve-sketch/language/steps';
import { answersOf } from '../../packages/core/test/answers';

export interface Input {
  readonly cubics: readonly string[];
  readonly typed: readonly string[];
  readonly worked: readonly string[];
}

const SCHOOLS: Record<Language, SchoolOptions> = {
  de: { quadratic: 'pq', division: 'long', extremumTest: 'signChange' },
  en: { quadratic: 'abc', division: 'horner', extremumTest: 'secondDerivative' },
};

function parsed(text: string): ParsedTerm {
  const result = parseTerm(text);
  if (!result.ok) throw new Error(`${text} is refused as ${result.refusal.code}`);
  return result.value;
}

function results(text: string) {
  const analysis = analyse(parsed(text).cubic);
  return { answers: answersOf(analysis), drawn: analysis.zeros.map(({ x }) => toNumber(x)) };
}

function readings(text: string): string[] {
  const [term, answer] = [parseTerm(text), parseAnswer(text)];
  return [
    term.ok ? termText(term.value.cubic) : refusalText(term.refusal, usualLocale('de')),
    answer.ok ? decimalText(answer.value, 20) : refusalText(answer.refusal, usualLocale('en')),
  ];
}

function working(text: string, language: Language): string[] {
  const { cubic, written } = parsed(text);
  const analysis = analyse(cubic);
  const [locale, options] = [usualLocale(language), SCHOOLS[language]];
  const sections = [...CARDS, ...EXTRAS];
  const scripts: Step[][] = [
    written ? expansionSteps(written, cubic) : [],
    ...sections.filter((section) => section !== 'zeros').map((section) => stepsFor(section, analysis, options)),
    ...METHODS.map((method) => stepsFor('zeros', analysis, { ...options, method })),
  ];
  return [
    ...scripts.map((steps) => transcript(steps, locale)),
    ...scripts.flat().flatMap(({ claim }) => [toTex(claim, locale), toSpeech(claim, locale)]),
    ...sections
      .flatMap((section) => findingsFor(section, analysis, options))
      .flatMap(({ say: label, claim }) => [say(label, locale), claim ? toText(claim, locale) : '']),
    ...suggestStarts(analysis).map(({ start }) => fractionText(start)),
  ];
}

/** Runs unchanged in Node and in Hermes. */
export default function program({ cubics, typed, worked }: Input) {
  return {
    results: cubics.map(results),
    readings: typed.map(readings),
    workings: worked.flatMap((text) => LANGUAGES.map((language) => working(text, language))),
  };
}
