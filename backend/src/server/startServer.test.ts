import { mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '.';
import { lanToken } from './lanToken';

async function standIn() {
  const server = await startServer({ standIn: true });
  onTestFinished(server.close);
  const send = (method, path, body) =>
    fetch(server.url + path, {
      method,
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
  return {
    server,
    send,
    tell: (behaviour) => send('PUT', '/stand-in', behaviour),
    geocode: (query) => send('POST', '/geocode', { query }),
  };
}

test('the stand-in drives straight lines at 50 km/h', async () => {
  const { send } = await standIn();
  const coordinates = [
    { lat: 0, lon: 0 },
    { lat: 1, lon: 0 },
  ];
  const reply = await send('POST', '/matrix', {
    coordinates,
    vehicle: { type: 'van' },
    departAt: '2027-03-02T08:00:00Z',
  });
  const { km, minutes } = await reply.json();
  expect([km[0][1], minutes[0][1]]).toEqual([
    expect.closeTo(111.195),
    expect.closeTo(133.434),
  ]);
});

test('the stand-in is ambiguous, fails or delays when told, until it is reset', async () => {
  const { tell, geocode } = await standIn();
  await tell({ ambiguous: true });
  expect(await (await geocode('1 High St')).json()).toMatchObject([
    { exact: false },
    { exact: false },
  ]);

  await tell({ fail: true });
  const failed = await geocode('1 High St');
  expect([failed.status, failed.headers.get('retry-after')]).toEqual([
    503,
    '1',
  ]);

  await tell({ delayMs: 500 });
  const delayed = geocode('1 High St');
  expect(await Promise.race([delayed, sleep(100, 'waiting')])).toBe('waiting');
  await delayed;

  expect((await tell({ delay: 1 })).status).toBe(400);
  await tell({});
  expect(await (await geocode('1 High St')).json()).toMatchObject([
    { exact: true },
  ]);
  expect(await (await geocode('1 Ambiguous St')).json()).toHaveLength(2);
});

test('closing lets a call under way finish, then frees the port', async () => {
  const { server, tell, geocode } = await standIn();
  await expect(
    startServer({ standIn: true, port: server.port })
  ).rejects.toThrow(`Port ${server.port} is in use.`);
  await tell({ delayMs: 600 });
  const underWay = geocode('1 High St');
  await sleep(300);
  await server.close();
  expect((await underWay).status).toBe(200);
  await (await startServer({ standIn: true, port: server.port })).close();
});

test('the token is private, lasts, and is never an empty one', async () => {
  const dir = mkdtempSync(join(tmpdir(), 'config-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  const first = await lanToken(dir);
  expect(first.token).toHaveLength(32);
  expect(statSync(first.tokenPath).mode & 0o777).toBe(0o600);
  expect(await lanToken(dir)).toEqual(first);

  writeFileSync(first.tokenPath, '');
  await expect(lanToken(dir)).rejects.toThrow('Delete it to get a new token');
});
