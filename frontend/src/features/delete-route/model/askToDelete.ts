import type { TalliedRoute } from '@route-optimizer/core/history';
import { deleteRoute } from '@/entities/route';
import { attempt, confirm } from '@/shared/ui/prompts';
import { toast } from '@/shared/ui/toast';

/** `onAgreed` lets a screen that shows the route leave before it is gone. */
export async function askToDelete(
  { route, tally }: TalliedRoute,
  onAgreed?: () => void
): Promise<void> {
  const contents = tally.startedAt ? 'stops, proofs and photos' : 'stops';
  const agreed = await confirm({
    title: 'Delete this route?',
    message: `“${route.name}” and its ${contents} will be removed from this device. This cannot be undone.`,
    confirmLabel: 'Delete',
  });
  if (!agreed) return;
  onAgreed?.();
  if (await attempt(() => deleteRoute(route.id), 'Could not delete'))
    toast('Route deleted');
}
