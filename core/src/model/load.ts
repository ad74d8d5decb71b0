/** An amount that was not given is 0. */
export interface Load {
  weightKg: number;
  volumeM3: number;
  parcels: number;
}

/** Null is no limit. */
export type Capacity = Record<keyof Load, number | null>;

export const LOAD_MEASURES = ['weightKg', 'volumeM3', 'parcels'] as const;
export const NO_LOAD: Load = { weightKg: 0, volumeM3: 0, parcels: 0 };
/** Amounts are compared in whole thousandths, so that 0.1 + 0.2 fits in 0.3. */
export const LOAD_STEPS = 1000;

export function hasLoad({ weightKg, volumeM3, parcels }: Load): boolean {
  return weightKg > 0 || volumeM3 > 0 || parcels > 0;
}

function combined(
  a: Load,
  b: Load,
  join: (a: number, b: number) => number
): Load {
  return {
    weightKg: join(a.weightKg, b.weightKg),
    volumeM3: join(a.volumeM3, b.volumeM3),
    parcels: join(a.parcels, b.parcels),
  };
}

export function addLoad(load: Load, more: Load, sign: 1 | -1 = 1): Load {
  if (!hasLoad(more)) return load;
  return combined(
    load,
    more,
    (a, b) =>
      (Math.round(a * LOAD_STEPS) + sign * Math.round(b * LOAD_STEPS)) /
      LOAD_STEPS
  );
}

/** The greater amount in each measure. */
export function greaterLoad(a: Load, b: Load): Load {
  return combined(a, b, Math.max);
}
