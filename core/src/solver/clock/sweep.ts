import type { Context, Steps } from '../context';
import { STATE_COST, STATE_ETA } from '../problem';
import type { Site } from '../tour/site';
import { TUNING } from '../tuning';
import { serve } from './replay';

/** The beginning of a route. Indexes point into the guide. */
interface Path {
  parent: Path | null;
  site: Site;
  index: number;
  state: Float64Array;
  /** The drive along the guide through the sites that are left, from the first of them. */
  rest: number;
  /** Service done, and priority against the guide's, as a cost. */
  offset: number;
  /** Its cost, and a guess at what it leaves to pay. */
  score: number;
  key: number;
  place: number;
  served: Uint8Array;
  firstUnserved: number;
}

interface Sweep {
  context: Context;
  /** With the end. */
  guide: Site[];
  /** By site id. */
  indexes: number[];
  places: number[];
  /** What a unit of driving still to do costs, with the rests and waits that it brings. */
  drivePrice: number;
  width: number;
  children: Path[];
  cutoff: number;
  spare: Float64Array;
}

/**
 * A beam search on the true clock, from the first stop on, that may stray from `order` wherever
 * that meets an opening. Where any change shifts the days after it, this sees what moves cannot.
 */
export function* sweep(
  context: Context,
  order: Site[],
  work: number
): Steps<Site[]> {
  const { tour, timetable, random } = context;
  const guide = [...order, tour.end];
  const indexes: number[] = [];
  const places: number[] = [];
  let rest = 0;
  let place = 0;
  guide.forEach((site, index) => {
    indexes[site.id] = index;
    places[site.id] = place;
    place += site.size;
    if (index > 0) rest += guide[index - 1].row[site.id];
  });
  const beam: Sweep = {
    context,
    guide,
    indexes,
    places,
    drivePrice:
      TUNING.sweepDrivePrice * (1 + TUNING.sweepNoise * (random() - 0.5)),
    width: TUNING.leastBeamWidth,
    children: [],
    cutoff: Infinity,
    spare: new Float64Array(timetable.stateSize),
  };
  const state = new Float64Array(timetable.stateSize);
  timetable.start(state);
  let paths: Path[] = [
    {
      parent: null,
      site: tour.start,
      index: -1,
      state,
      rest,
      offset: 0,
      score: 0,
      key: 0,
      place: 0,
      served: new Uint8Array(guide.length),
      firstUnserved: 0,
    },
  ];
  const workLimit = tour.work + work;
  for (let left = guide.length; left > 0; left--) {
    if (context.isOutOfTime) return order;
    const began = tour.work;
    let pauseAt = began + TUNING.stepWork;
    for (let at = 0; at < paths.length; at++) {
      extend(beam, paths[at]);
      if (beam.children.length > 2 * beam.width) trim(beam);
      if (tour.work < pauseAt) continue;
      pauseAt = tour.work + TUNING.stepWork;
      yield;
    }
    trim(beam);
    const affordable =
      (workLimit - tour.work) / left / ((tour.work - began) / paths.length);
    paths = beam.children;
    beam.width = Math.round(
      Math.max(
        TUNING.leastBeamWidth,
        Math.min(TUNING.mostSweepWidth, affordable)
      )
    );
    beam.children = [];
    beam.cutoff = Infinity;
    yield;
  }
  const swept: Site[] = [];
  for (let path = paths[0].parent; path?.parent; path = path.parent)
    swept.push(path.site);
  return swept.reverse();
}

/** Goes on to the first sites left in the guide, and to the nearest left on the road. */
function extend(beam: Sweep, path: Path): void {
  const { guide, indexes } = beam;
  const served = (path.served = new Uint8Array(path.served));
  if (path.parent) served[path.index] = 1;
  while (served[path.firstUnserved] === 1) path.firstUnserved++;
  const { rank } = guide[path.firstUnserved];
  let index = path.firstUnserved;
  for (let left = TUNING.sweepAhead; left > 0; index++) {
    if (guide[index]?.rank !== rank) break;
    if (served[index] === 1) continue;
    addChild(beam, path, index);
    left--;
  }
  let left = TUNING.sweepNearby;
  for (let arc = path.site.successors; arc && left > 0; arc = arc.further) {
    const near = indexes[arc.site.id];
    if (near < index || served[near] === 1 || arc.site.rank !== rank) continue;
    addChild(beam, path, near);
    left--;
  }
  beam.context.tour.work += 1800;
}

function addChild(beam: Sweep, path: Path, index: number): void {
  const { guide, drivePrice, spare, context } = beam;
  const { served, firstUnserved } = path;
  const site = guide[index];
  let { rest } = path;
  let link = 0;
  if (index < guide.length - 1) {
    let after = index + 1;
    while (served[after] === 1) after++;
    link = site.row[guide[after].id];
    rest -= link;
    if (index > firstUnserved) {
      let before = index - 1;
      while (served[before] === 1) before--;
      const { row } = guide[before];
      rest += row[guide[after].id] - row[site.id];
      link = site.row[guide[firstUnserved].id];
    }
  }
  const offset =
    path.offset +
    site.slope * (path.place - beam.places[site.id]) -
    (drivePrice - 1) * site.service;
  const guess = offset + drivePrice * (rest + TUNING.sweepLinkShare * link);
  context.tour.work += 550;
  const least = path.state[STATE_COST] + path.site.row[site.id] + guess;
  if (least > beam.cutoff) return;
  spare.set(path.state);
  serve(context.tour, context.timetable, spare, path.site, site);
  const score = spare[STATE_COST] + guess;
  if (score > beam.cutoff) return;
  beam.spare = new Float64Array(spare.length);
  beam.children[beam.children.length] = {
    parent: path,
    site,
    index,
    state: spare,
    rest,
    offset,
    score,
    key: path.key + site.key,
    place: path.place + site.size,
    served,
    firstUnserved,
  };
}

/**
 * Keeps the best children, and only one for each set of sites and last site. Only a share may end
 * at one site or at about one time, or those that have put off a night would crowd out the rest.
 */
function trim(beam: Sweep): void {
  const { children, width, guide } = beam;
  const mostAtSite = TUNING.sweepSiteShare * width;
  const mostAtTime = TUNING.sweepTimeShare * width;
  const atSite = new Uint16Array(guide.length);
  const atTime = new Map<number, number>();
  const seen = new Set<number>();
  const kept: Path[] = [];
  beam.context.tour.work += 1200 * children.length;
  children.sort((a, b) => a.score - b.score);
  for (let at = 0; at < children.length && kept.length < width; at++) {
    const child = children[at];
    const { key, index } = child;
    if (atSite[index] >= mostAtSite || seen.has(key + index)) continue;
    const span = Math.floor(child.state[STATE_ETA] / TUNING.sweepTimeSpan);
    const count = atTime.get(span) ?? 0;
    if (count >= mostAtTime) continue;
    atTime.set(span, count + 1);
    atSite[index]++;
    seen.add(key + index);
    kept[kept.length] = child;
  }
  if (kept.length === width) beam.cutoff = kept[width - 1].score;
  beam.children = kept;
}
