import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { colors } from '../config';
import { Field, type FieldProps } from './Field';
import { inputStyle } from './inputStyle';
import { steady } from './steady';
import { MAX_FONT_SCALE } from './Text';

export type TextFieldProps = FieldProps &
  TextInputProps & { ref?: Ref<TextInput> };

export const TextField = steady(function TextField({
  label,
  hint,
  error,
  className,
  style,
  ...input
}: TextFieldProps): ReactElement {
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondary}
        style={[
          inputStyle(Boolean(error)),
          input.multiline && { minHeight: 88, textAlignVertical: 'top' },
          style,
        ]}
        {...input}
      />
    </Field>
  );
});
