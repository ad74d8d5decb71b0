import { groupPositions, type Groups } from './lists';
import type { Network } from './readNetwork';

/** The share of a cell's nodes, at each end, that must come to lie on different sides. */
const END_SHARE = 0.25;

/** Finds the fewest edges that part one end of a cell from the other, by maximum flow. */
export class CutFinder {
  /** End 2e of edge e is its tail, and end 2e + 1 its head. */
  readonly nodeAt: Int32Array;
  readonly ends: Groups;
  /** Edges of earlier cuts, which no flow crosses. */
  readonly removed: Uint8Array;
  /** How much more may flow into the edge from that end. */
  private readonly room: Int8Array;
  private readonly reachedIn: Int32Array;
  private readonly reachedBy: Int32Array;
  private readonly sinkIn: Int32Array;
  private readonly queue: Int32Array;
  private round = 0;

  constructor({
    tails,
    heads,
    nodeCount,
  }: Pick<Network, 'tails' | 'heads' | 'nodeCount'>) {
    this.nodeAt = Int32Array.from(
      { length: 2 * tails.length },
      (_, end) => (end & 1 ? heads : tails)[end >> 1]
    );
    this.ends = groupPositions(this.nodeAt, nodeCount);
    this.removed = new Uint8Array(tails.length);
    this.room = new Int8Array(this.nodeAt.length);
    [this.reachedIn, this.reachedBy, this.sinkIn, this.queue] = Array.from(
      { length: 4 },
      () => new Int32Array(nodeCount)
    );
  }

  /** The cut's size and the nodes on its near side, or null unless it is smaller than `bound`. */
  cut(
    line: Int32Array,
    bound: number
  ): { size: number; side: Int32Array } | null {
    const { room, removed, sinkIn } = this;
    const { first, members } = this.ends;
    const endCount = Math.max(1, Math.floor(line.length * END_SHARE));
    const attempt = ++this.round;
    for (let index = 0; index < line.length; index++) {
      const node = line[index];
      if (index >= line.length - endCount) sinkIn[node] = attempt;
      for (let at = first[node]; at < first[node + 1]; at++)
        room[members[at]] = 1 - removed[members[at] >> 1];
    }
    const sources = line.subarray(0, endCount);
    for (let size = 0; size < bound;) {
      const { paths, reached } = this.flood(sources, attempt);
      if (paths === 0) return { size, side: this.queue.slice(0, reached) };
      size += paths;
    }
    return null;
  }

  /** One breadth-first search, which sends flow along every path to a sink that still has room. */
  private flood(
    sources: Int32Array,
    attempt: number
  ): { paths: number; reached: number } {
    const { room, nodeAt, reachedIn, reachedBy, sinkIn, queue } = this;
    const { first, members } = this.ends;
    const round = ++this.round;
    let reached = 0;
    let paths = 0;
    for (; reached < sources.length; reached++) {
      const node = sources[reached];
      queue[reached] = node;
      reachedIn[node] = round;
      reachedBy[node] = -1;
    }
    for (let next = 0; next < reached; next++) {
      const node = queue[next];
      for (let at = first[node]; at < first[node + 1]; at++) {
        const end = members[at];
        const neighbour = nodeAt[end ^ 1];
        if (room[end] === 0 || reachedIn[neighbour] === round) continue;
        if (sinkIn[neighbour] === attempt) {
          if (this.send(end)) paths++;
          continue;
        }
        reachedIn[neighbour] = round;
        reachedBy[neighbour] = end;
        queue[reached++] = neighbour;
      }
    }
    return { paths, reached };
  }

  private send(lastEnd: number): boolean {
    const { room, nodeAt, reachedBy } = this;
    for (let end = lastEnd; end >= 0; end = reachedBy[nodeAt[end]])
      if (room[end] === 0) return false;
    for (let end = lastEnd; end >= 0; end = reachedBy[nodeAt[end]]) {
      room[end]--;
      room[end ^ 1]++;
    }
    return true;
  }
}
