import { z } from "zod";

import { DESIGNS, EVIDENCE_LEVELS, EVIDENCE_SOURCES, STUDY_TYPES } from "../evidence";
import { dateSchema, pmidSchema } from "../fields";
import { defineRoute } from "../route";

export const DATE_PRECISIONS = ["day", "month", "season", "year"] as const;
export type DatePrecision = (typeof DATE_PRECISIONS)[number];

export const authorSchema = z.object({
  /** As shown: "Ana R Silva Jr", or a group's name. */
  name: z.string(),
  orcid: z.string().nullable(),
  /** Null for a group author. */
  lastName: z.string().nullable(),
  foreName: z.string().nullable(),
  initials: z.string().nullable(),
  suffix: z.string().nullable(),
});
export type Author = z.infer<typeof authorSchema>;

export const abstractSectionSchema = z.object({
  label: z.string().nullable(),
  /** NLM's standard name for the section, such as METHODS. */
  category: z.string().nullish(),
  text: z.string(),
});
export type AbstractSection = z.infer<typeof abstractSectionSchema>;

export const journalSchema = z.object({
  id: z.string(),
  name: z.string(),
  abbreviation: z.string(),
  impactFactor: z.number().nullable(),
});
export type Journal = z.infer<typeof journalSchema>;

/** A paper as lists carry it. */
export const paperSchema = z.object({
  pmid: z.string(),
  doi: z.string().nullable(),
  title: z.string(),
  journalId: z.string(),
  journal: journalSchema,
  pubDate: dateSchema,
  pubDatePrecision: z.enum(DATE_PRECISIONS),
  authors: z.array(authorSchema.pick({ name: true, orcid: true })),
  meshTerms: z.array(z.string()),
  /** Null shows as "Unclassified". */
  design: z.enum(DESIGNS).nullable(),
  studyType: z.enum(STUDY_TYPES).nullable(),
  evidenceLevel: z.literal(EVIDENCE_LEVELS).nullable(),
  levelSource: z.enum(EVIDENCE_SOURCES).nullable(),
  sampleSize: z.number().nullable(),
  summary: z.string(),
  subspecialtyIds: z.array(z.string()),
  embeddingId: z.string(),
  retracted: z.boolean(),
  preprint: z.boolean(),
  expressionOfConcern: z.boolean(),
  /** PubMed has deleted the record. */
  removed: z.boolean(),
});
export type Paper = z.infer<typeof paperSchema>;

export const paperDetailSchema = paperSchema.extend({
  authors: z.array(authorSchema),
  abstractSections: z.array(abstractSectionSchema),
  copyright: z.string().nullable(),
  /** The year to cite, which can be later than the first publication online. */
  issueYear: z.number().nullable(),
  volume: z.string().nullable(),
  issue: z.string().nullable(),
  pages: z.string().nullable(),
  pmcId: z.string().nullable(),
  designSource: z.enum(EVIDENCE_SOURCES).nullable(),
  /** The paper's own words, or PubMed's tags, that decided the design. */
  designBasis: z.array(z.string()),
  /** The same for the level: for a stated level, the authors' line. */
  levelBasis: z.array(z.string()),
});
export type PaperDetail = z.infer<typeof paperDetailSchema>;

export const paperParamsSchema = z.object({ pmid: pmidSchema });

export const MAX_PAPERS_PER_BATCH = 50;

export const paperRoutes = {
  readPaper: defineRoute({
    method: "GET",
    path: "/papers/:pmid",
    summary: "Read a paper with its abstract",
    params: paperParamsSchema,
    response: paperDetailSchema,
  }),
  // POST keeps a user's reading list out of URLs, which proxies log.
  readPaperBatch: defineRoute({
    method: "POST",
    path: "/papers/batch",
    summary: "Read several papers with their abstracts, omitting unknown PMIDs",
    body: z.object({
      pmids: z
        .array(pmidSchema)
        .max(MAX_PAPERS_PER_BATCH, `Ask for ${MAX_PAPERS_PER_BATCH} papers or fewer at a time.`),
    }),
    response: z.array(paperDetailSchema),
  }),
};
