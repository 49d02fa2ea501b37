import { EM } from '@curve-sketch/typeset/drawing';
import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { type ColorName, mathFont, sizes, textSize, useFontScale, useTheme } from '../theme';
import { Glyphs } from './Glyphs';
import { labelled } from './labelled';
import { Lines } from './Lines';
import { useTypesetter } from './typesetter';

interface TexFormulaProps {
  readonly tex: string;
  /** On lines of its own. Otherwise it belongs inside a `Text`, and wraps with the words. */
  readonly display?: boolean;
  readonly size?: number;
  readonly color?: ColorName;
}

/** The TeX font runs small: this size matches body text. */
const IN_TEXT_SIZE = 17;

/** TeX that the author wrote. Where it is broken, and until the typesetter has loaded, its source shows. */
export const TexFormula = memo(function TexFormula(props: TexFormulaProps): ReactElement {
  const { tex, display = false, size: plainSize = display ? sizes.formula : IN_TEXT_SIZE, color = 'ink' } = props;
  const size = plainSize * useFontScale();
  const ink = useTheme().colors[color];
  const formula = useTypesetter()?.drawAuthorTex(tex, display);
  const rows = useMemo(() => (formula ? [formula.row] : []), [formula]);

  if (!formula) return <Text style={[mathFont, { fontSize: textSize(plainSize), color: ink }]}>{tex}</Text>;
  const label = labelled(formula.text, formula.text);
  if (display) return <Lines rows={rows} size={size} color={ink} align="center" label={label} />;

  // A view in a text stands on the baseline, so each piece takes the room of its ascent and hangs below it.
  return (
    <>
      {formula.row.flat().map((piece, index) => (
        <View
          key={index}
          {...(index === 0 ? label : { 'aria-hidden': true })}
          style={{ width: (piece.width * size) / EM, height: (piece.ascent * size) / EM }}
        >
          <View style={styles.hanging}>
            <Glyphs drawing={piece} size={size} color={ink} />
          </View>
        </View>
      ))}
    </>
  );
});

const styles = StyleSheet.create({ hanging: { position: 'absolute', top: 0, left: 0 } });
