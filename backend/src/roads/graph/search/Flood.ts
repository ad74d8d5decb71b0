import FlatQueue from 'flatqueue';
import type { Access } from '../costing/Access';
import type { Network } from '../format';

export interface FloodPlan {
  access: Access;
  starts: number[];
  /** Otherwise it finds the edges that lead to the starts. */
  isForward: boolean;
  /** The worst grade that it passes. */
  worstGrade: number;
  /** Ends the flood. `count` is the number of edges reached so far. */
  isGoal: (edge: number, count: number) => boolean;
  /** Lower values are taken first. */
  priorityOf?: (edge: number) => number;
}

export interface Flooded {
  hasGoal: boolean;
  edges: number[];
}

/** Finds what a vehicle can reach, without regard to time. */
export class Flood {
  private readonly isReached: Uint8Array;
  private readonly queue = new FlatQueue<number>();

  constructor(private readonly network: Network) {
    this.isReached = new Uint8Array(network.edges.tail.length);
  }

  run(plan: FloodPlan): Flooded {
    const edges: number[] = [];
    const hasGoal = this.spread(plan, edges);
    for (const edge of edges) this.isReached[edge] = 0;
    this.queue.clear();
    return { hasGoal, edges };
  }

  private spread(plan: FloodPlan, reached: number[]): boolean {
    const { access, starts, isForward, worstGrade } = plan;
    const { firstExit, exits } = this.network.junctions;
    const { tail } = this.network.edges;
    for (const edge of starts)
      if (access.gradeOf(edge) <= worstGrade && this.reach(edge, plan, reached))
        return true;
    while (this.queue.length > 0) {
      const edge = this.queue.pop()!;
      const junction = tail[isForward ? edge ^ 1 : edge];
      for (let at = firstExit[junction]; at < firstExit[junction + 1]; at++) {
        const next = isForward ? exits[at] : exits[at] ^ 1;
        if (this.isReached[next] || access.gradeOf(next) > worstGrade) continue;
        const grade = isForward
          ? access.gradeOfTurn(edge, next)
          : access.gradeOfTurn(next, edge);
        if (grade <= worstGrade && this.reach(next, plan, reached)) return true;
      }
    }
    return false;
  }

  private reach(
    edge: number,
    { isGoal, priorityOf }: FloodPlan,
    reached: number[]
  ): boolean {
    this.isReached[edge] = 1;
    this.queue.push(edge, priorityOf?.(edge) ?? 0);
    return isGoal(edge, reached.push(edge));
  }
}
