import { useTranslation } from "react-i18next";

import { useShares } from "@/features/sharing/useShares";

import type { Collection } from "./libraryRecords";

/** Returns a line such as "18 papers · shared". */
export function useCollectionSummary({ id, pmids }: Collection): string {
  const { t } = useTranslation("library");
  const isShared = useShares().data?.some((share) => share.collectionId === id);
  return t(isShared ? "sharedPaperCount" : "paperCount", { count: pmids.length });
}
