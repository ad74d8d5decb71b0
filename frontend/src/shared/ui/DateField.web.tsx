import type { CSSProperties, ReactElement } from 'react';
import type { DateFieldProps } from './dateFieldProps';
import { Field } from './Field';
import { useInputStyle } from './useInputStyle';

export function DateField({
  value,
  onChange,
  testID,
  ...field
}: DateFieldProps): ReactElement {
  const look = useInputStyle(Boolean(field.error));
  return (
    <Field {...field}>
      <input
        type="date"
        aria-label={field.label}
        data-testid={testID}
        value={value}
        max="9999-12-31"
        onChange={({ target }) => target.value && onChange(target.value)}
        style={
          {
            ...look,
            borderStyle: 'solid',
            paddingBlock: 0,
            minWidth: 0,
            width: '100%',
          } as CSSProperties
        }
      />
    </Field>
  );
}
