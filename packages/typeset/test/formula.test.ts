import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { type Drawing, EM, pathOf } from '../src/drawing';
import { AUTHOR_TEX_LIMITS, drawAuthorTex, drawPiece, drawRows, svgMarkup, texToSvg } from '../src/formula';
import { drawDirectly } from '../src/formula/pieces';

const glyphOutlines = ({ shapes }: Drawing): string[] =>
  shapes.map(({ outline }) => outline).filter((outline) => outline.startsWith('m'));

describe('a piece', () => {
  it('has the metrics of the TeX font', () => {
    expect(drawPiece('123').width).toBe(1.5 * EM);
    expect(drawPiece('x').depth).toBeLessThan(0.05 * EM);
    expect(drawPiece('\\frac{1}{2}').depth).toBeGreaterThan(0.6 * EM);
  });

  it('draws a fraction as two glyphs with a bar between them', () => {
    const [top, bottom, bar] = drawPiece('\\frac{1}{2}').shapes;
    expect(bar!.outline).toMatch(/^h\d+v60h-\d+z$/);
    expect(top!.y).toBeLessThan(bar!.y);
    expect(bar!.y).toBeLessThan(bottom!.y);
  });

  it('looks the same with its digits put in afterwards as when typeset afresh', async () => {
    const shapes: ((m: number, n: number) => string)[] = [
      (m, n) => `\\frac{${m}}{${n}}x^{2}`,
      (m, n) => `x_{1,2} = ${m}{,}${n}`,
      (m, n) => `${m} \\cdot 10^{-${n}}`,
      (m, n) => `x_{${m}}^{${n}}`,
      (m, n) => `\\sqrt[3]{${m}} - (${n})^{3}`,
      (m, n) => `${m}\\hspace{${n % 4}em}x`,
    ];
    const numeral = fc.oneof(fc.nat(9), fc.nat(99_999_999));
    await fc.assert(
      fc.property(fc.constantFrom(...shapes), numeral, numeral, (shape, m, n) => {
        const [cached, fresh] = [drawPiece(shape(m, n)), drawDirectly(shape(m, n))];
        expect(glyphOutlines(cached)).toEqual(glyphOutlines(fresh));
        expect(cached.width).toBe(fresh.width);
        cached.shapes.forEach(({ x, y }, index) => {
          expect(x).toBeCloseTo(fresh.shapes[index]!.x, 0);
          expect(Math.abs(y - fresh.shapes[index]!.y)).toBeLessThan(0.04 * EM);
        });
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it('spaces a sign in mid-line as an operator, and at the start as a sign', () => {
    const [first, second] = drawRows([[['-x', '{}-x']]])[0]![0]!;
    expect(second!.width - first!.width).toBeCloseTo(0.444 * EM, -1);
  });

  it('throws on broken TeX', () => {
    expect(() => drawPiece('\\frac{1}')).toThrow(/Missing argument/);
  });
});

describe('the author’s TeX', () => {
  it.each([
    '\\frac{1}{',
    '\\unknown',
    '',
    'x \\label{a}',
    '\\DeclareMathOperator{\\sin}{oops}',
    '\\newcolumntype{c}{r}',
    '\\newcommand{\\a}{b}',
    '\\href{https://example.org}{x}',
    '\\require{html}',
    'x \\tag{1}',
    '\\rule{9999em}{9999em}',
    'x\\hspace{9999em}y',
    'x\\\\[9999em]y',
    '\\begin{array}{*{999999}{c}}1\\end{array}',
    '\\begin{alignat}{99999999}a&b\\end{alignat}',
    'x'.repeat(AUTHOR_TEX_LIMITS.characters + 1),
  ])('refuses %.40s', (tex) => {
    expect(drawAuthorTex(tex, true)).toBeNull();
  });

  it('is whole again after a broken formula', () => {
    const before = texToSvg('\\sin x');
    drawAuthorTex('\\begin{array}{c}\\left(', true);
    expect(texToSvg('\\sin  x')).toBe(before);
  });

  it.each([
    '\\begin{aligned}a&=b\\\\&=c\\end{aligned}',
    '\\begin{array}{r|r}1&2\\\\\\hline3&4\\end{array}',
    '\\underbrace{a+b+c}_{\\text{für}}',
    '\\boxed{x\\in\\mathbb{R}}',
  ])('draws %s with shapes alone', (tex) => {
    const [piece] = drawAuthorTex(tex, true)!.row[0]!;
    expect(piece!.letters).toEqual([]);
    expect(pathOf(piece!)).toMatch(/^M[-\d .a-zM]+$/);
    expect(pathOf(piece!)).not.toContain('NaN');
  });

  it('parts at relations and terms, but not at a sign or within brackets', () => {
    const { row } = drawAuthorTex('f(x) = -2(x - 1)(x + 2) + 3 = 0', true)!;
    expect(row.map((link) => link.map(({ shapes }) => shapes.length))).toEqual([[4], [13, 2], [2]]);
  });

  it.each([
    ["f'(x) = 3x^2 - \\frac{1}{2}", 'f′(x) = 3x² − 1/2'],
    ['x_{1,2} = -\\frac{p+1}{2} \\pm \\sqrt{D}', 'x_(1,2) = − (p + 1)/2 ± √D'],
    ['\\sqrt[3]{x^{n-1}}', '³√(x^(n − 1))'],
    ['\\begin{aligned}a&=1\\\\b&=2\\end{aligned}', 'a = 1; b = 2'],
  ])('reads %s as plain text', (tex, text) => {
    expect(drawAuthorTex(tex, true)!.text).toBe(text);
  });

  it('keeps text as text in markup', () => {
    const markup = svgMarkup({ ...drawPiece('x'), letters: [{ x: 0, y: 0, size: 1, text: '<b>' }] }, '"><script>');
    expect(markup).not.toMatch(/<b>|<script>/);
    expect(texToSvg('\\text{groß}')).toContain('>ß</text>');
  });
});
