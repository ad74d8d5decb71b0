import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoiceFieldProps<Value> extends FieldProps {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Each chip adds its value to this. */
  testID?: string;
}

export function ChoiceField<Value extends string | number>({
  choices,
  value,
  onChange,
  testID,
  ...field
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <Field {...field}>
      <View
        role="radiogroup"
        aria-label={field.label}
        className="flex-row flex-wrap gap-x-2"
      >
        {choices.map((choice) => (
          <Chip
            key={choice.value}
            role="radio"
            label={choice.label}
            selected={choice.value === value}
            onPress={() => onChange(choice.value)}
            testID={testID && `${testID}-${choice.value}`}
          />
        ))}
      </View>
    </Field>
  );
}
