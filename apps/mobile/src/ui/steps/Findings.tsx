import { type Finding } from '@curve-sketch/core/steps';
import { toSpeech } from '@curve-sketch/language/notation';
import { say } from '@curve-sketch/language/steps';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Formula } from '../formula';
import { useLocale } from '../locale';
import { Marker } from '../Marker';
import { Text } from '../Text';
import { space } from '../theme';
import { ideaOf } from './ideaOf';

/** The findings as one label, for a control that holds them. */
export function useSpokenFindings(findings: readonly Finding[]): string {
  const locale = useLocale();
  return findings
    .map(({ say: label, claim }) => say(label, locale) + (claim ? `: ${toSpeech(claim, locale)}` : ''))
    .join('. ');
}

/** The results of a section, each below its label. */
export function Findings({ findings }: { readonly findings: readonly Finding[] }): ReactElement {
  const locale = useLocale();
  return (
    <View style={styles.findings}>
      {findings.map(({ say: label, claim }, index) => {
        const idea = ideaOf(claim);
        return (
          <View key={index}>
            <View style={styles.label}>
              {idea && <Marker idea={idea} size={12} />}
              <Text variant={claim ? 'caption' : 'body'} tone={claim ? 'quiet' : 'ink'} style={styles.text}>
                {say(label, locale)}
              </Text>
            </View>
            {claim && <Formula claim={claim} />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  findings: { gap: space.s },
  label: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  text: { flex: 1 },
});
