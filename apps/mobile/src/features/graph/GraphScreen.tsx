import { type Card, CARDS, defaultInputs, EXTRAS } from '@curve-sketch/core/steps';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ScreenProps } from '../../navigation/routes';
import { Screen, space, useIsFlat, useTheme } from '../../ui';
import { InteractiveGraph } from '../../ui/graph';
import { Definition, type StudiedFunction, WithFunction } from '../../ui/studied';

function FullGraph({ f, analysis, route, navigation }: StudiedFunction & ScreenProps<'Graph'>): ReactElement {
  const { colors } = useTheme();
  const isFlat = useIsFlat();
  const section = [...CARDS, ...EXTRAS].find((known) => known === route.params.section);
  const options = useMemo(() => defaultInputs(analysis), [analysis]);
  const openSteps = (card: Card): void => navigation.push('Steps', { f, section: card });
  return (
    <Screen scroll={false} testID="graph-screen">
      {!isFlat && (
        <View style={[styles.definition, { borderColor: colors.rule }]}>
          <Definition cubic={analysis.cubic} size={17} />
        </View>
      )}
      <InteractiveGraph analysis={analysis} section={section} options={options} onOpenSteps={openSteps} />
    </Screen>
  );
}

export default function GraphScreen(props: ScreenProps<'Graph'>): ReactElement {
  return <WithFunction f={props.route.params?.f}>{(studied) => <FullGraph {...studied} {...props} />}</WithFunction>;
}

const styles = StyleSheet.create({
  definition: { paddingHorizontal: space.l, paddingBottom: space.s, borderBottomWidth: 1 },
});
