import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useColors } from '../config';
import { Field, type FieldProps } from './Field';
import { useInputStyle } from './useInputStyle';
import { MAX_FONT_SCALE } from './Text';

export type TextFieldProps = FieldProps &
  TextInputProps & { ref?: Ref<TextInput> };

export function TextField({
  label,
  hint,
  error,
  className,
  style,
  ...input
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const look = useInputStyle(Boolean(error));
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondary}
        style={[
          look,
          input.multiline && { minHeight: 88, textAlignVertical: 'top' },
          style,
        ]}
        {...input}
      />
    </Field>
  );
}
