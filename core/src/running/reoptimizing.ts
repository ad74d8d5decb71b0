import {
  findStop,
  mapStops,
  patched,
  pendingVisits,
  PLACEMENT_RANKS,
  type Plan,
  sumOf,
} from '../model';
import { comparePlans, type PlanChange, rescheduleRest } from '../planning';
import type { RoadData } from '../schedule';
import { MINUTE, type Seconds } from '../time';
import { firstWithoutRoom } from './loading';
import { lastReached } from './progress';

const LEAST_GAIN: Seconds = 2 * MINUTE;
/** An estimate of the search for a parcel that is no longer next on its shelf. */
const COST_OF_A_MOVE: Seconds = 15;

/** A new order for the rest of a drive, held against the present one. */
export interface Reordering {
  /** The present order, timed from the same place and moment. */
  kept: Plan;
  /** The order found, timed by the stops' own hours. */
  offered: Plan;
  change: PlanChange;
  /** Of all the late stops together, after minus before. */
  lateness: Seconds;
  /** The fewest stops that must be taken out and put back to get the new order. */
  moved: number;
  /** The present order breaks the capacity, Go first or Go last. */
  mendsRules: boolean;
  isWorthIt: boolean;
}

function countMoved(before: Plan, after: Plan): number {
  const places = new Map(before.visits.map(({ id }, index) => [id, index]));
  // The ends of the rising runs of each length, by patience sorting.
  const ends: number[] = [];
  for (const { id } of after.visits) {
    const place = places.get(id) ?? 0;
    const run = ends.findIndex((end) => end > place);
    ends[run < 0 ? ends.length : run] = place;
  }
  return after.visits.length - ends.length;
}

function latenessOf({ visits, schedule }: Plan): Seconds {
  return sumOf(visits, ({ id }) => schedule?.calls[id]?.lateBy ?? 0);
}

function breaksPlacement(plan: Plan): boolean {
  return pendingVisits(plan)
    .map(({ placement }) => PLACEMENT_RANKS[placement])
    .some((rank, index, ranks) => rank < ranks[index - 1]);
}

/** Undoes `withRetriesHeldBack`. */
function withOwnHours(found: Plan, before: Plan): Plan {
  return mapStops(found, (stop) =>
    patched(stop, { hours: (findStop(before, stop.id) ?? stop).hours })
  );
}

/** `at` is the moment from which `found` was timed. */
export function weighReordering(
  before: Plan,
  found: Plan,
  at: Seconds,
  roads: RoadData
): Reordering {
  const origin = { ...lastReached(found), at };
  const offered = rescheduleRest(withOwnHours(found, before), origin, roads);
  const stops = new Map(offered.visits.map((stop) => [stop.id, stop]));
  const kept = {
    ...found,
    visits: before.visits.map((stop) => stops.get(stop.id) ?? stop),
    schedule: rescheduleRest(before, origin, roads).schedule,
  };
  const change = comparePlans(kept, offered);
  const lateness = latenessOf(offered) - latenessOf(kept);
  const moved = countMoved(kept, offered);
  const mendsRules =
    breaksPlacement(kept) ||
    firstWithoutRoom(kept, roads.vehicle.capacity) !== undefined;
  const gain = -Math.min(change.drive, change.finish) - lateness;
  const isWorthIt =
    mendsRules ||
    change.lateStops < 0 ||
    gain >= Math.max(LEAST_GAIN, moved * COST_OF_A_MOVE);
  return { kept, offered, change, lateness, moved, mendsRules, isWorthIt };
}
