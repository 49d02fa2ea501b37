import { VALUE_TABLE_MAX_ROWS } from '@curve-sketch/core/analysis';
import { refusalText } from '@curve-sketch/language/refusals';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MathField, Notice, space, Text, textSize, useAnnouncement, useLocale, useMessages } from '../../../ui';
import { messages } from '../messages';
import { type InputField, type InputName, type InputTexts } from '../../../ui/sectionInputs';

interface InputFieldsProps {
  readonly fields: readonly InputField[];
  readonly onChange: (texts: InputTexts) => void;
}

/** The steps follow once the student pauses, so that a lone minus sign is not met with an error. */
const TYPING_PAUSE_MS = 300;

const testIdOf = (name: InputName): string => (name === 'start' ? 'newton-start' : `input-${name}`);

export function InputFields({ fields, onChange }: InputFieldsProps): ReactElement {
  const t = useMessages(messages);
  const locale = useLocale();
  const [drafts, setDrafts] = useState<InputTexts | null>(null);
  useEffect(() => {
    if (!drafts) return undefined;
    const timer = setTimeout(() => {
      onChange(drafts);
      setDrafts(null);
    }, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [drafts, onChange]);

  const rows = VALUE_TABLE_MAX_ROWS;
  const errorOf = ({ problem }: InputField): string | undefined =>
    problem && (typeof problem === 'string' ? t(problem, { rows }) : refusalText(problem, locale));
  const error = fields.map(errorOf).find(Boolean);
  useAnnouncement(error);

  return (
    <View style={styles.form}>
      <View style={styles.fields}>
        {fields.map((field) => (
          <MathField
            key={field.name}
            layout="number"
            label={t(field.name)}
            value={drafts?.[field.name] ?? field.text}
            error={errorOf(field)}
            hideError
            testID={testIdOf(field.name)}
            onChangeText={(text) => setDrafts((before) => ({ ...before, [field.name]: text }))}
            style={styles.field}
          />
        ))}
      </View>
      {error ? (
        <Notice tone="wrong" testID="input-error">
          {error}
        </Notice>
      ) : (
        <Text variant="caption" tone="quiet">
          {fields.some(({ name }) => name === 'step') ? t('rangeAndRows', { rows }) : t('range')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.xs },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: textSize(84) },
});
