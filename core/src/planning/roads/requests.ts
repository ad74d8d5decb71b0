import { Refusal } from '../failure';
import { greatCircleKm } from '../geography';
import type { IsoInstant, Point, RoadProblem, VehicleLimits } from '../model';
import { limitsOf } from '../vehicles';
import {
  clockOf,
  dateOf,
  instantAt,
  localInstant,
  shiftDate,
  zoneAt,
} from '../zones';
import { type Link, runTasks } from './link';
import type { Closure, LegRequest, RoutedLeg } from './ports';
import { pointKey, type RoadTable } from './table';

/** A table being filled. Problems are not stored with it, so a better map clears them. */
export interface Survey {
  link: Link;
  table: RoadTable;
  problems: Map<number, RoadProblem>;
}

/** Indexes of points in the table. */
export interface Block {
  sources: number[];
  targets: number[];
  /** Sent only to be found on the map. */
  others?: number[];
  /** Too few of the route's points to tell which of them are the ones cut off. */
  isSample?: boolean;
}

// A call of either size ends well inside the 15 s timeout.
const LEGS_PER_CALL = 50;
const LEG_KM_PER_CALL = 2000;

/** The table's departure by the clock at `point`, so that every cell has the traffic of one local hour. */
function departureAt(
  { departAt }: RoadTable,
  point: Point,
  daysLater = 0
): IsoInstant {
  const zone = zoneAt(point);
  return localInstant(
    instantAt(shiftDate(dateOf(departAt), daysLater), clockOf(departAt), zone),
    zone
  );
}

function refuseMisfit(fits: boolean): void {
  if (!fits)
    throw new Refusal({
      kind: 'no-connection',
      cause: 'The server’s answer does not fit the question.',
    });
}

function isFigure(value: number | null | undefined): boolean {
  return value === null || (typeof value === 'number' && value >= 0);
}

function writeCell(
  table: RoadTable,
  cell: number,
  minutes: number | null,
  km: number | null
): void {
  refuseMisfit(isFigure(minutes) && isFigure(km));
  const hasRoad = minutes !== null && km !== null;
  table.minutes[cell] = hasRoad ? minutes : Infinity;
  table.km[cell] = hasRoad ? km : Infinity;
}

export async function fetchBlock(
  { link, table, problems }: Survey,
  { sources, targets, others = [], isSample }: Block
): Promise<void> {
  const involved = Array.from(
    new Set([...sources, ...targets, ...others])
  ).sort((a, b) => a - b);
  const positions = new Map(
    involved.map((point, position) => [point, position])
  );
  const positionOf = (point: number): number => positions.get(point) ?? -1;
  const request = {
    coordinates: involved.map((point) => table.points[point]),
    vehicle: table.vehicle,
    departAt: departureAt(table, table.points[involved[0]]),
    sources: sources.map(positionOf),
    targets: targets.map(positionOf),
  };
  const matrix = await link.call((signal) =>
    link.ports.getMatrix(request, signal)
  );
  // Reading a large answer has taken a frame already. A cancel must not lose it, so this is no `breathe`.
  await link.ports.pause(0);
  refuseMisfit(
    matrix.minutes?.length === sources.length &&
      matrix.km?.length === sources.length
  );
  const { traffic, hourlyFactors, weatherFactor, weather } = matrix;
  refuseMisfit([weatherFactor, ...hourlyFactors].every((factor) => factor > 0));
  for (const { index, reason } of isSample ? [] : matrix.problems)
    problems.set(involved[index], reason);
  for (const { index, metres } of matrix.roadGaps ?? [])
    (table.roadGaps ??= {})[pointKey(request.coordinates[index])] = metres;
  const closures: Record<string, Closure[]> = {};
  for (const { index, ...closure } of matrix.closures ?? [])
    (closures[pointKey(request.coordinates[index])] ??= []).push(closure);
  table.closures = { ...table.closures, ...closures };
  const usable = targets.map((to) => !problems.has(to));
  sources.forEach((from, row) => {
    if (problems.has(from)) return;
    const [minutes, km] = [matrix.minutes[row], matrix.km[row]];
    const offset = from * table.points.length;
    for (let column = 0; column < targets.length; column++)
      if (usable[column])
        writeCell(table, offset + targets[column], minutes[column], km[column]);
  });
  // Conditions come from blocks that hold the first point, where the route begins. One live
  // block makes the whole table age as live traffic does.
  const live = table.conditions.traffic === 'live';
  if (involved[0] === 0 && !problems.has(0))
    table.conditions = { traffic, hourlyFactors, weatherFactor, weather };
  if (live || traffic === 'live')
    table.conditions = { ...table.conditions, traffic: 'live' };
}

/** Routes legs a few at a time, and hands over each answer with its index as it arrives. */
export async function fetchLegs(
  link: Link,
  vehicle: VehicleLimits,
  legs: readonly LegRequest[],
  onLeg: (leg: RoutedLeg, index: number) => void
): Promise<void> {
  let taken = 0;
  async function fetchFrom(first: number): Promise<void> {
    let km = 0;
    do km += greatCircleKm(legs[taken].from, legs[taken].to);
    while (
      ++taken < legs.length &&
      taken - first < LEGS_PER_CALL &&
      km < LEG_KM_PER_CALL
    );
    const request = {
      vehicle: limitsOf(vehicle),
      legs: legs.slice(first, taken),
    };
    const answers = await link.call((signal) =>
      link.ports.getLegs(request, signal)
    );
    refuseMisfit(answers.length === request.legs.length);
    answers.forEach((leg, index) => onLeg(leg, first + index));
  }
  await runTasks(() => (taken < legs.length ? fetchFrom(taken) : null));
}

/** Routes single cells. A week later is the same hour of the week, without today's live traffic. */
export async function routeCells(
  { link, table }: Survey,
  cells: readonly { cell: number; withoutLiveTraffic: boolean }[],
  onProgress?: (fraction: number) => void
): Promise<void> {
  const { points } = table;
  const legs = cells.map(({ cell, withoutLiveTraffic }) => {
    const from = points[Math.floor(cell / points.length)];
    return {
      from,
      to: points[cell % points.length],
      departAt: departureAt(table, from, withoutLiveTraffic ? 7 : 0),
    };
  });
  let done = 0;
  await fetchLegs(link, table.vehicle, legs, ({ minutes, km }, index) => {
    const { cell, withoutLiveTraffic } = cells[index];
    writeCell(table, cell, minutes, km);
    if (withoutLiveTraffic) table.typicalCells.push(cell);
    onProgress?.(++done / cells.length);
  });
}
