import { once } from 'node:events';
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { access } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { prepareRegion, sourceOf, watchCache } from '.';
import { openDatabase, writeExtract } from '../common';

// No mode makes a folder read-only for root.
vi.mock('node:fs/promises', async (original) => {
  const real = await original();
  return { ...real, access: vi.fn(real.access) };
});

const NODES = [
  { id: 1, lat: 47, lon: 9.5, tags: {} },
  { id: 2, lat: 47.25, lon: 9, tags: {} },
];
const WAYS = [{ id: 1, refs: [1, 2], tags: { highway: 'primary' } }];

let dir, extract, log;

beforeEach(async () => {
  dir = mkdtempSync(join(tmpdir(), 'region-'));
  extract = join(dir, 'alps-latest.osm.pbf');
  log = { info: vi.fn(), warn: vi.fn() };
  await writeExtract(extract, { nodes: NODES, ways: WAYS });
  return () => rmSync(dir, { recursive: true });
});

function step(version = 1, before = async () => {}) {
  const build = vi.fn(async (input) => {
    writeFileSync(join(input.outputDir, 'data'), 'half');
    await before(input);
    writeFileSync(join(input.outputDir, 'data'), 'whole');
  });
  return { version, build };
}

async function prepare(steps, options = {}, from = extract) {
  return prepareRegion(await sourceOf(from), steps, {
    cacheDir: join(dir, 'cache'),
    log,
    ...options,
  });
}

function cachedParts() {
  const [region] = readdirSync(join(dir, 'cache'));
  return readdirSync(join(dir, 'cache', region))
    .map((name) => name.split('-')[0])
    .sort();
}

const dataOf = (part) => readFileSync(join(part, 'data'), 'utf8');

describe('an extract cut between two blocks', () => {
  const many = (length, make) =>
    Array.from({ length }, (_, at) => ({ id: at + 1, ...make(at) }));
  const nodes = many(50_000, (at) => ({ lat: 47, lon: at / 1e5, tags: {} }));
  const ways = many(25_000, (at) => ({
    refs: [2 * at + 1, 2 * at + 2],
    tags: WAYS[0].tags,
  }));
  const relations = many(8000, () => ({
    members: [],
    tags: { type: 'route' },
  }));

  test.each([
    [{ ways: ways.slice(0, 24_000) }, /cut short.*4% of its nodes/],
    [{ ways, relations }, /cut short.*full block/],
  ])('is refused (%#)', async (rest, cause) => {
    await writeExtract(extract, { nodes, ...rest });
    await expect(prepare({})).rejects.toThrow(cause);
  });

  test('is told from a whole one without relations', async () => {
    await writeExtract(extract, { nodes, ways });
    expect((await prepare({})).name).toBe('alps');
  });
});

describe('damage while serving', () => {
  test('shows in a changed file', async () => {
    const { dirs } = await prepare({ a: step() });
    const health = watchCache(dirs, log);
    await health.check();
    writeFileSync(join(dirs.a, 'data'), 'wh');
    await expect(health.check()).rejects.toThrow(/damaged \(a\). Restart/);
  });

  test('shows in a failed read, and the next start repairs it', async () => {
    const a = step();
    const { dirs } = await prepare({ a });
    const health = watchCache(dirs, log);
    const file = join(dir, 'part.sqlite');
    const db = openDatabase(file);
    onTestFinished(() => db.close());
    db.exec('CREATE TABLE tile (data)');
    const select = db.prepare('SELECT * FROM tile');
    const read = () => select.all();
    writeFileSync(file, Buffer.alloc(8192, 7));
    await expect(health.reading('a', read)).rejects.toThrow(/damaged/);
    await expect(health.check()).rejects.toThrow(/damaged/);
    await prepare({ a });
    expect(a.build).toHaveBeenCalledTimes(2);
  });
});

