import { analyse } from '@curve-sketch/core/analysis';
import { parseTerm } from '@curve-sketch/core/input';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { type Navigation } from '../../../navigation/routes';
import { Button, useMessages } from '../../../ui';
import { Graph } from '../../../ui/graph';
import { messages } from '../messages';
import { Source } from './Source';

/** A term that is no cubic shows as the author typed it. */
export function Plot({ term }: { readonly term: string }): ReactElement {
  const t = useMessages(messages);
  const navigation = useNavigation<Navigation>();
  const analysis = useMemo(() => {
    const parsed = parseTerm(term);
    return parsed.ok ? analyse(parsed.value.cubic) : null;
  }, [term]);
  if (!analysis) return <Source text={term} />;
  const open = (): void =>
    navigation.navigate('AnalyseTab', { screen: 'Overview', params: { f: term }, initial: false });
  return (
    <View testID="plot">
      <Graph analysis={analysis} />
      <Button kind="plain" label={t('analyse')} onPress={open} />
    </View>
  );
}
