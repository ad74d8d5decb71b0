import type { VehicleProfile } from '@route-optimizer/core/model';
import { confirm } from '@/shared/ui/prompts';
import { routesOf } from '../api/deleteVehicle';

/** A route still to be driven keeps its vehicle, since another one has other limits. */
export async function agreesToDelete(
  vehicle: VehicleProfile
): Promise<boolean> {
  const open = (await routesOf(vehicle)).filter(
    ({ tally }) => tally.status !== 'completed'
  );
  if (open.length === 0)
    return confirm({
      title: 'Delete this vehicle?',
      message: `“${vehicle.name}” will be removed. Completed routes keep their figures and proofs.`,
      confirmLabel: 'Delete',
    });
  const others = open.length > 1 ? ` and ${open.length - 1} more` : '';
  await confirm({
    title: 'This vehicle is in use',
    message: `It is the vehicle of “${open[0].route.name}”${others}. Finish each such route or give it another vehicle, then delete this one.`,
    confirmLabel: 'OK',
    cancelLabel: null,
  });
  return false;
}
