import { useState } from "react";

import type { AccountCache } from "@/api/cache/accountCache";
import { useSessionStore } from "@/stores/sessionStore";

/** Read once per mount, since a screen can render once more after its session ends. */
export function useAccountCache(): AccountCache {
  const [cache] = useState(() => useSessionStore.getState().session?.cache);
  if (!cache) throw new Error("useAccountCache requires a signed-in session.");
  return cache;
}
