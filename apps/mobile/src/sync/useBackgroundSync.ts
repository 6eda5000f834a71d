import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";

import type { AccountSync } from "./engine/syncEngine";

/** Syncs at the start of a session, after each edit, on reconnect and on entering the foreground. */
export function useBackgroundSync(sync: AccountSync | undefined): void {
  useEffect(() => {
    if (!sync) return undefined;
    const syncIfActive = (isActive: boolean): void => {
      if (isActive) sync.engine.requestSync();
    };
    const cleanups = [
      sync.startBackgroundSync(),
      onlineManager.subscribe(syncIfActive),
      focusManager.subscribe(syncIfActive),
    ];
    return () => cleanups.forEach((cleanup) => cleanup());
  }, [sync]);
}
