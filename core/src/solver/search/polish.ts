import { costOf, EPSILON } from '../evaluation/cost';
import { keep, layoutOf, load, revert, routesOf, type Layout } from '../evaluation/tour';
import { kick } from '../moves/kick';
import type { Routes } from '../problem/types';
import { STEP_WORK, type Steps } from '../steps';
import { meanDetour } from './anneal';
import { offer, trueCost, type Context } from './context';

export function layoutOfRoutes({ meters }: Context, routes: Routes): Layout {
  return routes.map((route, vehicle) => meters[vehicle].placesOf(route).slice(1, -1));
}

export function* polish(context: Context): Steps {
  const { tour, random } = context;
  load(tour, layoutOfRoutes(context, context.best!.routes));
  const detour = meanDetour(tour);
  const began = context.spent;
  tour.loadWeight = Infinity;
  let fixed = costOf(tour);
  let cost = context.best!.cost;
  while (context.spent < 1) {
    const temperature = detour * 0.25 * 0.2 ** ((context.spent - began) / (1 - began));
    for (const pauseAt = tour.work + STEP_WORK; tour.work < pauseAt; ) {
      kick(tour, random);
      const tried = costOf(tour);
      if (tried < Infinity && Math.abs(tried - fixed) > EPSILON && tour.unplaced.length <= tour.keptUnplaced.length) {
        const routes = routesOf(tour, layoutOf(tour));
        const real = trueCost(context, routes);
        tour.work += 700 * tour.visits.length;
        if (real < cost - temperature * Math.log(1 - random())) {
          if (real < context.best!.cost) offer(context, routes);
          keep(tour);
          [fixed, cost] = [tried, real];
        }
      }
      revert(tour);
    }
    yield;
  }
}
