import { spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { OrderDay } from './orders';

const ROOT = path.join(__dirname, '../../..');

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
export async function serveBaltimore(): Promise<{
  url: string;
  stop: () => void;
}> {
  const options = [
    '--port',
    '0',
    '--region',
    sample('baltimore-county.osm.pbf'),
    '--web',
    'frontend/dist',
  ];
  const server = spawn(
    process.execPath,
    ['--import', 'tsx', 'cli/src/main.ts', 'serve', ...options],
    {
      cwd: ROOT,
      stdio: ['ignore', 'pipe', 'inherit'],
    }
  );
  for await (const line of createInterface(server.stdout)) {
    const url = /^Ready at (\S+)/.exec(line)?.[1];
    if (url) return { url, stop: () => void server.kill() };
  }
  throw new Error('The server ended before it was ready.');
}
