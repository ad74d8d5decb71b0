import { checkFileSize } from '@route-optimizer/core/importing';
import { withPickedFile } from '@/shared/lib/pickedFile';

/** Null when the user closes the picker. */
export function pickFile(): Promise<Uint8Array | null> {
  return withPickedFile((file) => {
    checkFileSize(file.size);
    return file.bytes();
  });
}
