import { num, toText } from '@curve-sketch/core/formula';
import { exactText } from '@curve-sketch/core/number';
import { compareMethods, type MethodSummary } from '@curve-sketch/core/steps';
import { methodNames, obstacleReasons, say } from '@curve-sketch/language/steps';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Navigation, type ScreenProps } from '../../../navigation/routes';
import { Button, Screen, space, Text, useLocale, useMessages, useTheme } from '../../../ui';
import { Formula } from '../../../ui/formula';
import { Definition, type StudiedFunction, useSchoolOptions, WithFunction } from '../../../ui/studied';
import { messages } from '../messages';

function Comparison({ f, analysis }: StudiedFunction): ReactElement {
  const t = useMessages(messages);
  const nameOf = useMessages(methodNames);
  const reasonOf = useMessages(obstacleReasons);
  const locale = useLocale();
  const { colors } = useTheme();
  const navigation = useNavigation<Navigation>();
  const school = useSchoolOptions();
  const { methods, quickest, why, newtonStart } = useMemo(() => compareMethods(analysis, school), [analysis, school]);
  const start = exactText(newtonStart);

  const details = ({ method, stepCount, result, remark }: MethodSummary): ReactElement => (
    <>
      <Text variant="strong">
        {[
          t('stepCount', { count: stepCount }),
          ...(method === quickest ? [t('quickest')] : []),
          ...(method === 'newton' ? [`x₀ = ${toText(num(newtonStart, 'decimal'), locale)}`] : []),
        ].join(' · ')}
      </Text>
      {result && <Formula claim={result} />}
      <Text tone="quiet">{say(method === quickest ? why : remark, locale)}</Text>
      <Button
        kind="secondary"
        label={t('useInstead', { method: nameOf(method) })}
        onPress={() => navigation.popTo('Steps', { f, section: 'zeros', method, start })}
      />
    </>
  );

  return (
    <Screen testID="comparison">
      <Definition cubic={analysis.cubic} />
      <View style={styles.methods}>
        {methods.map((summary) => (
          <View
            key={summary.method}
            testID={`compare-${summary.method}`}
            style={[styles.method, { borderColor: colors.rule }]}
          >
            <Text variant="subheading" level={2}>
              {nameOf(summary.method)}
            </Text>
            {summary.obstacle ? (
              <Text tone="quiet">{t('unavailable', { reason: reasonOf(summary.obstacle) })}</Text>
            ) : (
              details(summary)
            )}
          </View>
        ))}
      </View>
    </Screen>
  );
}

export default function CompareScreen({ route }: ScreenProps<'Compare'>): ReactElement {
  return <WithFunction f={route.params?.f}>{(studied) => <Comparison {...studied} />}</WithFunction>;
}

const styles = StyleSheet.create({
  methods: { flexDirection: 'row', flexWrap: 'wrap', gap: space.l },
  method: { flexGrow: 1, flexShrink: 1, flexBasis: 280, gap: space.s, borderTopWidth: 1, paddingTop: space.m },
});
