/** Longer than any stroke of a letter, at the size that is read. */
const MIN_RULE_PX = 250;
/** A thin rule comes out grey. Along a row, anything paler could be the blur between letters. */
const ROW_RULE_BELOW = 200;
/** The paper's edge is paler still, and would stretch every line of text out to it. */
const COLUMN_RULE_BELOW = 245;
const WHITE = 255;

/** Whitens the lines of a level table, which would be read as letters. */
export function withoutRules(pixels: Buffer, width: number): Buffer {
  const height = pixels.length / width;
  const clean = Buffer.from(pixels);

  function eraseAlong(
    first: number,
    count: number,
    along: number,
    across: number,
    below: number
  ): void {
    let run = 0;
    for (let step = 0; step <= count; step++) {
      const at = first + step * along;
      if (step < count && pixels[at] < below) {
        run++;
        continue;
      }
      // The pale edges on both sides go too.
      for (let back = run >= MIN_RULE_PX ? run : 0; back > 0; back--)
        for (let side = -2; side <= 2; side++)
          clean[at - back * along + side * across] = WHITE;
      run = 0;
    }
  }

  for (let row = 0; row < height; row++)
    eraseAlong(row * width, width, 1, width, ROW_RULE_BELOW);
  for (let column = 0; column < width; column++)
    eraseAlong(column, height, width, 1, COLUMN_RULE_BELOW);
  return clean;
}
