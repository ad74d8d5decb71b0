import {
  chunks,
  FULLY_URBAN,
  type RoutedTrip,
  type TrafficProfile,
} from '@route-optimizer/backend/roads';
import type { ResolvedLimits } from '@route-optimizer/core/model';
import { clockOf, dateOf, weekdayOf } from '@route-optimizer/core/time';
import type { PlanningPorts } from '@route-optimizer/core/travel';
import type { Trip } from './readTrips';

/** Few enough for a remote router to answer in time. */
const LEGS_PER_CALL = 100;
/** A driver who went this many times as far as the road, and a kilometre more, had other errands. */
const LONGEST_DETOUR = 2;

/** The profile that the server uses now, read off a week that begins at midnight on a Sunday. */
export async function currentProfile(
  vehicle: ResolvedLimits,
  server: PlanningPorts
): Promise<TrafficProfile> {
  const greenwich = { lat: 51.48, lon: 0 };
  const { trafficByHour } = await server.getMatrix({
    coordinates: [greenwich],
    sources: [0],
    targets: [0],
    approaches: true,
    vehicle,
    departAt: '2023-01-01T00:00:00Z',
  });
  const [urban, rural] = [trafficByHour.urban, trafficByHour.rural].map(
    (factors) =>
      chunks(
        Array.from(
          { length: 7 * 24 },
          (_, hour) => factors[hour % factors.length]
        ),
        24
      )
  );
  return { urban, rural };
}

/** Leaves out the trips that say nothing of the traffic, telling `skip` why. */
export async function routeTrips(
  trips: Trip[],
  vehicle: ResolvedLimits,
  server: PlanningPorts,
  skip: (row: number, reason: string) => void
): Promise<RoutedTrip[]> {
  const routed: RoutedTrip[] = [];
  for (const batch of chunks(trips, LEGS_PER_CALL)) {
    const legs = await server.getLegs({
      vehicle,
      legs: batch.map(({ from, to, departAt }) => ({ from, to, departAt })),
    });
    batch.forEach(({ row, departAt, ...real }, at) => {
      const { seconds, km, urban } = legs[at];
      if (seconds === null || km === null || urban === null)
        skip(row, 'no road of the server’s region joins its ends');
      else if (km === 0) skip(row, 'it ends where it began');
      else if (real.km && real.km > LONGEST_DETOUR * km + 1)
        skip(
          row,
          `it went ${real.km} km where the road is ${km.toFixed(1)} km`
        );
      else
        routed.push({
          weekday: weekdayOf(dateOf(departAt)) % 7,
          hour: parseInt(clockOf(departAt), 10),
          urbanShare: urban / FULLY_URBAN,
          emptyRoadMinutes: seconds / 60,
          realMinutes: real.minutes,
        });
    });
  }
  return routed;
}
