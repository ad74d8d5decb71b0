import { EVERY_DAY } from '@route-optimizer/core/model';
import fc from 'fast-check';
import { formOfHours, hoursOfForm } from './hoursForm';

const window = fc.oneof(
  fc.record({
    start: fc.constantFrom(null, '08:00', '22:00'),
    end: fc.constantFrom('02:00', '17:30'),
    endsAfterDays: fc.nat(4),
  }),
  fc.constant({ start: '09:00', end: null, endsAfterDays: 0 })
);
const weeklyWindow = fc
  .tuple(
    fc.oneof(window, fc.constant({ start: null, end: null, endsAfterDays: 0 })),
    fc.subarray(EVERY_DAY, { minLength: 1 })
  )
  .map(([times, weekdays]) => ({ ...times, weekdays }));

test('the form holds any hours without loss', () => {
  const anyHours = fc.oneof(
    fc.constant({ kind: 'any' }),
    fc.record({
      kind: fc.constant('once'),
      date: fc.constantFrom(null, '2027-03-04'),
      windows: fc.array(window, { minLength: 1 }),
    }),
    fc.record({
      kind: fc.constant('weekly'),
      windows: fc.array(weeklyWindow, { minLength: 1 }),
    })
  );
  fc.assert(
    fc.property(anyHours, (hours) => {
      expect(hoursOfForm(formOfHours(hours))).toEqual(hours);
    })
  );
});
