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
  writeRouteRecord,
  type Connection,
} from '@/shared/storage';

/** A proof that is still being made. It is stored on every change. */
export interface ProofDraft extends ProofEntry {
  /** The pad's own JSON, from which it redraws the signature. */
  signatureStrokes: string | null;
}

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

export function saveDraft(
  routeId: string,
  stopId: string,
  draft: ProofDraft
): Promise<void> {
  return userDatabase.write(
    (connection) =>
      writeRouteRecord(
        connection,
        routeId,
        draftName(stopId),
        JSON.stringify(draft)
      ),
    // The Run screen holds on to the draft that it has read ahead.
    () =>
      queryClient.setQueryData<ProofDraft>(
        draftKey(stopId),
        (held) => held && draft
      )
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

/** The draft becomes the proof. It runs in the transaction that delivers the stop. */
export async function commitProof(
  connection: Connection,
  routeId: string,
  proof: Proof
): Promise<void> {
  await connection.runAsync(
    'INSERT INTO proofs (stop_id, attempt, body) VALUES (?, ?, ?)',
    [proof.stopId, proof.attempt, JSON.stringify(proof)]
  );
  await writeRouteRecord(connection, routeId, draftName(proof.stopId), null);
}

/** The proof becomes the draft it was, so that Undo loses no photo or signature. */
export async function reopenProof(
  connection: Connection,
  routeId: string,
  stopId: string,
  draft: ProofDraft
): Promise<void> {
  await connection.runAsync(
    'DELETE FROM proofs WHERE stop_id = ? AND attempt = (SELECT max(attempt) FROM proofs WHERE stop_id = ?)',
    [stopId, stopId]
  );
  await writeRouteRecord(
    connection,
    routeId,
    draftName(stopId),
    JSON.stringify(draft)
  );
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
