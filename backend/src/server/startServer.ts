import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { createApp, type Access, type AppOptions } from '../app';
import { SetupError, type Logger } from '../common';
import type { Status } from '../generated';
import { lanToken, type LanToken } from './lanToken';
import type { RegionOptions } from './regionServices';
import { defaultCacheDir, defaultConfigDir } from './settings';

/** How long calls under way may take to finish once the server is closing. */
const GRACE_MS = 5000;
const SILENT: Logger = { info() {}, warn() {} };

export interface ServerOptions extends Partial<RegionOptions> {
  /** Any free port when left out. */
  port?: number;
  standIn?: boolean;
  lan?: boolean;
  /** A proxy passes calls on: from this machine, or from these addresses. */
  behindProxy?: true | string;
  allowOrigin?: string[];
  /** A browser build may still be under way while the region is prepared. */
  webDir?: string | Promise<string>;
}

export interface RunningServer {
  url: string;
  port: number;
  lan?: LanToken;
  listensOnNetwork: boolean;
  status: Status;
  close: () => Promise<void>;
}

async function openBackend(
  options: ServerOptions,
  log: Logger
): Promise<Pick<AppOptions, 'services' | 'extraRoutes'>> {
  if (options.standIn) return (await import('../stand-in')).createStandIn();
  const { openRegionServices } = await import('./regionServices');
  const cacheDir = options.cacheDir ?? defaultCacheDir();
  return { services: await openRegionServices({ ...options, cacheDir, log }) };
}

async function listen(
  app: FastifyInstance,
  { port = 0, lan }: ServerOptions
): Promise<number> {
  await app
    .listen({ port, host: lan ? '0.0.0.0' : '127.0.0.1' })
    .catch((error: NodeJS.ErrnoException) => {
      const cause =
        error.code === 'EADDRINUSE'
          ? 'is in use'
          : `cannot be opened (${error.code})`;
      throw new SetupError(
        `Port ${port} ${cause}. Choose another with --port.`
      );
    });
  return (app.server.address() as AddressInfo).port;
}

async function drain(app: FastifyInstance): Promise<void> {
  // A kept-alive connection turns idle only when its call ends, after close() has looked.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const cutOff = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(cutOff);
}

/** Resolves once the region is ready and the port is open. */
export async function startServer(
  options: ServerOptions = {}
): Promise<RunningServer> {
  const { log = SILENT, behindProxy } = options;
  const proxies = behindProxy === true ? 'loopback' : behindProxy;
  const lan =
    options.lan || proxies ? await lanToken(defaultConfigDir()) : undefined;
  const access: Access = lan
    ? { kind: 'lan', token: lan.token, proxies }
    : { kind: 'loopback', allowedOrigins: options.allowOrigin ?? [] };
  const backend = await openBackend(options, log);
  try {
    const webDir = await options.webDir;
    const app = await createApp({ ...backend, access, log, webDir });
    const port = await listen(app, options);
    return {
      url: `http://localhost:${port}`,
      port,
      lan,
      listensOnNetwork: options.lan ?? false,
      status: backend.services.status(),
      async close() {
        await drain(app);
        await backend.services.close();
      },
    };
  } catch (error) {
    await backend.services.close();
    throw error;
  }
}
