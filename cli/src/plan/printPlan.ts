import {
  describeConditions,
  describeRoadGap,
  formatDistance,
  formatDuration,
  formatEta,
  formatWindow,
  type Stop,
} from '@route-optimizer/core/planning';
import type { PlannedOrders } from './planOrders';

/** Text from a file must not move the terminal's cursor. */
export function printable(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ');
}

function rounded(value: number): number {
  return Number(value.toFixed(3));
}

export function asJson({
  plan: { route, visits },
  roadGaps,
  closedRoads,
}: PlannedOrders): string {
  const summary = {
    totalKm: rounded(route.totalKm),
    driveMin: rounded(route.driveMin),
    serviceMin: route.serviceMin,
    finishAt: route.finishAt,
    stops: visits.map(({ id, externalId, address, eta, late }) => ({
      externalId,
      address,
      eta,
      late,
      roadGapM: roadGaps.get(id),
      roadClosed: closedRoads.has(id) || undefined,
    })),
  };
  return JSON.stringify(summary, null, 2);
}

function remarkOn({ late, lateMin, waitMin }: Stop): string {
  if (late) return `${formatDuration(lateMin)} late`;
  return waitMin > 0 ? `waits ${formatDuration(waitMin)}` : '';
}

export function asTable({
  plan: { route, visits },
  roadGaps,
  closedRoads,
}: PlannedOrders): string {
  const time = (instant: string | null): string =>
    instant ? formatEta(instant, route.date) : '';
  function addressOf({ id, address }: Stop): string {
    const metres = roadGaps.get(id);
    const notes = [
      metres && describeRoadGap(metres, 'km'),
      closedRoads.get(id),
    ].filter(Boolean);
    return notes.length > 0 ? `${address} (${notes.join('; ')})` : address;
  }
  const rows = [
    ['#', 'ETA', 'Window', 'Timing', 'ID', 'Address'],
    ...visits.map((stop) =>
      [
        String(stop.sequence),
        time(stop.eta),
        formatWindow(stop) ?? '',
        remarkOn(stop),
        stop.externalId,
        addressOf(stop),
      ].map(printable)
    ),
  ];
  const widths = rows[0].map((_, column) =>
    Math.max(...rows.map((row) => row[column].length))
  );
  const lateCount = visits.filter((stop) => stop.late).length;
  return [
    ...rows.map((row) =>
      row
        .map((cell, column) => cell.padEnd(widths[column]))
        .join('  ')
        .trimEnd()
    ),
    '',
    `${formatDistance(route.totalKm, 'km')}, ${formatDuration(route.driveMin)} of driving and ${formatDuration(route.serviceMin)} of service`,
    `Finish at ${time(route.finishAt)}, with ${lateCount === 0 ? 'no stop' : `${lateCount} of ${visits.length}`} late`,
    ...(route.report ? describeConditions(route.report) : []),
  ].join('\n');
}
