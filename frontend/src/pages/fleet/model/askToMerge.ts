import type { Plan } from '@route-optimizer/core/model';
import { mergeFleet } from '@route-optimizer/core/planning';
import { deleteRoute, savePlans } from '@/entities/route';
import { attempt, confirm } from '@/shared/ui/prompts';

export async function askToMerge(
  plans: Plan[],
  onMerged: (routeId: string) => void
): Promise<void> {
  const isWanted = await confirm({
    title: 'Make one list again?',
    message: `The stops of all ${plans.length} routes go into one draft, which you can share in another way.`,
    confirmLabel: 'Merge',
  });
  if (!isWanted) return;
  await attempt(async () => {
    await savePlans(async ({ put, context }) => {
      for (const plan of mergeFleet(plans, context)) await put(plan);
    });
    onMerged(plans[0].route.id);
    for (const { route } of plans.slice(1)) await deleteRoute(route.id);
  });
}
