import { searchWordsOf } from '@route-optimizer/core/model';
import { draftPlan, testContext } from '@route-optimizer/core/planningFixtures';
import { storeAs } from '@test/plans';
import { findCompletedStops } from './stopSearch';

const ROUTES = {
  old: [
    { address: '12 Mühlenweg', externalId: 'A-1042' },
    { address: '7 Oak Street', tags: ['cold'] },
  ],
  new: [{ address: '9 Oak Street', label: 'O’Neill' }],
};

test.each([
  ['muhlenweg 12', ['12 Mühlenweg']],
  ['a1042', ['12 Mühlenweg']],
  ['oak', ['9 Oak Street', '7 Oak Street']],
  ["o'neill", ['9 Oak Street']],
  ['cold', ['7 Oak Street']],
  ['12 oak', []],
  ["oak') OR 1=1 --", []],
])('%j finds %j', async (query, addresses) => {
  const routeIds = [];
  for (const [name, visits] of Object.entries(ROUTES)) {
    const { route } = await storeAs(
      'completed',
      draftPlan({ visits }, testContext(name))
    );
    routeIds.unshift(route.id);
  }
  const found = await findCompletedStops(
    routeIds,
    searchWordsOf(query),
    50,
    new AbortController().signal
  );
  expect(found.map(({ address }) => address)).toEqual(addresses);
});
