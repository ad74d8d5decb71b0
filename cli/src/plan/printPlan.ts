import {
  hasLoad,
  lateVisits,
  routeTotalsOf,
  type TimedPlan,
  type VehicleProfile,
} from '@route-optimizer/core/model';
import { MINUTE } from '@route-optimizer/core/time';
import {
  describeConditions,
  describeLoads,
  formatDistance,
  formatDuration,
  itineraryOf,
  type ItineraryRow,
  METRIC,
  type StopBadge,
  type StopRow,
} from '@route-optimizer/core/wording';
import type { PlannedRoute } from './planOrders';

/** Text from a file must not move the terminal's cursor. */
export function printable(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ');
}

function rounded(value: number): number {
  return Number(value.toFixed(3));
}

function carriesLoads(
  { schedule }: TimedPlan,
  { capacity }: VehicleProfile
): boolean {
  return (
    hasLoad(schedule.peakLoad) ||
    Object.values(capacity).some((most) => most !== null)
  );
}

function summaryOf({ plan, vehicle }: PlannedRoute): object {
  if (!plan)
    return {
      totalKm: 0,
      driveMin: 0,
      serviceMin: 0,
      finishAt: null,
      stops: [],
    };
  const { km, drive, service, finishAt } = routeTotalsOf(plan);
  const { roadGaps, closedRoads } = plan.schedule;
  return {
    totalKm: rounded(km),
    driveMin: rounded(drive / MINUTE),
    serviceMin: service / MINUTE,
    finishAt,
    stops: itineraryOf(plan, METRIC).stops.map(
      ({ id, stop, call, isLate }) => ({
        externalId: stop.externalId,
        address: stop.address,
        eta: call?.eta,
        late: isLate,
        atRisk: call?.isAtRisk || undefined,
        roadGapM: roadGaps.find(({ stopId }) => stopId === id)?.metres,
        roadClosed:
          closedRoads.some(({ stopId }) => stopId === id) || undefined,
        ...(carriesLoads(plan, vehicle) && {
          aboardKg: call?.aboard.weightKg,
          trip: call?.trip,
        }),
      })
    ),
  };
}

export function asJson(routes: readonly PlannedRoute[]): string {
  const summaries = routes.map(summaryOf);
  return JSON.stringify(
    routes.length === 1 ? summaries[0] : { routes: summaries },
    null,
    2
  );
}

function tableOf(plan: TimedPlan): string {
  const { stops, finish } = itineraryOf(plan, METRIC);
  function cellsOf({ number, time, hours, badges, stop }: StopRow): string[] {
    const about = (...topics: StopBadge['topic'][]): string =>
      badges
        .filter(({ topic }) => topics.includes(topic))
        .map(({ label }) => label)
        .join('; ');
    const notes = about('road', 'request');
    return [
      String(number),
      time.text,
      hours ?? '',
      about('timing', 'wait'),
      stop.externalId,
      notes ? `${stop.address} (${notes})` : stop.address,
    ].map(printable);
  }
  const rows = [
    ['#', 'ETA', 'Window', 'Timing', 'ID', 'Address'],
    ...stops.map(cellsOf),
  ];
  const widths = rows[0].map((_, column) =>
    Math.max(...rows.map((row) => row[column].length))
  );
  const lines = rows.map((row) =>
    row
      .map((cell, column) => cell.padEnd(widths[column]))
      .join('  ')
      .trimEnd()
  );
  const onTheWayTo = ({ interludes }: ItineraryRow): string[] =>
    interludes.map(({ text }) => ' '.repeat(widths[0] + 2) + printable(text));
  const { km, drive, service } = routeTotalsOf(plan);
  const lateCount = lateVisits(plan).length;
  return [
    lines[0],
    ...stops.flatMap((row, index) => [...onTheWayTo(row), lines[index + 1]]),
    ...onTheWayTo(finish),
    '',
    `${formatDistance(km, 'km')}, ${formatDuration(drive)} of driving and ${formatDuration(service)} of service`,
    `Finish at ${finish.time.text}, with ${lateCount === 0 ? 'no stop' : `${lateCount} of ${stops.length}`} late`,
    ...describeLoads(plan.schedule, 'km'),
    ...describeConditions(plan.schedule),
  ].join('\n');
}

export function asTable(routes: readonly PlannedRoute[]): string {
  return routes
    .map(({ plan, vehicle }, index) => {
      const table = plan ? tableOf(plan) : 'Not needed';
      return routes.length === 1
        ? table
        : `Vehicle ${index + 1}: ${printable(vehicle.name)}\n${table}`;
    })
    .join('\n\n');
}
