import { z } from 'zod';
import type { Step } from '../../generated';
import { readLabel } from '../rules';

const TURN_OF_MODIFIER: Partial<Record<string, Step['turn']>> = {
  uturn: 'u-turn',
  'sharp right': 'sharp-right',
  right: 'right',
  'slight right': 'slight-right',
  'slight left': 'slight-left',
  left: 'left',
  'sharp left': 'sharp-left',
};

const Location = z
  .tuple([z.number(), z.number()])
  .transform(([lon, lat]) => ({ lat, lon }));
const OnRoad = z
  .object({
    distance: z.number(),
    location: Location,
    name: z.string().default(''),
  })
  .transform(({ distance, location, name }) => {
    const label = readLabel(name);
    return { ...label, names: [label.name], metres: distance, location };
  });
export type Waypoint = z.infer<typeof OnRoad>;

const Rows = z.array(z.array(z.number().nullable()));

export const Outcome = z.object({ code: z.string() });
export const Nearest = z.object({ waypoints: z.array(OnRoad).min(1) });
export const Tables = z.object({
  durations: Rows,
  distances: Rows,
  sources: z.array(OnRoad),
  destinations: z.array(OnRoad),
});

const RouteStep = z.object({
  distance: z.number(),
  name: z.string(),
  mode: z.string(),
  maneuver: z.object({
    type: z.string(),
    modifier: z.string().default(''),
    exit: z.number().optional(),
    location: Location,
  }),
});

function stepOf({
  distance,
  name,
  mode,
  maneuver,
}: z.infer<typeof RouteStep>): Step {
  const { type, modifier, exit, location } = maneuver;
  const step = {
    street: readLabel(name).name,
    metres: Math.round(distance),
    ...location,
  };
  if (type === 'depart' || type === 'arrive') return { turn: type, ...step };
  if (type === 'roundabout' || type === 'rotary')
    return { turn: 'roundabout', ...step, ...(exit && { exit }) };
  if (mode === 'ferry') return { turn: 'ferry', ...step };
  // The step onto a roundabout has named its exit already.
  const turn = type.startsWith('exit ')
    ? undefined
    : TURN_OF_MODIFIER[modifier];
  return { turn: turn ?? 'straight', ...step };
}

const Route = z
  .object({
    duration: z.number(),
    distance: z.number(),
    geometry: z.string(),
    legs: z.tuple([z.object({ steps: z.array(RouteStep).min(2) })]),
  })
  .transform(({ duration, distance, geometry, legs }) => ({
    seconds: duration,
    metres: distance,
    line: geometry,
    steps: legs[0].steps.map(stepOf),
  }));

export const Routes = z.object({
  waypoints: z.array(OnRoad),
  routes: z.array(Route).min(1),
});
