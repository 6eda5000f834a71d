import { hashKey, type QueryKey } from "@tanstack/react-query";

import type { KeyValueStorage } from "@/services/appServices";
import { readStored } from "@/services/readStored";

import { serializeQuery, type StoredQuery, storedQuerySchema } from "./storedQuery";

const CACHE_PREFIX = "lamella.cache.";

/** Browsers allow about five million characters in all, and the user's own data comes first. */
const BUDGET_CHARACTERS = 2_000_000;

/** Values this small, such as the profile and the filters, free no room and so go last. */
const SMALL_CHARACTERS = 2_000;

/** One account's queries on the device, a key each. No method rejects: it is only a cache. */
export interface QueryShelf {
  /** Also removes damaged values, and whatever other accounts left behind. */
  load(): Promise<StoredQuery[]>;
  save(query: StoredQuery): Promise<void>;
  remove(queryKey: QueryKey): Promise<void>;
  erase(): Promise<void>;
}

export function createQueryShelf(storage: KeyValueStorage, userId: string): QueryShelf {
  const prefix = `${CACHE_PREFIX}v1.${userId}.`;
  /** The size of each value, from the least recently written. */
  const sizes = new Map<string, number>();

  async function listKeys(): Promise<string[]> {
    const keys = await storage.getAllKeys().catch(() => []);
    return keys.filter((key) => key.startsWith(CACHE_PREFIX));
  }

  async function drop(key: string): Promise<void> {
    sizes.delete(key);
    await storage.removeItem(key).catch(() => undefined);
  }

  function usedCharacters(): number {
    return [...sizes.values()].reduce((total, size) => total + size, 0);
  }

  async function shrinkTo(characters: number): Promise<void> {
    let excess = usedCharacters() - characters;
    const large = [...sizes].filter(([, size]) => size > SMALL_CHARACTERS);
    const small = [...sizes].filter(([, size]) => size <= SMALL_CHARACTERS);
    for (const [key, size] of [...large, ...small]) {
      if (excess <= 0) return;
      excess -= size;
      await drop(key);
    }
  }

  async function write(key: string, text: string): Promise<boolean> {
    try {
      await storage.setItem(key, text);
      sizes.set(key, text.length);
      return true;
    } catch {
      return false;
    }
  }

  async function read(key: string): Promise<{ key: string; query: StoredQuery }[]> {
    const query = key.startsWith(prefix) && (await readStored(storage, key, storedQuerySchema));
    if (query) return [{ key, query }];
    await drop(key);
    return [];
  }

  return {
    async load() {
      const entries = (await Promise.all((await listKeys()).map(read))).flat();
      entries.sort((a, b) => a.query.updatedAt - b.query.updatedAt);
      for (const { key, query } of entries) sizes.set(key, JSON.stringify(query).length);
      return entries.map(({ query }) => query);
    },

    async save(query) {
      const key = prefix + hashKey(query.queryKey);
      const text = serializeQuery(query);
      if (text === null) return drop(key);
      sizes.delete(key);
      await shrinkTo(BUDGET_CHARACTERS - text.length);
      if (await write(key, text)) return;
      // The device ran out of room before the budget did.
      await drop(key);
      await shrinkTo(usedCharacters() - text.length);
      await write(key, text);
    },

    remove: (queryKey) => drop(prefix + hashKey(queryKey)),

    async erase() {
      await Promise.all((await listKeys()).map(drop));
    },
  };
}
