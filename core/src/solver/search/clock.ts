import { STATE_ETA } from '../../schedule';
import { DAY } from '../../time';
import { NEVER, type Site, type Span } from '../evaluation/site';
import type { Tour } from '../evaluation/tour';
import { openingsOf } from '../problem/nodes';
import type { Routes } from '../problem/types';
import type { Steps } from '../steps';
import { TUNING } from '../tuning';
import type { Context } from './context';

/** A moment of a route on both clocks. */
interface Mark {
  real: number;
  fixed: number;
}

/**
 * Gives every site the openings that the moves work with, as these routes suggest. The tour must be
 * loaded afterwards.
 */
export function* alignOpenings(
  context: Context,
  tour: Tour,
  routes: Routes
): Steps {
  if (!tour.isTimed) return;
  const marks = routes.map((route, vehicle) =>
    markRoute(context, vehicle, route)
  );
  const finish =
    Math.max(...marks.map((own) => own[own.length - 1].real)) || Infinity;
  const vehicleOf: number[] = [];
  routes.forEach((route, vehicle) =>
    route.forEach((node) => (vehicleOf[node] = vehicle))
  );
  tour.routes.forEach(({ end }, vehicle) =>
    alignSite(end, marks[vehicle], finish)
  );
  for (const site of tour.visits) {
    if (!site.isTimed) continue;
    alignSite(site, marks[vehicleOf[site.members[0]] ?? 0], finish);
    tour.work += 4000;
    yield;
  }
}

export function takesDays(context: Context): boolean {
  return context.best.routes.some((route, vehicle) =>
    markRoute(context, vehicle, route).some(({ real }) => real > DAY)
  );
}

/**
 * Rush hours and rests make the true clock drift from the fixed times, by much the same on any good
 * route, so each opening moves by that drift. Openings after the finish are left out.
 */
function alignSite(site: Site, marks: Mark[], finish: number): void {
  const { service, trueSpans } = site;
  const shift = (leave: number): number =>
    Math.abs(leave) < NEVER
      ? Math.round(toFixed(marks, leave - service) + service) | 0
      : leave;
  const met = trueSpans.filter(
    (span, at) => at === 0 || span.open - service <= finish
  );
  const spans = met.map((span, at): Span => {
    const open = shift(span.open);
    const close = shift(span.close);
    const pause = Math.max(0, (trueSpans[at + 1]?.open ?? -NEVER) - span.close);
    // A close guides the moves like a deadline, which they may overstay for a while at a price.
    const reopens = shift(span.close + pause);
    return {
      open,
      close,
      until: close + Math.min(TUNING.overstay, (reopens - close) >> 1),
      pause,
    };
  });
  site.span = spans[0];
  site.spans = spans.length > 1 ? spans : null;
}

function markRoute(
  { problem, meters }: Context,
  vehicle: number,
  route: readonly number[]
): Mark[] {
  const { pace = 1, reload = 0 } = problem.vehicles[vehicle];
  const { timetable, placesOf, drive } = meters[vehicle];
  const places = route.length > 0 ? placesOf(route) : [];
  const state = new Float64Array(timetable.stateSize);
  const marks = [{ real: 0, fixed: 0 }];
  timetable.start(state);
  for (let leg = 1; leg < places.length; leg++) {
    const from = places[leg - 1];
    const to = places[leg];
    timetable.advance(state, from, to);
    const real = state[STATE_ETA];
    const last = marks[leg - 1];
    const service =
      leg > 1 ? (problem.visits[(from >> 1) - 1]?.service ?? reload) : 0;
    const hasWaited = openingsOf(problem, to >> 1).some(
      ({ open }) => open === real
    );
    marks.push({
      real,
      fixed:
        last.fixed +
        (hasWaited
          ? real - last.real
          : service + Math.round(pace * drive(from, to))),
    });
  }
  return marks;
}

function toFixed(marks: Mark[], real: number): number {
  let low = 0;
  let high = marks.length - 1;
  if (high < 1 || real <= 0) return real;
  if (real >= marks[high].real)
    return real + marks[high].fixed - marks[high].real;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (marks[middle].real <= real) low = middle;
    else high = middle;
  }
  const share = (real - marks[low].real) / (marks[high].real - marks[low].real);
  return marks[low].fixed + share * (marks[high].fixed - marks[low].fixed);
}
