import type { Hierarchy } from '../format';
import { weightCount } from './Cell';

const BYTES_PER_NUMBER = 8;
const CACHE_BASE_BYTES = 64e6;
const CACHE_BYTES_PER_VERTEX = 12;

/**
 * The weights that all threads share. A cell's clique is kept for as long as a metric uses it, in
 * one of several banks. The many more weights of its arcs are a cache, filled as searches need them.
 * The system commits this memory only as it is touched.
 */
export interface WeightMemory {
  /** By bank. */
  cliques: Float64Array[];
  cache: Float64Array;
  /** By bank and cell: where its arcs end in the cache, or 0. */
  cachedUpTo: Int32Array;
  /** One number: how much of the cache has been asked for. */
  cacheUsed: Int32Array;
}

function sharedNumbers(count: number): Float64Array {
  return new Float64Array(new SharedArrayBuffer(BYTES_PER_NUMBER * count));
}

export function bankBytes({ cells }: Hierarchy): number {
  return 2 * BYTES_PER_NUMBER * cells.firstClique[cells.parent.length];
}

export function allocateWeights(
  hierarchy: Hierarchy,
  bankCount: number,
  cacheBytes = CACHE_BASE_BYTES +
    CACHE_BYTES_PER_VERTEX * hierarchy.vertices.state.length
): WeightMemory {
  return {
    cliques: Array.from({ length: bankCount }, () =>
      sharedNumbers(bankBytes(hierarchy) / BYTES_PER_NUMBER)
    ),
    cache: sharedNumbers(Math.floor(cacheBytes / BYTES_PER_NUMBER)),
    cachedUpTo: new Int32Array(
      new SharedArrayBuffer(4 * bankCount * hierarchy.cells.parent.length)
    ),
    cacheUsed: new Int32Array(new SharedArrayBuffer(4)),
  };
}

export function cacheKey(
  { cells }: Hierarchy,
  bank: number,
  cell: number
): number {
  return bank * cells.parent.length + cell;
}

export function isCacheFull({ cache, cacheUsed }: WeightMemory): boolean {
  return cacheUsed[0] > cache.length;
}

/** No search may be running. */
export function emptyCache({ cachedUpTo, cacheUsed }: WeightMemory): void {
  cachedUpTo.fill(0);
  cacheUsed[0] = 0;
}

/** The cached numbers, which `fill` writes if they are missing. A full cache lends no room. */
export function cached(
  memory: WeightMemory,
  key: number,
  count: number,
  fill: (numbers: Float64Array) => void
): Float64Array {
  const { cache, cachedUpTo, cacheUsed } = memory;
  const knownEnd = Atomics.load(cachedUpTo, key);
  if (knownEnd > 0) return cache.subarray(knownEnd - count, knownEnd);
  const end = isCacheFull(memory)
    ? Infinity
    : Atomics.add(cacheUsed, 0, count) + count;
  const fits = end <= cache.length;
  const numbers = fits
    ? cache.subarray(end - count, end)
    : new Float64Array(count);
  fill(numbers);
  if (fits) Atomics.store(cachedUpTo, key, end);
  return numbers;
}

/** The first cell of the upper levels that are small enough to be cached as they are weighed. */
export function firstCachedCell(
  hierarchy: Hierarchy,
  { cache }: WeightMemory
): number {
  const { firstOfLevel, parent } = hierarchy.cells;
  return firstOfLevel.find(
    (cell) => weightCount(hierarchy, cell, parent.length) <= cache.length / 3
  )!;
}
