import { useQueryClient } from "@tanstack/react-query";
import { type Dispatch, type SetStateAction, useEffect, useState } from "react";

import { queryKeys } from "@/api/queryKeys";

const DRAFT_KEY = [...queryKeys.assistantState, "draft"];

/** The composer's text, persisted across restarts. */
export function useDraft(): [string, Dispatch<SetStateAction<string>>] {
  const queryClient = useQueryClient();
  // A controlled input needs synchronous state, and query observers are notified asynchronously.
  const [draft, setDraft] = useState(() => queryClient.getQueryData<string>(DRAFT_KEY) ?? "");
  useEffect(() => {
    queryClient.setQueryData(DRAFT_KEY, draft);
  }, [draft, queryClient]);
  return [draft, setDraft];
}
