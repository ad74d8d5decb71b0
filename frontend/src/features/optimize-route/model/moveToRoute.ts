import { findStop, type Stop } from '@route-optimizer/core/model';
import { handOver, stopsMovingWith } from '@route-optimizer/core/planning';
import { savePlans, writeRoadTable } from '@/entities/route';
import { planningPorts } from '../api/planningPorts';
import { isSameBasis } from './basis';
import { loadJob } from './loadJob';
import type { Setback } from './optimizerState';

const OUTDATED = { kind: 'outdated' } as const;

/** Both routes are saved together or not at all, so the stop is never lost or doubled. */
export async function moveToRoute(
  { id, routeId }: Stop,
  toRouteId: string
): Promise<{ kind: 'moved'; count: number } | Setback> {
  const [from, to] = await Promise.all([loadJob(routeId), loadJob(toRouteId)]);
  const stop = from && findStop(from.plan, id);
  if (!stop || !to || from.plan.record || to.plan.record) return OUTDATED;
  const stops = stopsMovingWith(from.plan, stop);
  const outcome = await handOver(stops, from, to, planningPorts);
  if (outcome.kind === 'cancelled') return OUTDATED;
  if (outcome.kind !== 'moved') return outcome;
  return savePlans(async (writer) => {
    for (const { plan } of [from, to]) {
      const current = await writer.load(plan.route.id);
      if (!current || !isSameBasis(plan, current)) return OUTDATED;
    }
    for (const { plan, table } of outcome.routes) {
      await writer.put(plan);
      await writeRoadTable(writer, plan.route.id, table);
    }
    return { kind: 'moved' as const, count: stops.length };
  });
}
