import {
  addLoad,
  hasLoad,
  type Load,
  NO_LOAD,
  type Plan,
  type Shipment,
  shipmentsOf,
  stateOf,
  type Stop,
  type StopStatus,
} from '../model';

/** What a visit that is no half of an open pair takes off or puts on. */
export interface Handling {
  drop: Load;
  collect: Load;
  /** Where a delivery's goods are on a running route. */
  goods?: 'aboard' | 'depot';
}

/** The goods of the visits still to make. */
export interface Cargo {
  handlings: Map<string, Handling>;
  /** Not yet collected. */
  pairs: Shipment[];
  /** Collected or not delivered since the last loading. It stays to the next reload or the end. */
  carried: Load;
}

export function cargoOf(plan: Plan, canReload: boolean): Cargo {
  const { visits, record } = plan;
  const statusAt = ({ id }: Stop): StopStatus => stateOf(plan, id).status;
  const isServed = (stop: Stop): boolean =>
    statusAt(stop) === 'delivered' || statusAt(stop) === 'arrived';
  const atDepot = new Set(canReload ? record?.leftAtDepotIds : []);
  const sinceLoading = new Set<string>();
  for (const event of record?.events ?? [])
    if (event.kind === 'attempt') sinceLoading.add(event.stopId);
    else if (event.kind === 'reload') sinceLoading.clear();

  const cargo: Cargo = { handlings: new Map(), pairs: [], carried: NO_LOAD };
  function handle(stop: Stop, load: Load): void {
    const isDelivery = stop.task === 'delivery';
    if (statusAt(stop) !== 'pending') {
      if (
        sinceLoading.has(stop.id) &&
        !atDepot.has(stop.id) &&
        isServed(stop) !== isDelivery
      )
        cargo.carried = addLoad(cargo.carried, load);
    } else if (atDepot.has(stop.id) && isDelivery)
      cargo.handlings.set(stop.id, {
        drop: load,
        collect: NO_LOAD,
        goods: 'depot',
      });
    else if (hasLoad(load))
      cargo.handlings.set(
        stop.id,
        isDelivery
          ? {
              drop: load,
              collect: NO_LOAD,
              goods: record ? 'aboard' : undefined,
            }
          : { drop: NO_LOAD, collect: load }
      );
  }

  const paired = new Set<Stop>();
  for (const pair of shipmentsOf(visits).pairs) {
    const { collection, delivery, load } = pair;
    paired.add(collection).add(delivery);
    if (statusAt(collection) !== 'pending')
      handle(delivery, isServed(collection) ? load : NO_LOAD);
    else if (statusAt(delivery) === 'pending') cargo.pairs.push(pair);
    else handle(collection, load);
  }
  for (const stop of visits) if (!paired.has(stop)) handle(stop, stop.load);
  return cargo;
}

/** What is aboard at the outset, and on leaving each step. A null step is a reload. */
export function loadsAlong(
  { handlings, pairs, carried }: Cargo,
  steps: readonly (Stop | null)[]
): Load[] {
  function loadedAt(first: number, kept: Load): Load {
    const next = steps.indexOf(null, first);
    return steps
      .slice(first, next < 0 ? undefined : next)
      .reduce(
        (load, stop) =>
          addLoad(load, (stop && handlings.get(stop.id)?.drop) ?? NO_LOAD),
        kept
      );
  }
  const changes = new Map(handlings);
  for (const { collection, delivery, load } of pairs)
    if (steps.includes(collection))
      changes
        .set(collection.id, { drop: NO_LOAD, collect: load })
        .set(delivery.id, { drop: load, collect: NO_LOAD });
  const loads = [loadedAt(0, carried)];
  steps.forEach((stop, index) => {
    const change = stop && changes.get(stop.id);
    if (!stop) loads.push(loadedAt(index + 1, NO_LOAD));
    else
      loads.push(
        change
          ? addLoad(addLoad(loads[index], change.drop, -1), change.collect)
          : loads[index]
      );
  });
  return loads;
}
