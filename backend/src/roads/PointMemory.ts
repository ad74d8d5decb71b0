import { LRUCache } from 'lru-cache';
import { UNITS_PER_DEGREE } from '../common';
import type { Door } from '../generated';

const MAX_POINTS = 20_000;
const KEEP_MS = 5 * 60_000;

/** Answers about points, kept for a few minutes: a route's blocks ask about the same stops. */
export class PointMemory<T extends object> {
  private readonly known = new LRUCache<string, T>({
    max: MAX_POINTS,
    ttl: KEEP_MS,
    ttlAutopurge: true,
  });

  async recall(
    scope: string,
    points: Door[],
    find: (unknown: Door[]) => Promise<T[]>
  ): Promise<T[]> {
    const keys = points.map(
      ({ lat, lon, street }) =>
        `${Math.round(lat * UNITS_PER_DEGREE)} ${Math.round(lon * UNITS_PER_DEGREE)} ${scope} ${street}`
    );
    const answers = keys.map((key) => this.known.get(key));
    const missing = [...answers.keys()].filter((index) => !answers[index]);
    if (missing.length > 0) {
      const found = await find(missing.map((index) => points[index]));
      missing.forEach((index, position) => {
        answers[index] = found[position];
        this.known.set(keys[index], found[position]);
      });
    }
    return answers as T[];
  }

  clear(): void {
    this.known.clear();
  }
}
