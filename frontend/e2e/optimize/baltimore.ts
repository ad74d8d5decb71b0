import { readFileSync } from 'node:fs';
import path from 'node:path';
import { serveApp, type AppServer } from '../support/server';
import type { OrderDay } from './orders';

function sample(name: string): string {
  return path.join(process.env.SHARED_DIR ?? '', 'osm', name);
}

/** A round trip through the first orders of a real day. */
export function baltimoreDay(stopCount: number): OrderDay {
  const rows = readFileSync(sample('baltimore-200.csv'), 'utf8').split('\n');
  const start = readFileSync(sample('baltimore-200.start.txt'), 'utf8').trim();
  return {
    name: 'Baltimore County',
    start,
    isRoundTrip: true,
    csv: rows.slice(0, stopCount + 1).join('\n'),
  };
}

/** Serves the exported browser build on Baltimore's real roads. */
export function serveBaltimore(): Promise<AppServer> {
  return serveApp('--region', sample('baltimore-county.osm.pbf'));
}
