import { fireEvent, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { useState } from 'react';
import { Hour12Context, TimeField } from './TimeField';
import { maskClock, onTwelveHourClock, readClock } from './typedClock';

const saved = jest.fn();
const field = () => screen.getByTestId('time');

function Form({ hour12 = false, first = '' }) {
  const [value, setValue] = useState(first);
  return (
    <Hour12Context value={hour12}>
      <TimeField
        label="Time"
        value={value}
        onChangeText={setValue}
        onBlur={() => saved(value)}
        testID="time"
      />
    </Hour12Context>
  );
}

function type(keys) {
  for (const key of keys)
    fireEvent.changeText(field(), field().props.value + key);
  fireEvent(field(), 'blur');
}

test.each([
  ['1:30', '01:30'],
  ['1.30', '01:30'],
  ['130', '01:30'],
  ['1300', '13:00'],
  ['930', '09:30'],
  ['9', '09:00'],
  ['1:30 pm', '13:30'],
  [['1:30 p.m.'], '13:30'],
  ['13:3', '13:3'],
  [['25:00'], '25:00'],
  ['2500', '25:00'],
  ['25:00', '25:00'],
])('%s is read as %s', (keys, clock) => {
  render(<Form />);
  type(keys);
  expect(saved).toHaveBeenLastCalledWith(clock);
  expect(field().props.value).toBe(clock);
});

test('any time can be typed key by key, on either clock, with or without its colon and its zero', () => {
  const keyed = (keys) =>
    [...keys].reduce((text, key) => maskClock(text + key), '');
  fc.assert(
    fc.property(
      fc.nat(1439),
      fc.constantFrom(':', '.', ''),
      (minutes, colon) => {
        const clock = new Date(minutes * 60_000).toISOString().slice(11, 16);
        const twelve = onTwelveHourClock(clock);
        for (const { text, half = null } of [
          { text: clock },
          { text: clock.replace(/^0(?!0)/, '') },
          twelve,
        ])
          expect(readClock(keyed(text.replace(':', colon)), half)).toBe(clock);
      }
    ),
    { numRuns: 2000 }
  );
});

test('a 12-hour field keeps its half of the day while it is retyped, and saves a change of half', () => {
  render(<Form hour12 first="13:30" />);
  expect(field().props.value).toBe('1:30');
  fireEvent.changeText(field(), '');
  type('1215');
  expect(saved).toHaveBeenLastCalledWith('12:15');
  fireEvent.press(screen.getByText('PM'));
  expect(saved).toHaveBeenLastCalledWith('00:15');
  fireEvent.changeText(field(), '');
  type('130');
  expect(saved).toHaveBeenLastCalledWith('01:30');
});
