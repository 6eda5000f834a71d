import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

/** False when the device has no network or the server does not answer. It recovers by itself. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
