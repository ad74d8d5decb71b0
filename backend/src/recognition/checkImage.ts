import type { Metadata } from 'sharp';
import { ApiError } from '../common';
import type { CheckedImage } from './ports';

export const MAX_IMAGE_BYTES = 20 * 1024 * 1024;
const MAX_MEGAPIXELS = 110;
/** What a progressive JPEG of the most pixels takes, with its colour at half size as cameras write it. */
const MAX_DECODER_BYTES = MAX_MEGAPIXELS * 3e6;
const HEAVY_DECODER_BYTES = 100e6;
const SIGNATURE = /^(?:\xff\xd8\xff|\x89PNG|RIFF....WEBP)/s;

export function unreadable(): ApiError {
  return new ApiError(
    'unreadable_image',
    'The image is damaged, or is not a JPEG, PNG or WebP.'
  );
}

/** Refuses by the header alone, before any pixel is decoded. */
export async function checkImage(bytes: Buffer): Promise<CheckedImage> {
  if (bytes.length > MAX_IMAGE_BYTES) {
    throw new ApiError(
      'too_large',
      `The image is over ${MAX_IMAGE_BYTES / 1024 / 1024} MB.`
    );
  }
  // Keeps uploads away from the decoders for SVG, TIFF and the rest.
  if (!SIGNATURE.test(bytes.toString('latin1', 0, 12))) throw unreadable();
  const { default: sharp } = await import('sharp');
  const header = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(unreadable()));
  const pixels = header.width * header.height;
  const held = heldBytesPerPixel(header);
  const limit = Math.min(MAX_MEGAPIXELS * 1e6, MAX_DECODER_BYTES / held);
  if (pixels > limit) {
    throw new ApiError(
      'too_large',
      `The image has over ${Math.floor(limit / 1e6)} megapixels, the limit for its kind. Send a smaller copy.`
    );
  }
  return {
    bytes,
    longSide: Math.max(header.width, header.height),
    isHeavy: pixels * held > HEAVY_DECODER_BYTES,
  };
}

/** Other images are shrunk as they are decoded. A progressive one is first held whole. */
function heldBytesPerPixel(header: Metadata): number {
  const { isProgressive, format, channels, chromaSubsampling, depth } = header;
  if (!isProgressive) return 0;
  const samples = chromaSubsampling === '4:2:0' ? 1.5 : channels;
  return samples * (format === 'jpeg' || depth === 'ushort' ? 2 : 1);
}
