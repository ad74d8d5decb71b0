import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';
import { CheckRow } from './CheckRow';
import { DoubleTapShield } from './DoubleTapShield';

const pressed = jest.fn();
const tap = (label, pageX, pageY) =>
  fireEvent.press(screen.getByText(label), { nativeEvent: { pageX, pageY } });
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

jest.useFakeTimers();
beforeEach(() => {
  pressed.mockClear();
  render(
    <>
      <Button label="Skip" onPress={pressed} />
      <CheckRow label="Tick" checked onChange={pressed} />
      <DoubleTapShield />
    </>
  );
  wait(1000);
});

test('a double tap presses once, and a later tap presses again', () => {
  tap('Skip', 100, 700);
  wait(200);
  tap('Skip', 108, 694);
  expect(pressed).toHaveBeenCalledTimes(1);
  wait(200);
  tap('Skip', 100, 700);
  expect(pressed).toHaveBeenCalledTimes(2);
});

test('quick taps elsewhere, on a tick or by a screen reader all count', () => {
  tap('Skip', 100, 700);
  tap('Skip', 100, 744);
  tap('Tick', 50, 50);
  tap('Tick', 50, 50);
  tap('Skip');
  tap('Skip');
  expect(pressed).toHaveBeenCalledTimes(6);
});