describe('the cache', () => {
  test('serves from a read-only folder, and says so when it must build', async () => {
    const region = await prepare({ a: step() });
    access.mockRejectedValueOnce(new Error('EROFS'));
    expect(await prepare({ a: step() })).toEqual(region);
    access.mockRejectedValueOnce(new Error('EROFS'));
    await expect(prepare({ a: step(2) })).rejects.toThrow(/read-only.*--cache/);
  });

  test('builds once, and reports progress only then', async () => {
    const [a, onProgress] = [step(), vi.fn()];
    const first = await prepare({ a }, { onProgress });
    expect(first).toMatchObject({
      name: 'alps',
      bounds: { south: 47, west: 9, north: 47.25, east: 9.5 },
    });
    expect(onProgress).toHaveBeenLastCalledWith('a', 1);
    onProgress.mockClear();

    expect(await prepare({ a }, { onProgress })).toEqual(first);
    expect(a.build).toHaveBeenCalledOnce();
    expect(onProgress).not.toHaveBeenCalled();
  });

  test('a new version rebuilds its own part, and a new extract every part', async () => {
    const a = step();
    const ids = [
      (await prepare({ a, b: step(1) })).id,
      (await prepare({ a, b: step(2) })).id,
    ];
    expect(a.build).toHaveBeenCalledTimes(1);

    await writeExtract(extract, {
      nodes: [...NODES, { id: 3, lat: 48, lon: 9, tags: {} }],
      ways: WAYS,
    });
    const changed = await prepare({ a, b: step(2) });
    expect(a.build).toHaveBeenCalledTimes(2);
    expect(changed.bounds.north).toBe(48);
    expect(new Set([...ids, changed.id]).size).toBe(3);
  });

  test.each([
    ['a cut file', (part) => writeFileSync(join(part, 'data'), 'wh')],
    ['changed bytes', (part) => writeFileSync(join(part, 'data'), 'WHOLE')],
    ['a missing file', (part) => rmSync(join(part, 'data'))],
    ['a broken seal', (part) => writeFileSync(join(part, 'seal.json'), '{')],
  ])('is repaired after %s', async (_, damage) => {
    const { dirs } = await prepare({ a: step() });
    await sleep(20);
    damage(dirs.a);
    writeFileSync(
      join(dirname(dirs.a), 'lock'),
      'not a database, and long enough to be read as one'
    );
    expect(dataOf((await prepare({ a: step() })).dirs.a)).toBe('whole');
    expect(log.warn).toHaveBeenCalledWith(
      'The cache is damaged (a). Building that part again.'
    );
  });

  test('a failing step stops the others and leaves no half part', async () => {
    const slow = step(1, ({ signal }) => sleep(60_000, null, { signal }));
    const failing = step(1, () => Promise.reject(new Error('disk full')));
    await expect(prepare({ slow, failing })).rejects.toThrow('disk full');
    expect(cachedParts()).toEqual(['check', 'lock']);
  });

  test('an interrupted build keeps its finished parts', async () => {
    const stop = new AbortController();
    const quick = step();
    const slow = step(1, async ({ signal }) => {
      await vi.waitFor(() => expect(cachedParts()).toContain('quick'));
      stop.abort();
      signal.throwIfAborted();
    });
    await expect(
      prepare({ quick, slow }, { signal: stop.signal })
    ).rejects.toThrow(/abort/);
    expect(dataOf((await prepare({ quick, slow: step() })).dirs.slow)).toBe(
      'whole'
    );
    expect(quick.build).toHaveBeenCalledOnce();
  });

  test('a step that resumes finds what it had written, unless its version has changed', async () => {
    const found = [];
    function stopping(version) {
      async function build({ outputDir }) {
        found.push(readdirSync(outputDir));
        writeFileSync(join(outputDir, 'stage'), '');
        throw new Error('stopped');
      }
      return { version, resumes: true, build };
    }
    for (const version of [1, 1, 2])
      await expect(prepare({ a: stopping(version) })).rejects.toThrow(
        'stopped'
      );
    expect(found).toEqual([[], ['stage'], []]);
  });

  test('clears what a killed build left, and parts unused for a week', async () => {
    const { dirs } = await prepare({ a: step(1), b: step() });
    mkdirSync(join(dirname(dirs.a), 'unfinished-killed'));
    for (const part of [dirs.a, dirs.b]) utimesSync(part, 0, 0);
    await prepare({ a: step(2), b: step() });
    expect(cachedParts()).toEqual(['a', 'b', 'check', 'lock']);
  });

  test('starts at the same time build once', async () => {
    const a = step(1, () =>
      vi.waitFor(() => expect(log.info).toHaveBeenCalledTimes(2), 20_000)
    );
    const regions = await Promise.all([1, 2, 3].map(() => prepare({ a })));
    expect(regions.map(({ dirs }) => dataOf(dirs.a))).toEqual([
      'whole',
      'whole',
      'whole',
    ]);
    expect(a.build).toHaveBeenCalledOnce();
  });
});

