export type { SyncEngine, SyncStatus } from "./engine/types";
export { useRecord, useRecords, useSyncEngine, useSyncStatus } from "./hooks";
