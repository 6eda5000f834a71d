import { z } from "zod";

import { DESIGNS, EVIDENCE_LEVELS } from "../evidence";
import {
  commaListSchema,
  dateSchema,
  idSchema,
  journalIdSchema,
  momentSchema,
  subspecialtyIdSchema,
} from "../fields";
import { SCORE_TERMS } from "../ranking";
import { defineRoute } from "../route";
import { paperSchema } from "./papers";

export const REASON_TYPES = ["topic", "network", "subspecialty", "journal"] as const;

export const reasonSchema = z.object({
  type: z.enum(REASON_TYPES),
  refId: z.string(),
  /** The name of the topic, researcher, subspecialty or journal. */
  label: z.string(),
});
export type Reason = z.infer<typeof reasonSchema>;

export const feedItemSchema = z.object({
  paper: paperSchema,
  score: z.number(),
  /** In the order of `REASON_TYPES`; a card shows the first. */
  reasons: z.array(reasonSchema),
  /** What each term adds to the score. */
  scoreParts: z.record(z.enum(SCORE_TERMS), z.number()),
  /** An older paper, here because PubMed indexed it this week and it now matches a topic. */
  newlyIndexed: z.boolean(),
});
export type FeedItem = z.infer<typeof feedItemSchema>;

const levelSchema = z.coerce.number<string>().pipe(z.literal(EVIDENCE_LEVELS));

export const feedQuerySchema = z
  .object({
    /** Any day of the week to read. The current week by default. */
    week: dateSchema,
    levels: commaListSchema(levelSchema).describe("Comma-separated levels, from 1 to 5"),
    designs: commaListSchema(z.string().pipe(z.enum(DESIGNS))).describe(
      `Comma-separated designs: ${DESIGNS.join(", ")}`,
    ),
    favoritesOnly: z.stringbool().describe("true or false"),
    /** These three list a matrix cell, a topic or a journal in place of the user's own feed. */
    subspecialty: subspecialtyIdSchema,
    topic: idSchema,
    journal: journalIdSchema,
    cursor: z.string().max(200),
    limit: z.coerce.number<number>().int().min(1).max(100),
  })
  .partial();
export type FeedQuery = z.infer<typeof feedQuerySchema>;

export const feedPageSchema = z.object({
  items: z.array(feedItemSchema),
  /** The length of the whole list, under the filters given. */
  total: z.number(),
  nextCursor: z.string().nullable(),
  weekStart: dateSchema,
  /** The length of the week before, under the same filters. Only the last page has it. */
  previousWeekTotal: z.number().nullable(),
  /** When PubMed was last read for new papers. */
  checkedAt: momentSchema.nullable(),
  isCheckOverdue: z.boolean(),
  /** How many of the week's papers Lamella has read and classified. */
  screened: z.number(),
  /** While a new server still loads past weeks: the share done, from 0 to 1. */
  backfillProgress: z.number().nullable(),
});
export type FeedPage = z.infer<typeof feedPageSchema>;

export const feedRoutes = {
  readFeed: defineRoute({
    method: "GET",
    path: "/feed",
    summary: "Read a page of a week's ranked feed",
    query: feedQuerySchema,
    response: feedPageSchema,
  }),
};
