import { type Plan, statusOf } from '@route-optimizer/core/model';
import type { Formats } from '@route-optimizer/core/wording';
import { photoThumbnail, readProofs } from '@/entities/proof';
import { assertUnlocked } from '@/shared/entitlements';
import { printPage } from '../lib/printPage';
import { routeHtml, type PrintedProof } from '../lib/routeHtml';

export async function printRoute(plan: Plan, formats: Formats): Promise<void> {
  await assertUnlocked('print');
  const { id } = plan.route;
  const printed: PrintedProof[] = [];
  for (const proof of statusOf(plan) === 'completed'
    ? await readProofs(id)
    : []) {
    // One stop at a time, to bound the memory. A lost file is named on the page.
    const photos = await Promise.all(
      proof.photoUris.map((name) => photoThumbnail(id, name).catch(() => null))
    );
    printed.push({ ...proof, photos });
  }
  await printPage(routeHtml(plan, printed, formats));
}
