import Scale from 'lucide-react-native/icons/scale';
import { type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { version } from '../../../package.json';
import { backendAddress } from '../../data/content';
import { type ScreenProps } from '../../navigation/routes';
import { Icon, ListRow, Screen, Text, useMessages } from '../../ui';
import { messages } from './messages';
import { Section } from './Section';

export default function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const t = useMessages(messages);
  return (
    <Screen>
      <View>
        <Text variant="heading" level={2}>
          {t('appName')}
        </Text>
        <Text variant="caption" tone="quiet" testID="version">
          {t('version', { version })}
        </Text>
      </View>
      <Text>{t('purpose')}</Text>
      <Section title={t('privacy')}>
        <Text>{t('privacyDevice')}</Text>
        <Text>{backendAddress === null ? t('privacyBundled') : t('privacyBackend', { address: backendAddress })}</Text>
        {Platform.OS === 'web' && <Text>{t('privacyLinks')}</Text>}
        {backendAddress !== null && <Text>{t('privacyVideo')}</Text>}
        <Text>{t('privacyMail')}</Text>
      </Section>
      <ListRow
        title={t('licences')}
        detail={t('licencesDetail')}
        leading={<Icon as={Scale} />}
        testID="licences"
        onPress={() => navigation.navigate('Licences')}
      />
    </Screen>
  );
}
