import type { Profile } from "@lamella/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { useApi } from "@/hooks/useApi";

const SYNC_POLL_INTERVAL_MS = 1000;
const FAILURE_POLL_INTERVAL_MS = 15_000;

/** Polls from the moment that an iD is linked until its first sync succeeds. */
export function useProfile(): UseQueryResult<Profile> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.profile,
    queryFn: () => api.readProfile(),
    refetchInterval({ state: { data: profile, error } }) {
      if (!profile?.orcidId || profile.syncedAt !== null) return false;
      return profile.fault || error ? FAILURE_POLL_INTERVAL_MS : SYNC_POLL_INTERVAL_MS;
    },
  });
}
