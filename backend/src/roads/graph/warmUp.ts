import { setMaxListeners } from 'node:events';
import type { Vehicle } from '../../generated';
import type { Job, RoadEngine } from '../roadEngine';
import { resolveVehicle } from '../vehicles';
import type { Network } from './format';
import { lonLatAt, pointOf } from './geometry';

const DOORS = 128;
const LINES = 8;
/** The sample keeps to a town's worth of the map. */
const POINTS = 100_000;

/** Weighed for the whole map, in this order. Any other vehicle differs from one of them in few cells. */
export const USUAL_VEHICLES: Vehicle[] = [
  { type: 'car' },
  { type: 'truck' },
  { type: 'van' },
  { type: 'truck', weightT: 40, lengthM: 16.5 },
  { type: 'truck', weightT: 7.5, heightM: 3.3, lengthM: 8 },
];

function jobFor(vehicle: Vehicle): Job {
  const { signal } = new AbortController();
  setMaxListeners(0, signal);
  return {
    vehicle: resolveVehicle(vehicle),
    client: '',
    signal,
    reports: [],
    departMs: Date.now(),
  };
}

async function compileSearches(
  engine: RoadEngine,
  { segments: { points } }: Network
): Promise<void> {
  const job = jobFor(USUAL_VEHICLES[0]);
  const spacing = Math.min(points.length / 2, POINTS) / DOORS;
  const doors = Array.from({ length: DOORS }, (_, index) =>
    pointOf(lonLatAt(points, Math.floor(index * spacing)))
  );
  const kerbs = await engine.locate(doors, job);
  const sample = doors.filter((_, index) => kerbs[index].metres < Infinity);
  await engine.table(sample, sample, job);
  // An added stop is a row and a column, which have a search of their own.
  for (const door of sample.slice(0, LINES))
    await Promise.all([
      engine.table([door], sample, job),
      engine.table(sample, [door], job),
    ]);
}

/** Does what the first requests would wait for. It takes turns with them like any client. */
export async function warmUp(
  engine: RoadEngine & { prepare: (job: Job) => Promise<void> },
  network: Network
): Promise<void> {
  await compileSearches(engine, network);
  for (const vehicle of USUAL_VEHICLES) await engine.prepare(jobFor(vehicle));
}
