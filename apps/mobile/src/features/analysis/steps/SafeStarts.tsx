import { type Analysis, suggestStarts } from '@curve-sketch/core/analysis';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space, Text, Touchable, useLocale, useMessages, useTheme } from '../../../ui';
import { messages } from '../messages';
import { inputText } from '../../../ui/sectionInputs';

interface SafeStartsProps {
  readonly analysis: Analysis;
  readonly onChoose: (start: string) => void;
}

/** One start value for each simple zero, to tap. */
export function SafeStarts({ analysis, onChoose }: SafeStartsProps): ReactElement | null {
  const t = useMessages(messages);
  const locale = useLocale();
  const { colors } = useTheme();
  const starts = useMemo(() => suggestStarts(analysis), [analysis]);
  if (starts.length === 0) return null;
  return (
    <View style={styles.row}>
      <Text variant="caption" tone="quiet">
        {t('goodStarts')}
      </Text>
      {starts.map(({ start }, index) => {
        const text = inputText(start, locale);
        const value = text.replace('-', '−');
        return (
          <Touchable
            key={index}
            label={t('startFrom', { value })}
            onPress={() => onChoose(text)}
            style={[styles.chip, { backgroundColor: colors.panel }]}
          >
            <Text variant="strong" tone="accent">
              {value}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
  chip: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.s, borderRadius: sizes.radius },
});
