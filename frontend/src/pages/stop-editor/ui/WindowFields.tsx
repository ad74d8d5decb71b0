import type { FieldErrors } from '@route-optimizer/core/model';
import type { IsoDate } from '@route-optimizer/core/time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CheckRow } from '@/shared/ui/CheckRow';
import { ChoiceField } from '@/shared/ui/ChoiceField';
import { DateField } from '@/shared/ui/DateField';
import { FieldRow } from '@/shared/ui/FieldRow';
import { TimeField } from '@/shared/ui/TimeField';
import type { StopForm } from '../model/stopForm';

const DAYS = [
  { value: 'route', label: 'Route’s date' },
  { value: 'date', label: 'Another date' },
  { value: 'daily', label: 'Every day' },
] as const;

interface WindowFieldsProps {
  form: StopForm;
  errors: FieldErrors<'hours'>;
  routeDate: IsoDate;
  onChange: (changes: Partial<StopForm>) => void;
}

export function WindowFields({
  form,
  errors,
  routeDate,
  onChange,
}: WindowFieldsProps): ReactElement {
  const day = form.windowDaily ? 'daily' : form.windowDate ? 'date' : 'route';
  return (
    <View className="gap-2">
      <FieldRow>
        <TimeField
          label="Window start"
          value={form.windowStart}

          onChangeText={(windowStart) => onChange({ windowStart })}
          testID="stop-editor-window-start"
        />
        <TimeField
          label="Window end"
          value={form.windowEnd}
          error={errors.hours}
          onChangeText={(windowEnd) => onChange({ windowEnd })}
          testID="stop-editor-window-end"
        />
      </FieldRow>
      {form.windowEnd !== '' && (
        <CheckRow
          label="Ends next day"
          checked={form.windowEndsNextDay}
          onChange={(windowEndsNextDay) => onChange({ windowEndsNextDay })}
          testID="stop-editor-next-day"
        />
      )}
      {(form.windowStart !== '' || form.windowEnd !== '') && (
        <>
          <ChoiceField
            label="Window applies on"
            hint="Times are local to the stop."
            choices={DAYS}
            value={day}
            onChange={(choice) =>
              onChange({
                windowDaily: choice === 'daily',
                windowDate:
                  choice === 'date' ? (form.windowDate ?? routeDate) : null,
              })
            }
            testID="stop-editor-window-day"
          />
          {form.windowDate !== null && (
            <DateField
              label="Window date"
              value={form.windowDate}

              onChange={(windowDate) => onChange({ windowDate })}
              testID="stop-editor-window-date"
            />
          )}
        </>
      )}
    </View>
  );
}
