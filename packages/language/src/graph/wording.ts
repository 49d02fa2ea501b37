import { listMark, pointLetter, power, symbol, toText, whole, withSeparator } from '@curve-sketch/core/formula';
import { type PlotPoint, type Role, type Wording } from '@curve-sketch/core/plot';
import { decimalText, magnitudeOf, type Real, roundScaled, scaledText } from '@curve-sketch/core/number';
import { type Locale, translate } from '../catalogue';
import { messages, propertyNames, roleNames, shortRoleNames } from './messages';

/** From ASCII such as `-2.5e7`. */
function plotNumber(text: string, locale: Locale): string {
  const [digits = '', exponent] = text.split('e');
  const plain = withSeparator(digits, locale).replace('-', '−');
  return exponent === undefined ? plain : `${plain}·${toText(power(whole(10), Number(exponent)), locale)}`;
}

const LONGEST_WHOLE_PART = 8;

/** Millions of millions would fill the plot: a label gives five digits of them, and a tap gives all. */
function labelNumber(value: Real, places?: number): string {
  const text = decimalText(value, places);
  if (text.replace(/^-|\..*/g, '').length <= LONGEST_WHOLE_PART) return text;
  const magnitude = magnitudeOf(value);
  const leading = scaledText(roundScaled(value, 0), magnitude);
  return `${Number(Number(leading).toFixed(4))}e${magnitude}`;
}

function shortName({ name, index }: Role, locale: Locale): string {
  const letter = name === 'greatest' || name === 'least' ? '' : pointLetter(name, locale);
  if (letter) return toText(symbol(letter, index), locale);
  return translate(shortRoleNames[name] ?? roleNames[name], locale.language);
}

/** `Zero and inflection point` */
export const pointName = ({ roles }: PlotPoint, { language }: Locale): string =>
  roles
    .map(({ name }) => translate(roleNames[name], language))
    .reduce((first, second) =>
      translate(messages.both, language, { first, second: language === 'en' ? second.toLowerCase() : second }),
    );

export function coordinatesText({ exact, places }: PlotPoint, locale: Locale): string {
  const numbers = [labelNumber(exact.x, places), labelNumber(exact.y)].map((text) => plotNumber(text, locale));
  return `(${numbers.join(locale.language === 'de' ? ' | ' : `${listMark(locale)} `)})`;
}

function labelsOfPoint(point: PlotPoint, locale: Locale): string[][] {
  const hasLetters = locale.language === 'de';
  const name = point.roles.map((role) => shortName(role, locale)).join(hasLetters ? ' = ' : ' & ');
  const coordinates = coordinatesText(point, locale);
  if (hasLetters) return [[name + coordinates], [name]];
  return [[`${name} ${coordinates}`], [name, coordinates], [name]];
}

function labelsOfGroup(points: readonly PlotPoint[], locale: Locale): string[][] {
  const roles = points.flatMap((point) => point.roles);
  const zeros = roles.filter(({ name }) => name === 'zero').length;
  // Without letters and indices the zeros would all have the same name.
  const names =
    zeros > 1 && !pointLetter('zero', locale)
      ? [
          translate(messages.zeros, locale.language, { count: zeros }),
          ...roles.filter(({ name }) => name !== 'zero').map((role) => shortName(role, locale)),
        ]
      : roles.map((role) => shortName(role, locale));
  const half = Math.ceil(names.length / 2);
  return [
    [names.join(', ')],
    [`${names.slice(0, half).join(', ')},`, names.slice(half).join(', ')],
    [translate(messages.points, locale.language, { count: points.length })],
  ].filter((lines) => !lines.includes(''));
}

export function plotWording(locale: Locale): Wording {
  // A plot that is being dragged asks for the same labels again and again.
  const labels = new WeakMap<PlotPoint, string[][]>();
  return {
    number: (text) => plotNumber(text, locale),
    labels(points) {
      const [point] = points;
      if (!point || points.length > 1) return labelsOfGroup(points, locale);
      const known = labels.get(point) ?? labelsOfPoint(point, locale);
      labels.set(point, known);
      return known;
    },
    property: (property) => translate(propertyNames[property], locale.language),
  };
}
