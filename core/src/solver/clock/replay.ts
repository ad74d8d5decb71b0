import {
  STATE_COST,
  STATE_ETA,
  STATE_LATE_STOPS,
  type Timetable,
} from '../problem';
import type { Site } from '../tour/site';
import type { Tour } from '../tour/tour';

const ADVANCE_WORK = 600;

/** Follows a tour on the true clock, and remembers the state at each site of the kept tour. */
export interface Replay {
  /** The state at each site's last stop, by id. */
  states: Float64Array[];
  /** Remembers the tour as it is from `site` on. */
  record(site: Site): void;
  /** What the changes since the last `record` cost, or Infinity once they plainly cost more than `tolerance`. */
  priceChanges(tolerance: number): number;
}

export function createReplay(
  tour: Tour,
  timetable: Timetable,
  waitWeight: number
): Replay {
  const { stateSize } = timetable;
  const { start, end } = tour;
  const states = tour.sites.map(() => new Float64Array(stateSize));
  const state = new Float64Array(stateSize);

  function hasSameDuty(kept: Float64Array): boolean {
    for (let slot = STATE_LATE_STOPS + 1; slot < stateSize; slot++)
      if (state[slot] !== kept[slot]) return false;
    return true;
  }

  function record(site: Site): void {
    state.set(states[site.id]);
    while (site !== end) {
      serve(tour, timetable, state, site, site.next);
      site = site.next;
      states[site.id].set(state);
    }
  }

  function priceChanges(tolerance: number): number {
    const { changedFrom, changedTo } = tour;
    state.set(states[changedFrom.id]);
    let inside = true;
    for (let site = changedFrom; ;) {
      serve(tour, timetable, state, site, site.next);
      site = site.next;
      if (site === changedTo) inside = false;
      const kept = states[inside ? changedTo.id : site.id];
      const change = state[STATE_COST] - kept[STATE_COST];
      const delay = state[STATE_ETA] - kept[STATE_ETA];
      if (site === end || (!inside && delay === 0 && hasSameDuty(kept)))
        return change;
      // Running behind can save no more than some waiting.
      if (delay >= 0 && change - waitWeight * delay > tolerance)
        return Infinity;
    }
  }

  timetable.start(states[start.id]);
  record(start);
  return { states, record, priceChanges };
}

/** Moves a state on from the last stop of `from` to the last stop of `to`. */
export function serve(
  tour: Tour,
  timetable: Timetable,
  state: Float64Array,
  from: Site,
  { members, size }: Site
): void {
  timetable.advance(state, from.members[from.size - 1], members[0]);
  for (let index = 1; index < size; index++)
    timetable.advance(state, members[index - 1], members[index]);
  tour.work += ADVANCE_WORK * size;
}
