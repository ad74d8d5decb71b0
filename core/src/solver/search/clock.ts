import { NEVER } from '../evaluation/site';
import type { Tour } from '../evaluation/tour';
import { openingsOf } from '../problem/nodes';
import { STATE_ETA } from '../problem/types';
import { T } from '../tuning';
import type { Context } from './context';

/** A moment of the best route on both clocks. */
interface Mark {
  real: number;
  fixed: number;
}

/**
 * Moves every opening to where the moves' fixed times meet it. Rush hours and rests make the true
 * clock drift from them, by much the same on any good route. The tour must be loaded afterwards.
 */
export function alignOpenings(context: Context, tour: Tour): void {
  if (!tour.isTimed) return;
  const routes = context.best?.routes ?? [];
  const marks = routes.map((route, vehicle) => markRoute(context, vehicle, route));
  const vehicleOf: number[] = [];
  routes.forEach((route, vehicle) => route.forEach((node) => (vehicleOf[node] = vehicle)));
  const sites = tour.routes.map((route) => route.end).concat(tour.visits);
  sites.forEach((site, index) => {
    if (!site.isTimed) return;
    const { service, trueSpans } = site;
    const own = marks[site.size > 0 ? vehicleOf[site.members[0]] : index] ?? [];
    const shift = (leave: number): number =>
      Math.abs(leave) < NEVER ? Math.round(toFixed(own, leave - service) + service) | 0 : leave;
    const spans = trueSpans.map((span, at) => {
      const close = shift(span.close);
      const reopens = at + 1 < trueSpans.length ? shift(trueSpans[at + 1].open) : NEVER;
      return {
        open: shift(span.open),
        close,
        until: reopens < NEVER ? (close + T.tolerance * Math.max(0, reopens - close)) | 0 : NEVER,
      };
    });
    site.span = spans[0];
    site.spans = spans.length > 1 ? spans : null;
    tour.work += 2000 * spans.length;
  });
}

function markRoute({ problem, meters }: Context, index: number, route: number[]): Mark[] {
  const { timetable, pace = 1, reload = 0 } = problem.vehicles[index];
  if (!timetable) return [];
  const { placesOf, drive } = meters[index];
  const places = placesOf(route);
  const state = new Float64Array(timetable.stateSize);
  const marks = [{ real: 0, fixed: 0 }];
  timetable.start(state);
  for (let leg = 1; leg < places.length; leg++) {
    const from = places[leg - 1];
    const to = places[leg];
    timetable.advance(state, from, to);
    const real = state[STATE_ETA];
    const last = marks[leg - 1];
    const service = leg > 1 ? (problem.visits[(from >> 1) - 1]?.service ?? reload) : 0;
    const hasWaited = openingsOf(problem, to >> 1).some(({ open }) => open === real);
    marks.push({ real, fixed: last.fixed + (hasWaited ? real - last.real : service + pace * drive(from, to)) });
  }
  return marks;
}

function toFixed(marks: Mark[], real: number): number {
  let low = 0;
  let high = marks.length - 1;
  if (high < 1 || real <= 0) return real;
  if (real >= marks[high].real) return real + marks[high].fixed - marks[high].real;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (marks[middle].real <= real) low = middle;
    else high = middle;
  }
  const share = (real - marks[low].real) / (marks[high].real - marks[low].real);
  return marks[low].fixed + share * (marks[high].fixed - marks[low].fixed);
}
