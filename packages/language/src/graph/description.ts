import { definitionOf, roundedExpr, toText, withSeparator } from '@curve-sketch/core/formula';
import { type Picture, type PlotPoint } from '@curve-sketch/core/plot';
import { type Locale, type MessageValues, translate } from '../catalogue';
import { toSpeech } from '../notation';
import { messages, propertyNames } from './messages';
import { pointName } from './wording';

export const describePoint = (point: PlotPoint, locale: Locale): string =>
  translate(messages.point, locale.language, {
    name: pointName(point, locale),
    x: toText(roundedExpr(point.exact.x, point.places), locale),
    y: toText(roundedExpr(point.exact.y), locale),
  });

/** What a screen reader says in place of the picture. */
export function describePicture({ analysis, points, shown, overlays }: Picture, locale: Locale): string {
  const say = (key: keyof typeof messages, values?: MessageValues): string =>
    translate(messages[key], locale.language, values);
  const rises = analysis.limits.plusInf === '+∞';
  const [turning, monotonic] = rises
    ? (['risesFirst', 'risesThroughout'] as const)
    : (['fallsFirst', 'fallsThroughout'] as const);
  const properties = overlays.flatMap((overlay) =>
    overlay.kind === 'stretch' && overlay.property ? [translate(propertyNames[overlay.property], locale.language)] : [],
  );
  const lines = overlays.flatMap((overlay) => {
    if (overlay.kind !== 'line') return [];
    const x = withSeparator(String(Number(overlay.through.x.toFixed(4))), locale);
    return [overlay.name === 'n' ? say('normal') : say('tangent', { x })];
  });
  return [
    say('graphOf', { definition: toSpeech(definitionOf(analysis.cubic), locale) }),
    say(analysis.extrema.length > 0 ? turning : monotonic),
    points.length > 0 && say('marked', { points: points.map((point) => describePoint(point, locale)).join('; ') }),
    properties.length > 0 && say('stretches', { properties: properties.join(', ') }),
    ...lines,
    ...shown.map((name) => name !== 'f' && say(name)),
  ]
    .filter(Boolean)
    .join(' ');
}
