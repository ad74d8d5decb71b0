import { bisectLeft } from 'd3-array';
import type { Weight } from '../costing/weight';
import { NONE } from '../format';
import type { Cell } from './Cell';
import type { Metric, WeighedArcs } from './Metric';
import type { Label, UpwardSearch } from './UpwardSearch';

/** A drive between two vertices of a cell that passes only lower ranks. */
interface Shortcut extends Weight {
  cell: Cell;
  from: number;
  to: number;
}

/** Where the weight of the arc between two ranks is, or NONE. */
function findArc(
  { first, rank, shift }: WeighedArcs,
  cell: Cell,
  lower: number,
  higher: number
): number {
  const end = first[cell.firstVertex + lower + 1];
  const arc = bisectLeft(rank, higher, first[cell.firstVertex + lower], end);
  return arc < end && rank[arc] === higher ? 2 * (arc + shift) : NONE;
}

function shortcutAt(
  { weights }: WeighedArcs,
  at: number,
  cell: Cell,
  from: number,
  to: number
): Shortcut {
  return { cell, from, to, cost: weights[at], extent: weights[at + 1] };
}

function rankInChild({ graph }: Metric, child: Cell, rank: number): number {
  return (
    graph.vertices.parentRank.indexOf(
      rank,
      child.firstVertex + child.innerCount
    ) - child.firstVertex
  );
}

/** The shortcuts that one is made of: two over a lower vertex, one through a child, or none for a turn. */
function partsOf(
  metric: Metric,
  { cell, from, to, cost, extent }: Shortcut
): Shortcut[] {
  const { first, rank } = metric.arcsToLower(cell);
  const up = metric.arcsOf(cell, 'up');
  const down = metric.arcsOf(cell, 'down');
  const { weights } = up;
  const end = first[from + 1];
  for (let link = first[from]; link < end && rank[link] < to; link++) {
    const via = rank[link];
    const second = findArc(up, cell, via, to);
    if (second === NONE || weights[second] > cost) continue;
    const lead = findArc(down, cell, via, from);
    if (
      weights[lead] + weights[second] === cost &&
      weights[lead + 1] + weights[second + 1] === extent
    )
      return [
        shortcutAt(down, lead, cell, from, via),
        shortcutAt(up, second, cell, via, to),
      ];
  }
  if (cell.isLeaf) return [];
  const { entries } = metric.weigher;
  const child = entries.childAt(cell, from);
  return [
    {
      cell: child,
      from: entries.rankInChild(cell, from),
      to: rankInChild(metric, child, to),
      cost,
      extent,
    },
  ];
}

/** The shortcuts by which a search came to a label, from that label back, and the state it set out from. */
function retrace(
  metric: Metric,
  { stages, side }: UpwardSearch,
  topLevel: number,
  top: Label
): { shortcuts: Shortcut[]; state: number } {
  const shortcuts: Shortcut[] = [];
  let here = top;
  for (let level = topLevel; level >= 0; level--) {
    const { cell, labels } = stages[level];
    const arcs = metric.arcsOf(cell, side);
    if (level < topLevel)
      here = { ...here, rank: rankInChild(metric, cell, here.rank) };
    for (const label of labels.toReversed()) {
      const at =
        label.cost > here.cost
          ? NONE
          : findArc(arcs, cell, label.rank, here.rank);
      if (at === NONE) continue;
      if (
        label.cost + arcs.weights[at] !== here.cost ||
        label.extent + arcs.weights[at + 1] !== here.extent
      )
        continue;
      const [from, to] = side === 'up' ? [label, here] : [here, label];
      shortcuts.push(shortcutAt(arcs, at, cell, from.rank, to.rank));
      here = label;
    }
  }
  return {
    shortcuts,
    state: metric.graph.vertices.state[stages[0].cell.firstVertex + here.rank],
  };
}

function findSummit(
  source: UpwardSearch,
  target: UpwardSearch,
  cost: number
): [level: number, Label, Label] {
  for (const [level, { cell, labels }] of source.stages.entries()) {
    if (target.stages[level].cell.id !== cell.id) continue;
    const arrivals = new Map(
      target.stages[level].labels.map((label) => [label.rank, label])
    );
    for (const label of labels) {
      const arrival = arrivals.get(label.rank);
      if (arrival && label.cost + arrival.cost === cost)
        return [level, label, arrival];
    }
  }
  throw new Error('The searches do not meet at that cost.');
}

/** The states of the drive of this cost that two searches have found, from seed to seed. */
export function unpack(
  metric: Metric,
  source: UpwardSearch,
  target: UpwardSearch,
  cost: number
): number[] {
  const [level, departure, arrival] = findSummit(source, target, cost);
  const rise = retrace(metric, source, level, departure);
  const fall = retrace(metric, target, level, arrival);
  const ahead = [...fall.shortcuts.reverse(), ...rise.shortcuts];
  const states = [rise.state];
  for (let next = ahead.pop(); next; next = ahead.pop()) {
    const parts = partsOf(metric, next);
    if (parts.length === 0)
      states.push(metric.graph.vertices.state[next.cell.firstVertex + next.to]);
    else ahead.push(...parts.reverse());
  }
  return states;
}
