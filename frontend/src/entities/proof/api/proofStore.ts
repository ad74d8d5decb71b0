import type { Point } from '@route-optimizer/core/geo';
import type { Proof } from '@route-optimizer/core/model';
import {
  EMPTY_PROOF_ENTRY,
  type ProofEntry,
} from '@route-optimizer/core/running';
import { type UseQueryOptions } from '@tanstack/react-query';
import { queryClient } from '@/shared/lib/queryClient';
import {
  readRouteRecord,
  userDatabase,
  writeRouteJson,
  writeRouteRecord,
  type Connection,
} from '@/shared/storage';

/** A proof that is still being made. */
export interface ProofDraft extends ProofEntry {
  /** The pad's own JSON, from which it redraws a signature, accepted or not. */
  signatureStrokes: string | null;
}

/** By the id of the first stop at each one's door. */
export type ProofDrafts = Record<string, ProofDraft>;

const EMPTY_DRAFT: ProofDraft = {
  ...EMPTY_PROOF_ENTRY,
  signatureStrokes: null,
};

function draftName(stopId: string): string {
  return `proof-draft:${stopId}`;
}

export async function readDraft(
  routeId: string,
  stopId: string
): Promise<ProofDraft> {
  const text = await userDatabase.read((connection) =>
    readRouteRecord<string>(connection, routeId, draftName(stopId))
  );
  return text === null ? EMPTY_DRAFT : (JSON.parse(text) as ProofDraft);
}

function draftKey(stopId: string): string[] {
  return ['proof-draft', stopId];
}

export function draftQuery(
  routeId: string,
  stopId: string
): UseQueryOptions<ProofDraft> {
  return {
    queryKey: draftKey(stopId),
    queryFn: () => readDraft(routeId, stopId),
    gcTime: 0,
  };
}

/** The run view holds on to the draft that it has read ahead, and is told of each change. */
export function showDrafts(
  drafts: ProofDrafts,
  change: 'stored' | 'emptied'
): void {
  for (const [stopId, draft] of Object.entries(drafts))
    queryClient.setQueryData<ProofDraft>(
      draftKey(stopId),
      (held) => held && (change === 'stored' ? draft : EMPTY_DRAFT)
    );
}

export function saveDraft(
  routeId: string,
  stopId: string,
  draft: ProofDraft
): Promise<void> {
  return userDatabase.write(
    (connection) =>
      writeRouteJson(connection, routeId, draftName(stopId), draft),
    () => showDrafts({ [stopId]: draft }, 'stored')
  );
}

export async function readProofs(routeId: string): Promise<Proof[]> {
  const rows = await userDatabase.read((connection) =>
    connection.getAllAsync<{ body: string }>(
      'SELECT proofs.body FROM stops JOIN proofs ON proofs.stop_id = stops.id WHERE stops.route_id = ? ORDER BY attempt',
      [routeId]
    )
  );
  return rows.map(({ body }) => JSON.parse(body) as Proof);
}

export async function selectDrafts(
  connection: Connection,
  routeId: string
): Promise<ProofDrafts> {
  const rows = await connection.getAllAsync<{ name: string; value: string }>(
    'SELECT name, value FROM route_records WHERE route_id = ? AND name GLOB ?',
    [routeId, draftName('*')]
  );
  return Object.fromEntries(
    rows.map(({ name, value }) => [
      name.slice(draftName('').length),
      JSON.parse(value),
    ])
  );
}

/** The drafts become proofs. It runs in the transaction that ends their attempts. */
export async function commitProofs(
  connection: Connection,
  routeId: string,
  proofs: readonly Proof[],
  drafts: ProofDrafts
): Promise<void> {
  for (const proof of proofs)
    await connection.runAsync(
      'INSERT INTO proofs (stop_id, attempt, body) VALUES (?, ?, ?)',
      [proof.stopId, proof.attempt, JSON.stringify(proof)]
    );
  for (const stopId of Object.keys(drafts))
    await writeRouteRecord(connection, routeId, draftName(stopId), null);
}

/** The proofs become the drafts they were, so that Undo loses no photo or signature. */
export async function reopenProofs(
  connection: Connection,
  routeId: string,
  proofs: readonly Pick<Proof, 'stopId' | 'attempt'>[],
  drafts: ProofDrafts
): Promise<void> {
  for (const { stopId, attempt } of proofs)
    await connection.runAsync(
      'DELETE FROM proofs WHERE stop_id = ? AND attempt = ?',
      [stopId, attempt]
    );
  for (const [stopId, draft] of Object.entries(drafts))
    await writeRouteJson(connection, routeId, draftName(stopId), draft);
}

/** For a position that came after the proof was saved. */
export async function locateProof(
  { id, stopId }: Proof,
  { lat, lon }: Point
): Promise<void> {
  await userDatabase.write((connection) =>
    connection.runAsync(
      `UPDATE proofs SET body = json_patch(body, ?) WHERE stop_id = ? AND body ->> 'id' = ?`,
      [JSON.stringify({ position: { lat, lon } }), stopId, id]
    )
  );
}
