import { Buffer } from 'buffer';
import { greatCircleKm, type Point, pointKey } from '../geo';
import {
  chunksOf,
  resolveLimits,
  type RoadProblem,
  type VehicleLimits,
} from '../model';
import { DAY, instantIn, type IsoInstant, MINUTE, type Seconds } from '../time';
import { measureBanDepths } from './banDepths';
import {
  approachAt,
  type Block,
  Cells,
  type Hop,
  indexAt,
  type Road,
} from './Cells';
import { callForEach, checkAnswer, type Client } from './client';
import { createEstimator, type Estimator } from './estimates';
import { bansOf, fetchLegs, roadOf } from './legs';
import { allowedPlaceOf, joiningHops, layoutOf, nearBlocks } from './nearPairs';
import type { Closure, Door, RoutedLeg } from './ports';
import {
  emptyFacts,
  type RoutedRoad,
  type TableFacts,
  withAnswer,
} from './tableFacts';

const FORMAT = 2;
const PREFIX_BYTES = 8;
/** After this, live traffic is fetched again, and other conditions are checked. */
const CONDITIONS_HOLD = 15 * MINUTE;
/** After this, the server may have another map. */
const ROADS_HOLD = DAY;
/** With so few points, every pair is routed however far apart they are. */
const FEW_POINTS = 10;
/** Of a wide table's progress. The long legs take the rest. */
const NEAR_PAIRS_SHARE = 0.8;
/** The most that the server takes for a leg's duration. */
const LONGEST_LEG = 30 * DAY;

/**
 * One route's road data, for one vehicle and departure. It is keyed by point, so stops can be
 * edited, removed and reordered without a new fetch. A job fetches into its own copy.
 */
export class RoadTable {
  /** By point. They are not stored, so a better map clears them. */
  readonly problems = new Map<number, RoadProblem>();
  private readonly keys: string[];
  private readonly indexes: Map<string, number>;
  private estimate: Estimator | null = null;

  private constructor(
    private known: TableFacts,
    readonly cells: Cells
  ) {
    this.keys = known.points.map((point) => pointKey(point));
    this.indexes = new Map(this.keys.map((key, index) => [key, index]));
  }

  static empty(
    vehicle: VehicleLimits,
    departAt: IsoInstant,
    now: Seconds
  ): RoadTable {
    return new RoadTable(emptyFacts(vehicle, departAt, now), new Cells(0));
  }

  /** Null for bytes of another format, or cut short: the table is then fetched again. */
  static decode(stored: Uint8Array): RoadTable | null {
    const bytes = Buffer.from(stored.buffer, stored.byteOffset, stored.length);
    try {
      if (bytes.readUInt32LE(0) !== FORMAT) return null;
      const cellsAt = PREFIX_BYTES + bytes.readUInt32LE(4);
      const facts: TableFacts = JSON.parse(
        bytes.toString('utf8', PREFIX_BYTES, cellsAt)
      );
      return new RoadTable(
        facts,
        new Cells(facts.points.length, stored.subarray(cellsAt))
      );
    } catch {
      return null;
    }
  }

  encode(): Uint8Array {
    const text = Buffer.from(JSON.stringify(this.known));
    const bytes = new Uint8Array(
      PREFIX_BYTES + text.length + this.cells.bytes.length
    );
    new Uint32Array(bytes.buffer, 0, 2).set([FORMAT, text.length]);
    bytes.set(text, PREFIX_BYTES);
    bytes.set(this.cells.bytes, PREFIX_BYTES + text.length);
    return bytes;
  }

  get facts(): Readonly<TableFacts> {
    return this.known;
  }

  /** −1 for a point that the table lacks. */
  indexOf(point: Point | null): number {
    return (point && this.indexes.get(pointKey(point))) ?? -1;
  }

  /** When timed bans keep this route from a point. */
  closuresAt(point: Point): Closure[] {
    const key = pointKey(point);
    return this.known.banDepths[key] === null
      ? []
      : (this.known.closures[key] ?? []);
  }

  holdsFor(vehicle: VehicleLimits, now: Seconds): boolean {
    const { conditions, fetchedAt } = this.known;
    return (
      JSON.stringify(this.known.vehicle) ===
        JSON.stringify(resolveLimits(vehicle)) &&
      now - fetchedAt <=
        (conditions.traffic === 'live' ? CONDITIONS_HOLD : ROADS_HOLD)
    );
  }

