import { type ReactElement, useState } from 'react';
import { type ScreenProps } from '../../navigation/routes';
import { Button, MathField, Screen } from '../../ui';

export function InputScreen({ navigation }: ScreenProps<'Input'>): ReactElement {
  const [term, setTerm] = useState('');
  return (
    <Screen
      actions={<Button label="Analyse" testID="analyse" onPress={() => navigation.navigate('Overview', { f: term })} />}
    >
      <MathField label="f(x)" layout="term" testID="term" value={term} onChangeText={setTerm} />
    </Screen>
  );
}
