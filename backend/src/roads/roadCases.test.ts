import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseCoordinates } from '@route-optimizer/core/geo';
import { afterAll, describe, expect, it } from 'vitest';
import { scanExtract } from '../common';
import type { Door, Vehicle } from '../generated';
import { cellOf } from './roadEngine';
import { decodeTable, ENGINES, TestEngines } from './testing/testEngines';
import { drive, NIGHT, STAYING } from './testing/testRoads';

const CASES = join(process.env.SHARED_DIR ?? '', 'cases');
const extractPath = join(CASES, 'roads.osm.pbf');
const engines = new TestEngines(extractPath);
afterAll(() => engines.close());

function rowsOf<Row>(file: string): Row[] {
  return process.env.SHARED_DIR
    ? JSON.parse(readFileSync(join(CASES, file), 'utf8'))
    : [];
}

async function doorAt(address: string) {
  let door: Door | null = parseCoordinates(address);
  await scanExtract(
    { extractPath },
    {
      node({ lat, lon, tags }) {
        if (
          address.startsWith(
            `${tags['addr:housenumber']} ${tags['addr:street']},`
          )
        )
          door = { lat, lon, street: address };
      },
    }
  );
  return door!;
}

describe.skipIf(!process.env.SHARED_DIR).each(ENGINES)('%s', (engine) => {
  it.each(
    rowsOf<{
      vehicle: Vehicle;
      from: Door;
      to: Door;
      km?: number;
      leastMinutes: number;
    }>('drives.json')
  )(
    'drives a $vehicle.type past a $what',
    async ({ vehicle, from, to, km, leastMinutes }) => {
      const driven = await drive(
        await engines.roads(engine, vehicle),
        { from, to },
        vehicle
      );
      if (km) expect(Math.abs(driven.km - km)).toBeLessThan(0.15);
      else expect(driven.minutes).toBeGreaterThanOrEqual(leastMinutes);
    }
  );

  it.each(
    rowsOf<{
      vehicle: Vehicle['type'];
      start: string;
      stops: [string];
      leastKm: number;
      mostKm?: number;
    }>('round-trips.json')
  )(
    'makes a round trip where $what',
    async ({ vehicle: type, start, stops, leastKm, mostKm = Infinity }) => {
      const roads = await engines.roads(engine, { type });
      const coordinates = await Promise.all([start, ...stops].map(doorAt));
      const { approaches } = await roads.matrix(
        { coordinates, vehicle: { type }, departAt: NIGHT, approaches: true },
        STAYING
      );
      const { metres } = decodeTable(approaches);
      const [there, back] = [0, 1].map((leg) =>
        [0, 1].map((atStop) =>
          Math.min(
            ...[0, 1].map(
              (atStart) =>
                metres[
                  leg
                    ? cellOf(1, 0, 2, atStop, atStart)
                    : cellOf(0, 1, 2, atStart, atStop)
                ]
            )
          )
        )
      );
      const km = Math.min(there[0] + back[0], there[1] + back[1]) / 1000;
      expect(km).toBeGreaterThan(leastKm);
      expect(km).toBeLessThan(mostKm);
    }
  );
});
