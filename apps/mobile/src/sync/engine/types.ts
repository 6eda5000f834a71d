import type {
  ErrorReply,
  RecordChange,
  RecordKind,
  RecordValue,
  SyncedRecord,
} from "@lamella/contract";

export type RecordMap<Kind extends RecordKind> = ReadonlyMap<string, RecordValue<Kind>>;

/** A record or an edit whose `kind` and `value` are not validated yet. */
export type RawChange = Pick<SyncedRecord, "kind" | "key" | "value">;

export interface SyncStatus {
  /** The number of `write` calls that the server has not acknowledged. */
  pendingCount: number;
  /** Whether the stored records are loaded and include a first full pull. */
  hasSynced: boolean;
}

export interface SyncEngine {
  getRecords: <Kind extends RecordKind>(kind: Kind) => RecordMap<Kind>;
  getStatus: () => SyncStatus;
  /**
   * Shows `changes` at once and queues them atomically. Resolves to false, after reverting them
   * and notifying the user, if they are invalid or the device can't store them.
   */
  write: (changes: RecordChange[]) => Promise<boolean>;
  /** Pushes every queued edit and pulls every change. Rejects with the API's error. */
  flush: () => Promise<void>;
  /** Like `flush`, but runs in the background and retries with back-off. */
  requestSync: () => void;
  subscribe: (listener: () => void) => () => void;
}

export interface EditRefusal {
  change: RawChange;
  error: ErrorReply;
}

export interface ConfirmedChange extends RawChange {
  /** False if another device or the server made the change. */
  isLocal: boolean;
}

export interface SyncEventHandlers {
  onConfirmed: (changes: ConfirmedChange[]) => void;
  onRefused: (refusals: EditRefusal[]) => void;
  onWriteFailed: () => void;
  onQueueCorrupted: () => void;
}
