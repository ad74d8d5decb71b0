import { TRUCK } from '../format';
import { NODE_TYPE, USE, type TileEdge, type TileNode } from './tileRecords';

// Seconds are what the driver spends. Costs choose between roads, and add dislikes to the seconds.
// The figures are Valhalla's defaults, so that a remote Valhalla gives the same times.

const RESIDENTIAL = 6;
const U_TURN = 4;
const ROUGHNESS = [0, 0, 0, 0.1, 0.2, 0.5, 1];
const CROWDING = [
  1, 1, 1, 1, 1, 1.1, 1.2, 1.3, 1.4, 1.6, 1.9, 2.2, 2.5, 2.8, 3.1, 3.5,
];
/** Clockwise from straight on, where traffic keeps to the right. */
const AWKWARDNESS = [0.5, 0.75, 1, 1.5, 9.5, 3.5, 2.5, 0.75];

/** By use of the road: the cost of entering it, and a factor on its time. */
type Dislikes = Record<number, { entry: number; factor: number } | undefined>;

const CAR_DISLIKES: Dislikes = {
  [USE.track]: { entry: 300, factor: 4 },
  [USE.alley]: { entry: 5, factor: 1 },
  [USE.livingStreet]: { entry: 400, factor: 2.6 },
  [USE.service]: { entry: 75, factor: 1 },
};
const TRUCK_DISLIKES: Dislikes = {
  ...CAR_DISLIKES,
  [USE.livingStreet]: { entry: 500, factor: 3 },
  [USE.service]: undefined,
};

export interface Turn {
  from: TileEdge;
  junction: TileNode;
  to: TileEdge;
}

function dislikeOf({ use }: TileEdge, mode: number): Dislikes[number] {
  return (mode === TRUCK ? TRUCK_DISLIKES : CAR_DISLIKES)[use];
}

function isAfloat({ use }: TileEdge): boolean {
  return use === USE.ferry || use === USE.railFerry;
}

export function edgeBias(edge: TileEdge, mode: number): number {
  if (isAfloat(edge)) return 1;
  const urban = 0.85 + 0.025 * edge.density;
  const rough = ROUGHNESS[edge.surface];
  const factor = dislikeOf(edge, mode)?.factor ?? 1;
  if (mode !== TRUCK) return (urban + rough / 2) * factor;
  const narrow = edge.roadClass >= RESIDENTIAL ? 0.5 : 0;
  return (urban + rough + narrow) * (edge.isTruckRoute ? 0.85 : 1) * factor;
}

function isPlainGate(junction: TileNode): boolean {
  return junction.type === NODE_TYPE.gate && !junction.hasAccessTag;
}

function waitingSeconds({ from, junction, to }: Turn): number {
  let seconds = isPlainGate(junction) ? 30 : 0;
  if (junction.type === NODE_TYPE.border) seconds += 600;
  if (junction.type === NODE_TYPE.tollBooth || (to.isToll && !from.isToll))
    seconds += 15;
  if (isAfloat(to) && from.use !== to.use) seconds += 300;
  return seconds;
}

function steeringSeconds({ from, junction, to }: Turn): number {
  const clockwise =
    (junction.heading(to.roadAtStart) -
      junction.heading(from.roadAtEnd) +
      540) %
    360;
  const angle = Math.min(clockwise, 360 - clockwise);
  const turnsBack = angle >= 160;
  if (junction.roadCount <= 2 && !turnsBack) return 0;
  // An S-curve up to 7.5 s, which rises earlier across oncoming traffic.
  const skew = clockwise <= 180 === junction.drivesOnRight ? 1.075 : 1 / 1.075;
  return (
    7.5 / (1 + Math.exp(6.5 * skew - (13 * angle) / 180 / skew)) +
    (turnsBack ? 20 : 0)
  );
}

export function turnSeconds(turn: Turn): number {
  return (
    waitingSeconds(turn) +
    steeringSeconds(turn) +
    (turn.junction.hasSignal ? 2 : 0)
  );
}

function manoeuvreCost({ from, junction, to }: Turn): number {
  const road = from.roadAtEnd;
  const impact = to.stopImpact(road);
  if (impact === 0) return 0;
  const [left, right] = [to.passesRoadOnLeft(road), to.passesRoadOnRight(road)];
  const eighths = junction.drivesOnRight
    ? to.turnFrom(road)
    : (8 - to.turnFrom(road)) % 8;
  let cost = left && right ? 2 : AWKWARDNESS[eighths];
  if ((from.use === USE.ramp) !== (to.use === USE.ramp))
    cost += to.isRoundabout ? 2 : 1.5;
  cost *= impact;

  const sameName = to.sharesNameWith(road);
  const roundsTheMedian =
    eighths === U_TURN + 1 &&
    left !== right &&
    right === junction.drivesOnRight;
  if (eighths === U_TURN) cost += sameName ? 600 : 10;
  else if (roundsTheMedian && sameName && to.isNamed) cost *= 15;
  return cost * CROWDING[junction.density];
}

export function turnCost(turn: Turn, mode: number): number {
  const { from, junction, to } = turn;
  let cost = waitingSeconds(turn) + manoeuvreCost(turn);
  if (isPlainGate(junction)) cost += 300;
  if (
    junction.isPrivate &&
    (junction.type === NODE_TYPE.gate || junction.type === NODE_TYPE.bollard)
  )
    cost += 450;
  if (to.isForResidents(mode) && !from.isForResidents(mode)) cost += 600;
  if (!to.isLink && !to.sharesNameWith(from.roadAtEnd)) cost += 5;
  if (to.use !== from.use && !(to.use === USE.service && to.isInsideJunction))
    cost += dislikeOf(to, mode)?.entry ?? 0;
  if (
    mode === TRUCK &&
    from.roadClass < RESIDENTIAL &&
    to.roadClass >= RESIDENTIAL
  )
    cost += 15;
  return cost;
}
