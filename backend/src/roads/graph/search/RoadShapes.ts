import Flatbush from 'flatbush';
import type { LonLat } from '../../../common';
import type { Point } from '../../../generated';
import type { Network } from '../format';
import {
  boxAround,
  lineOf,
  lonLatOf,
  metresAlong,
  rulerFor,
} from '../geometry';

/** A place on a segment. */
export interface Position {
  segment: number;
  /** From 0 at the segment's start to 1 at its end. */
  along: number;
}

/** The place on a segment that is nearest to a point. */
export interface Projection extends Position {
  metres: number;
  /** How far the point lies to the right of the road, looking along the segment. */
  metresRight: number;
}

/** How much of one of its segment's edges lies before a position. */
export function shareBefore({ along }: Position, edge: number): number {
  return edge & 1 ? 1 - along : along;
}

export function edgesAt({ segment }: Position): number[] {
  return [2 * segment, 2 * segment + 1];
}

export class RoadShapes {
  private readonly index: Flatbush;

  constructor(private readonly segments: Network['segments']) {
    this.index = Flatbush.from(segments.boxes.buffer);
  }

  /** The closest place on every segment within the radius, nearest first. */
  near(point: Point, radiusMetres: number): Projection[] {
    const centre = lonLatOf(point);
    const ruler = rulerFor([centre]);
    const found: Projection[] = [];
    for (const segment of this.index.search(
      ...boxAround(centre, radiusMetres)
    )) {
      const line = lineOf(this.segments, segment);
      const { point: foot, index } = ruler.pointOnLine(line, centre);
      const metres = ruler.distance(foot, centre);
      if (metres > radiusMetres) continue;
      const before = ruler.lineDistance([...line.slice(0, index + 1), foot]);
      const degrees =
        ruler.bearing(foot, centre) -
        ruler.bearing(line[index], line[index + 1]);
      found.push({
        segment,
        along: before && Math.min(1, before / ruler.lineDistance(line)),
        metres,
        metresRight: metres * Math.sin((degrees * Math.PI) / 180),
      });
    }
    return found.sort((a, b) => a.metres - b.metres);
  }

  /** The points of an edge between two shares of its length. */
  trace(edge: number, from: number, to: number): LonLat[] {
    const line = lineOf(this.segments, edge >> 1);
    if (edge & 1) line.reverse();
    if (from === 0 && to === 1) return line;
    const ruler = rulerFor(line);
    const [start, end] = [from, to].map((share) => share * metresAlong(line));
    return [
      ruler.along(line, start),
      ...ruler.lineSliceAlong(start, end, line).slice(1),
    ];
  }
}
