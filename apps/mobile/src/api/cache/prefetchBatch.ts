import { MAX_PAPERS_PER_BATCH } from "@lamella/contract";

import type { CacheStorage } from "./cacheStorage";
import type { EvictionTier } from "./eviction";
import type { PaperRetention } from "./paperRetention";
import type { PaperStore } from "./paperStore";

/** Under a week, so that a weekly reader's papers are refreshed on every visit. */
const STALE_AFTER_MS = 6 * 24 * 60 * 60_000;

/** Above the typical sizes, so that a download does not evict papers of its own tier. */
const ESTIMATED_CARD_SIZE = 2_000;
const ESTIMATED_DETAIL_SIZE = 7_000;

export interface PaperStorageParts {
  cacheStorage: CacheStorage;
  retention: PaperRetention;
  store: PaperStore;
}

/** The first of `pmids` that are stale, or that lack a card or abstract for which there is space. */
export function selectPrefetchBatch(
  { cacheStorage, retention, store }: PaperStorageParts,
  pmids: string[],
): string[] {
  const availableSizes = new Map<EvictionTier, number>();
  let reservedSize = 0;

  function reserveSpace(tier: EvictionTier, size: number): boolean {
    const availableSize = availableSizes.get(tier) ?? cacheStorage.getAvailableSize(tier);
    availableSizes.set(tier, availableSize);
    if (reservedSize + size > availableSize) return false;
    reservedSize += size;
    return true;
  }

  function admitPaper(pmid: string): boolean {
    const entry = store.getEntry(pmid);
    const tiers = retention.getTiers(pmid);
    if (!entry) {
      const isCardKeptAlone = tiers.card !== tiers.abstract;
      return reserveSpace(
        tiers.card,
        isCardKeptAlone ? ESTIMATED_CARD_SIZE : ESTIMATED_DETAIL_SIZE,
      );
    }
    // The absolute value covers a paper fetched while the device's clock was far ahead.
    if (Math.abs(Date.now() - entry.fetchedAt) > STALE_AFTER_MS) return true;
    return entry.abstractSize === 0 && reserveSpace(tiers.abstract, ESTIMATED_DETAIL_SIZE);
  }

  const batch: string[] = [];
  for (const pmid of pmids) {
    if (admitPaper(pmid)) batch.push(pmid);
    if (batch.length === MAX_PAPERS_PER_BATCH) break;
  }
  return batch;
}
