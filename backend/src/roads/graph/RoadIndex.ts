import { LRUCache } from 'lru-cache';
import type { Bounds, Door, Limit } from '../../generated';
import type { Hop, RoadPath, RoadReport, RoadTable } from '../roadEngine';
import { paceKey, type ResolvedVehicle, type Span } from '../rules';
import { resolveVehicle, vehicleKey } from '../vehicles';
import { Access, type Slowdowns } from './costing/Access';
import { Costing, emptyPaceTable } from './costing/Costing';
import { BARRED, Grader, type Grades } from './costing/grades';
import { areaAround, Timetable, type TimedLeg } from './costing/Timetable';
import type { Graph } from './format';
import { CellWeigher } from './hierarchy/CellWeigher';
import { Metric } from './hierarchy/Metric';
import type { MetricHandle } from './hierarchy/shareCells';
import type { WeightMemory } from './hierarchy/WeightMemory';
import { bansAlong, signsAround, signsRunInto } from './search/bansAlong';
import { dependsOnBansBeside } from './search/bansBeside';
import { describeRoute } from './search/describeRoute';
import { ESCAPE_METRES, findClosures } from './search/findClosures';
import { findRoute, type Leg } from './search/findRoute';
import { findTable } from './search/findTable';
import { Flood } from './search/Flood';
import { matchReports } from './search/matchReports';
import { edgesAt, RoadShapes } from './search/RoadShapes';
import { signsPassed } from './search/signsPassed';
import { Snapper, type Stop } from './search/Snapper';
import { streetOf } from './topology';

const REMEMBERED_VEHICLES = 64;
const REMEMBERED_PACES = 8;

/** A path, or the grades of the timed signs that the best one would have run into. */
export type PathAnswer =
  { path: RoadPath | null } | { bans: Map<number, number> };

/** Every question that the index answers. It keeps nothing of a request. */
export class RoadIndex {
  private readonly shapes: RoadShapes;
  private readonly flood: Flood;
  private readonly snapper: Snapper;
  private readonly weigher: CellWeigher;
  private readonly timetable: Timetable;
  private readonly car: Grader;
  private readonly graders = new LRUCache<string, Grader, ResolvedVehicle>({
    max: REMEMBERED_VEHICLES,
    memoMethod: (_key, _stale, { context }) =>
      new Grader(this.graph.rules, context, this.car.mildest),
  });
  private readonly paceTables = new LRUCache<string, Float64Array>({
    max: REMEMBERED_PACES,
    memoMethod: () => emptyPaceTable(this.graph),
  });

  constructor(
    private readonly graph: Graph,
    private readonly memory: WeightMemory
  ) {
    this.shapes = new RoadShapes(graph.segments);
    this.flood = new Flood(graph);
    this.snapper = new Snapper(graph, this.shapes, this.flood);
    this.weigher = new CellWeigher(graph);
    this.timetable = new Timetable(graph.rules);
    this.car = new Grader(graph.rules, resolveVehicle({ type: 'car' }));
  }

  match(reports: readonly RoadReport[]): Slowdowns {
    return matchReports(this.graph, this.shapes, reports);
  }

  /** The same at every hour. */
  snap(vehicle: ResolvedVehicle, slowdowns: Slowdowns, doors: Door[]): Stop[] {
    const { car } = this;
    const travellers = {
      vehicle: this.accessOf(this.graderOf(vehicle), slowdowns),
      car: this.accessOf(car),
      unhindered: this.accessOf({
        vehicle: car.vehicle,
        mildest: new Uint8Array(car.mildest.length),
      }),
    };
    return doors.map((door) => this.snapper.snap(door, travellers));
  }

  mildestGrades(vehicle: ResolvedVehicle): Grades {
    return this.graderOf(vehicle).mildest;
  }

  gradesAt(vehicle: ResolvedVehicle, area: Bounds, instantMs: number): Grades {
    return this.timetable.gradesAt(this.graderOf(vehicle), area, instantMs);
  }

