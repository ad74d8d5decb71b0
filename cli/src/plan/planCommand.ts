import { resolve } from 'node:path';
import { ImportError, type CodePage } from '@route-optimizer/core/importing';
import {
  BUILT_IN_VEHICLES,
  type Departure,
  type VehicleProfile,
} from '@route-optimizer/core/model';
import { isClockTime, isIsoDate } from '@route-optimizer/core/time';
import { Command, InvalidArgumentError } from 'commander';
import { connect, ServerError, serverOption, tokenOption } from '../api';
import { encodingOption } from '../read';
import { PlanRefusal, planOrders } from './planOrders';
import { asJson, asTable, printable } from './printPlan';
import { vehicleOption } from './vehicleOption';
import { writeGpx } from './writeGpx';

interface Options {
  server: string;
  token?: string;
  start?: string;
  depart: Departure;
  return?: true;
  vehicle?: VehicleProfile[];
  evenDays?: true;
  gpx?: string;
  encoding?: CodePage;
  json?: true;
}

function parseDeparture(text: string): Departure {
  const [date, departTime = '', ...rest] = text.split(/[T ]/);
  if (!isIsoDate(date) || !isClockTime(departTime) || rest.length > 0)
    throw new InvalidArgumentError(
      'Give the local day and time at the start, such as 2027-03-02T08:00.'
    );
  return { date, departTime };
}

export function planCommand(): Command {
  return new Command('plan')
    .description('put the stops of an order file in their best order')
    .argument('<file>', 'a .csv or .xlsx file')
    .addOption(serverOption())
    .addOption(tokenOption())
    .option(
      '--start <address>',
      'an address or "lat, lon"; needed unless the file marks a depot'
    )
    .requiredOption(
      '--depart <time>',
      'local to the start, such as 2027-03-02T08:00',
      parseDeparture
    )
    .option('--return', 'end at the start')
    .addOption(vehicleOption())
    .option(
      '--even-days',
      'with several vehicles, make their days even rather than drive least'
    )
    .option(
      '--gpx <file>',
      'also write the doors and the roads between them as GPX'
    )
    .addOption(encodingOption())
    .option('--json', 'print JSON in place of a table')
    .action(async (file: string, options: Options, command: Command) => {
      const { writeOut, writeErr } = command.configureOutput();
      if (options.gpx && resolve(options.gpx) === resolve(file))
        command.error('--gpx would overwrite the orders. Name another file.');
      try {
        const server = connect(options.server, options.token);
        const planned = await planOrders(
          {
            file,
            encoding: options.encoding,
            start: options.start,
            ...options.depart,
            returnToStart: options.return ?? false,
            vehicles: options.vehicle ?? [BUILT_IN_VEHICLES.car],
            advises: !options.json,
            fleetGoal: options.evenDays ? 'even-days' : 'least-driving',
          },
          server,
          (warning) => writeErr?.(`${printable(warning)}\n`)
        );
        if (options.gpx) await writeGpx(options.gpx, planned, server);
        writeOut?.(`${options.json ? asJson(planned) : asTable(planned)}\n`);
      } catch (error) {
        if (error instanceof ServerError)
          command.error(
            `${error.fault.kind === 'no-connection' ? 'Needs connection: ' : ''}${printable(error.message)}`
          );
        if (error instanceof ImportError || error instanceof PlanRefusal)
          command.error(error.message.split('\n').map(printable).join('\n'));
        throw error;
      }
    });
}
