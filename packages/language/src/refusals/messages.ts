import { type RefusalCode } from '@curve-sketch/core/input';
import { type Catalogue } from '../catalogue';

/** `found` is the text at fault and `position` counts characters from 1; 0 means that there is no such place. */
export const refusalMessages: Catalogue<RefusalCode> = {
  empty: { en: 'There is nothing to work with yet.', de: 'Hier fehlt noch eine Eingabe.' },
  tooLong: {
    en: 'That is too long: at most {characters} characters are allowed.',
    de: 'Das ist zu lang: Erlaubt sind höchstens {characters} Zeichen.',
  },
  tooDeep: {
    en: 'Too many brackets inside one another at position {position}: at most {bracketLevels} levels are allowed.',
    de: 'Zu viele Klammern ineinander an Stelle {position}: Erlaubt sind höchstens {bracketLevels} Ebenen.',
  },
  unknownCharacter: {
    en: 'The character “{found}” at position {position} cannot be used here.',
    de: 'Das Zeichen „{found}“ an Stelle {position} kannst du hier nicht verwenden.',
  },
  unknownWord: {
    en: '“{found}” at position {position} cannot be used here. Enter just the term or number, without words or other functions.',
    de: '„{found}“ an Stelle {position} kannst du hier nicht verwenden. Gib nur den Term oder die Zahl ein, ohne Wörter und andere Funktionen.',
  },
  badNumber: {
    en: '“{found}” at position {position} has more than one point or comma. Write numbers without thousands separators.',
    de: '„{found}“ an Stelle {position} enthält mehr als ein Komma oder einen Punkt. Schreibe Zahlen ohne Tausendertrennzeichen.',
  },
  ambiguousNumber: {
    en: '{small} or {large}? “{found}” at position {position} can mean either, so write the one you mean.',
    de: '{small} oder {large}? „{found}“ an Stelle {position} kann beides bedeuten. Schreibe die Zahl, die du meinst.',
  },
  mixedNumber: {
    en: 'Is “{found}” at position {position} a mixed number? Write it as a single fraction, or put + or · before the fraction.',
    de: 'Ist „{found}“ an Stelle {position} eine gemischte Zahl? Schreibe sie als einen Bruch oder setze + oder · vor den Bruch.',
  },
  unexpected: {
    en: '“{found}” does not fit at position {position}.',
    de: '„{found}“ passt nicht an Stelle {position}.',
  },
  incomplete: {
    en: 'Something is missing after “{found}” at position {position}.',
    de: 'Nach „{found}“ an Stelle {position} fehlt noch etwas.',
  },
  missingOperator: {
    en: 'A sign such as +, −, · or ^ is missing before “{found}” at position {position}.',
    de: 'Vor „{found}“ an Stelle {position} fehlt ein Rechenzeichen wie +, −, · oder ^.',
  },
  ambiguousDivision: {
    en: 'Use brackets in “{found}” at position {position} to show what belongs in the denominator.',
    de: 'Zeige in „{found}“ an Stelle {position} mit Klammern, was in den Nenner gehört.',
  },
  unclosedBracket: {
    en: 'The bracket “{found}” at position {position} is not closed.',
    de: 'Die Klammer „{found}“ an Stelle {position} wird nicht geschlossen.',
  },
  unopenedBracket: {
    en: 'The bracket “{found}” at position {position} has no opening bracket.',
    de: 'Zur Klammer „{found}“ an Stelle {position} fehlt die öffnende Klammer.',
  },
  plusMinus: {
    en: '“{found}” at position {position} stands for two values. Enter one at a time.',
    de: '„{found}“ an Stelle {position} steht für zwei Werte. Gib jeden einzeln ein.',
  },
  twoVariables: {
    en: '“{found}” at position {position} is a second letter besides {variable}. Use one variable, and numbers for the rest.',
    de: '„{found}“ an Stelle {position} ist ein zweiter Buchstabe neben {variable}. Verwende nur eine Variable und sonst Zahlen.',
  },
  derivativeGiven: {
    en: 'The mark at position {position} makes this a derivative. Enter the function itself, or leave the mark out to analyse this term.',
    de: 'Der Strich an Stelle {position} steht für eine Ableitung. Gib die Funktion selbst ein oder lass den Strich weg, um diesen Term zu untersuchen.',
  },
  notANumber: {
    en: '“{found}” is not a number. Write a decimal such as {half} or a fraction such as 1/3.',
    de: '„{found}“ ist keine Zahl. Schreibe eine Dezimalzahl wie {half} oder einen Bruch wie 1/3.',
  },
  divisionByZero: {
    en: '“{found}” at position {position} divides by 0.',
    de: 'In „{found}“ an Stelle {position} wird durch 0 geteilt.',
  },
  variableInDivisor: {
    en: '“{found}” at position {position} divides by the variable, which a polynomial never does.',
    de: 'In „{found}“ an Stelle {position} wird durch die Variable geteilt. Das kommt in einer ganzrationalen Funktion nicht vor.',
  },
  badExponent: {
    en: 'The exponent “{found}” at position {position} must be a whole number.',
    de: 'Der Exponent „{found}“ an Stelle {position} muss eine ganze Zahl sein.',
  },
  degreeTooHigh: {
    en: 'The power in “{found}” at position {position} is far too high: a cubic function goes up to x³.',
    de: 'Die Potenz in „{found}“ an Stelle {position} ist viel zu hoch: Eine Funktion dritten Grades reicht nur bis x³.',
  },
  tooManyDigits: {
    en: '“{found}” at position {position} leads to a number with more than {digits} digits.',
    de: '„{found}“ an Stelle {position} führt auf eine Zahl mit mehr als {digits} Ziffern.',
  },
  rootInTerm: {
    en: 'The root “{found}” at position {position} cannot be part of the term. Use decimals or fractions.',
    de: 'Die Wurzel „{found}“ an Stelle {position} darf im Term nicht vorkommen. Verwende Dezimalzahlen oder Brüche.',
  },
  negativeRoot: {
    en: '“{found}” at position {position} is the root of a negative number.',
    de: '„{found}“ an Stelle {position} ist die Wurzel aus einer negativen Zahl.',
  },
  unsupportedRoot: {
    en: 'Write “{found}” at position {position} as a decimal: it needs more than one simple square root.',
    de: 'Schreibe „{found}“ an Stelle {position} als Dezimalzahl: Eine einfache Quadratwurzel reicht dafür nicht.',
  },
  leadingZero: {
    en: 'Not a cubic function – a must not be 0',
    de: 'Keine kubische Funktion – a darf nicht 0 sein',
  },
  notCubic: {
    en: 'Not a cubic function – {degree, select, 0 {the term is constant} 1 {the term is linear} 2 {the term is quadratic} other {the term has degree {degree}}}. Its highest power must be x³.',
    de: 'Keine kubische Funktion – {degree, select, 0 {der Term ist konstant} 1 {der Term ist linear} 2 {der Term ist quadratisch} other {der Term hat den Grad {degree}}}. Die höchste Potenz muss x³ sein.',
  },
  outOfRange: {
    en: '{name} = {value} is out of range: every coefficient must lie between −{coefficient} and {coefficient}.',
    de: '{name} = {value} liegt außerhalb des Bereichs: Jeder Koeffizient muss zwischen −{coefficient} und {coefficient} liegen.',
  },
  numberOutOfRange: {
    en: 'The number must lie between −10¹⁰ and 10¹⁰.',
    de: 'Die Zahl muss zwischen −10¹⁰ und 10¹⁰ liegen.',
  },
  tooManyDecimals: {
    en: '{position, select, 0 {This number} other {“{found}” at position {position}}} has more than 4 decimal places. Round it, or write a fraction such as 1/3.',
    de: '{position, select, 0 {Diese Zahl} other {„{found}“ an Stelle {position}}} hat mehr als 4 Nachkommastellen. Runde sie oder schreibe einen Bruch wie 1/3.',
  },
  denominatorTooLarge: {
    en: 'The coefficients need a common denominator of at most one million. Use simpler fractions or fewer decimal places.',
    de: 'Der Hauptnenner der Koeffizienten darf höchstens eine Million sein. Verwende einfachere Brüche oder weniger Nachkommastellen.',
  },
};
