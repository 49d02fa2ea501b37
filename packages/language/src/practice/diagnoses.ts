import { type Diagnosis, type DiagnosisCode, type Mistake } from '@curve-sketch/core/practice';
import { type Catalogue, type Language, translate } from '../catalogue';

/** One sentence each, and no value in any of them. A replay only fits the answer, so they say "it looks as if". */
const sentences: Catalogue<DiagnosisCode> = {
  exponentNotLowered: {
    en: 'In {derivative} it looks as if an exponent has stayed the same: once it is brought down, it also drops by 1.',
    de: 'Bei {derivative} ist wohl ein Exponent stehen geblieben: Er kommt als Faktor nach vorn und wird dann um 1 kleiner.',
  },
  factorNotBroughtDown: {
    en: 'In {derivative} you lowered the exponent, but it looks as if you did not multiply by the old one first.',
    de: 'Bei {derivative} hast du den Exponenten verkleinert, ihn aber wohl nicht als Faktor nach vorn geholt.',
  },
  constantKept: {
    en: 'In {derivative} it looks as if the constant has come along: a term without x drops out when you differentiate.',
    de: 'Bei {derivative} ist wohl die Konstante mitgewandert: Ein Summand ohne x fällt beim Ableiten weg.',
  },
  signLost: {
    en: 'Nearly: in {derivative} a minus sign seems to have got lost on the way.',
    de: 'Fast: Bei {derivative} ist unterwegs wohl ein Minuszeichen verloren gegangen.',
  },
  linearFactorSign: {
    en: 'It looks as if you read a sign straight from the bracket: (x − r) is zero for x = r, not for x = −r.',
    de: 'Du hast wohl ein Vorzeichen direkt aus der Klammer abgelesen: (x − r) wird für x = r null, nicht für x = −r.',
  },
  zeroLostByDividing: {
    en: 'It looks as if you divided by x, which can lose a solution: factor x out instead.',
    de: 'Du hast wohl durch x geteilt, und dabei kann eine Lösung verloren gehen: Klammere x lieber aus.',
  },
  negativeRootLost: {
    en: 'A good start, but it looks as if the ± went missing when you took the square root.',
    de: 'Ein guter Anfang, aber beim Wurzelziehen ist wohl das ± verloren gegangen.',
  },
  pqWithoutDividing: {
    en: 'It looks as if you used the pq formula too soon: first divide by the number in front of x².',
    de: 'Du hast die pq-Formel wohl zu früh benutzt: Teile zuerst durch die Zahl vor dem x².',
  },
  formulaSign: {
    en: 'It looks like a sign slip in the quadratic formula, which begins with −b or −p/2.',
    de: 'Das sieht nach einem Vorzeichenfehler in der Lösungsformel aus: Sie beginnt mit −p/2 oder −b.',
  },
  dividedByTwo: {
    en: 'It looks as if you divided by 2 in the quadratic formula, where the denominator is 2a.',
    de: 'Du hast in der abc-Formel wohl nur durch 2 geteilt, im Nenner steht aber 2a.',
  },
  solvedDerivative: {
    en: 'It looks as if you solved f′(x) = 0, but for the zeros it is f(x) itself that must be 0.',
    de: 'Du hast wohl f′(x) = 0 gelöst, für die Nullstellen muss aber f(x) selbst 0 sein.',
  },
  yFromDerivative: {
    en: 'Your x is right, but y seems to come from a derivative: put x into f itself.',
    de: 'Dein x stimmt, aber y stammt wohl aus einer Ableitung: Setze x in f selbst ein.',
  },
  coordinatesSwapped: {
    en: 'Your working looks fine, but check which of your numbers is x and which is y.',
    de: 'Gerechnet hast du wohl richtig, aber prüfe, welche deiner Zahlen x ist und welche y.',
  },
  kindsSwapped: {
    en: 'Your points are right, but check their kind: where f″ is negative, the graph bends downwards.',
    de: 'Deine Punkte stimmen, aber prüfe ihre Art: Wo f″ negativ ist, ist der Graph rechtsgekrümmt.',
  },
  saddleAsExtremum: {
    en: 'You found a horizontal tangent, but that alone does not make an extremum: check whether f′ changes sign there.',
    de: 'Du hast eine waagerechte Tangente gefunden, doch das allein reicht nicht: Prüfe, ob f′ dort das Vorzeichen wechselt.',
  },
  wrongDerivative: {
    en: 'It looks as if you set the wrong function to zero: {section, select, extrema {extrema need} other {an inflection point needs}} {condition}.',
    de: 'Du hast wohl die falsche Funktion gleich null gesetzt: Für {section, select, extrema {Extrempunkte} other {Wendepunkte}} brauchst du {condition}.',
  },
  leadingSignIgnored: {
    en: 'That is how x³ on its own behaves, but the sign in front of it counts too.',
    de: 'So verhält sich x³ allein, aber das Vorzeichen davor zählt mit.',
  },
  roundedCoarsely: {
    en: 'Very close, but rounded too coarsely: give more decimals, or the exact value.',
    de: 'Ganz nah dran, aber zu grob gerundet: Gib mehr Nachkommastellen an oder den exakten Wert.',
  },
  roundedTooEarly: {
    en: 'Very close, but it looks as if you worked out y from a rounded x: use the exact x and round at the end.',
    de: 'Ganz nah dran, aber du hast y wohl mit gerundetem x berechnet: Rechne mit dem exakten x und runde erst am Ende.',
  },
  yFitsOwnX: {
    en: 'Your y is right for the x that you found, so only x needs another look.',
    de: 'Dein y passt zu deinem x, das ist also nur ein Folgefehler.',
  },
  derivativeFitsOwn: {
    en: 'You differentiated your own result correctly after that.',
    de: 'Dein eigenes Ergebnis hast du danach richtig abgeleitet, das ist also nur ein Folgefehler.',
  },
  checkTerms: {
    en: 'Something in {derivative} is not right yet: go through it term by term with the power rule.',
    de: 'Bei {derivative} stimmt noch etwas nicht: Gehe Summand für Summand mit der Potenzregel durch.',
  },
  checkSigns: {
    en: 'A sign has turned round somewhere: test each of your x values in {condition}.',
    de: 'Irgendwo hat sich ein Vorzeichen umgedreht: Mach mit jedem deiner x-Werte die Probe in {condition}.',
  },
  notASolution: {
    en: 'Not yet: test each x that is marked wrong in {condition}.',
    de: 'Noch nicht: Mach mit jedem als falsch markierten x die Probe in {condition}.',
  },
  noneIsWrong: {
    en: 'There is something to find here: have another look at {condition}.',
    de: 'Hier gibt es etwas zu finden: Sieh dir {condition} noch einmal an.',
  },
  somethingMissing: {
    en: 'Each x that you have is right, but {condition} has more to offer.',
    de: 'Jedes x, das du hast, stimmt, aber {condition} ist noch nicht vollständig gelöst.',
  },
  repeated: {
    en: 'Check your repeats: {section, select, zeros {give a zero once, or exactly as often as it counts} other {give each x only once}}.',
    de: 'Prüfe deine Wiederholungen: {section, select, zeros {Gib eine Nullstelle einmal an oder genau so oft, wie sie zählt} other {Gib jedes x nur einmal an}}.',
  },
  checkY: {
    en: 'Your x is right: put it into f once more to get y.',
    de: 'Dein x stimmt: Setze es noch einmal in f ein, um y zu bekommen.',
  },
  checkKind: {
    en: 'Your points are right: test again whether each is a maximum or a minimum.',
    de: 'Deine Punkte stimmen: Prüfe bei jedem noch einmal, ob er ein Hoch- oder ein Tiefpunkt ist.',
  },
  checkLeadingTerm: {
    en: 'Not yet: far out, only the term with x³ matters, so try a large positive and a large negative x in it.',
    de: 'Noch nicht: Weit draußen zählt nur der Summand mit x³, setze dort also ein großes positives und ein großes negatives x ein.',
  },
  checkAgain: {
    en: 'Not yet: work through this once more.',
    de: 'Noch nicht: Rechne das noch einmal nach.',
  },
};

