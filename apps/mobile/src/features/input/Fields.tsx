import { COEFFICIENT_NAMES } from '@curve-sketch/core/algebra';
import { refusalText } from '@curve-sketch/language/refusals';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  MathField,
  mathFont,
  Notice,
  space,
  Text,
  textSize,
  useAnnouncement,
  useFontScale,
  useLocale,
  useMessages,
} from '../../ui';
import { type FieldName, isUnfinished } from './entry';
import { messages } from './messages';
import { type Draft } from './useDraft';

interface FieldsProps {
  readonly draft: Draft;
  readonly onSubmit: () => void;
}

interface Remark {
  readonly field: FieldName;
  readonly text: string;
  readonly isError: boolean;
}

/** Fits −999.9999. With larger text the fields go one below the other. */
const LEAST_FIELD_WIDTH = 132;

/** The four coefficients and the whole term: two ways to type the same function. */
export function Fields({ draft, onSubmit }: FieldsProps): ReactElement {
  const t = useMessages(messages);
  const locale = useLocale();
  const minWidth = LEAST_FIELD_WIDTH * useFontScale();
  const [focused, setFocused] = useState<FieldName>();

  const remarks = ([...COEFFICIENT_NAMES, 'term'] as const).flatMap((field): Remark[] => {
    const refusal = draft.refusals[field];
    if (!refusal) return [];
    const isEarly = refusal.code === 'empty' || (field === focused && isUnfinished(refusal));
    const subject =
      field === 'term' || refusal.code === 'leadingZero' || refusal.code === 'outOfRange' ? '' : `${field}: `;
    return [{ field, text: subject + refusalText(refusal, locale), isError: !isEarly }];
  });
  const remarkOn = (name: FieldName): Remark | undefined => remarks.find(({ field }) => field === name);
  const coefficientRemarks = remarks.filter(({ field }) => field !== 'term');
  const termRemark = remarkOn('term');
  useAnnouncement(coefficientRemarks.flatMap(({ text, isError }) => (isError ? [text] : [])).join(' '));

  const propsOf = (field: FieldName): Omit<ComponentProps<typeof MathField>, 'label' | 'layout'> => ({
    value: draft.texts[field],
    error: remarkOn(field)?.isError ? remarkOn(field)?.text : undefined,
    onChangeText: (text) => draft.type(field, text),
    onFocus: () => setFocused(field),
    onBlur: () => setFocused(undefined),
    onSubmit: field === 'd' || field === 'term' ? onSubmit : undefined,
  });

  return (
    <View style={styles.fields}>
      <View style={styles.coefficients}>
        <View style={styles.grid}>
          {COEFFICIENT_NAMES.map((name) => (
            <View key={name} style={[styles.cell, { minWidth }]}>
              <Text aria-hidden style={styles.letter}>
                {name}
              </Text>
              <MathField
                {...propsOf(name)}
                layout="number"
                label={t('coefficient', { name })}
                caption={null}
                hideError
                placeholder={name === 'a' ? undefined : '0'}
                testID={`coefficient-${name}`}
                style={styles.field}
                inputStyle={styles.input}
              />
            </View>
          ))}
        </View>
        {coefficientRemarks.map(({ field, text, isError }) => (
          <Notice key={field} tone={isError ? 'wrong' : 'quiet'} testID={`remark-${field}`}>
            {text}
          </Notice>
        ))}
        {coefficientRemarks.length === 0 && (
          <Text variant="caption" tone="quiet">
            {t('coefficientsHint')}
          </Text>
        )}
      </View>
      <MathField
        {...propsOf('term')}
        layout="term"
        label={t('term')}
        placeholder={t('termPlaceholder')}
        hint={termRemark?.text}
        testID="term"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.l },
  coefficients: { gap: space.s },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.s, columnGap: space.m },
  cell: { flexBasis: '40%', flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.s },
  letter: {
    ...mathFont,
    fontStyle: 'italic',
    fontSize: textSize(24),
    lineHeight: textSize(30),
    minWidth: textSize(13),
  },
  field: { flex: 1 },
  input: { paddingHorizontal: space.s },
});
