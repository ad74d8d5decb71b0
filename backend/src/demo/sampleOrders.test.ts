import { expect, test } from 'vitest';
import { sampleOrders } from './sampleOrders';

// After a change to the town, `vitest run -u` writes the files again.
test.each([25, 200])(
  'the sample of %i orders is from the present town',
  async (count) => {
    await expect(sampleOrders(count)).toMatchFileSnapshot(
      `../../../samples/wrenford-${count}.csv`
    );
  }
);
