import { type Step } from '@curve-sketch/core/steps';
import { type Locale } from '@curve-sketch/language/catalogue';
import { toSpeech } from '@curve-sketch/language/notation';
import { say } from '@curve-sketch/language/steps';

export const spokenStep = (step: Step, locale: Locale): string =>
  `${toSpeech(step.claim, locale)}. ${say(step.say, locale)}`;
