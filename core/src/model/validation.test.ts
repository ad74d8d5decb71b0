import { expect, test } from 'vitest';
import { between } from './hours';
import { NO_LOAD } from './load';
import { defaultStopDetails } from './stops';
import { validateRoute, validateStop, validateVehicle } from './validation';
import { BUILT_IN_VEHICLES, DEFAULT_WORKDAY } from './vehicle';

const stop = { ...defaultStopDetails(), address: '5 Oak Street' };

test.each([
  [{}, []],
  [{ hours: between(null, '09:00') }, []],
  [
    {
      hours: between('22:00', '02:00', 1),
      serviceMin: 240,
    },
    [],
  ],
  [{ hours: between('22:00', '02:00') }, ['hours']],
  [{ hours: between('09:00', '09:00') }, ['hours']],
  [{ hours: between('25:00', '09:00') }, ['hours']],
  [
    {
      hours: {
        kind: 'once',
        date: '2027-02-30',
        windows: [{ start: null, end: null, endsAfterDays: 0 }],
      },
    },
    ['hours'],
  ],
  [{ load: { ...NO_LOAD, weightKg: -1 } }, ['weightKg']],
  [{ address: ' ', serviceMin: 241 }, ['address', 'serviceMin']],
  [{ serviceMin: NaN }, ['serviceMin']],
  [{ note: 'x'.repeat(2001), tags: ['x'.repeat(51)] }, ['note', 'tags']],
])('the stop %#', (changes, fields) => {
  expect(Object.keys(validateStop({ ...stop, ...changes }))).toEqual(fields);
});

test('a route needs a name, a real date and a time', () => {
  expect(
    Object.keys(
      validateRoute({ name: '', date: '2027-13-01', departTime: '8:0' })
    )
  ).toEqual(['name', 'date', 'departTime']);
});

test('the built-in vehicles are valid, and a range is given in the user’s units', () => {
  for (const vehicle of Object.values(BUILT_IN_VEHICLES))
    expect(
      validateVehicle({ ...vehicle, hours: DEFAULT_WORKDAY }, 'km')
    ).toEqual({});
  expect(
    validateVehicle({ ...BUILT_IN_VEHICLES.van, heightM: 20 }, 'mi')
  ).toEqual({ heightM: 'Enter 1.7 to 32 ft, or leave it empty.' });
});

test.each([
  [{ dayEnd: '07:00' }, 'dayEnd'],
  [{ lunchAt: '17:45' }, 'lunchAt'],
  [{ lunchMin: -1 }, 'lunchMin'],
])('a working day with %o is refused', (changes, field) => {
  const vehicle = {
    ...BUILT_IN_VEHICLES.van,
    hours: { ...DEFAULT_WORKDAY, ...changes },
  };
  expect(Object.keys(validateVehicle(vehicle, 'km'))).toEqual([field]);
});

test('names the axles when they are too few for the weight', () => {
  const truck = { ...BUILT_IN_VEHICLES.truck, weightT: 100 };
  expect(validateVehicle({ ...truck, axles: 3 }, 'km')).toEqual({
    axles: 'So few axles cannot carry this weight.',
  });
  expect(validateVehicle({ ...truck, axles: 4 }, 'km')).toEqual({});
});
