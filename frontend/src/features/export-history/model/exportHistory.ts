import type { Units } from '@route-optimizer/core/model';
import { csvHeader, csvRows } from '@route-optimizer/core/wording';
import { readProofs } from '@/entities/proof';
import { loadPlan } from '@/entities/route';
import { assertUnlocked } from '@/shared/entitlements';
import { shareCsv } from '../lib/shareCsv';

// One name, so that each export replaces the last in the cache.
const FILE_NAME = 'route-history.csv';

export async function exportHistory(
  routeIds: readonly string[],
  units: Units
): Promise<void> {
  await assertUnlocked('history-export');
  await shareCsv(FILE_NAME, async (append) => {
    append(csvHeader(units));
    for (const routeId of routeIds) {
      const plan = await loadPlan(routeId);
      if (plan) append(csvRows(plan, await readProofs(routeId), units));
    }
  });
}
