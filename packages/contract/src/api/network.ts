import { z } from "zod";

import { lineSchema, orcidSchema } from "../fields";
import { defineRoute } from "../route";
import { paperSchema } from "./papers";

export const MAX_FOLLOWS = 300;
const NAME_MAX_LENGTH = 300;
const MAX_OFFSET = 100_000;

/**
 * `pending`: a sync that a user requested has not ended. `outage`: ORCID or PubMed failed, and the
 * sync will be retried. `noRecord`: ORCID has no readable record for the iD.
 */
export const RESEARCHER_SYNC_STATUSES = ["pending", "synced", "outage", "noRecord"] as const;
export type ResearcherSyncStatus = (typeof RESEARCHER_SYNC_STATUSES)[number];

export const researcherSchema = z.object({
  orcid: z.string(),
  /** Null when the name is private or has not been fetched. */
  name: z.string().nullable(),
  institutions: z.array(z.string()),
});
export type Researcher = z.infer<typeof researcherSchema>;

export const syncedResearcherSchema = researcherSchema.extend({
  syncStatus: z.enum(RESEARCHER_SYNC_STATUSES),
});
export type SyncedResearcher = z.infer<typeof syncedResearcherSchema>;

export const followSchema = syncedResearcherSchema.extend({ name: z.string() });
export type Follow = z.infer<typeof followSchema>;

export const coauthorSchema = researcherSchema.extend({ sharedPaperCount: z.number() });
export type Coauthor = z.infer<typeof coauthorSchema>;

export const authorPaperPageSchema = z.object({
  items: z.array(paperSchema),
  nextOffset: z.number().nullable(),
});
export type AuthorPaperPage = z.infer<typeof authorPaperPageSchema>;

export const newWorkPageSchema = authorPaperPageSchema.extend({
  items: z.array(paperSchema.extend({ followedNames: z.array(z.string()) })),
});
export type NewWorkPage = z.infer<typeof newWorkPageSchema>;

const nameSchema = lineSchema("name", NAME_MAX_LENGTH);
const orcidParamsSchema = z.object({ orcid: orcidSchema });
const pageQuerySchema = z.object({
  offset: z.coerce.number<number>().int().min(0).max(MAX_OFFSET).default(0),
});

export const networkRoutes = {
  listFollows: defineRoute({
    method: "GET",
    path: "/follows",
    summary: "List the researchers that the user follows, by name",
    response: z.object({ items: z.array(followSchema) }),
  }),
  followResearcher: defineRoute({
    method: "PUT",
    path: "/follows/:orcid",
    summary: "Follow a researcher and sync their papers",
    params: orcidParamsSchema,
    body: z.object({ name: nameSchema }),
    response: followSchema,
  }),
  unfollowResearcher: defineRoute({
    method: "DELETE",
    path: "/follows/:orcid",
    summary: "Stop following a researcher",
    params: orcidParamsSchema,
  }),
  listNewWork: defineRoute({
    method: "GET",
    path: "/network/papers",
    summary: "List followed researchers' papers of the last 12 weeks, newest first",
    query: pageQuerySchema,
    response: newWorkPageSchema,
  }),
  listCoauthors: defineRoute({
    method: "GET",
    path: "/network/coauthors",
    summary: "Suggest co-authors that the user does not follow",
    response: z.object({ items: z.array(coauthorSchema) }),
  }),
  searchResearchers: defineRoute({
    method: "GET",
    path: "/researchers",
    summary: "Search ORCID by name or iD",
    query: z.object({ q: nameSchema }),
    response: z.object({ items: z.array(researcherSchema) }),
  }),
  syncResearcher: defineRoute({
    method: "PUT",
    path: "/researchers/:orcid/sync",
    summary: "Sync a researcher unless a sync is recent or pending, and return its status",
    params: orcidParamsSchema,
    response: syncedResearcherSchema,
  }),
  listResearcherPapers: defineRoute({
    method: "GET",
    path: "/researchers/:orcid/papers",
    summary: "List the stored papers linked to an ORCID iD, newest first",
    params: orcidParamsSchema,
    query: pageQuerySchema,
    response: authorPaperPageSchema,
  }),
  listAuthorPapers: defineRoute({
    method: "GET",
    path: "/authors/papers",
    summary: "List the stored papers under an author's name, newest first",
    query: pageQuerySchema.extend({ name: nameSchema }),
    response: authorPaperPageSchema,
  }),
};
