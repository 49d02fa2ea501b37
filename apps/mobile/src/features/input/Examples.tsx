import { cubicExpr, type Expr } from '@curve-sketch/core/formula';
import { parseTerm } from '@curve-sketch/core/input';
import { toSpeech } from '@curve-sketch/language/notation';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  announce,
  sizes,
  space,
  Text,
  Touchable,
  useFontScale,
  useLocale,
  useMessages,
  useScroller,
  useTheme,
} from '../../ui';
import { Formula } from '../../ui/formula';
import { messages } from './messages';

function example(name: keyof typeof messages, term: string): { name: keyof typeof messages; term: string; expr: Expr } {
  const parsed = parseTerm(term);
  if (!parsed.ok) throw new Error(`The example ${term} is not a cubic.`);
  return { name, term, expr: parsed.value.written ?? cubicExpr(parsed.value.cubic) };
}

const examples = [
  example('symmetric', 'x³ − 3x'),
  example('guessZero', 'x³ − 7x + 6'),
  example('doubleZero', '(x − 2)²(x + 1)'),
  example('saddle', '0.5x³ + 4'),
];

const LEAST_WIDTH = 140;

export const Examples = memo(function Examples({ onPick }: { readonly onPick: (term: string) => void }): ReactElement {
  const t = useMessages(messages);
  const locale = useLocale();
  const { colors } = useTheme();
  const scroller = useScroller();
  const minWidth = LEAST_WIDTH * useFontScale();
  return (
    <View style={styles.examples}>
      <Text variant="subheading" level={2}>
        {t('examples')}
      </Text>
      <View style={styles.grid}>
        {examples.map(({ name, term, expr }) => {
          const formula = toSpeech(expr, locale);
          const pick = (): void => {
            onPick(term);
            scroller.scrollTo(0);
            announce(t('entered', { formula }));
          };
          return (
            <Touchable
              key={name}
              label={`${t(name)}: ${formula}`}
              testID="example"
              onPress={pick}
              style={[styles.example, { minWidth, borderColor: colors.rule }]}
            >
              <Formula claim={expr} size={17} />
              <Text variant="caption" tone="quiet">
                {t(name)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  examples: { gap: space.s, marginTop: space.s },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  example: { flexBasis: '40%', flexGrow: 1, padding: space.s, borderWidth: 1, borderRadius: sizes.radius },
});
