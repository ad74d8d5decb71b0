import { INK_BELOW } from './marks';

/** Longer than any stroke of a letter, at the size that is read. */
const MIN_RULE_PX = 250;
/** A line with ink this near, for this share of its length, is an underline or a highlighter's band, and stays. */
const CLEARANCE_PX = 6;
const MAX_INKED_SHARE = 0.1;
/** Its pale edges go with it. */
const EDGE_PX = 2;
/** A thin rule comes out grey. Along a row, anything paler could be the blur between letters. */
const ROW_RULE_BELOW = 200;
/** The paper's edge is paler still, and would stretch every line of text out to it. */
const COLUMN_RULE_BELOW = 245;
/** What is this much darker than a line is a letter on it, as on a crease. */
const LETTER_CONTRAST = 70;
const WHITE = 255;

/** How far apart in the buffer a line's pixels are, and the lines beside it. */
interface Direction {
  along: number;
  across: number;
  length: number;
  below: number;
}

/** Whitens the lines of a level table, which would be read as letters. */
export function withoutRules(pixels: Buffer, width: number): Buffer {
  const height = pixels.length / width;
  const clean = Buffer.from(pixels);

  function erase(
    start: number,
    end: number,
    shade: number,
    { along, across }: Direction
  ): void {
    const reach = CLEARANCE_PX * across;
    let inked = 0;
    for (let at = start; at < end; at += along)
      if (pixels[at - reach] < INK_BELOW || pixels[at + reach] < INK_BELOW)
        inked++;
    if (inked > ((end - start) / along) * MAX_INKED_SHARE) return;
    for (let at = start; at < end; at += along) {
      for (let side = -EDGE_PX; side <= EDGE_PX; side++) {
        const point = at + side * across;
        if (pixels[point] > shade - LETTER_CONTRAST) clean[point] = WHITE;
      }
    }
  }

  function scan(first: number, direction: Direction): void {
    const { along, length, below } = direction;
    let run = 0;
    let sum = 0;
    for (let step = 0; step <= length; step++) {
      const at = first + step * along;
      if (step < length && pixels[at] < below) {
        run++;
        sum += pixels[at];
        continue;
      }
      if (run >= MIN_RULE_PX) erase(at - run * along, at, sum / run, direction);
      run = sum = 0;
    }
  }

  const rows = {
    along: 1,
    across: width,
    length: width,
    below: ROW_RULE_BELOW,
  };
  const columns = {
    along: width,
    across: 1,
    length: height,
    below: COLUMN_RULE_BELOW,
  };
  for (let row = 0; row < height; row++) scan(row * width, rows);
  for (let column = 0; column < width; column++) scan(column, columns);
  return clean;
}
