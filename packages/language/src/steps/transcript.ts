import { cellText, type Table, toTextRows } from '@curve-sketch/core/formula';
import type { Finding, Step } from '@curve-sketch/core/steps';
import { type Locale } from '../catalogue';
import { say } from './say';

const INDENT = '    ';

/** Right-aligned columns, for a fixed-width font. */
export function tableLines({ kind, rows, ruledRows }: Table, locale: Locale): string[] {
  const texts = rows.map((row) => row.map((cell) => cellText(cell, locale)));
  const widthOf = (column: number): number => Math.max(...texts.map((row) => row[column]?.length ?? 0));
  const widths = (texts[0] ?? []).map((_, column) => widthOf(column));
  const gap = kind === 'division' ? ' ' : '   ';
  return texts.flatMap((row, index) => {
    const line = row.map((text, column) => text.padStart(widths[column] ?? 0)).join(gap);
    return ruledRows.includes(index) ? ['─'.repeat(line.length), line.trimEnd()] : [line.trimEnd()];
  });
}

/** Numbered steps as plain text: each sentence, then its formula and table. */
export const transcript = (steps: readonly Step[], locale: Locale): string =>
  steps
    .flatMap((step, index) => [
      `${index + 1}.`.padEnd(INDENT.length) + say(step.say, locale),
      ...[...toTextRows(step.claim, locale), ...(step.table ? tableLines(step.table, locale) : [])].map(
        (line) => INDENT + line,
      ),
    ])
    .join('\n');

/** One line of a section's result, such as `Maximum: (−1, 2)`. */
export const findingText = (finding: Finding, locale: Locale): string =>
  say(finding.say, locale) + (finding.claim ? `: ${toTextRows(finding.claim, locale).join('; ')}` : '');
