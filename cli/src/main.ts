#!/usr/bin/env node
import { Command } from 'commander';
// eslint-disable-next-line import/no-relative-packages -- the command's version is the published package's
import { description, version } from '../../package.json';

const COMMANDS: Record<string, () => Promise<Command>> = {
  serve: async () => (await import('./serve')).serveCommand(),
  read: async () => (await import('./read')).readCommand(),
  plan: async () => (await import('./plan')).planCommand(),
  calibrate: async () => (await import('./calibrate')).calibrateCommand(),
  normalize: async () => (await import('./normalize')).normalizeCommand(),
};

const program = new Command('route-optimizer')
  .description(description)
  .version(version);

// Only the command that was asked for is loaded, so that it starts fast.
const [asked] = process.argv.slice(2);
const loaders = Object.hasOwn(COMMANDS, asked)
  ? [COMMANDS[asked]]
  : Object.values(COMMANDS);
for (const load of loaders) program.addCommand(await load());

await program.parseAsync();
