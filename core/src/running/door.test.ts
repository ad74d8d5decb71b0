import { expect, it } from 'vitest';
import { between, routeTotalsOf } from '../model';
import { north, visitsOf } from '../planningFixtures';
import { runOf } from '../runningFixtures';
import { atFirstAddress, currentDoor } from './door';

const HERE = { ...north(5), address: '5 Mill Lane' };

it('delivers a door in one step, and counts the drive once', async () => {
  const run = (await runOf({}, [HERE, HERE, {}])).act('start', '09:00');
  run.act('deliver', '09:08', { alsoIds: [run.idOf(2)] });
  expect(run.order()).toBe('1d 2d 3p');
  expect(routeTotalsOf(run.plan).km).toBeCloseTo(15);
});

it('fails one parcel alone, and the others keep the arrival', async () => {
  const due = { ...HERE, serviceMin: 1, hours: between(null, '09:10') };
  const run = await runOf({}, [due, due, due]);
  run.act('start', '09:00').act('arrive', '09:05');
  run.act('fail', '09:12', { stopId: run.idOf(2), reason: 'Damaged' });
  expect(run.order()).toBe('2f 1a 3p');
  run.act('deliver', '09:14', { alsoIds: [run.idOf(3)] });
  expect(visitsOf(run.plan).map(({ onTime }) => onTime)).toEqual([
    true,
    true,
    true,
  ]);
  expect(routeTotalsOf(run.plan).km).toBeCloseTo(5);
});

it('refuses a parcel of another door', async () => {
  const run = (await runOf()).act('start', '09:00');
  expect(run.act('deliver', '09:05', { alsoIds: [run.idOf(2)] }).order()).toBe(
    '1p 2p 3p'
  );
});

it('keeps a neighbour’s flat out of the proof, and a later window out of the visit', async () => {
  const run = await runOf({}, [
    { ...HERE, placement: 'first' },
    { ...HERE, address: '5 MILL LANE.' },
    { ...HERE, address: '5 Mill Lane, flat 2' },
    { ...HERE, hours: between('14:00', null), placement: 'last' },
  ]);
  const door = currentDoor(run.act('start', '09:00').plan);
  expect([door.length, atFirstAddress(door).length]).toEqual([3, 2]);
});

it('moves a door whole', async () => {
  const far = north(15);
  const run = (await runOf({}, [{}, far, far])).act('start', '09:00');
  expect(run.act('do-next', '09:00', { stopId: run.idOf(3) }).order()).toBe(
    '2p 3p 1p'
  );
});

it('tries a door again whole, but not a parcel that failed alone', async () => {
  const run = (await runOf({}, [HERE, HERE, HERE, {}])).act('start', '09:00');
  run.act('fail', '09:05', { reason: 'Damaged' });
  run.act('fail', '09:06', { alsoIds: [run.idOf(3)], reason: 'Nobody there' });
  expect(run.act('retry', '09:07', { stopId: run.idOf(3) }).order()).toBe(
    '1f 4p 2p 3p'
  );
});
