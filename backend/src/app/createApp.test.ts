import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { afterAll, describe, expect, test } from 'vitest';
import { parse } from 'yaml';
import { createApp } from '.';
import generated from '../generated/openapi.json';
import { createStandIn } from '../stand-in';
import { CALLS_PER_MINUTE } from './access';

const document = parse(
  readFileSync(new URL('../../openapi.yaml', import.meta.url), 'utf8')
);
const CALLS = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.keys(methods).map((method) => ({
    method,
    url: path.replace(/\{\w+\}/g, '0'),
  }))
);
const TOKEN = 'a-token-of-sufficient-length';
const LAN = { kind: 'lan', token: TOKEN };
const PHONE = {
  remoteAddress: '192.168.1.20',
  headers: { host: '192.168.1.2:8790', authorization: `Bearer ${TOKEN}` },
};
const SCRIPT = '/_expo/index-0123456789abcdef0123456789abcdef.js';

const webDir = mkdtempSync(join(tmpdir(), 'web-'));
mkdirSync(join(webDir, '_expo'));
writeFileSync(join(webDir, 'index.html'), '<title>App</title>');
writeFileSync(join(webDir, SCRIPT), 'run();'.repeat(1000));
afterAll(() => rmSync(webDir, { recursive: true }));

async function appWith({ services, ...options } = {}) {
  const lines = [];
  const app = await createApp({
    services: { ...createStandIn().services, ...services },
    access: { kind: 'loopback', allowedOrigins: ['http://localhost:8081'] },
    log: { info: (line) => lines.push(line), warn: (line) => lines.push(line) },
    ...options,
  });
  return { app, lines };
}

describe('the OpenAPI file', () => {
  test('is what src/generated was made from (npx tsx backend/scripts/generate.ts)', () => {
    expect(generated).toEqual(document);
  });

  test('lists exactly the served endpoints', async () => {
    const { app } = await appWith();
    await app.ready();
    const served = [
      ...app
        .printRoutes({ commonPrefix: false })
        .matchAll(/(\/\S*) \((\w+)\)/g),
    ];
    expect(served).toHaveLength(CALLS.length);
    for (const call of CALLS)
      expect((await app.inject(call)).statusCode).not.toBe(404);
  });

  test('bounds every string, list and number of a request', () => {
    function unbounded(schema, path) {
      if (schema.$ref)
        return unbounded(
          document.components.schemas[schema.$ref.split('/').at(-1)],
          path
        );
      const limits = {
        string: ['maxLength'],
        array: ['maxItems'],
        number: ['minimum', 'maximum'],
        integer: ['minimum', 'maximum'],
      };
      const own =
        !schema.enum && limits[schema.type]?.some((limit) => !(limit in schema))
          ? [path]
          : [];
      const children = Object.entries({
        ...schema.properties,
        ...(schema.items && { item: schema.items }),
      });
      return [
        ...own,
        ...children.flatMap(([name, child]) =>
          unbounded(child, `${path}.${name}`)
        ),
      ];
    }
    const bodies = Object.entries(document.paths).flatMap(
      ([path, { post }]) => {
        const body = post?.requestBody.content['application/json'];
        return body ? unbounded(body.schema, path) : [];
      }
    );
    expect(bodies).toEqual([]);
  });
});

describe('on loopback', () => {
  test.each([
    ['a command', {}],
    [
      'its own page',
      { origin: 'http://localhost:8790', 'sec-fetch-site': 'same-origin' },
    ],
    [
      'an allowed origin',
      { origin: 'http://localhost:8081', 'sec-fetch-site': 'same-site' },
    ],
  ])('%s may call', async (_, headers) => {
    const { app } = await appWith();
    const reply = await app.inject({
      url: '/status',
      headers: { host: 'localhost:8790', ...headers },
    });
    expect(reply.statusCode).toBe(200);
  });

  test.each([
    ['another site', { origin: 'https://example.com' }],
    ['another local port', { origin: 'http://localhost:3000' }],
    ['a sandboxed frame', { origin: 'null' }],
    ["another site's image", { 'sec-fetch-site': 'cross-site' }],
    [
      'a rebound name',
      { host: 'example.com:8790', origin: 'http://example.com:8790' },
    ],
    ['a name that starts like ours', { host: 'localhost.example.com' }],
  ])('%s may not', async (_, headers) => {
    const { app } = await appWith();
    for (const call of CALLS) {
      const reply = await app.inject({
        ...call,
        headers: { host: 'localhost:8790', ...headers },
      });
      expect([reply.statusCode, reply.json().code]).toEqual([
        403,
        'forbidden_origin',
      ]);
      expect(reply.headers['access-control-allow-origin']).toBeUndefined();
    }
  });

  test('an allowed origin passes its preflight and can read a refusal', async () => {
    const { app } = await appWith();
    const headers = {
      origin: 'http://localhost:8081',
      'access-control-request-method': 'POST',
    };
    for (const [method, status] of [
      ['OPTIONS', 204],
      ['POST', 400],
    ]) {
      const reply = await app.inject({ method, url: '/matrix', headers });
      expect(reply).toMatchObject({
        statusCode: status,
        headers: { 'access-control-allow-origin': headers.origin },
      });
    }
  });
});

