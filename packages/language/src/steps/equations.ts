import type { EquationKey } from '@curve-sketch/core/steps';
import { type Catalogue } from '../catalogue';

export const equations: Catalogue<EquationKey> = {
  putInTerm: { en: 'Write out the term of {name}.', de: 'Setze den Term von {name} ein.' },
  add: { en: 'Add {operand} to both sides.', de: 'Addiere {operand} auf beiden Seiten.' },
  subtract: { en: 'Subtract {operand} from both sides.', de: 'Subtrahiere {operand} auf beiden Seiten.' },
  divideBy: {
    en: 'Divide both sides by {operand}{purpose, select, alone {} normalForm {, so that the highest power has the coefficient 1} other {, so that the coefficients are the smallest possible whole numbers and the first is positive}}.',
    de: 'Teile beide Seiten durch {operand}{purpose, select, alone {} normalForm {, damit vor der höchsten Potenz eine 1 steht} other {, damit die Koeffizienten möglichst kleine ganze Zahlen sind und der erste positiv ist}}.',
  },
  multiplyBy: {
    en: 'Multiply both sides by {operand}{purpose, select, alone {} normalForm {, so that the highest power has the coefficient 1} other {, so that the coefficients are the smallest possible whole numbers and the first is positive}}.',
    de: 'Multipliziere beide Seiten mit {operand}{purpose, select, alone {} normalForm {, damit vor der höchsten Potenz eine 1 steht} other {, damit die Koeffizienten möglichst kleine ganze Zahlen sind und der erste positiv ist}}.',
  },
  readOffSolution: { en: 'Read off the solution.', de: 'Lies die Lösung ab.' },
  factorOut: {
    en: 'Every term contains {factor}, so take it out as a factor.',
    de: 'Jeder Summand enthält {factor}, also klammere {factor} aus.',
  },
  zeroProduct: {
    en: 'A product is zero when one of its factors is, so the factor {factor} gives one solution.',
    de: 'Ein Produkt ist null, wenn ein Faktor null ist (Satz vom Nullprodukt): Der Faktor {factor} liefert eine Lösung.',
  },
  bracketIsZero: {
    en: 'For any other solution, the bracket must be zero.',
    de: 'Für weitere Lösungen muss die Klammer null sein.',
  },
  firstFactorIsZero: {
    en: 'A product is zero when one of its factors is, so set the first factor equal to zero.',
    de: 'Ein Produkt ist null, wenn ein Faktor null ist, also setze den ersten Faktor gleich null.',
  },
  secondFactorIsZero: {
    en: 'Any other zero must make the quadratic factor zero.',
    de: 'Für weitere Nullstellen muss der quadratische Faktor null sein.',
  },
  askSquare: { en: 'Which numbers have this square?', de: 'Welche Zahlen haben dieses Quadrat?' },
  onlyZeroSquared: {
    en: 'Only 0 has the square 0, so there is just one solution.',
    de: 'Nur 0 hat das Quadrat 0, also gibt es genau eine Lösung.',
  },
  squareNeverNegative: {
    en: 'A square is never negative, so this equation has no real solution.',
    de: 'Ein Quadrat ist nie negativ, also hat diese Gleichung keine reelle Lösung.',
  },
  takeSquareRoot: {
    en: 'Take the square root, and remember that its negative is a solution too.',
    de: 'Ziehe die Wurzel und denke daran, dass auch die negative Wurzel eine Lösung ist.',
  },
  drawSquareOut: {
    en: 'Simplify the root that you need next by taking out the square factor.',
    de: 'Vereinfache die Wurzel, die du gleich brauchst, durch teilweises Wurzelziehen.',
  },
  drawSquaresOutOfFraction: {
    en: 'Simplify the root that you need next: write the denominator as a square, then take out the squares.',
    de: 'Vereinfache die Wurzel, die du gleich brauchst: Schreibe den Nenner als Quadrat und ziehe teilweise die Wurzel.',
  },
  readPq: {
    en: 'Compare with x² + px + q = 0 and read off p and q with their signs.',
    de: 'Vergleiche mit x² + px + q = 0 und lies p und q mit ihren Vorzeichen ab.',
  },
  readAbc: {
    en: 'Compare with ax² + bx + c = 0 and read off this quadratic’s a, b and c with their signs.',
    de: 'Vergleiche mit ax² + bx + c = 0 und lies a, b und c dieser Gleichung mit ihren Vorzeichen ab.',
  },
  discriminant: {
    en: 'Work out the discriminant D, the number under the root in the formula.',
    de: 'Berechne die Diskriminante D, also die Zahl unter der Wurzel der Lösungsformel.',
  },
  askSolutionCount: {
    en: 'What does the sign of D say about the number of solutions?',
    de: 'Was sagt das Vorzeichen von D über die Anzahl der Lösungen?',
  },
  twoSolutions: {
    en: 'D is positive, so the quadratic has two solutions.',
    de: 'D ist positiv, also hat die quadratische Gleichung zwei Lösungen.',
  },
  oneSolution: {
    en: 'D is zero, so the quadratic has exactly one solution, which counts twice.',
    de: 'D ist null, also hat die quadratische Gleichung genau eine Lösung, die doppelt zählt.',
  },
  noSolution: {
    en: 'D is negative and has no real square root, so the quadratic has no real solution.',
    de: 'D ist negativ und hat keine reelle Wurzel, also hat die quadratische Gleichung keine reelle Lösung.',
  },
  useFormula: {
    en: 'Put the numbers into the {formula, select, pq {pq formula} other {quadratic formula}}.',
    de: 'Setze die Zahlen in die {formula, select, pq {pq-Formel} other {abc-Formel (Mitternachtsformel)}} ein.',
  },
  formulaWithoutRoot: {
    en: 'Use the {formula, select, pq {pq formula} other {quadratic formula}}, where the root drops out.',
    de: 'Setze in die {formula, select, pq {pq-Formel} other {abc-Formel (Mitternachtsformel)}} ein, wobei die Wurzel wegfällt.',
  },
  splitPlusMinus: {
    en: 'Work it out once with each sign, the smaller solution first.',
    de: 'Rechne mit jedem der beiden Vorzeichen einmal, die kleinere Lösung zuerst.',
  },
  powersOfRoot: {
    en: 'Work out the powers first, using that squaring undoes a square root.',
    de: 'Berechne zuerst die Potenzen und nutze, dass Quadrieren die Wurzel aufhebt.',
  },
  squareOfSum: {
    en: 'To keep y exact, first expand the square.',
    de: 'Damit y exakt bleibt, berechne zuerst das Quadrat mit einer binomischen Formel.',
  },
  cubeOfSum: {
    en: 'For the cube, multiply the square by the bracket once more, term by term.',
    de: 'Multipliziere für die dritte Potenz das Quadrat noch einmal gliedweise mit der Klammer.',
  },
  expansionGiven: {
    en: 'First bring the term into the form ax³ + bx² + cx + d.',
    de: 'Bringe den Term zuerst in die Form ax³ + bx² + cx + d.',
  },
  expandPower: {
    en: 'Write the power as a product and multiply every term by every term.',
    de: 'Schreibe die Potenz als Produkt und multipliziere jeden Summanden mit jedem.',
  },
  expandBrackets: {
    en: 'Multiply every term of the first bracket by every term of the second.',
    de: 'Multipliziere jeden Summanden der ersten Klammer mit jedem der zweiten.',
  },
  expandFactor: {
    en: 'Multiply every term in the bracket by the factor.',
    de: 'Multipliziere jeden Summanden in der Klammer mit dem Faktor.',
  },
  expandQuotient: {
    en: 'Divide every term of the numerator by the denominator.',
    de: 'Teile jeden Summanden des Zählers durch den Nenner.',
  },
  collectInside: { en: 'Tidy up inside this bracket.', de: 'Fasse zuerst in dieser Klammer zusammen.' },
  collectTerms: {
    en: 'Collect like terms and sort them by falling powers of x.',
    de: 'Fasse gleichartige Summanden zusammen und ordne nach fallenden Potenzen von x.',
  },
  expansionDone: {
    en: 'This is the function with its brackets multiplied out.',
    de: 'So lautet die Funktion ausmultipliziert.',
  },
};
