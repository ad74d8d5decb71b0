import { spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';

const ROOT = path.join(__dirname, '../../..');
const SERVE = ['--import', 'tsx', 'cli/src/main.ts', 'serve', '--port', '0'];

export interface AppServer {
  url: string;
  stop: () => void;
}

/** Serves the exported browser build from a real backend with these options. */
export async function serveApp(...options: string[]): Promise<AppServer> {
  const server = spawn(
    process.execPath,
    [...SERVE, '--web', 'frontend/dist', ...options],
    {
      cwd: ROOT,
      stdio: ['ignore', 'pipe', 'inherit'],
    }
  );
  for await (const line of createInterface(server.stdout)) {
    const url = /^Ready at (\S+)/.exec(line)?.[1];
    if (url) return { url, stop: () => void server.kill() };
  }
  throw new Error('The server ended before it was ready.');
}