describe('on a network', () => {
  test.each([undefined, 'Bearer ', `Bearer ${TOKEN}x`, TOKEN])(
    'no call works with %s',
    async (authorization) => {
      const { app } = await appWith({ access: LAN, webDir });
      for (const remoteAddress of [PHONE.remoteAddress, '127.0.0.1']) {
        for (const call of CALLS) {
          const reply = await app.inject({
            ...call,
            remoteAddress,
            headers: authorization ? { authorization } : {},
          });
          expect([reply.statusCode, reply.json().code]).toEqual([
            401,
            'unauthorized',
          ]);
        }
      }
    }
  );

  test.each([
    ['a named proxy', '127.0.0.1', [599, 599, 598]],
    ['anyone else', '192.168.1.20', [599, 598, 597]],
  ])(
    'forwarded addresses count only from a named proxy: %s',
    async (_, remoteAddress, expected) => {
      const { app } = await appWith({
        access: { ...LAN, proxies: 'loopback' },
      });
      const left = [];
      for (const client of ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1']) {
        const headers = { 'x-forwarded-for': client };
        const reply = await app.inject({
          url: '/status',
          remoteAddress,
          headers,
        });
        expect(reply.statusCode).toBe(401);
        left.push(Number(reply.headers['x-ratelimit-remaining']));
      }
      expect(left).toEqual(expected);
    }
  );

  test('a server without a token refuses calls through a proxy', async () => {
    const { app } = await appWith();
    const reply = await app.inject({
      url: '/status',
      headers: { 'x-forwarded-for': '192.0.2.1' },
    });
    expect(reply.statusCode).toBe(403);
    expect(reply.json().message).toContain('--behind-proxy');
  });

  test('calls are limited for each client, wrong guesses included and tiles apart', async () => {
    const { app } = await appWith({ access: LAN });
    for (let call = 1; call < CALLS_PER_MINUTE.other; call++)
      await app.inject({ ...PHONE, headers: {}, url: '/status' });
    expect((await app.inject({ ...PHONE, url: '/status' })).statusCode).toBe(
      200
    );

    const refused = await app.inject({
      ...PHONE,
      method: 'POST',
      url: '/geocode',
      body: { query: 'a' },
    });
    expect([refused.statusCode, refused.json().code]).toEqual([
      429,
      'rate_limited',
    ]);
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
    expect(
      (await app.inject({ ...PHONE, url: '/tiles/0/0/0' })).statusCode
    ).toBe(204);
    expect(
      (
        await app.inject({
          ...PHONE,
          remoteAddress: '192.168.1.21',
          url: '/status',
        })
      ).statusCode
    ).toBe(200);
  });

  test('replies are compressed once', async () => {
    const { app } = await appWith({
      access: LAN,
      webDir,
      services: { tile: () => gzipSync('tile'.repeat(999)) },
    });
    const headers = { ...PHONE.headers, 'accept-encoding': 'gzip' };
    const batch = await app.inject({
      method: 'POST',
      url: '/geocode/batch',
      headers,
      body: { queries: Array(50).fill('a') },
    });
    expect(JSON.parse(gunzipSync(batch.rawPayload))).toHaveLength(50);
    expect(
      String(
        gunzipSync((await app.inject({ url: SCRIPT, headers })).rawPayload)
      )
    ).toMatch(/^run/);
    expect(
      String(
        gunzipSync(
          (await app.inject({ url: '/tiles/0/0/0', headers })).rawPayload
        )
      )
    ).toMatch(/^tile/);
    expect((await app.inject({ ...PHONE, url: '/tiles/0/0/0' })).body).toMatch(
      /^tile/
    );
  });
});

test('the browser build is served at any screen address, and nothing outside it', async () => {
  const { app } = await appWith({ access: LAN, webDir });
  for (const url of ['/', '/routes/12']) {
    const page = await app.inject({ url, headers: { accept: 'text/html' } });
    expect(page).toMatchObject({
      statusCode: 200,
      body: '<title>App</title>',
      headers: { 'cache-control': 'no-cache' },
    });
  }
  expect((await app.inject(SCRIPT)).headers['cache-control']).toContain(
    'immutable'
  );
  expect((await app.inject('/missing.js')).json().code).toBe('not_found');
  expect(
    (await app.inject('/..%2f..%2fpackage.json')).statusCode
  ).toBeGreaterThanOrEqual(400);
});

test('the log holds no address, coordinate, tile position or token', async () => {
  function quoteRequest(...request) {
    throw new Error(`failed\n    at ${JSON.stringify(request)}`);
  }
  const services = { geocode: quoteRequest, tile: quoteRequest };
  const { app, lines } = await appWith({ access: LAN, services });
  const body = {
    query: '8 Secret Lane',
    near: { lat: 39.4206, lon: -76.7818 },
  };
  const failed = await app.inject({
    ...PHONE,
    method: 'POST',
    url: '/geocode',
    body,
  });
  await app.inject({ ...PHONE, url: '/tiles/14/14697/16236' });
  await app.inject({ url: `/tiles/14/14697/16236?token=${TOKEN}` });
  await app.inject({ ...PHONE, url: '/tiles/14/14697/%zz' });
  await app.inject({
    method: 'POST',
    url: '/geocode',
    headers: { ...PHONE.headers, 'content-type': 'application/json' },
    body: '8 Secret Lane',
  });

  expect(failed.json()).toMatchObject({
    code: 'internal',
    message: expect.not.stringContaining('Secret'),
  });
  expect(lines).toHaveLength(5);
  expect(lines[0]).toMatch(
    `POST /geocode 500 internal ${failed.json().traceId} Error\n    at Object.quoteRequest`
  );
  expect(lines.join()).not.toMatch(
    new RegExp(`Secret|39\\.42|76\\.78|\\b14697\\b|${TOKEN}`)
  );
});
