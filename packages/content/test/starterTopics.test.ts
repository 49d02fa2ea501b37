import { METHODS } from '@curve-sketch/core/analysis';
import { parseTerm } from '@curve-sketch/core/input';
import { CARDS } from '@curve-sketch/core/steps';
import { LANGUAGES } from '@curve-sketch/language/catalogue';
import { EM, setInline, setLines } from '@curve-sketch/typeset/drawing';
import { drawAuthorTex } from '@curve-sketch/typeset/formula';
import { parseMarkdown } from '@curve-sketch/typeset/markdown';
import { describe, expect, test } from 'vitest';
import { readDocument } from '../src/documents';
import { starterTopics } from '../src/starter/topics';
import { falseStatements } from './topics/falseStatements';

/** A 320 px screen less its margins, in the 20 px of a formula line. */
const NARROW_COLUMN = (288 / 20) * EM;

/** A number that is not part of a name, such as x₁, ∛ or a lone x³, and does not count the items of a list. */
const NUMBER = /_\d|\[3\]|_\{[^}]*\}|\$x\^\d\$|^\d\. |(\d+)/gm;

function* withOneNumberChanged(text: string): Generator<{ changed: string; place: string }> {
  for (const { 1: digits, index } of text.matchAll(NUMBER)) {
    if (digits === undefined) continue;
    const [before, after] = [text.slice(0, index), text.slice(index + digits.length)];
    const other = Number(digits) + 1;
    yield {
      changed: before + other + after,
      place: `${before.slice(-20)}[${digits} → ${other}]${after.slice(0, 20)}`.replace(/\s+/g, ' '),
    };
  }
}

test('the starter topics are a valid document', () => {
  expect(readDocument('explanations_v', starterTopics)).toMatchObject({ ok: true, dropped: 0 });
});

test.each(LANGUAGES)('every card and every method has a topic in %s', (language) => {
  const topics = starterTopics.filter((topic) => topic.language === language);
  expect(topics.length).toBeGreaterThanOrEqual(12);
  expect(topics.map(({ explains }) => explains)).toEqual(expect.arrayContaining([...CARDS, ...METHODS]));
});

describe.each(starterTopics)('$id', ({ id, textMarkdown: text }) => {
  const name = id.replace(/-\w+$/, '');

  test('agrees with the engine', () => {
    expect(falseStatements(name, text)).toEqual([]);
  });

  test('would not agree with any one number changed', () => {
    const variants = [...withOneNumberChanged(text)];
    const unnoticed = variants.filter(({ changed }) => falseStatements(name, changed).length === 0);
    expect(variants.length).toBeGreaterThan(5);
    expect(unnoticed.map(({ place }) => place)).toEqual([]);
  });

  test('typesets, and fits a narrow phone', () => {
    const tooWide = [...text.matchAll(/(\$\$?)([^$]+)\1/g)].filter(([, marks, tex]) => {
      const display = marks === '$$';
      const drawn = drawAuthorTex(tex!, display);
      expect(drawn, tex).not.toBeNull();
      return (display ? setLines([drawn!.row], NARROW_COLUMN) : setInline(drawn!.row)).width > NARROW_COLUMN;
    });
    expect(tooWide.map(([formula]) => formula)).toEqual([]);

    const blocks = parseMarkdown(text);
    expect(JSON.stringify(blocks)).not.toMatch(/\$|~~~|\*\*/);
    for (const block of blocks) if (block.kind === 'plot') expect(parseTerm(block.term).ok).toBe(true);
  });
});
