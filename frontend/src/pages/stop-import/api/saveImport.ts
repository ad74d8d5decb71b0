import { changePlan, storeImportBatch } from '@/entities/route';
import {
  applyImport,
  type ImportChoice,
  type Imported,
} from '../model/selection';

/** The stops, any further routes and the batches are saved in one transaction, or not at all. */
export async function saveImport(
  routeId: string,
  choice: ImportChoice
): Promise<Imported> {
  let imported: Imported = { plans: [], batches: [], added: 0, dropped: 0 };
  await changePlan(
    routeId,
    (plan, context) => {
      imported = applyImport(plan, choice, context);
      return imported.plans[0];
    },
    async ({ connection, put }) => {
      for (const plan of imported.plans.slice(1)) await put(plan);
      for (const batch of imported.batches)
        await storeImportBatch(connection, batch);
    }
  );
  return imported;
}
