import { analyse, type Analysis, obstacleTo, quickestMethod } from '@curve-sketch/core/analysis';
import { definitionOf, toText } from '@curve-sketch/core/formula';
import { type ParsedTerm } from '@curve-sketch/core/input';
import { expansionSteps, type Finding, findingsFor, type Section, type Step, stepsFor } from '@curve-sketch/core/steps';
import { type Locale, translate } from '@curve-sketch/language/catalogue';
import { methodNames, obstacleReasons, say, sectionTitles, transcript } from '@curve-sketch/language/steps';
import { messages } from './messages';
import { type Request } from './request';

const headed = (title: string, ...parts: readonly string[]): string =>
  `${title}\n${'─'.repeat(title.length)}\n${parts
    .filter(Boolean)
    .map((part) => part.trimEnd())
    .join('\n\n')}`;

const findingsText = (findings: readonly Finding[], locale: Locale): string =>
  findings.map(({ say: label, claim }) => say(label, locale) + (claim ? `: ${toText(claim, locale)}` : '')).join('\n');

/** Newton's table and outcome are a result, and so are shown without the steps too. */
const isNewtonResult = ({ table, isResult }: Step): boolean => table !== undefined || isResult === true;

function zerosText(analysis: Analysis, { options, locale, withSteps }: Request): string {
  const { language } = locale;
  const asked = options.method ?? quickestMethod(analysis);
  const obstacle = obstacleTo(asked, analysis);
  const method = obstacle ? quickestMethod(analysis) : asked;
  const steps = withSteps || method === 'newton' ? stepsFor('zeros', analysis, { ...options, method }) : [];
  const notice =
    obstacle &&
    translate(messages.unavailable, language, {
      method: translate(methodNames[asked], language),
      reason: translate(obstacleReasons[obstacle], language),
    });
  const title = translate(sectionTitles.zeros, language);
  return headed(
    steps.length > 0 ? `${title} (${translate(methodNames[method], language)})` : title,
    findingsText(findingsFor('zeros', analysis, options), locale),
    notice ?? '',
    transcript(withSteps ? steps : steps.filter(isNewtonResult), locale),
  );
}

function sectionText(section: Section, analysis: Analysis, request: Request): string {
  if (section === 'zeros') return zerosText(analysis, request);
  const { options, locale, withSteps } = request;
  const steps = withSteps || section === 'valueTable' ? stepsFor(section, analysis, options) : [];
  return headed(
    translate(sectionTitles[section], locale.language),
    findingsText(findingsFor(section, analysis, options), locale),
    transcript(withSteps ? steps : steps.filter(({ table }) => table), locale),
  );
}

/** The function, then for each section its result and the steps that lead there. */
export function textReport({ cubic, written }: ParsedTerm, request: Request): string {
  const { locale, withSteps, sections } = request;
  const analysis = analyse(cubic);
  const expansion = written && withSteps ? expansionSteps(written, cubic) : [];
  return [
    toText(definitionOf(cubic), locale),
    ...(expansion.length > 0
      ? [headed(translate(messages.expansion, locale.language), transcript(expansion, locale))]
      : []),
    ...sections.map((section) => sectionText(section, analysis, request)),
  ].join('\n\n');
}
