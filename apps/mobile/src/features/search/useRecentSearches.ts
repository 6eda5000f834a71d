import { queryKeys } from "@/api/queryKeys";
import { useAccountValue } from "@/features/feed/useAccountValue";

const KEPT = 8;

export interface RecentSearches {
  texts: string[];
  add: (text: string) => void;
  clear: () => void;
}

export function useRecentSearches(): RecentSearches {
  const [texts, change] = useAccountValue<string[]>([...queryKeys.search, "recent"], []);

  function add(typed: string): void {
    const text = typed.trim();
    const isOther = (earlier: string): boolean => earlier.toLowerCase() !== text.toLowerCase();
    if (text) change((current) => [text, ...current.filter(isOther)].slice(0, KEPT));
  }

  return { texts, add, clear: () => change(() => []) };
}
