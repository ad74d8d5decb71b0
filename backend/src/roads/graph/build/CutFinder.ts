import type { Network } from '../format';

/** The share of a part's junctions, at each end, that must come to lie on different sides. */
const END_SHARE = 0.25;

/** In place of the round in which a junction was reached. */
const SOURCE = 2 ** 31 - 1;
const SINK = -1;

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
  private readonly queue: Int32Array;
  /** The junction that each of `junctions.exits` leads to. */
  private readonly neighbours: Int32Array;
  private round = 0;

  constructor(private readonly network: Network) {
    const { tail, isDrivable } = network.edges;
    this.capacity = new Uint8Array(tail.length / 2).map(
      (_, segment) => isDrivable[2 * segment] + isDrivable[2 * segment + 1]
    );
    this.neighbours = network.junctions.exits.map((edge) => tail[edge ^ 1]);
    this.room = new Int8Array(tail.length);
    [this.reachedIn, this.reachedBy, this.queue] = Array.from(
      { length: 3 },
      () => new Int32Array(network.junctions.rule.length)
    );
  }

  /** Null unless the cut is smaller than `bound`. */
  cut(line: Int32Array, bound: number): Cut | null {
    const { room, capacity, reachedIn } = this;
    const { firstExit, exits } = this.network.junctions;
    const endCount = Math.max(1, Math.floor(line.length * END_SHARE));
    for (let index = 0; index < line.length; index++) {
      const junction = line[index];
      if (index < endCount) reachedIn[junction] = SOURCE;
      else reachedIn[junction] = index < line.length - endCount ? 0 : SINK;
      for (let at = firstExit[junction]; at < firstExit[junction + 1]; at++)
        room[exits[at]] = capacity[exits[at] >> 1];
    }
    const firstOuter = this.queueSources(line, endCount);
    this.round = 0;
    for (let size = 0; size < bound;) {
      const { paths, reached } = this.flood(firstOuter, endCount);
      if (paths === 0) return { size, side: this.queue.slice(0, reached) };
      size += paths;
    }
    return null;
  }

  /** Queues first the sources that border only on sources, which no flood needs, and counts them. */
  private queueSources(line: Int32Array, count: number): number {
    const { room, reachedIn, reachedBy, queue, neighbours } = this;
    const { firstExit, exits } = this.network.junctions;
    let inner = 0;
    let outer = count;
    for (let index = 0; index < count; index++) {
      const junction = line[index];
      let isOuter = false;
      for (let at = firstExit[junction]; at < firstExit[junction + 1]; at++)
        isOuter ||= reachedIn[neighbours[at]] !== SOURCE && room[exits[at]] > 0;
      queue[isOuter ? --outer : inner++] = junction;
      reachedBy[junction] = -1;
    }
    return inner;
  }

  /** One breadth-first search, which sends flow along every path to a sink that still has room. */
  private flood(
    firstOuter: number,
    sourceCount: number
  ): { paths: number; reached: number } {
    const { room, reachedIn, reachedBy, queue, neighbours } = this;
    const { firstExit, exits } = this.network.junctions;
    const round = ++this.round;
    let reached = sourceCount;
    let paths = 0;
    for (let next = firstOuter; next < reached; next++) {
      const junction = queue[next];
      for (
        let at = firstExit[junction], end = firstExit[junction + 1];
        at < end;
        at++
      ) {
        const neighbour = neighbours[at];
        if (reachedIn[neighbour] >= round) continue;
        const edge = exits[at];
        if (room[edge] === 0) continue;
        if (reachedIn[neighbour] === SINK) {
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
