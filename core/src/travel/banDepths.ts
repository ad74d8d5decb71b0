import { pointKey } from '../geo';
import { clockOf, dateOf, type Seconds, timeAt, timeOf, zoneAt } from '../time';
import { APPROACHES, type Hop, placeOf } from './Cells';
import type { Client } from './client';
import type { BanDepth, RoutedRoad, TableFacts } from './tableFacts';

/** What is needed of a road table. */
interface Roads {
  facts: Readonly<TableFacts>;
  secondsBetween(from: number, to: number): Seconds;
  road(hop: Hop): RoutedRoad & { estimated: boolean };
  routeHops(client: Client, hops: readonly Hop[]): Promise<void>;
}

function quickestHop(
  roads: Roads,
  sources: readonly number[],
  targets: readonly number[],
  leftAt: Seconds
): Hop {
  const [froms, tos] = [sources, targets].map((points) =>
    points.flatMap((point) => APPROACHES.map((way) => placeOf(point, way)))
  );
  let best = { from: froms[0], to: tos[0], leftAt };
  let least = Infinity;
  for (const from of froms)
    for (const to of tos) {
      const seconds = roads.secondsBetween(from, to);
      if (seconds < least) [best, least] = [{ from, to, leftAt }, seconds];
    }
  return best;
}

/**
 * How far each point with closures lies behind its ban, by a drive from and to the nearest point
 * without any. Where all have some, a drive from the start tells whether the ban lies between them.
 */
export async function measureBanDepths(
  roads: Roads,
  client: Client
): Promise<Record<string, BanDepth | null>> {
  const { points, closures, departAt } = roads.facts;
  const indexes = Array.from(points.keys());
  const outside = indexes.filter((index) => !closures[pointKey(points[index])]);
  const probes = points.flatMap((point, index) => {
    const from = closures[pointKey(point)]?.[0].from;
    if (!from) return [];
    const time = Math.max(
      timeOf(departAt),
      timeAt(dateOf(from), clockOf(from), zoneAt(point))
    );
    const others =
      outside.length > 0 ? outside : [index > 0 ? 0 : points.length - 1];
    const hops = [
      quickestHop(roads, others, [index], time),
      quickestHop(roads, [index], others, time),
    ];
    return { key: pointKey(point), time, hops };
  });
  await roads.routeHops(
    client,
    probes.flatMap(({ hops }) =>
      hops.filter((hop) => roads.road(hop).estimated)
    )
  );

  function depthAlong(hops: Hop[], time: Seconds): BanDepth | null {
    const [inward, outward] = hops.map((hop) => {
      const { seconds, bans = [] } = roads.road(hop);
      const inForce = bans.filter(({ closed }) =>
        closed.some(([from, until]) => from <= time && time < until)
      );
      return { seconds, inForce };
    });
    if (outside.length === 0)
      return inward.inForce.length + outward.inForce.length > 0
        ? { wayIn: 0, wayOut: 0 }
        : null;
    const [entered, left] = [inward.inForce.shift(), outward.inForce.pop()];
    return {
      wayIn: entered ? inward.seconds - entered.start : 0,
      wayOut: left?.end ?? 0,
    };
  }
  return Object.fromEntries(
    probes.map(({ key, hops, time }) => [key, depthAlong(hops, time)])
  );
}
