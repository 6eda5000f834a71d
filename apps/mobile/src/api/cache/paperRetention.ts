import type { RecordValue } from "@lamella/contract";

import { EVICTION_TIERS, type EvictionTier } from "./eviction";

/** Knows which papers belong on the device, and so each paper's eviction tiers. */
export interface PaperRetention {
  setSaved(records: ReadonlyMap<string, RecordValue<"saved">>): void;
  /** Counts `pmid` as saved until the next `setSaved`, while its record is being written. */
  addSaved(pmid: string): void;
  setFeed(pmids: string[]): void;
  /** In download order: the feed, then saved papers from the most recently saved. */
  listPmids(): string[];
  getSavedAt(pmid: string): number | undefined;
  getTiers(pmid: string): { card: EvictionTier; abstract: EvictionTier };
}

export function createPaperRetention(): PaperRetention {
  /** Null before the first `setSaved`. Until then every paper is protected as if saved. */
  let savedTimes: Map<string, number> | null = null;
  let feedPmids = new Set<string>();

  function isSaved(pmid: string): boolean {
    return savedTimes?.has(pmid) ?? true;
  }

  function getAbstractTier(pmid: string): EvictionTier {
    if (feedPmids.has(pmid)) return EVICTION_TIERS.feedAbstract;
    return isSaved(pmid) ? EVICTION_TIERS.savedAbstract : EVICTION_TIERS.unsavedPaper;
  }

  return {
    setSaved(records) {
      savedTimes = new Map([...records].map(([pmid, { savedAt }]) => [pmid, Date.parse(savedAt)]));
    },

    addSaved: (pmid) => void savedTimes?.set(pmid, Date.now()),

    setFeed(pmids) {
      feedPmids = new Set(pmids);
    },

    listPmids() {
      const savedPmids = [...(savedTimes ?? [])]
        .sort(([, a], [, b]) => b - a)
        .map(([pmid]) => pmid);
      return [...new Set([...feedPmids, ...savedPmids])];
    },

    getSavedAt: (pmid) => savedTimes?.get(pmid),

    getTiers(pmid) {
      const abstract = getAbstractTier(pmid);
      return { card: isSaved(pmid) ? EVICTION_TIERS.savedCard : abstract, abstract };
    },
  };
}
