import { queryKeys } from "@/api/queryKeys";
import { useAccountValue } from "@/features/feed/useAccountValue";

/** Without `threadId` the thread is new, and its first question creates it on the server. */
export interface ThreadSelection {
  threadId?: string;
  pmid?: string;
}

/** The open thread, persisted across restarts. */
export function useThreadSelection(): ReturnType<typeof useAccountValue<ThreadSelection>> {
  return useAccountValue<ThreadSelection>([...queryKeys.assistantState, "selection"], {});
}
