import { EVERY_DAY, validateWindow } from '@route-optimizer/core/model';
import { WEEKDAY_NAMES } from '@route-optimizer/core/wording';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CheckRow } from '@/shared/ui/CheckRow';
import { Chip } from '@/shared/ui/Chip';
import { FieldRow } from '@/shared/ui/FieldRow';
import { LinkButton } from '@/shared/ui/LinkButton';
import { TextField } from '@/shared/ui/TextField';
import { TimeField } from '@/shared/ui/TimeField';
import { type WindowForm, windowOfForm } from '../model/hoursForm';

interface WindowFieldsProps {
  /** "Window", or "Window 2". */
  name: string;
  window: WindowForm;
  hasWeekdays: boolean;
  showsErrors: boolean;
  onChange: (changes: Partial<WindowForm>) => void;
  onPressRemove?: () => void;
  testID: string;
}

export function WindowFields({
  name,
  window,
  hasWeekdays,
  showsErrors,
  onChange,
  onPressRemove,
  testID,
}: WindowFieldsProps): ReactElement {
  const { start, end, endsAfterDays, weekdays } = window;
  const errors = showsErrors ? validateWindow(windowOfForm(window)) : {};
  const endsLater = endsAfterDays !== '0';
  return (
    <View className="gap-1">
      <FieldRow>
        <TimeField
          label={`${name} start`}
          value={start}
          error={errors.start}
          onChangeText={(text) => onChange({ start: text })}
          testID={`${testID}-start`}
        />
        <TimeField
          label={`${name} end`}
          value={end}
          error={errors.end}
          onChangeText={(text) => onChange({ end: text })}
          testID={`${testID}-end`}
        />
      </FieldRow>
      {hasWeekdays && (
        <View
          role="group"
          aria-label={`${name} days`}
          className="flex-row flex-wrap gap-x-1"
        >
          {EVERY_DAY.map((day) => (
            <Chip
              key={day}
              label={WEEKDAY_NAMES[day - 1].slice(0, 2)}
              spokenLabel={WEEKDAY_NAMES[day - 1]}
              selected={weekdays.includes(day)}
              onPress={() =>
                onChange({
                  weekdays: EVERY_DAY.filter(
                    (other) => weekdays.includes(other) !== (other === day)
                  ),
                })
              }
              testID={`${testID}-weekday-${day}`}
            />
          ))}
        </View>
      )}
      <View className="flex-row flex-wrap justify-end gap-x-3">
        {end !== '' && (
          <View className="grow basis-44">
            <CheckRow
              label="Ends next day, or later"
              checked={endsLater}
              onChange={(isOn) => onChange({ endsAfterDays: isOn ? '1' : '0' })}
              testID={`${testID}-next-day`}
            />
          </View>
        )}
        {onPressRemove && (
          <LinkButton
            icon={X}
            label={`Remove ${name.toLowerCase()}`}
            onPress={onPressRemove}
            testID={`${testID}-remove`}
          />
        )}
      </View>
      {end !== '' && endsLater && (
        <TextField
          label="Days later"
          hint="1 is the next day."
          inputMode="numeric"
          selectTextOnFocus
          value={endsAfterDays}
          error={errors.endsAfterDays}
          onChangeText={(text) => onChange({ endsAfterDays: text })}
          testID={`${testID}-days`}
        />
      )}
    </View>
  );
}
