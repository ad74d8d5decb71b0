import type { ReactElement, ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useColors } from '../config';
import { Field, type FieldProps } from './Field';
import { useInputStyle } from './useInputStyle';
import { MAX_FONT_SCALE } from './Text';

export type TextFieldProps = FieldProps &
  TextInputProps & {
    /** A small button inside the field's right end. */
    accessory?: ReactNode;
    ref?: Ref<TextInput>;
  };

const ACCESSORY_WIDTH = 52;

export function TextField({
  label,
  hint,
  error,
  className,
  style,
  accessory,
  ...input
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const look = useInputStyle(Boolean(error));
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <View>
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondary}
          style={[
            look,
            input.multiline && { minHeight: 88, textAlignVertical: 'top' },
            Boolean(accessory) && { paddingRight: ACCESSORY_WIDTH },
            style,
          ]}
          {...input}
        />
        {accessory && (
          <View
            className="absolute inset-y-0 right-0"
            style={{ width: ACCESSORY_WIDTH }}
          >
            {accessory}
          </View>
        )}
      </View>
    </Field>
  );
}
