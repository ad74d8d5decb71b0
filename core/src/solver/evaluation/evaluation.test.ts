import fc from 'fast-check';
import { expect, it } from 'vitest';

import { descend } from '../moves/descent';
import { kick } from '../moves/kick';
import { enqueueChanges } from '../moves/queue';
import { evaluateRoutes } from '../problem/price';
import { findBrokenRule } from '../problem/rules';
import { PRIORITY_COST } from '../problem/types';
import { prepare } from '../search/search';
import { findFirstRoutes } from '../search/starts';
import { anyProblem, FEATURES, finish } from '../testProblems';
import { costOf, refresh } from './cost';
import { connect } from './neighbours';
import { keep, layoutOf, load, revert, routesOf } from './tour';

/** Calls `check` after each of many changes, which are then kept or undone at random. */
function wander(problem, check) {
  const context = finish(prepare(problem, 1));
  finish(findFirstRoutes(context));
  const { tour, random } = context;
  finish(connect(tour));
  tour.loadWeight = 100;
  for (let step = 0; step < 40; step++) {
    kick(tour, random, Infinity);
    if (random() < 0.5 && costOf(tour) < Infinity) {
      enqueueChanges(tour);
      while (!descend(tour, false));
    }
    const cost = costOf(tour);
    check(tour, cost, step);
    if (cost < Infinity && random() < 0.5) keep(tour);
    else revert(tour);
  }
}

it('prices and judges every tour as the checker does', () => {
  const exact = [
    'windows',
    'priority',
    'placement',
    'loads',
    'pairs',
    'reloads',
    'running',
    'fleet',
    'evenDays',
  ] as const;
  fc.assert(
    fc.property(anyProblem(5, 30, exact), (problem) =>
      wander(problem, (tour, cost) => {
        const routes = routesOf(tour, layoutOf(tour));
        const isAllowed = cost < Infinity && tour.excess === 0;
        expect(!findBrokenRule(problem, routes)).toBe(isAllowed);
        if (!isAllowed || tour.unplaced.length > 0) return;
        const lowStops = problem.visits.filter(
          (visit) => visit.priority < 0
        ).length;
        expect(cost + PRIORITY_COST * lowStops).toBeCloseTo(
          evaluateRoutes(problem, routes).cost,
          3
        );
      })
    ),
    { numRuns: 150 }
  );
});

it('holds after any changes what a fresh load would give', () => {
  const stateOf = (tour) => [
    refresh(tour).toFixed(3),
    ...tour.visits
      .filter((site) => !site.isRemoved)
      .map((site) =>
        JSON.stringify([
          site.position,
          site.busy,
          site.skewSum,
          site.leave,
          site.pressure,
          Math.min(site.latest, 1e8),
          site.holds,
        ])
      ),
  ];
  fc.assert(
    fc.property(anyProblem(5, 30, FEATURES), (problem) =>
      wander(problem, (tour, cost, step) => {
        if (cost === Infinity || step % 8 < 7) return;
        const state = stateOf(tour);
        load(tour, layoutOf(tour));
        expect(stateOf(tour)).toEqual(state);
      })
    ),
    { numRuns: 150 }
  );
});
