import assert from 'node:assert';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { ApproachTable, Vehicle } from '../../generated';
import { openRoads, type Roads, type RoadsOptions } from '../openRoads';
import { normalizeExtract } from '../remote/normalizeExtract';
import { resolveVehicle, vehicleKey } from '../vehicles';
import type { MockServer } from './mockServer';
import { osrmServer } from './osrmServer';
import { buildTestRoads, CAR, DEMO_BOUNDS } from './testRoads';
import { buildValhallaTiles, valhallaServer } from './valhallaServer';

export const ENGINES = ['embedded', 'Valhalla', 'OSRM'] as const;

/** Every engine on one map, each built when it is first asked for. */
export class TestEngines {
  private readonly cleanUps: (() => unknown)[] = [];
  private readonly opened = new Map<string, Promise<Roads>>();
  private valhalla?: Promise<MockServer>;
  private extractPath?: Promise<string>;

  constructor(
    private readonly map: string | { write: (path: string) => Promise<void> }
  ) {}

  roads(engine: (typeof ENGINES)[number], vehicle = CAR): Promise<Roads> {
    const key = engine === 'OSRM' ? vehicleKey(vehicle) : engine;
    if (!this.opened.has(key))
      this.opened.set(key, this.build(engine, vehicle));
    return this.opened.get(key)!;
  }

  async open(options: Partial<RoadsOptions>, dir = ''): Promise<Roads> {
    const roads = await openRoads(dir, {
      bounds: DEMO_BOUNDS,
      logger: { info() {}, warn() {} },
      ...options,
    });
    this.cleanUps.push(roads.close);
    return roads;
  }

  async serve(starting: Promise<MockServer>): Promise<MockServer> {
    const server = await starting;
    this.cleanUps.push(server.close);
    return server;
  }

  /** Valhalla's tiles of the map as it is, normalized, or normalized for one vehicle. */
  async tiles(form: 'plain' | 'normalized' | Vehicle): Promise<string> {
    const dir = await this.folder();
    const plain = await this.extract();
    const path = form === 'plain' ? plain : join(dir, 'normalized.osm.pbf');
    if (form !== 'plain')
      await normalizeExtract(
        plain,
        path,
        form === 'normalized' ? undefined : resolveVehicle(form)
      );
    await buildValhallaTiles(path, dir);
    return dir;
  }

  async close(): Promise<void> {
    for (const cleanUp of this.cleanUps.reverse()) await cleanUp();
  }

  private async folder(): Promise<string> {
    const dir = await mkdtemp(join(tmpdir(), 'engines-test-'));
    this.cleanUps.push(() => rm(dir, { recursive: true }));
    return dir;
  }

  private async extract(): Promise<string> {
    const { map } = this;
    if (typeof map === 'string') return map;
    return (this.extractPath ??= this.folder().then(async (dir) => {
      await map.write(join(dir, 'map.osm.pbf'));
      return join(dir, 'map.osm.pbf');
    }));
  }

  private async build(
    engine: (typeof ENGINES)[number],
    vehicle: Vehicle
  ): Promise<Roads> {
    if (engine === 'embedded') {
      const { dir, remove } = await buildTestRoads(await this.extract());
      this.cleanUps.push(remove);
      return this.open({}, dir);
    }
    const { url: valhallaUrl } = await (this.valhalla ??= this.serve(
      this.tiles('normalized').then(valhallaServer)
    ));
    if (engine === 'Valhalla') return this.open({ valhallaUrl });
    const { url } = await this.serve(osrmServer(await this.tiles(vehicle)));
    return this.open({
      valhallaUrl,
      osrm: { url, vehicle },
      // It warns when OSRM is passed by, and then the tests would say nothing of OSRM.
      logger: { info() {}, warn: assert.fail },
    });
  }
}

export function decodeTable(
  table?: ApproachTable
): Record<'seconds' | 'metres', Float32Array> {
  const [seconds, metres] = [table!.seconds, table!.metres].map(
    (text) =>
      new Float32Array(Uint8Array.from(Buffer.from(text, 'base64')).buffer)
  );
  return { seconds, metres };
}
