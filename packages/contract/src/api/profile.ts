import { z } from "zod";

import { momentSchema } from "../fields";
import { defineRoute } from "../route";

export const PUBLICATION_KINDS = [
  "paper",
  "preprint",
  "abstract",
  "chapter",
  "book",
  "dataSet",
  "other",
] as const;
export type PublicationKind = (typeof PUBLICATION_KINDS)[number];

export const publicationSchema = z.object({
  putCode: z.string(),
  /** Only "paper" counts in the totals. */
  kind: z.enum(PUBLICATION_KINDS),
  title: z.string(),
  journal: z.string().nullable(),
  year: z.number().nullable(),
  doi: z.string().nullable(),
  pmid: z.string().nullable(),
  firstAuthor: z.boolean(),
  /** Paper Detail can open `pmid`. */
  isStored: z.boolean(),
});
export type Publication = z.infer<typeof publicationSchema>;

/** Why the last sync failed. `unavailable` is an outage; the others are states of the ORCID record. */
export const ORCID_FAULTS = [
  "unavailable",
  "notFound",
  "locked",
  "deactivated",
  "unclaimed",
] as const;
export type OrcidFault = (typeof ORCID_FAULTS)[number];

export const publicationTotalsSchema = z.object({
  paperCount: z.number(),
  firstAuthorCount: z.number(),
  /** From the first to the last publication year, both included. */
  yearsActive: z.number(),
  topJournals: z.array(z.object({ name: z.string(), count: z.number() })),
  /** Oldest first, with a zero for each year without papers. */
  countsByYear: z.array(z.object({ year: z.number(), count: z.number() })),
});
export type PublicationTotals = z.infer<typeof publicationTotalsSchema>;

export const profileSchema = z.object({
  orcidId: z.string().nullable(),
  /** The public name on the ORCID record. */
  name: z.string().nullable(),
  /** Null until the first sync succeeds. */
  syncedAt: momentSchema.nullable(),
  fault: z.enum(ORCID_FAULTS).nullable(),
  /** Newest first. */
  publications: z.array(publicationSchema),
  totals: publicationTotalsSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const profileRoutes = {
  readProfile: defineRoute({
    method: "GET",
    path: "/profile",
    summary: "Read the ORCID link's status, the publications and their totals",
    response: profileSchema,
  }),
};
