import { useJournals } from "./useJournals";

/** Undefined until the journals are known. */
export function useFavoriteJournalCount(): number | undefined {
  return useJournals().data?.filter((journal) => journal.favorite).length;
}
