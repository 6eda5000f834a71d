import { z } from "zod";

import { lineSchema } from "../fields";
import { defineRoute } from "../route";
import { paperSchema } from "./papers";

export const SEARCH_MAX_LENGTH = 600;

/** A search ranks at most this many matches: the newest. */
export const SEARCH_MATCH_LIMIT = 300;

export const searchPageSchema = z.object({
  /** What the text was taken for. A PubMed link counts as its PMID. */
  readAs: z.enum(["words", "pmid", "doi", "pmcid"]),
  items: z.array(paperSchema),
  total: z.number(),
  /** More than `SEARCH_MATCH_LIMIT` papers match. */
  isPartial: z.boolean(),
  nextOffset: z.number().nullable(),
});
export type SearchPage = z.infer<typeof searchPageSchema>;

export const searchRoutes = {
  searchPapers: defineRoute({
    method: "GET",
    path: "/search",
    summary: "Search held papers by words, or fetch one by PMID, DOI, PMC id or link",
    query: z.object({
      q: lineSchema("search", SEARCH_MAX_LENGTH),
      offset: z.coerce.number<number>().int().min(0).max(SEARCH_MATCH_LIMIT).optional(),
    }),
    response: searchPageSchema,
  }),
};
