import { File } from 'expo-file-system';

export function bytesOf(uri: string): Promise<Uint8Array> {
  return new File(uri).bytes();
}

/** React Native's FormData streams a file from its address. The server goes by the content, not the type. */
export async function uploadOf(uri: string): Promise<Blob> {
  return { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
}
