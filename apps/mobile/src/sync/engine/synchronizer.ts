import {
  type Edit,
  type RecordKind,
  type SyncReply,
  syncReplySchema,
  type SyncRequest,
} from "@lamella/contract";

import type { AccountStorage } from "./accountStorage";
import { selectBatch } from "./batching";
import type { QueueEntry, QueueStore } from "./queueStore";
import { createRecordStore } from "./recordStore";
import type { Replica } from "./replica";
import type { EditRefusal, SyncEventHandlers } from "./types";

/** The feed can't render correctly without these kinds. */
const STARTUP_KINDS: RecordKind[] = ["hidden", "favoriteJournal"];

export interface SynchronizerOptions {
  handlers: SyncEventHandlers;
  now: () => number;
  sendRequest: (request: SyncRequest) => Promise<SyncReply>;
}

export interface Synchronizer {
  /** Resolves once the queue and `STARTUP_KINDS` are loaded. The other kinds load afterward. */
  loadReplica: () => Promise<void>;
  /** Pushes the queue and pulls every page. Calls must not overlap. */
  runSync: () => Promise<void>;
  /** Prevents further requests, which would carry the next account's token. */
  stop: () => void;
}

/** Throws unless `reply` has a result for each of `edits`, since a reply dequeues all of them. */
function parseReply(reply: unknown, edits: Edit[]): SyncReply {
  const parsed = syncReplySchema.parse(reply);
  const unanswered = edits.find((edit, index) => parsed.results[index]?.id !== edit.id);
  if (unanswered) throw new Error(`The sync reply has no result for edit ${unanswered.id}.`);
  return parsed;
}

function listRefusals(edits: Edit[], { results }: SyncReply): EditRefusal[] {
  return edits.flatMap((change, index) => {
    const error = results[index]?.error;
    return error ? [{ change, error }] : [];
  });
}

/** Keeps `replica` consistent with the device's storage and with the server. */
export function createSynchronizer(
  replica: Replica,
  storage: AccountStorage,
  queueStore: QueueStore,
  { handlers, now, sendRequest }: SynchronizerOptions,
): Synchronizer {
  const recordStore = createRecordStore(storage);
  let fullLoad = Promise.resolve();
  let cursor = 0;
  let isStopped = false;

  function assertRunning(): void {
    if (isStopped) throw new Error("The sync engine is closed.");
  }

  async function loadQueue(keys: string[]): Promise<void> {
    replica.enqueue(await queueStore.loadEntries(keys, replica.getQueue()));
  }

  async function loadAllRecords(keys: string[]): Promise<void> {
    const stored = await recordStore.loadAll(keys);
    cursor = stored.cursor;
    replica.mergeRecords(stored.records);
    if (stored.hasSynced) replica.markSynced();
  }

  async function loadReplica(): Promise<void> {
    // The app must open even if the storage is unreadable. Each sync reads the queue again.
    const keys = await storage.listKeys().catch(() => []);
    await loadQueue(keys);
    replica.mergeRecords(await recordStore.loadKinds(keys, STARTUP_KINDS));
    fullLoad = loadAllRecords(keys);
  }

  /** An entry that is still being saved may yet be reverted, so it is not sent. */
  function listSendableEdits(): Edit[] {
    return replica.getQueue().flatMap((entry) => (queueStore.isSaving(entry) ? [] : entry.edits));
  }

  function applyReply(edits: Edit[], reply: SyncReply): void {
    const editIds = new Set(edits.map((edit) => edit.id));
    const changes = replica
      .mergeRecords(reply.records, edits)
      .map((record) => ({ ...record, isLocal: editIds.has(record.editId) }));
    const refusals = listRefusals(edits, reply);
    cursor = reply.cursor;
    if (!reply.hasMore) replica.markSynced();
    if (changes.length > 0) handlers.onConfirmed(changes);
    if (refusals.length > 0) handlers.onRefused(refusals);
  }

  /** Stores records, then the cursor, then dequeues, so a kill at any point only repeats a request. */
  async function persistReply(reply: SyncReply, completedEntries: QueueEntry[]): Promise<void> {
    const { hasSynced } = replica.getStatus();
    const checkpoint = { cursor, hasSynced, recordCount: replica.getConfirmedCount() };
    const isSaved = await recordStore.saveRecords(reply.records, checkpoint);
    // The server has these edits, so on a full device they make room for their records.
    await queueStore.removeEntries(completedEntries);
    if (!isSaved) await recordStore.saveRecords([], checkpoint);
  }

  async function syncBatch(): Promise<SyncReply> {
    assertRunning();
    const edits = selectBatch(listSendableEdits());
    const reply = parseReply(await sendRequest({ sentAt: now(), cursor, edits }), edits);
    assertRunning();

    const previousQueue = replica.getQueue();
    applyReply(edits, reply);
    const pendingIds = new Set(replica.getQueue().map((entry) => entry.id));
    const completedEntries = previousQueue.filter((entry) => !pendingIds.has(entry.id));
    await persistReply(reply, completedEntries);
    return reply;
  }

  async function runSync(): Promise<void> {
    await fullLoad;
    // Another browser tab may have queued edits and closed.
    await loadQueue(await storage.listKeys());
    let reply: SyncReply;
    do {
      reply = await syncBatch();
    } while (reply.hasMore || listSendableEdits().length > 0);
  }

  function stop(): void {
    isStopped = true;
  }

  return { loadReplica, runSync, stop };
}
