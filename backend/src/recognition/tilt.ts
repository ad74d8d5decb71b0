const MAX_TILT_DEGREES = 25;
export const INK_BELOW = 150;
const MAX_POINTS = 20_000;
const BAND_PX = 4;

/** The angle, clockwise in degrees, at which the ink gathers best into rows. Tesseract's own correction gives up near 10. */
export function measureTilt(pixels: Uint8Array, width: number): number {
  const ink: number[] = [];
  for (let at = 0; at < pixels.length; at += 3)
    if (pixels[at] < INK_BELOW) ink.push(at);
  const every = Math.ceil(ink.length / MAX_POINTS);
  const points = ink.filter((_, index) => index % every === 0);
  const bands = new Int32Array(
    Math.ceil((pixels.length / width + 2 * width) / BAND_PX)
  );

  function sharpness(degrees: number): number {
    const slope = Math.tan((degrees * Math.PI) / 180);
    bands.fill(0);
    for (const at of points)
      bands[
        Math.floor((at / width - (at % width) * slope + width) / BAND_PX)
      ]++;
    return bands.reduce((sum, count) => sum + count * count, 0);
  }

  function bestNear(centre: number, reach: number, step: number): number {
    let best = { degrees: centre, score: sharpness(centre) };
    for (
      let degrees = centre - reach;
      degrees <= centre + reach;
      degrees += step
    ) {
      const score = sharpness(degrees);
      if (score > best.score) best = { degrees, score };
    }
    return best.degrees;
  }

  return bestNear(bestNear(0, MAX_TILT_DEGREES, 0.5), 0.5, 0.1);
}
