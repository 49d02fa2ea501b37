import { analyse, METHODS, obstacleTo, suggestStarts } from '../src/analysis';
import { rational } from '../src/number';
import {
  CARDS,
  defaultInputs,
  EXTRAS,
  findingsFor,
  type Finding,
  type SchoolOptions,
  type Section,
  shortcutSteps,
  type Step,
  type StepOptions,
  stepsFor,
} from '../src/steps';
import { type CoefficientTexts, cubicFrom } from './reference';

/** The lines of one screen, and the options that a reader of them knows. */
export interface Working<Line = Step> {
  readonly name: string;
  readonly options: StepOptions;
  readonly lines: readonly Line[];
}

const SCHOOLS: readonly SchoolOptions[] = (['pq', 'abc'] as const).flatMap((quadratic) =>
  (['horner', 'long'] as const).flatMap((division) =>
    (['secondDerivative', 'signChange'] as const).map((extremumTest) => ({ quadratic, division, extremumTest })),
  ),
);

const OWN_INPUTS = {
  tangentAt: rational(-7, 3),
  table: { from: rational(-1, 2), to: rational(7, 5), step: rational(3, 4) },
  interval: { from: rational(-3, 2), to: rational(2) },
};
const INPUT_OF = { tangent: 'tangentAt', valueTable: 'table', interval: 'interval' } as const;

/** Each way to ask for a section. */
function variantsOf(section: Section, texts: CoefficientTexts): Partial<StepOptions>[] {
  const analysis = analyse(cubicFrom(texts));
  if (section === 'zeros') {
    const methods = METHODS.filter((method) => obstacleTo(method, analysis) === null).map((method) => ({ method }));
    const starts = [suggestStarts(analysis)[0]?.start ?? rational(-7, 3)];
    return [...methods, ...starts.map((newtonStart) => ({ method: 'newton' as const, newtonStart }))];
  }
  if (!(section in INPUT_OF)) return [{}];
  const input = INPUT_OF[section as keyof typeof INPUT_OF];
  return [defaultInputs(analysis), OWN_INPUTS].map((inputs) => ({ [input]: inputs[input] }));
}

/** Runs a script under every combination of the school options that it turns out to read. */
function underEverySchool(
  name: string,
  variant: Partial<StepOptions>,
  script: (options: StepOptions) => Step[],
): Working[] {
  const done: { read: Set<string | symbol>; working: Working }[] = [];
  for (const school of SCHOOLS) {
    const options: StepOptions = { ...school, ...variant };
    const isRepeat = done.some(({ read, working }) =>
      [...read].every((key) => Reflect.get(working.options, key) === Reflect.get(options, key)),
    );
    if (isRepeat) continue;
    const read = new Set<string | symbol>();
    const lines = script(new Proxy(options, { get: (target, key) => (read.add(key), Reflect.get(target, key)) }));
    done.push({
      read,
      working: {
        name: [name, ...Object.values(variant).filter((value) => typeof value === 'string')].join(' '),
        options,
        lines,
      },
    });
  }
  return done.map(({ working }) => working);
}

/** Every section, by every method, under every combination of the school options. */
export function workingsOf(texts: CoefficientTexts): Working[] {
  const analysis = analyse(cubicFrom(texts));
  const sections = [...CARDS, ...EXTRAS].flatMap((section) =>
    variantsOf(section, texts).flatMap((variant) =>
      underEverySchool(section, variant, (options) => stepsFor(section, analysis, options)),
    ),
  );
  const shortcuts = underEverySchool('shortcut', {}, (options) => shortcutSteps(analysis, options));
  return [...sections, ...shortcuts.filter(({ lines }) => lines.length > 0)];
}

/** The results on every card. */
export function findingsOf(texts: CoefficientTexts): Working<Finding>[] {
  const analysis = analyse(cubicFrom(texts));
  return [...CARDS, ...EXTRAS].flatMap((section) =>
    (section === 'zeros' ? [{}] : variantsOf(section, texts)).map((variant) => {
      const options = { ...SCHOOLS[0]!, ...variant };
      return { name: `${section} card`, options, lines: findingsFor(section, analysis, options) };
    }),
  );
}
