import { FULLY_URBAN } from '../../roadEngine';

/**
 * Four whole numbers packed into two doubles. Sums are exact in any order, so a shortcut weighs
 * precisely what its parts do.
 */
export interface Weight {
  /** What searches minimize: penalty points first, then milliseconds. Infinity bars the way. */
  cost: number;
  /** What they carry along: decimetres, and tenths of a second spent in towns. */
  extent: number;
}

/** 49 days, so that no detour is too long to save a point. */
export const PENALTY_POINT = 2 ** 32;
const DECIMETRE = 2 ** 25;

export function costOf(seconds: number): number {
  return Math.round(1000 * seconds);
}

export function extentOf(metres: number, urbanSeconds: number): number {
  return Math.round(10 * metres) * DECIMETRE + Math.round(10 * urbanSeconds);
}

export function sumOfWeights(...weights: Weight[]): Weight {
  return weights.reduce((a, b) => ({
    cost: a.cost + b.cost,
    extent: a.extent + b.extent,
  }));
}

/** The % operator is several times slower on doubles. */
function remainder(value: number, unit: number): number {
  return value - Math.floor(value / unit) * unit;
}

export function secondsIn(cost: number): number {
  return remainder(cost, PENALTY_POINT) / 1000;
}

export function metresIn(extent: number): number {
  return Math.floor(extent / DECIMETRE) / 10;
}

/** The share of these seconds that is spent in towns, up to FULLY_URBAN. */
export function urbanIn(extent: number, seconds: number): number {
  return (
    seconds &&
    Math.round(
      FULLY_URBAN * Math.min(1, remainder(extent, DECIMETRE) / 10 / seconds)
    )
  );
}
