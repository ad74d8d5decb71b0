interface Pixel {
  x: number;
  y: number;
}

export interface Arrow extends Pixel {
  /** The direction of travel, with a length of 1. */
  dx: number;
  dy: number;
}

const SPACING = 80;
/** A street that is driven twice would otherwise have its arrows on top of each other. */
const LEAST_GAP = 24;

/** Arrows at even steps along lines on the screen. They count from each line's start, so a pan does not move them. */
export function arrowsAlong(
  lines: Pixel[][],
  isInView: (pixel: Pixel) => boolean
): Arrow[] {
  const arrows: Arrow[] = [];
  for (const line of lines) {
    let next = SPACING / 2;
    for (let index = 1; index < line.length; index++) {
      const [from, to] = [line[index - 1], line[index]];
      const length = Math.hypot(to.x - from.x, to.y - from.y);
      const [dx, dy] = [(to.x - from.x) / length, (to.y - from.y) / length];
      for (; next < length; next += SPACING) {
        const arrow = { x: from.x + dx * next, y: from.y + dy * next, dx, dy };
        if (
          isInView(arrow) &&
          arrows.every(
            ({ x, y }) => Math.hypot(x - arrow.x, y - arrow.y) >= LEAST_GAP
          )
        )
          arrows.push(arrow);
      }
      next -= length;
    }
  }
  return arrows;
}

/** The corners of an arrowhead, from its tip. */
export function outlineOf(
  { x, y, dx, dy }: Arrow,
  size: number
): [x: number, y: number][] {
  return [
    [1, 0],
    [-1, 0.85],
    [-0.5, 0],
    [-1, -0.85],
  ].map(([ahead, aside]) => [
    x + size * (ahead * dx - aside * dy),
    y + size * (ahead * dy + aside * dx),
  ]);
}
