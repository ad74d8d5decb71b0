import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { SetupError, type BuildInput } from '../../common';
import { programPath } from './binaries';
import { adminFileOf, valhallaConfig } from './config';

/** Log lines that open a stage, and the share of the work done by then. */
const STAGES: [RegExp, number][] = [
  [/Parsing files for ways/, 0.1],
  [/Parsing files for nodes/, 0.25],
  [/Creating graph edges/, 0.4],
  [/Building \d+ tiles/, 0.5],
  [/Enhancing local graph/, 0.65],
  [/HierarchyBuilder/, 0.8],
];

function explain(log: string): string {
  const library = /loading shared libraries: ([^:]+)/.exec(log)?.[1];
  if (library)
    return `Valhalla needs the system library ${library}. On Debian and Ubuntu, libbsd.so.0 is in the package libbsd0.`;
  if (/unsorted/i.test(log))
    return 'The extract is not sorted. Sort it with "osmium sort".';
  return `Valhalla could not build roads. The extract may be damaged, or hold no road to drive on: ${log}`;
}

async function runProgram(name: string, input: BuildInput): Promise<void> {
  const dir = resolve(input.outputDir);
  const config = {
    ...valhallaConfig(dir),
    logging: { type: 'std_err', color: false },
  };
  const child = spawn(
    programPath(name),
    ['--inline-config', JSON.stringify(config), resolve(input.extractPath)],
    {
      cwd: dir,
      stdio: ['ignore', 'ignore', 'pipe'],
      signal: input.signal,
    }
  );
  let lastLine = '';
  createInterface(child.stderr).on('line', (line) => {
    lastLine = line.trim() || lastLine;
    const stage = STAGES.find(([opening]) => opening.test(line));
    if (stage) input.onProgress(stage[1]);
  });
  const [code, signal] = await once(child, 'close');
  if (signal === 'SIGKILL')
    throw new SetupError(
      'Valhalla was killed while building roads, most likely for want of memory.'
    );
  if (code !== 0) throw new SetupError(explain(lastLine));
}

export async function buildTiles(input: BuildInput): Promise<void> {
  // Countries decide the side of the road and who may use which kind of road.
  await runProgram('valhalla_build_admins', input);
  await runProgram('valhalla_build_tiles', input);
  await rm(adminFileOf(input.outputDir), { force: true });
}
