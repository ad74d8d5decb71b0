import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';
import { renderInApp } from '@test/render';
import { confirm } from './prompts';
import { Screen } from './Screen';

// The events that the phone sends to React Native's own Keyboard module.
const keyboard = (event, screenY) =>
  act(async () =>
    DeviceEventEmitter.emit(event, {
      endCoordinates: {
        screenX: 0,
        screenY,
        width: 390,
        height: 844 - screenY,
      },
    })
  );
const room = () =>
  StyleSheet.flatten(screen.getByTestId('modal-wrapper').props.style).maxHeight;

test('a dialog stays above the keyboard, also one that was open before it', async () => {
  renderInApp(<Screen title="Stop" />);
  await keyboard('keyboardDidShow', 500);
  await act(
    async () => void confirm({ title: 'Discard?', confirmLabel: 'Discard' })
  );
  expect(room()).toBe(500);
  await keyboard('keyboardDidHide', 844);
  expect(room()).toBeUndefined();
  await keyboard('keyboardDidShow', 560);
  expect(room()).toBe(560);
});
