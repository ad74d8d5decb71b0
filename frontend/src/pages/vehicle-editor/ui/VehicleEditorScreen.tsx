import {
  formatCount,
  presetOf,
  VEHICLE_PRESETS,
  type VehicleField,
} from '@route-optimizer/core/model';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { ChoiceField } from '@/shared/ui/ChoiceField';
import { FieldRow } from '@/shared/ui/FieldRow';
import { Fold } from '@/shared/ui/Fold';
import { SaveBar } from '@/shared/ui/SaveBar';
import { Screen, ScreenScroll } from '@/shared/ui/Screen';
import { TextField } from '@/shared/ui/TextField';
import {
  formWithPreset,
  type VehicleFieldsProps,
  vehicleOfForm,
} from '../model/vehicleForm';
import { CapacityFields } from './CapacityFields';
import { HoursFields } from './HoursFields';
import { PaceFields } from './PaceFields';
import { RoadFields } from './RoadFields';
import { SIZE_NAMES, SizeField } from './SizeField';

const PRESETS = VEHICLE_PRESETS.map(({ name }, index) => ({
  value: index,
  label: name,
}));
const RARER_SIZES = ['widthM', 'lengthM', 'axles', 'axleLoadT', 'maxSpeedKmh'];

const TYPES = [
  { value: 'car', label: 'Car' },
  { value: 'van', label: 'Van' },
  { value: 'truck', label: 'Truck' },
] as const;

const FIELD_NAMES: Record<VehicleField, string> = {
  name: 'Name',
  ...SIZE_NAMES,
  weightKg: 'Capacity in weight',
  volumeM3: 'Capacity in volume',
  parcels: 'Capacity in parcels',
  reloadMin: 'Reload minutes',
  pace: 'Drive time',
  dayStart: 'Day’s start',
  dayEnd: 'Day’s end',
  lunchAt: 'Lunch time',
  lunchMin: 'Lunch minutes',
};

interface VehicleEditorScreenProps extends VehicleFieldsProps {
  isNew: boolean;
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
  undoneCount,
  busy,
  onPressSave,
  onPressDelete,
  onPressBack,
  ...fields
}: VehicleEditorScreenProps): ReactElement {
  const { form, errors, onChange } = fields;
  const faulty = Object.keys(errors) as VehicleField[];
  const preset = presetOf(vehicleOfForm(form));
  // Feet and inches take a row of their own.
  const Pair = form.units === 'km' ? FieldRow : Fragment;

  return (
    <Screen
      title={isNew ? 'Add vehicle' : 'Edit vehicle'}
      onPressBack={onPressBack}
      testID="vehicle-editor"
    >
      <ScreenScroll>
        <TextField
          label="Name"
          value={form.vehicle.name}
          error={errors.name}
          onChangeText={(name) =>
            onChange({ vehicle: { ...form.vehicle, name } })
          }
          testID="vehicle-editor-name"
        />
        <ChoiceField
          label="Start from"
          hint="Then check the sizes against the vehicle’s papers."
          choices={PRESETS}
          value={VEHICLE_PRESETS.findIndex((other) => other === preset)}
          onChange={(index) =>
            onChange(formWithPreset(form, VEHICLE_PRESETS[index]))
          }
          testID="vehicle-editor-preset"
        />
        <ChoiceField
          label="Type"
          choices={TYPES}
          value={form.vehicle.type}
          onChange={(type) => onChange({ vehicle: { ...form.vehicle, type } })}
          testID="vehicle-editor-type"
        />
        <Pair>
          <SizeField {...fields} size="heightM" />
          <SizeField {...fields} size="weightT" />
        </Pair>
        <HoursFields {...fields} />
        <Fold
          title="More sizes"
          detail="Width, length, axles and top speed"
          hasError={RARER_SIZES.some((size) => size in errors)}
          testID="vehicle-editor-sizes"
        >
          <Pair>
            <SizeField {...fields} size="widthM" />
            <SizeField {...fields} size="lengthM" />
          </Pair>
          <FieldRow>
            <SizeField {...fields} size="axles" />
            <SizeField {...fields} size="axleLoadT" />
          </FieldRow>
          <SizeField {...fields} size="maxSpeedKmh" />
        </Fold>
        <RoadFields {...fields} />
        <CapacityFields {...fields} />
        <PaceFields {...fields} />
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
        faults={faulty.map((field) => FIELD_NAMES[field].toLowerCase())}
        busy={busy}
        onPress={onPressSave}
        testID="vehicle-editor-save"
      />
    </Screen>
  );
}
