import { setTimeout as sleep } from "node:timers/promises";

import { PUBMED_CALLS } from "../../limits/pubmedCalls";
import { spendAllowance } from "../../limits/rateLimit";
import { fetchUnheldPapers } from "../../papers/fetchPapers";
import type { Services } from "../../services";
import { getHeadKind, type Phrase } from "./question/phrase";
import { listTermGroups } from "./termGroups";

const TIMEOUT_MS = 2500;
const MAX_RESULTS = 20;

/**
 * Built from the vocabulary's own strings, never from the question's text, which may describe a
 * patient. Returns null if `phrases` name no condition, treatment or outcome.
 */
export function buildPubmedQuery(phrases: Phrase[]): string | null {
  const knownPhrases = phrases.filter(({ concepts }) =>
    concepts.every(({ kind }) => kind !== "unknown"),
  );
  if (
    knownPhrases.every((phrase) =>
      ["population", "qualifier", "anatomy"].includes(getHeadKind(phrase)),
    )
  )
    return null;
  const clauses = listTermGroups(knownPhrases).map((terms) =>
    terms
      .filter((term) => !/\d/.test(term))
      .map((term) => `"${term}"[tiab]`)
      .join(" OR "),
  );
  return `(${clauses.join(") AND (")}) AND hasabstract`;
}

async function fetchBestMatches(
  services: Services,
  query: string,
  userId?: string,
): Promise<string[]> {
  try {
    if (userId) await spendAllowance(services, PUBMED_CALLS, userId);
    const { pmids } = await services.pubmed.search(query, {
      priority: "interactive",
      limit: MAX_RESULTS,
      sort: "relevance",
    });
    await fetchUnheldPapers(services, pmids, "interactive");
    return pmids;
  } catch (err) {
    services.log.warn({ err }, "PubMed search failed; answering from stored papers");
    return [];
  }
}

/**
 * Stores PubMed's best matches and returns their PMIDs. Returns [] on a failure, over the user's
 * rate limit, or after `TIMEOUT_MS`. A late response is still stored, for the next question.
 */
export async function searchPubmed(
  services: Services,
  phrases: Phrase[],
  userId?: string,
): Promise<string[]> {
  const query = buildPubmedQuery(phrases);
  if (!query) return [];
  return Promise.race([
    fetchBestMatches(services, query, userId),
    sleep<string[]>(TIMEOUT_MS, [], { ref: false }),
  ]);
}
