import type { PlanLimitName } from "@lamella/contract";
import uuid from "react-native-uuid";

import type { Api } from "@/api/apiClient";
import type { AccountCache } from "@/api/cache/accountCache";
import { queryKeys } from "@/api/queryKeys";
import { showToast } from "@/components/shared/toast";
import { i18n } from "@/i18n";
import type { KeyValueStorage } from "@/services/appServices";

import { type AccountSync, openSyncEngine } from "./engine/syncEngine";
import type { EditRefusal } from "./engine/types";
import { invalidateDerivedQueries } from "./invalidateQueries";
import { buildRefusalToast } from "./refusalToast";

interface AccountSyncOptions {
  userId: string;
  storage: KeyValueStorage;
  cache: AccountCache;
  api: Api;
  openPaywall: (limit: PlanLimitName) => void;
}

/** Opens the account's engine, connected to the app's API client, query cache and toasts. */
export function openAccountSync({
  userId,
  storage,
  cache,
  api,
  openPaywall,
}: AccountSyncOptions): Promise<AccountSync> {
  function reportRefusals(refusals: EditRefusal[]): void {
    const toast = buildRefusalToast(refusals, openPaywall);
    if (toast) showToast(toast);
    // The client-side check passed, so the cached plan may be stale.
    if (refusals.some(({ error }) => error.limit)) {
      void cache.queryClient.invalidateQueries({ queryKey: queryKeys.me });
    }
  }

  return openSyncEngine({
    userId,
    storage,
    freeSpace: () => cache.freeSpace(),
    sendRequest: (body) => api.syncRecords({ body }),
    now: () => Date.now(),
    createUuid: () => uuid.v4(),
    handlers: {
      onConfirmed: (changes) => invalidateDerivedQueries(cache.queryClient, changes),
      onRefused: reportRefusals,
      onWriteFailed: () => showToast({ message: i18n.t("writeFailed", { ns: "sync" }) }),
      onQueueCorrupted: () => showToast({ message: i18n.t("queueCorrupted", { ns: "sync" }) }),
    },
  });
}
