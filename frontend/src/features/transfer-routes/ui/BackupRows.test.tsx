import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { readdirSync } from 'node:fs';
import { Platform } from 'react-native';
import { Directory, Paths } from '@test/fileSystem';
import { fileThatLeft, offerInPicker, takePhone } from '@test/phones';
import { renderInApp } from '@test/render';
import { planned } from '@test/workingDay';
import { saveFile, shareFile, tidyOutbox } from '@/shared/outbox';
import { BackupRows } from './BackupRows';

jest.mock('expo-file-system', () => jest.requireActual('@test/fileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const NOTE = {
  title: 'Note',
  kind: 'csv',
  write: (append) => append(Uint8Array.of(1)),
};
const outbox = () => readdirSync(`${Paths.cache}/outbox`);

test('a backup goes to a folder on Android and to the share sheet on iOS, and is restored from the picker', async () => {
  await planned();
  const office = renderInApp(<BackupRows />);
  fireEvent.press(screen.getByTestId('back-up'));
  const file = await waitFor(fileThatLeft, { timeout: 60_000 });
  expect(file.name).toMatch(/^Backup [\d -]+\.routes$/);
  expect(shareAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  office.unmount();

  await takePhone('new');
  renderInApp(<BackupRows />);
  offerInPicker(file);
  fireEvent.press(screen.getByTestId('restore'));
  await screen.findByText('1 route added.', {}, { timeout: 60_000 });
});

test('closing the folder picker is no fault, and no success', async () => {
  // PickerCancelledException in FileSystemExceptions.kt
  Directory.pickDirectoryAsync.mockRejectedValue({
    code: 'ERR_PICKER_CANCELLED',
  });
  expect(await saveFile(NOTE)).toBe(false);
});

test('a file that fails halfway is neither shared nor kept', async () => {
  const write = (append) =>
    NOTE.write(append).then(() => Promise.reject(new Error('Full')));
  await expect(shareFile({ ...NOTE, write })).rejects.toThrow('Full');
  expect(shareAsync).not.toHaveBeenCalled();
  expect(outbox()).toEqual([]);
});

test('a shared file stays for the receiving app, and is removed later', async () => {
  await shareFile(NOTE);
  await tidyOutbox();
  expect(outbox()).toEqual(['Note.csv']);
  const tomorrow = Date.now() + 86_400_000;
  jest.spyOn(Date, 'now').mockReturnValueOnce(tomorrow);
  await tidyOutbox();
  expect(outbox()).toEqual([]);
});
