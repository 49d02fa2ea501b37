import { type Claim, type Expr, toTexRows, toText } from '@curve-sketch/core/formula';
import { toSpeech } from '@curve-sketch/language/notation';
import { EM, setLines } from '@curve-sketch/typeset/drawing';
import { drawRows, svgMarkup } from '@curve-sketch/typeset/formula';
import { type ReactNode } from 'react';
import { useLocale } from './language';

const WIDTH_IN_EM = 20;

export function Formula({ claim }: { claim: Claim | Expr }): ReactNode {
  const locale = useLocale();
  const drawing = setLines(drawRows(toTexRows(claim, locale)), WIDTH_IN_EM * EM);
  return (
    <span
      className="formula"
      data-formula={toText(claim, locale)}
      dangerouslySetInnerHTML={{ __html: svgMarkup(drawing, toSpeech(claim, locale)) }}
    />
  );
}
