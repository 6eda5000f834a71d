export type { SyncEngine, SyncStatus } from "./engine/types";
export { useHasSynced, useRecord, useRecords, useSyncEngine, useSyncStatus } from "./hooks";
