import type { Pool } from "pg";

import { createOutsideCaller, type OutsideCall } from "../outside/outsideCaller";
import { PubmedUnavailableError } from "./errors";
import { readFetchReply } from "./fetchReply";
import type { PubmedClient, SearchOptions, SearchResult } from "./pubmedClient";
import { SEARCH_CAP, searchPastCap } from "./searchPastCap";
import { readSearchReply } from "./searchReply";
import { searchTerm } from "./searchTerm";

/** NCBI allows 3 calls a second, or 10 with a key, and has refused calls spaced right at that. */
export const SPACING_MS = { withoutKey: 350, withKey: 130 };

export interface EutilsSettings {
  /** The folder that holds `esearch.fcgi`. */
  baseUrl: string;
  apiKey?: string;
  /** The operator's address, which NCBI writes to before it blocks a caller. */
  email: string;
  pool: Pool;
  spacingMs?: number;
  retryDelayMs?: number;
  timeoutMs?: number;
}

export function createEutilsClient({
  baseUrl,
  apiKey,
  email,
  pool,
  spacingMs = apiKey ? SPACING_MS.withKey : SPACING_MS.withoutKey,
  retryDelayMs = 1_000,
  timeoutMs = 60_000,
}: EutilsSettings): PubmedClient {
  const call = createOutsideCaller({
    service: "pubmed",
    pool,
    spacingMs,
    retryDelayMs,
    timeoutMs,
    giveUp: (reason) => new PubmedUnavailableError(`PubMed ${reason}.`),
  });
  const common = { db: "pubmed", tool: "lamella", email, ...(apiKey && { api_key: apiKey }) };

  /** A form body has room for any query, and keeps the key out of URLs. */
  function post(
    utility: string,
    fields: Record<string, string>,
  ): Pick<OutsideCall<unknown>, "url" | "request"> {
    return {
      url: new URL(`${baseUrl.replace(/\/+$/, "")}/${utility}.fcgi`),
      request: { method: "POST", body: new URLSearchParams({ ...common, ...fields }) },
    };
  }

  async function search(query: string, options: SearchOptions): Promise<SearchResult> {
    const { priority, window, sort } = options;
    const limit = Math.min(options.limit, SEARCH_CAP);
    const term = searchTerm(query, window);
    return call({
      ...post("esearch", { term, retmode: "json", retmax: String(limit), ...(sort && { sort }) }),
      priority,
      read: async (response) => readSearchReply(await response.text(), limit),
    });
  }

  return {
    search,
    searchAll(query, window) {
      return searchPastCap(window, (part) =>
        search(query, { priority: "background", limit: SEARCH_CAP, window: part }),
      );
    },
    async fetchRecords(pmids, priority) {
      if (pmids.length === 0) return { records: [], missing: [], unreadable: [] };
      return call({
        ...post("efetch", { id: pmids.join(","), retmode: "xml" }),
        priority,
        read: ({ body }) => readFetchReply(body?.pipeThrough(new TextDecoderStream()) ?? [], pmids),
      });
    },
  };
}
