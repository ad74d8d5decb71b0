import {
  type Plan,
  type Proof,
  statusOf,
  type Stop,
  stopName,
} from '@route-optimizer/core/model';
import { photoThumbnail, readProofs } from '@/entities/proof';
import { getSettings } from '@/entities/settings';
import { assertUnlocked } from '@/shared/entitlements';
import type { Photos } from '../lib/html';
import { printPage, sharePdf } from '../lib/printPage';
import { proofHtml } from '../lib/proofHtml';
import { routeHtml } from '../lib/routeHtml';

/** Enough to read a house number or a parcel's label. */
const PROOF_PHOTO_WIDTH = 1024;

async function photosOf(
  { route }: Plan,
  proofs: readonly Proof[],
  width?: number
): Promise<Photos> {
  const photos = new Map<string, string>();
  // One at a time, to bound the memory. A lost file is named on the page.
  for (const name of new Set(proofs.flatMap(({ photoUris }) => photoUris))) {
    const uri = await photoThumbnail(route.id, name, width).catch(() => null);
    if (uri) photos.set(name, uri);
  }
  return photos;
}

export async function printRoute(plan: Plan): Promise<void> {
  await assertUnlocked('print');
  const proofs =
    statusOf(plan) === 'completed' ? await readProofs(plan.route.id) : [];
  const photos = await photosOf(plan, proofs);
  await printPage(routeHtml(plan, proofs, photos, getSettings()));
}

export async function shareProof(plan: Plan, stop: Stop): Promise<void> {
  await assertUnlocked('print');
  const proofs = (await readProofs(plan.route.id)).filter(
    ({ stopId }) => stopId === stop.id
  );
  const photos = await photosOf(plan, proofs, PROOF_PHOTO_WIDTH);
  await sharePdf(
    proofHtml(plan, stop, proofs, photos, getSettings()),
    `Proof ${stop.externalId || stopName(stop)}`
  );
}
