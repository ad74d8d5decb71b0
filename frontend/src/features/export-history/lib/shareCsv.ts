import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Writes the text piece by piece, so that years of history never sit in memory at once. */
export async function shareCsv(
  fileName: string,
  writeAll: (append: (text: string) => void) => Promise<void>
): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  await writeAll((text) => file.write(text, { append: true }));
  // The file stays: on Android the receiving app may read it after this call returns.
  await shareAsync(file.uri, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
    dialogTitle: 'Route history',
  });
}
