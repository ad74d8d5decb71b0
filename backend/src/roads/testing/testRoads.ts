import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import polyline from '@mapbox/polyline';
import { greatCircleKm } from '@route-optimizer/core/geo';
import { expect } from 'vitest';
import type { Bounds, Point, Vehicle } from '../../generated';
import { roadsBuildStep } from '../buildRoads';
import type { Roads } from '../openRoads';

/** Tuesday at 03:00 in the demo town, and before dawn or late morning in Europe. */
export const NIGHT = '2027-03-02T03:00:00-06:00';
export const CAR: Vehicle = { type: 'car' };
export const DEMO_BOUNDS: Bounds = {
  south: 42.2,
  north: 42.45,
  west: -93.5,
  east: -93.1,
};
export const STAYING = new AbortController().signal;

export interface BuiltRoads {
  dir: string;
  remove: () => Promise<void>;
}

/** Builds from an extract, or from what a function writes, and moves the folder as the region cache does. */
export async function buildTestRoads(
  extract: string | ((path: string) => Promise<void>)
): Promise<BuiltRoads> {
  const root = await mkdtemp(join(tmpdir(), 'roads-test-'));
  const [outputDir, dir] = [join(root, 'building'), join(root, 'roads')];
  const extractPath =
    typeof extract === 'string' ? extract : join(root, 'map.osm.pbf');
  function remove(): Promise<void> {
    return rm(root, { recursive: true });
  }
  try {
    if (typeof extract !== 'string') await extract(extractPath);
    await mkdir(outputDir);
    await roadsBuildStep.build({
      extractPath,
      outputDir,
      bounds: DEMO_BOUNDS,
      onProgress() {},
      signal: STAYING,
    });
    await rename(outputDir, dir);
  } catch (error) {
    await remove();
    throw error;
  }
  return { dir, remove };
}

export function pointsOf(line: string): Point[] {
  return polyline.decode(line, 6).map(([lat, lon]) => ({ lat, lon }));
}

/** A slow machine may still be weighing the roads. */
export function whenReady<Answer>(ask: () => Promise<Answer>): Promise<Answer> {
  return ask().catch((error) =>
    error.code === 'busy' ? whenReady(ask) : Promise.reject(error)
  );
}

/** One trip, checked to be the same in the matrix, as a leg and as a line. */
export async function drive(
  roads: Roads,
  { from, to }: { from: Point; to: Point },
  vehicle = CAR,
  departAt = NIGHT
): Promise<{ km: number; minutes: number }> {
  const matrix = await whenReady(() =>
    roads.matrix(
      {
        coordinates: [from, to],
        sources: [0],
        targets: [1],
        vehicle,
        departAt,
      },
      STAYING
    )
  );
  const [{ km, minutes, line }] = await roads.legs(
    { vehicle, legs: [{ from, to, departAt }] },
    STAYING
  );
  if (km === null || minutes === null || line === null)
    throw new Error('No road leads there');
  // Valhalla's own matrix rounds to seconds and metres.
  expect(matrix.km[0][0]).toBeCloseTo(km, 2);
  expect(matrix.minutes[0][0]).toBeCloseTo(minutes, 1);
  const points = pointsOf(line);
  const drawnKm = points
    .slice(1)
    .reduce(
      (sum, point, index) => sum + greatCircleKm(points[index], point),
      0
    );
  expect(Math.abs(drawnKm - km)).toBeLessThan(0.005 + km * 0.005);
  return { km, minutes };
}
