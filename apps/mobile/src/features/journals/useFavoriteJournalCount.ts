import { useRecords, useSyncStatus } from "@/sync";

/** Undefined until the device has pulled the account's favorites. */
export function useFavoriteJournalCount(): number | undefined {
  const favorites = useRecords("favoriteJournal");
  return useSyncStatus().hasSynced ? favorites.size : undefined;
}
