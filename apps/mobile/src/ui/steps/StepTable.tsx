import { type Table } from '@curve-sketch/core/formula';
import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, Text as NativeText, View, type ViewStyle } from 'react-native';
import { Glyphs } from '../formula/Glyphs';
import { labelled } from '../formula/labelled';
import { Sideways } from '../formula/Sideways';
import { useTypesetter } from '../formula/typesetter';
import { useRoom } from '../formula/useRoom';
import { useLocale, useMessages } from '../locale';
import { Text } from '../Text';
import { type Colors, mathFont, space, useFontScale, useTheme } from '../theme';
import { messages } from './messages';
import { type CellLayout, isListOfNumbers, layOutTable } from './tableLayout';

const SIZE = 18;
const SMALLEST_SHARE = 0.76;

const hasHead = ({ kind }: Table): boolean => kind !== 'horner' && kind !== 'division';

/** The lines and shading that each kind of table has on paper. */
function cellStyle(table: Table, row: number, column: number, colors: Colors): ViewStyle {
  const { kind, rows, ruledRows } = table;
  const isRuled = ruledRows.includes(row);
  if (kind === 'division') {
    const subtracted = (rows[row - 1] ?? []).map(Boolean);
    const isUnderlined = isRuled && column >= subtracted.indexOf(true) && column <= subtracted.lastIndexOf(true);
    return { alignItems: 'flex-end', borderTopWidth: 1, borderColor: isUnderlined ? colors.ink : 'transparent' };
  }
  if (kind === 'horner') {
    const isRemainder = row === rows.length - 1 && column === (rows[row]?.length ?? 0) - 1;
    return {
      alignItems: 'flex-end',
      borderColor: colors.ink,
      borderTopWidth: isRuled ? 1 : 0,
      borderRightWidth: column === 0 ? 1 : 0,
      backgroundColor: isRemainder ? colors.panel : undefined,
    };
  }
  return {
    alignItems: isListOfNumbers(table) ? 'flex-start' : 'center',
    borderBottomWidth: 1,
    borderColor: colors.rule,
    backgroundColor: row === 0 ? colors.panel : undefined,
  };
}

function contentOf({ text, padded, spoken, drawing }: CellLayout, size: number, color: string): ReactElement | null {
  if (text === '') return null;
  if (drawing) {
    return (
      <View {...labelled(spoken, text)}>
        <Glyphs drawing={drawing} size={size} color={color} />
      </View>
    );
  }
  return (
    <NativeText allowFontScaling={false} style={[mathFont, { fontSize: size, lineHeight: size * 1.4, color }]}>
      {padded}
    </NativeText>
  );
}

/** A table that is too wide shrinks a little, and then scrolls. */
export const StepTable = memo(function StepTable({ table }: { readonly table: Table }): ReactElement {
  const t = useMessages(messages);
  const locale = useLocale();
  const { colors } = useTheme();
  const typesetter = useTypesetter();
  const layout = useMemo(() => layOutTable(table, locale, typesetter), [table, locale, typesetter]);
  const fullSize = SIZE * useFontScale();
  const { room, ref, onLayout } = useRoom(layout.width * fullSize);
  const size = Math.min(fullSize, Math.max(fullSize * SMALLEST_SHARE, room / layout.width));
  const overflows = layout.width * size > room + 1;

  return (
    <View ref={ref} onLayout={onLayout} style={styles.frame}>
      {overflows && (
        <Text variant="caption" tone="quiet" aria-hidden>
          {t('scrolls')}
        </Text>
      )}
      <Sideways overflows={overflows}>
        <View role="table" aria-label={t(table.kind)} testID={`table-${table.kind}`}>
          {layout.rows.map((cells, row) => (
            <View key={row} role="row" style={styles.row}>
              {cells.map((cell, column) => (
                <View
                  key={column}
                  role={row === 0 && hasHead(table) && cell.text !== '' ? 'columnheader' : 'cell'}
                  style={[
                    styles.cell,
                    cellStyle(table, row, column, colors),
                    {
                      width: (layout.columnWidths[column] ?? 0) * size,
                      paddingLeft: layout.padding * size,
                      paddingRight: cell.drawing ? (layout.padding + cell.inset) * size : 0,
                    },
                  ]}
                >
                  {contentOf(cell, size, colors.ink)}
                </View>
              ))}
            </View>
          ))}
        </View>
      </Sideways>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { alignItems: 'flex-start', gap: space.xs },
  row: { flexDirection: 'row' },
  cell: { justifyContent: 'center', paddingVertical: 3 },
});
