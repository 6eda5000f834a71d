import type { IsoDate } from "@lamella/contract";

import type { CallPriority } from "../outside/callSlots";
import type { PubmedRecord } from "./record";

export type { CallPriority };

/** Both days are included. A record matches if any one of the fields falls inside. */
export interface DateWindow {
  from: IsoDate;
  to: IsoDate;
  fields: readonly ("crdt" | "mhda" | "lr")[];
}

export interface SearchOptions {
  priority: CallPriority;
  /** How many PMIDs to return; 0 only counts. */
  limit: number;
  window?: DateWindow;
  sort?: "pub_date" | "relevance";
}

export interface SearchResult {
  count: number;
  pmids: string[];
  /** The query as PubMed really ran it. */
  translation: string;
  /** Words, phrases and headings that matched nothing. */
  notFound: string[];
  /** Words that PubMed left out, such as stop words. */
  ignored: string[];
}

export interface FetchResult {
  records: PubmedRecord[];
  /** Asked for, and absent from a reply that arrived whole: unknown to PubMed, or deleted. */
  missing: string[];
  /** Present in the reply, but too broken to read. */
  unreadable: string[];
}

/** Every method throws one of the errors in `errors.ts` when it gives up. */
export interface PubmedClient {
  search(query: string, options: SearchOptions): Promise<SearchResult>;
  /** Every PMID in the window, newest first, past PubMed's cap of 9,999. A background call. */
  searchAll(query: string, window: DateWindow): Promise<string[]>;
  /** One call for up to `FETCH_BATCH_SIZE` records. */
  fetchRecords(pmids: readonly string[], priority: CallPriority): Promise<FetchResult>;
}

export const FETCH_BATCH_SIZE = 200;
