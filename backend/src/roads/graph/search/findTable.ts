import { cellOf, emptyTable, type RoadTable } from '../../roadEngine';
import { CLOSED, ENTRY_PENALTIES } from '../costing/grades';
import { metresIn, secondsIn, urbanIn } from '../costing/weight';
import { fewToMany } from '../hierarchy/fewToMany';
import { manyToMany, type WeightTable } from '../hierarchy/manyToMany';
import type { Metric } from '../hierarchy/Metric';
import { UpwardSearch } from '../hierarchy/UpwardSearch';
import { DoorToDoor } from './DoorToDoor';
import { kerbsideOf, type Kerbside } from './Kerbside';
import type { Stop } from './Snapper';

/** Up to this many rows or columns count as few. */
const FEW_STOPS = 6;

function findDrives(
  metric: Metric,
  sources: Kerbside[],
  targets: Kerbside[]
): WeightTable {
  const departures = sources.flatMap((kerb) => kerb.departures());
  const arrivals = targets.flatMap((kerb) => kerb.arrivals());
  if (Math.min(sources.length, targets.length) <= FEW_STOPS)
    return fewToMany(metric, departures, arrivals);
  return manyToMany(
    departures.map((seeds) => new UpwardSearch(metric, 'up', seeds)),
    arrivals.map((seeds) => new UpwardSearch(metric, 'down', seeds))
  );
}

export function findTable(metric: Metric, from: Stop[], to: Stop[]): RoadTable {
  const sources = from.map((stop) => kerbsideOf(metric, stop));
  const targets = to.map((stop) => kerbsideOf(metric, stop));
  const leg = new DoorToDoor(
    metric.costing,
    sources,
    targets,
    findDrives(metric, sources, targets)
  );
  const table = emptyTable(sources.length, targets.length);
  for (let source = 0; source < sources.length; source++) {
    for (let target = 0; target < targets.length; target++) {
      for (const fromApproach of sources[source].approaches) {
        for (const toApproach of targets[target].approaches) {
          leg.join(source, target, fromApproach, toApproach);
          if (leg.cost === Infinity) continue;
          if (leg.cost >= ENTRY_PENALTIES[CLOSED]) table.crossesBans = true;
          const cell = cellOf(
            source,
            target,
            targets.length,
            fromApproach,
            toApproach
          );
          const seconds = secondsIn(leg.cost);
          table.seconds[cell] = seconds;
          table.metres[cell] = metresIn(leg.extent);
          table.urban[cell] = urbanIn(leg.extent, seconds);
        }
      }
    }
  }
  return table;
}
