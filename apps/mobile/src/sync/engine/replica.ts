import { type Edit, getRecordId, type SyncedRecord } from "@lamella/contract";

import type { QueueEntry } from "./queueStore";
import { createRecordView } from "./recordView";
import type { RawChange, SyncEngine, SyncStatus } from "./types";

export interface Replica extends Pick<SyncEngine, "getRecords" | "getStatus" | "subscribe"> {
  /** In replay order. */
  getQueue: () => readonly QueueEntry[];
  /** The id of the edit whose value the device shows for this record. */
  getVisibleEditId: (change: RawChange) => string | null;
  enqueue: (entries: QueueEntry[]) => void;
  dequeue: (edits: Edit[]) => void;
  /** Merges `records` and dequeues `acknowledgedEdits` in one update. Returns the newer records. */
  mergeRecords: (records: SyncedRecord[], acknowledgedEdits?: Edit[]) => SyncedRecord[];
  getConfirmedCount: () => number;
  markSynced: () => void;
}

/** The account's state in memory: the server's records, overlaid with the queued edits. */
export function createReplica(): Replica {
  const view = createRecordView();
  const listeners = new Set<() => void>();
  const confirmedRecords = new Map<string, SyncedRecord>();
  let queue: QueueEntry[] = [];
  let latestEdits = new Map<string, Edit>();
  let status: SyncStatus = { pendingCount: 0, hasSynced: false };

  function notifyListeners(): void {
    listeners.forEach((listener) => listener());
  }

  function getVisibleState({ kind, key }: RawChange): RawChange {
    const id = getRecordId({ kind, key });
    return latestEdits.get(id) ?? confirmedRecords.get(id) ?? { kind, key, value: null };
  }

  function publishChanges(affectedRecords: RawChange[]): void {
    const edits = queue.flatMap((entry) => entry.edits);
    latestEdits = new Map(edits.map((edit) => [getRecordId(edit), edit]));
    view.applyChanges(affectedRecords.map(getVisibleState));
    if (status.pendingCount !== queue.length) status = { ...status, pendingCount: queue.length };
    notifyListeners();
  }

  function removeEdits(edits: Edit[]): void {
    const ids = new Set(edits.map((edit) => edit.id));
    queue = queue
      .map((entry) => ({ ...entry, edits: entry.edits.filter((edit) => !ids.has(edit.id)) }))
      .filter((entry) => entry.edits.length > 0);
  }

  function isNewer(record: SyncedRecord): boolean {
    return record.version > (confirmedRecords.get(getRecordId(record))?.version ?? 0);
  }

  return {
    getRecords: view.getRecords,
    getStatus: () => status,
    getQueue: () => queue,
    getConfirmedCount: () => confirmedRecords.size,

    getVisibleEditId(change) {
      const id = getRecordId(change);
      return latestEdits.get(id)?.id ?? confirmedRecords.get(id)?.editId ?? null;
    },

    enqueue(entries) {
      queue = [...queue, ...entries].sort((a, b) => a.sequence - b.sequence);
      publishChanges(entries.flatMap((entry) => entry.edits));
    },

    dequeue(edits) {
      removeEdits(edits);
      publishChanges(edits);
    },

    mergeRecords(records, acknowledgedEdits = []) {
      const newerRecords = records.filter(isNewer);
      for (const record of newerRecords) confirmedRecords.set(getRecordId(record), record);
      removeEdits(acknowledgedEdits);
      publishChanges([...newerRecords, ...acknowledgedEdits]);
      return newerRecords;
    },

    markSynced() {
      if (status.hasSynced) return;
      status = { ...status, hasSynced: true };
      notifyListeners();
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
