import { fetchLegs, type Survey, writeCell } from '../roads/requests';
import { createLegTimer, nodesInOrder, type TimedLeg } from '../schedule/legs';
import { rulesOf } from '../schedule/timetable';
import type { Trip } from '../schedule/trip';
import {
  clockOf,
  dateOf,
  instantAt,
  localInstant,
  shiftDate,
  zoneAt,
} from '../zones';

/** Routes legs into the table, at its own hour of the week so that its hourly factors apply. */
async function routeCells(
  { link, table }: Survey,
  legs: readonly TimedLeg[]
): Promise<void> {
  const { points, departAt } = table;
  const zone = zoneAt(points[0]);
  const weekLater = localInstant(
    instantAt(shiftDate(dateOf(departAt), 7), clockOf(departAt), zone),
    zone
  );
  const requests = legs.map(({ cell, outlivesLiveTraffic }) => ({
    from: points[Math.floor(cell / points.length)],
    to: points[cell % points.length],
    departAt: outlivesLiveTraffic ? weekLater : departAt,
  }));
  await fetchLegs(link, table.vehicle, requests, ({ minutes, km }, index) => {
    writeCell(table, legs[index].cell, minutes, km);
    if (legs[index].outlivesLiveTraffic)
      table.typicalCells.push(legs[index].cell);
  });
}

/** Routes the trip's estimated legs until none is left, and tells whether there were any. */
export async function routeEstimates(
  trip: Trip,
  survey: Survey
): Promise<boolean> {
  const rules = rulesOf(trip, survey.table);
  for (let routed = false; ; routed = true) {
    // Corrected legs move later ones, perhaps past the hours that live traffic holds for.
    const legs = createLegTimer(
      trip,
      survey.table,
      rules
    )(nodesInOrder(trip)).filter((leg) => leg.estimated);
    if (legs.length === 0) return routed;
    await routeCells(survey, legs);
  }
}
