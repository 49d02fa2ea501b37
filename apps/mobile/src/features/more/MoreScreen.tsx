import { type Language } from '@curve-sketch/language/catalogue';
import Info from 'lucide-react-native/icons/info';
import Mail from 'lucide-react-native/icons/mail';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import { resetProgress } from '../../data/practice';
import { setSetting, SETTING_VALUES, useSettings } from '../../data/settings';
import { type ScreenProps } from '../../navigation/routes';
import { Button, Choice, confirm, Icon, ListRow, Screen, showToast, useMessages } from '../../ui';
import { SchoolChoice } from '../../ui/schoolChoice';
import { messages } from './messages';
import { Section } from './Section';

/** Each in its own words, so that it can be found from the other. */
const languageNames: Record<Language, string> = { de: 'Deutsch', en: 'English' };

export default function MoreScreen({ navigation }: ScreenProps<'More'>): ReactElement {
  const t = useMessages(messages);
  const { language, decimalSeparator } = useSettings();

  const reset = async (): Promise<void> => {
    const question = { title: t('resetQuestion'), message: t('resetWarning'), confirmLabel: t('resetConfirm') };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await resetProgress().then(
      () => showToast(t('resetDone')),
      () => showToast(t('resetFailed')),
    );
  };

  return (
    <Screen>
      <View>
        <ListRow
          title={t('ask')}
          detail={t('askDetail')}
          leading={<Icon as={Mail} />}
          testID="ask"
          onPress={() => navigation.navigate('Ask')}
        />
        <ListRow
          title={t('about')}
          detail={t('aboutDetail')}
          leading={<Icon as={Info} />}
          testID="about"
          onPress={() => navigation.navigate('About')}
        />
      </View>
      <Section title={t('display')}>
        <Choice
          label={t('language')}
          options={SETTING_VALUES.language.map((value) => ({
            value,
            label: languageNames[value],
            testID: `language-${value}`,
          }))}
          value={language}
          onChange={(value) => setSetting('language', value)}
        />
        <Choice
          label={t('decimalSeparator')}
          options={SETTING_VALUES.decimalSeparator.map((value) => ({
            value,
            label: t(value),
            testID: `separator-${value}`,
          }))}
          value={decimalSeparator}
          onChange={(value) => setSetting('decimalSeparator', value)}
        />
      </Section>
      <Section title={t('school')}>
        <SchoolChoice option="quadratic" />
        <SchoolChoice option="division" />
        <SchoolChoice option="extremumTest" />
      </Section>
      <Section title={t('progress')}>
        <Button
          kind="danger"
          icon={RotateCcw}
          label={t('reset')}
          testID="reset-progress"
          onPress={() => void reset()}
        />
      </Section>
    </Screen>
  );
}
