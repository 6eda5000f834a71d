import { useEffect } from "react";

import { useApi } from "@/hooks/useApi";
import { useSyncEngine } from "@/sync";

import { startPaperPrefetch } from "./paperPrefetch";
import { useAccountCache } from "./useAccountCache";

/** Keeps the details of saved papers and of the feed's papers on the device. Mount it once. */
export function useOfflinePapers(): void {
  const api = useApi();
  const cache = useAccountCache();
  const engine = useSyncEngine();
  useEffect(() => startPaperPrefetch(api, cache, engine), [api, cache, engine]);
}
