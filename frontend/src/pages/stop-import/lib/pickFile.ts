import { checkFileSize } from '@route-optimizer/core/importing';
import { getDocumentAsync } from 'expo-document-picker';
import { discardTemporary } from '@/shared/lib/temporaryFile';
import { bytesOf } from './pickedContent';

/** Null when the user closes the picker. It lists every file, since phones give CSV a dozen media types. */
export async function pickFile(): Promise<Uint8Array | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets?.[0]) return null;
  try {
    checkFileSize(assets[0].size ?? 0);
    return await bytesOf(assets[0].uri);
  } finally {
    discardTemporary(assets[0].uri);
  }
}
