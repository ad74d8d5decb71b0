import Flatbush from 'flatbush';
import type { Point } from '../../../generated';
import { UNITS_PER_DEGREE, type Edges } from '../format';

const METRES_PER_UNIT = 111_195 / UNITS_PER_DEGREE;

/** A place on an edge. */
export interface Spot {
  edge: number;
  /** From 0 at the edge's start to 1 at its end. */
  along: number;
}

export interface NearSpot extends Spot {
  metres: number;
}

export type LatLon = [number, number];

function lonScale(latUnits: number): number {
  return Math.cos((latUnits / UNITS_PER_DEGREE) * (Math.PI / 180));
}

function clamp(share: number): number {
  return Math.min(1, Math.max(0, share));
}

export class RoadShapes {
  private readonly index: Flatbush;

  constructor(private readonly edges: Edges) {
    this.index = Flatbush.from(edges.boxes.buffer, edges.boxes.byteOffset);
  }

  /** The closest place on every edge within the radius, nearest first. */
  near(point: Point, radiusMetres: number): NearSpot[] {
    const [lat, lon] = [
      point.lat * UNITS_PER_DEGREE,
      point.lon * UNITS_PER_DEGREE,
    ];
    const high = radiusMetres / METRES_PER_UNIT;
    const wide = high / lonScale(lat);
    return this.index
      .search(lon - wide, lat - high, lon + wide, lat + high)
      .map((edge) => this.project(edge, lat, lon))
      .filter(({ metres }) => metres <= radiusMetres)
      .sort((a, b) => a.metres - b.metres);
  }

  /** Appends the edge's points between two shares of its length, leaving out repeats. */
  trace(edge: number, from: number, to: number, line: LatLon[]): void {
    const { points, firstPoint, lastPoint } = this.edges;
    const [first, last] = [firstPoint[edge], lastPoint[edge]];
    const step = Math.sign(last - first);
    function degrees(at: number, share: number): number {
      const onward =
        share === 0 ? 0 : share * (points[at + 2 * step] - points[at]);
      return Math.round(points[at] + onward) / UNITS_PER_DEGREE;
    }
    function append(point: number, share: number): void {
      const lat = degrees(2 * point, share);
      const lon = degrees(2 * point + 1, share);
      const previous = line[line.length - 1];
      if (previous?.[0] !== lat || previous[1] !== lon) line.push([lat, lon]);
    }
    if (from === 0 && to === 1) {
      for (let point = first; point !== last; point += step) append(point, 0);
      append(last, 0);
      return;
    }
    const scale = lonScale(points[2 * first]);
    const lengths = Array.from(
      { length: Math.abs(last - first) },
      (_, index) => {
        const at = 2 * (first + index * step);
        return Math.hypot(
          points[at + 2 * step] - points[at],
          (points[at + 2 * step + 1] - points[at + 1]) * scale
        );
      }
    );
    const total = lengths.reduce((sum, length) => sum + length, 0);
    let passed = 0;
    lengths.forEach((length, index) => {
      const [enter, leave] = [from, to].map((share) =>
        clamp((share * total - passed) / (length || 1))
      );
      if (from * total <= passed + length && to * total >= passed) {
        append(first + index * step, enter);
        append(first + index * step, leave);
      }
      passed += length;
    });
  }

  /** Measured along the stored way, so that both directions of a road are exactly as near. */
  private project(edge: number, lat: number, lon: number): NearSpot {
    const { points, firstPoint, lastPoint } = this.edges;
    const start = Math.min(firstPoint[edge], lastPoint[edge]);
    const end = Math.max(firstPoint[edge], lastPoint[edge]);
    const scale = lonScale(lat);
    let nearest = Infinity;
    let before = 0;
    let total = 0;
    for (let at = 2 * start; at < 2 * end; at += 2) {
      const y = lat - points[at];
      const x = (lon - points[at + 1]) * scale;
      const dy = points[at + 2] - points[at];
      const dx = (points[at + 3] - points[at + 1]) * scale;
      const squared = dx * dx + dy * dy;
      const share = squared === 0 ? 0 : clamp((x * dx + y * dy) / squared);
      const gap = (x - share * dx) ** 2 + (y - share * dy) ** 2;
      if (gap < nearest) {
        nearest = gap;
        before = total + share * Math.sqrt(squared);
      }
      total += Math.sqrt(squared);
    }
    const along = total === 0 ? 0 : before / total;
    return {
      edge,
      along: start === firstPoint[edge] ? along : 1 - along,
      metres: Math.sqrt(nearest) * METRES_PER_UNIT,
    };
  }
}
