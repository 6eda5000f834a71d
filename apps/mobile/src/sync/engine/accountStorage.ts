import type { z } from "zod";

import type { KeyValueStorage } from "@/services/appServices";

/** AsyncStorage's `multiGet` takes quadratic time in its key count, and the UI renders between chunks. */
const READ_CHUNK_SIZE = 250;

export interface AccountStorageOptions {
  storage: KeyValueStorage;
  userId: string;
  /** Evicts cached data. Resolves to false when nothing is left to evict. */
  freeSpace: () => Promise<boolean>;
}

/** The sync keys of one account. Key arguments and results omit the account's prefix. */
export interface AccountStorage {
  listKeys: () => Promise<string[]>;
  /** A corrupted value maps to null. A missing or unreadable key is omitted. */
  readValues: <Value>(
    keys: string[],
    schema: z.ZodType<Value>,
  ) => Promise<Map<string, Value | null>>;
  /** Evicts cached data as needed. Resolves to false if the values still don't fit. */
  writeValues: (entries: [key: string, value: unknown][]) => Promise<boolean>;
  removeKeys: (keys: string[]) => Promise<boolean>;
  /** Waits for the pending mutations. Later ones resolve to false. */
  close: () => Promise<void>;
  erase: () => Promise<void>;
}

function parseJson<Value>(text: string, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export function createAccountStorage({
  storage,
  userId,
  freeSpace,
}: AccountStorageOptions): AccountStorage {
  const prefix = `lamella.sync.v1.${userId}.`;
  const addPrefix = (key: string): string => prefix + key;
  const removePrefix = (key: string): string => key.slice(prefix.length);
  let lastMutation = Promise.resolve(true);
  let isClosed = false;

  /** Runs mutations one at a time, and resolves to whether this one succeeded. */
  function runMutation(mutate: () => Promise<void>): Promise<boolean> {
    if (isClosed) return Promise.resolve(false);
    lastMutation = lastMutation.then(mutate).then(
      () => true,
      () => false,
    );
    return lastMutation;
  }

  async function writeWithEviction(entries: [string, string][]): Promise<void> {
    try {
      await storage.multiSet(entries);
    } catch (error) {
      if (!(await freeSpace())) throw error;
      await writeWithEviction(entries);
    }
  }

  /** On Android one unreadable row fails the whole `multiGet`, so the keys are then read singly. */
  function readChunk(keys: string[]): ReturnType<KeyValueStorage["multiGet"]> {
    const readEntry = async (key: string): Promise<[string, string | null]> => [
      key,
      await storage.getItem(key).catch(() => null),
    ];
    return storage.multiGet(keys).catch(() => Promise.all(keys.map(readEntry)));
  }

  async function readValues<Value>(
    keys: string[],
    schema: z.ZodType<Value>,
  ): Promise<Map<string, Value | null>> {
    const values = new Map<string, Value | null>();
    for (let offset = 0; offset < keys.length; offset += READ_CHUNK_SIZE) {
      const chunk = keys.slice(offset, offset + READ_CHUNK_SIZE).map(addPrefix);
      for (const [key, text] of await readChunk(chunk)) {
        if (text !== null) values.set(removePrefix(key), parseJson(text, schema));
      }
    }
    return values;
  }

  async function listKeys(): Promise<string[]> {
    await lastMutation;
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map(removePrefix);
  }

  async function close(): Promise<void> {
    isClosed = true;
    await lastMutation;
  }

  return {
    listKeys,
    readValues,
    close,

    // AsyncStorage rejects an empty array in `multiSet` and `multiRemove`.
    async writeValues(entries) {
      if (entries.length === 0) return true;
      return runMutation(() =>
        writeWithEviction(entries.map(([key, value]) => [addPrefix(key), JSON.stringify(value)])),
      );
    },

    async removeKeys(keys) {
      if (keys.length === 0) return true;
      return runMutation(() => storage.multiRemove(keys.map(addPrefix)));
    },

    async erase() {
      await close();
      const keys = await listKeys();
      if (keys.length > 0) await storage.multiRemove(keys.map(addPrefix));
    },
  };
}
