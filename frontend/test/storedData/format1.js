// What the app must read back of the contents that a release with database format 1 wrote.
/* global expect */

function pick(record, fields) {
  return Object.fromEntries(
    fields.split(' ').map((field) => [field, record[field]])
  );
}

const seconds = (minutes) => expect.closeTo(minutes * 60, 3);
const legOf = (leg) =>
  leg && { ...pick(leg, 'km estimated rests'), drive: seconds(leg.driveMin) };

function stopOf(stop) {
  const { windowStart: start, windowEnd: end, geocodeStatus: status } = stop;
  return {
    ...pick(
      stop,
      'id routeId kind address label externalId priority placement serviceMin tags note'
    ),
    hours:
      start || end
        ? { kind: 'once', date: stop.windowDate, windows: [{ start, end }] }
        : { kind: 'any' },
    location:
      status === 'ok' ? { status, point: pick(stop, 'lat lon') } : { status },
  };
}

function rowOf(stop) {
  return {
    ...pick(stop, 'id status arrivedAt completedAt onTime failReason'),
    ...(stop.sequence && { number: stop.sequence }),
    isLate: stop.late,
    leg: legOf(stop.leg),
    call:
      stop.status === 'pending' && stop.eta
        ? { eta: stop.eta, wait: seconds(stop.waitMin) }
        : null,
  };
}

function routeOf({
  plan: { route, start, visits, end },
  table,
  proofs,
  lines,
  ...unchanged
}) {
  return {
    ...unchanged,
    plan: {
      route: pick(
        route,
        'id name date departTime goal vehicleProfileId returnToStart enteredIds optimizedAt createdAt updatedAt'
      ),
      start: stopOf(start),
      visits: visits.map(stopOf),
      end: stopOf(end),
    },
    rows: visits.map(rowOf),
    tally: {
      ...unchanged.tally,
      ...pick(route, 'status departAt startedAt completedAt'),
      km: route.totalKm,
      drive: seconds(route.driveMin),
    },
    totals: {
      km: expect.closeTo(route.totalKm, 6),
      drive: seconds(route.driveMin),
      finishAt: route.finishAt,
    },
    lines: lines.filter(Boolean),
    table: table && pick(table, 'points departAt'),
    proofs: proofs.map(({ lat, lon, ...proof }) => ({
      ...proof,
      attempt: 1,
      position: { lat, lon },
    })),
  };
}

export function expectedOfFormat1({ routes, ...unchanged }) {
  const entries = Object.entries(routes).map(([name, route]) => [
    name,
    routeOf(route),
  ]);
  return { ...unchanged, routes: Object.fromEntries(entries) };
}
