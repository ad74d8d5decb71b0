import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

export function readWhole({ uri }: DocumentPickerAsset): Promise<Uint8Array> {
  return new File(uri).bytes();
}

/** By a handle, since `File.slice` reads the whole file first. */
export async function readPart(
  { uri }: DocumentPickerAsset,
  offset: number,
  length: number
): Promise<Uint8Array> {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}
