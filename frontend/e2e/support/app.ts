import { test as base } from '@playwright/test';

export { expect } from '@playwright/test';

export const test = base.extend({
  context: async ({ context }, provide) => {
    // Against a dev server, a saved file would otherwise reload the page in mid-test.
    await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
    const faults = [];
    context.on('weberror', (fault) => faults.push(fault.error().message));
    await provide(context);
    base.expect(faults).toEqual([]);
  },
});
