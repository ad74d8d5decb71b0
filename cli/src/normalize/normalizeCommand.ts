import { existsSync } from 'node:fs';
import { access } from 'node:fs/promises';
import { SetupError } from '@route-optimizer/backend/common';
import { inspectExtract } from '@route-optimizer/backend/region';
import { normalizeExtract } from '@route-optimizer/backend/roads';
import {
  DEFAULT_LIMITS,
  resolveLimits,
  type VehicleType,
} from '@route-optimizer/core/model';
import { Command, Option } from 'commander';

async function normalize(
  extractPath: string,
  outputPath: string,
  { osrmVehicle: type }: { osrmVehicle?: VehicleType },
  command: Command
): Promise<void> {
  function tell(line: string): void {
    command.configureOutput().writeErr?.(`${line}\n`);
  }
  if (existsSync(outputPath))
    command.error(`error: ${outputPath} exists already. Name a new file.`);
  try {
    await access(extractPath);
    const input = {
      extractPath,
      onProgress: () => undefined,
      signal: new AbortController().signal,
    };
    await inspectExtract(input, extractPath, { info: tell, warn: tell });
    await normalizeExtract(
      extractPath,
      outputPath,
      type && resolveLimits({ type })
    );
  } catch (error) {
    if (
      error instanceof SetupError ||
      (error instanceof Error && 'syscall' in error)
    )
      command.error(`error: ${error.message}`);
    throw error;
  }
  tell(
    `Wrote ${outputPath}. Build ${type ? 'OSRM’s data from it with the stock car.lua' : 'Valhalla’s tiles from it'}.`
  );
}

export function normalizeCommand(): Command {
  return new Command('normalize')
    .description(
      'write an extract that gives Valhalla or OSRM our rules and speeds'
    )
    .argument('<extract>', 'an OpenStreetMap .osm.pbf file')
    .argument('<output>', 'the .osm.pbf file to write')
    .addOption(
      new Option(
        '--osrm-vehicle <type>',
        'write it for OSRM and this built-in vehicle (default: for Valhalla and every vehicle)'
      ).choices(Object.keys(DEFAULT_LIMITS))
    )
    .action(normalize);
}
