import type { DocumentPickerAsset } from 'expo-document-picker';

export function readWhole(asset: DocumentPickerAsset): Promise<Uint8Array> {
  return readPart(asset, 0, asset.file!.size);
}

export async function readPart(
  { file }: DocumentPickerAsset,
  offset: number,
  length: number
): Promise<Uint8Array> {
  return new Uint8Array(
    await file!.slice(offset, offset + length).arrayBuffer()
  );
}
