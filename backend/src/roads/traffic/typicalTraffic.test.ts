import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import {
  ESTIMATED_PROFILE,
  hourlyFactors,
  readTrafficProfile,
  typicalFactor,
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
  expect(typicalFactor(ESTIMATED_PROFILE, BERLIN, instant)).toBe(1);
  expect(typicalFactor(ESTIMATED_PROFILE, DELHI, instant)).toBe(1.25);
});

it('keeps the rush at 08:00 after the clocks change', () => {
  const factors = hourlyFactors(
    ESTIMATED_PROFILE,
    BERLIN,
    Date.parse('2027-03-27T00:00:00+01:00')
  );
  expect(factors.slice(54, 57)).toEqual([1.2, 1.25, 1.16]);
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
    typicalFactor(
      await readTrafficProfile(path),
      BERLIN,
      Date.parse('2027-03-02T12:00:00Z')
    )
  ).toBe(1.5);
});

it('names what is wrong with a profile', async () => {
  await expect(
    readTrafficProfile(await profileFile({ monday: [1] }))
  ).rejects.toThrow(/24 factors[^]*tuesday/);
});
