import {
  BUILT_IN_VEHICLES,
  DEFAULT_LIMITS,
  presetOf,
  VEHICLE_PRESETS,
} from '@route-optimizer/core/model';
import {
  errorsOfForm,
  formOfVehicle,
  formWithPreset,
  sizeTexts,
  vehicleOfForm,
} from './vehicleForm';

const truck = { ...BUILT_IN_VEHICLES.truck, ...DEFAULT_LIMITS.truck };
const typed = (units, changes) => ({
  ...formOfVehicle(truck, units),
  ...changes,
});

test('a truck is shown in feet, inches and pounds, and saved back exactly', () => {
  expect(sizeTexts(4, 'heightM', 'mi')).toEqual(['13', '1']);
  expect(sizeTexts(3.65, 'heightM', 'mi')).toEqual(['12', '0']);
  expect(sizeTexts(18, 'weightT', 'mi')).toEqual(['39683']);
  expect(vehicleOfForm(formOfVehicle(truck, 'mi'))).toEqual(truck);
});

test.each([
  ['km', 'heightM', ['3,85'], 3.85],
  ['km', 'heightM', ['3,850'], 3.85],
  ['km', 'weightT', ['3,500'], 3.5],
  ['km', 'weightT', [' '], null],
  ['km', 'heightM', ['4m'], NaN],
  ['mi', 'heightM', ['13', '6'], expect.closeTo(4.1148, 6)],
  ['mi', 'heightM', ['13,5', ''], expect.closeTo(4.1148, 6)],
  ['mi', 'widthM', ['', '102'], expect.closeTo(2.5908, 6)],
  ['mi', 'weightT', ['26,000'], expect.closeTo(11.7934, 4)],
  ['mi', 'maxSpeedKmh', ['65'], 105],
])('under %s, %s typed as %j', (units, size, texts, expected) => {
  const form = typed(units, { typedSizes: { [size]: texts } });
  expect(vehicleOfForm(form)[size]).toEqual(expected);
});

test.each([
  ['1,200', 1200],
  ['1 200', 1200],
  ['1,200.5', 1200.5],
  ['1.200', 1.2],
  ['0,250', 0.25],
  ['12,5', 12.5],
])('on a device with a decimal point, %s kg is %d', (weightKg, expected) => {
  const form = typed('km', { typedCapacity: { weightKg } });
  expect(vehicleOfForm(form).capacity.weightKg).toBe(expected);
});

test.each([
  ['km', { typedSizes: { weightT: ['7500'] } }, 'weightT'],
  ['km', { typedSizes: { widthM: ['255'] } }, 'widthM'],
  ['km', { typedSizes: { axleLoadT: ['5'], axles: ['2'] } }, 'axleLoadT'],
  ['km', { typedSizes: { axleLoadT: ['0.5'] } }, 'axleLoadT'],
  ['mi', { typedSizes: { heightM: ['13', '66'] } }, 'heightM'],
  ['km', { typedCapacity: { weightKg: '-5' } }, 'weightKg'],
  ['km', { typedPace: '12' }, 'pace'],
  ['km', { vehicle: { ...truck, name: ' van' } }, 'name'],
])('under %s, %j is refused at %s alone', (units, changes, field) => {
  const form = typed(units, { vehicle: BUILT_IN_VEHICLES.truck, ...changes });
  expect(
    Object.keys(errorsOfForm(form, Object.values(BUILT_IN_VEHICLES)))
  ).toEqual([field]);
});

test.each(VEHICLE_PRESETS)(
  '$name replaces every size, and is sound',
  (preset) => {
    const before = typed('mi', { typedSizes: { heightM: ['9', ''] } });
    const form = { ...before, ...formWithPreset(before, preset) };
    expect(presetOf(vehicleOfForm(form))).toBe(preset);
    expect(errorsOfForm(form, [])).toEqual({});
    expect(form.vehicle.name).toBe('Truck');
  }
);
