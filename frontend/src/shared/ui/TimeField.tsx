import type { ReactElement } from 'react';
import { formatWithMask } from 'react-native-mask-input';
import { TextField, type TextFieldProps } from './TextField';

const CLOCK_MASK = [/\d/, /\d/, ':', /\d/, /\d/];

interface TimeFieldProps extends Omit<TextFieldProps, 'onChangeText'> {
  onChangeText: (clock: string) => void;
}

/** A 24-hour clock time, typed as digits. */
export function TimeField({
  onChangeText,
  ...field
}: TimeFieldProps): ReactElement {
  function change(typed: string): void {
    // No hour begins with 3 to 9, so "930" and "9:30" both mean 09:30.
    const text = typed.replace(/^([3-9]|\d(?=[:.]\d\d$))/, '0$1');
    onChangeText(formatWithMask({ text, mask: CLOCK_MASK }).masked);
  }
  return (
    <TextField
      placeholder="HH:MM"
      inputMode="numeric"
      selectTextOnFocus
      onChangeText={change}
      {...field}
    />
  );
}
