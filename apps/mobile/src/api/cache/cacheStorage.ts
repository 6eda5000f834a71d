import type { KeyValueStorage } from "@/services/appServices";

import {
  type Evictable,
  evictInOrder,
  type EvictionTier,
  evictOverBudget,
  sumSizes,
} from "./eviction";

/** Evicted at a time when the device is full, so that the next few writes succeed too. */
const EVICTION_STEP_SIZE = 100_000;

/** Writes for all of the cache's stores, under one budget. No method rejects. */
export interface CacheStorage {
  registerStore(listEvictables: () => Evictable[]): void;
  /** Runs `task` after earlier tasks, then enforces the budget. Does nothing once closed. */
  enqueue(task: () => Promise<void>): Promise<void>;
  /** On a full device, evicts from tiers up to `tier` and retries once. False if not stored. */
  write(key: string, text: string, tier: EvictionTier): Promise<boolean>;
  writeWithoutEviction(key: string, text: string): Promise<boolean>;
  remove(keys: string[]): Promise<void>;
  /** How much `tier` can grow while evicting only lower tiers. */
  getAvailableSize(tier: EvictionTier): number;
  freeSpace(): Promise<boolean>;
  /** Resolves when the queued tasks have finished. */
  close(): Promise<void>;
}

export function createCacheStorage(storage: KeyValueStorage, budget: number): CacheStorage {
  const stores: (() => Evictable[])[] = [];
  let queue = Promise.resolve();
  let isClosed = false;
  /** Lowered when the device fills up, so that evicted papers are not downloaded again. */
  let capacity = budget;

  function listEvictables(): Evictable[] {
    return stores.flatMap((listStoreEvictables) => listStoreEvictables());
  }

  function enqueue(task: () => Promise<void>): Promise<void> {
    if (isClosed) return queue;
    queue = queue
      .then(task)
      .then(() => evictOverBudget(listEvictables(), budget))
      .catch(() => undefined);
    return queue;
  }

  function writeWithoutEviction(key: string, text: string): Promise<boolean> {
    return storage.setItem(key, text).then(
      () => true,
      () => false,
    );
  }

  async function evictFromFullDevice(candidates: Evictable[], size: number): Promise<void> {
    await evictInOrder(candidates, size);
    capacity = Math.min(budget, sumSizes(listEvictables()));
  }

  return {
    registerStore: (listStoreEvictables) => void stores.push(listStoreEvictables),
    enqueue,
    writeWithoutEviction,

    async write(key, text, tier) {
      if (await writeWithoutEviction(key, text)) return true;
      const candidates = listEvictables().filter((candidate) => candidate.tier <= tier);
      const lowerTierSize = sumSizes(candidates.filter((candidate) => candidate.tier < tier));
      // Only lower tiers are evicted for headroom. The same tier loses just what this value needs.
      const headroom = Math.min(lowerTierSize, EVICTION_STEP_SIZE);
      await evictFromFullDevice(candidates, Math.max(key.length + text.length, headroom));
      return writeWithoutEviction(key, text);
    },

    async remove(keys) {
      if (keys.length > 0) await storage.multiRemove(keys).catch(() => undefined);
    },

    getAvailableSize: (tier) =>
      capacity - sumSizes(listEvictables().filter((candidate) => candidate.tier >= tier)),

    async freeSpace() {
      if (isClosed || listEvictables().length === 0) return false;
      await enqueue(() => {
        const evictables = listEvictables();
        const lowestTier = Math.min(...new Set(evictables.map(({ tier }) => tier)));
        const candidates = evictables.filter(({ tier }) => tier === lowestTier);
        return evictFromFullDevice(candidates, EVICTION_STEP_SIZE);
      });
      return true;
    },

    close() {
      isClosed = true;
      return queue;
    },
  };
}
