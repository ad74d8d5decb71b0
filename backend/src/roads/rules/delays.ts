import type { Control, NodeRules } from './readNode';
import type { WayRules } from './readWay';
import { RANK, rankOf } from './roadClasses';
import { buildOf } from './speeds';
import type { ResolvedVehicle } from './vehicle';

// All in seconds for a car on empty roads. What is lost by braking grows with a vehicle's inertia.

const AT_CONTROL: Record<Control, [waiting: number, braking: number]> = {
  signals: [5, 2],
  crossingSignals: [1, 1],
  stop: [1, 4],
  giveWay: [0, 2],
  calming: [0, 2],
  levelCrossing: [3, 2],
  gate: [25, 5],
  tollBooth: [10, 5],
  border: [120, 5],
};
const RIGHT_ANGLE_TURN = 3;
const ACROSS_ONCOMING = 2;
const GIVING_WAY = 2;
/** Looking into each side street. */
const PASSING_JUNCTION = 0.5;
const PULLING_AWAY_AND_IN = 6;
const TURN_ON_SPOT = 30;
/** Checking in and driving aboard. The wait for a sailing is not known. */
export const BOARDING = 600;
export const LANDING = 120;
const STRAIGHT_ON_DEGREES = 30;
const WALKING_KMH = 4.5;
const OFF_THE_MAP_KMH = 10;

export interface Junction {
  from: WayRules;
  to: WayRules;
  /** From -180 to 180 degrees, positive to the right. */
  angle: number;
  /** The roads that meet there, the two driven included. */
  roadCount: number;
  /** The least `rankOf` among them. */
  topRank: number;
  drivesOnRight: boolean;
}

export function junctionSeconds(
  { from, to, angle, roadCount, topRank, drivesOnRight }: Junction,
  vehicle: ResolvedVehicle
): number {
  if (to.roadClass === 'ferry')
    return from.roadClass === 'ferry' ? 0 : BOARDING;
  if (from.roadClass === 'ferry') return LANDING;
  if (roadCount <= 2 || from.isRoundabout) return 0;
  const { inertia } = buildOf(vehicle);
  if (to.isRoundabout) return GIVING_WAY * inertia;
  const turns = Math.abs(angle) > STRAIGHT_ON_DEGREES;
  // Slip roads join and leave at speed.
  if (!turns && rankOf(from) <= RANK.trunk) return 0;
  const braking =
    (rankOf(from) > topRank ? GIVING_WAY : PASSING_JUNCTION) +
    (turns ? (RIGHT_ANGLE_TURN * Math.abs(angle)) / 90 : 0);
  return (
    braking * inertia +
    (turns && angle < 0 === drivesOnRight ? ACROSS_ONCOMING : 0)
  );
}

/** `forward` is the direction along the node's way. Without it, a control for one direction counts half. */
export function nodeSeconds(
  { control, faces }: NodeRules,
  vehicle: ResolvedVehicle,
  forward?: boolean
): number {
  if (!control) return 0;
  const [waiting, braking] = AT_CONTROL[control];
  const seconds = waiting + braking * buildOf(vehicle).inertia;
  if (!faces) return seconds;
  if (forward === undefined) return seconds / 2;
  return forward === (faces === 'forward') ? seconds : 0;
}

export function turnOnSpotSeconds(vehicle: ResolvedVehicle): number {
  return TURN_ON_SPOT * buildOf(vehicle).inertia;
}

/** Once for each leg that moves. */
export function pullAwaySeconds(vehicle: ResolvedVehicle): number {
  return PULLING_AWAY_AND_IN * buildOf(vehicle).inertia;
}

/** One way between the kerb and a door that no road leads to. */
export function walkSeconds(metres: number): number {
  return (3.6 * metres) / WALKING_KMH;
}

/** One way to a door whose own street a gap in the map cuts off. */
export function gapSeconds(metres: number): number {
  return (3.6 * metres) / OFF_THE_MAP_KMH;
}
