import { type ReactElement } from 'react';
import { useKeypad } from './keypad/controller';
import { LabelledInput, type LabelledInputProps } from './LabelledInput';

/** A field for words, typed on the system keyboard. */
export function Field({ onFocus, ...rest }: LabelledInputProps): ReactElement {
  const keypad = useKeypad();
  return (
    <LabelledInput
      {...rest}
      onFocus={(event) => {
        keypad.close();
        onFocus?.(event);
      }}
    />
  );
}
