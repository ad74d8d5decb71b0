import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderInApp } from '@test/render';
import { getSettings, loadSettings } from '@/entities/settings';
import { SettingsPage } from './SettingsPage';

const field = (name) => screen.getByTestId(`settings-${name}`);

test('miles reword the vehicles, and the choice is stored', async () => {
  renderInApp(<SettingsPage />);
  expect(await screen.findByText('90 km/h · 4 m · 18 t')).toBeTruthy();
  fireEvent.press(field('units-mi'));
  expect(
    await screen.findByText('56 mph · 13 ft 1 in · 39,683 lb')
  ).toBeTruthy();
  await act(loadSettings);
  expect(getSettings().units).toBe('mi');
});

test('service minutes out of range leave the setting as it was', async () => {
  renderInApp(<SettingsPage />);
  for (const typed of ['3', '30', '300'])
    await act(async () => fireEvent.changeText(field('service'), typed));
  expect(screen.getByText('Enter whole minutes from 0 to 240.')).toBeTruthy();
  expect(getSettings().defaultServiceMin).toBe(5);
  await act(async () => fireEvent.changeText(field('service'), '12'));
  expect(getSettings().defaultServiceMin).toBe(12);
});

test('a server address without its scheme is refused', async () => {
  renderInApp(<SettingsPage />);
  fireEvent.changeText(field('server-url'), 'localhost:8080');
  fireEvent.press(field('server-test'));
  expect(await screen.findByText(/begins with https/)).toBeTruthy();
  expect(getSettings().serverUrl).toBe('');
});
