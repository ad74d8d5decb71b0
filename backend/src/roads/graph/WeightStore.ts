import { ApiError } from '../../common';
import { chunks } from '../blocks';
import { FairQueue } from '../FairQueue';
import type { Job, RoadReport } from '../ports';
import { vehicleKey } from '../vehicles';
import type { Graph } from './format';
import { hoursInForce } from './hours';
import {
  allocateWeights,
  weightBytes,
  type Slowdowns,
  type Weights,
} from './search/weights';
import type { SearchThread } from './SearchThread';

const BUDGET_BYTES = 1.2e9;
const MIN_SLOTS = 3;
const MAX_SLOTS = 12;
/** A caller waits this long for its weights, which leaves it time to search within the app's 15 s. */
const MAX_WEIGHING_WAIT_MS = 5000;

interface Slot {
  weights: Weights;
  ready: Promise<void>;
  users: number;
  /** Stops the weighing. Null once it is over, or once a caller needs it. */
  drop: AbortController | null;
}

/**
 * Weights for the vehicles last asked about. Slots are overwritten, never dropped, since shared
 * memory is freed only once every thread has happened to collect its garbage.
 */
export class WeightStore {
  /** Least recently used first. */
  private readonly slots = new Map<string, Slot>();
  private readonly feeds = new WeakMap<
    readonly RoadReport[],
    { id: number; slowdowns?: Slowdowns }
  >();
  private readonly capacity: number;
  /** As many users at once as there are slots, so that one is always free for a new vehicle. */
  private readonly users: FairQueue<null>;
  private nextId = 0;

  constructor(
    private readonly graph: Graph,
    private readonly threads: FairQueue<SearchThread>
  ) {
    this.capacity = Math.max(
      MIN_SLOTS,
      Math.min(MAX_SLOTS, Math.floor(BUDGET_BYTES / weightBytes(graph)))
    );
    this.users = new FairQueue(Array<null>(this.capacity).fill(null));
  }

  /** Equal for jobs that have the same weights. */
  keyOf({ vehicle, reports, shift }: Job): string {
    if (!this.feeds.has(reports))
      this.feeds.set(reports, { id: this.nextId++ });
    return `${vehicleKey(vehicle)} ${reports.length === 0 ? 'clear' : this.feeds.get(reports)!.id} ${hoursInForce(this.graph, shift).join()}`;
  }

  use<T>(job: Job, work: (weights: Weights) => Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      let isSentAway = false;
      const timer = setTimeout(() => {
        // With every slot in use, its weights would be overwritten before the caller is back.
        if (!this.hasFreeSlot()) return;
        isSentAway = true;
        reject(
          new ApiError(
            'busy',
            'The server is preparing the roads for this vehicle.'
          )
        );
      }, MAX_WEIGHING_WAIT_MS);
      // The hold outlasts a caller that is sent away, so the weighing goes on for its return.
      this.users
        .run(job, () =>
          this.hold(job, async (weights) => {
            clearTimeout(timer);
            if (!isSentAway) resolve(await work(weights));
          })
        )
        .catch(reject)
        .finally(() => clearTimeout(timer));
    });
  }

  private hasFreeSlot(): boolean {
    const held = [...this.slots.values()].filter(({ users }) => users > 0);
    return held.length < this.capacity;
  }

  private async hold<T>(
    job: Job,
    work: (weights: Weights) => Promise<T>
  ): Promise<T> {
    const key = this.keyOf(job);
    const slot = this.slots.get(key) ?? this.fill(key, job);
    this.slots.delete(key);
    this.slots.set(key, slot);
    slot.users++;
    if (!job.isWarmUp) slot.drop = null;
    try {
      await slot.ready;
      slot.drop = null;
      return await work(slot.weights);
    } finally {
      slot.users--;
    }
  }

  private vacate(): Weights {
    if (this.slots.size < this.capacity) return allocateWeights(this.graph);
    const [key, { weights }] = [...this.slots].find(
      ([, { users }]) => users === 0
    )!;
    this.slots.delete(key);
    return weights;
  }

  /** Leaves the slot to be overwritten, as its weights are unfinished. */
  private spoil(key: string, slot: Slot): void {
    slot.drop?.abort();
    slot.drop = null;
    if (this.slots.get(key) === slot)
      this.slots.set(`spoilt ${this.nextId++}`, slot).delete(key);
  }

  private fill(key: string, job: Job): Slot {
    for (const [otherKey, other] of this.slots)
      if (other.drop) this.spoil(otherKey, other);
    const weights = this.vacate();
    // Others may be waiting for the same weights, so the weighing goes on when its caller leaves.
    const drop = new AbortController();
    const ready = this.weigh(weights, { ...job, signal: drop.signal }).catch(
      (error) => {
        this.spoil(key, slot);
        throw error;
      }
    );
    const slot: Slot = { weights, ready, users: 0, drop };
    return slot;
  }

  private async weigh(weights: Weights, job: Job): Promise<void> {
    const { vehicle, reports, shift } = job;
    const feed = this.feeds.get(reports)!;
    await this.threads.run(job, async (thread) => {
      feed.slowdowns ??= await thread.run('match', reports);
      await thread.run('weighRoads', weights, {
        vehicle,
        slowdowns: feed.slowdowns,
        hoursInForce: hoursInForce(this.graph, shift),
      });
    });
    const { cells, rankOf } = this.graph.order;
    const largestFirst = chunks([...cells], 2).sort(
      (a, b) => b[1] - b[0] - (a[1] - a[0])
    );
    await this.threads.map(job, largestFirst, (cell, thread) =>
      thread.run('weighShortcuts', weights, [cell])
    );
    const between = chunks([0, ...cells, rankOf.length], 2);
    await this.threads.run(job, (thread) =>
      thread.run('weighShortcuts', weights, between)
    );
  }
}
