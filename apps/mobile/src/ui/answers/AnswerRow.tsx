import { type Field, type Marking, type TypedRow, type Verdict } from '@curve-sketch/core/practice';
import { refusalText } from '@curve-sketch/language/refusals';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../Button';
import { Choice } from '../Choice';
import { MathField } from '../keypad/MathField';
import { useLocale, useMessages } from '../locale';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { mathFont, space, textSize } from '../theme';
import { messages } from './messages';
import { gradeOf, VerdictMark } from './VerdictMark';

export interface RowName {
  /** In words, as a screen reader says it. */
  readonly label: string;
  /** What stands before a single field, such as f′(x) =. */
  readonly prefix?: string;
}

interface AnswerRowProps {
  readonly name: RowName;
  readonly fields: readonly Field[];
  readonly row: TypedRow;
  readonly verdicts: Marking['verdicts'][number];
  readonly onChange: (row: TypedRow) => void;
  readonly onRemove?: () => void;
  /** Enter in the row's last field. If left out, it moves on. */
  readonly onSubmit?: () => void;
  readonly isNew: boolean;
  readonly testID: string;
}

const LIMITS = [
  { value: '-∞', label: '−∞' },
  { value: '+∞', label: '+∞' },
];

const isChoice = (field: Field): field is 'kind' | 'limit' => field === 'kind' || field === 'limit';

/** One value, term, point or limit, with a verdict at each of its fields. */
export function AnswerRow(props: AnswerRowProps): ReactElement {
  const { name, fields, row, verdicts, onChange, onRemove, onSubmit, isNew, testID } = props;
  const t = useMessages(messages);
  const locale = useLocale();
  const typed = fields.filter((field) => !isChoice(field));
  const choice = fields.find(isChoice);
  const isPoint = typed.length > 1;

  const labelOf = (field: Field): string =>
    isPoint && field !== 'term' && field !== 'limit' ? t(field, { row: name.label }) : name.label;
  const problemOf = (field: Field, verdict: Verdict | undefined = verdicts[field]): string | undefined => {
    if (verdict?.is === 'unreadable') return refusalText(verdict.refusal, locale);
    return verdict?.is === 'empty' ? t(isChoice(field) ? 'unchosen' : 'empty') : undefined;
  };
  const markOf = (field: Field): ReactElement => (
    <VerdictMark verdict={verdicts[field]} fieldLabel={labelOf(field)} testID={`${testID}-${field}`} />
  );
  const removeButton = onRemove && (
    <IconButton
      icon={CircleMinus}
      color="quiet"
      label={t('remove', { row: name.label })}
      onPress={onRemove}
      testID={`${testID}-remove`}
    />
  );

  return (
    <View style={styles.row}>
      {isPoint && onRemove && (
        <View style={styles.line}>
          <Text variant="caption" tone="quiet" style={styles.grow}>
            {name.label}
          </Text>
          {removeButton}
        </View>
      )}
      {typed.length > 0 && (
        <View style={styles.fields}>
          {typed.map((field, index) => (
            <View key={field} style={[styles.line, styles.cell]}>
              {(isPoint || name.prefix) && (
                <Text aria-hidden style={[styles.prefix, field === 'term' && styles.termPrefix]}>
                  {isPoint ? `${field} =` : name.prefix}
                </Text>
              )}
              <MathField
                layout={field === 'term' ? 'term' : 'answer'}
                label={labelOf(field)}
                caption={null}
                value={row[field] ?? ''}
                onChangeText={(text) => onChange({ ...row, [field]: text })}
                onSubmit={index === fields.length - 1 ? onSubmit : undefined}
                autoFocus={isNew && index === 0}
                verdict={gradeOf(verdicts[field])}
                error={problemOf(field)}
                hideError
                style={styles.grow}
                inputStyle={isPoint && styles.narrowInput}
                testID={`${testID}-${field}`}
              />
              {markOf(field)}
              {!isPoint && removeButton}
            </View>
          ))}
        </View>
      )}
      {choice === 'limit' && <Text aria-hidden>{name.label}</Text>}
      {choice && (
        <View style={styles.line}>
          <View style={styles.grow}>
            <Choice
              label={labelOf(choice)}
              hideLabel
              options={(choice === 'limit'
                ? LIMITS
                : (['max', 'min'] as const).map((value) => ({ value, label: t(value) }))
              ).map((option) => ({ ...option, testID: `${testID}-${option.value}` }))}
              value={row[choice]}
              onChange={(value) => onChange({ ...row, [choice]: value })}
            />
          </View>
          {markOf(choice)}
        </View>
      )}
      {fields.map((field) => {
        const problem = problemOf(field);
        return (
          problem && (
            <Notice key={field} tone="wrong" testID={`${testID}-${field}-problem`}>
              {isPoint && !isChoice(field) ? t('fieldProblem', { field, problem }) : problem}
            </Notice>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.s },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: textSize(130) },
  grow: { flex: 1, minWidth: 0 },
  prefix: { ...mathFont, fontSize: textSize(20), lineHeight: textSize(26), fontStyle: 'italic', marginRight: space.xs },
  termPrefix: { minWidth: textSize(62) },
  narrowInput: { paddingHorizontal: space.s },
});
