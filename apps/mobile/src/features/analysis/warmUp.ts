import { type Analysis, METHODS, obstacleTo } from '@curve-sketch/core/analysis';
import { cellTex, toTexRows } from '@curve-sketch/core/formula';
import { CARDS, EXTRAS, findingsFor, type SchoolOptions, type Step, stepsFor } from '@curve-sketch/core/steps';
import { type Locale } from '@curve-sketch/language/catalogue';
import { loadTypesetter } from '../../ui/formula/typesetter';
import { idle } from '../../ui/idle';

/** A slice of work is short enough not to hold up a key or a frame. */
const SLICE_MS = 6;

const piecesOf = (steps: readonly Partial<Pick<Step, 'claim' | 'table'>>[], locale: Locale): string[] =>
  steps.flatMap(({ claim, table }) => [
    ...(claim ? toTexRows(claim, locale).flat(2) : []),
    ...(table?.rows.slice(0, 8).flat() ?? []).map((cell) => cellTex(cell, locale)),
  ]);

/** In the order in which a student is likely to meet them. */
function* piecesAhead(analysis: Analysis, options: SchoolOptions, locale: Locale): Generator<string> {
  for (const card of CARDS) yield* piecesOf(findingsFor(card, analysis, options), locale);
  for (const card of CARDS) yield* piecesOf(stepsFor(card, analysis, options), locale);
  for (const method of METHODS) {
    if (!obstacleTo(method, analysis)) yield* piecesOf(stepsFor('zeros', analysis, { ...options, method }), locale);
  }
  for (const extra of EXTRAS) yield* piecesOf(stepsFor(extra, analysis, options), locale);
}

/** Typesets the functions' steps while nothing else happens, so that a tap finds them cached. Returns how to stop. */
export function warmUp(analyses: readonly Analysis[], options: SchoolOptions, locale: Locale): () => void {
  let isStopped = false;
  async function run(): Promise<void> {
    const { drawPiece } = await loadTypesetter();
    let sliceEnd = 0;
    await idle();
    for (const analysis of analyses) {
      for (const piece of piecesAhead(analysis, options, locale)) {
        if (performance.now() > sliceEnd) {
          await idle();
          sliceEnd = performance.now() + SLICE_MS;
        }
        if (isStopped) return;
        drawPiece(piece);
      }
    }
  }
  // Whatever fails here fails again, and is reported, when the student opens it.
  run().catch(() => undefined);
  return () => {
    isStopped = true;
  };
}
