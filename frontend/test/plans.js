import { BUILT_IN_VEHICLES } from '@route-optimizer/core/model';
import { advance } from '@route-optimizer/core/running';
import { optimized } from '@route-optimizer/core/planningFixtures';
import { savePlans } from '@/entities/route';

/** Takes a draft as far as `status`, with its first `delivered` stops done, and stores it. */
export async function storeAs(status, draft, delivered = 0) {
  let plan = draft;
  if (status !== 'draft') {
    const { plan: timed, table } = await optimized(draft);
    const now = '2027-03-02T07:00:00.000Z';
    const context = { now, table, vehicle: BUILT_IN_VEHICLES.car };
    plan = timed;
    if (status !== 'optimized')
      plan = advance(plan, { kind: 'start' }, context);
    for (const { id } of plan.visits.slice(0, delivered))
      plan = advance(plan, { kind: 'deliver', stopId: id }, context);
    if (status === 'completed')
      plan = advance(plan, { kind: 'finish-early' }, context);
  }
  await savePlans(({ put }) => put(plan));
  return plan;
}
