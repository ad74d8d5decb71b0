import { mean, median, sum } from 'd3-array';
import {
  DAY_NAMES,
  FACTOR_RANGE,
  factorFor,
  type TrafficProfile,
} from './typicalTraffic';

const KINDS = ['urban', 'rural'] as const;
const FOLDS = 5;
/** The starting profile counts as this many trips in each hour, so that a few trips move it little. */
const PRIOR_TRIPS = 10;
/** A trip that took longer than this times its prediction, as with lunch on the way, counts as no worse. */
const WORST_RATIO = 1.75;

export interface RoutedTrip {
  /** Of its departure by the local clock, from Sunday as 0. */
  weekday: number;
  hour: number;
  urbanShare: number;
  emptyRoadMinutes: number;
  realMinutes: number;
}

export interface Accuracy {
  /** The mean error of a trip, as a share of its real time. */
  error: number;
  /** All predicted minutes over all real ones. */
  ratio: number;
}

type Time = Pick<RoutedTrip, 'weekday' | 'hour'>;

function predict({ urban, rural }: TrafficProfile, trip: RoutedTrip): number {
  const { weekday, hour } = trip;
  const factors = { urban: urban[weekday][hour], rural: rural[weekday][hour] };
  return trip.emptyRoadMinutes * factorFor(factors, trip.urbanShare);
}

export function accuracy(
  minutes: [predicted: number, real: number][]
): Accuracy {
  return {
    error:
      mean(minutes, ([predicted, real]) => Math.abs(predicted / real - 1)) ??
      NaN,
    ratio:
      sum(minutes, ([predicted]) => predicted) /
      sum(minutes, ([, real]) => real),
  };
}

function scaled(
  profile: TrafficProfile,
  by: (kind: keyof TrafficProfile, time: Time) => number
): TrafficProfile {
  const [urban, rural] = KINDS.map((kind) =>
    profile[kind].map((day, weekday) =>
      day.map((factor, hour) => {
        const rounded =
          Math.round(1000 * factor * by(kind, { weekday, hour })) / 1000;
        return Math.min(
          FACTOR_RANGE.most,
          Math.max(FACTOR_RANGE.least, rounded)
        );
      })
    )
  );
  return { urban, rural };
}

/** Moves each kind of road in each group of hours towards the trips that were driven on it then. */
function corrected(
  profile: TrafficProfile,
  trips: RoutedTrip[],
  groupOf: (time: Time) => string
): TrafficProfile {
  const evidence = new Map<string, { weight: number; logRatio: number }>();
  for (const trip of trips) {
    const ratio = trip.realMinutes / predict(profile, trip);
    const logRatio = Math.log(
      Math.min(WORST_RATIO, Math.max(1 / WORST_RATIO, ratio))
    );
    for (const kind of KINDS) {
      const key = `${kind} ${groupOf(trip)}`;
      const weight = kind === 'urban' ? trip.urbanShare : 1 - trip.urbanShare;
      const total = evidence.get(key) ?? { weight: PRIOR_TRIPS, logRatio: 0 };
      evidence.set(key, {
        weight: total.weight + weight,
        logRatio: total.logRatio + weight * logRatio,
      });
    }
  }
  return scaled(profile, (kind, time) => {
    const total = evidence.get(`${kind} ${groupOf(time)}`);
    return total ? Math.exp(total.logRatio / total.weight) : 1;
  });
}

/** Monday to Friday are fitted together. */
function hourOfDayType({ weekday, hour }: Time): string {
  return `${weekday % 6 === 0 ? weekday : 'workday'} ${hour}`;
}

/** From coarse to fine, so that an hour without trips takes what the others have in common. */
function fit(start: TrafficProfile, trips: RoutedTrip[]): TrafficProfile {
  const overall =
    median(trips, (trip) => trip.realMinutes / predict(start, trip)) ?? 1;
  return [() => 'all', () => 'all', hourOfDayType].reduce(
    (profile, groupOf) => corrected(profile, trips, groupOf),
    scaled(start, () => overall)
  );
}

/** Fits on all trips. `after` judges each trip by a fit that held it out. */
export function calibrate(
  start: TrafficProfile,
  trips: RoutedTrip[]
): { profile: TrafficProfile; before: Accuracy; after: Accuracy } {
  const fits = Array.from({ length: FOLDS }, (_, fold) =>
    fit(
      start,
      trips.filter((_trip, at) => at % FOLDS !== fold)
    )
  );
  return {
    profile: fit(start, trips),
    before: accuracy(
      trips.map((trip) => [predict(start, trip), trip.realMinutes])
    ),
    after: accuracy(
      trips.map((trip, at) => [
        predict(fits[at % FOLDS], trip),
        trip.realMinutes,
      ])
    ),
  };
}

/** The file that `readTrafficProfile` reads, with a day on each line. */
export function profileText({ urban, rural }: TrafficProfile): string {
  function days(week: number[][], indent: string): string {
    return DAY_NAMES.map(
      (name, day) => `${indent}"${name}": [${week[day].join(', ')}]`
    ).join(',\n');
  }
  return `{\n${days(urban, '  ')},\n  "rural": {\n${days(rural, '    ')}\n  }\n}\n`;
}
