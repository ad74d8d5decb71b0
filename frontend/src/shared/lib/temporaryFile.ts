import { File } from 'expo-file-system';

/** Removes a file that a picker, the camera or a conversion left in the cache. */
export function discardTemporary(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
