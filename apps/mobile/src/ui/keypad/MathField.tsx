import { type ReactElement, type Ref, useEffect, useImperativeHandle, useLayoutEffect, useMemo, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { type InputHandle, LabelledInput, type LabelledInputProps } from '../LabelledInput';
import { useScroller } from '../screen/scroller';
import { textSize } from '../theme';
import { placeCaret, readSelection } from './caret';
import { type KeypadTarget, useKeypad } from './controller';
import { applyEdit, type Selection } from './editing';
import { type KeypadLayout } from './layouts';

export interface MathFieldHandle {
  readonly focus: () => void;
}

type Inherited =
  | 'label'
  | 'caption'
  | 'hint'
  | 'error'
  | 'hideError'
  | 'verdict'
  | 'placeholder'
  | 'autoFocus'
  | 'editable'
  | 'style'
  | 'inputStyle'
  | 'testID';

export interface MathFieldProps extends Pick<LabelledInputProps, Inherited> {
  readonly layout: KeypadLayout;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
  /** What Enter does. If left out, it moves on to the screen's next field. */
  readonly onSubmit?: () => void;
  readonly onFocus?: () => void;
  readonly onBlur?: () => void;
  readonly ref?: Ref<MathFieldHandle>;
}

const noSystemKeyboard = Platform.OS === 'web' ? ({ inputMode: 'none' } as const) : { showSoftInputOnFocus: false };

/** A field that is typed on the keypad of the `Screen` around it. Pasting and hardware keys work as in any field. */
export function MathField({ layout, onSubmit, onFocus, inputStyle, ref, ...rest }: MathFieldProps): ReactElement {
  const { value, onChangeText } = rest;
  const keypad = useKeypad();
  const scroller = useScroller();
  const input = useRef<InputHandle>(null);
  const selection = useRef<Selection>({ start: value.length, end: value.length });
  const caretToPlace = useRef<number>(null);
  const latest = useRef({ value, onChangeText, onSubmit });

  useLayoutEffect(() => {
    latest.current = { value, onChangeText, onSubmit };
    if (input.current && caretToPlace.current !== null) placeCaret(input.current, caretToPlace.current);
    caretToPlace.current = null;
  });

  const target = useMemo(() => {
    const self: KeypadTarget = {
      layout,
      focus: () => input.current?.focus(),
      blur: () => input.current?.blur(),
      reveal: () => input.current && scroller.reveal(input.current),
      submit: () => (latest.current.onSubmit ? latest.current.onSubmit() : keypad.focusAfter(self)),
      edit(edit) {
        if (!input.current) return;
        const current = latest.current;
        const { text, caret } = applyEdit(current.value, readSelection(input.current, selection.current), edit);
        selection.current = { start: caret, end: caret };
        input.current.focus();
        if (text === current.value) return placeCaret(input.current, caret);
        caretToPlace.current = caret;
        latest.current = { ...current, value: text };
        current.onChangeText(text);
      },
    };
    return self;
  }, [keypad, layout, scroller]);

  useEffect(() => keypad.register(target), [keypad, target]);
  useImperativeHandle(ref, () => target, [target]);

  return (
    <LabelledInput
      {...rest}
      {...noSystemKeyboard}
      ref={input}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      disableFullscreenUI
      submitBehavior="submit"
      blurOnSubmit={false}
      inputStyle={[styles.input, inputStyle]}
      onSelectionChange={({ nativeEvent }) => {
        selection.current = nativeEvent.selection;
      }}
      onSubmitEditing={() => target.submit()}
      onFocus={() => {
        if (rest.editable !== false) keypad.active.set(target);
        onFocus?.();
      }}
    />
  );
}

const styles = StyleSheet.create({ input: { fontSize: textSize(18) } });
