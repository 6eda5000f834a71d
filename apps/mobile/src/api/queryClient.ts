import { focusManager, QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";

import { isRefusal } from "./errors";

const FRESH_MS = 60_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Offline, a call fails at once instead of waiting, so no spinner outlasts the connection.
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        staleTime: FRESH_MS,
        gcTime: Infinity,
        retry: (failures, error) => failures < 1 && isRefusal(error, "server_error"),
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

/** Has stale queries read again when the app comes to the front. Returns a way to stop. */
export function refetchOnForeground(): () => void {
  const subscription = AppState.addEventListener("change", (state) =>
    focusManager.setFocused(state === "active"),
  );
  return () => subscription.remove();
}
