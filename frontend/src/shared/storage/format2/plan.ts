// Format 1 kept what was asked, planned and done in the same records. These shapes are frozen, so
// they name no type of core's.

interface OldLeg {
  km: number;
  driveMin: number;
  estimated: boolean;
  rests: object[];
}

export interface OldStop {
  id: string;
  address: string;
  label: string;
  externalId: string;
  tags: string[];
  lat: number | null;
  lon: number | null;
  geocodeStatus: string;
  suggestions: object[];
  roadProblem: string | null;
  windowStart: string | null;
  windowEnd: string | null;
  windowDate: string | null;
  windowEndsNextDay: boolean;
  windowDaily: boolean;
  sequence: number | null;
  leg: OldLeg | null;
  eta: string | null;
  waitMin: number;
  late: boolean;
  lateMin: number;
  status: string;
  onTime: boolean | null;
  failReason: string | null;
  arrivedAt: string | null;
  completedAt: string | null;
}

export interface OldRoute {
  status: string;
  departAt: string;
  totalKm: number;
  driveMin: number;
  finishAt: string | null;
  finalLeg: OldLeg | null;
  report: { entered: { km: number; driveMin: number } | null } | null;
  startedAt: string | null;
  completedAt: string | null;
  finishedEarly: boolean;
}

const NOTHING = { weightKg: 0, volumeM3: 0, parcels: 0 };
const KEPT_OF_STOP =
  'id routeId kind address label externalId priority placement serviceMin tags note';
const KEPT_OF_ROUTE =
  'id name date departTime goal vehicleProfileId returnToStart follows enteredIds optimizedAt createdAt updatedAt';

function kept(record: object, fields: string): object {
  const names = fields.split(' ');
  return Object.fromEntries(
    Object.entries(record).filter(([name]) => names.includes(name))
  );
}

function secondsIn(minutes: number): number {
  return Math.round(minutes * 60);
}

function legOf(leg: OldLeg | null): object | null {
  return (
    leg && {
      km: leg.km,
      drive: secondsIn(leg.driveMin),
      estimated: leg.estimated,
      rests: leg.rests,
    }
  );
}

function hoursOf(stop: OldStop): object {
  const { windowStart: start, windowEnd: end } = stop;
  if (start === null && end === null) return { kind: 'any' };
  const window = {
    start,
    end,
    endsAfterDays: end && stop.windowEndsNextDay ? 1 : 0,
  };
  return stop.windowDaily
    ? {
        kind: 'weekly',
        windows: [{ ...window, weekdays: [1, 2, 3, 4, 5, 6, 7] }],
      }
    : { kind: 'once', date: stop.windowDate, windows: [window] };
}

function locationOf({
  geocodeStatus: status,
  lat,
  lon,
  suggestions,
  roadProblem,
}: OldStop): object {
  if (status === 'ambiguous') return { status, suggestions };
  if (status !== 'ok') return { status };
  return {
    status,
    point: { lat, lon },
    ...(roadProblem && { roadProblem: { reason: roadProblem } }),
  };
}

export function newStop(stop: OldStop): object {
  return {
    ...kept(stop, KEPT_OF_STOP),
    phone: '',
    hours: hoursOf(stop),
    task: 'delivery',
    shipment: '',
    load: NOTHING,
    extras: [],
    location: locationOf(stop),
  };
}

export function newRoute(route: OldRoute): object {
  return kept(route, KEPT_OF_ROUTE);
}

export function newTally(route: OldRoute, tally: object): object {
  return {
    ...tally,
    ...kept(route, 'status departAt startedAt completedAt'),
    km: route.totalKm,
    drive: secondsIn(route.driveMin),
  };
}

function callOf({
  leg,
  eta,
  waitMin,
  lateMin,
}: Pick<OldStop, 'leg' | 'eta' | 'waitMin' | 'lateMin'>): object {
  return {
    leg: legOf(leg),
    eta,
    wait: secondsIn(waitMin),
    lateBy: secondsIn(lateMin),
    isAtRisk: false,
    aboard: NOTHING,
  };
}

export function newSchedule(
  route: OldRoute,
  visits: OldStop[],
  roadGaps: object[]
): object | null {
  if (route.status !== 'optimized' && route.status !== 'active') return null;
  const timed = visits.filter(
    ({ status, leg, eta }) => status === 'pending' && leg && eta
  );
  const finalLeg = route.finalLeg ?? {
    km: 0,
    driveMin: 0,
    estimated: false,
    rests: [],
  };
  const entered = route.report?.entered;
  return {
    traffic: 'none',
    weather: null,
    outOfReachIds: [],
    laterDepartTime: null,
    ...route.report,
    entered: entered
      ? { km: entered.km, drive: secondsIn(entered.driveMin) }
      : null,
    calls: Object.fromEntries(
      timed.map((stop) => [stop.id, { ...callOf(stop), trip: 1 }])
    ),
    finish: callOf({
      leg: {
        ...finalLeg,
        estimated: finalLeg.estimated || route.finishAt === null,
      },
      eta: route.finishAt ?? route.departAt,
      waitMin: 0,
      lateMin: 0,
    }),
    departureLoad: NOTHING,
    peakLoad: NOTHING,
    pace: 1,
    roadGaps,
    closedRoads: [],
  };
}

function attemptOf(stop: OldStop): object {
  const { id: stopId, status, arrivedAt, completedAt } = stop;
  return {
    kind: 'attempt',
    stopId,
    status,
    arrival: arrivedAt && {
      at: arrivedAt,
      isTapped: arrivedAt !== completedAt,
      servedAt: stop.eta ?? arrivedAt,
      lateBy: secondsIn(stop.lateMin),
      leg: legOf(stop.leg),
    },
    ...(status !== 'arrived' && { completedAt }),
    ...((status === 'delivered' || status === 'failed') && {
      onTime: stop.onTime,
    }),
    ...(status === 'failed' && { reason: stop.failReason }),
  };
}

export function newRecord(route: OldRoute, visits: OldStop[]): object | null {
  if (route.status !== 'active' && route.status !== 'completed') return null;
  let lastNumber = Math.max(0, ...visits.map(({ sequence }) => sequence ?? 0));
  return {
    startedAt: route.startedAt ?? route.departAt,
    numbers: Object.fromEntries(
      visits.map(({ id, sequence }) => [id, sequence ?? ++lastNumber])
    ),
    promised: null,
    leftAtDepotIds: [],
    events: visits.filter(({ status }) => status !== 'pending').map(attemptOf),
    completion: route.completedAt && {
      at: route.completedAt,
      isEarly: route.finishedEarly,
      finalLeg: legOf(route.finalLeg),
      finishAt: route.finishAt ?? route.completedAt,
    },
  };
}

export function newVehicle(vehicle: object): object {
  return {
    ...vehicle,
    widthM: null,
    lengthM: null,
    axles: null,
    axleLoadT: null,
    doorSide: null,
    hazmat: false,
    tunnelCode: null,
    avoidFerries: false,
    avoidMotorways: false,
    capacity: { weightKg: null, volumeM3: null, parcels: null },
    reloadMin: null,
    pace: { factor: 1, source: 'default', resetAt: null },
  };
}
