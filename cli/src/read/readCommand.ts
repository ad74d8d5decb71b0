import {
  ImportError,
  type Candidate,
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

function unlessEmpty<Item>(items: Item[]): Item[] | undefined {
  return items.length > 0 ? items : undefined;
}

/** The fields from `windowDate` on appear only where the row has them. */
function printedStop(stop: Candidate): object {
  const { hours, load } = stop;
  const windows = hours.kind === 'any' ? [] : hours.windows;
  const isPlain =
    hours.kind !== 'weekly' && windows.length < 2 && !windows[0]?.endsAfterDays;
  return {
    row: stop.row,
    address: stop.address,
    label: stop.label,
    externalId: stop.externalId,
    windowStart: windows[0]?.start ?? null,
    windowEnd: windows[0]?.end ?? null,
    serviceMin: stop.serviceMin,
    priority: stop.priority,
    tags: stop.tags,
    note: stop.note,
    lat: stop.lat,
    lon: stop.lon,
    windowDate: stop.date ?? undefined,
    windows: isPlain ? undefined : windows,
    phone: stop.phone || undefined,
    task: stop.task === 'collection' || stop.shipment ? stop.task : undefined,
    shipment: stop.shipment || undefined,
    weightKg: load.weightKg || undefined,
    volumeM3: load.volumeM3 || undefined,
    parcels: load.parcels || undefined,
    extras: unlessEmpty(stop.extras),
    joinedRows: unlessEmpty(stop.joinedRows),
  };
}

function printed({
  stops,
  start,
  skippedRows,
  leftOut,
  warnings,
  notices,
}: Reading): object {
  return {
    stops: stops.map(printedStop),
    start: start?.address,
    skipped: skippedRows.length,
    skippedRows: unlessEmpty(skippedRows),
    leftOut: unlessEmpty(leftOut),
    warnings: warnings.map(({ row, message }) => ({ row, message })),
    notices: unlessEmpty(notices),
  };
}
