import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { randomLcg } from 'd3-random';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { writeExtract } from '../../../common';
import { resolveVehicle } from '../../vehicles';
import { buildHierarchy } from '../build/buildHierarchy';
import { buildNetwork } from '../build/buildNetwork';
import { dissect } from '../build/dissect';
import { Costing } from '../costing/Costing';
import { Grader } from '../costing/grades';
import { edgeOf, statesOf, streetOf } from '../topology';
import { cellAround } from './Cell';
import { CellWeigher } from './CellWeigher';
import { fewToMany } from './fewToMany';
import { manyToMany } from './manyToMany';
import { Metric, NotWeighed } from './Metric';
import { shareCells } from './shareCells';
import { unpack } from './unpack';
import { UpwardSearch } from './UpwardSearch';
import { allocateWeights, cacheKey } from './WeightMemory';

const SIGNS = [
  { oneway: 'yes' },
  { oneway: '-1' },
  { maxheight: '3' },
  { maxheight: '3.8' },
  { access: 'private' },
  { hgv: 'destination' },
  { toll: 'yes' },
];
const NODE_TAGS = [
  { barrier: 'bollard' },
  { barrier: 'height_restrictor', maxheight: '3.5' },
  { highway: 'traffic_signals' },
  { highway: 'turning_circle' },
];
const BANS = [
  { restriction: 'no_straight_on' },
  { restriction: 'only_straight_on' },
  { 'restriction:hgv': 'no_left_turn' },
];
const VEHICLES = [
  { type: 'car' },
  { type: 'van', avoidTolls: true },
  { type: 'van', heightM: 3.2 },
  ...[2.9, 3.4, 3.6, 4].map((heightM) => ({ type: 'truck', heightM })),
].map(resolveVehicle);
const BANKS = 3;

const dir = await mkdtemp(join(tmpdir(), 'hierarchy-'));
afterAll(() => rm(dir, { recursive: true }));

function randomMap(random, side) {
  const pick = (items) => items[Math.floor(random() * items.length)];
  const nodes = Array.from({ length: side * side }, (_, at) => ({
    id: at + 1,
    lat: 50 + (Math.floor(at / side) + random() / 2) / 1000,
    lon: 8 + ((at % side) + random() / 2) / 1000,
    tags: random() < 0.1 ? pick(NODE_TAGS) : {},
  }));
  const ways = nodes
    .flatMap(({ id }) => [
      [id, id + 1],
      [id, id + side],
      ...(random() < 0.05 ? [[id, pick(nodes).id]] : []),
    ])
    .filter(
      ([from, to]) => from !== to && to <= nodes.length && random() < 0.85
    )
    .map((refs, at) => ({
      id: at + 1,
      refs,
      tags: {
        highway: pick(['primary', 'tertiary', 'residential']),
        name: String(at + 1),
        ...(random() < 0.25 && pick(SIGNS)),
      },
    }));
  const relations = [];
  for (let attempt = 0; attempt < 3 * side; attempt++) {
    const chain = [pick(ways)];
    const [, corner] = chain[0].refs;
    for (let node = corner, left = pick([1, 2, 3]); left > 0; left--) {
      const next = pick(
        ways.filter((way) => way.refs.includes(node) && !chain.includes(way))
      );
      if (!next) break;
      chain.push(next);
      node = next.refs.find((ref) => ref !== node);
    }
    if (chain.length < 2) continue;
    const members = chain.map(({ id }, at) => ({
      type: 'way',
      ref: id,
      role: at === 0 ? 'from' : at === chain.length - 1 ? 'to' : 'via',
    }));
    if (chain.length === 2)
      members.push({ type: 'node', ref: corner, role: 'via' });
    const isSimple =
      new Set(chain.flatMap(({ refs }) => refs)).size > chain.length;
    if (isSimple)
      relations.push({
        id: attempt + 1,
        members,
        tags: { type: 'restriction', ...pick(BANS) },
      });
  }
  return { nodes, ways, relations, pick };
}

async function indexOf(map, leafJunctions) {
  const extractPath = join(dir, 'map.osm.pbf');
  await writeExtract(extractPath, map);
  const onProgress = () => {};
  const network = await buildNetwork({
    extractPath,
    outputDir: dir,
    onProgress,
  });
  return {
    ...network,
    ...buildHierarchy(
      network,
      dissect(network, onProgress),
      onProgress,
      leafJunctions
    ),
  };
}

function turnsAfter(costing, state) {
  const count = costing.findTurns(state);
  return costing.turns.slice(0, count).map((turn) => ({ ...turn }));
}

function dijkstra(costing, seeds) {
  const settled = new Map();
  const open = [...seeds];
  while (open.length > 0) {
    const { state, cost } = open.sort((a, b) => b.cost - a.cost).pop();
    if (settled.has(state)) continue;
    settled.set(state, cost);
    for (const turn of turnsAfter(costing, state))
      open.push({ state: turn.state, cost: cost + turn.cost });
  }
  return settled;
}

