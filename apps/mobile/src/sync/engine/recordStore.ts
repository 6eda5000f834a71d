import {
  getRecordId,
  type RecordKind,
  type SyncedRecord,
  syncedRecordSchema,
  syncRequestSchema,
} from "@lamella/contract";
import { z } from "zod";

import type { AccountStorage } from "./accountStorage";

const KEY_PREFIX = "record.";
const CHECKPOINT_KEY = "checkpoint";

const checkpointSchema = z.object({
  cursor: syncRequestSchema.shape.cursor,
  hasSynced: z.boolean(),
  /** Deleted records are stored too, so a lower count at load means that a key was lost. */
  recordCount: z.number(),
});
type Checkpoint = z.infer<typeof checkpointSchema>;

interface StoredState extends Pick<Checkpoint, "cursor" | "hasSynced"> {
  records: SyncedRecord[];
}

export interface RecordStore {
  loadKinds: (keys: string[], kinds: RecordKind[]) => Promise<SyncedRecord[]>;
  /** If a record is corrupted or missing, `cursor` is 0, so that the next pull restores it. */
  loadAll: (keys: string[]) => Promise<StoredState>;
  /** Records that don't fit are retried on the next call, and hold the stored checkpoint back. */
  saveRecords: (records: SyncedRecord[], checkpoint: Checkpoint) => Promise<boolean>;
}

function getRecordKey(record: Pick<SyncedRecord, "kind" | "key">): string {
  return KEY_PREFIX + getRecordId(record);
}

/** Stores records of unknown kinds too, because the cursor passes them before an app update. */
export function createRecordStore(storage: AccountStorage): RecordStore {
  const unsavedRecords = new Map<string, SyncedRecord>();

  async function readRecords(keys: string[]): Promise<SyncedRecord[]> {
    const records = await storage.readValues(keys, syncedRecordSchema);
    return [...records.values()].filter((record) => record !== null);
  }

  return {
    loadKinds(keys, kinds) {
      const prefixes = kinds.map((kind) => getRecordKey({ kind, key: "" }));
      return readRecords(keys.filter((key) => prefixes.some((prefix) => key.startsWith(prefix))));
    },

    async loadAll(keys) {
      const checkpoints = await storage.readValues([CHECKPOINT_KEY], checkpointSchema);
      const checkpoint = checkpoints.get(CHECKPOINT_KEY);
      const recordKeys = keys.filter((key) => key.startsWith(KEY_PREFIX));
      const records = await readRecords(recordKeys);
      // A corrupted (null) checkpoint implies an earlier pull, so the library still opens offline.
      if (!checkpoint) return { records, hasSynced: checkpoint === null, cursor: 0 };

      const { cursor, hasSynced, recordCount } = checkpoint;
      const isIntact = records.length === recordKeys.length && records.length >= recordCount;
      return { records, hasSynced, cursor: isIntact ? cursor : 0 };
    },

    async saveRecords(records, checkpoint) {
      for (const record of records) unsavedRecords.set(getRecordKey(record), record);
      // Another browser tab may have stored a later version.
      const stored = await storage.readValues([...unsavedRecords.keys()], syncedRecordSchema);
      const newerEntries = [...unsavedRecords].filter(
        ([key, record]) => record.version > (stored.get(key)?.version ?? 0),
      );
      if (!(await storage.writeValues(newerEntries))) return false;
      unsavedRecords.clear();
      return storage.writeValues([[CHECKPOINT_KEY, checkpoint]]);
    },
  };
}