  gradesForLegs(
    vehicle: ResolvedVehicle,
    legs: TimedLeg[]
  ): { grades: Grades; members: number[] }[] {
    return this.timetable.shareGrades(this.graderOf(vehicle), legs);
  }

  gradesBreakingLimits(vehicle: ResolvedVehicle): Grades {
    return this.graderOf(vehicle).breakingLimits();
  }

  customize(handle: MetricHandle, cells: number[]): void {
    this.metricOf(handle).customize(cells);
  }

  table(handle: MetricHandle, sources: Stop[], targets: Stop[]): RoadTable {
    return findTable(this.metricOf(handle), sources, targets);
  }

  paths(
    handle: MetricHandle,
    legs: (Leg & Pick<Hop, 'departMs' | 'arriveMs'>)[]
  ): PathAnswer[] {
    const metric = this.metricOf(handle);
    const { vehicle, grades } = handle.conditions;
    const grader = this.graderOf(vehicle);
    return legs.map((leg) => {
      const route = findRoute(metric, leg);
      if (!route) return { path: null };
      const path = describeRoute(this.graph, this.shapes, route);
      const passed = signsPassed(metric, route);
      const passage = { ...leg, passed, seconds: path.seconds };
      const bans = new Map([
        ...(dependsOnBansBeside(metric, route)
          ? signsAround(this.timetable, grader, grades, passage)
          : []),
        ...signsRunInto(this.timetable, grader, grades, passage),
      ]);
      return bans.size > 0
        ? { bans }
        : {
            path: { ...path, bans: bansAlong(this.timetable, grader, passage) },
          };
    });
  }

  closures(vehicle: ResolvedVehicle, stops: Stop[], within: Span): Span[][] {
    const grader = this.graderOf(vehicle);
    const changes = this.timetable.changes(
      grader,
      areaAround(stops, ESCAPE_METRES),
      within
    );
    return findClosures(
      this.graph,
      this.flood,
      this.accessOf(grader),
      stops,
      changes,
      within.until
    );
  }

  changes(vehicle: ResolvedVehicle, area: Bounds, within: Span): number[] {
    const times = this.timetable
      .changes(this.graderOf(vehicle), area, within)
      .map(({ time }) => time);
    return [...new Set(times)].filter((time) => time > within.from);
  }

  /** For each stop, the nearest limit that a drive there or back must break. Takes `gradesBreakingLimits`. */
  barringLimits(
    handle: MetricHandle,
    anchor: Stop,
    stops: Stop[]
  ): (Limit | null)[] {
    const metric = this.metricOf(handle);
    const grader = this.graderOf(handle.conditions.vehicle);
    const limitsBetween = (...ends: Stop[]): Limit[] => {
      const [from, to] = ends.map((stop) => ({
        ...stop,
        edges: edgesAt(stop).filter(
          (edge) => metric.costing.access.gradeOf(edge) < BARRED
        ),
      }));
      const route = findRoute(metric, { from, to });
      return (route ? signsPassed(metric, route) : []).flatMap(
        ({ sign, edge }) => {
          const limit = grader.limitAt(sign);
          const street = limit && streetOf(this.graph, edge);
          return limit ? { ...limit, ...(street && { street }) } : [];
        }
      );
    };
    return stops.map(
      (stop) =>
        limitsBetween(anchor, stop).at(-1) ??
        limitsBetween(stop, anchor).at(0) ??
        null
    );
  }

  private graderOf(vehicle: ResolvedVehicle): Grader {
    return this.graders.memo(vehicleKey(vehicle), { context: vehicle });
  }

  private accessOf(
    { vehicle, mildest }: Pick<Grader, 'vehicle' | 'mildest'>,
    slowdowns: Slowdowns = new Map()
  ): Access {
    return new Access(this.graph, { vehicle, grades: mildest, slowdowns });
  }

  private metricOf(handle: MetricHandle): Metric {
    const { conditions } = handle;
    const costing = new Costing(
      this.graph,
      conditions,
      this.paceTables.memo(paceKey(conditions.vehicle))
    );
    return new Metric(this.graph, costing, this.weigher, this.memory, handle);
  }
}
