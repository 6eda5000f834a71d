import type { z } from "zod";

import type { CallPriority } from "../outside/callSlots";
import { splitIntoBatches } from "../outside/splitIntoBatches";
import { buildSearchQuery } from "./buildSearchQuery";
import { firstContributorsReplySchema } from "./contributorsReply";
import { OrcidError } from "./errors";
import type { OrcidClient, OrcidContributor } from "./orcidClient";
import { createOrcidRequester, type OrcidSettings } from "./orcidRequester";
import { personReplySchema, searchReplySchema } from "./personReplies";
import { worksReplySchema } from "./worksReply";

const MAX_PUT_CODES = 100;
const MAX_REDIRECTS = 3;
const SEARCH_ROW_COUNT = 20;

export function createOrcidClient(settings: OrcidSettings): OrcidClient {
  const sendRequest = createOrcidRequester(settings);

  /** Follows merges, and returns the iD of the record that answered. */
  async function fetchSection<Reply>(
    requestedOrcid: string,
    section: string,
    schema: z.ZodType<Reply>,
    priority: CallPriority,
  ): Promise<{ orcid: string; reply: Reply }> {
    let orcid = requestedOrcid;
    for (let redirectCount = 0; redirectCount <= MAX_REDIRECTS; redirectCount++) {
      const response = await sendRequest(`${orcid}/${section}`, schema, priority);
      if (response.kind === "success") return { orcid, reply: response.reply };
      orcid = response.primaryOrcid;
    }
    throw new OrcidError("unavailable", "ORCID redirected too many times; check ORCID_URL.");
  }

  return {
    async fetchPerson(orcid, priority) {
      const person = await fetchSection(orcid, "person", personReplySchema, priority);
      return { orcid: person.orcid, ...person.reply };
    },
    async fetchWorks(orcid, priority) {
      return (await fetchSection(orcid, "works", worksReplySchema, priority)).reply;
    },
    async fetchFirstContributors(orcid, putCodes, priority) {
      const entries: [string, OrcidContributor][] = [];
      for (const batch of splitIntoBatches(putCodes, MAX_PUT_CODES)) {
        const section = `works/${batch.join(",")}`;
        const { reply } = await fetchSection(
          orcid,
          section,
          firstContributorsReplySchema,
          priority,
        );
        entries.push(...reply);
      }
      return new Map(entries);
    },
    async searchResearchers(text, priority) {
      const query = buildSearchQuery(text);
      if (!query) return [];
      const path = `expanded-search/?q=${encodeURIComponent(query)}&start=0&rows=${SEARCH_ROW_COUNT}`;
      const response = await sendRequest(path, searchReplySchema, priority);
      if (response.kind === "success") return response.reply;
      throw new OrcidError("unavailable", "ORCID redirected a search; check ORCID_URL.");
    },
  };
}
