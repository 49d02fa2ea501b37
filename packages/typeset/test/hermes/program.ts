import { EM, setLines } from '../../src/drawing';
import { drawRows, svgMarkup, texToSvg } from '../../src/formula';

export interface Samples {
  readonly printed: readonly string[][][][];
  readonly authors: readonly string[];
}

export default ({ printed, authors }: Samples): (string | null)[] => [
  ...printed.map((rows) => svgMarkup(setLines(drawRows(rows), 14 * EM), '')),
  ...authors.map((tex) => texToSvg(tex, { display: true, widthInEm: 14 })),
];
