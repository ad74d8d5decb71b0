import { bisectLeft, extent, mean } from 'd3-array';
import KDBush from 'kdbush';
import {
  readExtract,
  scanExtract,
  UNITS_PER_DEGREE,
  type BuildInput,
  type LonLat,
  type OsmRelation,
} from '../../../common';
import {
  addressStreetOf,
  readNode,
  readTurnRestriction,
  readWay,
  streetNamesOf,
  withLength,
} from '../../rules';
import { NONE, type Network } from '../format';
import { metresAlong } from '../geometry';
import { intList, List } from './lists';
import { between } from './progress';
import { Rulebook } from './Rulebook';

export type ReadInput = Pick<
  BuildInput,
  'extractPath' | 'outputDir' | 'onProgress'
>;

/** The nodes that roads pass, by ascending id. */
export interface RoadNodes {
  ids: Float64Array;
  points: Int32Array;
  /** 0 for a node that the extract lacks, as happens at its border. */
  isMapped: Uint8Array;
  rule: Int32Array;
}

/** By ascending id. */
export interface RoadWays {
  ids: Float64Array;
  rule: Int32Array;
  name: Int32Array;
  firstNode: Int32Array;
  /** Positions in RoadNodes. */
  nodes: Int32Array;
}

export interface TurnRelation {
  rule: number;
  members: OsmRelation['members'];
}

/** All that an extract says of roads. */
export interface RoadMap extends Pick<Network, 'names' | 'addresses'> {
  rulebook: Rulebook;
  nodes: RoadNodes;
  ways: RoadWays;
  turns: TurnRelation[];
}

class StreetDirectory {
  private readonly numbers = new Map<string, number>();
  private readonly addressPoints = intList();
  private readonly addressStreets = intList();

  addName(name: string): number {
    if (!name) return NONE;
    if (!this.numbers.has(name)) this.numbers.set(name, this.numbers.size);
    return this.numbers.get(name)!;
  }

  addAddress(street: string, outline: LonLat[]): void {
    if (outline.length === 0) return;
    this.addressStreets.push(this.addName(street));
    for (const axis of [0, 1])
      this.addressPoints.push(
        mean(extent(outline, (point) => point[axis]))! * UNITS_PER_DEGREE
      );
  }

  finish(): Pick<Network, 'names' | 'addresses'> {
    const texts = Array.from(this.numbers.keys(), (name) => Buffer.from(name));
    const firstByte = new Int32Array(texts.length + 1);
    texts.forEach(
      (text, at) => (firstByte[at + 1] = firstByte[at] + text.length)
    );
    const street = this.addressStreets.view();
    const index = new KDBush(street.length, undefined, Int32Array);
    const { items } = this.addressPoints;
    street.forEach((_, at) => index.add(items[2 * at], items[2 * at + 1]));
    return {
      names: { firstByte, bytes: Buffer.concat(texts) },
      addresses: { street, points: new Uint8Array(index.finish().data) },
    };
  }
}

function distinctSorted(values: Float64Array): Float64Array {
  const sorted = values.toSorted();
  let count = 0;
  for (const value of sorted)
    if (count === 0 || value !== sorted[count - 1]) sorted[count++] = value;
  return sorted.slice(0, count);
}

async function readNodes(
  input: ReadInput,
  ids: Float64Array,
  rulebook: Rulebook
): Promise<RoadNodes> {
  const points = new Int32Array(2 * ids.length);
  const isMapped = new Uint8Array(ids.length);
  const rule = new Int32Array(ids.length).fill(NONE);
  let at = 0;
  await scanExtract(input, {
    position(id, lat, lon) {
      while (at < ids.length - 1 && ids[at] < id) at++;
      if (ids[at] !== id) return;
      points[2 * at] = lon;
      points[2 * at + 1] = lat;
      isMapped[at] = 1;
    },
    node({ id, lat, lon, tags }) {
      const rules = ids[at] === id && readNode(tags);
      if (rules)
        rule[at] = rulebook.placed(rulebook.add({ kind: 'node', rules }), [
          lon,
          lat,
        ]);
    },
  });
  return { ids, points, isMapped, rule };
}

/** Two passes: the ways, and then the nodes that they turned out to need. */
export async function readRoads(input: ReadInput): Promise<RoadMap> {
  const rulebook = new Rulebook();
  const streets = new StreetDirectory();
  const [ids, refs] = [new List(Float64Array), new List(Float64Array)];
  const [rule, name, firstNode] = [intList(), intList(), intList(0)];
  const turns: TurnRelation[] = [];
  await readExtract(
    { ...input, onProgress: between(input.onProgress, 0, 0.7) },
    {
      node({ lat, lon, tags }) {
        const street = addressStreetOf(tags);
        if (street) streets.addAddress(street, [[lon, lat]]);
      },
      way(way, points) {
        let rules = readWay(way.tags);
        if (!rules) {
          const street = addressStreetOf(way.tags);
          if (street) streets.addAddress(street, points());
          return;
        }
        const crossing = rules.roadClass === 'ferry' ? points() : [];
        if (crossing.length > 1)
          rules = withLength(rules, metresAlong(crossing));
        ids.push(way.id);
        rule.push(rulebook.add({ kind: 'way', rules }));
        name.push(streets.addName(streetNamesOf(way.tags).join('\n')));
        for (const ref of way.refs) refs.push(ref);
        firstNode.push(refs.length);
      },
      relation({ tags, members }) {
        const rules = readTurnRestriction(tags);
        if (rules)
          turns.push({ rule: rulebook.add({ kind: 'turn', rules }), members });
      },
    }
  );
  const nodes = await readNodes(
    { ...input, onProgress: between(input.onProgress, 0.7, 1) },
    distinctSorted(refs.view()),
    rulebook
  );
  const ways: RoadWays = {
    ids: ids.view(),
    rule: rule.view(),
    name: name.view(),
    firstNode: firstNode.view(),
    nodes: new Int32Array(refs.length).map((_, at) =>
      bisectLeft(nodes.ids, refs.items[at])
    ),
  };
  return { rulebook, nodes, ways, turns, ...streets.finish() };
}
