import { z } from "zod";

import { idSchema, lineSchema, momentSchema, pmidSchema } from "../fields";
import { defineRoute } from "../route";
import { paperSchema } from "./papers";

export const QUESTION_MAX_LENGTH = 1000;

export const questionTextSchema = lineSchema("question", QUESTION_MAX_LENGTH);

export const assistantQuotaSchema = z.object({
  used: z.number(),
  limit: z.number(),
  /** The next 00:00 UTC. */
  resetsAt: momentSchema,
});
export type AssistantQuota = z.infer<typeof assistantQuotaSchema>;

export const sourceSchema = z.object({
  /** The `n` of the `[n]` markers in the message's text, from 1. */
  number: z.number(),
  pmid: z.string(),
  paper: paperSchema,
  /** The supporting text, word for word from the paper's abstract. */
  passages: z.array(z.string()),
});
export type Source = z.infer<typeof sourceSchema>;

export const MESSAGE_ROLES = ["user", "assistant"] as const;

export const assistantMessageSchema = z.object({
  id: z.string(),
  threadId: z.string(),
  role: z.enum(MESSAGE_ROLES),
  /** Plain text. A blank line separates paragraphs, and `[n]` in an answer cites `citations[n - 1]`. */
  text: z.string(),
  citations: z.array(z.string()),
  sources: z.array(sourceSchema),
  createdAt: momentSchema,
});
export type AssistantMessage = z.infer<typeof assistantMessageSchema>;

export const threadSchema = z.object({
  id: z.string(),
  title: z.string(),
  createdAt: momentSchema,
  updatedAt: momentSchema,
});
export type Thread = z.infer<typeof threadSchema>;

export const threadDetailSchema = threadSchema.extend({
  /** The paper of "Ask about this paper". */
  contextPaper: paperSchema.nullable(),
  messages: z.array(assistantMessageSchema),
});
export type ThreadDetail = z.infer<typeof threadDetailSchema>;

/** The JSON data of each server-sent event. A stream that ends without `done` has failed. */
export const ANSWER_EVENT_SCHEMAS = {
  token: z.object({ text: z.string() }),
  /** Precedes the token that holds its marker. A repeated `number` replaces the earlier source. */
  citation: sourceSchema,
  done: z.object({ message: assistantMessageSchema, quota: assistantQuotaSchema }),
};
type AnswerEventName = keyof typeof ANSWER_EVENT_SCHEMAS;
export type AnswerEvent = {
  [Name in AnswerEventName]: { event: Name; data: z.infer<(typeof ANSWER_EVENT_SCHEMAS)[Name]> };
}[AnswerEventName];

const threadParamsSchema = z.object({ id: idSchema });

export const assistantRoutes = {
  readAssistantQuota: defineRoute({
    method: "GET",
    path: "/assistant/quota",
    summary: "Read today's question count and limit",
    response: assistantQuotaSchema,
  }),
  listThreads: defineRoute({
    method: "GET",
    path: "/assistant/threads",
    summary: "List threads that hold a question, most recently used first",
    query: z.object({ offset: z.coerce.number<number>().int().min(0).optional() }),
    response: z.object({ items: z.array(threadSchema), nextOffset: z.number().nullable() }),
  }),
  createThread: defineRoute({
    method: "POST",
    path: "/assistant/threads",
    summary: "Start a thread, optionally about one paper",
    body: z.object({ pmid: pmidSchema.optional() }),
    response: threadDetailSchema,
    status: 201,
  }),
  readThread: defineRoute({
    method: "GET",
    path: "/assistant/threads/:id",
    summary: "Read a thread with its messages",
    params: threadParamsSchema,
    response: threadDetailSchema,
  }),
  deleteThread: defineRoute({
    method: "DELETE",
    path: "/assistant/threads/:id",
    summary: "Delete a thread",
    params: threadParamsSchema,
  }),
  askQuestion: defineRoute({
    method: "POST",
    path: "/assistant/threads/:id/messages",
    summary: "Ask a question, and stream the answer as token, citation and done events",
    params: threadParamsSchema,
    body: z.object({
      /** The question's message id. Sending it again retries the question at no cost. */
      id: idSchema.optional(),
      text: questionTextSchema,
    }),
    contentType: "text/event-stream",
  }),
};
