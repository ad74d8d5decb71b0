import {
  createPlan,
  type EditContext,
  type Plan,
  repeatPlan,
  type RouteFields,
} from '@route-optimizer/core/model';
import { format } from 'date-fns/format';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { savePlans } from '@/entities/route';
import { getSettings } from '@/entities/settings';
import { defaultRouteName } from '@/shared/lib/defaultRouteName';

type Departure = Pick<RouteFields, 'name' | 'date' | 'departTime'>;

/** A new route leaves at the next quarter of an hour. */
function departureAfter(now: Date): Departure {
  const departure = roundToNearestMinutes(now, {
    nearestTo: 15,
    roundingMethod: 'ceil',
  });
  const date = format(departure, 'yyyy-MM-dd');
  return {
    name: defaultRouteName(date),
    date,
    departTime: format(departure, 'HH:mm'),
  };
}

/** Gives the new route's id. */
function saveDraft(
  make: (departure: Departure, context: EditContext) => Plan
): Promise<string> {
  return savePlans(async ({ context, put }) => {
    const plan = make(departureAfter(new Date(context.now)), context);
    await put(plan);
    return plan.route.id;
  });
}

export function createDraft(): Promise<string> {
  const vehicleProfileId = getSettings().defaultVehicleId;
  return saveDraft((departure, context) =>
    createPlan({ ...departure, vehicleProfileId }, context)
  );
}

export function repeatRoute(plan: Plan): Promise<string> {
  return saveDraft((departure, context) =>
    repeatPlan(plan, departure, context)
  );
}
