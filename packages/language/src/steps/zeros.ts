import type { ZeroKey } from '@curve-sketch/core/steps';
import { type Catalogue } from '../catalogue';

export const zeros: Catalogue<ZeroKey> = {
  zerosCondition: {
    en: 'The zeros are the values of x at which the function is zero.',
    de: 'Nullstellen sind die x-Werte, an denen der Funktionswert null ist.',
  },
  askCube: { en: 'Which number has this cube?', de: 'Welche Zahl hat diese dritte Potenz?' },
  onlyZeroCubed: { en: 'Only 0 has the cube 0.', de: 'Nur 0 hat die dritte Potenz 0.' },
  askObviousZero: {
    en: 'Which zero can you see without calculating?',
    de: 'Welche Nullstelle siehst du ohne zu rechnen?',
  },
  noAbsoluteTerm: {
    en: 'There is no constant term, so 0 is a zero and you need not guess.',
    de: 'Es gibt kein Absolutglied, also ist 0 eine Nullstelle und du musst nicht raten.',
  },
  numeratorDivides: {
    en: 'If a zero is a fraction, its numerator divides the constant term {constant}, so list the divisors.',
    de: 'Ist eine Nullstelle ein Bruch, so teilt ihr Zähler das Absolutglied {constant}, also notiere die Teiler.',
  },
  denominatorDivides: {
    en: 'Its denominator divides the leading coefficient {leading}, so list those divisors too.',
    de: 'Ihr Nenner teilt den Leitkoeffizienten {leading}, also notiere auch dessen Teiler.',
  },
  fractionCandidates: {
    en: 'Form the fractions from both lists, with both signs, and sort these candidates by size.',
    de: 'Bilde aus beiden Listen die Brüche mit beiden Vorzeichen und ordne diese Kandidaten nach ihrem Betrag.',
  },
  integerCandidates: {
    en: 'A whole-number zero must divide the constant term {constant}, so list these candidates.',
    de: 'Eine ganzzahlige Nullstelle muss das Absolutglied {constant} teilen, also notiere diese Kandidaten.',
  },
  askTrial: {
    en: '{skipped, select, 0 {} 1 {After one more candidate that fails: } other {After {skipped} more candidates that fail: }}Try x = {x} in the left side of the equation.',
    de: '{skipped, select, 0 {} 1 {Nach einem weiteren Fehlversuch: } other {Nach {skipped} weiteren Fehlversuchen: }}Setze x = {x} in die linke Seite der Gleichung ein.',
  },
  trialFails: {
    en: 'Putting in x = {x} does not give 0, so go on to the next candidate.',
    de: 'Einsetzen von x = {x} ergibt nicht 0, also probiere den nächsten Kandidaten.',
  },
  trialWorks: {
    en: '{skipped, select, 0 {} 1 {After one more candidate that fails: } other {After {skipped} more candidates that fail: }}Putting in x = {x} gives 0.',
    de: '{skipped, select, 0 {} 1 {Nach einem weiteren Fehlversuch: } other {Nach {skipped} weiteren Fehlversuchen: }}Einsetzen von x = {x} ergibt 0.',
  },
  firstZero: { en: 'You have found the first zero.', de: 'Damit hast du die erste Nullstelle gefunden.' },
  hornerTable: {
    en: 'In the Horner table, bring down the first coefficient, then keep multiplying the last result by {x} and adding the next coefficient.',
    de: 'Übernimm im Horner-Schema den ersten Koeffizienten, multipliziere dann jeweils das letzte Ergebnis mit {x} und addiere den nächsten Koeffizienten.',
  },
  productFromTable: {
    en: 'The bottom row holds the coefficients of the quadratic factor, and its last entry is the remainder 0.',
    de: 'In der unteren Zeile stehen die Koeffizienten des quadratischen Faktors und am Ende der Rest 0.',
  },
  divisionFirstRound: {
    en: 'To divide by {divisor}, divide the first term by x, multiply back and subtract.',
    de: 'Polynomdivision durch {divisor}: Teile den ersten Summanden durch x, multipliziere zurück und subtrahiere.',
  },
  divisionNextRound: {
    en: 'Bring down the next term, then again divide by x, multiply back and subtract.',
    de: 'Hole den nächsten Summanden herunter, teile wieder durch x, multipliziere zurück und subtrahiere.',
  },
  divisionOnPaper: {
    en: 'On paper the whole division looks like this, and it leaves no remainder.',
    de: 'Im Heft sieht die ganze Polynomdivision so aus, und sie geht ohne Rest auf.',
  },
  productFromDivision: {
    en: 'So the left side is the divisor times the quotient.',
    de: 'Die linke Seite ist also das Produkt aus dem Linearfaktor und dem Ergebnis der Division.',
  },
  readNormalCubic: {
    en: 'Compare with x³ + Ax² + Bx + C = 0 and read off A, B and C.',
    de: 'Vergleiche mit x³ + Ax² + Bx + C = 0 und lies A, B und C ab.',
  },
  substitute: {
    en: 'This substitution removes the square and leaves an equation t³ + pt + q = 0.',
    de: 'Diese Substitution beseitigt das Quadrat und führt auf eine Gleichung t³ + pt + q = 0.',
  },
  newP: { en: 'Work out the new coefficient p.', de: 'Berechne den neuen Koeffizienten p.' },
  newQ: { en: 'Work out the new constant term q.', de: 'Berechne das neue Absolutglied q.' },
  depressedEquation: {
    en: 'With p and q you have the depressed cubic.',
    de: 'Mit p und q hast du die reduzierte Gleichung.',
  },
  readDepressed: {
    en: 'There is no x² term, so compare with x³ + px + q = 0 and read off p and q.',
    de: 'Es gibt kein x², also vergleiche mit x³ + px + q = 0 und lies p und q ab.',
  },
  cardanoDiscriminant: {
    en: 'Work out the discriminant Δ of Cardano’s formula.',
    de: 'Berechne die Diskriminante Δ der cardanischen Formel.',
  },
  askDelta: {
    en: 'What does the sign of Δ say about the number of zeros?',
    de: 'Was sagt das Vorzeichen von Δ über die Anzahl der Nullstellen?',
  },
  deltaPositive: {
    en: 'Δ is positive, so there is exactly one real zero, made of two cube roots u and v.',
    de: 'Δ ist positiv, also gibt es genau eine reelle Nullstelle, gebildet aus zwei dritten Wurzeln u und v.',
  },
  deltaZero: {
    en: 'Δ is zero, so there is a multiple zero.',
    de: 'Δ ist null, also gibt es eine mehrfache Nullstelle.',
  },
  deltaNegative: {
    en: 'Δ is negative, so there are three real zeros, which the cosine form of the formula gives.',
    de: 'Δ ist negativ, also gibt es drei reelle Nullstellen, die du mit der Kosinus-Form der Formel findest.',
  },
  cardanoDoubleU: {
    en: 'With Δ = 0 the formula needs only one cube root, u.',
    de: 'Bei Δ = 0 braucht die Formel nur eine dritte Wurzel u.',
  },
  cardanoDouble: {
    en: 'For the double zero take −u{shifted, select, true {, and subtract A/3 to get from t back to x} other {}}.',
    de: 'Nimm für die doppelte Nullstelle −u{shifted, select, true { und ziehe A/3 ab, um von t zu x zurückzukommen} other {}}.',
  },
  cardanoSimple: {
    en: 'For the simple zero take 2u{shifted, select, true {, and subtract A/3 to get from t back to x} other {}}.',
    de: 'Nimm für die einfache Nullstelle 2u{shifted, select, true { und ziehe A/3 ab, um von t zu x zurückzukommen} other {}}.',
  },
  cardanoTriple: {
    en: 'The solutions 2u and −u coincide in one triple zero{shifted, select, true {; subtract A/3 to get from t back to x} other {}}.',
    de: 'Die Lösungen 2u und −u fallen zu einer dreifachen Nullstelle zusammen{shifted, select, true {; ziehe A/3 ab, um von t zu x zurückzukommen} other {}}.',
  },
  cardanoU: {
    en: 'Work out the cube root u, from the inside outwards.',
    de: 'Berechne die dritte Wurzel u von innen nach außen.',
  },
  cardanoV: {
    en: 'Work out the cube root v, where the square root is subtracted.',
    de: 'Berechne die dritte Wurzel v, bei der die Quadratwurzel abgezogen wird.',
  },
  cardanoByProduct: {
    en: 'The other radicand is so near 0 that a calculator loses its digits, so use u·v = −p/3 instead.',
    de: 'Der andere Radikand liegt so nah bei 0, dass dem Taschenrechner die Stellen ausgehen, also nutze u·v = −p/3.',
  },
  cardanoSum: {
    en: 'Add the two cube roots{shifted, select, true {, and subtract A/3 to get from t back to x} other {}}.',
    de: 'Addiere die beiden dritten Wurzeln{shifted, select, true { und ziehe A/3 ab, um von t zu x zurückzukommen} other {}}.',
  },
  cardanoRadius: { en: 'Work out the helper value r.', de: 'Berechne die Hilfsgröße r.' },
  cardanoAngle: {
    en: 'Work out the angle φ, with your calculator set to radians.',
    de: 'Berechne den Winkel φ im Bogenmaß (Taschenrechner auf RAD).',
  },
  cardanoFirstOfThree: {
    en: 'For the smallest zero use the angle φ + 2π{shifted, select, true {, and subtract A/3 to get from t back to x} other {}}.',
    de: 'Nimm für die kleinste Nullstelle den Winkel φ + 2π{shifted, select, true { und ziehe A/3 ab, um von t zu x zurückzukommen} other {}}.',
  },
  cardanoSecondOfThree: {
    en: 'For the middle zero do the same with φ + 4π.',
    de: 'Rechne für die mittlere Nullstelle genauso mit φ + 4π.',
  },
  cardanoThirdOfThree: {
    en: 'For the largest zero do the same with φ itself.',
    de: 'Rechne für die größte Nullstelle genauso mit φ selbst.',
  },
  confirmExactZero: {
    en: 'The decimal suggests x = {x}, and putting it in shows that this is exact.',
    de: 'Die Dezimalzahl lässt x = {x} vermuten, und die Probe zeigt, dass das exakt stimmt.',
  },
  newtonRule: {
    en: 'Newton’s method follows the tangent at xₙ to the x-axis, and takes that point as the next estimate.',
    de: 'Das Newton-Verfahren folgt der Tangente bei xₙ bis zur x-Achse und nimmt diese Stelle als nächste Näherung.',
  },
  newtonNeedsSlope: {
    en: 'For the tangent’s gradient you need the first derivative.',
    de: 'Für die Steigung der Tangente brauchst du die erste Ableitung.',
  },
  newtonStart: { en: 'Begin at the start value.', de: 'Beginne mit dem Startwert.' },
  newtonValues: { en: 'Put the start value into f and f′.', de: 'Setze den Startwert in f und in f′ ein.' },
  newtonFirstStep: {
    en: 'Put both values into the formula to get the first estimate.',
    de: 'Setze beide Werte in die Formel ein, um die erste Näherung zu erhalten.',
  },
  newtonRepeat: {
    en: 'Repeat this with each new estimate, until two in a row differ by less than 10⁻¹⁰.',
    de: 'Wiederhole das mit jeder neuen Näherung, bis sich zwei aufeinanderfolgende um weniger als 10⁻¹⁰ unterscheiden.',
  },
  newtonOneRow: { en: 'The table ends with its first row.', de: 'Die Tabelle endet schon mit der ersten Zeile.' },
  askNewtonOutcome: { en: 'What does the table show?', de: 'Was zeigt die Tabelle?' },
  newtonConverged: {
    en: 'The estimates have settled on a zero.',
    de: 'Die Näherungen ändern sich nicht mehr: Sie haben eine Nullstelle erreicht.',
  },
  newtonExact: {
    en: 'The estimates have settled, and putting this value into f gives exactly 0.',
    de: 'Die Näherungen ändern sich nicht mehr, und die Probe mit diesem Wert ergibt genau 0.',
  },
  newtonOnZero: {
    en: 'Here f is exactly 0, so you are on a zero.',
    de: 'Hier ist f genau 0, du stehst also auf einer Nullstelle.',
  },
  horizontalTangent: {
    en: 'Tangent is horizontal – choose another start value.',
    de: 'Die Tangente ist waagerecht – wähle einen anderen Startwert.',
  },
  noConvergence: {
    en: 'No convergence{cause, select, cycle {: the estimates go round in a cycle, so choose another start value} multipleZero {: the estimates creep towards a multiple zero, where the graph is so flat that 50 steps are not enough} nearMiss {: the steps become tiny, but the graph only comes very close to the x-axis here and has no zero that near} farStart {: after 50 steps the estimates are still on their way, so start nearer to a zero} other { after 50 steps, so choose another start value}}.',
    de: 'Keine Konvergenz{cause, select, cycle {: Die Näherungen drehen sich im Kreis, also wähle einen anderen Startwert} multipleZero {: Die Näherungen kriechen auf eine mehrfache Nullstelle zu, wo der Graph so flach ist, dass 50 Schritte nicht reichen} nearMiss {: Die Schritte werden winzig, aber der Graph kommt der x-Achse hier nur sehr nahe und hat keine so nahe Nullstelle} farStart {: Nach 50 Schritten sind die Näherungen noch unterwegs, also starte näher an einer Nullstelle} other { nach 50 Schritten, also wähle einen anderen Startwert}}.',
  },
  newtonThenDivide: {
    en: 'One start value finds one zero, so look for others with this polynomial division and the quadratic that it leaves.',
    de: 'Ein Startwert findet eine Nullstelle, also suche weitere mit dieser Polynomdivision und der quadratischen Gleichung, die übrig bleibt.',
  },
  groupInPairs: {
    en: 'Group the terms in pairs and factorise each pair, so that the same bracket appears twice.',
    de: 'Fasse je zwei Summanden zusammen und klammere so aus, dass zweimal dieselbe Klammer entsteht.',
  },
  factorOutBracket: { en: 'Take out the common bracket.', de: 'Klammere die gemeinsame Klammer aus.' },
  takeCubeRoot: {
    en: 'Take the cube root, which gives just one solution.',
    de: 'Ziehe die dritte Wurzel, die nur eine Lösung liefert.',
  },
  takeNegativeCubeRoot: {
    en: 'Only a negative number has a negative cube, so take the cube root and keep the minus.',
    de: 'Nur eine negative Zahl hat eine negative dritte Potenz, also ziehe die dritte Wurzel aus dem Betrag und setze ein Minus davor.',
  },
  askZeros: { en: 'List all the zeros.', de: 'Gib alle Nullstellen an.' },
  allZeros: {
    en: '{count, select, 1 {So this is the only zero} other {So these are the zeros, numbered from left to right{repeated, select, true { and each listed once} other {}}}}.',
    de: '{count, select, 1 {Das ist also die einzige Nullstelle} other {Das sind also die Nullstellen, von links nach rechts nummeriert{repeated, select, true { und jede nur einmal genannt} other {}}}}.',
  },
  allZerosExactByDivision: {
    en: 'These are the zeros, with the exact roots that you get by dividing out the rational zero, as the Horner method shows.',
    de: 'Das sind die Nullstellen, samt den exakten Wurzeln, die du durch Abspalten der rationalen Nullstelle erhältst (siehe Horner).',
  },
  simpleZeroCrosses: {
    en: 'At {count, select, 1 {the} other {each}} simple zero the graph crosses the x-axis.',
    de: 'An {count, select, 1 {der} other {jeder}} einfachen Nullstelle schneidet der Graph die x-Achse.',
  },
  doubleZeroTouches: {
    en: 'At the double zero the graph touches the x-axis and turns back.',
    de: 'An der doppelten Nullstelle berührt der Graph die x-Achse und kehrt um.',
  },
  tripleZeroFlattens: {
    en: 'At the triple zero the graph crosses the x-axis with a horizontal tangent, in a saddle point.',
    de: 'An der dreifachen Nullstelle schneidet der Graph die x-Achse mit waagerechter Tangente, also in einem Sattelpunkt.',
  },
  factoredForm: {
    en: 'In the factorised form, a stands in front and each zero gives the factor (x − zero) as often as it counts.',
    de: 'In der Linearfaktorzerlegung steht a vorn, und jede Nullstelle liefert den Faktor (x − Nullstelle) so oft, wie sie zählt.',
  },
  factoredWithQuadratic: {
    en: 'In the factorised form, the zero gives a linear factor, and dividing by it leaves a quadratic with no real zero.',
    de: 'In der Produktform liefert die Nullstelle einen Linearfaktor, und nach der Division bleibt ein quadratischer Faktor ohne reelle Nullstelle.',
  },
  factoringRemark: {
    en: 'Needs no guessing, but works only without a constant term.',
    de: 'Geht ohne Raten, aber nur ohne Absolutglied.',
  },
  hornerRemark: { en: 'Exact, once you have guessed one zero.', de: 'Exakt, sobald du eine Nullstelle erraten hast.' },
  formulaRemark: {
    en: 'Always works, but usually needs a calculator.',
    de: 'Geht immer, braucht aber meist den Taschenrechner.',
  },
  newtonRemark: {
    en: 'Finds one zero for each start value, as a decimal.',
    de: 'Findet je Startwert eine Nullstelle als Näherung.',
  },
  factoringIsQuickest: {
    en: 'There is no constant term, so taking out x gives one zero at once and leaves at most a quadratic.',
    de: 'Es gibt kein Absolutglied, also liefert Ausklammern sofort eine Nullstelle, und es bleibt höchstens eine quadratische Gleichung.',
  },
  hornerIsQuickest: {
    en: 'One zero can be guessed, and dividing it out leaves a quadratic that needs neither cube roots nor cosines.',
    de: 'Eine Nullstelle lässt sich erraten, und nach dem Abspalten bleibt eine quadratische Gleichung ohne dritte Wurzeln und Kosinus.',
  },
  formulaIsQuickest: {
    en: 'No zero can be guessed, and the formula gives every zero in one go, where Newton needs a run for each.',
    de: 'Keine Nullstelle lässt sich erraten, und die Formel liefert alle auf einmal, während Newton für jede einen eigenen Durchlauf braucht.',
  },
};
