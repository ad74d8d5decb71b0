import type { Door, Matrix } from '../generated';
import type { EngineChoice, Job, Kerb, RoadEngine } from './roadEngine';
import type { ResolvedVehicle } from './rules';
import { quickestCell } from './tables';
import { resolveVehicle } from './vehicles';

export type Problem = Matrix['problems'][number];

export interface Stop {
  index: number;
  point: Door;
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
      stop === anchor ||
      there.seconds[quickestCell(there, 0, at, stops.length)] +
        back.seconds[quickestCell(back, at, 0, 1)] <
        Infinity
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
  const engine = await engineFor(job.vehicle, job.reports);
  const main = await mainGroup(stops, engine, job);
  const others = stops.filter((stop) => !main.includes(stop));
  if (others.length === 0) return [];

  async function reachedBy(
    vehicle: ResolvedVehicle,
    reports: Job['reports']
  ): Promise<Stop[]> {
    const eased = { ...job, vehicle, reports };
    return joinedTo(main[0], others, await engineFor(vehicle, reports), eased);
  }
  const byToll = job.vehicle.avoidTolls
    ? await reachedBy({ ...job.vehicle, avoidTolls: false }, job.reports)
    : [];
  // Where not even a car gets through with every road open, another vehicle is no way out.
  const byCar = await reachedBy(
    resolveVehicle({ type: 'car', doorSide: 'any' }),
    []
  );
  const limits = await engine.barringLimits?.(
    main[0].point,
    others.map(({ point }) => point),
    job
  );
  return others.map((stop, at): Problem => {
    const { index } = stop;
    if (byToll.includes(stop)) return { index, reason: 'toll_only' };
    const limit = limits?.[at];
    return {
      index,
      reason: byCar.includes(stop) ? 'cut_off' : 'no_road',
      ...(limit && { limit }),
    };
  });
}
