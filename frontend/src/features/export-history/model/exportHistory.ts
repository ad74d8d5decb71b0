import {
  csvWriter,
  stopSheet,
  xlsxWriter,
} from '@route-optimizer/core/wording';
import { readProofs } from '@/entities/proof';
import { loadPlan, readExtraNames } from '@/entities/route';
import { getSettings } from '@/entities/settings';
import { assertUnlocked } from '@/shared/entitlements';
import { shareFile, type Append } from '@/shared/outbox';

const WRITERS = { csv: csvWriter, xlsx: xlsxWriter };

export type SheetKind = keyof typeof WRITERS;

/** Shares a spreadsheet with a row for each stop of these routes. */
export async function exportHistory(
  title: string,
  kind: SheetKind,
  routeIds: readonly string[]
): Promise<void> {
  await assertUnlocked('history-export');
  const sheet = stopSheet(getSettings().units, await readExtraNames(routeIds));
  async function write(append: Append): Promise<void> {
    const writer = WRITERS[kind]();
    async function appendAll(pieces: Uint8Array[]): Promise<void> {
      for (const piece of pieces) await append(piece);
    }
    await appendAll(writer.add([sheet.headers]));
    for (const id of routeIds) {
      const plan = await loadPlan(id);
      if (plan)
        await appendAll(writer.add(sheet.rowsOf(plan, await readProofs(id))));
    }
    await appendAll(writer.end());
  }
  await shareFile({ title, kind, write });
}
