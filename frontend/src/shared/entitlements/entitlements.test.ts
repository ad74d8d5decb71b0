import { entitlements, localEntitlements } from './entitlements';

test('a paid feature unlocks on purchase, and stays so after a restart', async () => {
  const catalog = { print: 'pro' } as const;
  const store = localEntitlements(catalog);
  expect(await store.isUnlocked('print')).toBe(false);
  expect(await entitlements.isUnlocked('print')).toBe(true);
  await store.purchase('pro');
  await store.purchase('pro');
  expect(await localEntitlements(catalog).isUnlocked('print')).toBe(true);
  expect(await localEntitlements(catalog).restore()).toEqual(['pro']);
});
