import {
  type LonLat,
  type Database,
  openDatabase,
  type Statement,
} from '../common';
import {
  BUILDING_ZOOM,
  MAX_STREET_ZOOM,
  MIN_ZOOM,
  type MapFeature,
} from './mapFeature';
import { splitIntoCells } from './splitIntoCells';

/** A run of zooms that is cut together, one tile of its first zoom at a time. */
export interface ZoomBand {
  minZoom: number;
  maxZoom: number;
}

export interface Cell {
  band: ZoomBand;
  x: number;
  y: number;
  features: MapFeature[];
}

const BANDS: ZoomBand[] = [
  { minZoom: MIN_ZOOM, maxZoom: 7 },
  { minZoom: 8, maxZoom: 10 },
  { minZoom: 11, maxZoom: MAX_STREET_ZOOM },
  { minZoom: BUILDING_ZOOM, maxZoom: BUILDING_ZOOM },
];

/** Points closer than this share of a tile's width cannot be told apart. */
const RESOLUTION = 1 / 2048;

function thin(line: LonLat[], zoom: number): LonLat[] {
  const degrees = (360 / 2 ** zoom) * RESOLUTION;
  let kept = line[0];
  return line.filter((point, index) => {
    const isEnd = index === 0 || index === line.length - 1;
    if (
      !isEnd &&
      Math.abs(point[0] - kept[0]) + Math.abs(point[1] - kept[1]) < degrees
    )
      return false;
    kept = point;
    return true;
  });
}

/** Sorts features into cells on disk, so that memory holds one cell however large the region is. */
export class FeatureSpool {
  private readonly db: Database;
  private readonly insert: Statement;

  constructor(file: string) {
    this.db = openDatabase(file);
    this.db.exec(`
      PRAGMA journal_mode = OFF;
      PRAGMA synchronous = OFF;
      CREATE TABLE piece (band INTEGER, x INTEGER, y INTEGER, feature TEXT);
      BEGIN`);
    this.insert = this.db.prepare('INSERT INTO piece VALUES (?, ?, ?, ?)');
  }

  add(feature: MapFeature): void {
    BANDS.forEach(({ minZoom, maxZoom }, band) => {
      if (feature.minZoom > maxZoom) return;
      if (minZoom === BUILDING_ZOOM && feature.minZoom < minZoom) return;
      const thinned =
        maxZoom >= MAX_STREET_ZOOM
          ? feature
          : {
              ...feature,
              parts: feature.parts.map((part) => thin(part, maxZoom)),
            };
      for (const { x, y, parts } of splitIntoCells(thinned, minZoom)) {
        this.insert.run(band, x, y, JSON.stringify({ ...feature, parts }));
      }
    });
  }

  /** Ends the adding, and yields each cell with the share of all cells that it completes. */
  *cells(): Generator<[cell: Cell, done: number]> {
    this.db.exec('CREATE INDEX piece_cell ON piece (band, x, y); COMMIT');
    const cells = this.db
      .prepare<{ band: number; x: number; y: number }>(
        'SELECT DISTINCT band, x, y FROM piece'
      )
      .all();
    const select = this.db
      .prepare<string>(
        'SELECT feature FROM piece WHERE band = ? AND x = ? AND y = ?'
      )
      .pluck();
    for (const [index, { band, x, y }] of cells.entries()) {
      const features = select
        .all(band, x, y)
        .map((text) => JSON.parse(text) as MapFeature);
      yield [{ band: BANDS[band], x, y, features }, (index + 1) / cells.length];
    }
  }

  close(): void {
    this.db.close();
  }
}
