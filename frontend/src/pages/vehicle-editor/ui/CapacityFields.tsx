import { LOAD_MEASURES } from '@route-optimizer/core/model';
import type { ReactElement } from 'react';
import { CheckRow } from '@/shared/ui/CheckRow';
import { Fold } from '@/shared/ui/Fold';
import { LoadFields } from '@/shared/ui/LoadFields';
import { TextField } from '@/shared/ui/TextField';
import type { VehicleFieldsProps } from '../model/vehicleForm';

const USUAL_RELOAD_MIN = '20';

export function CapacityFields({
  form,
  errors,
  onChange,
}: VehicleFieldsProps): ReactElement {
  const { capacity } = form.vehicle;
  return (
    <Fold
      title="Capacity"
      detail="What it can carry, and reloading"
      startsOpen={LOAD_MEASURES.some((measure) => capacity[measure] !== null)}
      hasError={[...LOAD_MEASURES, 'reloadMin'].some(
        (field) => field in errors
      )}
      testID="vehicle-editor-capacity"
    >
      <LoadFields
        saved={capacity}
        typed={form.typedCapacity}
        units={form.units}
        placeholder="No limit"
        errors={errors}
        onChange={(typedCapacity) => onChange({ typedCapacity })}
        testID="vehicle-editor-capacity"
      />
      <CheckRow
        label="May reload at the start"
        hint="When one trip cannot carry everything."
        checked={form.reloadMin !== null}
        onChange={(isOn) =>
          onChange({ reloadMin: isOn ? USUAL_RELOAD_MIN : null })
        }
        testID="vehicle-editor-reloads"
      />
      {form.reloadMin !== null && (
        <TextField
          label="Reload minutes"
          inputMode="numeric"
          selectTextOnFocus
          value={form.reloadMin}
          error={errors.reloadMin}
          onChangeText={(reloadMin) => onChange({ reloadMin })}
          testID="vehicle-editor-reload-minutes"
        />
      )}
    </Fold>
  );
}
