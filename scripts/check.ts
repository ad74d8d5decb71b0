// npm test [-- STEP...]: every check, or only the named ones. "acceptance" runs the specification's checks.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import concurrently, { type CloseEvent } from 'concurrently';
import { launchOptions } from '../frontend/e2e/support/chromium';
import { LARGE_NURSERY, ROOT } from './browserBuild';

interface Step {
  name: string;
  command: string;
  folder?: string;
  env?: NodeJS.ProcessEnv;
  /** The steps whose output this one reads. */
  needs?: string[];
  /** Left out unless it is asked for by name. */
  onRequest?: boolean;
}

const AT_ONCE = 2;
const TYPED_FOLDERS = [
  'core',
  'backend',
  'cli',
  'bench',
  'scripts',
  'frontend',
];

/**
 * A stage's steps overlap, longest first. The two Metro steps stay apart because they share
 * NativeWind's cache, and the browser gets the machine to itself.
 */
const STAGES: Step[][] = [
  [{ name: 'map', command: 'tsx frontend/scripts/buildMap.ts' }],
  [
    { name: 'web', command: 'tsx scripts/exportApp.ts web', needs: ['map'] },
    { name: 'eslint', command: 'eslint --max-warnings 0' },
    {
      name: 'types',
      command: TYPED_FOLDERS.map((folder) => `tsc -p ${folder}`).join(' && '),
      needs: ['map'],
    },
    {
      name: 'circles',
      command: 'depcruise --config ../.dependency-cruiser.js ..',
      // It reads the app's "@/" from the working folder.
      folder: 'frontend',
      needs: ['map'],
    },
    { name: 'prettier', command: 'prettier --check .' },
    {
      name: 'steiger',
      command: 'steiger src --fail-on-warnings',
      folder: 'frontend',
    },
  ],
  [
    {
      name: 'phones',
      command: 'tsx scripts/exportApp.ts phones',
      env: LARGE_NURSERY,
      needs: ['map'],
    },
    { name: 'vitest', command: 'vitest run --maxWorkers 2' },
    {
      name: 'jest',
      command: 'jest --ci --maxWorkers 2',
      env: LARGE_NURSERY,
      folder: 'frontend',
      needs: ['map'],
    },
  ],
  [
    {
      name: 'playwright',
      command: 'playwright test --forbid-only',
      folder: 'frontend',
      needs: ['map', 'web'],
    },
  ],
  [
    {
      name: 'acceptance',
      command: 'playwright test --grep @acceptance',
      folder: 'frontend',
      needs: ['map', 'web'],
      onRequest: true,
    },
  ],
];

function refuse(message: string): never {
  console.error(message);
  process.exit(1);
}

function chooseSteps(names: string[]): Step[] {
  const steps = STAGES.flat();
  if (names.length === 0) return steps.filter((step) => !step.onRequest);
  const wanted = names.flatMap((name) => {
    const step =
      steps.find((candidate) => candidate.name === name) ??
      refuse(
        `There is no step "${name}". The steps are: ${steps.map((known) => known.name).join(', ')}.`
      );
    return [name, ...(step.needs ?? [])];
  });
  return steps.filter((step) => wanted.includes(step.name));
}

function requireChromium(): void {
  if (existsSync(launchOptions.executablePath ?? chromium.executablePath()))
    return;
  refuse(
    [
      'The browser tests need Chromium, and none was found. Do one of these:',
      '  apt-get install chromium          (Debian)',
      '  npx playwright install chromium   (elsewhere)',
      '  set CHROMIUM to the path of a Chrome or Chromium program',
    ].join('\n')
  );
}

function runStage(steps: Step[]): Promise<CloseEvent[]> {
  const commands = steps.map(({ name, command, folder = '.', env }) => ({
    name,
    command,
    cwd: join(ROOT, folder),
    env,
  }));
  return concurrently(commands, {
    maxProcesses: AT_ONCE,
    group: true,
    raw: steps.length === 1,
  }).result.catch((events: CloseEvent[]) => events);
}

function summaryLine({ command, exitCode, timings }: CloseEvent): string {
  const seconds = timings.durationSeconds.toFixed(0).padStart(4);
  return `${command.name.padEnd(10)} ${seconds} s  ${exitCode === 0 ? 'ok' : 'FAILED'}`;
}

const chosen = chooseSteps(process.argv.slice(2));
if (chosen.some((step) => step.command.startsWith('playwright')))
  requireChromium();

// concurrently would report an interrupted command as a success, and the next stage would start.
process.once('SIGINT', () => process.exit(130));

const finished: CloseEvent[] = [];
const failed = new Set<string>();
for (const stage of STAGES) {
  const steps = stage.filter(
    (step) =>
      chosen.includes(step) && !step.needs?.some((name) => failed.has(name))
  );
  if (steps.length === 0) continue;
  for (const event of await runStage(steps)) {
    finished.push(event);
    if (event.exitCode !== 0) failed.add(event.command.name);
  }
}

// The acceptance run closes with Playwright's own count.
if (finished.at(-1)?.command.name !== 'acceptance')
  console.log(`\n${finished.map(summaryLine).join('\n')}`);
process.exitCode = failed.size > 0 ? 1 : 0;
