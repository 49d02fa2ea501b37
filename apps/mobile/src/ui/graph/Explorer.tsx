import {
  type CurveName,
  pictureOf,
  type PlotPoint,
  type Tapped,
  viewOfGroup,
  viewOfPoint,
  withCurves,
} from '@curve-sketch/core/plot';
import { coordinatesText, describePoint } from '@curve-sketch/language/graph';
import { toSpeech } from '@curve-sketch/language/notation';
import { type ReactElement, useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSetting } from '../../data/settings';
import { useLocale } from '../locale';
import { announce } from '../platform';
import { space, useTheme } from '../theme';
import { createCamera } from './camera';
import { CurveToggle } from './CurveToggle';
import { PointList } from './PointList';
import { type InteractiveGraphProps } from './props';
import { NO_SELECTION, readingClaim, type Selection, withReading } from './selection';
import { Surface } from './Surface';
import { useSize } from './useSize';
import { ZoomButtons } from './ZoomButtons';

/** From this ratio of width to height the list stands beside the plot. */
const SIDE_BY_SIDE = 1.25;

export function Explorer({ analysis, section = 'graph', options, onOpenSteps }: InteractiveGraphProps): ReactElement {
  const locale = useLocale();
  const { colors } = useTheme();
  const [frame, onFrameLayout] = useSize();
  const [size, onPlotLayout] = useSize();
  const [camera] = useState(createCamera);
  const showF1 = useSetting('showF1');
  const showF2 = useSetting('showF2');

  const subject = useMemo(() => pictureOf(section, analysis, options), [section, analysis, options]);
  useLayoutEffect(() => camera.show(null), [camera, subject]);
  const hasToggles = subject.shown.length === 1;
  const curves = useMemo(() => {
    const isShown = (name: CurveName): boolean => ({ f: true, f1: showF1, f2: showF2 })[name];
    return hasToggles ? withCurves(subject, (['f', 'f1', 'f2'] as const).filter(isShown)) : subject;
  }, [subject, hasToggles, showF1, showF2]);

  // A selection lasts as long as the curves that it was made on.
  const [chosen, setChosen] = useState({ curves, selection: NO_SELECTION });
  const selection = chosen.curves === curves ? chosen.selection : NO_SELECTION;
  const read = selection.reading?.point;
  const picture = useMemo(
    () => (read ? withReading(curves, read, coordinatesText(read, locale)) : curves),
    [curves, read, locale],
  );

  const select = (next: Selection): void => {
    setChosen({ curves, selection: next });
    if (next.reading) announce(toSpeech(readingClaim(next.reading), locale));
    if (next.points.length > 0) announce(next.points.map((point) => describePoint(point, locale)).join('; '));
  };
  const onTap = (tapped: Tapped | null): void => {
    if (tapped?.kind !== 'marker') return select(tapped ? { points: [], reading: tapped } : NO_SELECTION);
    const { points } = tapped.marker;
    if (points.length > 1) camera.show(viewOfGroup(points));
    select({ points });
  };
  const onPick = (point: PlotPoint): void => {
    camera.show(viewOfPoint(curves, point));
    select({ points: [point] });
  };

  const isBeside = frame !== null && frame.width > SIDE_BY_SIDE * frame.height;
  return (
    <View style={[styles.fill, isBeside && styles.row]} onLayout={onFrameLayout}>
      <View style={styles.fill} onLayout={onPlotLayout}>
        {size && <Surface picture={picture} camera={camera} size={size} selected={selection.points} onTap={onTap} />}
      </View>
      <View style={[isBeside ? styles.beside : styles.below, { borderColor: colors.rule }]}>
        <View style={[styles.tools, { borderColor: colors.rule }]}>
          {hasToggles && <CurveToggle curve="f1" />}
          {hasToggles && <CurveToggle curve="f2" />}
          <ZoomButtons camera={camera} picture={curves} size={size} />
        </View>
        <PointList
          points={subject.points}
          form={analysis.cubic.form}
          selection={selection}
          onPick={onPick}
          onOpenSteps={onOpenSteps}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  below: { height: '38%', maxHeight: 300, borderTopWidth: 1 },
  beside: { width: 320, maxWidth: '50%', borderLeftWidth: 1 },
  tools: { flexDirection: 'row', flexWrap: 'wrap', paddingLeft: space.s, paddingRight: space.xs, borderBottomWidth: 1 },
});
