import { type Analysis, quickestMethod } from '@curve-sketch/core/analysis';
import { definitionOf, toText } from '@curve-sketch/core/formula';
import { pictureOf } from '@curve-sketch/core/plot';
import {
  CARDS,
  defaultInputs,
  EXTRAS,
  type Finding,
  findingsFor,
  type Section,
  type Step,
  type StepOptions,
  stepsFor,
} from '@curve-sketch/core/steps';
import { type Locale, translate } from '@curve-sketch/language/catalogue';
import { methodNames, say, sectionTitles, transcript } from '@curve-sketch/language/steps';
import { element, escaped } from '../markup';
import { pictureSvg } from '../plot';
import { findingBlock, formulaBlock, FULL_COLUMN, stepBlock } from './blocks';
import { type PrintDocument, printDocument } from './document';
import { messages } from './messages';

/** What a student takes along. */
export interface Report {
  readonly analysis: Analysis;
  /** The steps from the term as it was typed to its standard form. */
  readonly expansion: readonly Step[];
  readonly options: StepOptions;
  readonly locale: Locale;
  /** The student's own heading, or empty. */
  readonly label: string;
  readonly withSteps: boolean;
  readonly withExtras: boolean;
}

interface Chapter {
  readonly section?: Section;
  readonly title: string;
  readonly note?: string;
  readonly steps: readonly Step[];
  readonly findings: readonly Finding[];
}

const titleOf = ({ label, locale }: Report): string => label.trim() || translate(messages.analysis, locale.language);

const optionsOf = ({ analysis, options }: Report): StepOptions => ({ ...defaultInputs(analysis), ...options });

function chaptersOf(report: Report): Chapter[] {
  const { analysis, expansion, withSteps, withExtras } = report;
  const { language } = report.locale;
  const options = optionsOf(report);
  const method = translate(methodNames[options.method ?? quickestMethod(analysis)], language);
  const chapters = [...CARDS, ...(withExtras ? EXTRAS : [])].map((section): Chapter => {
    // A value table is its own result.
    const isWorked = withSteps || section === 'valueTable';
    return {
      section,
      title: translate(sectionTitles[section], language),
      note: section === 'zeros' && withSteps ? method : undefined,
      steps: isWorked ? stepsFor(section, analysis, options) : [],
      findings: isWorked ? [] : findingsFor(section, analysis, options),
    };
  });
  const opening = { title: translate(messages.expansion, language), steps: expansion, findings: [] };
  return withSteps && expansion.length > 0 ? [opening, ...chapters] : chapters;
}

const PICTURE_SIZES: Partial<Record<Section, { width: number; height: number }>> = {
  graph: { width: 640, height: 400 },
  monotonicity: { width: 440, height: 220 },
  curvature: { width: 440, height: 220 },
  inflectionTangent: { width: 440, height: 220 },
  tangent: { width: 440, height: 220 },
  interval: { width: 440, height: 220 },
};

function chapterBlock({ section, title, note, steps, findings }: Chapter, report: Report): string {
  const { analysis, locale } = report;
  const size = section && PICTURE_SIZES[section];
  const picture = size && pictureSvg(pictureOf(section, analysis, optionsOf(report)), { locale, ...size });
  const [first = '', ...rest] = [
    ...steps.map((step, index) => stepBlock(step, index, locale)),
    ...findings.map((finding) => findingBlock(finding, locale)),
    ...(picture ? [element('figure', {}, picture)] : []),
  ];
  const part = section === EXTRAS[0] ? element('h2', { class: 'part' }, translate(messages.more, locale.language)) : '';
  const heading = element('h2', {}, escaped(title), note ? element('small', {}, escaped(note)) : '');
  // Not every printer keeps a heading with what follows it unless the two share a block.
  return element('section', {}, element('div', { class: 'whole' }, part, heading, first), ...rest);
}

/** The whole analysis with its graph, for A4. */
export const reportDocument = (report: Report): PrintDocument =>
  printDocument(
    titleOf(report),
    report.locale.language,
    formulaBlock(definitionOf(report.analysis.cubic), report.locale, 'definition', FULL_COLUMN),
    ...chaptersOf(report).map((chapter) => chapterBlock(chapter, report)),
  );

/** The same as plain text. */
export function reportText(report: Report): string {
  const { analysis, locale } = report;
  const line = ({ say: label, claim }: Finding): string =>
    say(label, locale) + (claim ? `: ${toText(claim, locale)}` : '');
  const chapters = chaptersOf(report)
    .filter(({ steps, findings }) => steps.length + findings.length > 0)
    .map(({ title, note, steps, findings }) => {
      const heading = note ? `${title} (${note})` : title;
      const body = steps.length > 0 ? transcript(steps, locale) : findings.map(line).join('\n');
      return `${heading}\n${'-'.repeat(heading.length)}\n${body.trimEnd()}`;
    });
  return `${[`${titleOf(report)}\n${toText(definitionOf(analysis.cubic), locale)}`, ...chapters].join('\n\n')}\n`;
}
