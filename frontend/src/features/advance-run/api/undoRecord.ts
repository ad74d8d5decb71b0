import { useIsFocused } from '@react-navigation/native';
import type { UndoStep } from '@route-optimizer/core/running';
import { useQuery } from '@tanstack/react-query';
import type { ProofDrafts } from '@/entities/proof';
import { queryClient } from '@/shared/lib/queryClient';
import {
  readRouteRecord,
  userDatabase,
  writeRouteRecord,
  type Connection,
} from '@/shared/storage';

export interface UndoRecord extends UndoStep {
  /** What the step's proofs were made from. */
  drafts?: ProofDrafts;
}

const RECORD_NAME = 'undo';

function undoKey(routeId: string): string[] {
  return ['undo', routeId];
}

async function readUndo(
  connection: Connection,
  routeId: string
): Promise<UndoRecord | null> {
  return JSON.parse(
    (await readRouteRecord<string>(connection, routeId, RECORD_NAME)) ?? 'null'
  ) as UndoRecord | null;
}

export function writeUndo(
  connection: Connection,
  routeId: string,
  record: UndoRecord | null
): Promise<void> {
  return writeRouteRecord(
    connection,
    routeId,
    RECORD_NAME,
    record && JSON.stringify(record)
  );
}

/** Tells the screens of a record that has been committed. */
export function showUndo(routeId: string, record: UndoRecord | null): void {
  queryClient.setQueryData(undoKey(routeId), record);
}

export function useUndoRecord(routeId: string): UndoRecord | null {
  const queryFn = (): Promise<UndoRecord | null> =>
    userDatabase.read((connection) => readUndo(connection, routeId));
  const { data } = useQuery({
    queryKey: undoKey(routeId),
    queryFn,
    subscribed: useIsFocused(),
  });
  return data ?? null;
}
