import {
  ImportError,
  type CodePage,
  type Reading,
} from '@route-optimizer/core/importing';
import { Command } from 'commander';
import { encodingOption } from './encodingOption';
import { readOrders } from './readOrders';

export function readCommand(): Command {
  return new Command('read')
    .description('print the stops that Import would preview, as JSON')
    .argument('<file>', 'a .csv or .xlsx file')
    .addOption(encodingOption())
    .action(
      async (
        file: string,
        { encoding }: { encoding?: CodePage },
        command: Command
      ) => {
        try {
          const json = JSON.stringify(
            printed(await readOrders(file, encoding)),
            null,
            2
          );
          command.configureOutput().writeOut?.(`${json}\n`);
        } catch (error) {
          if (error instanceof ImportError) command.error(error.message);
          throw error;
        }
      }
    );
}

function printed({
  stops,
  start,
  skippedRows,
  warnings,
  notices,
}: Reading): object {
  return {
    stops: stops.map((stop) => ({
      row: stop.row,
      address: stop.address,
      label: stop.label,
      externalId: stop.externalId,
      windowStart: stop.windowStart,
      windowEnd: stop.windowEnd,
      serviceMin: stop.serviceMin,
      priority: stop.priority,
      tags: stop.tags,
      note: stop.note,
      lat: stop.lat,
      lon: stop.lon,
      windowDate: stop.windowDate ?? undefined,
    })),
    start: start?.address,
    skipped: skippedRows.length,
    warnings: warnings.map(({ row, message }) => ({ row, message })),
    notices: notices.length > 0 ? notices : undefined,
  };
}
