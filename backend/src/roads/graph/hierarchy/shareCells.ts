import { range } from 'd3-array';
import { paceKey } from '../../rules';
import type { Conditions } from '../costing/Access';
import { NONE, type Graph } from '../format';

export interface MetricLayout {
  conditions: Conditions;
  /** By cell, the bank that holds its clique. */
  banks: Uint8Array;
}

/** A metric as it passes between threads. */
export interface MetricHandle extends MetricLayout {
  /** The largest cell round the stops that is weighed. */
  top: number;
}

/** By cell, 1 where two sets of conditions of one pace may weigh it differently. */
function differingCells(
  { cells, edges, rules }: Graph,
  a: Conditions,
  b: Conditions
): Uint8Array {
  const differs = new Uint8Array(cells.parent.length);
  function mark(leaf: number): void {
    for (
      let cell = leaf;
      cell !== NONE && !differs[cell];
      cell = cells.parent[cell]
    )
      differs[cell] = 1;
  }
  const ruleDiffers = new Uint8Array(rules.length);
  for (let sign = 0; sign < a.grades.length; sign++)
    if (a.grades[sign] !== b.grades[sign]) ruleDiffers[sign >> 1] = 1;
  for (let leaf = 0; leaf < cells.firstOfLevel[1]; leaf++)
    for (let at = cells.firstRule[leaf]; at < cells.firstRule[leaf + 1]; at++)
      if (ruleDiffers[cells.rules[at]]) mark(leaf);
  for (const edge of [...a.slowdowns.keys(), ...b.slowdowns.keys()]) {
    const [here, there] = [a.slowdowns.get(edge), b.slowdowns.get(edge)];
    if (here?.seconds === there?.seconds && here?.share === there?.share)
      continue;
    mark(cells.leafOf[edges.tail[edge]]);
    mark(cells.leafOf[edges.tail[edge ^ 1]]);
  }
  return differs;
}

export function haveOnePace(a: Conditions, b: Conditions): boolean {
  return paceKey(a.vehicle) === paceKey(b.vehicle);
}

/**
 * Lays out a new metric. It shares each cell with another that weighs it alike, and otherwise takes
 * a bank in which none of the others has that cell.
 */
export function shareCells(
  graph: Graph,
  conditions: Conditions,
  others: MetricLayout[]
): { layout: MetricLayout; ownCells: number[] } {
  const cellCount = graph.cells.parent.length;
  const banks = new Uint8Array(new SharedArrayBuffer(cellCount));
  let ownCells = range(cellCount);
  for (const other of others) {
    if (!haveOnePace(conditions, other.conditions)) continue;
    const differs = differingCells(graph, conditions, other.conditions);
    for (const cell of ownCells)
      if (!differs[cell]) banks[cell] = other.banks[cell];
    ownCells = ownCells.filter((cell) => differs[cell]);
  }
  for (const cell of ownCells)
    while (others.some((other) => other.banks[cell] === banks[cell]))
      banks[cell]++;
  return { layout: { conditions, banks }, ownCells };
}
