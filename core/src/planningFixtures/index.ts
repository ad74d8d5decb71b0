// Plans and ports for tests, in core and beyond it.
import {
  addStops,
  BUILT_IN_VEHICLES,
  createPlan,
  defaultStopDetails,
  type EditContext,
  greatCircleKm,
  type Job,
  type LegsRequest,
  type Matrix,
  type MatrixRequest,
  type NewStop,
  optimizePlan,
  type Plan,
  type PlanningPorts,
  type Point,
  type RoadTable,
  type RouteFields,
  setEnd,
  setStart,
} from '../planning';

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
  visits?: Partial<NewStop>[];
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
  const started = setStart(empty, { address: 'Depot', ...start }, context);
  const stops = visits.map((visit, index) => ({
    ...defaultStopDetails(),
    address: `Stop ${index + 1}`,
    ...north(5 * (index + 1)),
    ...visit,
  }));
  return addStops(
    setEnd(started, end ? { address: 'Yard', ...end } : null, context),
    stops,
    context
  ).plan;
}

export interface FakeRoads extends Partial<
  Omit<Matrix, 'minutes' | 'km' | 'problems'>
> {
  /** Straight lines at 60 km/h by default. Null is no road. */
  road?: (
    from: Point,
    to: Point,
    departAt: string
  ) => { minutes: number; km: number } | null;
  problemAt?: (point: Point) => Matrix['problems'][number]['reason'] | null;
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
  problemAt,
  ...conditions
}: FakeRoads = {}): FakePorts {
  let clock = Date.parse(NOW);
  const matrixCalls: MatrixRequest[] = [];
  const legsCalls: LegsRequest[] = [];
  return {
    matrixCalls,
    legsCalls,
    async getMatrix(request) {
      matrixCalls.push(request);
      const { coordinates, departAt } = request;
      const all = coordinates.map((_, index) => index);
      const roads = (request.sources ?? all).map((from) =>
        (request.targets ?? all).map((to) =>
          from === to
            ? { minutes: 0, km: 0 }
            : road(coordinates[from], coordinates[to], departAt)
        )
      );
      return {
        traffic: 'none',
        hourlyFactors: [1],
        weatherFactor: 1,
        ...conditions,
        minutes: roads.map((row) => row.map((cell) => cell?.minutes ?? null)),
        km: roads.map((row) => row.map((cell) => cell?.km ?? null)),
        problems: coordinates.flatMap((point, index) => {
          const reason = problemAt?.(point);
          return reason ? [{ index, reason }] : [];
        }),
      };
    },
    async getLegs(request) {
      legsCalls.push(request);
      return request.legs.map(({ from, to, departAt }) => ({
        minutes: null,
        km: null,
        line: null,
        ...road(from, to, departAt),
      }));
    },
    retryAfterMs: () => null,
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
): Promise<{ plan: Plan; table: RoadTable }> {
  const outcome = await optimizePlan(jobFor(plan, more), ports);
  if (outcome.kind !== 'planned' || !outcome.table)
    throw new Error(`Optimize ended as ${outcome.kind}`);
  return { plan: outcome.plan, table: outcome.table };
}
