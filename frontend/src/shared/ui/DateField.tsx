import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Platform, Text, View } from 'react-native';
import { useColors } from '../config';
import type { DateFieldProps } from './dateFieldProps';
import { Field } from './Field';
import { useInputStyle } from './useInputStyle';
import { Touchable } from './Touchable';

export function DateField({
  value,
  onChange,
  testID,
  ...field
}: DateFieldProps): ReactElement {
  const colors = useColors();
  const look = useInputStyle(Boolean(field.error));
  const picker = {
    value: parseISO(value),
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(format(picked, 'yyyy-MM-dd')),
  };
  return (
    <Field {...field}>
      {Platform.OS === 'android' ? (
        <Touchable
          aria-label={field.label}
          testID={testID}
          onPress={() => DateTimePickerAndroid.open(picker)}
        >
          <Text style={look}>{format(picker.value, 'd MMM yyyy')}</Text>
        </Touchable>
      ) : (
        <View className="min-h-12 items-start justify-center">
          <DateTimePicker
            {...picker}
            aria-label={field.label}
            testID={testID}
            accentColor={colors.action}
          />
        </View>
      )}
    </Field>
  );
}
