import type { Network } from '../format';

/** The share of a part's junctions, at each end, that must come to lie on different sides. */
const END_SHARE = 0.25;

export interface Cut {
  /** In drivable edges. */
  size: number;
  /** The junctions on its near side. */
  side: Int32Array;
}

/** Finds the fewest edges that part one end of a line of junctions from the other, by maximum flow. */
export class CutFinder {
  /** By segment, its drivable edges. It is 0 once an earlier cut has taken the segment. */
  readonly capacity: Uint8Array;
  /** How much more may flow along each edge. */
  private readonly room: Int8Array;
  private readonly reachedIn: Int32Array;
  private readonly reachedBy: Int32Array;
  private readonly sinkIn: Int32Array;
  private readonly queue: Int32Array;
  private round = 0;

  constructor(private readonly network: Network) {
    const { tail, isDrivable } = network.edges;
    this.capacity = new Uint8Array(tail.length / 2).map(
      (_, segment) => isDrivable[2 * segment] + isDrivable[2 * segment + 1]
    );
    this.room = new Int8Array(tail.length);
    [this.reachedIn, this.reachedBy, this.sinkIn, this.queue] = Array.from(
      { length: 4 },
      () => new Int32Array(network.junctions.rule.length)
    );
  }

  /** Null unless the cut is smaller than `bound`. */
  cut(line: Int32Array, bound: number): Cut | null {
    const { room, capacity, sinkIn } = this;
    const { firstExit, exits } = this.network.junctions;
    const endCount = Math.max(1, Math.floor(line.length * END_SHARE));
    const attempt = ++this.round;
    for (let index = 0; index < line.length; index++) {
      const junction = line[index];
      if (index >= line.length - endCount) sinkIn[junction] = attempt;
      for (let at = firstExit[junction]; at < firstExit[junction + 1]; at++)
        room[exits[at]] = capacity[exits[at] >> 1];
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
    const { room, reachedIn, reachedBy, sinkIn, queue } = this;
    const { firstExit, exits } = this.network.junctions;
    const { tail } = this.network.edges;
    const round = ++this.round;
    let reached = 0;
    let paths = 0;
    for (; reached < sources.length; reached++) {
      const junction = sources[reached];
      queue[reached] = junction;
      reachedIn[junction] = round;
      reachedBy[junction] = -1;
    }
    for (let next = 0; next < reached; next++) {
      const junction = queue[next];
      for (let at = firstExit[junction]; at < firstExit[junction + 1]; at++) {
        const edge = exits[at];
        const neighbour = tail[edge ^ 1];
        if (room[edge] === 0 || reachedIn[neighbour] === round) continue;
        if (sinkIn[neighbour] === attempt) {
          while (this.send(edge)) paths++;
          continue;
        }
        reachedIn[neighbour] = round;
        reachedBy[neighbour] = edge;
        queue[reached++] = neighbour;
      }
    }
    return { paths, reached };
  }

  private send(lastEdge: number): boolean {
    const { room, reachedBy } = this;
    const { tail } = this.network.edges;
    for (let edge = lastEdge; edge >= 0; edge = reachedBy[tail[edge]])
      if (room[edge] === 0) return false;
    for (let edge = lastEdge; edge >= 0; edge = reachedBy[tail[edge]]) {
      room[edge]--;
      room[edge ^ 1]++;
    }
    return true;
  }
}
