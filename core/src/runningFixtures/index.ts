// Routes under way and completed, for tests, previews and benchmarks.
import {
  between,
  BUILT_IN_VEHICLES,
  departureOf,
  type Plan,
  pointOf,
  type Proof,
  serviceOf,
  stateOf,
} from '../model';
import { advance, currentStop, type RunAction } from '../running';
import { instantIn, timeOf } from '../time';
import { RoadTable } from '../travel';
import { BERLIN, type PlanSketch } from '../planningFixtures';

export { type Driver, drivenBy, SLOW_DRIVER } from './driver';
export { runOf } from './run';

const TAGS = ['fragile', 'cold', 'cash', 'return', 'bulky'];

/** A round trip in town, with labels, IDs, tags and some windows. */
export function parcelRound(stopCount: number): PlanSketch {
  const visits = Array.from({ length: stopCount }, (_, index) => ({
    address: `${index + 1} Karl-Liebknecht-Straße, 10178 Berlin`,
    label: `Wholesale Flowers and Garden Supplies, bay ${index + 1}`,
    externalId: `A-${1000 + index}`,
    lat: BERLIN.lat + 0.02 * Math.sin(index * 7),
    lon: BERLIN.lon + 0.03 * Math.cos(index * 11),
    serviceMin: 2,
    tags: [TAGS[index % TAGS.length]],
    ...(index % 4 === 0 && { hours: between('08:00', '14:00') }),
  }));
  return { returnToStart: true, visits };
}

/** Starts on time and handles `stopCount` stops, each as planned. Stops 2, 27, 52 and so on fail. */
export function driven(
  { plan, table }: { plan: Plan; table: RoadTable },
  stopCount = Infinity
): Plan {
  const roads = { vehicle: BUILT_IN_VEHICLES.car, table };
  const departAt = departureOf(plan);
  let current = advance(plan, { kind: 'start' }, { ...roads, now: departAt });
  for (let done = 0; done < stopCount; done++) {
    const stop = currentStop(current);
    if (!stop) break;
    const action: RunAction =
      done % 25 === 1
        ? { kind: 'fail', stopId: stop.id, reason: 'Closed' }
        : { kind: 'deliver', stopId: stop.id };
    const leftAt =
      timeOf(current.schedule?.calls[stop.id]?.eta ?? departAt) +
      serviceOf(stop);
    current = advance(current, action, {
      ...roads,
      now: instantIn(leftAt, 'UTC'),
    });
  }
  return current;
}

/** A proof with a comment for each delivered stop. */
export function proofsOf(plan: Plan): Proof[] {
  return plan.visits.flatMap((stop) => {
    const state = stateOf(plan, stop.id);
    if (state.status !== 'delivered') return [];
    return {
      id: stop.id,
      stopId: stop.id,
      attempt: 1,
      photoUris: [],
      signatureSvg: null,
      recipientName: '',
      comment: 'At the door',
      capturedAt: state.completedAt,
      position: pointOf(stop),
    };
  });
}
