import { groups } from 'd3-array';
import type { Span } from '../../rules';
import { Access } from '../costing/Access';
import { CLOSED, PRIVATE } from '../costing/grades';
import type { GradeChange } from '../costing/Timetable';
import type { Network } from '../format';
import { lonLatAt, lonLatOf, rulerFor } from '../geometry';
import type { Flood } from './Flood';
import { edgesAt } from './RoadShapes';
import type { Stop } from './Snapper';

/** A vehicle that can drive this far from its stop is not shut in. */
export const ESCAPE_METRES = 50_000;

/** The edges known to lead to the open network, and those known to be reached from it. */
type OpenEdges = [leadingOut: Set<number>, reached: Set<number>];

class ClosureFinder {
  private readonly access: Access;

  constructor(
    private readonly network: Network,
    private readonly flood: Flood,
    private readonly mildest: Access,
    closedSigns: number[],
    /** The first is filled in, and the others hold under these closures too. */
    private readonly known: OpenEdges[]
  ) {
    const grades = mildest.conditions.grades.slice();
    for (const sign of closedSigns) grades[sign] = CLOSED;
    this.access = new Access(network, { ...mildest.conditions, grades });
  }

  isShutIn(stop: Stop): boolean {
    const onward = this.escape(stop, true);
    const backward = onward && this.escape(stop, false);
    if (!onward || !backward) return true;
    const [[leadingOut, reached]] = this.known;
    for (const edge of backward) leadingOut.add(edge);
    for (const edge of onward) reached.add(edge);
    return false;
  }

  /** The edges passed on the way to the open network, or null if there is none. */
  private escape(stop: Stop, isForward: boolean): number[] | null {
    const { access, flood } = this;
    const { points, firstPoint } = this.network.segments;
    const door = lonLatOf(stop);
    const ruler = rulerFor([door]);
    const metresTo = (edge: number): number =>
      ruler.distance(door, lonLatAt(points, firstPoint[edge >> 1]));
    const goals = this.known.map((sets) => sets[isForward ? 0 : 1]);
    const plan = { starts: edgesAt(stop), isForward, worstGrade: PRIVATE };
    const { hasGoal, edges } = flood.run({
      ...plan,
      access,
      isGoal: (edge, count) =>
        2 * count > this.network.edges.tail.length ||
        goals.some((open) => open.has(edge)) ||
        metresTo(edge) > ESCAPE_METRES,
      priorityOf: (edge) => -metresTo(edge),
    });
    if (hasGoal) return edges;
    if (edges.length === 0) return null;
    // On a small map or an island, the open network is the greater part of the open roads.
    let openCount = 0;
    const { hasGoal: isLesserPart } = flood.run({
      ...plan,
      access: this.mildest,
      isGoal: (edge) =>
        access.gradeOf(edge) < CLOSED && ++openCount > 2 * edges.length,
    });
    return isLesserPart ? null : edges;
  }
}

/** For each stop, the times up to `until` when timed bans close every way to it or from it. */
export function findClosures(
  network: Network,
  flood: Flood,
  mildest: Access,
  stops: Stop[],
  changes: GradeChange[],
  until: number
): Span[][] {
  const closures = stops.map((): Span[] => []);
  const everClosed = [
    ...new Set(
      changes.filter(({ grade }) => grade === CLOSED).map(({ signs }) => signs)
    ),
  ];
  if (everClosed.length === 0) return closures;
  const alwaysOpen: OpenEdges = [new Set(), new Set()];
  const atWorst = new ClosureFinder(
    network,
    flood,
    mildest,
    everClosed.flat(),
    [alwaysOpen]
  );
  const atRisk = [...stops.keys()].filter(
    (index) => stops[index].edges.length > 0 && atWorst.isShutIn(stops[index])
  );
  if (atRisk.length === 0) return closures;

  const closed = new Set<number[]>();
  const shutInBy = new Map<string, number[]>();
  const periods = groups(changes, ({ time }) => time);
  periods.forEach(([from, changed], period) => {
    for (const { signs, grade } of changed) {
      if (grade === CLOSED) closed.add(signs);
      else closed.delete(signs);
    }
    if (closed.size === 0) return;
    const key = everClosed.map((signs) => Number(closed.has(signs))).join('');
    if (!shutInBy.has(key)) {
      const finder = new ClosureFinder(
        network,
        flood,
        mildest,
        [...closed].flat(),
        [[new Set(), new Set()], alwaysOpen]
      );
      shutInBy.set(
        key,
        atRisk.filter((index) => finder.isShutIn(stops[index]))
      );
    }
    const end = periods.at(period + 1)?.[0] ?? until;
    for (const index of shutInBy.get(key)!) {
      const last = closures[index].at(-1);
      if (last?.until === from) last.until = end;
      else closures[index].push({ from, until: end });
    }
  });
  return closures;
}
