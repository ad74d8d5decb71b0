import { resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

const HASHED_FILE_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Serves the files of an Expo web export. */
export async function serveBrowserBuild(
  app: FastifyInstance,
  webDir: string
): Promise<void> {
  await app.register(fastifyStatic, {
    root: resolve(webDir),
    dotfiles: 'allow',
    cacheControl: false,
    setHeaders(response, path) {
      const cache = HASHED_FILE_NAME.test(path)
        ? 'max-age=31536000, immutable'
        : 'no-cache';
      response.setHeader('cache-control', cache);
      response.setHeader('content-security-policy', "frame-ancestors 'self'");
      // SQLite in the browser needs an isolated page.
      response.setHeader('cross-origin-opener-policy', 'same-origin');
      response.setHeader('cross-origin-embedder-policy', 'credentialless');
    },
  });
}

/** The app has one page, which draws whichever screen the address names. */
export function asksForPage({ method, headers }: FastifyRequest): boolean {
  return method === 'GET' && (headers.accept?.includes('text/html') ?? false);
}
