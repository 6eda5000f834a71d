import type { Digest } from "@lamella/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { useAccountCache } from "@/features/papers/useAccountCache";
import { useApi } from "@/hooks/useApi";
import { useSyncEngine } from "@/sync";

const POLL_INTERVAL_MS = 15 * 60_000;

function listDigestPmids({ topItems, topics, network }: Digest): string[] {
  const items = [...topItems, ...topics.flatMap((topic) => topic.items), ...network.items];
  return [...new Set(items.map(({ paper }) => paper.pmid))];
}

export function useDigest(): UseQueryResult<Digest> {
  const api = useApi();
  const engine = useSyncEngine();
  const paperCache = useAccountCache().papers;

  async function fetchDigest(): Promise<Digest> {
    // The digest depends on queued hides and schedule changes.
    if (engine.getStatus().pendingCount > 0) await engine.flush();
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    const digest = await api.readDigest({ query: { timeZone } });
    // Stores the abstracts for offline use. The next fetch retries a failed download.
    paperCache.loadCards(api, listDigestPmids(digest)).catch(() => undefined);
    return digest;
  }

  return useQuery({
    queryKey: queryKeys.digest,
    queryFn: fetchDigest,
    refetchInterval: POLL_INTERVAL_MS,
    refetchOnMount: "always",
  });
}
