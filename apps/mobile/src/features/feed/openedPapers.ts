import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { queryKeys } from "@/api/queryKeys";

const OPENED_KEY = [...queryKeys.feed, "opened"];
const REMEMBERED_PAPERS = 5_000;

/** Redraws its caller only when the answer for this paper changes. */
export function useIsOpened(pmid: string): boolean {
  const { data } = useQuery({
    queryKey: OPENED_KEY,
    queryFn: skipToken,
    select: (pmids: string[]) => pmids.includes(pmid),
  });
  return data ?? false;
}

export function useMarkOpened(pmid: string | undefined): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!pmid) return;
    queryClient.setQueryData<string[]>(OPENED_KEY, (pmids = []) =>
      [...pmids.filter((other) => other !== pmid), pmid].slice(-REMEMBERED_PAPERS),
    );
  }, [pmid, queryClient]);
}
