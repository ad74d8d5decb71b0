// A route's life in storage, a minute for each step.
import { attemptsAt, pointOf } from '@route-optimizer/core/model';
import {
  draftPlan,
  fakePorts,
  optimized,
} from '@route-optimizer/core/planningFixtures';
import { advance } from '@route-optimizer/core/running';
import { randomUUID } from 'node:crypto';
import {
  changePlan,
  loadPlan,
  loadRoadTable,
  savePlans,
  writeRoadTable,
} from '@/entities/route';
import { getVehicle } from '@/entities/vehicle';
import { routeFiles, userDatabase } from '@/shared/storage';

let minutes = 0;

function later() {
  const now = new Date(Date.UTC(2027, 2, 2, 7, ++minutes)).toISOString();
  return { now, newId: randomUUID };
}

beforeEach(() => void (minutes = 0));

/** Stores an optimized route with its road table, and gives its id. */
export async function planned(sketch) {
  const draft = draftPlan({ visits: [{}, {}], ...sketch }, later());
  const vehicle = getVehicle(draft.route.vehicleProfileId);
  const { plan, table } = await optimized(draft, fakePorts(), { vehicle });
  await savePlans(async (writer) => {
    await writer.put(plan);
    await writeRoadTable(writer, plan.route.id, table);
  });
  return plan.route.id;
}

export function edit(routeId, change) {
  return changePlan(routeId, (plan) => change(plan, later()));
}

export async function act(routeId, action) {
  const table = await loadRoadTable(routeId);
  return edit(routeId, (plan, { now }) => {
    const vehicle = getVehicle(plan.route.vehicleProfileId);
    return advance(plan, action, { now, table, vehicle });
  });
}

/** Ends an attempt at the stop with this address. Its photo's content is the address. */
export async function serve(routeId, address, { reason, ...entry } = {}) {
  await act(routeId, { kind: 'start' });
  const { visits } = await loadPlan(routeId);
  const stop = visits.find((visit) => visit.address === address);
  const kind = reason ? 'fail' : 'deliver';
  const plan = await act(routeId, { kind, stopId: stop.id, reason });
  const photo = `${randomUUID()}.jpg`;
  await routeFiles.write(routeId, photo, Buffer.from(address));
  const proof = {
    id: randomUUID(),
    stopId: stop.id,
    attempt: attemptsAt(plan, stop.id).length,
    photoUris: [photo],
    signatureSvg: null,
    recipientName: '',
    comment: '',
    capturedAt: plan.route.updatedAt,
    position: pointOf(stop),
    ...entry,
  };
  await userDatabase.write((connection) =>
    connection.runAsync('INSERT INTO proofs VALUES (?, ?, ?)', [
      stop.id,
      proof.attempt,
      JSON.stringify(proof),
    ])
  );
  return plan;
}
