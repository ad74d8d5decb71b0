import { type Stop, sumOf } from '../model';
import {
  createLegTimer,
  nodesToEnd,
  rulesOf,
  type TimedLeg,
  type Trip,
} from '../schedule';
import { dateOf, instantIn, type Seconds } from '../time';
import { RoadTable } from '../travel';
import { withRoomForLoads } from './loading';

/**
 * Moves the stops that are closed for the rest of the day behind the others, where all those can
 * then be served today. To the search, a night's wait costs the same before them as after them.
 */
export function withClosedStopsLast(trip: Trip, table: RoadTable): Trip {
  if (trip.waitWeight === 0) return trip;
  const { openings, zones } = rulesOf(trip, table);
  const dayOf = (time: Seconds): string =>
    dateOf(instantIn(trip.startAt + time, zones[0]));
  function isClosed({ hours, placement }: Stop, index: number): boolean {
    const { opens, nextAt } = openings[index + 1];
    const opensAt = opens[nextAt(0)];
    return (
      (hours.kind === 'weekly' || hours.kind === 'any') &&
      placement === 'any' &&
      opensAt > 0 &&
      dayOf(opensAt) > dayOf(0)
    );
  }
  if (!trip.visits.some(isClosed)) return trip;

  const later = trip.visits.filter(
    (stop, index) => isClosed(stop, index) || stop.placement === 'last'
  );
  const today = trip.visits.filter((stop) => !later.includes(stop));
  const moved = withRoomForLoads(
    { ...trip, visits: [...today, ...later] },
    table
  );
  if (moved.failure) return trip;
  const [before, after] = [trip, moved.trip].map((ordered) => {
    const legs = createLegTimer(ordered, table)(nodesToEnd(ordered));
    const isPutOff = ({ node, eta }: TimedLeg): boolean =>
      today.includes(ordered.visits[node - 1]) && dayOf(eta) > dayOf(0);
    return {
      putOff: legs.filter(isPutOff).length,
      late: sumOf(legs, ({ late }) => late),
      km: sumOf(legs, ({ km }) => km),
    };
  });
  const isBetter =
    before.putOff > 0 &&
    after.putOff === 0 &&
    after.late <= before.late &&
    Number.isFinite(after.km);
  return isBetter ? moved.trip : trip;
}
