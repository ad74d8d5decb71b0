import { expect, test } from 'vitest';

import { resolveLimits } from './vehicle';
import { VEHICLE_PRESETS } from './vehiclePresets';

test.each(VEHICLE_PRESETS.filter(({ type }) => type === 'truck'))(
  'a truck that gives only its weight is no shorter than the $name',
  ({ weightT, lengthM }) => {
    expect(resolveLimits({ type: 'truck', weightT }).lengthM).toBe(
      Math.max(10, lengthM)
    );
  }
);
