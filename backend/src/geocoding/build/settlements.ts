import { greatCircleKm } from '@route-optimizer/core/geo';

import type { Point } from '../../generated';
import { SETTLEMENT_REACH_KM } from './mapTags';

/** A `place` node: a city, a village, a suburb. */
export interface Settlement extends Point {
  names: string[];
  place: string;
  reachKm: number;
}

export interface Municipality {
  id: number;
  names: string[];
}

export interface PlacedSettlement extends Settlement {
  municipality: Municipality | undefined;
  /** That of the addresses at its middle. */
  postcode: string | undefined;
}

export function isTown({ place }: Settlement): boolean {
  return place in SETTLEMENT_REACH_KM;
}

/** The boroughs of a large city are often municipalities, so its name reaches across their borders. */
function spansMunicipalities({
  place,
  names,
  municipality,
}: PlacedSettlement): boolean {
  return (
    place === 'city' &&
    municipality !== undefined &&
    !municipality.names.some((name) => name.includes(names[0]))
  );
}

/** Where one town has the house's postcode at its middle, those with another have no claim. */
export function fittingPostcode(
  around: PlacedSettlement[],
  postcode: string
): PlacedSettlement[] {
  if (!around.some((other) => isTown(other) && other.postcode === postcode))
    return around;
  return around.filter(
    (other) =>
      !isTown(other) ||
      other.place === 'city' ||
      (other.postcode ?? postcode) === postcode
  );
}

/** The town with the best claim on the point, then the nearest one, then a district of each size. */
export function settlementsOf(
  point: Point,
  municipality: Municipality | undefined,
  around: PlacedSettlement[]
): Settlement[] {
  const inReach = around
    .filter(
      (settlement) =>
        settlement.municipality?.id === municipality?.id ||
        spansMunicipalities(settlement)
    )
    .map((settlement) => ({ settlement, km: greatCircleKm(point, settlement) }))
    .filter(({ settlement, km }) => km < settlement.reachKm)
    .sort((a, b) => a.km - b.km);
  const towns = inReach.filter(({ settlement }) => isTown(settlement));
  const [strongest] = towns.toSorted(
    (a, b) => a.km / a.settlement.reachKm - b.km / b.settlement.reachKm
  );
  // Only a known border says that a village belongs to the city beside it.
  const districts = inReach
    .filter(
      ({ settlement }) =>
        !isTown(settlement) ||
        (settlement.place === 'city' && municipality !== undefined)
    )
    .filter(
      ({ settlement }, at, all) =>
        all.findIndex(
          (other) => other.settlement.place === settlement.place
        ) === at
    );
  return [...(strongest ? [strongest, towns[0]] : []), ...districts].map(
    ({ settlement }) => settlement
  );
}
