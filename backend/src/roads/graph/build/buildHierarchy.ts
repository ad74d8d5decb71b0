import { NONE, type Hierarchy, type Network, type Tables } from '../format';
import { MAX_CELL_SIZE } from '../hierarchy/Cell';
import { addShortcuts } from './addShortcuts';
import { intList, type Groups } from './lists';
import {
  LEAF_JUNCTIONS,
  listVertices,
  nestCells,
  ROLES,
  type CellTree,
} from './partition';
import { between, type Progress } from './progress';

type Cells = Tables['cells'];

function listLeafRules(
  { segments, edges, junctions, restrictions }: Network,
  { leafOf, firstOfLevel }: CellTree
): Pick<Cells, 'firstRule' | 'rules'> {
  const byLeaf = Array.from(
    { length: firstOfLevel[1] },
    () => new Set<number>()
  );
  function add(junction: number, rule: number): void {
    if (rule !== NONE) byLeaf[leafOf[junction]].add(rule);
  }
  edges.tail.forEach((junction, edge) =>
    add(junction, segments.rule[edge >> 1])
  );
  junctions.rule.forEach((rule, junction) => add(junction, rule));
  restrictions.sign.forEach((sign, record) =>
    add(edges.tail[restrictions.onto[record]], sign >> 1)
  );
  const [firstRule, rules] = [intList(0), intList()];
  for (const distinct of byLeaf) {
    for (const rule of distinct) rules.push(rule);
    firstRule.push(rules.length);
  }
  return { firstRule: firstRule.view(), rules: rules.view() };
}

function measureCells(
  { parent }: CellTree,
  { first }: Groups
): Pick<Cells, 'firstVertex' | 'innerCount' | 'entryCount' | 'firstClique'> {
  const [innerCount, entryCount, exitCount] = [
    ROLES.inner,
    ROLES.entry,
    ROLES.exit,
  ].map((role) =>
    parent.map(
      (_, cell) =>
        first[ROLES.count * cell + role + 1] - first[ROLES.count * cell + role]
    )
  );
  const firstClique = new Int32Array(parent.length + 1);
  parent.forEach(
    (_, cell) =>
      (firstClique[cell + 1] =
        firstClique[cell] + entryCount[cell] * exitCount[cell])
  );
  const firstVertex = firstClique.map((_, cell) => first[ROLES.count * cell]);
  return { firstVertex, innerCount, entryCount, firstClique };
}

function linkVertices(
  network: Network,
  cells: Cells,
  states: Int32Array
): Tables['vertices'] {
  const { firstVertex, firstChild, innerCount, entryCount, firstOfLevel } =
    cells;
  const leafRank = new Uint16Array(network.restrictions.isRestricted.length);
  const rankHere = leafRank.slice();
  const parentRank = new Uint16Array(states.length);
  cells.parent.forEach((_, cell) => {
    const own = states.subarray(firstVertex[cell], firstVertex[cell + 1]);
    if (own.length > MAX_CELL_SIZE)
      throw new Error(`A cell of the road index has ${own.length} vertices.`);
    own.forEach((state, rank) => {
      rankHere[state] = rank;
      const isEntry =
        rank >= innerCount[cell] && rank < innerCount[cell] + entryCount[cell];
      if (cell < firstOfLevel[1] && !isEntry) leafRank[state] = rank;
    });
    for (let child = firstChild[cell]; child < firstChild[cell + 1]; child++)
      for (
        let vertex = firstVertex[child] + innerCount[child];
        vertex < firstVertex[child + 1];
        vertex++
      )
        parentRank[vertex] = rankHere[states[vertex]];
  });
  return {
    state: states.subarray(0, firstVertex[firstOfLevel[1]]),
    leafRank,
    parentRank,
  };
}

export function buildHierarchy(
  network: Network,
  dissection: Tables['dissection'],
  onProgress: Progress,
  leafJunctions = LEAF_JUNCTIONS
): Hierarchy {
  const tree = nestCells(dissection, leafJunctions);
  const groups = listVertices(network, dissection, tree);
  const cells = {
    ...tree,
    ...measureCells(tree, groups),
    ...listLeafRules(network, tree),
  };
  const vertices = linkVertices(network, cells, groups.members);
  const arcs = addShortcuts(
    { ...network, cells, vertices },
    between(onProgress, 0.2, 1)
  );
  return { cells, vertices, ...arcs };
}
