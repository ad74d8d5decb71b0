import polyline from '@mapbox/polyline';
import type { Point } from '../geo';
import { type Plan, pointOf } from '../model';
import { everyLegOf, isDriven } from '../planning';
import { METRIC } from './format';
import { itineraryOf } from './itinerary';
import { xmlText } from './xml';

export interface Track {
  plan: Plan;
  /** The encoded line of each of `routeLegsOf(plan)`. */
  lines: (string | null)[];
}

const LINE_DECIMALS = 6;

function element(name: string, text: string | undefined): string {
  return text ? `<${name}>${xmlText(text)}</${name}>` : '';
}

function position({ lat, lon }: Point): string {
  return `lat="${lat.toFixed(LINE_DECIMALS)}" lon="${lon.toFixed(LINE_DECIMALS)}"`;
}

function waypointsOf({ plan }: Track): string[] {
  return itineraryOf(plan, METRIC).stops.flatMap(
    ({ stop, number, name, call }) => {
      const point = pointOf(stop);
      const fields = [
        element('time', call ? new Date(call.eta).toISOString() : undefined),
        element('name', `${number} ${name}`),
        element('cmt', stop.externalId),
        element('desc', stop.address),
      ];
      return point ? `<wpt ${position(point)}>${fields.join('')}</wpt>` : [];
    }
  );
}

function trackOf({ plan, lines }: Track): string[] {
  const left = [...lines];
  let points: Point[] = [];
  const segments = everyLegOf(plan).map((leg) => {
    const line = isDriven(leg) ? left.shift() : null;
    // A leg between two parcels at one door stays where the last one ended.
    points = line
      ? polyline.decode(line, LINE_DECIMALS).map(([lat, lon]) => ({ lat, lon }))
      : [points.pop() ?? leg.to];
    return `<trkseg>${points.map((point) => `<trkpt ${position(point)}/>`).join('')}</trkseg>`;
  });
  return [`<trk>${element('name', plan.route.name)}`, ...segments, '</trk>'];
}

/** GPX 1.1: a waypoint at each visit's door, and for each route a track with a segment for each leg. */
export function gpxOf(tracks: readonly Track[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Route Optimizer" xmlns="http://www.topografix.com/GPX/1/1">',
    ...tracks.flatMap(waypointsOf),
    ...tracks.flatMap(trackOf),
    '</gpx>\n',
  ].join('\n');
}
