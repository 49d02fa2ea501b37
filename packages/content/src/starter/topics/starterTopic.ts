import { type Language } from '@curve-sketch/language/catalogue';
import { type Subject } from '../../documents';

/** One topic in every language. Texts are `String.raw`, so that TeX reads as it does in the console. */
export interface StarterTopic extends Readonly<Record<Language, { readonly title: string; readonly text: string }>> {
  readonly name: string;
  readonly explains?: Subject;
  /** Whether `clips/` holds a `NAME-LANGUAGE.mp4` for it. */
  readonly hasClip?: boolean;
}
