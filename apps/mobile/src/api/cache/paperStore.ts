import { type Paper, type PaperDetail, paperSchema } from "@lamella/contract";
import type { z } from "zod";

import type { KeyValueStorage } from "@/services/appServices";
import { readStored } from "@/services/readStored";

import type { CacheStorage } from "./cacheStorage";
import type { Evictable, EvictionTier } from "./eviction";
import type { PaperRetention } from "./paperRetention";
import {
  type PaperEntry,
  parsePaperKey,
  serializePaper,
  storedPaperSchema,
  toCard,
} from "./storedPaper";

/** A list's card may come from an old stored query, so it is stale from the start. */
const UNKNOWN_FETCH_TIME = 0;

/** One account's papers on the device, a key each, read on demand. No method rejects. */
export interface PaperStore {
  getEntry(pmid: string): PaperEntry | undefined;
  readCard(pmid: string): Promise<Paper | null>;
  /** A `PaperDetail` if the abstract is stored, otherwise the card. */
  readPaper(pmid: string): Promise<Paper | null>;
  saveDetails(details: PaperDetail[]): Promise<void>;
  /** Does nothing if the paper is already stored. */
  saveCard(card: Paper): Promise<void>;
}

interface PaperStoreOptions {
  storage: KeyValueStorage;
  cacheStorage: CacheStorage;
  retention: PaperRetention;
  prefix: string;
  /** The existing storage keys that start with `prefix`. */
  keys: string[];
}

export function createPaperStore({
  storage,
  cacheStorage,
  retention,
  prefix,
  keys,
}: PaperStoreOptions): PaperStore {
  const entries = keys
    .map((key) => parsePaperKey(prefix, key))
    .sort((a, b) => a.fetchedAt - b.fetchedAt);
  const index = new Map(entries.map((entry) => [entry.pmid, entry]));

  function removePaper(pmid: string): Promise<void> {
    const entry = index.get(pmid);
    index.delete(pmid);
    return cacheStorage.remove(entry ? [entry.key] : []);
  }

  async function readValue(pmid: string, schema: z.ZodType<Paper>): Promise<Paper | null> {
    const entry = index.get(pmid);
    if (!entry) return null;
    const paper = await readStored(storage, entry.key, schema);
    if (paper) return paper;
    const wasReplacedDuringRead = index.get(pmid) !== entry;
    if (wasReplacedDuringRead) return readValue(pmid, schema);
    await removePaper(pmid);
    return null;
  }

  async function writeValue(paper: Paper, fetchedAt: number, tier: EvictionTier): Promise<boolean> {
    const { entry, text } = serializePaper(prefix, paper, fetchedAt);
    if (!(await cacheStorage.write(entry.key, text, tier))) return false;
    const previous = index.get(paper.pmid);
    index.set(paper.pmid, entry);
    if (previous && previous.key !== entry.key) await cacheStorage.remove([previous.key]);
    return true;
  }

  async function writeDetail(detail: PaperDetail): Promise<void> {
    const tiers = retention.getTiers(detail.pmid);
    if (await writeValue(detail, Date.now(), tiers.abstract)) return;
    await writeValue(toCard(detail), Date.now(), tiers.card);
  }

  async function writeCard(card: Paper): Promise<void> {
    if (index.has(card.pmid)) return;
    await writeValue(card, UNKNOWN_FETCH_TIME, retention.getTiers(card.pmid).card);
  }

  async function removeAbstract({ pmid, fetchedAt }: PaperEntry): Promise<void> {
    const card = await readValue(pmid, paperSchema);
    if (!card) return;
    const { entry, text } = serializePaper(prefix, card, fetchedAt);
    // The device may be full, so the larger value is removed first.
    await removePaper(pmid);
    if (await cacheStorage.writeWithoutEviction(entry.key, text)) index.set(pmid, entry);
  }

  function listEvictableParts(entry: PaperEntry): Evictable[] {
    const { pmid, abstractSize } = entry;
    const tiers = retention.getTiers(pmid);
    const timestamp = retention.getSavedAt(pmid) ?? entry.fetchedAt;
    const size = entry.key.length + entry.cardSize;
    const card: Evictable = { tier: tiers.card, timestamp, size, evict: () => removePaper(pmid) };
    if (abstractSize === 0) return [card];
    if (tiers.abstract === tiers.card) return [{ ...card, size: size + abstractSize }];
    return [
      card,
      { tier: tiers.abstract, timestamp, size: abstractSize, evict: () => removeAbstract(entry) },
    ];
  }

  cacheStorage.registerStore(() => [...index.values()].flatMap(listEvictableParts));
  // A kill in the middle of `writeValue` leaves a paper's previous key behind.
  const superseded = entries.filter((entry) => index.get(entry.pmid) !== entry);
  void cacheStorage.remove(superseded.map(({ key }) => key));

  return {
    getEntry: (pmid) => index.get(pmid),
    readCard: (pmid) => readValue(pmid, paperSchema),
    readPaper: (pmid) => readValue(pmid, storedPaperSchema),
    saveDetails: (details) =>
      cacheStorage.enqueue(async () => {
        for (const detail of details) await writeDetail(detail);
      }),
    saveCard: (card) => cacheStorage.enqueue(() => writeCard(card)),
  };
}
