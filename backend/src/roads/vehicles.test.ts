import { expect, it } from 'vitest';
import { resolveVehicle } from './vehicles';

it('refuses axle loads that do not go with the weight', () => {
  expect(() => resolveVehicle({ type: 'van', axleLoadT: 11 })).toThrow(
    'more than the whole weight of 3.5 t'
  );
  expect(() =>
    resolveVehicle({ type: 'truck', weightT: 40, axles: 2, axleLoadT: 8 })
  ).toThrow('too low for 2 axles to carry 40 t');
  expect(() =>
    resolveVehicle({ type: 'truck', weightT: 100, axles: 2 })
  ).toThrow('axles must be more than 2');
});

it('takes its own defaults back, as the app sends them', () => {
  for (const type of ['car', 'van', 'truck'] as const)
    for (const weightT of [0.1, 0.15, 3.5, 23.5, 40, 100])
      for (const given of [{}, { axles: 4 }]) {
        const resolved = resolveVehicle({ type, weightT, ...given });
        expect(resolveVehicle(resolved)).toEqual(resolved);
      }
});