  /** A copy for exactly these doors, with all that is known of them. The first is where the route begins. */
  copyFor([start, ...doors]: readonly Door[]): RoadTable {
    const wanted = new Map(doors.map((door) => [pointKey(door), door]));
    wanted.delete(pointKey(start));
    // Known points keep their order, so that their cells are copied in long runs.
    const kept = this.known.points.filter((point) =>
      wanted.delete(pointKey(point))
    );
    const points = [start, ...kept, ...Array.from(wanted.values())];
    return new RoadTable(
      { ...this.known, points },
      this.cells.select(points.map((point) => this.indexOf(point)))
    );
  }

  /** Between two places at the table's departure, with a wide table's gaps estimated. */
  secondsBetween(from: number, to: number): Seconds {
    const seconds = this.cells.seconds[from * this.cells.width + to];
    return seconds >= 0 || !this.known.isWide
      ? seconds
      : this.estimated(from, to).seconds;
  }

  /** It is `estimated` until it has been routed for the bans and live reports of its own time. */
  road(hop: Hop): RoutedRoad & { estimated: boolean } {
    const { departAt, isWide, laterRoads, points } = this.known;
    const key = this.laterKey(hop);
    const later = key && laterRoads[key];
    if (later) return { ...later, estimated: false };
    const road = this.cells.get(hop.from, hop.to);
    if (!isWide || road.seconds >= 0)
      return Object.assign(road, { departAt, estimated: key !== null });
    const { seconds, km, urban } = this.estimated(hop.from, hop.to);
    const straightKm = greatCircleKm(
      points[indexAt(hop.from)],
      points[indexAt(hop.to)]
    );
    return {
      seconds,
      km: Math.max(km, straightKm),
      urban,
      departAt,
      estimated: true,
    };
  }

  /** The quickest drive between two points, or null where none is known. */
  quickest(from: Point | null, to: Point | null): Road | null {
    const [source, target] = [this.indexOf(from), this.indexOf(to)];
    if (source < 0 || target < 0) return null;
    const road = this.cells.has(source, target)
      ? this.cells.quickest(source, target)
      : this.road({
          from: allowedPlaceOf(this.cells, source),
          to: allowedPlaceOf(this.cells, target),
        });
    return road && road.seconds < Infinity ? road : null;
  }

  /** One pair brings a new forecast. False when live traffic has become available, which every cell lacks. */
  async checkConditions(client: Client, now: Seconds): Promise<boolean> {
    if (now - this.known.checkedAt <= CONDITIONS_HOLD) return true;
    await this.fetchBlock(client, {
      sources: [0],
      targets: [this.cells.pointCount - 1],
    });
    this.known = { ...this.known, checkedAt: now };
    return this.known.conditions.traffic !== 'live';
  }

  /** Finds every point on the map, and so its problem, without routing between them. */
  locate(client: Client): Promise<void> {
    return this.fetchBlock(
      client,
      { sources: [0], targets: [0] },
      Array.from(this.indexes.values())
    );
  }

  /**
   * Fetches every missing pair where the server can give them, and makes the table wide where it
   * cannot. `check` refuses on what is known so far, and is called before the longer work too.
   */
  async fill(client: Client, check: () => void): Promise<void> {
    const { points } = this.known;
    const capabilities =
      this.known.capabilities ??
      (await client.call((ports, signal) => ports.getStatus(signal)))
        .capabilities;
    checkAnswer(capabilities?.pairsPerCall > 0);
    const { fullMatrixKm, pairsPerCall } = capabilities;
    const isWide =
      fullMatrixKm !== null &&
      points.length > FEW_POINTS &&
      points.some((point) => greatCircleKm(points[0], point) > fullMatrixKm);
    this.known = { ...this.known, capabilities, isWide };
    if (isWide) await this.fillWide(client, check);
    else
      await callForEach(
        this.cells
          .missingBlocks()
          .flatMap(({ sources, targets }) =>
            chunksOf(
              sources,
              Math.max(1, Math.floor(pairsPerCall / targets.length))
            ).map((rows) => ({ sources: rows, targets }))
          ),
        (block) => this.fetchBlock(client, block),
        (fraction) => client.report('roads', fraction)
      );
    check();
    const banDepths = await measureBanDepths(this, client);
    this.known = { ...this.known, banDepths };
  }

