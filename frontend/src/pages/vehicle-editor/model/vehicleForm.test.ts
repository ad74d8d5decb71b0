import { BUILT_IN_VEHICLES, DEFAULT_LIMITS } from '@route-optimizer/core/model';
import { formOfVehicle, vehicleOfForm } from './vehicleForm';

const truck = { ...BUILT_IN_VEHICLES.truck, ...DEFAULT_LIMITS.truck };

test('a truck is shown in mph, feet and pounds, and saved back exactly', () => {
  const form = formOfVehicle(truck, 'mi');
  expect(form).toMatchObject({
    maxSpeedKmh: '56',
    heightM: '13.12',
    weightT: '39683',
  });
  expect(vehicleOfForm(form, truck, 'mi')).toEqual(truck);
});

test.each([
  ['km', 'heightM', '3,85', 3.85],
  ['km', 'weightT', '3,500', 3.5],
  ['km', 'weightT', ' ', null],
  ['km', 'heightM', '4m', NaN],
  ['mi', 'heightM', '13,5', expect.closeTo(4.1148, 6)],
  ['mi', 'weightT', '26,000', expect.closeTo(11.7934, 4)],
  ['mi', 'maxSpeedKmh', '65', 105],
])('under %s, %s typed as "%s"', (units, limit, text, expected) => {
  const form = { ...formOfVehicle(truck, units), [limit]: text };
  expect(vehicleOfForm(form, truck, units)[limit]).toEqual(expected);
});
