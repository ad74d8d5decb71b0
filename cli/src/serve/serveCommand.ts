import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Command } from 'commander';
import { runServer, stopSignal } from './runServer';
import { commandWithServeOptions, type ServeFlags } from './serveOptions';

const OWN_WEB_DIR = fileURLToPath(
  new URL(
    import.meta.url.endsWith('.ts') ? '../../../frontend/dist' : './web',
    import.meta.url
  )
);

function holdsApp(dir: string): boolean {
  return existsSync(join(dir, 'index.html'));
}

async function serve(flags: ServeFlags, command: Command): Promise<void> {
  if (flags.web !== undefined && !holdsApp(flags.web)) {
    command.error(`error: ${flags.web} holds no index.html.`);
  }
  const web = flags.web ?? (holdsApp(OWN_WEB_DIR) ? OWN_WEB_DIR : undefined);
  if (!web)
    process.stderr.write(
      'There is no browser build here, so only the API is served.\n'
    );
  await runServer(command, { ...flags, web }, stopSignal());
}

export function serveCommand(): Command {
  return commandWithServeOptions('serve')
    .description('run the backend and the browser build')
    .option(
      '--web <dir>',
      'the browser build to serve (default: the one that came with this command)'
    )
    .action(serve);
}
