import { withPickedFile } from './pickedFile';

const mockOriginal = 'content://downloads/document/7';
const mockFiles = new Map();

// As DocumentPickerModule.kt and .swift: a copy in the cache unless told otherwise.
jest.mock('expo-document-picker', () => ({
  async getDocumentAsync({ copyToCacheDirectory = true }) {
    const uri = copyToCacheDirectory
      ? 'file:///cache/DocumentPicker/1.csv'
      : mockOriginal;
    mockFiles.set(uri, mockFiles.get(mockOriginal));
    return { assets: [{ uri, name: 'orders.csv', size: 5 }] };
  },
}));
// As FileSystemPath.kt: any content address is allowed, but in Expo Go no path outside the project's own folders.
jest.mock('expo-file-system', () => ({
  FileMode: { ReadOnly: 'r' },
  File: function File(uri) {
    function content() {
      if (
        jest.requireActual('react-native').Platform.OS === 'android' &&
        uri.startsWith('file:')
      )
        throw new Error("Missing 'READ' permission for accessing the file.");
      return mockFiles.get(uri);
    }
    return {
      exists: mockFiles.has(uri),
      delete: () => mockFiles.delete(uri),
      bytes: async () => content(),
      open: () => ({
        offset: 0,
        readBytes(length) {
          return content().slice(this.offset, this.offset + length);
        },
        close: jest.fn(),
      }),
    };
  },
}));

beforeEach(() => void mockFiles.set(mockOriginal, [1, 2, 3, 4, 5]));

test('reads the file whole or in parts, and leaves only the original', async () => {
  expect(
    await withPickedFile((file) =>
      Promise.all([file.bytes(), file.read(1, 2), file.read(4, 9)])
    )
  ).toEqual([[1, 2, 3, 4, 5], [2, 3], [5]]);
  expect([...mockFiles.keys()]).toEqual([mockOriginal]);
});

test('a refused file leaves only the original too', async () => {
  await expect(
    withPickedFile(() => Promise.reject(new Error('Too large')))
  ).rejects.toThrow('Too large');
  expect([...mockFiles.keys()]).toEqual([mockOriginal]);
});
