import { BUILT_IN_VEHICLES, type Units } from '@route-optimizer/core/model';
import type { ReactElement } from 'react';
import type { PreviewStates } from '@/shared/lib/previewState';
import {
  errorsOfForm,
  formOfVehicle,
  type VehicleForm,
} from '../model/vehicleForm';
import { VehicleEditorScreen } from './VehicleEditorScreen';

function ignore(): void {}

function screen(
  units: Units,
  typed: Partial<VehicleForm>,
  undoneCount = 0
): ReactElement {
  const { truck } = BUILT_IN_VEHICLES;
  const form = { ...formOfVehicle(truck, units), ...typed };
  return (
    <VehicleEditorScreen
      isNew={false}
      form={form}
      errors={errorsOfForm(form, [])}
      undoneCount={undoneCount}
      busy={false}
      onChange={ignore}
      onPressSave={ignore}
      onPressBack={ignore}
    />
  );
}

export const states: PreviewStates = {
  metric: () => screen('km', { hours: 'eu' }, 2),
  faulty: () =>
    screen('mi', {
      typedSizes: { weightT: ['18'] },
      hours: 'workday',
      lunchAt: '19:00',
    }),
};
