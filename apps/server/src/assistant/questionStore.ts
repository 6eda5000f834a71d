import { randomUUID } from "node:crypto";

import type { User } from "@lamella/contract";
import { and, eq } from "drizzle-orm";

import type { Database, Queryable } from "../db/database";
import { assistantMessages, assistantThreads, type StoredCitation } from "../db/schema/assistant";
import { Refusal } from "../http/refusal";
import type { Services } from "../services";
import { chargeQuota, refundQuota } from "./quota";
import { matchOwnThread, requireThread } from "./threadStore";

export const MAX_QUESTIONS_PER_THREAD = 200;

export interface QuestionKey {
  id: string;
  threadId: string;
  userId: string;
}

export interface AcceptedQuestion extends QuestionKey {
  text: string;
  contextPmid: string | null;
}

interface LockedThread {
  thread: typeof assistantThreads.$inferSelect;
  messages: (typeof assistantMessages.$inferSelect)[];
}

/** Serializes the writers of a thread until `tx` ends. Throws `not_found` for a deleted thread. */
async function lockThread(tx: Queryable, userId: string, threadId: string): Promise<LockedThread> {
  const thread = await tx
    .select()
    .from(assistantThreads)
    .where(matchOwnThread(userId, threadId))
    .for("update")
    .then(requireThread);
  const messages = await tx
    .select()
    .from(assistantMessages)
    .where(eq(assistantMessages.threadId, threadId))
    .orderBy(assistantMessages.position);
  return { thread, messages };
}

/** Finds the answer to `questionId` among a thread's ordered `messages`. */
export function findAnswer<Message extends { id: string; role: string }>(
  messages: Message[],
  questionId: string,
): Message | undefined {
  return messages.find(
    ({ role }, index) => role === "assistant" && messages[index - 1]?.id === questionId,
  );
}

/** Stores a question and charges the quota for it. A stored `id` is a retry, which is free. */
export async function acceptQuestion(
  services: Services,
  user: User,
  threadId: string,
  { id = randomUUID(), text }: { id?: string; text: string },
): Promise<AcceptedQuestion> {
  return services.db.transaction(async (tx) => {
    const { thread, messages } = await lockThread(tx, user.id, threadId);
    const question = { id, threadId, userId: user.id, text, contextPmid: thread.contextPmid };

    const stored = messages.find((message) => message.id === id);
    if (stored?.role === "user" && stored.text === text) return question;
    if (stored) {
      throw new Refusal("invalid_input", "That id belongs to another message.", { field: "id" });
    }

    const questions = messages.filter(({ role }) => role === "user");
    if (questions.length >= MAX_QUESTIONS_PER_THREAD) {
      throw new Refusal("too_large", "This conversation is full. Start a new one.");
    }
    const lastQuestion = questions.at(-1);
    const position = lastQuestion ? lastQuestion.position + 2 : 0;
    const now = services.now();
    await chargeQuota(tx, user, now);
    await tx
      .insert(assistantMessages)
      .values({ id, threadId, position, role: "user", text, createdAt: now });
    await tx
      .update(assistantThreads)
      .set({ title: thread.title || text, updatedAt: now })
      .where(eq(assistantThreads.id, threadId));
    return question;
  });
}

/** Stores an answer, unless a concurrent attempt has answered or cancelled the question. */
export async function saveAnswer(
  { db, now }: Services,
  { id, threadId, userId }: QuestionKey,
  answer: { text: string; citations: StoredCitation[] },
): Promise<void> {
  await db.transaction(async (tx) => {
    const { messages } = await lockThread(tx, userId, threadId);
    const question = messages.find((message) => message.id === id);
    if (!question || findAnswer(messages, id)) return;
    const position = question.position + 1;
    await tx
      .insert(assistantMessages)
      .values({ ...answer, threadId, position, role: "assistant", createdAt: now() });
  });
}

/** Deletes an unanswered question and refunds it in one transaction, so it is refunded only once. */
export async function cancelQuestion(
  db: Database,
  { id, threadId, userId }: QuestionKey,
): Promise<void> {
  await db.transaction(async (tx) => {
    const { messages } = await lockThread(tx, userId, threadId);
    const question = messages.find((message) => message.id === id);
    if (!question || findAnswer(messages, id)) return;
    await tx
      .delete(assistantMessages)
      .where(and(eq(assistantMessages.threadId, threadId), eq(assistantMessages.id, id)));
    const title = messages.find((message) => message.id !== id)?.text ?? "";
    await tx.update(assistantThreads).set({ title }).where(eq(assistantThreads.id, threadId));
    await refundQuota(tx, userId, question.createdAt);
  });
}
