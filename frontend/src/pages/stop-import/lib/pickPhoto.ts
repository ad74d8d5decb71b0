import {
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
} from 'expo-image-picker';

export type PhotoOrigin = 'camera' | 'library';

const OPTIONS: ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 0.7,
  // An iPhone's own format is HEIC, which the server does not read.
  preferredAssetRepresentationMode:
    UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

/** The address of a temporary copy, or null when the user backs out. */
export async function pickPhoto(origin: PhotoOrigin): Promise<string | null> {
  const launch =
    origin === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  return (await launch(OPTIONS)).assets?.[0]?.uri ?? null;
}