  /** Routes single legs, each under the bans and live reports of its own time. */
  routeHops(
    client: Client,
    hops: readonly Hop[],
    onProgress?: (fraction: number) => void
  ): Promise<void> {
    const { points, vehicle, departAt } = this.known;
    const keys = hops.map((hop) => this.laterKey(hop));
    const legs = hops.map((hop, index) => ({
      from: points[indexAt(hop.from)],
      to: points[indexAt(hop.to)],
      fromApproach: approachAt(hop.from),
      toApproach: approachAt(hop.to),
      departAt:
        hop.leftAt && keys[index] ? instantIn(hop.leftAt, 'UTC') : departAt,
      takesSeconds:
        hop.takes && keys[index] ? Math.min(hop.takes, LONGEST_LEG) : undefined,
    }));
    const keep = (leg: RoutedLeg, index: number): void => {
      const key = keys[index];
      const { departAt, takesSeconds } = legs[index];
      const road = {
        ...roadOf(leg),
        departAt,
        takesSeconds,
        bans: bansOf(leg),
      };
      if (key) this.known.laterRoads[key] = road;
      else this.cells.set(hops[index].from, hops[index].to, road);
      this.estimate = null;
    };
    this.known = { ...this.known, laterRoads: { ...this.known.laterRoads } };
    return fetchLegs(client, vehicle, legs, keep, onProgress);
  }

  private estimated(from: number, to: number): Road {
    return (this.estimate ??= createEstimator(this.cells))(from, to);
  }

  /**
   * Names a leg that the cells cannot answer: one that ends after they cease to hold, or that may
   * have to wait at a ban. It holds for a whole period, but across a change only for its own minutes.
   */
  private laterKey({ from, to, leftAt, takes }: Hop): string | null {
    const { changesAt, closures, crossesBans, fetchedAt } = this.known;
    if (leftAt === undefined || fetchedAt === 0) return null;
    const times = [leftAt, leftAt + (takes ?? this.secondsBetween(from, to))];
    const [first, last] = times.map((time) =>
      changesAt.filter((change) => change <= time).pop()
    );
    const ends = [from, to].map((place) => this.keys[indexAt(place)]);
    const mayWait = crossesBans || ends.some((key) => closures[key]);
    if (last === undefined && !mayWait) return null;
    const when =
      first === last ? first : times.map((time) => Math.floor(time / MINUTE));
    return [when, ...ends, approachAt(from), approachAt(to)].join(' ');
  }

  /** Routes the pairs that a good order is likely to use, and enough others to estimate the rest. */
  private async fillWide(client: Client, check: () => void): Promise<void> {
    const { points } = this.known;
    if (
      points.every((_, index) => this.cells.has(index, index)) &&
      this.unjoinedPoints().length === 0
    )
      return;
    await this.locate(client);
    check();
    const layout = layoutOf(points);
    await client.yieldToScreen();
    await callForEach(
      nearBlocks(this.cells, layout),
      (block) => this.fetchBlock(client, block, null),
      (fraction) => client.report('roads', NEAR_PAIRS_SHARE * fraction)
    );
    await this.routeHops(client, joiningHops(this.cells, layout), (fraction) =>
      client.report(
        'roads',
        NEAR_PAIRS_SHARE + (1 - NEAR_PAIRS_SHARE) * fraction
      )
    );
    // Beside the start, the server finds each a road or the reason.
    await callForEach(this.unjoinedPoints(), (point) =>
      this.fetchBlock(client, { sources: [0], targets: [point] })
    );
  }

  /** The points that no chain of routed pairs leads to from the start. */
  private unjoinedPoints(): number[] {
    const start = allowedPlaceOf(this.cells, 0);
    return Array.from(this.indexes.values()).filter(
      (point) =>
        this.secondsBetween(start, allowedPlaceOf(this.cells, point)) ===
        Infinity
    );
  }

  /** `others` are sent only to be found on the map. Null says that the block is too small to tell which points are cut off. */
  private async fetchBlock(
    client: Client,
    block: Block,
    others: number[] | null = []
  ): Promise<void> {
    const { points, vehicle, departAt } = this.known;
    const involved = Array.from(
      new Set([...block.sources, ...block.targets, ...(others ?? [])])
    ).sort((a, b) => a - b);
    const coordinates = involved.map((point) => points[point]);
    const [sources, targets] = [block.sources, block.targets].map((list) =>
      list.map((point) => involved.indexOf(point))
    );
    const matrix = await client.call((ports, signal) =>
      ports.getMatrix(
        { coordinates, vehicle, departAt, sources, targets, approaches: true },
        signal
      )
    );
    checkAnswer(matrix.approaches !== undefined);
    for (const { index, ...problem } of others ? matrix.problems : [])
      this.problems.set(involved[index], problem);
    this.known = withAnswer(
      this.known,
      coordinates,
      matrix,
      involved[0] === 0 && !this.problems.has(0)
    );
    for (const step of this.cells.readingSteps(
      block,
      matrix.approaches,
      (point) => this.problems.has(point)
    )) {
      step();
      this.estimate = null;
      await client.yieldIfDue();
    }
  }
}
