import { locatedAt } from '@route-optimizer/core/model';
import { draftPlan } from '@route-optimizer/core/planningFixtures';
import { storeAs } from '@test/plans';
import { readCorrections } from '@/entities/correction';
import { editContext, loadPlan } from '@/entities/route';
import { retypeStop } from './correctStop';

const ELM = { address: '9 Elm St', location: locatedAt({ lat: 1, lon: 2 }) };

async function routeWith(...locations) {
  const visits = locations.map((location) => ({
    address: '4 Oak St',
    location,
  }));
  const { route } = await storeAs(
    'draft',
    draftPlan({ visits }, editContext())
  );
  return async () => (await loadPlan(route.id)).visits;
}

test.each([
  [{ status: 'pending' }, []],
  [locatedAt({ lat: 5, lon: 5 }), []],
  [
    { status: 'failed' },
    [{ address: '4 Oak St', meant: '9 Elm St', lat: 1, lon: 2 }],
  ],
])(
  'an address that is %j and retyped twice leaves %j',
  async (location, remembered) => {
    const visits = await routeWith(location);
    await retypeStop((await visits())[0], { address: '7 Ash St' });
    await retypeStop((await visits())[0], ELM);
    expect([...(await readCorrections()).values()]).toEqual(remembered);
  }
);

test('a pick settles the other stops in doubt at that address, and no found one', async () => {
  const found = locatedAt({ lat: 5, lon: 5 });
  const visits = await routeWith(
    { status: 'failed' },
    { status: 'failed' },
    found
  );
  await retypeStop((await visits())[0], ELM);
  expect(await visits()).toMatchObject([ELM, ELM, { location: found }]);
});
