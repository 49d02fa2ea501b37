import { parseTerm } from '@curve-sketch/core/input';
import { type Language, usualLocale } from '@curve-sketch/language/catalogue';
import { refusalText } from '@curve-sketch/language/refusals';
import { plotSvg } from '@curve-sketch/typeset/plot';
import { memo, type ReactNode, useSyncExternalStore } from 'react';
import { useLocale } from './language';

const darkScheme = matchMedia('(prefers-color-scheme: dark)');

function onSchemeChange(listener: () => void): () => void {
  darkScheme.addEventListener('change', listener);
  return () => darkScheme.removeEventListener('change', listener);
}

/** `language` is the topic's. A term that is no cubic is explained in the author's own. */
export const Plot = memo(function Plot({ term, language }: { term: string; language: Language }): ReactNode {
  const ownLocale = useLocale();
  const scheme = useSyncExternalStore(onSchemeChange, () => (darkScheme.matches ? 'dark' : 'light'));
  const parsed = parseTerm(term);
  if (!parsed.ok) {
    return (
      <p className="broken" lang={ownLocale.language}>
        <code>{term}</code> {refusalText(parsed.refusal, ownLocale)}
      </p>
    );
  }
  const markup = plotSvg(parsed.value.cubic, { locale: usualLocale(language), width: 358, height: 240, scheme });
  return <div className="plot" dangerouslySetInnerHTML={{ __html: markup }} />;
});
