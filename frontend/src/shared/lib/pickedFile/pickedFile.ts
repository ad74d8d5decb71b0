import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { readPart, readWhole } from './pickedContent';
import { discardTemporary } from '../temporaryFile';

export interface PickedFile {
  name: string;
  /** In bytes. */
  size: number;
  bytes(): Promise<Uint8Array>;
  /** A part, for a file too large to hold whole. It is shorter where the file ends. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

/**
 * Lends `task` the file that the user picks; null when they pick none.
 * It lists every file, since phones give CSV a dozen media types.
 */
export async function withPickedFile<Result>(
  task: (file: PickedFile) => Promise<Result>
): Promise<Result | null> {
  // Expo Go on Android may not read the picker's copy. The original is the user's, and is never deleted.
  const isCopy = Platform.OS !== 'android';
  const { assets } = await getDocumentAsync({
    base64: false,
    copyToCacheDirectory: isCopy,
  });
  const asset = assets?.[0];
  if (!asset) return null;
  try {
    return await task({
      name: asset.name,
      size: asset.size ?? 0,
      bytes: () => readWhole(asset),
      read: (offset, length) => readPart(asset, offset, length),
    });
  } finally {
    if (isCopy) discardTemporary(asset.uri);
  }
}
