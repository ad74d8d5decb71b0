import type { LegsRequest, RoutedLeg } from '../generated';
import {
  FULLY_URBAN,
  MAX_WALK_METRES,
  type EngineChoice,
  type Hop,
  type Job,
  type RoadPath,
} from './roadEngine';
import {
  factorFor,
  typicalFactors,
  type TrafficProfile,
} from './traffic/typicalTraffic';

const NO_ROAD: RoutedLeg = {
  minutes: null,
  km: null,
  line: null,
  seconds: null,
  urban: null,
  steps: [],
};

function legOf(hop: Hop, path: RoadPath, profile: TrafficProfile): RoutedLeg {
  const { seconds, metres, line, steps, bans = [] } = path;
  const urban = Math.round(path.urban);
  const factors = typicalFactors(profile, hop.from, hop.departMs);
  const minutes = (seconds / 60) * factorFor(factors, urban / FULLY_URBAN);
  return {
    minutes,
    km: metres / 1000,
    line,
    seconds,
    urban,
    steps,
    ...(bans.length > 0 && { bans }),
  };
}

export async function answerLegs(
  legs: LegsRequest['legs'],
  jobAt: (departMs: number) => Job,
  { engineFor, profile }: { engineFor: EngineChoice; profile: TrafficProfile }
): Promise<RoutedLeg[]> {
  const hops = legs.map(({ departAt, takesSeconds = 0, ...ends }): Hop => ({
    ...ends,
    departMs: Date.parse(departAt),
    arriveMs: Date.parse(departAt) + 1000 * takesSeconds,
  }));
  const byReports = new Map<Job['reports'], { job: Job; group: Hop[] }>();
  for (const hop of hops) {
    const job = jobAt(hop.departMs);
    const entry = byReports.get(job.reports) ?? { job, group: [] };
    entry.group.push(hop);
    byReports.set(job.reports, entry);
  }

  const answers = new Map<Hop, RoutedLeg>();
  for (const { job, group } of byReports.values()) {
    const engine = await engineFor(job.vehicle, job.reports);
    const kerbs = await engine.locate(
      group.flatMap(({ from, to }) => [from, to]),
      job
    );
    const routable = group.filter((_, at) =>
      kerbs
        .slice(2 * at, 2 * at + 2)
        .every(({ metres }) => metres <= MAX_WALK_METRES)
    );
    const paths = await engine.paths(routable, job);
    routable.forEach((hop, at) => {
      if (paths[at]) answers.set(hop, legOf(hop, paths[at], profile));
    });
  }
  return hops.map((hop) => answers.get(hop) ?? NO_ROAD);
}
