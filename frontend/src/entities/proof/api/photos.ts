import { randomUUID } from 'expo-crypto';
import {
  ImageManipulator,
  SaveFormat,
  type ImageResult,
} from 'expo-image-manipulator';
import { discardTemporary } from '@/shared/lib/temporaryFile';
import { routeFiles } from '@/shared/storage';

/** A label stays legible, and a day of 600 photos does not fill the phone. */
const KEPT_WIDTH = 1280;
const PRINTED_WIDTH = 320;
const JPEG_QUALITY = 0.7;

async function scaled(
  uri: string,
  width: number,
  base64: boolean
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const image = await context.resize({ width }).renderAsync();
    return await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64 })
      .finally(() => image.release());
  } finally {
    context.release();
  }
}

/** Takes the camera's temporary file into the route's folder, and gives its name there. */
export async function keepPhoto(
  routeId: string,
  { uri, width }: { uri: string; width: number }
): Promise<string> {
  const name = `${randomUUID()}.jpg`;
  let source = uri;
  try {
    if (width > KEPT_WIDTH) source = (await scaled(uri, KEPT_WIDTH, false)).uri;
    await routeFiles.keep(routeId, name, source);
    return name;
  } finally {
    [uri, source].forEach(discardTemporary);
  }
}

/** A small data URI: hundreds of whole photos would not fit in one page's memory. */
export async function photoThumbnail(
  routeId: string,
  name: string,
  width = PRINTED_WIDTH
): Promise<string> {
  const { uri, base64 } = await scaled(
    await routeFiles.uriOf(routeId, name),
    width,
    true
  );
  discardTemporary(uri);
  return `data:image/jpeg;base64,${base64}`;
}
