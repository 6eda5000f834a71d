import { matchQuery, type QueryCacheNotifyEvent, type QueryClient } from "@tanstack/react-query";
import { Platform } from "react-native";

import type { KeyValueStorage } from "@/services/appServices";

import { createQueryClient } from "../queryClient";
import { queryKeys } from "../queryKeys";
import { createCacheStorage } from "./cacheStorage";
import { createPaperCache, type PaperCache } from "./paperCache";
import { createPaperRetention, type PaperRetention } from "./paperRetention";
import { createPaperStore } from "./paperStore";
import { createQueryStore, type QueryStore } from "./queryStore";

const CACHE_PREFIX = "lamella.cache.";

/** In characters. The rest of a phone's 64 MB, or a browser's 5 million, is left for edits. */
const CACHE_BUDGET = Platform.select({ web: 4_000_000, default: 30_000_000 });

/** Each pause in typing is a search, and papers have their own store. */
const UNSTORED_QUERY_KEYS = [queryKeys.search, queryKeys.paper];

export interface AccountCache {
  queryClient: QueryClient;
  papers: PaperCache;
  retention: PaperRetention;
  /** Evicts the least valuable part of the cache. False when nothing is left to evict. */
  freeSpace(): Promise<boolean>;
  /** Stops storing, and keeps what is stored for this account's next sign-in. */
  close(): Promise<void>;
  erase(): Promise<void>;
}

/** Restores the account's queries and indexes its papers. Removes other accounts' caches. */
export async function openAccountCache(
  storage: KeyValueStorage,
  userId: string,
  budget = CACHE_BUDGET,
): Promise<AccountCache> {
  const queryPrefix = `${CACHE_PREFIX}v1.${userId}.`;
  const paperPrefix = `${CACHE_PREFIX}paper.v1.${userId}.`;
  const keys = await listCacheKeys(storage);
  const cacheStorage = createCacheStorage(storage, budget);
  await cacheStorage.remove(
    keys.filter((key) => !key.startsWith(queryPrefix) && !key.startsWith(paperPrefix)),
  );

  const retention = createPaperRetention();
  const paperStore = createPaperStore({
    storage,
    cacheStorage,
    retention,
    prefix: paperPrefix,
    keys: keys.filter((key) => key.startsWith(paperPrefix)),
  });

  const queryClient = createQueryClient();
  const queryStore = createQueryStore({ storage, cacheStorage, queryClient, prefix: queryPrefix });
  const queries = await queryStore.load(keys.filter((key) => key.startsWith(queryPrefix)));
  for (const { queryKey, data, updatedAt } of queries) {
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }
  // Stored data shows at once however old it is, and is read again behind the scenes.
  await queryClient.invalidateQueries({ refetchType: "none" });
  const unsubscribe = queryClient
    .getQueryCache()
    .subscribe((event) => persistQueryEvent(queryStore, event));

  function close(): Promise<void> {
    unsubscribe();
    return cacheStorage.close();
  }

  return {
    queryClient,
    papers: createPaperCache({ cacheStorage, retention, store: paperStore }),
    retention,
    freeSpace: cacheStorage.freeSpace,
    close,
    async erase() {
      await close();
      await cacheStorage.remove(await listCacheKeys(storage));
    },
  };
}

async function listCacheKeys(storage: KeyValueStorage): Promise<string[]> {
  const keys = await storage.getAllKeys().catch(() => []);
  return keys.filter((key) => key.startsWith(CACHE_PREFIX));
}

function persistQueryEvent(queryStore: QueryStore, event: QueryCacheNotifyEvent): void {
  if (UNSTORED_QUERY_KEYS.some((queryKey) => matchQuery({ queryKey }, event.query))) return;
  const { queryKey, state } = event.query;
  if (event.type === "removed") {
    void queryStore.remove(queryKey);
  } else if (event.type === "updated" && event.action.type === "success") {
    void queryStore.save({ queryKey, data: state.data, updatedAt: state.dataUpdatedAt });
  }
}
