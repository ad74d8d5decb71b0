import { dimensionsOf, fits, sumOfLoads } from './loads';
import { openingsOf, partnersOf, placementOf } from './nodes';
import type { Opening, Problem, Visit } from './types';

interface Group {
  members: number[];
  /** When every member is open. */
  shared: readonly Opening[];
  service: number;
}

/**
 * Splits the visits into the groups that must be served without a break, each in serving order.
 * Stops at one door are forced apart by different placements, by windows that leave no time to
 * serve them all in one call, by loads that no vehicle takes at once, and by being half of a pair.
 */
export function groupByDoor(problem: Problem): number[][] {
  const partners = partnersOf(problem);
  const groups: number[][] = [];
  const doors = new Map<number, number[]>();
  problem.visits.forEach(({ door, drop, collect }, index) => {
    const node = index + 1;
    const exchanges = drop?.some(Boolean) && collect?.some(Boolean);
    if (door === undefined || partners[node] || exchanges) groups.push([node]);
    else doors.set(door, [...(doors.get(door) ?? []), node]);
  });
  const isLimited = dimensionsOf(problem).length > 0;
  const visit = (node: number): Visit => problem.visits[node - 1];
  const isAboard = (node: number): boolean => visit(node).goods === 'aboard';
  // Goods aboard tie their doors to this trip, which may have no room for all that is collected there.
  const tied = Array.from(doors.values()).filter((stops) =>
    stops.some(isAboard)
  );
  const isCrowded = isLimited && !fitTogether(problem, tied.flat().map(visit));
  doors.forEach((stops) => {
    const parts = isCrowded
      ? [stops.filter(isAboard), stops.filter((node) => !isAboard(node))]
      : [stops];
    for (const part of parts)
      if (part.length === 1) groups.push(part);
      else groups.push(...splitDoor(problem, part, isLimited));
  });
  return groups;
}

function splitDoor(
  problem: Problem,
  stops: number[],
  isLimited: boolean
): number[][] {
  const visit = (node: number): Visit => problem.visits[node - 1];
  // Unloading first makes room.
  const collects = (node: number): number =>
    isLimited && visit(node).collect?.some(Boolean) ? 1 : 0;
  const deadline = (node: number): number =>
    Math.min(openingsOf(problem, node)[0].close, Number.MAX_VALUE);
  stops.sort(
    (a, b) =>
      collects(a) - collects(b) ||
      deadline(a) - deadline(b) ||
      (visit(b).priority ?? 0) - (visit(a).priority ?? 0) ||
      a - b
  );
  const groups: Group[] = [];
  for (const node of stops) {
    const own = openingsOf(problem, node);
    const { service, goods } = visit(node);
    const group = groups.find(
      (other) =>
        placementOf(problem, other.members[0]) === placementOf(problem, node) &&
        (!goods ||
          other.members.every(
            (member) => (visit(member).goods ?? goods) === goods
          )) &&
        overlap(other, own).length > 0 &&
        (!isLimited ||
          fitTogether(problem, [...other.members, node].map(visit)))
    );
    if (group) {
      group.shared = overlap(group, own);
      group.members.push(node);
      group.service += service;
    } else groups.push({ members: [node], shared: own, service });
  }
  return groups.map((group) => group.members);
}

function fitTogether({ vehicles }: Problem, visits: Visit[]): boolean {
  const drop = sumOfLoads(visits.map((visit) => visit.drop));
  const collect = sumOfLoads(visits.map((visit) => visit.collect));
  return vehicles.some(({ capacity, carried }) =>
    [drop, collect].every((load) => fits(sumOfLoads([load, carried]), capacity))
  );
}

/** The overlaps that take nothing from the narrower window, or are long enough to serve the group. */
function overlap(group: Group, openings: readonly Opening[]): Opening[] {
  const overlaps: Opening[] = [];
  let index = 0;
  for (const shared of group.shared) {
    while (
      index < openings.length &&
      openings[index].close < Math.min(shared.open, shared.close)
    )
      index++;
    for (
      let at = index;
      at < openings.length &&
      openings[at].open <= Math.max(shared.open, shared.close);
      at++
    ) {
      const own = openings[at];
      const open = Math.max(shared.open, own.open);
      const close = Math.min(shared.close, own.close);
      const nested = [shared, own].some(
        (window) => window.open === open && window.close === close
      );
      if (nested || close - open > group.service)
        overlaps.push({ open, close });
    }
  }
  return overlaps;
}
