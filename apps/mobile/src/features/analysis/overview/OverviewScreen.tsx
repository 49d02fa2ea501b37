import { CARDS, EXTRAS, type Section } from '@curve-sketch/core/steps';
import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useCallback, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Navigation, type ScreenProps } from '../../../navigation/routes';
import { Button, IconButton, Panel, Screen, sizes, space, Text, useLocale, useMessages } from '../../../ui';
import { InteractiveGraph } from '../../../ui/graph';
import { StepList } from '../../../ui/steps';
import { Definition, type StudiedFunction, useSchoolOptions, WithFunction } from '../../../ui/studied';
import { messages } from '../messages';
import { useFirstScreenFirst } from '../useFirstScreenFirst';
import { warmUp } from '../warmUp';
import { SectionCard } from './SectionCard';

const LEAST_CARD_HEIGHT = 200;

function Overview({ f, analysis, expansion }: StudiedFunction): ReactElement {
  const t = useMessages(messages);
  const locale = useLocale();
  const navigation = useNavigation<Navigation>();
  const options = useSchoolOptions();
  const shown = useFirstScreenFirst(f, LEAST_CARD_HEIGHT);
  const isComplete = shown === Infinity;
  useEffect(() => warmUp([analysis], options, locale), [analysis, options, locale]);

  const onOpen = useCallback((section: Section) => navigation.navigate('Steps', { f, section }), [navigation, f]);
  const share = useCallback(() => navigation.navigate('Share', { f }), [navigation, f]);
  const headerActions = useMemo(() => <IconButton label={t('share')} icon={Share} onPress={share} />, [t, share]);

  return (
    <Screen
      testID="overview"
      headerActions={headerActions}
      aside={isComplete ? <InteractiveGraph analysis={analysis} onOpenSteps={onOpen} /> : <View />}
    >
      <View>
        <Panel>
          <Definition cubic={analysis.cubic} size={sizes.previewFormula} />
        </Panel>
        {expansion.length > 0 && (
          <View testID="expansion" style={styles.part}>
            <Text variant="subheading" level={2}>
              {t('expansion')}
            </Text>
            <StepList steps={expansion} />
          </View>
        )}
        {CARDS.slice(0, shown).map((section, index) => (
          <SectionCard key={section} number={index + 1} {...{ section, analysis, options, onOpen }} />
        ))}
      </View>
      {isComplete && (
        <>
          <View style={styles.part}>
            <Text variant="heading" level={2}>
              {t('more')}
            </Text>
            {EXTRAS.map((section) => (
              <SectionCard key={section} {...{ section, analysis, options, onOpen }} />
            ))}
          </View>
          <Button kind="secondary" icon={Share} label={t('share')} testID="share" onPress={share} />
        </>
      )}
    </Screen>
  );
}

export default function OverviewScreen({ route }: ScreenProps<'Overview'>): ReactElement {
  return <WithFunction f={route.params?.f}>{(studied) => <Overview {...studied} />}</WithFunction>;
}

const styles = StyleSheet.create({ part: { paddingTop: space.l } });
