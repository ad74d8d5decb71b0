import {
  type Failure,
  hasLoad,
  type Load,
  LOAD_MEASURES,
  Refusal,
  type VehicleProfile,
} from '../model';
import { inOrder, loadsAlong, nodesInOrder, type Trip } from '../schedule';
import { RoadTable } from '../travel';
import { driveRowsOf, loadProblemOf, problemOf } from './problem';
import { findBrokenRule, placeReloads, type SolutionFault } from '../solver';

const FAILURES: Partial<Record<SolutionFault, 'not-collected' | 'not-aboard'>> =
  {
    pair_broken: 'not-collected',
    goods_not_aboard: 'not-aboard',
  };

export function fits(load: Load, { capacity }: VehicleProfile): boolean {
  return LOAD_MEASURES.every(
    (measure) => load[measure] <= (capacity[measure] ?? Infinity)
  );
}

/** The collection that is one too many. None where the vehicle would already set out too full. */
function overloadingNodes(trip: Trip): number[] {
  const nodes = nodesInOrder(trip);
  const first = loadsAlong(
    trip.cargo,
    nodes.map((node) => trip.visits[node - 1] ?? null)
  ).findIndex((load) => !fits(load, trip.vehicle));
  return first > 0 ? [nodes[first - 1]] : [];
}

/** Names the loads that none of the vehicles could take even alone. */
export function refuseOversized(
  { visits, cargo }: Trip,
  vehicles: readonly VehicleProfile[]
): void {
  const stopIds = visits
    .filter((stop) => {
      const { load } =
        cargo.pairs.find(({ collection }) => collection === stop) ?? stop;
      return !vehicles.some((vehicle) => fits(load, vehicle));
    })
    .map(({ id }) => id);
  if (stopIds.length > 0) throw new Refusal({ kind: 'too-big', stopIds });
}

/** Names the visits that a result has found no room for, or no road to. */
export function refuseLeftOut(trip: Trip, placed: readonly number[]): void {
  const left = trip.visits.filter((_, index) => !placed.includes(index + 1));
  if (left.length === 0) return;
  const needsRoom = left.some(
    ({ load, shipment }) => hasLoad(load) || shipment
  );
  throw new Refusal({
    kind: needsRoom ? 'no-room' : 'no-road',
    stopIds: left.map(({ id }) => id),
  });
}

/** A reload that no load needs would only fill a wait, or outlast the stops that it was for. */
export function withoutIdleReloads(trip: Trip): Trip {
  if (trip.reloadsBefore.length === 0) return trip;
  const problem = loadProblemOf(trip);
  return trip.reloadsBefore.reduce((kept, stop) => {
    const reloadsBefore = kept.reloadsBefore.filter((other) => other !== stop);
    const fewer = { ...kept, reloadsBefore };
    return findBrokenRule(problem, [nodesInOrder(fewer)]) ? kept : fewer;
  }, trip);
}

/** The trip in its own order, with its reloads moved if its loads need that. Otherwise, why it cannot be driven so. */
export function withRoomForLoads(
  trip: Trip,
  table: RoadTable
): { trip: Trip; failure: Failure | null } {
  const { handlings, pairs } = trip.cargo;
  if (handlings.size === 0 && pairs.length === 0)
    return { trip: { ...trip, reloadsBefore: [] }, failure: null };
  const broken = findBrokenRule(loadProblemOf(trip), [nodesInOrder(trip)]);
  if (!broken) return { trip: withoutIdleReloads(trip), failure: null };
  if (trip.vehicle.reloadMin !== null) {
    const rows = driveRowsOf(trip, table).map((rowOf) => rowOf());
    const nodes = placeReloads(
      problemOf([{ trip, table, rows }]),
      trip.visits.map((_, index) => index + 1)
    );
    if (nodes) return { trip: inOrder(trip, nodes), failure: null };
  }
  const kind = FAILURES[broken.fault] ?? 'overload';
  const stopIds = (
    kind === 'overload' ? overloadingNodes(trip) : broken.nodes
  ).flatMap((node) => trip.visits[node - 1]?.id ?? []);
  return { trip, failure: { kind, stopIds } };
}

export function fitLoads(trip: Trip, table: RoadTable): Trip {
  const fitted = withRoomForLoads(trip, table);
  if (fitted.failure) throw new Refusal(fitted.failure);
  return fitted.trip;
}
