import {
  emptyCopyOf,
  LOAD_MEASURES,
  partName,
  pointOf,
  resolveLimits,
  type Stop,
  sumOf,
  type TimedPlan,
  type VehicleProfile,
} from '../model';
import { createLegTimer, GRACE, inOrder, type Trip } from '../schedule';
import { timeOf } from '../time';
import { type PlanningPorts, RoadTable } from '../travel';
import { withClosedStopsLast } from './closedToday';
import { searchFleet } from './fleetSearch';
import {
  completeTable,
  type Job,
  type JobRoads,
  nowOf,
  type Outcome,
  refuseUnreachable,
  runJob,
  tableFor,
} from './job';
import { fits, refuseLeftOut, refuseOversized } from './loading';
import { settlePart } from './parts';
import { problemOf, type TripDrives } from './problem';
import { budgetOf, drivesOf, searchRoutes } from './search';
import type { Problem } from '../solver';

export const MAX_FLEET = 10;

export type FleetGoal = NonNullable<Problem['goal']>;

export interface ShareJob extends Job {
  /** The same profile may stand more than once. */
  vehicles: readonly VehicleProfile[];
  goal: FleetGoal;
  newId: () => string;
}

export interface SharedRoute {
  plan: TimedPlan;
  table: RoadTable;
}

/** Of one Optimize's time, so that each try of a fleet's size ends within 1 s. */
const TRIAL_TIME = 0.3;

/** Each vehicle's roads. Those with the same limits share a table. */
async function roadsOfFleet(
  job: ShareJob,
  trip: Trip,
  own: JobRoads
): Promise<JobRoads[]> {
  const keyOf = (vehicle: VehicleProfile): string =>
    JSON.stringify(resolveLimits(vehicle));
  const byLimits = new Map([[keyOf(job.vehicle), own]]);
  const fleet: JobRoads[] = [];
  for (const vehicle of job.vehicles) {
    const itsJob = { ...job, vehicle };
    const roads = byLimits.get(keyOf(vehicle)) ?? {
      client: own.client,
      table: tableFor(itsJob, timeOf(nowOf(own.client))),
    };
    byLimits.set(keyOf(vehicle), roads);
    if (!fleet.includes(roads))
      await completeTable(itsJob, { ...trip, visits: [] }, roads);
    fleet.push(roads);
  }
  // A stop that one vehicle cannot reach goes to another that has room for its load.
  const carriersOf = ({ load }: Stop): JobRoads[] =>
    fleet.filter((_, index) => fits(load, job.vehicles[index]));
  const beyondAll = trip.visits.filter((stop) =>
    carriersOf(stop).every(
      ({ table }) => !table.quickest(trip.origin.point, pointOf(stop))
    )
  );
  for (const { table } of new Set(beyondAll.flatMap(carriersOf)))
    refuseUnreachable({ ...trip, visits: beyondAll }, table);
  return fleet;
}

/** `Van`, or `Van 2` where the fleet has several of that name. */
function labelOf(vehicles: readonly VehicleProfile[], index: number): string {
  const { name } = vehicles[index];
  const count = (some: readonly VehicleProfile[]): number =>
    some.filter((other) => other.name === name).length;
  return count(vehicles) > 1
    ? `${name} ${count(vehicles.slice(0, index + 1))}`
    : name;
}

/**
 * Shares a route's visits among vehicles, as ordinary routes in the vehicles' order, with null for
 * one that is not needed. The first keeps the route's id.
 */
export function sharePlan(
  job: ShareJob,
  ports: PlanningPorts
): Promise<Outcome<{ kind: 'shared'; routes: (SharedRoute | null)[] }>> {
  const { plan, vehicles } = job;
  return runJob(job, ports, async function (trip, own) {
    const { client } = own;
    refuseOversized(trip, vehicles);
    const fleet = await roadsOfFleet(job, trip, own);
    const drives: TripDrives[] = [];
    for (const roads of fleet) {
      const known =
        drives[fleet.indexOf(roads)] ?? (await drivesOf(trip, roads));
      drives.push({
        ...known,
        trip: { ...trip, vehicle: vehicles[drives.length] },
      });
    }
    const solution = await searchFleet(job, drives, client);
    refuseLeftOut(trip, solution.routes.flat());

    const context = { now: nowOf(client), newId: job.newId };
    const fleetId = plan.route.fleetId ?? job.newId();
    const routes: (SharedRoute | null)[] = [];
    for (const nodes of solution.routes) {
      const index = routes.length;
      if (nodes.length === 0) {
        routes.push(null);
        continue;
      }
      const shell = routes.some(Boolean)
        ? emptyCopyOf(plan, {}, context)
        : plan;
      const route = {
        ...shell.route,
        fleetId,
        name: partName(plan.route, labelOf(vehicles, index)),
        vehicleProfileId: vehicles[index].id,
      };
      const part = await settlePart(
        plan,
        { ...shell, route },
        withClosedStopsLast(
          inOrder(drives[index].trip, nodes),
          fleet[index].table
        ),
        fleet[index]
      );
      routes.push({ plan: part, table: fleet[index].table });
    }
    return { kind: 'shared' as const, routes };
  });
}

/** How many vehicles the deliveries alone need, or the collections. */
function fewestToCarry({ cargo, vehicle }: Trip): number {
  if (vehicle.reloadMin !== null) return 1;
  const handlings = Array.from(cargo.handlings.values());
  const fillings = LOAD_MEASURES.flatMap((measure) =>
    (['drop', 'collect'] as const).map(
      (kind) =>
        sumOf(handlings, (handling) => handling[kind][measure]) /
        (vehicle.capacity[measure] ?? Infinity)
    )
  );
  // A sum of decimals can end a hair over a whole number.
  return Math.ceil(Math.max(1, ...fillings) - 1e-9);
}

/**
 * How many vehicles like the route's own would carry every load and be on time wherever one can be.
 * Null when ten would not.
 */
export function countVehiclesNeeded(
  job: Job,
  ports: PlanningPorts
): Promise<Outcome<{ kind: 'counted'; count: number | null }>> {
  return runJob(job, ports, async function (trip, roads) {
    refuseOversized(trip, [job.vehicle]);
    await completeTable(job, trip, roads);
    const problem = problemOf([await drivesOf(trip, roads)]);
    const timeLegs = createLegTimer(trip, roads.table);
    const outOfReach = trip.visits.filter(
      (_, index) => timeLegs([index + 1])[0].late > GRACE
    ).length;
    for (let count = fewestToCarry(trip); count <= MAX_FLEET; count++) {
      const { unplaced, lateStops } = await searchRoutes(
        { ...problem, vehicles: Array(count).fill(problem.vehicles[0]) },
        {},
        budgetOf(job, TRIAL_TIME),
        roads.client,
        () => undefined
      );
      if (unplaced.length === 0 && lateStops <= outOfReach)
        return { kind: 'counted' as const, count };
    }
    return { kind: 'counted' as const, count: null };
  });
}
