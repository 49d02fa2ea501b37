import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { type Inline, parseMarkdown } from '../src/markdown';

const text = (value: string): Inline => ({ kind: 'text', text: value });
const formula = (tex: string) => ({ kind: 'formula', tex }) as const;
const paragraph = (...content: Inline[]) => ({ kind: 'paragraph', content }) as const;

describe('Markdown', () => {
  it.each([
    ['a $x_1 * x_2$ b', [paragraph(text('a '), formula('x_1 * x_2'), text(' b'))]],
    ['*$a*b$*', [paragraph({ kind: 'emphasis', content: [formula('a*b')] })]],
    ['$5 or $6', [paragraph(text('$5 or $6'))]],
    ['`$x$`', [paragraph({ kind: 'code', text: '$x$' })]],
    ['a\n$$\nx\n- 1\n$$\nb', [paragraph(text('a')), formula('x\n- 1'), paragraph(text('b'))]],
    ['a $$x$$ b', [paragraph(text('a ')), formula('x'), paragraph(text(' b'))]],
    ['a\r\nb', [paragraph(text('a b'))]],
    ['## $f$', [{ kind: 'heading', level: 2, content: [formula('f')] }]],
    ['3. a\n4. b', [{ kind: 'list', start: 3, items: [[paragraph(text('a'))], [paragraph(text('b'))]] }]],
    ['> a', [{ kind: 'quote', blocks: [paragraph(text('a'))] }]],
    ['```plot\nx^3 - x\n```', [{ kind: 'plot', term: 'x^3 - x' }]],
    ['|$x$|\n|-|\n|1|', [{ kind: 'table', head: [[formula('x')]], rows: [[[text('1')]]] }]],
  ])('reads %j', (source, blocks) => {
    expect(parseMarkdown(source)).toEqual(blocks);
  });

  it.each(['<script>alert(1)</script>', 'a <b onclick="x">b</b> & c', '<!-- note -->'])('keeps %s as text', (html) => {
    expect(parseMarkdown(html)).toEqual([paragraph(text(html))]);
  });

  it('links only to http and https', () => {
    expect(parseMarkdown('[a](https://example.org)')).toEqual([
      paragraph({ kind: 'link', href: 'https://example.org', content: [text('a')] }),
    ]);
    for (const href of ['javascript:alert(1)', 'data:text/html,x', 'tel:1', '//example.org', '/console']) {
      expect(parseMarkdown(`[a](${href})`)).toEqual([paragraph(text('a'))]);
    }
  });

  it('keeps only the description of an image', () => {
    expect(parseMarkdown('![a graph](https://example.org/a.png)')).toEqual([paragraph(text('a graph'))]);
  });

  it('reads any mix of marks without failing', async () => {
    const mark = fc.constantFrom('$', '$$', '\\', '*', '_', '\n', '- ', '> ', '`', '[', '](', ')', '|', '<', 'x', ' ');
    await fc.assert(
      fc.property(fc.array(mark, { maxLength: 40, size: 'max' }), (marks) => {
        expect(JSON.stringify(parseMarkdown(`Start\n\n${marks.join('')}`))).toContain('Start');
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
