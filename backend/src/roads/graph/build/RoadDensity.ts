import type { LonLat } from '../../../common';
import { urbanShare } from '../../rules';
import { metresAlong, rulerFor } from '../geometry';

/** Squares are about 700 m high, so that nine of them cover about 2 km each way. */
const SQUARES_PER_DEGREE = 160;
const SAMPLE_METRES = 400;

/** Calls back for each short piece of a line, with the square that it lies in. */
function sample(
  line: LonLat[],
  visit: (row: number, column: number, metres: number) => void
): void {
  const ruler = rulerFor(line);
  for (let at = 1; at < line.length; at++) {
    const from = line[at - 1];
    const to = line[at];
    const metres = ruler.distance(from, to);
    const pieces = Math.ceil(metres / SAMPLE_METRES);
    for (let piece = 0.5; piece < pieces; piece++) {
      const lon = from[0] + ((to[0] - from[0]) * piece) / pieces;
      const lat = from[1] + ((to[1] - from[1]) * piece) / pieces;
      visit(
        Math.floor(lat * SQUARES_PER_DEGREE),
        Math.floor(lon * SQUARES_PER_DEGREE),
        metres / pieces
      );
    }
  }
}

interface Row {
  squareKm2: number;
  roadMetres: Map<number, number>;
}

/** How much road there is round each place, which tells town from country. */
export class RoadDensity {
  private readonly rows = new Map<number, Row>();

  add(line: LonLat[]): void {
    sample(line, (row, column, metres) => {
      const { roadMetres } = this.rowAt(row);
      roadMetres.set(
        column,
        (roadMetres.get(column) ?? 0) + Math.round(metres)
      );
    });
  }

  /** From 0 to 1, averaged along the line. */
  urbanShareOf(line: LonLat[]): number {
    let urbanMetres = 0;
    let allMetres = 0;
    sample(line, (row, column, metres) => {
      urbanMetres += metres * urbanShare(this.kmPerKm2(row, column));
      allMetres += metres;
    });
    return allMetres && urbanMetres / allMetres;
  }

  private kmPerKm2(row: number, column: number): number {
    let metres = 0;
    let km2 = 0;
    for (let north = -1; north <= 1; north++) {
      const { roadMetres, squareKm2 } = this.rowAt(row + north);
      for (let east = -1; east <= 1; east++) {
        metres += roadMetres.get(column + east) ?? 0;
        km2 += squareKm2;
      }
    }
    return metres / 1000 / km2;
  }

  private rowAt(index: number): Row {
    let row = this.rows.get(index);
    if (!row) {
      const side = 1 / SQUARES_PER_DEGREE;
      const corner: LonLat = [0, index * side];
      const width = metresAlong([corner, [side, corner[1]]]);
      const height = metresAlong([corner, [0, corner[1] + side]]);
      row = { squareKm2: (width * height) / 1e6, roadMetres: new Map() };
      this.rows.set(index, row);
    }
    return row;
  }
}
