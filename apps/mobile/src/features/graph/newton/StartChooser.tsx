import { parseRational } from '@curve-sketch/core/input';
import { fractionText, type Rational } from '@curve-sketch/core/number';
import { refusalText } from '@curve-sketch/language/refusals';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, MathField, space, Text, useKeypad, useLocale, useMessages, useScroller } from '../../../ui';
import { messages } from './messages';
import { Offers } from './Offers';
import { type Offer } from './starts';

interface StartChooserProps {
  readonly offers: readonly Offer[];
  /** With text that `parseRational` accepts. */
  readonly onChoose: (start: string) => void;
}

export function StartChooser({ offers, onChoose }: StartChooserProps): ReactElement {
  const t = useMessages(messages);
  const locale = useLocale();
  const keypad = useKeypad();
  const scroller = useScroller();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  const choose = useCallback(
    (start: string) => {
      keypad.close();
      scroller.scrollTo(0);
      onChoose(start);
    },
    [keypad, scroller, onChoose],
  );
  const chooseOffer = useCallback((start: Rational) => choose(fractionText(start)), [choose]);
  const submit = (): void => {
    const parsed = parseRational(typed);
    if (parsed.ok) choose(typed);
    else setError(refusalText(parsed.refusal, locale));
  };
  const edit = (text: string): void => {
    setTyped(text);
    setError(undefined);
  };

  return (
    <View style={styles.chooser}>
      <Text variant="subheading" level={2}>
        {t('chooseStart')}
      </Text>
      <Offers offers={offers} onChoose={chooseOffer} />
      <MathField
        testID="coach-start"
        layout="number"
        label={t('ownStart')}
        value={typed}
        error={error}
        onChangeText={edit}
        onSubmit={submit}
      />
      <Button testID="coach-use-start" kind="secondary" label={t('useStart')} onPress={submit} />
    </View>
  );
}

const styles = StyleSheet.create({ chooser: { gap: space.m, marginTop: space.s } });
