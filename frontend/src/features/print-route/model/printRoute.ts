import type { Plan, Units } from '@route-optimizer/core/planning';
import { photoThumbnail, readProofs } from '@/entities/proof';
import { assertUnlocked } from '@/shared/entitlements';
import { printPage } from '../lib/printPage';
import { routeHtml, type PrintedProof } from '../lib/routeHtml';

export async function printRoute(plan: Plan, units: Units): Promise<void> {
  await assertUnlocked('print');
  const { id, status } = plan.route;
  const printed: PrintedProof[] = [];
  for (const proof of status === 'completed' ? await readProofs(id) : []) {
    // One stop at a time, to bound the memory. A lost file is named on the page.
    const photos = await Promise.all(
      proof.photoUris.map((name) => photoThumbnail(id, name).catch(() => null))
    );
    printed.push({ ...proof, photos });
  }
  await printPage(routeHtml(plan, printed, units));
}
