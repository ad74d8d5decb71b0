import { patched, type Plan, type TimedPlan } from '../model';
import { type Trip, tripOf } from '../schedule';
import type { JobRoads } from './job';
import { settle } from './optimize';

/**
 * Times some of a list's visits as a route of their own, in the order and with the reloads of `trip`.
 * `shell` has the route's start, end and settings. The stops keep their ids.
 */
export async function settlePart(
  whole: Plan,
  shell: Plan,
  { visits, reloadsBefore, vehicle }: Trip,
  roads: JobRoads
): Promise<TimedPlan> {
  const part: Plan = {
    ...shell,
    route: {
      ...shell.route,
      // Keeps the parts together in a list.
      createdAt: whole.route.createdAt,
      enteredIds: [
        ...whole.route.enteredIds,
        ...whole.visits.map(({ id }) => id),
      ],
    },
    visits: visits.map((stop) => patched(stop, { routeId: shell.route.id })),
    schedule: null,
  };
  const trip = {
    ...tripOf(part, vehicle),
    reloadsBefore: part.visits.filter(({ id }) =>
      reloadsBefore.some((stop) => stop.id === id)
    ),
  };
  return (await settle(part, trip, roads)).plan;
}
