import { toByteArray } from 'base64-js';
import { type Approach, chunksOf } from '../model';
import type { Seconds } from '../time';
import { checkAnswer } from './client';
import type { EncodedCells } from './ports';

/** Indexes of points. */
export interface Block {
  sources: number[];
  targets: number[];
}

/** A drive on empty roads. Both figures are NaN until it is known, and Infinity where no road leads. */
export interface Road {
  seconds: Seconds;
  km: number;
  /** How much of it is in town, from 0 to 1. */
  urban: number;
}

/** A leg between two places, and when it begins. Without a time it is of the table's own departure. */
export interface Hop {
  from: number;
  to: number;
  leftAt?: Seconds;
  /** With traffic, rests and waits on the way. */
  takes?: Seconds;
}

export const APPROACHES: readonly Approach[] = [0, 1];
export const FULLY_URBAN = 255;
const BYTES_PER_CELL = 9;
/** Three sources' cells always end where a group of base64 letters does. */
const SOURCES_PER_CHUNK = 3;

/** A place is a point or a node, with the direction in which the vehicle stands there. */
export function placeOf(index: number, approach: number): number {
  return 2 * index + approach;
}

export function indexAt(place: number): number {
  return place >> 1;
}

export function approachAt(place: number): Approach {
  return (place & 1) as Approach;
}

interface Run {
  from: number;
  to: number;
  length: number;
}

/** Joins the moves of single points' columns into runs, which are copied whole. */
function runsOf(
  moves: readonly (readonly [from: number, to: number])[]
): Run[] {
  const runs: Run[] = [];
  for (const [from, to] of moves) {
    const last = runs[runs.length - 1];
    if (
      last &&
      last.from + last.length === 2 * from &&
      last.to + last.length === 2 * to
    )
      last.length += 2;
    else runs.push({ from: 2 * from, to: 2 * to, length: 2 });
  }
  return runs;
}

type Rows = Pick<Cells, 'width' | 'seconds' | 'metres' | 'urban'>;

/** The roads between every two places of some points. A pair's cell is `from * width + to`. */
export class Cells {
  readonly width: number;
  readonly seconds: Float32Array;
  readonly metres: Float32Array;
  readonly urban: Uint8Array;
  /** All three, end to end. */
  readonly bytes: Uint8Array;

  constructor(
    readonly pointCount: number,
    stored?: Uint8Array
  ) {
    this.width = 2 * pointCount;
    const count = this.width * this.width;
    // The copy starts on the boundary that typed views need.
    this.bytes = stored
      ? new Uint8Array(stored)
      : new Uint8Array(count * BYTES_PER_CELL);
    this.seconds = new Float32Array(this.bytes.buffer, 0, count);
    this.metres = new Float32Array(this.bytes.buffer, 4 * count, count);
    this.urban = new Uint8Array(this.bytes.buffer, 8 * count, count);
    if (!stored) new Float32Array(this.bytes.buffer, 0, 2 * count).fill(NaN);
  }

  get(from: number, to: number): Road {
    const cell = from * this.width + to;
    return {
      seconds: this.seconds[cell],
      km: this.metres[cell] / 1000,
      urban: this.urban[cell] / FULLY_URBAN,
    };
  }

  set(from: number, to: number, { seconds, km, urban }: Road): void {
    const cell = from * this.width + to;
    this.seconds[cell] = seconds;
    this.metres[cell] = km * 1000;
    this.urban[cell] = Math.round(urban * FULLY_URBAN);
  }

  /** False against a one-way street, or where the door would be on the wrong side. */
  allows(place: number): boolean {
    return this.seconds[place * this.width + place] !== Infinity;
  }

  /** Whether all four cells between two points have been asked for. */
  has(from: number, to: number): boolean {
    const { seconds, width } = this;
    const cell = 2 * (from * width + to);
    return (
      seconds[cell] +
        seconds[cell + 1] +
        seconds[cell + width] +
        seconds[cell + width + 1] >=
      0
    );
  }

  /** The quickest known road between two points, in any approach. */
  quickest(from: number, to: number): Road | null {
    let best: Road | null = null;
    for (let leave = 2 * from; leave < 2 * from + 2; leave++)
      for (let reach = 2 * to; reach < 2 * to + 2; reach++)
        if (
          this.seconds[leave * this.width + reach] <=
          (best?.seconds ?? Infinity)
        )
          best = this.get(leave, reach);
    return best;
  }

  /** The missing pairs, as blocks of rows that lack the same columns. */
  missingBlocks(): Block[] {
    const blocks = new Map<string, Block>();
    for (let from = 0; from < this.pointCount; from++) {
      const rows = this.seconds.subarray(
        2 * from * this.width,
        2 * (from + 1) * this.width
      );
      if (!rows.includes(NaN)) continue;
      const targets: number[] = [];
      for (let to = 0; to < this.pointCount; to++)
        if (!this.has(from, to)) targets.push(to);
      const key = targets.length === this.pointCount ? 'all' : targets.join();
      const block = blocks.get(key);
      if (block) block.sources.push(from);
      else blocks.set(key, { sources: [from], targets });
    }
    return Array.from(blocks.values());
  }

  /** The cells of other points, given by their indexes here, or −1 for a new one. */
  select(indexes: readonly number[]): Cells {
    const selected = new Cells(indexes.length);
    const moves = indexes
      .map((from, to) => [from, to] as const)
      .filter(([from]) => from >= 0);
    const runs = runsOf(moves);
    for (const [from, to] of moves) selected.copyRows(this, from, to, runs);
    return selected;
  }

  /** Takes in a server's answer, less the points to `skip`. Each step returned is a short piece of the work. */
  readingSteps(
    { sources, targets }: Block,
    encoded: EncodedCells,
    skip: (point: number) => boolean
  ): (() => void)[] {
    const width = 2 * targets.length;
    const runs = runsOf(
      targets
        .map((to, from) => [from, to] as const)
        .filter(([, to]) => !skip(to))
    );
    const letters = (SOURCES_PER_CHUNK * 2 * width * 4) / 3;
    return chunksOf(sources, SOURCES_PER_CHUNK).map((points, chunk) => () => {
      const decode = (text: string, size: number): ArrayBufferLike => {
        const bytes = toByteArray(
          text.slice(chunk * letters * size, (chunk + 1) * letters * size)
        );
        checkAnswer(bytes.length === 2 * points.length * width * size);
        return bytes.buffer;
      };
      const rows = {
        width,
        seconds: new Float32Array(decode(encoded.seconds, 4)),
        metres: new Float32Array(decode(encoded.metres, 4)),
        urban: new Uint8Array(decode(encoded.urban, 1)),
      };
      checkAnswer(rows.seconds.every((seconds) => seconds >= 0));
      points.forEach((point, row) => {
        if (!skip(point)) this.copyRows(rows, row, point, runs);
      });
    });
  }

  private copyRows(
    source: Rows,
    fromPoint: number,
    toPoint: number,
    runs: readonly Run[]
  ): void {
    for (const name of ['seconds', 'metres', 'urban'] as const) {
      const [read, write] = [source[name], this[name]];
      for (const approach of APPROACHES) {
        const readRow = placeOf(fromPoint, approach) * source.width;
        const writeRow = placeOf(toPoint, approach) * this.width;
        for (let index = 0; index < runs.length; index++) {
          const { from, to, length } = runs[index];
          write.set(
            read.subarray(readRow + from, readRow + from + length),
            writeRow + to
          );
        }
      }
    }
  }
}
