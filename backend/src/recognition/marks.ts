export const INK_BELOW = 150;
/** Anything smaller is the sensor's grain. */
const MIN_PIXELS = 4;

/** A connected patch of ink: a letter, a dot or a speck. */
export interface Mark {
  /** Its centre. */
  x: number;
  y: number;
  /** The longer and the shorter side of its box. */
  size: number;
  breadth: number;
}

export function findMarks(pixels: Uint8Array, width: number): Mark[] {
  const unseen = Uint8Array.from(pixels);
  const marks: Mark[] = [];
  const patch: number[] = [];
  function reach(at: number): void {
    if (at < 0 || at >= unseen.length || unseen[at] >= INK_BELOW) return;
    unseen[at] = INK_BELOW;
    patch.push(at);
  }

  for (let first = 0; first < unseen.length; first++) {
    if (unseen[first] >= INK_BELOW) continue;
    patch.length = 0;
    reach(first);
    let [left, right, last] = [width, 0, first];
    for (const at of patch) {
      const x = at % width;
      left = Math.min(left, x);
      right = Math.max(right, x);
      last = Math.max(last, at);
      if (x > 0) reach(at - 1);
      if (x < width - 1) reach(at + 1);
      reach(at - width);
      reach(at + width);
    }
    if (patch.length < MIN_PIXELS) continue;
    const [top, bottom] = [Math.floor(first / width), Math.floor(last / width)];
    marks.push({
      x: (left + right) / 2,
      y: (top + bottom) / 2,
      size: Math.max(right - left, bottom - top) + 1,
      breadth: Math.min(right - left, bottom - top) + 1,
    });
  }
  return marks;
}
