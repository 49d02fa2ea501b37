import { mask, type Step } from '@curve-sketch/core/steps';
import { say } from '@curve-sketch/language/steps';
import { type ComponentRef, memo, type ReactElement, type ReactNode, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Formula, useTypesetter } from '../formula';
import { useLocale } from '../locale';
import { Marker } from '../Marker';
import { useScroller } from '../screen/scroller';
import { Text } from '../Text';
import { sizes, space, textSize, typography, useTheme } from '../theme';
import { ideaOf } from './ideaOf';
import { StepTable } from './StepTable';

interface StepRowProps {
  readonly step: Step;
  readonly number: number;
  readonly isMasked?: boolean;
  readonly isOutlined?: boolean;
  readonly scrollsIntoView?: boolean;
  readonly hasRuleAbove?: boolean;
  readonly head?: ReactNode;
  /** Stands below the sentence. */
  readonly children?: ReactNode;
}

export const StepRow = memo(function StepRow(props: StepRowProps): ReactElement {
  const { number, isMasked, isOutlined, scrollsIntoView, hasRuleAbove, head, children } = props;
  const step = useMemo(() => (isMasked ? mask(props.step) : props.step), [props.step, isMasked]);
  const locale = useLocale();
  const { colors } = useTheme();
  const scroller = useScroller();
  const row = useRef<ComponentRef<typeof View>>(null);

  // Typeset formulas can be taller than their stand-ins, so the row is looked for again when they arrive.
  const typesetter = useTypesetter();
  useEffect(() => {
    if (!scrollsIntoView) return undefined;
    const frame = requestAnimationFrame(() => row.current && scroller.reveal(row.current));
    return () => cancelAnimationFrame(frame);
  }, [scrollsIntoView, scroller, typesetter]);

  const isResult = step.isResult && !isMasked;
  const idea = isResult ? ideaOf(step.claim) : undefined;
  return (
    <View role="listitem" ref={row} testID="step" aria-current={isOutlined ? 'step' : undefined}>
      <View style={[styles.rule, hasRuleAbove && { backgroundColor: colors.rule }]} />
      {head ? <View style={styles.head}>{head}</View> : null}
      <View
        style={[
          styles.frame,
          isResult && { backgroundColor: colors.panel },
          isOutlined && { borderColor: colors.accent },
        ]}
      >
        <View style={styles.columns}>
          <View style={styles.margin}>
            <Text tone="accent" style={styles.number}>
              {number}
            </Text>
            {idea && <Marker idea={idea} size={12} />}
          </View>
          <View style={styles.body}>
            <Formula claim={step.claim} />
            <Text tone="quiet">{say(step.say, locale)}</Text>
          </View>
        </View>
        {step.table && <StepTable table={step.table} />}
        {children}
      </View>
    </View>
  );
});

const EDGE = 1.5;

const styles = StyleSheet.create({
  rule: { height: 1 },
  head: { gap: space.s, paddingTop: space.m, paddingBottom: space.xs },
  frame: {
    gap: space.m,
    marginHorizontal: -space.s,
    marginVertical: 2,
    paddingHorizontal: space.s - EDGE,
    paddingVertical: space.m - EDGE,
    borderRadius: sizes.radius,
    borderWidth: EDGE,
    borderColor: 'transparent',
  },
  columns: { flexDirection: 'row', gap: space.s },
  margin: { minWidth: 18, gap: space.s },
  number: { ...typography.subheading, fontSize: textSize(16), lineHeight: textSize(28) },
  body: { flex: 1, gap: space.xs },
});
