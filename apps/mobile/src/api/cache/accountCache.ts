import { matchQuery, type QueryClient } from "@tanstack/react-query";

import type { KeyValueStorage } from "@/services/appServices";

import { createQueryClient } from "../queryClient";
import { queryKeys } from "../queryKeys";
import { createQueryShelf } from "./queryShelf";

export interface AccountCache {
  queryClient: QueryClient;
  /** Stops storing, and keeps what is stored for this account's next sign-in. */
  close(): Promise<void>;
  erase(): Promise<void>;
}

/** A query client that starts with what the account last saw, and stores all but searches. */
export async function openAccountCache(
  storage: KeyValueStorage,
  userId: string,
): Promise<AccountCache> {
  const queryClient = createQueryClient();
  const shelf = createQueryShelf(storage, userId);

  for (const { queryKey, data, updatedAt } of await shelf.load()) {
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }
  // Stored data shows at once however old it is, and is read again behind the scenes.
  await queryClient.invalidateQueries({ refetchType: "none" });

  let writes = Promise.resolve();
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const { queryKey, state } = event.query;
    // Each pause in typing is a search, and they would crowd the feed off the device.
    if (matchQuery({ queryKey: queryKeys.search }, event.query)) return;
    if (event.type === "removed") {
      writes = writes.then(() => shelf.remove(queryKey));
    } else if (event.type === "updated" && event.action.type === "success") {
      writes = writes.then(() =>
        shelf.save({ queryKey, data: state.data, updatedAt: state.dataUpdatedAt }),
      );
    }
  });

  function close(): Promise<void> {
    unsubscribe();
    return writes;
  }

  return { queryClient, close, erase: () => close().then(shelf.erase) };
}
