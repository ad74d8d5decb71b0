import { ImportError, type CodePage } from '@route-optimizer/core/importing';
import {
  BUILT_IN_VEHICLES,
  isClockTime,
  isIsoDate,
  type VehicleType,
} from '@route-optimizer/core/planning';
import { Command, InvalidArgumentError, Option } from 'commander';
import { connect, ServerError } from '../api';
import { encodingOption } from '../read';
import { type Departure, PlanRefusal, planOrders } from './planOrders';
import { asJson, asTable, printable } from './printPlan';

interface Options {
  server: string;
  token?: string;
  start?: string;
  depart: Departure;
  return?: true;
  vehicle: VehicleType;
  encoding?: CodePage;
  json?: true;
}

function parseServer(text: string): string {
  if (!/^https?:\/\//i.test(text) || !URL.canParse(text))
    throw new InvalidArgumentError('Give a URL such as http://localhost:8790.');
  return text;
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
    .requiredOption(
      '--server <url>',
      'a running "route-optimizer serve"',
      parseServer
    )
    .addOption(
      new Option('--token <token>', 'for a server started with --lan').env(
        'ROUTE_OPTIMIZER_TOKEN'
      )
    )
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
    .addOption(
      new Option('--vehicle <type>', 'the built-in profile')
        .choices(Object.keys(BUILT_IN_VEHICLES))
        .default('car')
    )
    .addOption(encodingOption())
    .option('--json', 'print JSON in place of a table')
    .action(async (file: string, options: Options, command: Command) => {
      const { writeOut, writeErr } = command.configureOutput();
      try {
        const planned = await planOrders(
          {
            file,
            encoding: options.encoding,
            start: options.start,
            ...options.depart,
            returnToStart: options.return ?? false,
            vehicle: BUILT_IN_VEHICLES[options.vehicle],
          },
          connect(options.server, options.token),
          (warning) => writeErr?.(`${printable(warning)}\n`)
        );
        writeOut?.(`${options.json ? asJson(planned) : asTable(planned)}\n`);
      } catch (error) {
        if (error instanceof ServerError)
          command.error(`Needs connection: ${printable(error.message)}`);
        if (error instanceof ImportError || error instanceof PlanRefusal)
          command.error(error.message.split('\n').map(printable).join('\n'));
        throw error;
      }
    });
}
