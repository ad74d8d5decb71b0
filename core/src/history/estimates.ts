import { median, sumOf } from '../model';

interface Sample {
  x: number;
  y: number;
}

export interface Estimate {
  value: number;
  /** Its standard error, as a share of it. */
  error: number;
}

const UNKNOWN: Estimate = { value: NaN, error: Infinity };
const FEWEST_SAMPLES = 20;
/** Two and a half standard deviations, in median deviations of a normal distribution. */
const USUAL_SPREAD = 2.5 * 1.4826;
/** Samples within 10% are usual, however alike the others are. */
const LEAST_SPREAD = 0.1;

/** Without the samples that stand far from a first guess: a lunch, or a forgotten tap. */
function usual(
  samples: readonly Sample[],
  guess: (x: number) => number
): Sample[] {
  const timed = samples.filter(({ x, y }) => y > 0 && guess(x) > 0);
  const misses = timed.map(({ x, y }) => Math.log(y / guess(x)));
  const centre = median(misses);
  const distances = misses.map((miss) => Math.abs(miss - centre));
  const limit = Math.max(LEAST_SPREAD, USUAL_SPREAD * median(distances));
  return timed.filter((_, index) => distances[index] <= limit);
}

/** The slope that leaves no weighted miss. */
function fitted(samples: Sample[], weightOf: (x: number) => number): Estimate {
  if (samples.length < FEWEST_SAMPLES) return UNKNOWN;
  const total = sumOf(samples, ({ x, y }) => weightOf(x) * y);
  const value = total / sumOf(samples, ({ x }) => weightOf(x) * x);
  const variance = sumOf(
    samples,
    ({ x, y }) => (weightOf(x) * (y - value * x)) ** 2
  );
  return { value, error: Math.sqrt(variance) / Math.abs(total) };
}

/** Fits `y = value × x` as a ratio of sums, since it is the sum of a day's legs that must come true. */
export function ratioOf(samples: readonly Sample[]): Estimate {
  return fitted(
    usual(samples, (x) => x),
    () => 1
  );
}

/** Fits `y = value × x + constant` by least squares, from Theil's median slope as the first guess. */
export function slopeOf(samples: readonly Sample[]): Estimate {
  const sorted = [...samples].sort((a, b) => a.x - b.x);
  const slopes = sorted
    .slice(Math.ceil(sorted.length / 2))
    .map(({ x, y }, index) => (y - sorted[index].y) / (x - sorted[index].x));
  const slope = median(slopes.filter(Number.isFinite));
  const constant = median(samples.map(({ x, y }) => y - slope * x));
  const guess = (x: number): number => slope * x + constant;
  const kept = usual(samples, guess);
  // A longer time varies more.
  const trust = (x: number): number => guess(x) ** -2;
  const meanOf = (axis: keyof Sample): number =>
    sumOf(kept, (sample) => trust(sample.x) * sample[axis]) /
    sumOf(kept, ({ x }) => trust(x));
  const [meanX, meanY] = [meanOf('x'), meanOf('y')];
  return fitted(
    kept.map(({ x, y }) => ({ x: x - meanX, y: y - meanY })),
    (x) => x * trust(x + meanX)
  );
}
