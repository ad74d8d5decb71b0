import { createHash, timingSafeEqual } from 'node:crypto';
import cors from '@fastify/cors';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../common';

export type Access =
  | { kind: 'loopback'; allowedOrigins: string[] }
  | {
      kind: 'lan';
      token: string;
      /** Addresses whose X-Forwarded-For is believed. */
      proxies?: string;
    };

/** For each client address. Saving a long route's map takes thousands of tiles. */
export const CALLS_PER_MINUTE = { tiles: 6000, other: 600 };

const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/i;
const CORS = {
  exposedHeaders: ['retry-after'],
  maxAge: 7200,
  strictPreflight: false,
};

function comesFromOtherPage(
  { headers }: FastifyRequest,
  allowedOrigins: string[]
): boolean {
  if (headers.origin !== undefined) {
    return (
      headers.origin !== `http://${headers.host}` &&
      !allowedOrigins.includes(headers.origin)
    );
  }
  // Images and scripts are fetched without an Origin.
  return (
    headers['sec-fetch-site'] === 'cross-site' ||
    headers['sec-fetch-site'] === 'same-site'
  );
}

function sha256(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

function isTileCall(request: FastifyRequest): boolean {
  return request.routeOptions.url?.startsWith('/tiles/') ?? false;
}

/** Rules for everything served, the browser build included. */
export async function guardServer(
  app: FastifyInstance,
  access: Access
): Promise<void> {
  if (access.kind === 'lan') {
    // A browser never sends a bearer token by itself, so the origin proves nothing here.
    await app.register(cors, { ...CORS, origin: '*' });
    return;
  }
  app.addHook('onRequest', async ({ headers }) => {
    // A proxy on this machine would otherwise open the server to everyone, with no token.
    if (headers['x-forwarded-for'] ?? headers['x-real-ip'] ?? headers.forwarded)
      throw new ApiError(
        'forbidden_origin',
        'Start this server with --behind-proxy to reach it through a proxy.'
      );
    // A page that points its own name at 127.0.0.1 (DNS rebinding) still sends that name.
    if (!LOOPBACK_HOST.test(headers.host ?? '')) {
      throw new ApiError(
        'forbidden_origin',
        'This server answers only as localhost. Start it with --lan to use another name.'
      );
    }
  });
  await app.register(cors, { ...CORS, origin: access.allowedOrigins });
}

/** Rules for API calls. They apply before a body is read. */
export async function guardCalls(
  api: FastifyInstance,
  access: Access
): Promise<void> {
  if (access.kind === 'loopback') {
    api.addHook('onRequest', async (request) => {
      if (comesFromOtherPage(request, access.allowedOrigins)) {
        throw new ApiError(
          'forbidden_origin',
          'A page from another origin cannot use this server. See --allow-origin.'
        );
      }
    });
    return;
  }
  await api.register(import('@fastify/rate-limit'), {
    timeWindow: 60_000,
    keyGenerator: (request) => `${request.ip} ${isTileCall(request)}`,
    max: (request) =>
      isTileCall(request) ? CALLS_PER_MINUTE.tiles : CALLS_PER_MINUTE.other,
    errorResponseBuilder: (_, { max, ttl }) =>
      new ApiError(
        'rate_limited',
        `At most ${max} calls a minute are allowed.`,
        {
          retryAfterSeconds: Math.ceil(ttl / 1000),
        }
      ),
  });
  const expected = sha256(access.token);
  // After the limiter's onRequest hook, so that wrong guesses count too.
  api.addHook('preParsing', async ({ headers }) => {
    const given = /^Bearer (.*)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
    if (!timingSafeEqual(sha256(given), expected)) {
      throw new ApiError(
        'unauthorized',
        'This server needs its token, as "Authorization: Bearer".'
      );
    }
  });
}
