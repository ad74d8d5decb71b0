// Routes under way and completed, for tests, previews and benchmarks.
import {
  BUILT_IN_VEHICLES,
  type Plan,
  type Proof,
  type RoadTable,
} from '../planning';
import { BERLIN, type PlanSketch } from '../planningFixtures';
import { advance, currentStop, type RunAction } from '../running';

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
    ...(index % 4 === 0 && { windowStart: '08:00', windowEnd: '14:00' }),
  }));
  return { returnToStart: true, visits };
}

/** Starts on time and handles `stopCount` stops, each as planned. Stops 2, 27, 52 and so on fail. */
export function driven(
  { plan, table }: { plan: Plan; table: RoadTable },
  stopCount = Infinity
): Plan {
  const roads = { vehicle: BUILT_IN_VEHICLES.car, table };
  const { departAt } = plan.route;
  let current = advance(plan, { kind: 'start' }, { ...roads, now: departAt });
  for (let done = 0; done < stopCount; done++) {
    const stop = currentStop(current);
    if (!stop) break;
    const action: RunAction =
      done % 25 === 1
        ? { kind: 'fail', stopId: stop.id, reason: 'Closed' }
        : { kind: 'deliver', stopId: stop.id };
    const leftAt = Date.parse(stop.eta ?? departAt) + stop.serviceMin * 60_000;
    current = advance(current, action, {
      ...roads,
      now: new Date(leftAt).toISOString(),
    });
  }
  return current;
}

/** A proof with a comment for each delivered stop. */
export function proofsOf({ route, visits }: Plan): Proof[] {
  return visits
    .filter(({ status }) => status === 'delivered')
    .map(({ id, completedAt, lat, lon }) => ({
      id,
      stopId: id,
      photoUris: [],
      signatureSvg: null,
      recipientName: '',
      comment: 'At the door',
      capturedAt: completedAt ?? route.departAt,
      lat,
      lon,
    }));
}
