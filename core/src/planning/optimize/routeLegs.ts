import { routeCells, type Survey } from '../roads/requests';
import { createLegTimer, nodesInOrder } from '../schedule/legs';
import { rulesOf } from '../schedule/timetable';
import type { Trip } from '../schedule/trip';

/** Routes the trip's estimated legs until none is left. */
export async function routeEstimates(
  trip: Trip,
  survey: Survey
): Promise<void> {
  if (!survey.table.wide && survey.table.conditions.traffic !== 'live') return;
  const rules = rulesOf(trip, survey.table);
  for (;;) {
    // Corrected legs move later ones, perhaps past the hours that live traffic holds for.
    const legs = createLegTimer(
      trip,
      survey.table,
      rules
    )(nodesInOrder(trip)).filter((leg) => leg.estimated);
    if (legs.length === 0) return;
    await routeCells(survey, legs);
  }
}
