import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { steady } from './steady';

test('a control redraws for a new label, and calls the newest handler without redrawing', () => {
  const drawn = [];
  const Control = steady(({ label, onPress }) => {
    drawn.push(label);
    return <Text onPress={() => onPress(label)}>{label}</Text>;
  });
  const [older, newer] = [jest.fn(), jest.fn()];
  render(<Control label="Skip" onPress={older} />);
  screen.rerender(<Control label="Skip" onPress={newer} />);
  fireEvent.press(screen.getByText('Skip'));
  screen.rerender(<Control label="Fail" onPress={newer} />);

  expect(older).not.toHaveBeenCalled();
  expect(newer.mock.calls).toEqual([['Skip']]);
  expect(drawn).toEqual(['Skip', 'Fail']);
});
