import type { Matrix, Point, Vehicle } from '../generated';
import type { EngineChoice, Job, Kerb, RoadEngine } from './ports';

export type Problem = Matrix['problems'][number];

export interface Stop {
  index: number;
  point: Point;
  kerb: Kerb;
}

/** The stops that can be driven to from the anchor, and back. */
async function joinedTo(
  anchor: Stop,
  stops: Stop[],
  engine: RoadEngine,
  job: Job
): Promise<Stop[]> {
  const points = stops.map(({ point }) => point);
  const [there, back] = await Promise.all([
    engine.table([anchor.point], points, job),
    engine.table(points, [anchor.point], job),
  ]);
  return stops.filter(
    (stop, at) =>
      stop === anchor || there.seconds[at] + back.seconds[at] < Infinity
  );
}

/** The largest group of stops that all reach each other. Of equal groups, the earlier one. */
async function mainGroup(
  stops: Stop[],
  engine: RoadEngine,
  job: Job
): Promise<Stop[]> {
  const wellJoined = stops.filter(({ kerb }) => !kerb.isolated);
  let left = wellJoined.length > 0 ? wellJoined : stops;
  let largest: Stop[] = [];
  while (left.length > largest.length) {
    const group = await joinedTo(left[0], left, engine, job);
    if (group.length > largest.length) largest = group;
    left = left.filter((stop) => !group.includes(stop));
  }
  return largest;
}

/** Names the stops that are to blame for the gaps in a table. */
export async function findCutOff(
  stops: Stop[],
  engineFor: EngineChoice,
  job: Job
): Promise<Problem[]> {
  const main = await mainGroup(stops, engineFor(job.vehicle, job.reports), job);
  const others = stops.filter((stop) => !main.includes(stop));
  if (others.length === 0) return [];

  function reachedBy(
    vehicle: Vehicle,
    reports: Job['reports']
  ): Promise<Stop[]> {
    const eased = { ...job, vehicle, reports };
    return joinedTo(main[0], others, engineFor(vehicle, reports), eased);
  }
  const byToll = job.vehicle.avoidTolls
    ? await reachedBy({ ...job.vehicle, avoidTolls: false }, job.reports)
    : [];
  // Where not even a car gets through with every road open, another vehicle is no way out.
  const byCar = await reachedBy({ type: 'car' }, []);
  return others.map((stop): Problem => {
    if (byToll.includes(stop))
      return { index: stop.index, reason: 'toll_only' };
    return {
      index: stop.index,
      reason: byCar.includes(stop) ? 'cut_off' : 'no_road',
    };
  });
}
