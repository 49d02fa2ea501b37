import { type DrawnRow, EM, naturalWidth, setLines } from '@curve-sketch/typeset/drawing';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyphs } from './Glyphs';
import { Sideways } from './Sideways';
import { useRoom } from './useRoom';

interface LinesProps {
  readonly rows: readonly DrawnRow[];
  readonly size: number;
  readonly color: string;
  readonly align: 'left' | 'center';
  readonly inline?: boolean;
  /** From `labelled`. */
  readonly label: object;
  readonly testID?: string;
}

const SMALLEST_SHARE = 0.7;
/** A row that is only just too wide reads better a little smaller than with one term on a line of its own. */
const SHARE_TO_SAVE_A_BREAK = 0.88;

function fittedSize(rows: readonly DrawnRow[], size: number, room: number): number {
  const sizeToFit = (width: number): number => Math.min(size, (room * EM) / (width + 1));
  const unbroken = sizeToFit(naturalWidth(rows));
  if (unbroken >= size * SHARE_TO_SAVE_A_BREAK) return unbroken;
  const widestPiece = Math.max(...rows.flat(2).map(({ width }) => width));
  return Math.max(size * SMALLEST_SHARE, sizeToFit(widestPiece));
}

/** Breaks rows to the width of the column. A piece that is wider still shrinks a little, and then scrolls. */
export function Lines({ rows, size, color, align, inline, label, testID }: LinesProps): ReactElement {
  const { room, ref, onLayout } = useRoom(inline ? 0 : (naturalWidth(rows) * size) / EM);
  const fitted = fittedSize(rows, size, room);
  const drawing = useMemo(() => setLines(rows, (room * EM) / fitted), [rows, room, fitted]);
  return (
    <View ref={ref} onLayout={inline ? undefined : onLayout} style={!inline && [styles.column, styles[align]]}>
      <Sideways overflows={(drawing.width * fitted) / EM > room + 1}>
        <View {...label} testID={testID}>
          <Glyphs drawing={drawing} size={fitted} color={color} />
        </View>
      </Sideways>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'stretch', maxWidth: '100%' },
  left: { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
});
