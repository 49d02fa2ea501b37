import { type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon, type IconSource, sizes, space, Touchable, useIsFlat, useMessages, useTheme } from '../ui';
import { titles } from './messages';
import { type TabName } from './routes';

const looks: Readonly<Record<TabName, { icon: IconSource; testID: string }>> = {
  AnalyseTab: { icon: ChartSpline, testID: 'tab-analyse' },
  ExercisesTab: { icon: PencilLine, testID: 'tab-exercises' },
  ExplanationsTab: { icon: BookOpen, testID: 'tab-explanations' },
  MoreTab: { icon: Ellipsis, testID: 'tab-more' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const t = useMessages(titles);
  const { colors } = useTheme();
  const isFlat = useIsFlat();
  const frame = {
    backgroundColor: colors.page,
    borderColor: colors.rule,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View role="navigation" style={[styles.bar, frame]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const isCurrent = index === state.index;
          const color = isCurrent ? 'accent' : 'quiet';
          const open = (): void => {
            // The tab's stack listens for this, and returns to its first screen on a second press.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!isCurrent) navigation.navigate(name);
          };
          return (
            <Touchable
              key={name}
              role="tab"
              label={t(name)}
              aria-selected={isCurrent}
              testID={looks[name].testID}
              onPress={open}
              style={[styles.tab, isFlat && styles.flatTab, isCurrent && { borderColor: colors.accent }]}
            >
              <Icon as={looks[name].icon} color={color} />
              {/* As in the platforms' own tab bars, four labels cannot grow with the text size and still fit. */}
              <Text allowFontScaling={false} style={[styles.label, { color: colors[color] }]}>
                {t(name)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, alignItems: 'center' },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: sizes.column, marginTop: -1 },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 54,
    borderTopWidth: 2,
    borderColor: 'transparent',
  },
  flatTab: { flexDirection: 'row', gap: space.s, minHeight: sizes.target },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
});
