import type { Vehicle } from '../../../generated';
import type { Span } from '../../shift';
import { ALWAYS, type Graph } from '../format';
import { spansOf } from '../hours';
import { limitsOn } from './limits';
import { isJoined, type SnappedStop } from './snap';
import type { Weights } from './weights';

/** By edge, the records of `hours` in which not even a delivery may drive it. */
function closingHours(graph: Graph, vehicle: Vehicle): Map<number, number[]> {
  const byEdge = new Map<number, number[]>();
  for (const { edge, exemptsDeliveries, hours } of limitsOn(graph, vehicle))
    if (hours !== ALWAYS && !exemptsDeliveries)
      byEdge.set(edge, [...(byEdge.get(edge) ?? []), hours]);
  return byEdge;
}

/** For each stop, the times `within` a span when timed bans close every way to it or from it. */
export function findClosures(
  graph: Graph,
  weights: Weights,
  stops: SnappedStop[],
  vehicle: Vehicle,
  within: Span
): Span[][] {
  const hoursOf = closingHours(graph, vehicle);

  /** The answer holds until one of the bans that the search met begins or ends. */
  function lookAt(
    { spots }: SnappedStop,
    time: number
  ): { isClosed: boolean; until: number } {
    let until = within.until;
    function isInForce(hours: number): boolean {
      const [next] = spansOf(graph, hours, { from: time, until });
      if (!next) return false;
      until = Math.min(until, next.from > time ? next.from : next.until);
      return next.from <= time;
    }
    const isClosed = !isJoined(graph, weights, spots, (edge) =>
      hoursOf.get(edge)?.some(isInForce)
    );
    return { isClosed, until };
  }

  return stops.map((stop) => {
    const spans: Span[] = [];
    if (
      stop.isolated ||
      isJoined(graph, weights, stop.spots, (edge) => hoursOf.has(edge))
    )
      return spans;
    for (let from = within.from; from < within.until;) {
      const { isClosed, until } = lookAt(stop, from);
      const last = spans.at(-1);
      if (isClosed && last?.until === from) last.until = until;
      else if (isClosed) spans.push({ from, until });
      from = until;
    }
    return spans;
  });
}
