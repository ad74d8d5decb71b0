import { randomUUID } from 'node:crypto';
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import { ApiError, type Logger } from '../common';
import { guardCalls, guardServer, type Access } from './access';
import { serveOperations } from './apiRoutes';
import { asksForPage, serveBrowserBuild } from './browserBuild';
import { MAX_BODY_BYTES, sendFailure } from './failures';
import type { Services } from './services';

const RECEIVE_TIMEOUT_MS = 60_000;

export interface AppOptions {
  services: Services;
  access: Access;
  log: Logger;
  webDir?: string;
  /** Adds calls beside the API's, behind the same guards. */
  extraRoutes?: (api: FastifyInstance) => void;
}

export async function createApp(options: AppOptions): Promise<FastifyInstance> {
  const { services, access, log, webDir, extraRoutes } = options;
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: RECEIVE_TIMEOUT_MS,
    genReqId: () => randomUUID(),
    trustProxy: access.kind === 'lan' && access.proxies,
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) =>
      sendFailure(log, error, request, reply),
  });
  app.removeContentTypeParser('text/plain');
  app.setErrorHandler<FastifyError>((error, request, reply) =>
    sendFailure(log, error, request, reply)
  );
  app.setNotFoundHandler(async (request, reply) => {
    if (webDir && asksForPage(request)) return reply.sendFile('index.html');
    throw new ApiError('not_found', 'There is no such call or file.');
  });

  await guardServer(app, access);
  if (access.kind === 'lan') {
    // Over loopback, compressing takes longer than sending.
    await app.register(import('@fastify/compress'), {
      encodings: ['gzip'],
      zlibOptions: { level: 3 },
      globalDecompression: false,
    });
  }
  if (webDir) await serveBrowserBuild(app, webDir);
  await app.register(async (api) => {
    api.addHook('onRequest', async (_, reply) => {
      // Tiles left in an HTTP cache would tell where a deleted route went.
      reply.header('cache-control', 'no-store');
    });
    await guardCalls(api, access);
    await serveOperations(api, services);
    extraRoutes?.(api);
  });
  return app;
}
