import { countVisits, type Opening, type Problem } from './problem';

interface Group {
  members: number[];
  /** When every member is open. */
  shared: readonly Opening[];
  service: number;
}

export function openingsOf(problem: Problem, node: number): readonly Opening[] {
  return (
    problem.openings?.[node] ?? [
      { open: problem.open[node], close: problem.close[node] ?? Infinity },
    ]
  );
}

export function placementOf(problem: Problem, node: number): number {
  return problem.placement?.[node] ?? 0;
}

/**
 * Splits the visits into the groups that must be served without a break, each in deadline order.
 * Stops at one door are forced apart by different placements, or by windows that leave no time to
 * serve them all in one call.
 */
export function groupByDoor(problem: Problem): number[][] {
  const doors = new Map<number, number[]>();
  for (let node = 1; node <= countVisits(problem); node++) {
    const door = problem.door?.[node] ?? node;
    const stops = doors.get(door);
    if (stops) stops.push(node);
    else doors.set(door, [node]);
  }
  const groups: number[][] = [];
  doors.forEach((stops) => {
    if (stops.length === 1) groups.push(stops);
    else groups.push(...splitDoor(problem, stops));
  });
  return groups;
}

function splitDoor(problem: Problem, stops: number[]): number[][] {
  const deadline = (node: number): number =>
    problem.close[node] ?? Number.MAX_VALUE;
  stops.sort(
    (a, b) =>
      deadline(a) - deadline(b) ||
      problem.priority[b] - problem.priority[a] ||
      a - b
  );
  const groups: Group[] = [];
  for (const node of stops) {
    const own = openingsOf(problem, node);
    const group = groups.find(
      (other) =>
        placementOf(problem, other.members[0]) === placementOf(problem, node) &&
        overlap(other, own).length > 0
    );
    if (group) {
      group.shared = overlap(group, own);
      group.members.push(node);
      group.service += problem.service[node];
    } else {
      groups.push({
        members: [node],
        shared: own,
        service: problem.service[node],
      });
    }
  }
  return groups.map((group) => group.members);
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
