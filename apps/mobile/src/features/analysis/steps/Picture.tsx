import { type Analysis } from '@curve-sketch/core/analysis';
import { type Section, type StepOptions } from '@curve-sketch/core/steps';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { Icon, space, Text, Touchable, useMessages } from '../../../ui';
import { Graph } from '../../../ui/graph';
import { messages } from '../messages';

interface PictureProps {
  readonly analysis: Analysis;
  readonly section: Section;
  readonly options: StepOptions;
  readonly onOpen: () => void;
}

/** What a section has found, drawn in the graph. */
export function Picture({ onOpen, ...picture }: PictureProps): ReactElement {
  const t = useMessages(messages);
  return (
    <Touchable role="link" label={t('openGraph')} testID="open-graph" onPress={onOpen}>
      <Graph {...picture} />
      <View style={styles.caption}>
        <Icon as={Maximize2} color="accent" size={16} />
        <Text variant="strong" tone="accent">
          {t('openGraph')}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.s, paddingTop: space.s },
});
