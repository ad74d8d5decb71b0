import {
  calibrate,
  profileText,
  type Accuracy,
} from '@route-optimizer/backend/roads';
import { ImportError } from '@route-optimizer/core/importing';
import {
  DEFAULT_LIMITS,
  resolveLimits,
  type VehicleType,
} from '@route-optimizer/core/model';
import { Command, Option } from 'commander';
import { connect, ServerError, serverOption, tokenOption } from '../api';
import { printable } from '../plan';
import { readTrips } from './readTrips';
import { currentProfile, routeTrips } from './routeTrips';

const FEWEST_TRIPS = 30;
const MOST_ROWS_NAMED = 20;

interface Options {
  server: string;
  token?: string;
  vehicle: VehicleType;
}

function inWords({ error, ratio }: Accuracy): string {
  return `mean error ${(100 * error).toFixed(1)}%, predicted over real minutes ${ratio.toFixed(2)}`;
}

function enough<Item>(trips: Item[]): Item[] {
  if (trips.length >= FEWEST_TRIPS) return trips;
  throw new ImportError(
    `Too few trips: ${trips.length} can be used, and at least ${FEWEST_TRIPS} are needed.`
  );
}

async function fitTrips(
  file: string,
  options: Options,
  tell: (line: string) => void
): Promise<string> {
  const server = connect(options.server, options.token);
  const vehicle = resolveLimits({ type: options.vehicle });
  let skipped = 0;
  function skip(row: number, reason: string): void {
    if (++skipped <= MOST_ROWS_NAMED) tell(`Row ${row} is skipped: ${reason}.`);
  }
  const trips = enough(
    await routeTrips(enough(await readTrips(file, skip)), vehicle, server, skip)
  );
  const { profile, before, after } = calibrate(
    await currentProfile(vehicle, server),
    trips
  );
  tell(`${trips.length} trips used, ${skipped} skipped. On held-out trips:`);
  tell(`  before: ${inWords(before)}`);
  tell(`  after:  ${inWords(after)}`);
  if (after.error >= before.error)
    tell('The server’s present profile predicts these trips no worse.');
  return profileText(profile);
}

export function calibrateCommand(): Command {
  return new Command('calibrate')
    .description('fit a profile for "serve --traffic-profile" to real trips')
    .argument(
      '<trips>',
      'a .csv or .xlsx file with departAt, fromLat, fromLon, toLat, toLon, km and minutes'
    )
    .addOption(serverOption())
    .addOption(tokenOption())
    .addOption(
      new Option('--vehicle <type>', 'what drove the trips')
        .choices(Object.keys(DEFAULT_LIMITS))
        .default('car')
    )
    .action(async (file: string, options: Options, command: Command) => {
      const { writeOut, writeErr } = command.configureOutput();
      try {
        const profile = await fitTrips(file, options, (line) =>
          writeErr?.(`${printable(line)}\n`)
        );
        writeOut?.(profile);
      } catch (error) {
        if (error instanceof ServerError || error instanceof ImportError)
          command.error(printable(error.message));
        throw error;
      }
    });
}
