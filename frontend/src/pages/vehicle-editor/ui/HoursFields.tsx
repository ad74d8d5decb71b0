import type { ReactElement } from 'react';
import { ChoiceField } from '@/shared/ui/ChoiceField';
import { FieldRow } from '@/shared/ui/FieldRow';
import { TextField } from '@/shared/ui/TextField';
import { TimeField } from '@/shared/ui/TimeField';
import type { VehicleFieldsProps, VehicleForm } from '../model/vehicleForm';

const RULES = [
  { value: 'none', label: 'None' },
  { value: 'eu', label: 'EU rules' },
  { value: 'us', label: 'US, 70 h in 8 days' },
  { value: 'us-60', label: 'US, 60 h in 7 days' },
  { value: 'workday', label: 'Own working day' },
] as const;

const AID = 'This is a planning aid, not a record of compliance.';
const US_DAY = `A 30-minute break after 8 hours of driving, and 10 hours of rest after 11. ${AID}`;

const HINTS: Record<VehicleForm['hours'], string> = {
  none: 'No breaks or nights are planned.',
  eu: `A 45-minute break after 4.5 hours of driving, and 11 hours of rest after 9. ${AID}`,
  us: US_DAY,
  'us-60': US_DAY,
  workday: `Work stays inside these hours. ${AID}`,
};

export function HoursFields({
  form,
  errors,
  onChange,
}: VehicleFieldsProps): ReactElement {
  return (
    <>
      <ChoiceField
        label="Driver’s hours"
        hint={HINTS[form.hours]}
        choices={RULES}
        value={form.hours}
        onChange={(hours) => onChange({ hours })}
        testID="vehicle-editor-hours"
      />
      {form.hours === 'workday' && (
        <>
          <FieldRow>
            <TimeField
              label="Day starts"
              value={form.dayStart}
              error={errors.dayStart}
              onChangeText={(dayStart) => onChange({ dayStart })}
              testID="vehicle-editor-day-start"
            />
            <TimeField
              label="Day ends"
              value={form.dayEnd}
              error={errors.dayEnd}
              onChangeText={(dayEnd) => onChange({ dayEnd })}
              testID="vehicle-editor-day-end"
            />
          </FieldRow>
          <FieldRow>
            <TimeField
              label="Lunch at"
              value={form.lunchAt}
              error={errors.lunchAt}
              onChangeText={(lunchAt) => onChange({ lunchAt })}
              testID="vehicle-editor-lunch-at"
            />
            <TextField
              label="Lunch minutes"
              hint="0 for no lunch break."
              inputMode="numeric"
              selectTextOnFocus
              value={form.lunchMin}
              error={errors.lunchMin}
              onChangeText={(lunchMin) => onChange({ lunchMin })}
              testID="vehicle-editor-lunch-minutes"
            />
          </FieldRow>
        </>
      )}
    </>
  );
}
