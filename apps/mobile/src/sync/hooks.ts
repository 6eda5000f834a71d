import type { RecordKind, RecordValue } from "@lamella/contract";
import { useSyncExternalStore } from "react";

import { useSessionStore } from "@/stores/sessionStore";

import type { RecordMap, SyncEngine, SyncStatus } from "./engine/types";
import { signedOutEngine } from "./signedOutEngine";

export function useSyncEngine(): SyncEngine {
  return useSessionStore(({ session }) => session?.sync.engine ?? signedOutEngine);
}

/** The live records of `kind`, with queued edits applied. Stable until one of them changes. */
export function useRecords<Kind extends RecordKind>(kind: Kind): RecordMap<Kind> {
  const engine = useSyncEngine();
  return useSyncExternalStore(engine.subscribe, () => engine.getRecords(kind));
}

/** Re-renders its caller only when this record changes. */
export function useRecord<Kind extends RecordKind>(
  kind: Kind,
  key: string,
): RecordValue<Kind> | undefined {
  const engine = useSyncEngine();
  return useSyncExternalStore(engine.subscribe, () => engine.getRecords(kind).get(key));
}

export function useSyncStatus(): SyncStatus {
  const engine = useSyncEngine();
  return useSyncExternalStore(engine.subscribe, engine.getStatus);
}

/** Unlike `useSyncStatus`, does not re-render its caller when an edit is queued or confirmed. */
export function useHasSynced(): boolean {
  const engine = useSyncEngine();
  return useSyncExternalStore(engine.subscribe, () => engine.getStatus().hasSynced);
}
