import type { ThreadDetail } from "@lamella/contract";
import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";

import { useApi } from "@/hooks/useApi";

import { type Exchange, mergeExchanges } from "./exchanges";
import { buildPendingKey, buildThreadKey } from "./threadCache";

interface ThreadState {
  query: UseQueryResult<ThreadDetail>;
  exchanges: Exchange[];
}

export function useThread(threadId: string | undefined): ThreadState {
  const api = useApi();
  const query = useQuery({
    queryKey: buildThreadKey(threadId),
    queryFn: threadId ? () => api.readThread({ params: { id: threadId } }) : skipToken,
  });
  const pending = useQuery<Exchange[]>({ queryKey: buildPendingKey(threadId), queryFn: skipToken });
  const exchanges = useMemo(
    () => mergeExchanges(query.data?.messages ?? [], pending.data ?? []),
    [query.data, pending.data],
  );
  return { query, exchanges };
}
