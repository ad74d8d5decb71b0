import polyline from '@mapbox/polyline';
import { z } from 'zod';
import type { Step } from '../../generated';
import { ROAD_CLASSES } from '../rules';

/** By the numbers of Valhalla's manoeuvre types. Any other goes straight on. */
const TURNS: [Step['turn'], number[]][] = [
  ['depart', [1, 2, 3]],
  ['arrive', [4, 5, 6]],
  ['slight-right', [9, 18, 20, 23]],
  ['right', [10]],
  ['sharp-right', [11]],
  ['u-turn', [12, 13]],
  ['sharp-left', [14]],
  ['left', [15]],
  ['slight-left', [16, 19, 21, 24]],
  ['roundabout', [26]],
  ['ferry', [28]],
];
const ROUNDABOUT_EXIT = 27;

const Warnings = z.array(z.object({ code: z.number() })).optional();

export const Outcome = z.object({
  error_code: z.number().optional(),
  error: z.string().default(''),
  warnings: Warnings,
  trip: z.object({ warnings: Warnings }).optional(),
});

const NearEdge = z
  .object({
    correlated_lat: z.number(),
    correlated_lon: z.number(),
    distance: z.number(),
    heading: z.number(),
    inbound_reach: z.number(),
    outbound_reach: z.number(),
    edge_info: z.object({ shape: z.string(), names: z.array(z.string()) }),
    edge: z.object({
      classification: z.object({ classification: z.string() }),
    }),
  })
  .transform((found) => ({
    stand: {
      lat: found.correlated_lat,
      lon: found.correlated_lon,
      heading: Math.round(found.heading) % 360,
    },
    metres: found.distance,
    reach: Math.min(found.inbound_reach, found.outbound_reach),
    ...found.edge_info,
    roadClass:
      ROAD_CLASSES.find(
        (name) => name === found.edge.classification.classification
      ) ?? ('service' as const),
  }));
export type Edge = z.infer<typeof NearEdge>;

export const Located = z.array(
  z.object({ edges: z.array(NearEdge).nullable() })
);

const Rows = z.array(z.array(z.number().nullable()));
export const Tables = z.object({
  sources_to_targets: z.object({ durations: Rows, distances: Rows }),
});

const Leg = z.object({
  shape: z.string(),
  summary: z.object({ time: z.number(), length: z.number() }),
  maneuvers: z
    .array(
      z.object({
        type: z.number(),
        length: z.number(),
        begin_shape_index: z.number(),
        street_names: z.array(z.string()).default([]),
        roundabout_exit_count: z.number().optional(),
      })
    )
    .min(2),
});

function stepsOf({ shape, maneuvers }: z.infer<typeof Leg>): Step[] {
  const points = polyline.decode(shape, 6);
  const steps: Step[] = [];
  for (const {
    type,
    length,
    roundabout_exit_count: exit,
    ...place
  } of maneuvers) {
    const [lat, lon] = points[place.begin_shape_index];
    const [street = ''] = place.street_names;
    const metres = Math.round(1000 * length);
    const last = steps.at(-1);
    if (type === ROUNDABOUT_EXIT && last?.turn === 'roundabout') {
      last.street = street;
      last.metres += metres;
    } else {
      const turn =
        TURNS.find(([, types]) => types.includes(type))?.[0] ?? 'straight';
      steps.push({ turn, street, metres, lat, lon, ...(exit && { exit }) });
    }
  }
  return steps;
}

export const Trip = z
  .object({ trip: z.object({ legs: z.tuple([Leg]) }) })
  .transform(({ trip }) => {
    const [leg] = trip.legs;
    return {
      seconds: leg.summary.time,
      metres: 1000 * leg.summary.length,
      line: leg.shape,
      steps: stepsOf(leg),
    };
  });
