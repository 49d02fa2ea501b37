import { type NumberForm } from '@curve-sketch/core/algebra';
import { type Claim, pointClaim } from '@curve-sketch/core/formula';
import { type PlotPoint, type Role } from '@curve-sketch/core/plot';
import { type Card } from '@curve-sketch/core/steps';
import { coordinatesText, describePoint, pointName } from '@curve-sketch/language/graph';
import { type ComponentRef, type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { Formula } from '../formula';
import { useLocale, useMessages } from '../locale';
import { type Idea, Marker } from '../Marker';
import { Text } from '../Text';
import { space, useTheme } from '../theme';
import { Touchable } from '../Touchable';
import { messages, stepLinks } from './messages';
import { readingClaim, type Selection } from './selection';

const SOURCES: Partial<Record<Role['name'], { readonly idea: Idea; readonly card: keyof typeof stepLinks }>> = {
  zero: { idea: 'zero', card: 'zeros' },
  max: { idea: 'max', card: 'extrema' },
  min: { idea: 'min', card: 'extrema' },
  saddle: { idea: 'saddle', card: 'extrema' },
  inflection: { idea: 'inflection', card: 'inflection' },
};

function exactClaim({ exact, roles, places }: PlotPoint, form: NumberForm): Claim {
  const { name = 'onGraph', index } = roles[roles.length - 1] ?? {};
  return pointClaim(name === 'greatest' || name === 'least' ? 'onGraph' : name, exact, form, { index, places });
}

interface PointListProps {
  readonly points: readonly PlotPoint[];
  readonly form: NumberForm;
  readonly selection: Selection;
  readonly onPick: (point: PlotPoint) => void;
  readonly onOpenSteps?: (card: Card) => void;
}

/** The marked points. The chosen ones open to show their exact coordinates. */
export function PointList({ points, form, selection, onPick, onOpenSteps }: PointListProps): ReactElement {
  const t = useMessages(messages);
  const link = useMessages(stepLinks);
  const locale = useLocale();
  const { colors } = useTheme();
  const list = useRef<ComponentRef<typeof ScrollView>>(null);
  const { reading } = selection;

  useEffect(() => {
    if (reading) list.current?.scrollTo({ y: 0, animated: false });
  }, [reading]);

  return (
    <ScrollView ref={list} testID="graph-points" tabIndex={0}>
      {reading && (
        <View testID="graph-reading" style={[styles.note, { backgroundColor: colors.panel }]}>
          <Text variant="caption" tone="quiet">
            {t('reading')}
          </Text>
          <Formula claim={readingClaim(reading)} />
        </View>
      )}
      {points.map((point, position) => {
        const isOpen = selection.points.includes(point);
        const isFirstOpen = selection.points[0] === point;
        const sources = point.roles.map(({ name }) => SOURCES[name]);
        return (
          <View
            key={position}
            style={[styles.entry, { borderColor: colors.rule }, isOpen && { backgroundColor: colors.panel }]}
            onLayout={({ nativeEvent }) =>
              isFirstOpen && list.current?.scrollTo({ y: nativeEvent.layout.y, animated: false })
            }
          >
            <Touchable
              testID="graph-point"
              label={describePoint(point, locale)}
              accessibilityHint={t('zoomTo')}
              aria-expanded={isOpen}
              onPress={() => onPick(point)}
              style={styles.row}
            >
              <Marker idea={sources[sources.length - 1]?.idea ?? 'aid'} />
              <View style={styles.words}>
                <Text style={styles.shrinks}>{pointName(point, locale)}</Text>
                {!isOpen && (
                  <Text tone="quiet" style={styles.shrinks}>
                    {coordinatesText(point, locale)}
                  </Text>
                )}
              </View>
            </Touchable>
            {isOpen && (
              <View testID="graph-selected" style={styles.detail}>
                <Formula claim={exactClaim(point, form)} size={18} />
                <View style={styles.links}>
                  {sources.map(
                    (source) =>
                      source &&
                      onOpenSteps && (
                        <Button
                          key={source.card}
                          kind="plain"
                          label={link(source.card)}
                          onPress={() => onOpenSteps(source.card)}
                        />
                      ),
                  )}
                </View>
              </View>
            )}
          </View>
        );
      })}
      <Text variant="caption" tone="quiet" style={styles.note}>
        {t('hint')}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  entry: { borderBottomWidth: 1, paddingHorizontal: space.l },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m, paddingVertical: space.s },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.m },
  shrinks: { maxWidth: '100%' },
  detail: { paddingBottom: space.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.l, marginHorizontal: -space.xs },
  note: { paddingHorizontal: space.l, paddingVertical: space.m },
});
