import { type Claim, type Expr, toTexRows, toText, toTextRows } from '@curve-sketch/core/formula';
import { toSpeech } from '@curve-sketch/language/notation';
import { EM, LINE_BOXES, ROW_GAP } from '@curve-sketch/typeset/drawing';
import { memo, type ReactElement, useMemo } from 'react';
import { Text, View } from 'react-native';
import { useLocale } from '../locale';
import { type ColorName, mathFont, sizes, useFontScale, useTheme } from '../theme';
import { labelled } from './labelled';
import { Lines } from './Lines';
import { useTypesetter } from './typesetter';

interface FormulaProps {
  readonly claim: Claim | Expr;
  readonly size?: number;
  readonly color?: ColorName;
  readonly align?: 'left' | 'center';
  /** As wide as it needs and never broken, for a place in a row. Otherwise it fills its column and wraps. */
  readonly inline?: boolean;
  readonly testID?: string;
}

function lineHeightOf(texRow: readonly (readonly string[])[]): number {
  const { ascent, depth } = LINE_BOXES[texRow.join().includes('\\frac') ? 'withFraction' : 'plain'];
  return ascent + depth;
}

/** A typeset claim or term. Until the typesetter has loaded, its plain text holds its place. */
export const Formula = memo(function Formula(props: FormulaProps): ReactElement {
  const { claim, color = 'ink', align = 'left', inline, testID } = props;
  const size = (props.size ?? sizes.formula) * useFontScale();
  const locale = useLocale();
  const ink = useTheme().colors[color];
  const typesetter = useTypesetter();
  const tex = useMemo(() => toTexRows(claim, locale), [claim, locale]);
  const label = useMemo(() => labelled(toSpeech(claim, locale), toText(claim, locale)), [claim, locale]);
  const rows = useMemo(() => typesetter?.drawRows(tex), [typesetter, tex]);

  if (rows) return <Lines {...{ rows, size, align, inline, label, testID }} color={ink} />;
  const textStyle = { ...mathFont, fontSize: size, lineHeight: size * 1.3, color: ink, textAlign: align };
  return (
    <View {...label} testID={testID} style={{ gap: (ROW_GAP * size) / EM, alignSelf: inline ? 'auto' : 'stretch' }}>
      {toTextRows(claim, locale).map((row, index) => (
        <View key={index} style={{ justifyContent: 'center', minHeight: (lineHeightOf(tex[index] ?? []) * size) / EM }}>
          <Text allowFontScaling={false} style={textStyle}>
            {row}
          </Text>
        </View>
      ))}
    </View>
  );
});
