import { writeFile } from 'node:fs/promises';
import { fetchLines, routeLegsOf } from '@route-optimizer/core/planning';
import type { PlanningPorts } from '@route-optimizer/core/travel';
import {
  describeFailure,
  gpxOf,
  type Track,
} from '@route-optimizer/core/wording';
import { type PlannedRoute, PlanRefusal } from './planOrders';

export async function writeGpx(
  file: string,
  routes: readonly PlannedRoute[],
  server: PlanningPorts
): Promise<void> {
  const tracks: Track[] = [];
  for (const { plan, vehicle } of routes) {
    if (!plan) continue;
    const legs = routeLegsOf(plan);
    const lines: Track['lines'] = [];
    const outcome = await fetchLines(
      { vehicle, legs, onLeg: ({ line }, index) => (lines[index] = line) },
      server
    );
    if (outcome.kind !== 'ready')
      throw new PlanRefusal(describeFailure(outcome, plan, 'km'));
    tracks.push({ plan, lines });
  }
  await writeFile(file, gpxOf(tracks)).catch((error: Error) => {
    throw new PlanRefusal(`The GPX file cannot be written (${error.message}).`);
  });
}
