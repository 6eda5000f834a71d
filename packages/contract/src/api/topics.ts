import { z } from "zod";

import { idSchema, lineSchema, momentSchema, subspecialtyIdSchema, tidyLine } from "../fields";
import { isPubmedLink, queryOfPubmedLink } from "../pubmedLink";
import { defineRoute } from "../route";
import { paperSchema } from "./papers";

export const TOPIC_NAME_MAX_LENGTH = 60;
export const TOPIC_QUERY_MAX_LENGTH = 500;

/** Phones and word processors swap in characters that PubMed does not read as syntax. */
function straightenSyntax(query: string): string {
  return query
    .replace(/[“”„‟«»″]/g, '"')
    .replace(/[‘’]/g, "'")
    .replace(/[∗＊]/g, "*")
    .replaceAll("&amp;", "&");
}

export const topicQuerySchema = z
  .string("Enter a query.")
  .overwrite(tidyLine)
  .overwrite((text) => queryOfPubmedLink(text) ?? text)
  .refine(
    (text) => !isPubmedLink(text),
    "Only a link to a PubMed search without filters works here. Enter the search terms instead.",
  )
  .pipe(lineSchema("query", TOPIC_QUERY_MAX_LENGTH).overwrite(straightenSyntax));

export const topicDraftSchema = z.object({
  name: lineSchema("name", TOPIC_NAME_MAX_LENGTH),
  query: topicQuerySchema,
  subspecialtyId: subspecialtyIdSchema.nullable().optional(),
});
export type TopicDraft = z.infer<typeof topicDraftSchema>;

export const topicFaultSchema = z.object({
  /** Whether the query is at fault or PubMed was down. */
  kind: z.enum(["query", "outage"]),
  message: z.string(),
});
export type TopicFault = z.infer<typeof topicFaultSchema>;

export const topicSchema = z.object({
  id: z.string(),
  name: z.string(),
  query: z.string(),
  subspecialtyId: z.string().nullable(),
  /** The last run that ended well. */
  lastRunAt: momentSchema.nullable(),
  weekMatchCount: z.number(),
  status: z.enum(["active", "error", "paused"]),
  fault: topicFaultSchema.nullable(),
  /** True until the run that follows a save or a resume has ended. */
  searching: z.boolean(),
});
export type Topic = z.infer<typeof topicSchema>;

/** A query with more hits in seven days is refused as too broad. */
export const TOPIC_WEEKLY_HIT_LIMIT = 1000;

/** Broken syntax is refused with `invalid_query`; what comes back here did run. */
export const queryTestSchema = z.object({
  count: z.number(),
  last30DaysCount: z.number(),
  latest: z.array(z.object({ pmid: z.string(), title: z.string() })),
  /** In plain words. One that blocks, such as "too broad", also makes a save fail. */
  faults: z.array(z.object({ message: z.string(), blocks: z.boolean() })),
  /** For a query that relies on MeSH: the same, searching titles and abstracts too. */
  widerQuery: z.string().nullable(),
  /** How PubMed read the query. */
  translation: z.string(),
});
export type QueryTest = z.infer<typeof queryTestSchema>;

export const topicSuggestionSchema = z.object({
  id: z.string(),
  name: z.string(),
  query: z.string(),
  subspecialtyId: z.string(),
});
export type TopicSuggestion = z.infer<typeof topicSuggestionSchema>;

export const topicChangesSchema = topicDraftSchema
  .extend({ status: z.enum(["active", "paused"]) })
  .partial();
export type TopicChanges = z.infer<typeof topicChangesSchema>;

export const topicMatchPageSchema = z.object({
  items: z.array(paperSchema),
  total: z.number(),
  nextOffset: z.number().nullable(),
});
export type TopicMatchPage = z.infer<typeof topicMatchPageSchema>;

const topicParamsSchema = z.object({ id: idSchema });

export const topicRoutes = {
  listTopics: defineRoute({
    method: "GET",
    path: "/topics",
    summary: "List the user's tracked topics, oldest first",
    response: z.object({ items: z.array(topicSchema) }),
  }),
  createTopic: defineRoute({
    method: "POST",
    path: "/topics",
    summary: "Track a topic and run it at once",
    body: topicDraftSchema,
    response: topicSchema,
    status: 201,
  }),
  updateTopic: defineRoute({
    method: "PATCH",
    path: "/topics/:id",
    summary: "Change, pause or resume a topic",
    params: topicParamsSchema,
    body: topicChangesSchema,
    response: topicSchema,
  }),
  deleteTopic: defineRoute({
    method: "DELETE",
    path: "/topics/:id",
    summary: "Stop tracking a topic",
    params: topicParamsSchema,
  }),
  listTopicMatches: defineRoute({
    method: "GET",
    path: "/topics/:id/matches",
    summary: "List a topic's matches from all weeks, newest first",
    params: topicParamsSchema,
    query: z.object({ offset: z.coerce.number<number>().int().min(0).optional() }),
    response: topicMatchPageSchema,
  }),
  listTopicSuggestions: defineRoute({
    method: "GET",
    path: "/topic-suggestions",
    summary: "List ready-made topics, by subspecialty",
    response: z.object({ items: z.array(topicSuggestionSchema) }),
  }),
  testQuery: defineRoute({
    method: "POST",
    path: "/topics/test",
    summary: "Count a query's hits in PubMed",
    body: z.object({ query: topicQuerySchema }),
    response: queryTestSchema,
  }),
};
