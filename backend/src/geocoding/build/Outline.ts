import type { LonLat } from '../../common';
import type { Point } from '../../generated';

const EDGES_PER_BAND = 8;

/** The inside of a boundary, from its lines in any order. Edges are filed by latitude. */
export class Outline {
  private readonly bands: number[][];
  private readonly south: number;
  private readonly bandHeight: number;

  constructor(lines: LonLat[][], south: number, north: number) {
    const edgeCount = lines.reduce((sum, line) => sum + line.length, 0);
    const bandCount = Math.ceil(edgeCount / EDGES_PER_BAND);
    this.south = south;
    this.bandHeight = (north - south) / bandCount || 1;
    this.bands = Array.from({ length: bandCount + 1 }, () => []);
    for (const line of lines)
      for (let at = 1; at < line.length; at += 1) {
        const [from, to] = [line[at - 1], line[at]];
        const last = this.bandAt(Math.max(from[1], to[1]));
        for (
          let band = this.bandAt(Math.min(from[1], to[1]));
          band <= last;
          band += 1
        )
          this.bands[band].push(...from, ...to);
      }
  }

  /** An extract cuts the boundaries at its edge, and what is left of them encloses nothing. */
  static isClosed(lines: LonLat[][]): boolean {
    const looseEnds = new Set<string>();
    for (const line of lines)
      for (const end of [line[0], line[line.length - 1]].map(String))
        if (!looseEnds.delete(end)) looseEnds.add(end);
    return lines.length > 0 && looseEnds.size === 0;
  }

  contains({ lat, lon }: Point): boolean {
    const edges = this.bands[this.bandAt(lat)] ?? [];
    let inside = false;
    for (let at = 0; at < edges.length; at += 4) {
      const x1 = edges[at],
        y1 = edges[at + 1],
        x2 = edges[at + 2],
        y2 = edges[at + 3];
      if (
        y1 > lat !== y2 > lat &&
        lon < x1 + ((lat - y1) * (x2 - x1)) / (y2 - y1)
      )
        inside = !inside;
    }
    return inside;
  }

  private bandAt(lat: number): number {
    return Math.floor((lat - this.south) / this.bandHeight);
  }
}
