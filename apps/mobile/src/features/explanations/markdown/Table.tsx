import { type TableRow } from '@curve-sketch/typeset/markdown';
import { type ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { space, Text, useFontScale, useTheme } from '../../../ui';
import { Inlines } from './Inlines';

const MIN_COLUMN_WIDTH = 88;

interface TableProps {
  readonly head: TableRow;
  readonly rows: readonly TableRow[];
}

/** Equal columns, which scroll sideways once they would get too narrow to read. */
export function Table({ head, rows }: TableProps): ReactElement {
  const { colors } = useTheme();
  const minWidth = head.length * MIN_COLUMN_WIDTH * useFontScale();
  return (
    <ScrollView
      horizontal
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      contentContainerStyle={{ width: '100%', minWidth }}
    >
      <View role="table" style={styles.fill}>
        {[head, ...rows].map((cells, row) => (
          <View
            key={row}
            role="row"
            style={[styles.row, { borderColor: colors.rule }, row === 0 && { backgroundColor: colors.panel }]}
          >
            {cells.map((content, column) => (
              <View
                key={column}
                role={row === 0 && content.length > 0 ? 'columnheader' : 'cell'}
                style={[styles.fill, styles.cell]}
              >
                <Text variant={row === 0 ? 'strong' : 'body'}>
                  <Inlines content={content} />
                </Text>
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', borderBottomWidth: 1 },
  cell: { padding: space.s, justifyContent: 'center' },
});
