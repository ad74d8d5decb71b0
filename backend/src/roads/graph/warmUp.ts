import { setMaxListeners } from 'node:events';
import type { Vehicle } from '../../generated';
import type { Job, RoadEngine } from '../roadEngine';
import { resolveVehicle } from '../vehicles';
import type { Graph } from './format';
import { lonLatAt, pointOf } from './geometry';
import { edgeOf } from './topology';

const DOORS = 128;
const LINES = 8;
/** The sample keeps to a town's worth of the map. */
const STATES = 20_000;

/** Weighed for the whole map, in this order. In most cells, any other vehicle is like one of them. */
export const USUAL_VEHICLES: Vehicle[] = [
  { type: 'car' },
  { type: 'truck' },
  { type: 'van' },
  { type: 'truck', weightT: 7.5, heightM: 3.5, widthM: 2.5, lengthM: 8 },
];

function jobFor(vehicle: Vehicle): Job {
  const { signal } = new AbortController();
  setMaxListeners(0, signal);
  return {
    vehicle: resolveVehicle(vehicle),
    client: '',
    signal,
    reports: [],
    askedMs: Date.now(),
    departMs: Date.now(),
  };
}

async function compileSearches(
  engine: RoadEngine,
  graph: Graph
): Promise<void> {
  const job = jobFor(USUAL_VEHICLES[0]);
  const { points, firstPoint } = graph.segments;
  const { state } = graph.vertices;
  const spacing = Math.min(state.length, STATES) / DOORS;
  const doors = Array.from({ length: DOORS }, (_, index) => {
    const edge = edgeOf(graph, state[Math.floor(index * spacing)]);
    return pointOf(lonLatAt(points, firstPoint[edge >> 1]));
  });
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
  graph: Graph
): Promise<void> {
  // It is sent away as busy when requests come first.
  await Promise.allSettled([compileSearches(engine, graph)]);
  for (const vehicle of USUAL_VEHICLES) await engine.prepare(jobFor(vehicle));
}
