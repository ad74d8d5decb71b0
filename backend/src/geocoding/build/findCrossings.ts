import type { Database } from '../../common';
import { SOURCE } from '../indexFormat';
import { NO_ADDRESS } from './mapTags';
import type { ScratchWriter } from './ScratchWriter';

/** Adds each point that two streets of different names share. A bridge shares none with the road below. */
export function findCrossings(db: Database, scratch: ScratchWriter): void {
  db.exec('CREATE INDEX scratch.street_points_by_cell ON street_points (cell)');
  const cells = db
    .prepare<number>('SELECT DISTINCT cell FROM street_points')
    .pluck()
    .all();
  const streetsIn = db.prepare<{ names: string; points: string }>(
    'SELECT names, points FROM street_points WHERE cell = ?'
  );
  for (const cell of cells) {
    const streetsAt = new Map<string, string[][]>();
    for (const street of streetsIn.all(cell)) {
      const names = JSON.parse(street.names) as string[];
      for (const point of street.points.split(' ')) {
        const others = streetsAt.get(point) ?? [];
        if (others.some(([name]) => name === names[0])) continue;
        streetsAt.set(point, [...others, names]);
        for (const crossNames of others) {
          const [lon, lat] = point.split(',').map(Number);
          scratch.addFeature({
            kind: 'crossing',
            lat,
            lon,
            names,
            crossNames,
            address: NO_ADDRESS,
            source: SOURCE.mapped,
          });
        }
      }
    }
  }
}
