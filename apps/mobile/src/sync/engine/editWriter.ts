import { getRecordId, RECORD_SCHEMAS, type RecordChange } from "@lamella/contract";

import type { QueueEntry, QueueStore } from "./queueStore";
import type { Replica } from "./replica";
import type { EditRefusal, SyncEngine, SyncEventHandlers } from "./types";

export interface EditWriterOptions {
  handlers: SyncEventHandlers;
  /** The device's clock, in milliseconds since the epoch. */
  now: () => number;
  createUuid: () => string;
}

function validateChange(change: RecordChange): EditRefusal | undefined {
  const schemas = RECORD_SCHEMAS[change.kind];
  const error =
    schemas.key.safeParse(change.key).error ??
    (change.value && schemas.value.safeParse(change.value).error);
  const issue = error?.issues[0];
  return issue && { change, error: { code: "invalid_input", message: issue.message } };
}

export function createEditWriter(
  replica: Replica,
  queueStore: QueueStore,
  { handlers, now, createUuid }: EditWriterOptions,
): SyncEngine["write"] {
  function buildEntry(changes: RecordChange[]): QueueEntry {
    // Of several changes to one record only the last counts, so that none conflicts with another.
    const lastChanges = new Map(changes.map((change) => [getRecordId(change), change]));
    const editedAt = now();
    return {
      id: createUuid(),
      sequence: (replica.getQueue().at(-1)?.sequence ?? 0) + 1,
      edits: [...lastChanges.values()].map((change) => ({
        ...change,
        id: createUuid(),
        editedAt,
        baseEditId: replica.getVisibleEditId(change),
      })),
    };
  }

  return async (changes) => {
    if (changes.length === 0) return true;
    const refusals = changes.flatMap((change) => validateChange(change) ?? []);
    if (refusals.length > 0) {
      handlers.onRefused(refusals);
      return false;
    }

    const entry = buildEntry(changes);
    replica.enqueue([entry]);
    if (await queueStore.saveEntry(entry)) return true;
    replica.dequeue(entry.edits);
    handlers.onWriteFailed();
    return false;
  };
}
