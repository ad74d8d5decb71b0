import {
  describeConditions,
  formatDistance,
  formatDuration,
  formatEta,
  formatWindow,
  type Plan,
  type Stop,
} from '@route-optimizer/core/planning';

/** Text from a file must not move the terminal's cursor. */
export function printable(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ');
}

function rounded(value: number): number {
  return Number(value.toFixed(3));
}

export function asJson({ route, visits }: Plan): string {
  const summary = {
    totalKm: rounded(route.totalKm),
    driveMin: rounded(route.driveMin),
    serviceMin: route.serviceMin,
    finishAt: route.finishAt,
    stops: visits.map(({ externalId, address, eta, late }) => ({
      externalId,
      address,
      eta,
      late,
    })),
  };
  return JSON.stringify(summary, null, 2);
}

function remarkOn({ late, lateMin, waitMin }: Stop): string {
  if (late) return `${formatDuration(lateMin)} late`;
  return waitMin > 0 ? `waits ${formatDuration(waitMin)}` : '';
}

export function asTable({ route, visits }: Plan): string {
  const time = (instant: string | null): string =>
    instant ? formatEta(instant, route.date) : '';
  const rows = [
    ['#', 'ETA', 'Window', 'Timing', 'ID', 'Address'],
    ...visits.map((stop) =>
      [
        String(stop.sequence),
        time(stop.eta),
        formatWindow(stop) ?? '',
        remarkOn(stop),
        stop.externalId,
        stop.address,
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
