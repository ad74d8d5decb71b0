import {
  addStops,
  editStop,
  MAX_VISITS,
  type Stop,
} from '@route-optimizer/core/model';
import { changePlan } from '@/entities/route';
import { retypeStop } from '@/features/geocode-stops';
import { stopOfForm, type StopForm } from '../model/stopForm';

export const FULL_ROUTE = `A route holds at most ${MAX_VISITS} stops. Remove one, or start another route.`;

export async function saveNewStop(
  routeId: string,
  form: StopForm
): Promise<void> {
  await changePlan(routeId, (before, context) => {
    const input = {
      ...stopOfForm(form),
      location: form.picked,
    };
    const { plan, dropped } = addStops(before, [input], context);
    if (dropped.length > 0) throw new Error(FULL_ROUTE);
    return plan;
  });
}

export async function saveStop(stop: Stop, form: StopForm): Promise<void> {
  const { address, ...details } = stopOfForm(form);
  await changePlan(stop.routeId, (plan, context) =>
    editStop(plan, stop.id, details, context)
  );
  if (address !== stop.address || form.picked)
    await retypeStop(stop, { address, location: form.picked });
}
