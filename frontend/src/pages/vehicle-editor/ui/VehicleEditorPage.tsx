import { BUILT_IN_VEHICLES, patched } from '@route-optimizer/core/model';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useRoutes } from '@/entities/route';
import { useSettings } from '@/entities/settings';
import { useVehicles } from '@/entities/vehicle';
import { useFormExit } from '@/shared/lib/useFormExit';
import { useAppNavigation, type ScreenParams } from '@/shared/navigation';
import { deleteVehicle } from '../api/deleteVehicle';
import { saveVehicle } from '../api/saveVehicle';
import { agreesToDelete } from '../model/agreesToDelete';
import {
  changesRouting,
  errorsOfForm,
  formOfVehicle,
  vehicleOfForm,
} from '../model/vehicleForm';
import { VehicleEditorScreen } from './VehicleEditorScreen';

export function VehicleEditorPage({
  vehicleId,
}: ScreenParams['VehicleEditor']): ReactElement {
  const navigation = useAppNavigation();
  const { units } = useSettings();
  const fleet = useVehicles();
  const stored = fleet.find(({ id }) => id === vehicleId);
  const [before] = useState(
    () => stored ?? { ...BUILT_IN_VEHICLES.car, id: randomUUID(), name: '' }
  );
  const [form, setForm] = useState(() => formOfVehicle(before, units));
  const [showsErrors, setShowsErrors] = useState(false);
  const vehicle = vehicleOfForm(form);
  const errors = errorsOfForm(form, fleet);
  const reroutes = changesRouting(before, vehicle);
  const { busy, finish } = useFormExit(patched(before, vehicle) !== before);
  const optimized = (useRoutes().data ?? []).filter(
    ({ route, tally }) =>
      tally.status === 'optimized' && route.vehicleProfileId === before.id
  );

  function save(): void {
    if (Object.keys(errors).length > 0) setShowsErrors(true);
    else finish(() => saveVehicle(before, vehicle));
  }

  async function remove(): Promise<void> {
    if (await agreesToDelete(before)) finish(() => deleteVehicle(before));
  }

  return (
    <VehicleEditorScreen
      isNew={!stored}
      form={form}
      errors={showsErrors ? errors : {}}
      undoneCount={reroutes ? optimized.length : 0}
      busy={busy}
      onChange={(changes) => setForm((current) => ({ ...current, ...changes }))}
      onPressSave={save}
      onPressDelete={
        stored && !(stored.id in BUILT_IN_VEHICLES)
          ? () => void remove()
          : undefined
      }
      onPressBack={navigation.goBack}
    />
  );
}
