import Flatbush from 'flatbush';
import type { LonLat } from '../../../common';
import {
  countsForDensity,
  drivesOnRight,
  mayEverDrive,
  type WayRules,
} from '../../rules';
import { MOST_URBAN, type Network } from '../format';
import {
  lineOf,
  lonLatAt,
  metresAlong,
  pointOf,
  rulerFor,
  type Shapes,
} from '../geometry';
import { groupPositions } from './lists';
import { between } from './progress';
import { readRoads, type ReadInput, type RoadMap } from './readRoads';
import { restrictTurns } from './restrictTurns';
import { RoadDensity } from './RoadDensity';
import { districtOf } from './Rulebook';
import { splitWays, type SplitWays } from './splitWays';
import { traceRestrictions } from './traceRestrictions';

/** A road's direction is taken this far from the junction, beyond any kink at its mouth. */
const BEARING_METRES = 15;

function indexBoxes({ firstPoint, points }: Shapes): Uint8Array {
  const index = new Flatbush(firstPoint.length - 1, undefined, Int32Array);
  for (let segment = 0; segment < index.numItems; segment++) {
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    for (let at = firstPoint[segment]; at < firstPoint[segment + 1]; at++) {
      west = Math.min(west, points[2 * at]);
      east = Math.max(east, points[2 * at]);
      south = Math.min(south, points[2 * at + 1]);
      north = Math.max(north, points[2 * at + 1]);
    }
    index.add(west, south, east, north);
  }
  index.finish();
  return new Uint8Array(index.data);
}

function bearingOf(line: LonLat[]): number {
  const ruler = rulerFor(line);
  return Math.round(
    (ruler.bearing(line[0], ruler.along(line, BEARING_METRES)) * 256) / 360
  );
}

function describeRoads(
  { ways, rulebook }: RoadMap,
  split: SplitWays
): Pick<Network, 'segments' | 'edges'> {
  const { wayOf, tail, firstPoint, points } = split;
  const segments: Network['segments'] = {
    rule: wayOf.map((way, segment) =>
      rulebook.placed(ways.rule[way], lonLatAt(points, firstPoint[segment]))
    ),
    name: wayOf.map((way) => ways.name[way]),
    metres: new Float32Array(wayOf.length),
    urban: new Uint8Array(wayOf.length),
    firstPoint,
    points,
    boxes: indexBoxes(split),
  };
  const bearing = new Uint8Array(tail.length);
  const isDrivable = new Uint8Array(tail.length);
  const density = new RoadDensity();
  segments.rule.forEach((rule, segment) => {
    const way = rulebook.rules[rule].rules as WayRules;
    const line = lineOf(split, segment);
    if (countsForDensity(way)) density.add(line);
    segments.metres[segment] = metresAlong(line);
    bearing[2 * segment] = bearingOf(line);
    bearing[2 * segment + 1] = bearingOf(line.reverse());
    isDrivable[2 * segment] = Number(mayEverDrive(way, true));
    isDrivable[2 * segment + 1] = Number(mayEverDrive(way, false));
  });
  segments.rule.forEach((rule, segment) => {
    // No rush hour slows a ferry.
    if ((rulebook.rules[rule].rules as WayRules).roadClass === 'ferry') return;
    segments.urban[segment] = Math.round(
      MOST_URBAN * density.urbanShareOf(lineOf(split, segment))
    );
  });
  return { segments, edges: { tail, bearing, isDrivable } };
}

function describeJunctions(
  { nodes }: RoadMap,
  { nodeOf, tail }: SplitWays
): Network['junctions'] {
  const { first, members } = groupPositions(tail, nodeOf.length);
  const sides = new Map<number, boolean>();
  return {
    firstExit: first,
    exits: members,
    rule: nodeOf.map((node) => nodes.rule[node]),
    drivesOnRight: new Uint8Array(nodeOf.length).map((_, junction) => {
      const place = lonLatAt(nodes.points, nodeOf[junction]);
      const district = districtOf(place);
      if (!sides.has(district))
        sides.set(district, drivesOnRight(pointOf(place)));
      return Number(sides.get(district));
    }),
  };
}

/** The junction graph of an extract, or null if it has no road. */
export async function buildNetwork(input: ReadInput): Promise<Network | null> {
  const map = await readRoads({
    ...input,
    onProgress: between(input.onProgress, 0, 0.6),
  });
  const split = splitWays(map);
  if (split.wayOf.length === 0) return null;
  input.onProgress(0.7);
  const roads = {
    ...describeRoads(map, split),
    junctions: describeJunctions(map, split),
  };
  input.onProgress(0.95);
  return {
    ...roads,
    restrictions: restrictTurns(roads, traceRestrictions(map, split, roads)),
    names: map.names,
    addresses: map.addresses,
    rules: map.rulebook.rules,
  };
}
