import { cubicOf } from '../../src/algebra';
import { analyse, type Analysis } from '../../src/analysis';
import { rationalFromText } from '../../src/number';

type Coefficient = number | string;

export function analysisOf(a: Coefficient, b: Coefficient, c: Coefficient, d: Coefficient): Analysis {
  const exact = (value: Coefficient) => rationalFromText(String(value));
  return analyse(cubicOf(exact(a), exact(b), exact(c), exact(d)));
}
