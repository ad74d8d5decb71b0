import { cross, least } from 'd3-array';
import { cellOf, type Approach } from '../../roadEngine';
import type { Weight } from '../costing/weight';
import { NONE } from '../format';
import { manyToMany } from '../hierarchy/manyToMany';
import type { Metric } from '../hierarchy/Metric';
import { unpack } from '../hierarchy/unpack';
import { UpwardSearch } from '../hierarchy/UpwardSearch';
import { edgeOf, signOnEdge } from '../topology';
import { DoorToDoor, liesAhead, staysOffRoad } from './DoorToDoor';
import { kerbsideOf, type Kerbside } from './Kerbside';
import { shareBefore } from './RoadShapes';
import type { Stop } from './Snapper';

export interface Leg {
  from: Stop;
  to: Stop;
  /** The best one when absent. */
  fromApproach?: Approach;
  toApproach?: Approach;
}

/** The part of an edge that is driven, between two shares of its length. */
export interface Traversal {
  state: number;
  edge: number;
  start: number;
  end: number;
}

export interface Route extends Weight {
  from: Kerbside;
  to: Kerbside;
  /** A turn on leaving follows a traversal of no length. None when no road is driven. */
  traversals: Traversal[];
}

function standingAt(stop: Stop, direction: number): Traversal {
  const edge = 2 * stop.segment + direction;
  const share = shareBefore(stop, edge);
  return { state: edge, edge, start: share, end: share };
}

/** On a street that is one-way at some hours, the approach of another hour's table gives way to this hour's. */
function allowed(
  { graph }: Metric,
  { approaches, stop }: Kerbside,
  wanted?: Approach
): number[] {
  if (wanted === undefined || approaches.length === 0) return approaches;
  if (approaches.includes(wanted)) return [wanted];
  const { place } = graph.rules[signOnEdge(graph, 2 * stop.segment) >> 1];
  return place ? approaches : [];
}

/** The drive behind a cell of the table, edge by edge. */
export function findRoute(metric: Metric, leg: Leg): Route | null {
  const { graph, costing } = metric;
  const from = kerbsideOf(metric, leg.from);
  const to = kerbsideOf(metric, leg.to);
  const sources = from
    .departures()
    .map((seeds) => new UpwardSearch(metric, 'up', seeds));
  const targets = to
    .arrivals()
    .map((seeds) => new UpwardSearch(metric, 'down', seeds));
  const drives = manyToMany(sources, targets);
  const choices = cross(
    allowed(metric, from, leg.fromApproach),
    allowed(metric, to, leg.toApproach),
    (first, last) => {
      const joined = new DoorToDoor(costing, [from], [to], drives);
      joined.join(0, 0, first, last);
      return { first, last, joined };
    }
  );
  const best = least(choices, ({ joined }) => joined.cost);
  if (!best || best.joined.cost === Infinity) return null;

  const { cost, extent, leaving, arriving } = best.joined;
  if (leg.from.island !== NONE && staysOffRoad(leg.from, leg.to))
    return { from, to, cost, extent, traversals: [] };
  const onward =
    leaving === arriving && liesAhead(leg.from, leg.to, leaving)
      ? []
      : unpack(
          metric,
          sources[leaving],
          targets[arriving],
          drives.cost[cellOf(0, 0, 1, leaving, arriving)]
        );
  const traversals = [2 * leg.from.segment + leaving, ...onward].map(
    (state, at): Traversal => {
      const edge = edgeOf(graph, state);
      const start = at === 0 ? shareBefore(leg.from, edge) : 0;
      return {
        state,
        edge,
        start,
        end: at === onward.length ? shareBefore(leg.to, edge) : 1,
      };
    }
  );
  if (leaving !== best.first)
    traversals.unshift(standingAt(leg.from, best.first));
  if (arriving !== best.last) {
    const past = traversals[traversals.length - 1];
    past.end = to.turningPoint(past.edge);
    traversals.push({ ...standingAt(leg.to, best.last), start: 1 - past.end });
  }
  return { from, to, cost, extent, traversals };
}
