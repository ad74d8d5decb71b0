import {
  formatCount,
  unitLabel,
  type Units,
  type VehicleField,
} from '@route-optimizer/core/model';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { CheckRow } from '@/shared/ui/CheckRow';
import { ChoiceField } from '@/shared/ui/ChoiceField';
import { FieldRow } from '@/shared/ui/FieldRow';
import { SaveBar } from '@/shared/ui/SaveBar';
import { Screen, ScreenScroll } from '@/shared/ui/Screen';
import { TextField } from '@/shared/ui/TextField';
import { QUANTITIES, type Limit } from '../model/vehicleForm';
import { HoursFields, type VehicleFieldsProps } from './HoursFields';

const TYPES = [
  { value: 'car', label: 'Car' },
  { value: 'van', label: 'Van' },
  { value: 'truck', label: 'Truck' },
] as const;

const FIELD_NAMES: Partial<Record<VehicleField, string>> = {
  name: 'name',
  ...QUANTITIES,
  dayStart: 'day’s start',
  dayEnd: 'day’s end',
  lunchAt: 'lunch time',
  lunchMin: 'lunch minutes',
};

interface VehicleEditorScreenProps extends VehicleFieldsProps {
  isNew: boolean;
  units: Units;
  /** How many optimized routes saving would return to draft. */
  undoneCount: number;
  busy: boolean;
  onPressSave: () => void;
  /** Absent for a new or a built-in vehicle. */
  onPressDelete?: () => void;
  onPressBack: () => void;
}

export function VehicleEditorScreen({
  isNew,
  units,
  undoneCount,
  busy,
  onPressSave,
  onPressDelete,
  onPressBack,
  ...fields
}: VehicleEditorScreenProps): ReactElement {
  const { form, errors, onChange } = fields;
  const faulty = Object.keys(errors) as VehicleField[];

  function limitField(limit: Limit, name: string, hint?: string): ReactElement {
    return (
      <TextField
        label={`${name} (${unitLabel(QUANTITIES[limit], units)})`}
        placeholder="Usual for its type"
        hint={hint}
        className={limit === 'maxSpeedKmh' ? '' : 'flex-1'}
        inputMode={limit === 'maxSpeedKmh' ? 'numeric' : 'decimal'}
        selectTextOnFocus
        value={form[limit]}
        error={errors[limit]}
        onChangeText={(text) => onChange({ [limit]: text })}
        testID={`vehicle-editor-${QUANTITIES[limit]}`}
      />
    );
  }

  return (
    <Screen
      title={isNew ? 'Add vehicle' : 'Edit vehicle'}
      onPressBack={onPressBack}
      testID="vehicle-editor"
    >
      <ScreenScroll>
        <TextField
          label="Name"
          value={form.name}
          error={errors.name}
          onChangeText={(name) => onChange({ name })}
          testID="vehicle-editor-name"
        />
        <ChoiceField
          label="Type"
          choices={TYPES}
          value={form.type}
          onChange={(type) => onChange({ type })}
          testID="vehicle-editor-type"
        />
        {limitField('maxSpeedKmh', 'Maximum speed')}
        <FieldRow>
          {limitField(
            'heightM',
            'Height',
            units === 'mi' ? '13 ft 6 in is 13.5.' : undefined
          )}
          {limitField('weightT', 'Weight', 'With its load.')}
        </FieldRow>
        <CheckRow
          label="Avoid tolls"
          checked={form.avoidTolls}
          onChange={(avoidTolls) => onChange({ avoidTolls })}
          testID="vehicle-editor-tolls"
        />
        <HoursFields {...fields} />
        {onPressDelete && (
          <Button
            variant="danger"
            label="Delete vehicle"
            onPress={onPressDelete}
            testID="vehicle-editor-delete"
          />
        )}
      </ScreenScroll>
      {undoneCount > 0 && (
        <View className="px-4 py-2">
          <Banner
            tone="neutral"
            title={`Saving returns ${formatCount(undoneCount, 'optimized route')} to draft`}
            testID="vehicle-editor-undone"
          />
        </View>
      )}
      <SaveBar
        label="Save"
        faults={faulty.map((field) => FIELD_NAMES[field] ?? field)}
        busy={busy}
        onPress={onPressSave}
        testID="vehicle-editor-save"
      />
    </Screen>
  );
}
