import { NO_RECORDS } from "./engine/recordView";
import type { SyncEngine, SyncStatus } from "./engine/types";

const STATUS: SyncStatus = { pendingCount: 0, hasSynced: false };

/** Lets screens that need no session, such as a shared list, read an empty library. */
export const signedOutEngine: SyncEngine = {
  getRecords: () => NO_RECORDS,
  getStatus: () => STATUS,
  write: () => Promise.resolve(false),
  flush: () => Promise.resolve(),
  requestSync: () => undefined,
  subscribe: () => () => undefined,
};
