// Plans and ports for tests, in core and beyond it.
import { fromByteArray } from 'base64-js';
import { greatCircleKm, isSamePoint, type Point } from '../geo';
import {
  addStops,
  BUILT_IN_VEHICLES,
  createPlan,
  defaultStopDetails,
  type EditContext,
  locatedAt,
  type NewStop,
  numberOf,
  type Plan,
  type ResolvedLimits,
  type RoadProblem,
  type RouteFields,
  setEnd,
  setStart,
  stateOf,
  type Stop,
  type StopStatus,
  type TimedPlan,
  type VisitCall,
} from '../model';
import { type Job, optimizePlan } from '../planning';
import { MINUTE } from '../time';
import {
  APPROACHES,
  type Capabilities,
  FULLY_URBAN,
  type LegRequest,
  type LegsRequest,
  type Matrix,
  type MatrixRequest,
  type PlanningPorts,
  type Road,
  RoadTable,
} from '../travel';

type KerbLeg = Required<Omit<LegRequest, 'takesSeconds'>>;

export const NOW = '2027-03-01T12:00:00.000Z';
export const BERLIN: Point = { lat: 52.52, lon: 13.405 };

/** Ids count up from `id-1`. */
export function testContext(prefix = 'id'): EditContext {
  let count = 0;
  return { now: NOW, newId: () => `${prefix}-${++count}` };
}

/** A place `km` north of Berlin. */
export function north(km: number): Point {
  return {
    lat:
      BERLIN.lat + km / greatCircleKm({ lat: 0, lon: 0 }, { lat: 1, lon: 0 }),
    lon: BERLIN.lon,
  };
}

export interface PlanSketch extends Partial<RouteFields> {
  start?: Point;
  end?: Point;
  /** Named `Stop 1` and so on, and 5 km apart in a line, unless they say otherwise. */
  visits?: Partial<NewStop & Point>[];
}

/** A located draft that leaves Berlin on Tuesday 2 March 2027 at 08:00. */
export function draftPlan(
  { start = BERLIN, end, visits = [], ...fields }: PlanSketch = {},
  context = testContext()
): Plan {
  const empty = createPlan(
    {
      name: 'Tuesday',
      date: '2027-03-02',
      departTime: '08:00',
      vehicleProfileId: 'car',
      ...fields,
    },
    context
  );
  const started = setStart(
    empty,
    { address: 'Depot', location: locatedAt(start) },
    context
  );
  const stops = visits.map((visit, index) => ({
    ...defaultStopDetails(),
    address: `Stop ${index + 1}`,
    location: locatedAt({ ...north(5 * (index + 1)), ...visit }),
    ...visit,
  }));
  return addStops(
    setEnd(
      started,
      end ? { address: 'Yard', location: locatedAt(end) } : null,
      context
    ),
    stops,
    context
  ).plan;
}

export interface FakeRoads extends Partial<
  Omit<Matrix, 'approaches' | 'problems'> & Capabilities
> {
  /** Straight lines at 60 km/h by default. Null is no road. */
  road?: (
    from: Point,
    to: Point,
    departAt: string
  ) => { minutes: number; km: number; urban?: number } | null;
  /** The minutes that leaving and arriving in these approaches add. By default only approach 0 is allowed. */
  turning?: (leg: KerbLeg) => number;
  /** The same factors for town and country. */
  hourlyFactors?: number[];
  problemAt?: (
    point: Point,
    vehicle: ResolvedLimits
  ) => RoadProblem['reason'] | null;
}

export interface FakePorts extends PlanningPorts {
  matrixCalls: MatrixRequest[];
  legsCalls: LegsRequest[];
}

function straightRoad(from: Point, to: Point): { minutes: number; km: number } {
  const km = greatCircleKm(from, to);
  return { minutes: km, km };
}