/** Weighs vehicle after vehicle in few banks, so that cells are shared, dropped and overwritten. */
function* metricsOf(graph, pick, edges, cacheBytes) {
  const memory = allocateWeights(graph, BANKS, cacheBytes);
  const weigher = new CellWeigher(graph);
  const car = new Grader(graph.rules, VEHICLES[0]);
  let layouts = [];
  for (let round = 0; round < 6; round++) {
    const vehicle = pick(VEHICLES);
    const conditions = {
      vehicle,
      grades: new Grader(graph.rules, vehicle, car.mildest).mildest,
      slowdowns: new Map([
        [pick(edges), { share: 1, seconds: pick([500, Infinity]) }],
      ]),
    };
    const { layout, ownCells } = shareCells(graph, conditions, layouts);
    layouts = [layout, ...layouts].slice(0, BANKS - 1);
    for (const cell of ownCells)
      memory.cachedUpTo[cacheKey(graph, layout.banks[cell], cell)] = 0;
    const costing = new Costing(graph, conditions);
    const upTo = (top) =>
      new Metric(graph, costing, weigher, memory, { ...layout, top });
    upTo(Infinity).customize(ownCells);
    yield upTo;
  }
}

it('finds the drives of a plain Dijkstra search, for any map, cells and order of vehicles', async () => {
  let drivesChecked = 0;
  let answeredInPart = 0;
  const property = fc.asyncProperty(
    fc.nat(),
    fc.integer({ min: 3, max: 9 }),
    fc.constantFrom(1, 3, 8, 100),
    fc.constantFrom(2000, 1e6),
    async (seed, side, leafJunctions, cacheBytes) => {
      const map = randomMap(randomLcg(seed), side);
      const graph = await indexOf(map, leafJunctions);
      const forbidden = map.relations
        .filter(({ tags }) => tags.restriction === 'no_straight_on')
        .map(({ members }) => members.filter(({ type }) => type === 'way'))
        .map((ways) => ` ${ways.map(({ ref }) => ref).join(' ')} `);
      const edges = [...graph.edges.isDrivable.keys()].filter(
        (edge) => graph.edges.isDrivable[edge]
      );

      for (const upTo of metricsOf(graph, map.pick, edges, cacheBytes)) {
        const metric = upTo(Infinity);
        const { costing } = metric;
        const level = map.pick([1, 2, Infinity]);
        const cellOf = (edge) =>
          cellAround(
            graph,
            [graph.edges.tail[edge], graph.edges.tail[edge ^ 1]],
            level
          );
        const cell = cellOf(map.pick(edges));
        const inCell = edges.filter((edge) => cellOf(edge) === cell);
        const stops = Array.from({ length: 5 }, () => map.pick(inCell));
        const starts = stops.map((edge) => turnsAfter(costing, edge));
        const ends = stops.map((edge) =>
          statesOf(graph, edge).map((state) => ({ state, cost: 0, extent: 0 }))
        );
        const expected = starts.flatMap((seeds) => {
          const costs = dijkstra(costing, seeds);
          return ends.map((states) =>
            Math.min(...states.map(({ state }) => costs.get(state) ?? Infinity))
          );
        });
        const sources = starts.map(
          (seeds) => new UpwardSearch(metric, 'up', seeds)
        );
        const targets = ends.map(
          (seeds) => new UpwardSearch(metric, 'down', seeds)
        );
        const table = manyToMany(sources, targets);
        expect([...table.cost]).toEqual(expected);
        expect([...fewToMany(metric, starts, ends).cost]).toEqual(expected);
        expect([...fewToMany(metric, starts, ends.slice(0, 1)).cost]).toEqual(
          expected.filter((_, pair) => pair % stops.length === 0)
        );

        const part = upTo(cell);
        starts.forEach((start, row) =>
          ends.forEach((end, column) => {
            for (const search of [
              () => fewToMany(part, [start], [end]),
              () => fewToMany(part, [start, start], [end]),
              () =>
                manyToMany(
                  [new UpwardSearch(part, 'up', start)],
                  [new UpwardSearch(part, 'down', end)]
                ),
            ]) {
              try {
                expect(search().cost[0]).toBe(
                  expected[row * ends.length + column]
                );
                if (graph.cells.parent[cell] >= 0) answeredInPart++;
              } catch (error) {
                if (!(error instanceof NotWeighed)) throw error;
              }
            }
          })
        );

        expected.forEach((cost, pair) => {
          if (cost === Infinity) return;
          const row = Math.floor(pair / stops.length);
          const states = unpack(
            metric,
            sources[row],
            targets[pair % stops.length],
            cost
          );
          const driven = { cost: 0, extent: 0 };
          states.forEach((state, at) => {
            const turn = turnsAfter(costing, states[at - 1] ?? stops[row]).find(
              (each) => each.state === state
            );
            driven.cost += turn.cost;
            driven.extent += turn.extent;
          });
          expect(driven).toEqual({ cost, extent: table.extent[pair] });
          const ways = ` ${[stops[row], ...states].map((state) => streetOf(graph, edgeOf(graph, state))).join(' ')} `;
          expect(
            forbidden.filter((manoeuvre) => ways.includes(manoeuvre))
          ).toEqual([]);
          drivesChecked++;
        });
      }
    }
  );
  await fc.assert(property, { seed: 1, numRuns: 40, endOnFailure: true });
  expect(drivesChecked).toBeGreaterThan(3000);
  expect(answeredInPart).toBeGreaterThan(1000);
});
