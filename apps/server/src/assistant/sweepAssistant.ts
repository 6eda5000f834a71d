import { DAY_MS, shiftDate, utcDateOf } from "@lamella/contract";
import { and, eq, lt, sql } from "drizzle-orm";

import { queryRows } from "../db/queryRows";
import { assistantThreads, usageCounters } from "../db/schema/assistant";
import type { Services } from "../services";
import { MINUTE_MS, shiftMoment } from "../time";
import { cancelQuestion, type QuestionKey } from "./questionStore";

const EMPTY_THREAD_RETENTION_MS = 7 * DAY_MS;
const COUNTER_RETENTION_DAYS = 7;
const UNANSWERED_QUESTION_TIMEOUT_MS = 10 * MINUTE_MS;

/** Refunds the last day's questions whose process died before it stored an answer. */
async function cancelUnansweredQuestions({ db, now }: Services): Promise<void> {
  const questions = await queryRows<QuestionKey>(
    db,
    sql`select q.id, t.id as "threadId", t.user_id as "userId"
        from assistant_threads t join assistant_messages q on q.thread_id = t.id
        where t.updated_at > ${shiftMoment(now(), -DAY_MS)} and q.role = 'user'
          and q.created_at < ${shiftMoment(now(), -UNANSWERED_QUESTION_TIMEOUT_MS)}
          and not exists (
            select from assistant_messages where thread_id = t.id and position = q.position + 1)`,
  );
  for (const question of questions) await cancelQuestion(db, question);
}

/** Deletes unanswered questions, empty threads and old usage counters. */
export async function sweepAssistant(services: Services): Promise<void> {
  const { db, now } = services;
  await cancelUnansweredQuestions(services);
  const threadCutoff = shiftMoment(now(), -EMPTY_THREAD_RETENTION_MS);
  await db
    .delete(assistantThreads)
    .where(and(eq(assistantThreads.title, ""), lt(assistantThreads.updatedAt, threadCutoff)));
  const counterCutoff = shiftDate(utcDateOf(now()), -COUNTER_RETENTION_DAYS);
  await db.delete(usageCounters).where(lt(usageCounters.day, counterCutoff));
}
