import { type Analysis } from '@curve-sketch/core/analysis';
import { findingsFor, type SchoolOptions, type Section } from '@curve-sketch/core/steps';
import { sectionTitles } from '@curve-sketch/language/steps';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement, useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon, space, Text, Touchable, useMessages, useTheme } from '../../../ui';
import { Graph } from '../../../ui/graph';
import { Findings, useSpokenFindings } from '../../../ui/steps';
import { messages } from '../messages';

interface SectionCardProps {
  readonly section: Section;
  /** The seven cards are numbered; the sections below them are not. */
  readonly number?: number;
  readonly analysis: Analysis;
  readonly options: SchoolOptions;
  readonly onOpen: (section: Section) => void;
}

/** These have no result until the student has chosen something. */
const TEASERS: Partial<Record<Section, keyof typeof messages>> = {
  tangent: 'tangentTeaser',
  valueTable: 'valueTableTeaser',
  interval: 'intervalTeaser',
};

export const SectionCard = memo(function SectionCard(props: SectionCardProps): ReactElement {
  const { section, number, analysis, options, onOpen } = props;
  const t = useMessages(messages);
  const title = useMessages(sectionTitles)(section);
  const { colors } = useTheme();
  const teaser = TEASERS[section];
  const findings = useMemo(
    () => (teaser || section === 'graph' ? [] : findingsFor(section, analysis, options)),
    [teaser, section, analysis, options],
  );
  const spoken = useSpokenFindings(findings);
  return (
    <Touchable
      role="link"
      label={`${title}. ${teaser ? t(teaser) : spoken}`}
      // A browser names the link by its contents, spoken formulas included, which voice control can then match.
      {...(Platform.OS === 'web' && { 'aria-label': undefined })}
      testID={`card-${section}`}
      onPress={() => onOpen(section)}
      style={[styles.card, { borderColor: colors.rule }]}
    >
      <View style={styles.head}>
        {number !== undefined && (
          <Text variant="subheading" tone="accent" style={styles.number}>
            {number}
          </Text>
        )}
        <Text variant="subheading" style={styles.title}>
          {title}
        </Text>
        <Icon as={ChevronRight} color="outline" size={20} />
      </View>
      {section === 'graph' ? (
        <Graph analysis={analysis} />
      ) : (
        <View style={number !== undefined && styles.indented}>
          {teaser ? <Text tone="quiet">{t(teaser)}</Text> : <Findings findings={findings} />}
        </View>
      )}
    </Touchable>
  );
});

const NUMBER_WIDTH = 18;

const styles = StyleSheet.create({
  card: { gap: space.s, paddingVertical: space.l, borderBottomWidth: 1 },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  number: { minWidth: NUMBER_WIDTH, alignSelf: 'flex-start' },
  title: { flex: 1 },
  indented: { paddingLeft: NUMBER_WIDTH + space.s },
});
