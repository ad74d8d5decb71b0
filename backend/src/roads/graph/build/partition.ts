import { NONE, type Network, type Tables } from '../format';
import { edgeOf, headOf } from '../topology';
import { groupPositions, intList, type Groups } from './lists';

/** Smaller cells are quicker to weigh again, and take more memory for each vehicle. */
export const LEAF_JUNCTIONS = 256;
const GROWTH_PER_LEVEL = 4;

/** A cell's vertices come in this order. */
export const ROLES = { inner: 0, entry: 1, exit: 2, count: 3 };

type Dissection = Tables['dissection'];

export type CellTree = Pick<
  Tables['cells'],
  'firstOfLevel' | 'leafOf' | 'parent' | 'firstChild'
>;

/** The ends of the largest parts that have at most `size` junctions. */
function partsUpTo({ middle, position }: Dissection, size: number): number[] {
  const ends: number[] = [];
  function visit(part: number, start: number, end: number): void {
    if (end - start <= size) {
      ends.push(end);
      return;
    }
    visit(part + 1, start, middle[part]);
    visit(part + middle[part] - start, middle[part], end);
  }
  visit(0, 0, position.length);
  return ends;
}

export function nestCells(
  dissection: Dissection,
  leafJunctions: number
): CellTree {
  const levels: number[][] = [];
  for (
    let size = leafJunctions;
    levels.at(-1)?.length !== 1;
    size *= GROWTH_PER_LEVEL
  )
    levels.push(partsUpTo(dissection, size));
  const firstOfLevel = new Int32Array(levels.length + 1);
  levels.forEach(
    ({ length }, level) =>
      (firstOfLevel[level + 1] = firstOfLevel[level] + length)
  );

  const parent = new Int32Array(firstOfLevel[levels.length]).fill(NONE);
  for (let level = 0; level < levels.length - 1; level++) {
    let above = 0;
    levels[level].forEach((end, index) => {
      if (end > levels[level + 1][above]) above++;
      parent[firstOfLevel[level] + index] = firstOfLevel[level + 1] + above;
    });
  }
  const leafAt = new Int32Array(dissection.position.length);
  levels[0].forEach((end, leaf) =>
    leafAt.fill(leaf, levels[0][leaf - 1] ?? 0, end)
  );
  return {
    firstOfLevel,
    parent,
    firstChild: groupPositions(parent.subarray(0, -1), parent.length).first,
    leafOf: dissection.position.map((at) => leafAt[at]),
  };
}

/** The preorder number of the part whose cut runs between two positions. */
function cutBetween(middle: Int32Array, low: number, high: number): number {
  let part = 0;
  for (let start = 0; high < middle[part] || low >= middle[part];) {
    const half = middle[part];
    if (high < half) part++;
    else {
      part += half - start;
      start = half;
    }
  }
  return part;
}

/**
 * The drivable states in the order of contraction: a cut ranks above both its halves. Within a
 * cut the edges of one direction stay together, since few shortcuts arise among them.
 */
function rankStates(
  network: Network,
  { position, middle }: Dissection
): Int32Array {
  const [states, keys] = [intList(), intList()];
  for (
    let state = 0;
    state < network.restrictions.isRestricted.length;
    state++
  ) {
    const edge = edgeOf(network, state);
    if (!network.edges.isDrivable[edge]) continue;
    const from = position[network.edges.tail[edge]];
    const to = position[headOf(network, edge)];
    const height =
      from === to
        ? 0
        : middle.length -
          cutBetween(middle, Math.min(from, to), Math.max(from, to));
    states.push(state);
    keys.push(2 * height + Number(from < to));
  }
  return groupPositions(keys.view(), 2 * position.length).members.map(
    (at) => states.items[at]
  );
}

/** The states of every cell by rank, in a group for each of its ROLES. */
export function listVertices(
  network: Network,
  dissection: Dissection,
  { leafOf, parent }: CellTree
): Groups {
  const [states, keys] = [intList(), intList()];
  function add(state: number, cell: number, role: number): void {
    states.push(state);
    keys.push(ROLES.count * cell + role);
  }
  for (const state of rankStates(network, dissection)) {
    const edge = edgeOf(network, state);
    let from = leafOf[network.edges.tail[edge]];
    let to = leafOf[headOf(network, edge)];
    for (; from !== to; from = parent[from], to = parent[to]) {
      add(state, from, ROLES.exit);
      add(state, to, ROLES.entry);
    }
    add(state, from, ROLES.inner);
  }
  const { first, members } = groupPositions(
    keys.view(),
    ROLES.count * parent.length
  );
  return { first, members: members.map((at) => states.items[at]) };
}
