import type { Load, Problem } from './types';

export const DIMENSIONS = [0, 1, 2];
/** Sums of decimal amounts may pass a capacity by this much through rounding alone. */
export const LOAD_ROUNDING = 1e-6;

/** What a node takes off and puts on. A pair's delivery collects a negative load. */
export interface Cargo {
  drop: Load;
  collect: Load;
}

export function sumOfLoads(loads: readonly (Load | undefined)[]): Load {
  const sum = [0, 0, 0];
  for (const load of loads) load?.forEach((amount, at) => (sum[at] += amount));
  return sum;
}

export function fits(load: Load, capacity: Load = []): boolean {
  return capacity.every((most, at) => load[at] <= most + LOAD_ROUNDING);
}

/** By node, for the visits. */
export function cargoOf({ visits, pairs = [] }: Problem): Cargo[] {
  const cargo = [undefined, ...visits].map((visit) => ({
    drop: sumOfLoads([visit?.drop]),
    collect: sumOfLoads([visit?.collect]),
  }));
  for (const { from, to, load } of pairs) {
    cargo[from].collect = sumOfLoads([cargo[from].collect, load]);
    cargo[to].collect = sumOfLoads([
      cargo[to].collect,
      load.map((amount) => -amount),
    ]);
  }
  return cargo;
}

/** The dimensions in which some vehicle could be overloaded. */
export function dimensionsOf({
  visits,
  vehicles,
  pairs = [],
}: Problem): number[] {
  const total = sumOfLoads([
    ...visits.map((visit) => visit.drop),
    ...visits.map((visit) => visit.collect),
    ...pairs.map((pair) => pair.load),
    ...vehicles.map((vehicle) => vehicle.carried),
  ]);
  return DIMENSIONS.filter((at) =>
    vehicles.some(({ capacity }) => total[at] > (capacity?.[at] ?? Infinity))
  );
}
