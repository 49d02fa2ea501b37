import { LANGUAGES } from '@curve-sketch/language/catalogue';
import { type Topic } from '../../documents';
import { curvature } from './curvature';
import { derivatives } from './derivatives';
import { division } from './division';
import { extrema } from './extrema';
import { factoring } from './factoring';
import { formula } from './formula';
import { graph } from './graph';
import { horner } from './horner';
import { infinity } from './infinity';
import { inflection } from './inflection';
import { mistakes } from './mistakes';
import { monotonicity } from './monotonicity';
import { newton } from './newton';
import { symmetry } from './symmetry';
import { tangent } from './tangent';
import { zeros } from './zeros';

const readingOrder = [
  derivatives,
  symmetry,
  zeros,
  factoring,
  horner,
  division,
  formula,
  newton,
  infinity,
  extrema,
  inflection,
  graph,
  monotonicity,
  curvature,
  tangent,
  mistakes,
];

export const starterTopics: Topic[] = LANGUAGES.flatMap((language) =>
  readingOrder.map(({ name, explains, hasClip, [language]: { title, text } }, index) => ({
    id: `${name}-${language}`,
    title,
    textMarkdown: text,
    videoUrl: hasClip ? `videos/${name}-${language}.mp4` : null,
    order: index + 1,
    language,
    ...(explains && { explains }),
  })),
);
