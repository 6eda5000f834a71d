import { useRecords, useHasSynced } from "@/sync";

/** Undefined until the device has pulled the account's favorites. */
export function useFavoriteJournalCount(): number | undefined {
  const favorites = useRecords("favoriteJournal");
  return useHasSynced() ? favorites.size : undefined;
}
