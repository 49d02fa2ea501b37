import Eraser from 'lucide-react-native/icons/eraser';
import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ScreenProps } from '../../navigation/routes';
import { Button, IconButton, lazyModule, Screen, ScreenList, space, useLazyModule, useMessages } from '../../ui';
import { Examples } from './Examples';
import { Fields } from './Fields';
import { messages } from './messages';
import { Preview } from './Preview';
import { useDraft } from './useDraft';

const savedModule = lazyModule(() => import('./saved/SavedFunctions'));

export function InputScreen({ navigation, route }: ScreenProps<'Input'>): ReactElement {
  const t = useMessages(messages);
  const draft = useDraft(route.params?.f);
  // A key shows in its field first, and the typesetting follows.
  const previewed = useDeferredValue(draft);
  const saved = useLazyModule(savedModule, { optional: true });
  const { clear } = draft;
  const clearButton = useMemo(
    () => <IconButton icon={Eraser} label={t('clear')} testID="clear" onPress={clear} />,
    [t, clear],
  );

  const analyse = (): void => {
    if (draft.cubic) navigation.navigate('Overview', { f: draft.term });
  };

  return (
    <Screen
      scroll={false}
      headerActions={clearButton}
      actions={<Button label={t('analyse')} disabled={!draft.cubic} testID="analyse" onPress={analyse} />}
    >
      <ScreenList
        data={[]}
        renderItem={() => null}
        ListHeaderComponent={
          <View style={styles.form}>
            <Preview draft={previewed} />
            <Fields draft={draft} onSubmit={analyse} />
            <Examples onPick={draft.load} />
            {saved && <saved.SavedFunctions draft={draft} />}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { gap: space.m } });
