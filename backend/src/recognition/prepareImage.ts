import sharp, { type Sharp } from 'sharp';
import { unreadable } from './checkImage';
import { findMarks, type Mark } from './marks';
import type { CheckedImage } from './ports';
import { findPrint, letterSize } from './print';
import { withoutRules } from './rules';
import { sheetAround, type Box } from './sheet';

/** Print on a photographed page is about 30 px tall at this size, which Tesseract reads best. */
const LONG_SIDE_PX = 2200;
const MAX_ENLARGEMENT = 2;
/** The paper's brightness is measured in patches wider than a letter's stroke. */
const PATCH_PX = 16;

// libvips would otherwise keep recent images in memory.
sharp.cache(false);

/** One byte a pixel. */
export interface GreyImage {
  pixels: Buffer;
  width: number;
  height: number;
}

export interface Page {
  /** Level, evenly lit, and without rules or background. It may be upside down. */
  sheet: GreyImage;
  /** A few words of it, enough to tell which way is up. */
  sample: GreyImage | null;
}

function edit({ pixels, width, height }: GreyImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } }).toColourspace(
    'b-w'
  );
}

async function render(image: Sharp): Promise<GreyImage> {
  const { data, info } = await image
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export function pngOf(image: GreyImage, degrees: number): Promise<Buffer> {
  return edit(image).rotate(degrees).png({ compressionLevel: 0 }).toBuffer();
}

export function decode({ bytes, longSide }: CheckedImage): Promise<GreyImage> {
  const side = Math.min(LONG_SIDE_PX, longSide * MAX_ENLARGEMENT);
  return render(
    sharp(bytes, { failOn: 'truncated' })
      .autoOrient()
      .resize(side, side, { fit: 'inside' })
      .flatten({ background: 'white' })
      .greyscale()
  ).catch(() => Promise.reject(unreadable()));
}

export async function findPage(photo: GreyImage): Promise<Page> {
  const paper = await paperOf(photo);
  const [{ even, marks, letters, radians }] = [false, true]
    .map((isDarkScreen) => {
      const even = inkOnWhite(photo.pixels, paper.pixels, isDarkScreen);
      const marks = findMarks(even, photo.width);
      return { even, marks, ...findPrint(marks) };
    })
    .sort((a, b) => b.letters.length - a.letters.length);
  const level = await render(
    edit({ ...photo, pixels: even }).rotate((-radians * 180) / Math.PI, {
      background: 'white',
    })
  );
  const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
  function levelled(mark: Mark): Mark {
    const [x, y] = [mark.x - photo.width / 2, mark.y - photo.height / 2];
    return {
      ...mark,
      x: x * cos + y * sin + level.width / 2,
      y: y * cos - x * sin + level.height / 2,
    };
  }

  const clean = { ...level, pixels: withoutRules(level.pixels, level.width) };
  if (letters.length === 0) return { sheet: clean, sample: null };
  const print = letters.map(levelled);
  return {
    sheet: await crop(clean, sheetAround(print, marks.map(levelled))),
    sample: await crop(clean, fullestStretch(print)),
  };
}

async function paperOf(photo: GreyImage): Promise<GreyImage> {
  const { width, height } = photo;
  const [columns, rows] = [width, height].map((length) =>
    Math.max(3, Math.ceil(length / (PATCH_PX / 4)))
  );
  const coarse = await render(
    edit(photo).resize(columns, rows, { fit: 'fill' })
  );
  const ground = await render(
    edit(coarse).median(Math.min(PATCH_PX - 1, columns, rows))
  );
  return render(
    edit(ground).resize(width, height, { fit: 'fill', kernel: 'linear' })
  );
}

/** Divides by the paper's own brightness, which removes shadows. Light text on a dark screen is turned over. */
function inkOnWhite(
  pixels: Buffer,
  paper: Buffer,
  isDarkScreen: boolean
): Buffer {
  const even = Buffer.allocUnsafe(pixels.length);
  for (let at = 0; at < pixels.length; at++) {
    const share = isDarkScreen
      ? (256 - pixels[at]) / (256 - paper[at])
      : (pixels[at] + 1) / (paper[at] + 1);
    even[at] = Math.min(255, share * 280);
  }
  return even;
}

/** Of some twenty stretches of a line, the one with the most letters. */
function fullestStretch(letters: Mark[]): Box {
  const size = letterSize(letters);
  const [reachX, reachY] = [12 * size, 1.4 * size];
  const every = Math.ceil(letters.length / 20);
  const [{ x, y }] = letters
    .filter((_, index) => index % every === 0)
    .map(({ x, y }) => ({
      x,
      y,
      count: letters.filter(
        (near) => Math.abs(near.x - x) < reachX && Math.abs(near.y - y) < reachY
      ).length,
    }))
    .sort((a, b) => b.count - a.count);
  return {
    left: x - reachX,
    top: y - reachY,
    right: x + reachX,
    bottom: y + reachY,
  };
}

function crop(image: GreyImage, box: Box): Promise<GreyImage> {
  const left = Math.max(0, Math.floor(box.left));
  const top = Math.max(0, Math.floor(box.top));
  const width = Math.min(image.width, Math.ceil(box.right)) - left;
  const height = Math.min(image.height, Math.ceil(box.bottom)) - top;
  return render(edit(image).extract({ left, top, width, height }));
}
