import type { Context } from '../context';
import { STATE_ETA } from '../problem';
import { sitesOf } from '../tour/draft';
import { load } from '../tour/tour';
import { createReplay } from './replay';

/** A moment of the best route on both clocks. */
interface Mark {
  real: number;
  fixed: number;
}

/**
 * Gives a function that moves every window to where the fixed times meet it. Rush hours and rests
 * make the true clock drift from them, by much the same on any good route.
 */
export function createAligner(context: Context): () => void {
  const { tour, problem, timetable } = context;
  const windows = tour.sites.map(({ open, close }) => ({ open, close }));

  function markBestRoute(): Mark[] {
    load(tour, sitesOf(tour, context.best.order));
    const { states } = createReplay(tour, timetable, problem.waitWeight);
    const marks = [{ real: tour.start.leave, fixed: tour.start.leave }];
    for (let site = tour.start; site !== tour.end; site = site.next) {
      const { id, members, size, service } = site.next;
      const last = marks[marks.length - 1];
      const real = states[id][STATE_ETA] + problem.service[members[size - 1]];
      const hasWaited = real <= windows[id].open;
      marks.push({
        real,
        fixed:
          last.fixed + (hasWaited ? real - last.real : site.drive + service),
      });
    }
    return marks;
  }

  return function align(): void {
    const marks = markBestRoute();
    for (const site of tour.sites) {
      site.open = toFixed(marks, windows[site.id].open);
      site.close = toFixed(marks, windows[site.id].close);
    }
    tour.work += 1000 * marks.length;
  };
}

function toFixed(marks: Mark[], real: number): number {
  let low = 0;
  let high = marks.length - 1;
  if (real <= marks[low].real) return real;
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