/** Its clock moves only in pauses. */
export function fakePorts({
  road = straightRoad,
  turning = ({ fromApproach, toApproach }) =>
    fromApproach + toApproach > 0 ? Infinity : 0,
  problemAt,
  hourlyFactors = [1],
  fullMatrixKm = null,
  pairsPerCall = 10_000,
  ...conditions
}: FakeRoads = {}): FakePorts {
  let clock = Date.parse(NOW);
  const matrixCalls: MatrixRequest[] = [];
  const legsCalls: LegsRequest[] = [];
  function drive(leg: KerbLeg): Road {
    const stays = isSamePoint(leg.from, leg.to);
    const found = stays
      ? { minutes: 0, km: 0, urban: 0 }
      : road(leg.from, leg.to, leg.departAt);
    const turns = turning(leg);
    const minutes =
      (found?.minutes ?? Infinity) +
      (stays && leg.fromApproach === leg.toApproach && turns < Infinity
        ? 0
        : turns);
    return {
      seconds: minutes * MINUTE,
      km: found && minutes < Infinity ? found.km : Infinity,
      urban: (found?.urban ?? 0) * FULLY_URBAN,
    };
  }
  return {
    async getStatus() {
      return { capabilities: { fullMatrixKm, pairsPerCall } };
    },
    matrixCalls,
    legsCalls,
    async getMatrix(request) {
      matrixCalls.push(request);
      const { coordinates, departAt, sources, targets } = request;
      const count = 4 * sources.length * targets.length;
      const [seconds, metres, urban] = [
        new Float32Array(count),
        new Float32Array(count),
        new Uint8Array(count),
      ];
      let cell = 0;
      for (const source of sources)
        for (const fromApproach of APPROACHES)
          for (const target of targets)
            for (const toApproach of APPROACHES) {
              const found = drive({
                from: coordinates[source],
                to: coordinates[target],
                fromApproach,
                toApproach,
                departAt,
              });
              seconds[cell] = found.seconds;
              metres[cell] = found.km * 1000;
              urban[cell++] = found.urban;
            }
      const encode = ({ buffer }: ArrayBufferView): string =>
        fromByteArray(new Uint8Array(buffer));
      return {
        traffic: 'none',
        trafficByHour: { urban: hourlyFactors, rural: hourlyFactors },
        weatherFactor: 1,
        ...conditions,
        approaches: {
          seconds: encode(seconds),
          metres: encode(metres),
          urban: encode(urban),
        },
        problems: coordinates.flatMap((point, index) => {
          const reason = problemAt?.(point, request.vehicle);
          return reason ? [{ index, reason }] : [];
        }),
      };
    },
    async getLegs(request) {
      legsCalls.push(request);
      return request.legs.map((leg) => {
        const found = drive({ fromApproach: 0, toApproach: 0, ...leg });
        return {
          ...(found.seconds < Infinity
            ? found
            : { seconds: null, km: null, urban: null }),
          line: null,
          steps: [],
        };
      });
    },
    faultOf: () => ({ kind: 'no-connection' }),
    now: () => clock,
    async pause(ms) {
      clock += ms;
    },
  };
}

/** A job for a car, with a short search that always gives the same order. */
export function jobFor(plan: Plan, more: Partial<Job> = {}): Job {
  return {
    plan,
    vehicle: BUILT_IN_VEHICLES.car,
    table: null,
    searchWork: 100,
    ...more,
  };
}

export async function optimized(
  plan: Plan,
  ports = fakePorts(),
  more: Partial<Job> = {}
): Promise<{ plan: TimedPlan; table: RoadTable }> {
  const outcome = await optimizePlan(jobFor(plan, more), ports);
  if (outcome.kind !== 'planned' || !outcome.table)
    throw new Error(`Optimize ended as ${outcome.kind}`);
  return { plan: outcome.plan, table: outcome.table };
}

/** Each visit with its planned call and its state, for tests to match against. */
export function visitsOf(
  plan: Plan
): (Stop & Partial<VisitCall> & { status: StopStatus; number: number })[] {
  return plan.visits.map((stop) => ({
    ...stateOf(plan, stop.id),
    ...stop,
    ...plan.schedule?.calls[stop.id],
    number: numberOf(plan, stop.id),
  }));
}
