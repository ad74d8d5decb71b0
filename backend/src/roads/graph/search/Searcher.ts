import type { Point, Vehicle } from '../../../generated';
import type { RoadPath, RoadReport, RoadTable } from '../../ports';
import type { Span } from '../../shift';
import type { Graph } from '../format';
import { Climber } from './Climber';
import { findClosures } from './findClosures';
import { findPath } from './findPath';
import { matchReports } from './matchReports';
import { unpackStops } from './packedStops';
import { RoadShapes } from './RoadShapes';
import { snap, type SnappedStop } from './snap';
import { TableSearch } from './TableSearch';
import {
  weighRoads,
  weighShortcuts,
  type Circumstances,
  type Slowdowns,
  type Weights,
} from './weights';

/** All that a search thread does. It keeps nothing of a request. */
export class Searcher {
  private readonly shapes: RoadShapes;
  private readonly climber: Climber;
  private readonly tables: TableSearch;
  private readonly scratch: Int32Array;

  constructor(private readonly graph: Graph) {
    const stateCount = graph.order.rankOf.length;
    this.shapes = new RoadShapes(graph.edges);
    this.climber = new Climber(stateCount);
    this.tables = new TableSearch(graph, this.climber);
    this.scratch = new Int32Array(stateCount);
  }

  match(reports: readonly RoadReport[]): Slowdowns {
    return matchReports(this.graph, this.shapes, reports);
  }

  weighRoads(weights: Weights, circumstances: Circumstances): void {
    weighRoads(this.graph, weights, circumstances);
  }

  weighShortcuts(weights: Weights, ranges: number[][]): void {
    for (const [start, end] of ranges)
      weighShortcuts(this.graph, weights, start, end, this.scratch);
  }

  snap(weights: Weights, points: Point[]): SnappedStop[] {
    return points.map((point) => snap(this.graph, this.shapes, weights, point));
  }

  closures(
    weights: Weights,
    stops: SnappedStop[],
    vehicle: Vehicle,
    within: Span
  ): Span[][] {
    return findClosures(this.graph, weights, stops, vehicle, within);
  }

  table(
    weights: Weights,
    sources: Float64Array,
    targets: Float64Array
  ): RoadTable {
    return this.tables.table(
      weights,
      unpackStops(sources),
      unpackStops(targets)
    );
  }

  paths(weights: Weights, hops: SnappedStop[][]): (RoadPath | null)[] {
    return hops.map(([from, to]) =>
      findPath(this.graph, this.shapes, this.climber, weights, from, to)
    );
  }
}
