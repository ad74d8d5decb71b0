import type { ImportBatch } from '@route-optimizer/core/model';
import type { Connection } from '@/shared/storage';

export function storeImportBatch(
  connection: Connection,
  batch: ImportBatch
): Promise<void> {
  return connection.runAsync(
    'INSERT OR REPLACE INTO import_batches VALUES (?, ?, ?)',
    [batch.id, batch.routeId, JSON.stringify(batch)]
  );
}
