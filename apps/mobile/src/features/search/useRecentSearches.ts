import { queryKeys } from "@/api/queryKeys";
import { useAccountValue } from "@/features/feed/useAccountValue";

const MAX_RECENT_SEARCHES = 8;

export interface RecentSearches {
  queries: string[];
  add: (query: string) => void;
  clear: () => void;
}

export function useRecentSearches(): RecentSearches {
  const [queries, updateQueries] = useAccountValue<string[]>([...queryKeys.search, "recent"], []);

  function addQuery(input: string): void {
    const query = input.trim();
    const isDifferent = (stored: string): boolean => stored.toLowerCase() !== query.toLowerCase();
    if (query)
      updateQueries((current) =>
        [query, ...current.filter(isDifferent)].slice(0, MAX_RECENT_SEARCHES),
      );
  }

  return { queries, add: addQuery, clear: () => updateQueries(() => []) };
}
