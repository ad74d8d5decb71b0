import {
  BUILT_IN_VEHICLES,
  MAX_VISITS,
  type Plan,
  stopsOf,
  validateVehicle,
  type VehicleProfile,
} from '@route-optimizer/core/model';
import { itineraryOf, METRIC } from '@route-optimizer/core/wording';
import { z } from 'zod/mini';
import { PLAIN_NAME, type Tables } from '@/shared/storage';

export const APP = 'route-optimizer';

/** A route's folder is its position in the manifest. */
export const ENTRIES = {
  manifest: 'route-optimizer.json',
  device: 'device.json',
  tiles: 'tiles.json',
  tile: (index: number) => `tiles/${index}.mvt`,
  rows: (route: number) => `routes/${route}/rows.json`,
  belongings: (route: number) => `routes/${route}/belongings.json`,
  photo: (route: number, name: string) => `routes/${route}/${name}`,
};

const plainName = z.string().check(z.regex(PLAIN_NAME));

const point = z.object({ lat: z.number(), lon: z.number() });

const vehicle = z.custom<VehicleProfile>((value) => {
  const profile = value as VehicleProfile;
  return (
    PLAIN_NAME.test(profile.id) &&
    Object.keys(BUILT_IN_VEHICLES[profile.type]).every(
      (field) => field in profile
    ) &&
    Object.keys(validateVehicle(profile, 'km')).length === 0
  );
});

const proof = z.object({
  photoUris: z.array(plainName),
  // A signature is strokes. A link in it would be fetched when it is drawn.
  signatureSvg: z.nullable(
    z.string().check(z.refine((svg) => !/href|url\(/i.test(svg)))
  ),
  recipientName: z.string(),
  comment: z.string(),
  position: z.nullable(point),
});

/** All that a later release must keep of the manifest, for this one to know its files as newer. */
export const labelSchema = z.object({ app: z.literal(APP), format: z.int() });

export const manifestSchema = z.extend(labelSchema, {
  kind: z.enum(['backup', 'route']),
  routeIds: z.array(plainName),
});

export type Manifest = z.infer<typeof manifestSchema>;

export const rowsSchema = z.record(
  z.string(),
  z.array(z.record(z.string(), z.unknown()))
);

export const belongingsSchema = z.object({
  vehicle,
  photos: z.array(plainName),
});

export const deviceSchema = z.object({
  settings: z.looseObject({ defaultVehicleId: z.optional(z.string()) }),
  vehicles: z.array(vehicle),
  rows: rowsSchema.check(
    z.refine(({ address_corrections: corrections = [] }) =>
      corrections.every(({ body }) => point.parse(JSON.parse(String(body))))
    )
  ),
});

export type DeviceData = z.infer<typeof deviceSchema>;

export const tilesSchema = z.array(
  z.object({ z: z.int(), x: z.int(), y: z.int(), region: z.string() })
);

/** Throws for a route that the screens could not show. */
export function checkRoute(plan: Plan, { proofs = [] }: Tables): void {
  if (
    plan.visits.length > MAX_VISITS ||
    stopsOf(plan).some(({ routeId }) => routeId !== plan.route.id)
  )
    throw new Error('Its stops do not fit their route.');
  itineraryOf(plan, METRIC);
  for (const { body } of proofs) proof.parse(JSON.parse(String(body)));
}
