import polyline from '@mapbox/polyline';
import type { Door, Point, Step } from '../../generated';
import { PointMemory } from '../PointMemory';
import {
  cellOf,
  emptyTable,
  FULLY_URBAN,
  type Job,
  type RoadEngine,
  type RoadPath,
} from '../roadEngine';
import {
  CENTRE_METRES,
  DOORSTEP_METRES,
  mayTurnOnSpot,
  pullAwaySeconds,
  turnOnSpotSeconds,
  urbanShareAtSpeed,
  walkSeconds,
  wantsDoorSide,
  type ResolvedVehicle,
} from '../rules';
import { vehicleKey } from '../vehicles';
import type { Drive, RemoteKerb, RemoteRouter, Stand } from './remoteRouter';

/** A direction to drive in, and the turn on the spot between it and an approach. */
interface Manoeuvre {
  approach: number;
  stand: Stand;
  turnSeconds: number;
}

interface Stop extends RemoteKerb {
  door: Point;
  manoeuvres: Manoeuvre[];
  walkSeconds: number;
}

interface Trip {
  from: Stop;
  to: Stop;
  leaving: Manoeuvre;
  arriving: Manoeuvre;
}

type Path = Omit<RoadPath, 'urban'>;

const STANDING: Drive = { seconds: 0, metres: 0 };

function stopOf(
  { lat, lon }: Door,
  kerb: RemoteKerb,
  vehicle: ResolvedVehicle
): Stop {
  // A road of unknown class gets the rules of a main road.
  const road = { roadClass: kerb.roadClass ?? 'primary' };
  const hasOneSide =
    kerb.metres >= CENTRE_METRES && wantsDoorSide(road, vehicle);
  const manoeuvres = kerb.stands
    .slice(0, hasOneSide ? 1 : 2)
    .flatMap((own, approach) =>
      kerb.stands
        .filter((stand) => stand === own || mayTurnOnSpot(road, vehicle))
        .map((stand) => ({
          approach,
          stand,
          turnSeconds: stand === own ? 0 : turnOnSpotSeconds(vehicle),
        }))
    );
  return {
    ...kerb,
    door: { lat, lon },
    manoeuvres,
    walkSeconds: walkSeconds(Math.max(0, kerb.metres - DOORSTEP_METRES)),
  };
}

function isSame(a: Stand, b: Stand): boolean {
  return a.lat === b.lat && a.lon === b.lon && a.heading === b.heading;
}

/** Where both stand in one place, a router would turn the vehicle round for nothing. */
function tripsBetween(from: Stop, to: Stop): Trip[] {
  const sharePlace = to.stands.some((stand) => isSame(stand, from.stands[0]));
  return from.manoeuvres.flatMap((leaving) =>
    to.manoeuvres
      .filter(({ stand }) => !sharePlace || isSame(stand, leaving.stand))
      .map((arriving) => ({ from, to, leaving, arriving }))
  );
}

function moves({ leaving, arriving }: Trip): boolean {
  return !isSame(leaving.stand, arriving.stand);
}

function doorToDoor(
  trip: Trip,
  drive: Drive,
  vehicle: ResolvedVehicle
): Drive & { urban: number } {
  const { from, to, leaving, arriving } = trip;
  const walking = isSame(from.door, to.door)
    ? 0
    : from.walkSeconds + to.walkSeconds;
  const driving = moves(trip) ? drive.seconds + pullAwaySeconds(vehicle) : 0;
  const kmh = driving && (3.6 * drive.metres) / driving;
  return {
    seconds: leaving.turnSeconds + driving + arriving.turnSeconds + walking,
    metres: drive.metres,
    urban: Math.round(FULLY_URBAN * urbanShareAtSpeed(kmh, vehicle)),
  };
}

function standingStill({ lat, lon }: Point): Path {
  const step = { street: '', metres: 0, lat, lon };
  return {
    ...STANDING,
    line: polyline.encode(
      [
        [lat, lon],
        [lat, lon],
      ],
      6
    ),
    steps: [
      { ...step, turn: 'depart' },
      { ...step, turn: 'arrive' },
    ],
  };
}

