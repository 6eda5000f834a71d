import type { Paper, RouteReply, routes, Thread, ThreadDetail } from "@lamella/contract";
import { and, desc, eq, ne, type SQL } from "drizzle-orm";

import { lockUser } from "../account/users";
import type { Database } from "../db/database";
import { onlyRow } from "../db/queryRows";
import { assistantThreads } from "../db/schema/assistant";
import { Refusal } from "../http/refusal";
import type { Services } from "../services";
import { readMessages, readPapersByPmid } from "./readMessages";

export const MAX_THREADS_PER_USER = 10_000;
const THREAD_PAGE_SIZE = 50;

type ThreadRow = typeof assistantThreads.$inferSelect;

export function matchOwnThread(userId: string, threadId: string): SQL | undefined {
  return and(eq(assistantThreads.id, threadId), eq(assistantThreads.userId, userId));
}

export function requireThread([thread]: ThreadRow[]): ThreadRow {
  if (!thread) throw new Refusal("not_found", "That conversation no longer exists.");
  return thread;
}

function toThread({ id, title, createdAt, updatedAt }: ThreadRow): Thread {
  return { id, title, createdAt: createdAt.toISOString(), updatedAt: updatedAt.toISOString() };
}

async function readContextPaper(db: Database, pmid: string | null): Promise<Paper | null> {
  if (pmid === null) return null;
  const paper = (await readPapersByPmid(db, [pmid])).get(pmid);
  if (!paper) throw new Refusal("not_found", "Lamella doesn't hold that paper.");
  return paper;
}

export async function createThread(
  { db, now }: Services,
  userId: string,
  contextPmid: string | null,
): Promise<ThreadDetail> {
  const contextPaper = await readContextPaper(db, contextPmid);
  const thread = await db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const threadCount = await tx.$count(assistantThreads, eq(assistantThreads.userId, userId));
    if (threadCount >= MAX_THREADS_PER_USER) {
      throw new Refusal(
        "too_large",
        "Your history is full. Delete a conversation to start another.",
      );
    }
    return tx
      .insert(assistantThreads)
      .values({ userId, contextPmid, createdAt: now(), updatedAt: now() })
      .returning()
      .then(onlyRow);
  });
  return { ...toThread(thread), contextPaper, messages: [] };
}

export async function listThreads(
  db: Database,
  userId: string,
  offset: number,
): Promise<RouteReply<typeof routes.listThreads>> {
  const rows = await db
    .select()
    .from(assistantThreads)
    .where(and(eq(assistantThreads.userId, userId), ne(assistantThreads.title, "")))
    .orderBy(desc(assistantThreads.updatedAt), assistantThreads.id)
    .limit(THREAD_PAGE_SIZE + 1)
    .offset(offset);
  return {
    items: rows.slice(0, THREAD_PAGE_SIZE).map(toThread),
    nextOffset: rows.length > THREAD_PAGE_SIZE ? offset + THREAD_PAGE_SIZE : null,
  };
}

export async function readThread(
  db: Database,
  userId: string,
  threadId: string,
): Promise<ThreadDetail> {
  const thread = await db
    .select()
    .from(assistantThreads)
    .where(matchOwnThread(userId, threadId))
    .then(requireThread);
  const [contextPaper, messages] = await Promise.all([
    readContextPaper(db, thread.contextPmid),
    readMessages(db, threadId),
  ]);
  return { ...toThread(thread), contextPaper, messages };
}

export async function deleteThread(db: Database, userId: string, threadId: string): Promise<void> {
  await db
    .delete(assistantThreads)
    .where(matchOwnThread(userId, threadId))
    .returning()
    .then(requireThread);
}
