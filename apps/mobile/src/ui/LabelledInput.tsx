import { type ComponentRef, type ReactElement, type ReactNode, type Ref, useId, useState } from 'react';
import { type StyleProp, StyleSheet, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';
import { Notice } from './Notice';
import { describedBy } from './platform';
import { Text } from './Text';
import { sizes, space, typography, useTheme } from './theme';
import { useAnnouncement } from './useAnnouncement';

export type InputHandle = ComponentRef<typeof TextInput>;

export interface LabelledInputProps extends Omit<TextInputProps, 'style'> {
  readonly label: string;
  /** Stands above the field in place of the label, which screen readers still get. Null shows nothing. */
  readonly caption?: ReactNode;
  readonly hint?: string;
  readonly error?: string;
  /** Leaves it to the caller to show and announce the error, where the field is too narrow for it. */
  readonly hideError?: boolean;
  /** Colours the edge of a checked answer. */
  readonly verdict?: 'right' | 'wrong';
  readonly style?: StyleProp<ViewStyle>;
  readonly inputStyle?: TextInputProps['style'];
  readonly ref?: Ref<InputHandle>;
}

/** What `Field` and `MathField` have in common. */
export function LabelledInput(props: LabelledInputProps): ReactElement {
  const {
    label,
    caption = label,
    hint,
    error,
    hideError,
    verdict,
    style,
    inputStyle,
    onFocus,
    onBlur,
    ...rest
  } = props;
  const { colors } = useTheme();
  const [isFocused, setFocused] = useState(false);
  const noteId = useId();
  const shownError = hideError ? undefined : error;
  useAnnouncement(shownError);
  const edge = colors[error ? 'wrong' : (verdict ?? (isFocused ? 'accent' : 'outline'))];
  return (
    <View style={[styles.field, style]}>
      {typeof caption === 'string' ? (
        <Text variant="caption" tone="quiet" aria-hidden>
          {caption}
        </Text>
      ) : (
        caption
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.quiet}
        cursorColor={colors.accent}
        {...describedBy(noteId, error ?? hint, Boolean(error))}
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          rest.multiline && styles.multiline,
          { color: colors.ink, backgroundColor: colors.page, borderColor: edge, outlineColor: edge },
          isFocused && styles.focused,
          inputStyle,
        ]}
      />
      {shownError ? (
        <Notice id={noteId} tone="wrong">
          {shownError}
        </Notice>
      ) : null}
      {hint && !error ? (
        <Text id={noteId} variant="caption" tone="quiet">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    fontSize: typography.body.fontSize,
    minHeight: 48,
    width: '100%',
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderWidth: 1,
    borderRadius: sizes.radius,
  },
  multiline: { minHeight: 140, textAlignVertical: 'top' },
  focused: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -2 },
});