const CONDITIONS: Readonly<Record<string, string>> = { extrema: 'f′(x) = 0', inflection: 'f″(x) = 0' };
const DERIVATIVES: Readonly<Record<string, string>> = { f2: 'f″', f3: 'f‴' };

const unbroken = (text: string): string => text.replace(/ ([=−]) /g, '\u00a0$1\u00a0');

export const diagnosisText = ({ code, section, role }: Diagnosis, language: Language): string =>
  unbroken(
    translate(sentences[code], language, {
      section,
      condition: CONDITIONS[section] ?? 'f(x) = 0',
      derivative: DERIVATIVES[role ?? ''] ?? 'f′',
    }),
  );

/** For the list of a student's most frequent mistakes. */
export const mistakeNames: Catalogue<Mistake> = {
  exponentNotLowered: { en: 'Exponent not lowered', de: 'Exponent nicht verkleinert' },
  factorNotBroughtDown: { en: 'Exponent not brought down', de: 'Exponent nicht nach vorn geholt' },
  constantKept: { en: 'Constant kept in a derivative', de: 'Konstante beim Ableiten behalten' },
  signLost: { en: 'Minus sign lost in a derivative', de: 'Minus beim Ableiten verloren' },
  linearFactorSign: { en: 'Sign misread from (x − r)', de: 'Vorzeichen aus (x − r) falsch abgelesen' },
  zeroLostByDividing: { en: 'Divided by x', de: 'Durch x geteilt' },
  negativeRootLost: { en: 'Negative square root lost', de: 'Negative Wurzel vergessen' },
  pqWithoutDividing: { en: 'pq formula without dividing first', de: 'pq-Formel ohne vorheriges Teilen' },
  formulaSign: { en: 'Sign slip in the quadratic formula', de: 'Vorzeichenfehler in der Lösungsformel' },
  dividedByTwo: { en: 'Divided by 2 instead of 2a', de: 'Durch 2 statt durch 2a geteilt' },
  solvedDerivative: { en: 'Solved f′(x) = 0 for the zeros', de: 'Nullstellen mit f′(x) = 0 gesucht' },
  yFromDerivative: { en: 'y taken from a derivative', de: 'y aus einer Ableitung berechnet' },
  coordinatesSwapped: { en: 'x and y swapped', de: 'x und y vertauscht' },
  kindsSwapped: { en: 'Maximum and minimum swapped', de: 'Hoch- und Tiefpunkt vertauscht' },
  saddleAsExtremum: { en: 'Saddle point taken for an extremum', de: 'Sattelpunkt für einen Extrempunkt gehalten' },
  wrongDerivative: { en: 'Wrong function set to zero', de: 'Falsche Funktion gleich null gesetzt' },
  leadingSignIgnored: { en: 'Sign in front of x³ ignored', de: 'Vorzeichen vor x³ übersehen' },
  roundedCoarsely: { en: 'Rounded too coarsely', de: 'Zu grob gerundet' },
  roundedTooEarly: { en: 'Rounded too early', de: 'Zu früh gerundet' },
};
