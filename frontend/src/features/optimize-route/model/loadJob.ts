import type { Job } from '@route-optimizer/core/planning';
import { loadPlan, loadRoadTable } from '@/entities/route';
import { getVehicle } from '@/entities/vehicle';
import { nextTurn } from '@/shared/lib/turns';

/** Null if the route was deleted, or the job cancelled. */
export async function loadJob(
  routeId: string,
  signal?: AbortSignal
): Promise<Job | null> {
  // What is in memory would load within the tap, and hold up its answer.
  await nextTurn();
  const plan = await loadPlan(routeId);
  if (!plan || signal?.aborted) return null;
  const vehicle = getVehicle(plan.route.vehicleProfileId);
  return { plan, vehicle, table: await loadRoadTable(routeId), signal };
}