test.each([
  ['missing', () => rmSync(extract), /no file at/],
  ['empty', () => writeFileSync(extract, ''), /holds no roads/],
  [
    'XML',
    () => writeFileSync(extract, '<?xml version="1.0"?><osm/>'),
    /damaged or not a .osm.pbf/,
  ],
  [
    'cut short',
    () => writeFileSync(extract, readFileSync(extract).subarray(0, -5)),
    /middle of a block/,
  ],
  [
    'scrambled',
    () => writeFileSync(extract, readFileSync(extract).fill(7, 80, 100)),
    /damaged/,
  ],
  [
    'unsorted',
    () => writeExtract(extract, { nodes: NODES.toReversed(), ways: WAYS }),
    /not sorted: node 1 follows node 2.*osmium sort/,
  ],
  [
    'off the globe',
    () =>
      writeExtract(extract, {
        nodes: NODES.map((node) => ({ ...node, lat: node.lat + 180 })),
        ways: WAYS,
      }),
    /damaged: it has nodes off the globe/,
  ],
  [
    'without roads',
    () => writeExtract(extract, { nodes: NODES, ways: [] }),
    /holds no roads/,
  ],
])(
  'an extract that is %s is refused before any step runs',
  async (_, spoil, message) => {
    await spoil();
    const a = step();
    await expect(prepare({ a })).rejects.toMatchObject({
      name: 'SetupError',
      message: expect.stringMatching(message),
    });
    expect(a.build).not.toHaveBeenCalled();
  }
);

describe('a download', () => {
  async function host(answer) {
    const handler = vi.fn(answer);
    const server = createServer((_, response) => handler(response)).listen(
      0,
      '127.0.0.1'
    );
    await once(server, 'listening');
    onTestFinished(() => server.close());
    return {
      handler,
      url: `http://127.0.0.1:${server.address().port}/alps.osm.pbf?key=secret`,
    };
  }

  const whole = (response) => response.end(readFileSync(extract));

  test('is kept until it is refreshed, and through a refresh that fails', async () => {
    const { handler, url } = await host(whole);
    const first = await prepare({ a: step() }, {}, url);
    handler.mockImplementationOnce((response) =>
      response.end('<html>Sign in</html>')
    );
    await expect(
      prepare({ a: step() }, { refresh: true }, url)
    ).rejects.toThrow(/damaged/);
    expect(await prepare({ a: step() }, {}, url)).toEqual(first);
    expect(handler).toHaveBeenCalledTimes(2);
    expect((await prepare({ a: step() }, { refresh: true }, url)).id).not.toBe(
      first.id
    );
  });

  test.each([
    ['a 404', (response) => response.writeHead(404).end(), /failed: .*404/],
    [
      'a dropped connection',
      (response) =>
        response
          .writeHead(200, { 'content-length': 9999 })
          .write('abc', () => response.destroy()),
      /failed/,
    ],
    [
      'an error page',
      (response) => response.end('<html>Sign in</html>'),
      /damaged or not a/,
    ],
  ])('that meets %s says so and caches nothing', async (_, answer, message) => {
    const { handler, url } = await host(answer);
    const error = await prepare({ a: step() }, {}, url).catch(
      (thrown) => thrown
    );
    expect(error).toMatchObject({
      name: 'SetupError',
      message: expect.stringMatching(message),
    });
    expect(error.message).not.toContain('secret');
    expect(cachedParts()).toEqual(['lock']);

    handler.mockImplementation(whole);
    expect((await prepare({ a: step() }, {}, url)).name).toBe('alps');
  });
});
