import { readFileSync } from 'node:fs';
import { basename, extname } from 'node:path';
import {
  BUILT_IN_VEHICLES,
  DEFAULT_WORKDAY,
  validateVehicle,
  type VehicleProfile,
} from '@route-optimizer/core/model';
import { MAX_FLEET } from '@route-optimizer/core/planning';
import { InvalidArgumentError, Option } from 'commander';
import { z } from 'zod';

const amount = z.number().nullable();
const LAWS = ['none', 'eu', 'us', 'us-60'] as const;

// A misspelt limit would send a truck under a low bridge, so an unknown field is refused.
const profileSchema = z
  .strictObject({
    type: z.enum(['car', 'van', 'truck']),
    name: z.string(),
    maxSpeedKmh: amount,
    heightM: amount,
    widthM: amount,
    lengthM: amount,
    weightT: amount,
    axles: amount,
    axleLoadT: amount,
    hazmat: z.boolean(),
    tunnelCode: z.enum(['B', 'C', 'D', 'E']).nullable(),
    avoidTolls: z.boolean(),
    avoidFerries: z.boolean(),
    avoidMotorways: z.boolean(),
    doorSide: z.enum(['any', 'busy-roads', 'always']).nullable(),
    hours: z.preprocess(
      (hours) => (typeof hours === 'string' ? { kind: hours } : hours),
      z.discriminatedUnion('kind', [
        z.strictObject({ kind: z.enum(LAWS) }),
        z.strictObject({
          kind: z.literal('workday'),
          dayStart: z.string().default(DEFAULT_WORKDAY.dayStart),
          dayEnd: z.string().default(DEFAULT_WORKDAY.dayEnd),
          lunchAt: z.string().default(DEFAULT_WORKDAY.lunchAt),
          lunchMin: z.number().default(DEFAULT_WORKDAY.lunchMin),
        }),
      ])
    ),
    capacity: z.strictObject({
      weightKg: amount.default(null),
      volumeM3: amount.default(null),
      parcels: amount.default(null),
    }),
    reloadMin: amount,
  })
  .partial()
  .required({ type: true });

function readJson(file: string): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(readFileSync(file)));
  } catch (error) {
    throw new InvalidArgumentError(
      `Give car, van, truck or a JSON file with a profile (${(error as Error).message}).`
    );
  }
}

function readVehicle(typeOrFile: string): VehicleProfile {
  const builtIn = Object.values(BUILT_IN_VEHICLES).find(
    ({ type }) => type === typeOrFile
  );
  if (builtIn) return builtIn;
  const { data, error } = profileSchema.safeParse(readJson(typeOrFile));
  if (!data)
    throw new InvalidArgumentError(
      error.issues
        .map(
          ({ path, message }) =>
            `${path.join('.') || 'The profile'}: ${message}.`
        )
        .join(' ')
    );
  const vehicle = {
    ...BUILT_IN_VEHICLES[data.type],
    id: typeOrFile,
    name: basename(typeOrFile, extname(typeOrFile)),
    ...data,
  };
  const faults = Object.entries(validateVehicle(vehicle, 'km'));
  if (faults.length > 0)
    throw new InvalidArgumentError(
      faults.map((fault) => fault.join(': ')).join(' ')
    );
  return vehicle;
}

export function vehicleOption(): Option {
  return new Option(
    '--vehicle <type-or-file>',
    'car (the default), van, truck or a JSON profile; more than once, it shares the stops among them'
  ).argParser((text, earlier: VehicleProfile[] = []) => {
    if (earlier.length === MAX_FLEET)
      throw new InvalidArgumentError(`Give at most ${MAX_FLEET} vehicles.`);
    return [...earlier, readVehicle(text)];
  });
}
