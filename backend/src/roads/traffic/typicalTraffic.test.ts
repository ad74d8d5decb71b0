import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import {
  ESTIMATED_PROFILE,
  trafficByHour,
  readTrafficProfile,
  typicalFactors,
} from './typicalTraffic';

const BERLIN = { lat: 52.52, lon: 13.4 };
const DELHI = { lat: 28.61, lon: 77.2 };

async function profileFile(content: unknown) {
  const dir = await mkdtemp(join(tmpdir(), 'profile-'));
  onTestFinished(() => rm(dir, { recursive: true }));
  await writeFile(join(dir, 'profile.json'), JSON.stringify(content));
  return join(dir, 'profile.json');
}

it('reads the hour from the clock of the place', () => {
  const instant = Date.parse('2027-03-02T02:30:00Z');
  expect(typicalFactors(ESTIMATED_PROFILE, BERLIN, instant).urban).toBe(1);
  expect(typicalFactors(ESTIMATED_PROFILE, DELHI, instant).urban).toBe(
    ESTIMATED_PROFILE.urban[2][8]
  );
});

it('keeps the rush at 08:00 after the clocks change', () => {
  const factors = trafficByHour(
    ESTIMATED_PROFILE,
    BERLIN,
    Date.parse('2027-03-27T00:00:00+01:00')
  );
  expect(factors.urban.slice(54, 57)).toEqual(
    ESTIMATED_PROFILE.urban[1].slice(7, 10)
  );
});

it("takes the operator's profile", async () => {
  const days = [
    'monday',
    'tuesday',
    'wednesday',
    'thursday',
    'friday',
    'saturday',
    'sunday',
  ];
  const path = await profileFile(
    Object.fromEntries(
      days.map((day, index) => [day, Array(24).fill(1 + index / 2)])
    )
  );
  expect(
    typicalFactors(
      await readTrafficProfile(path),
      BERLIN,
      Date.parse('2027-03-02T12:00:00Z')
    )
  ).toEqual({ urban: 1.5, rural: 1.5 });
});

it('names what is wrong with a profile', async () => {
  await expect(
    readTrafficProfile(await profileFile({ monday: [1] }))
  ).rejects.toThrow(/24 factors[^]*tuesday/);
});
