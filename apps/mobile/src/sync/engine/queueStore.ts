import { editSchema } from "@lamella/contract";
import { z } from "zod";

import type { AccountStorage } from "./accountStorage";
import { countJsonBytes } from "./batching";

const KEY_PREFIX = "queue.";

/** Android stores a value above 2 MB, but can't read it back. */
const MAX_ENTRY_BYTES = 1_900_000;

/** The edits of one `write` call. They share a storage key, which makes the call atomic. */
const queueEntrySchema = z.object({
  id: z.string(),
  sequence: z.number(),
  edits: z.array(editSchema).min(1),
});
export type QueueEntry = z.infer<typeof queueEntrySchema>;

export interface QueueStore {
  /** Reads the entries among `keys` that are not in `knownEntries`, and removes corrupted ones. */
  loadEntries: (keys: string[], knownEntries: readonly QueueEntry[]) => Promise<QueueEntry[]>;
  saveEntry: (entry: QueueEntry) => Promise<boolean>;
  isSaving: (entry: QueueEntry) => boolean;
  removeEntries: (entries: QueueEntry[]) => Promise<boolean>;
}

function getEntryKey(entry: QueueEntry): string {
  return KEY_PREFIX + entry.id;
}

export function createQueueStore(storage: AccountStorage, onCorrupted: () => void): QueueStore {
  const savingIds = new Set<string>();

  return {
    async loadEntries(keys, knownEntries) {
      const knownKeys = new Set(knownEntries.map(getEntryKey));
      const newKeys = keys.filter((key) => key.startsWith(KEY_PREFIX) && !knownKeys.has(key));
      const entries = await storage.readValues(newKeys, queueEntrySchema);
      const corruptedKeys = newKeys.filter((key) => entries.get(key) === null);
      if (corruptedKeys.length > 0) {
        onCorrupted();
        await storage.removeKeys(corruptedKeys);
      }
      return [...entries.values()].filter((entry) => entry !== null);
    },

    async saveEntry(entry) {
      if (countJsonBytes(entry) > MAX_ENTRY_BYTES) return false;
      savingIds.add(entry.id);
      const isSaved = await storage.writeValues([[getEntryKey(entry), entry]]);
      savingIds.delete(entry.id);
      return isSaved;
    },

    isSaving: (entry) => savingIds.has(entry.id),
    removeEntries: (entries) => storage.removeKeys(entries.map(getEntryKey)),
  };
}
