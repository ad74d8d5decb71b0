import type * as Plain from './ports';
import {
  cellOf,
  emptyTable,
  FULLY_URBAN,
  reportedKmh,
  type Job,
  type RoadEngine,
  type RoadPath,
} from './roadEngine';
import { shiftOf } from './shift';
import type { Point } from '../generated';

const URBAN = 128;

/** Gives an engine that knows no direction at a stop approach 0 alone. */
export function oneApproach(engine: Plain.RoadEngine): RoadEngine {
  const known = new WeakMap<object, Plain.RoadReport[]>();
  function plain(job: Job, place: Point, departMs = job.departMs): Plain.Job {
    const reports =
      known.get(job.reports) ??
      job.reports.map((report) => ({
        ...report,
        speedKmh: reportedKmh(report, URBAN / FULLY_URBAN),
      }));
    known.set(job.reports, reports);
    return { ...job, reports, shift: shiftOf(place, departMs) };
  }
  const { closures } = engine;
  return {
    locate: (doors, job) => engine.locate(doors, plain(job, doors[0])),
    closures:
      closures &&
      ((doors, within, job) => closures(doors, within, plain(job, doors[0]))),
    async table(sources, targets, job) {
      const found = await engine.table(
        sources,
        targets,
        plain(job, sources[0])
      );
      const { length } = targets;
      const table = emptyTable(sources.length, length);
      table.urban.fill(URBAN);
      found.seconds.forEach((seconds, at) => {
        const cell = cellOf(Math.floor(at / length), at % length, length);
        table.seconds[cell] = seconds;
        table.metres[cell] = found.metres[at];
      });
      return table;
    },
    async paths(hops, job) {
      const jobs = hops.map((hop) => plain(job, hop.from, hop.departMs));
      const paths: (RoadPath | null)[] = [];
      for (const from of new Set(jobs.map(({ shift }) => shift.from))) {
        const group = [...hops.keys()].filter(
          (at) => jobs[at].shift.from === from
        );
        const found = await engine.paths(
          group.map((at) => [hops[at].from, hops[at].to]),
          jobs[group[0]]
        );
        found.forEach((path, at) => {
          paths[group[at]] = path && { ...path, urban: URBAN, steps: [] };
        });
      }
      return paths;
    },
    close: engine.close,
  };
}
