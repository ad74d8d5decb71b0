import {
  type Attempt,
  type Plan,
  type Stop,
  type VehicleProfile,
} from '../model';
import { MINUTE, type Seconds, timeOf } from '../time';
import { type Estimate, ratioOf, slopeOf } from './estimates';

/** How many of a vehicle's latest routes are learned from. */
export const ROUTES_REMEMBERED = 10;
/** One day may have had snow or a closed road. */
const FEWEST_ROUTES = 2;
/** The standard error, as a share of the estimate, up to which it is believed. */
const PACE_ERROR = 0.05;
const SERVICE_ERROR = 0.15;
/** A pace beyond these comes from tapping through a route at a desk, or from taps left for later. */
const PACE_RANGE = { least: 0.5, most: 2 };
/** In a shorter drive the taps outweigh the driving, and after a shorter stay Arrived was tapped late. */
const SHORTEST: Seconds = 30;

/** From leaving one door to leaving the next. */
interface Lap {
  /** The drive at the map's own pace. */
  mapped: Seconds;
  total: Seconds;
  /** Null where Arrived was not tapped in time. */
  drive: Seconds | null;
  /** One stop was delivered there, with no window to wait for. */
  isPlain: boolean;
}

/** What a driver's routes show. Each is null until the evidence is enough. */
export interface Habits {
  /** 1.12 is 12% slower than the map. */
  pace: number | null;
  serviceMin: number | null;
}

type Served = Extract<Attempt, { status: 'delivered' | 'failed' }>;

/** The attempts by door. An empty one stands for a skip, a reload or a new plan, around which the drive is not known. */
function doorsServed({ record }: Plan): Served[][] {
  const doors: Served[][] = [[]];
  for (const event of record?.events ?? [])
    if (event.kind !== 'attempt' || !('onTime' in event)) doors.push([]);
    else if (event.arrival.leg?.km === 0) doors[doors.length - 1].push(event);
    else doors.push([event]);
  return doors;
}

function lapsOf(plan: Plan): Lap[] {
  const pace = plan.record?.promised?.pace;
  const stops = new Map<string, Stop>(
    plan.visits.map((stop) => [stop.id, stop])
  );
  return doorsServed(plan).flatMap((door, index, doors) => {
    // The first drive begins with the loading, and is left out too.
    const [previous] = doors[index - 1]?.slice(-1) ?? [];
    const leg = door[0]?.arrival.leg;
    if (!pace || !previous || !leg) return [];
    if (leg.estimated || leg.rests.length > 0 || leg.drive < SHORTEST)
      return [];
    const [{ arrival, status, stopId }] = door;
    const leftAt = timeOf(previous.completedAt);
    const total = timeOf(door[door.length - 1].completedAt) - leftAt;
    const drive = timeOf(arrival.at) - leftAt;
    const mayHaveWaited = arrival.isTapped
      ? arrival.servedAt !== arrival.at
      : stops.get(stopId)?.hours.kind !== 'any';
    return {
      mapped: leg.drive / pace,
      total,
      drive: arrival.isTapped && total - drive >= SHORTEST ? drive : null,
      isPlain: door.length === 1 && status === 'delivered' && !mayHaveWaited,
    };
  });
}

function paceOf(laps: readonly Lap[]): Estimate {
  const tapped = ratioOf(
    laps.flatMap(({ mapped, drive }) => (drive ? { x: mapped, y: drive } : []))
  );
  // Without Arrived, the pace is how much longer a lap gets for each further second on the map.
  const untapped = slopeOf(
    laps
      .filter(({ isPlain }) => isPlain)
      .map(({ mapped, total }) => ({ x: mapped, y: total }))
  );
  return tapped.error <= PACE_ERROR ? tapped : untapped;
}

function serviceOf(laps: readonly Lap[], pace: number | null): Estimate {
  return ratioOf(
    laps.flatMap(({ mapped, total, drive, isPlain }) => {
      const driven = drive ?? (pace && pace * mapped);
      return isPlain && driven ? { x: 1, y: total - driven } : [];
    })
  );
}

/** Learns from the completed routes of one vehicle. */
export function habitsOf(plans: readonly Plan[]): Habits {
  const routes = plans.map(lapsOf).filter(({ length }) => length > 0);
  const laps = routes.length < FEWEST_ROUTES ? [] : routes.flat();
  const { value, error } = paceOf(laps);
  const pace =
    error <= PACE_ERROR && value >= PACE_RANGE.least && value <= PACE_RANGE.most
      ? Math.round(value * 100) / 100
      : null;
  const service = serviceOf(laps, pace);
  return {
    pace,
    serviceMin:
      service.error <= SERVICE_ERROR
        ? Math.max(1, Math.round(service.value / MINUTE))
        : null,
  };
}

/** Gives `vehicle` itself unless its pace changes. One that the user has set never does. */
export function withLearnedPace(
  vehicle: VehicleProfile,
  { pace: factor }: Habits
): VehicleProfile {
  const { pace } = vehicle;
  return factor === null || factor === pace.factor || pace.source === 'set'
    ? vehicle
    : { ...vehicle, pace: { ...pace, factor, source: 'learned' } };
}
