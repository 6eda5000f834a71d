import { MAX_PAPERS_PER_BATCH, type Paper, type PaperDetail } from "@lamella/contract";
import { createStore, type StoreApi } from "zustand";

import type { Api } from "../apiClient";
import { type PaperStorageParts, selectPrefetchBatch } from "./prefetchBatch";
import { toCard } from "./storedPaper";

/** Bounds the requests for a paper that the server lacks or the device cannot store. */
const MIN_DOWNLOAD_INTERVAL_MS = 60 * 60_000;

type PaperApi = Pick<Api, "readPaperBatch">;

/** Papers from memory, then the device, then the server. Only API calls can reject. */
export interface PaperCache {
  /** The cards loaded so far, by PMID. Abstracts are not kept in memory. */
  cards: StoreApi<ReadonlyMap<string, Paper>>;
  /** Adds `pmids` to `cards` in order, a batch at a time. */
  loadCards(api: PaperApi, pmids: readonly string[], signal?: AbortSignal): Promise<void>;
  /** A `PaperDetail` if the abstract is on the device, otherwise the card. */
  readPaper(pmid: string): Promise<Paper | null>;
  saveCard(paper: Paper): Promise<void>;
  saveDetails(details: PaperDetail[]): Promise<void>;
  /** Downloads the retained papers that are missing or stale, as far as there is space. */
  prefetch(api: PaperApi, signal?: AbortSignal): Promise<void>;
}

export function createPaperCache(parts: PaperStorageParts): PaperCache {
  const { retention, store } = parts;
  const cards = createStore<ReadonlyMap<string, Paper>>(() => new Map());
  const downloadTimes = new Map<string, number>();
  let lastDownload: Promise<unknown> = Promise.resolve();

  function publishCards(papers: Paper[]): void {
    if (papers.length === 0) return;
    const next = new Map(cards.getState());
    for (const paper of papers) next.set(paper.pmid, paper);
    cards.setState(next, true);
  }

  function lacksCard(pmid: string): boolean {
    return !cards.getState().has(pmid);
  }

  function canDownload(pmid: string): boolean {
    return Date.now() - (downloadTimes.get(pmid) ?? 0) > MIN_DOWNLOAD_INTERVAL_MS;
  }

  async function saveDetails(details: PaperDetail[]): Promise<void> {
    publishCards(details.map(toCard));
    await store.saveDetails(details);
  }

  /** Returns false if `pmids` is empty. */
  async function downloadBatch(api: PaperApi, pmids: string[]): Promise<boolean> {
    if (pmids.length === 0) return false;
    await saveDetails(await api.readPaperBatch({ body: { pmids } }));
    for (const pmid of pmids) downloadTimes.set(pmid, Date.now());
    return true;
  }

  /** Each batch is selected after the previous download, so concurrent callers never overlap. */
  async function downloadBatches(
    api: PaperApi,
    selectBatch: () => string[],
    signal?: AbortSignal,
  ): Promise<void> {
    while (!signal?.aborted) {
      const download = lastDownload.then(() => downloadBatch(api, selectBatch()));
      lastDownload = download.catch(() => undefined);
      if (!(await download)) return;
    }
  }

  async function loadStoredCards(pmids: readonly string[], signal?: AbortSignal): Promise<void> {
    const remaining = pmids.filter((pmid) => lacksCard(pmid) && store.getEntry(pmid));
    while (remaining.length > 0 && !signal?.aborted) {
      const batch = remaining.splice(0, MAX_PAPERS_PER_BATCH).filter(lacksCard);
      const stored = await Promise.all(batch.map(store.readCard));
      // A download may have published a newer card during the read.
      publishCards(stored.filter((card) => card !== null).filter(({ pmid }) => lacksCard(pmid)));
      await yieldToEventLoop();
    }
  }

  return {
    cards,
    readPaper: store.readPaper,
    saveDetails,

    async loadCards(api, pmids, signal) {
      await loadStoredCards(pmids, signal);
      const selectBatch = (): string[] =>
        pmids.filter(lacksCard).filter(canDownload).slice(0, MAX_PAPERS_PER_BATCH);
      await downloadBatches(api, selectBatch, signal);
    },

    saveCard(paper) {
      retention.addSaved(paper.pmid);
      if (lacksCard(paper.pmid)) publishCards([toCard(paper)]);
      return store.saveCard(paper);
    },

    prefetch(api, signal) {
      const pmids = retention.listPmids();
      const selectBatch = (): string[] => selectPrefetchBatch(parts, pmids.filter(canDownload));
      return downloadBatches(api, selectBatch, signal);
    },
  };
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
