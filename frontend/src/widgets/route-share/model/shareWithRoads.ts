import { type Plan, statusOf } from '@route-optimizer/core/model';
import { routeLegsOf } from '@route-optimizer/core/planning';
import { gpxOf } from '@route-optimizer/core/wording';
import { getVehicle } from '@/entities/vehicle';
import { gatherRoadLines } from '@/features/optimize-route';
import { sendRoute } from '@/features/transfer-routes';
import { shareFile } from '@/shared/outbox';
import { storedTilesFor } from '@/shared/map';
import { confirm } from '@/shared/ui/prompts';

/** Undefined for a leg that neither the device nor the server gave, and null where no road leads. */
async function linesOf(plan: Plan): Promise<(string | null | undefined)[]> {
  const vehicle = getVehicle(plan.route.vehicleProfileId);
  return (await gatherRoadLines(plan, vehicle)).map((road) => road?.line);
}

function agreesToGaps(): Promise<boolean> {
  return confirm({
    title: 'Some roads are missing',
    message:
      'The server did not give the line and the turns of every leg. The stops, their order and their times are complete.',
    confirmLabel: 'Send anyway',
  });
}

/** `region` is the server's, while it is in reach. */
export async function sendWithRoads(
  plan: Plan,
  region: string | undefined
): Promise<void> {
  if (statusOf(plan) === 'completed') return sendRoute(plan.route, []);
  const lines = await linesOf(plan);
  if (lines.includes(undefined) && !(await agreesToGaps())) return;
  const tiles = await storedTilesFor(
    routeLegsOf(plan).flatMap(({ from, to }) => [from, to]),
    lines.flatMap((line) => line ?? []),
    region
  );
  await sendRoute(plan.route, tiles);
}

export async function shareGpx(plan: Plan): Promise<void> {
  const lines = await linesOf(plan);
  // A navigation app would bridge a gap by its own roads, whatever the vehicle's limits.
  if (!lines.every((line) => line !== undefined))
    throw new Error(
      'Some of this route’s roads are not on the device yet. Connect to the server, then try again.'
    );
  const bytes = new TextEncoder().encode(gpxOf([{ plan, lines }]));
  await shareFile({
    title: plan.route.name,
    kind: 'gpx',
    write: (append) => append(bytes),
  });
}