/** The router's steps, with the turns on the spot and the walk that it does not know of. */
function stepsOf(
  { to, leaving, arriving }: Trip,
  [depart, ...rest]: Step[]
): Step[] {
  const arrive = rest.pop() ?? depart;
  const steps: Step[] =
    leaving.turnSeconds > 0
      ? [
          { ...depart, metres: 0 },
          { ...depart, turn: 'u-turn' },
        ]
      : [{ ...depart }];
  for (const step of rest) {
    const last = steps[steps.length - 1];
    if (step.turn === 'straight' && step.street === last.street)
      last.metres += step.metres;
    else steps.push({ ...step });
  }
  if (arriving.turnSeconds > 0) steps.push({ ...arrive, turn: 'u-turn' });
  if (to.walkSeconds === 0) return [...steps, arrive];
  return [
    ...steps,
    { ...arrive, turn: 'walk', street: '', metres: Math.round(to.metres) },
    { ...arrive, ...to.door },
  ];
}

/** Adds approaches, turns on the spot and the way to the door to what another router answers. */
export function createRemoteEngine(router: RemoteRouter): RoadEngine {
  const known = new PointMemory<Stop>();

  function locate(doors: Door[], job: Job): Promise<Stop[]> {
    return known.recall(vehicleKey(job.vehicle), doors, async (unknown) =>
      (await router.locate(unknown, job)).map((kerb, at) =>
        stopOf(unknown[at], kerb, job.vehicle)
      )
    );
  }

  return {
    locate,
    async table(sources, targets, job) {
      const [starts, ends] = [
        await locate(sources, job),
        await locate(targets, job),
      ];
      const [rows, columns] = [starts, ends].map((stops) => {
        const stands = new Set(
          stops.flatMap(({ manoeuvres }) =>
            manoeuvres.map(({ stand }) => stand)
          )
        );
        return new Map([...stands].map((stand, at) => [stand, at]));
      });
      const drives = await router.table(
        [...rows.keys()],
        [...columns.keys()],
        job
      );
      const table = emptyTable(starts.length, ends.length);
      starts.forEach((from, source) =>
        ends.forEach((to, target) => {
          for (const trip of tripsBetween(from, to)) {
            const { leaving, arriving } = trip;
            const drive = moves(trip)
              ? drives[rows.get(leaving.stand)!][columns.get(arriving.stand)!]
              : STANDING;
            const found = drive && doorToDoor(trip, drive, job.vehicle);
            const cell = cellOf(
              source,
              target,
              ends.length,
              leaving.approach,
              arriving.approach
            );
            if (!found || found.seconds >= table.seconds[cell]) continue;
            table.seconds[cell] = found.seconds;
            table.metres[cell] = found.metres;
            table.urban[cell] = found.urban;
          }
        })
      );
      return table;
    },
    async paths(hops, job) {
      const stops = await locate(
        hops.flatMap(({ from, to }) => [from, to]),
        job
      );
      const choices = hops.map(({ fromApproach, toApproach }, at) =>
        tripsBetween(stops[2 * at], stops[2 * at + 1]).filter(
          ({ leaving, arriving }) =>
            leaving.approach === (fromApproach ?? leaving.approach) &&
            arriving.approach === (toApproach ?? arriving.approach)
        )
      );
      const driven = choices.flat().filter(moves);
      const found = await router.paths(
        driven.map(({ leaving, arriving }) => [leaving.stand, arriving.stand]),
        job
      );
      const pathOf = new Map(driven.map((trip, at) => [trip, found[at]]));
      return choices.map((trips) => {
        const paths = trips.flatMap((trip) => {
          const path = moves(trip)
            ? pathOf.get(trip)
            : standingStill(trip.leaving.stand);
          return path
            ? {
                ...doorToDoor(trip, path, job.vehicle),
                line: path.line,
                steps: stepsOf(trip, path.steps),
              }
            : [];
        });
        return paths.sort((a, b) => a.seconds - b.seconds)[0] ?? null;
      });
    },
    close: async () => known.clear(),
  };
}
