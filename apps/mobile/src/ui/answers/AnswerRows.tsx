import { blankRows, type Marking, MAX_ROWS, type Question, type TypedRow } from '@curve-sketch/core/practice';
import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { useMessages } from '../locale';
import { Text } from '../Text';
import { space } from '../theme';
import { Touchable } from '../Touchable';
import { AnswerRow, type RowName } from './AnswerRow';
import { messages } from './messages';

export interface CheckedRows {
  readonly rows: readonly TypedRow[];
  readonly marking: Marking;
}

interface AnswerRowsProps {
  readonly question: Question;
  readonly nameOf: (index: number) => RowName;
  readonly rows: readonly TypedRow[];
  readonly onChange: (rows: readonly TypedRow[]) => void;
  readonly checked?: CheckedRows;
  /** Enter in the very last field. */
  readonly onSubmit?: () => void;
  readonly testID: string;
}

/** A verdict lasts as long as its field holds what was checked. */
function verdictsStillTrue(
  row: TypedRow,
  index: number,
  question: Question,
  checked?: CheckedRows,
): Marking['verdicts'][number] {
  const unchanged = question.fields.filter((field) => row[field] === checked?.rows[index]?.[field]);
  return Object.fromEntries(unchanged.map((field) => [field, checked?.marking.verdicts[index]?.[field]]));
}

/** The fields of one question. Where the number of answers is part of the question, the student adds the rows. */
export function AnswerRows({
  question,
  nameOf,
  rows,
  onChange,
  checked,
  onSubmit,
  testID,
}: AnswerRowsProps): ReactElement {
  const t = useMessages(messages);
  const [addedIndex, setAddedIndex] = useState<number>();
  const [setAside, setSetAside] = useState<readonly TypedRow[]>(blankRows(question));
  const isOpen = question.rowCount === 'any';
  const isNone = rows.length === 0;

  const add = (): void => {
    setAddedIndex(rows.length);
    onChange([...rows, {}]);
  };
  const toggleNone = (): void => {
    setAddedIndex(undefined);
    setSetAside(rows);
    onChange(isNone ? setAside : []);
  };

  return (
    <View style={styles.rows}>
      {rows.map((row, index) => (
        <AnswerRow
          key={index}
          name={nameOf(index)}
          fields={question.fields}
          row={row}
          verdicts={verdictsStillTrue(row, index, question, checked)}
          onChange={(changed) => onChange(rows.map((other, at) => (at === index ? changed : other)))}
          onRemove={isOpen && rows.length > 1 ? () => onChange(rows.filter((_, at) => at !== index)) : undefined}
          onSubmit={index === rows.length - 1 ? onSubmit : undefined}
          isNew={index === addedIndex}
          testID={`${testID}-${index + 1}`}
        />
      ))}
      {isOpen && (
        <View style={styles.controls}>
          <Button
            kind="plain"
            icon={Plus}
            label={t('add')}
            onPress={isNone ? toggleNone : add}
            disabled={rows.length >= MAX_ROWS}
            testID={`${testID}-add`}
          />
          <Touchable
            role="checkbox"
            aria-checked={isNone}
            label={t('none')}
            onPress={toggleNone}
            testID={`${testID}-none`}
            style={styles.none}
          >
            <Icon as={isNone ? SquareCheck : Square} color={isNone ? 'accent' : 'outline'} />
            <Text style={styles.noneText}>{t('none')}</Text>
          </Touchable>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.s },
  controls: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  none: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  noneText: { flexShrink: 1 },
});
