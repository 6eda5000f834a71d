import { hashKey, partialMatchKey, type QueryClient, type QueryKey } from "@tanstack/react-query";

import type { KeyValueStorage } from "@/services/appServices";
import { readStored } from "@/services/readStored";

import { queryKeys } from "../queryKeys";
import type { CacheStorage } from "./cacheStorage";
import { FEED_PAGES_FILTER, findCurrentFeeds } from "./currentFeed";
import { type Evictable, EVICTION_TIERS, type EvictionTier, evictOverBudget } from "./eviction";
import { serializeQuery, type StoredQuery, storedQuerySchema } from "./storedQuery";

/** Every stored query is parsed at launch, so queries get only this part of the cache's budget. */
const QUERY_BUDGET = 2_000_000;

/** What the Feed and the Library need besides papers, and questions that exist only on the device. */
const ESSENTIAL_KEYS = [
  queryKeys.me,
  queryKeys.subspecialties,
  queryKeys.topics,
  queryKeys.feed,
  queryKeys.assistantState,
];

/** One account's queries on the device, a key each. No method rejects. */
export interface QueryStore {
  /** Also removes damaged values. */
  load(keys: string[]): Promise<StoredQuery[]>;
  save(query: StoredQuery): Promise<void>;
  remove(queryKey: QueryKey): Promise<void>;
}

interface QueryStoreOptions {
  storage: KeyValueStorage;
  cacheStorage: CacheStorage;
  queryClient: QueryClient;
  prefix: string;
}

export function createQueryStore({
  storage,
  cacheStorage,
  queryClient,
  prefix,
}: QueryStoreOptions): QueryStore {
  const index = new Map<string, { queryKey: QueryKey; updatedAt: number; size: number }>();

  function addToIndex(key: string, { queryKey, updatedAt }: StoredQuery, text: string): void {
    index.set(key, { queryKey, updatedAt, size: key.length + text.length });
  }

  function listCurrentFeedHashes(): string[] {
    return findCurrentFeeds(queryClient).map(({ queryHash }) => queryHash);
  }

  function listEvictables(): Evictable[] {
    const currentFeedHashes = listCurrentFeedHashes();
    return [...index].map(([key, { queryKey, updatedAt, size }]) => ({
      tier: getQueryTier(queryKey, currentFeedHashes),
      timestamp: updatedAt,
      size,
      evict: () => removeQuery(key),
    }));
  }

  function removeQuery(key: string): Promise<void> {
    index.delete(key);
    return cacheStorage.remove([key]);
  }

  async function readQuery(key: string): Promise<StoredQuery | null> {
    const query = await readStored(storage, key, storedQuerySchema);
    if (query) addToIndex(key, query, JSON.stringify(query));
    else await removeQuery(key);
    return query;
  }

  async function writeQuery(query: StoredQuery): Promise<void> {
    const key = prefix + hashKey(query.queryKey);
    const text = serializeQuery(query);
    const tier = getQueryTier(query.queryKey, listCurrentFeedHashes());
    if (text === null || !(await cacheStorage.write(key, text, tier))) return removeQuery(key);
    addToIndex(key, query, text);
    await evictOverBudget(listEvictables(), QUERY_BUDGET);
  }

  cacheStorage.registerStore(listEvictables);

  return {
    load: async (keys) =>
      (await Promise.all(keys.map(readQuery))).filter((query) => query !== null),
    save: (query) => cacheStorage.enqueue(() => writeQuery(query)),
    remove: (queryKey) => cacheStorage.enqueue(() => removeQuery(prefix + hashKey(queryKey))),
  };
}

function getQueryTier(queryKey: QueryKey, currentFeedHashes: string[]): EvictionTier {
  const isEssential = partialMatchKey(queryKey, FEED_PAGES_FILTER.queryKey)
    ? currentFeedHashes.includes(hashKey(queryKey))
    : ESSENTIAL_KEYS.some((essentialKey) => partialMatchKey(queryKey, essentialKey));
  return isEssential ? EVICTION_TIERS.essentialQuery : EVICTION_TIERS.oldQuery;
}
