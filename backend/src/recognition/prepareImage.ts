import type { Sharp } from 'sharp';
import { ApiError } from '../common';
import { withoutRules } from './rules';
import { measureTilt } from './tilt';

export const MAX_IMAGE_BYTES = 20 * 1024 * 1024;
const MAX_MEGAPIXELS = 110;
/** Print on a photographed page is about 30 px tall at this size, which Tesseract reads best. */
const LONG_SIDE_PX = 2200;
const MAX_ENLARGEMENT = 2;
/** The paper's brightness is measured in patches wider than a letter's stroke. */
const PATCH_PX = 16;
const SIGNATURE = /^(?:\xff\xd8\xff|\x89PNG|RIFF....WEBP)/s;

function unreadable(): ApiError {
  return new ApiError(
    'unreadable_image',
    'The image is damaged, or is not a JPEG, PNG or WebP.'
  );
}

/** Refuses by the header alone, before any pixel is decoded. Gives the longer side. */
export async function checkImage(image: Buffer): Promise<number> {
  if (image.length > MAX_IMAGE_BYTES) {
    throw new ApiError(
      'too_large',
      `The image is over ${MAX_IMAGE_BYTES / 1024 / 1024} MB.`
    );
  }
  // Keeps uploads away from the decoders for SVG, TIFF and the rest.
  if (!SIGNATURE.test(image.toString('latin1', 0, 12))) throw unreadable();
  const { default: sharp } = await import('sharp');
  const { width, height } = await sharp(image, { limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(unreadable()));
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new ApiError(
      'too_large',
      `The image has over ${MAX_MEGAPIXELS} megapixels.`
    );
  }
  return Math.max(width, height);
}

/** Upright, level, grey, of a size to read, evenly lit and without rules. */
export async function prepareImage(
  image: Buffer,
  longSide: number
): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  // libvips would otherwise keep recent images in memory.
  sharp.cache(false);
  const side = Math.min(LONG_SIDE_PX, longSide * MAX_ENLARGEMENT);
  const { data: pixels, info } = await sharp(image, { failOn: 'truncated' })
    .autoOrient()
    .resize(side, side, { fit: 'inside' })
    .flatten({ background: 'white' })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => Promise.reject(unreadable()));
  const { width, height } = info;
  function grey(data: Buffer, columns = width, rows = height): Sharp {
    return sharp(data, {
      raw: { width: columns, height: rows, channels: 1 },
    }).toColourspace('b-w');
  }

  const [columns, rows] = [width, height].map((length) =>
    Math.max(3, Math.ceil(length / (PATCH_PX / 4)))
  );
  const coarse = await grey(pixels)
    .resize(columns, rows, { fit: 'fill' })
    .raw()
    .toBuffer();
  const ground = await grey(coarse, columns, rows)
    .median(Math.min(PATCH_PX - 1, columns, rows))
    .raw()
    .toBuffer();
  const paper = await grey(ground, columns, rows)
    .resize(width, height, { fit: 'fill', kernel: 'linear' })
    .raw()
    .toBuffer();
  const even = inkOnWhite(pixels, paper);
  const level = await grey(even)
    .rotate(-measureTilt(even, width), { background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return grey(
    withoutRules(level.data, level.info.width),
    level.info.width,
    level.info.height
  )
    .png({ compressionLevel: 0 })
    .toBuffer();
}

/** Divides by the paper's own brightness, which removes shadows. Light text on a dark screen is turned over. */
function inkOnWhite(pixels: Buffer, paper: Buffer): Buffer {
  let darker = 0;
  for (let at = 0; at < pixels.length; at += 7)
    darker += (paper[at] - pixels[at]) ** 3;
  const even = Buffer.allocUnsafe(pixels.length);
  for (let at = 0; at < pixels.length; at++) {
    const share =
      darker >= 0
        ? (pixels[at] + 1) / (paper[at] + 1)
        : (256 - pixels[at]) / (256 - paper[at]);
    even[at] = Math.min(255, share * 280);
  }
  return even;
}
