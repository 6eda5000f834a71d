import type { AssistantMessage, Paper } from "@lamella/contract";
import { eq, sql } from "drizzle-orm";

import type { Database } from "../db/database";
import { queryRows } from "../db/queryRows";
import { assistantMessages } from "../db/schema/assistant";
import { paperJson } from "../papers/paperJson";

export async function readPapersByPmid(db: Database, pmids: string[]): Promise<Map<string, Paper>> {
  const rows = await queryRows<{ paper: Paper }>(
    db,
    sql`select ${paperJson} as paper from papers p where pmid = any(${sql.param(pmids)})`,
  );
  return new Map(rows.map(({ paper }) => [paper.pmid, paper]));
}

/** Reads a thread's messages in order. Sources hold the current paper, so a later retraction shows. */
export async function readMessages(db: Database, threadId: string): Promise<AssistantMessage[]> {
  const rows = await db
    .select()
    .from(assistantMessages)
    .where(eq(assistantMessages.threadId, threadId))
    .orderBy(assistantMessages.position);
  const pmids = rows.flatMap((row) => row.citations.map(({ pmid }) => pmid));
  const papers = await readPapersByPmid(db, pmids);
  return rows.map(({ id, role, text, citations, createdAt }) => ({
    id,
    threadId,
    role,
    text,
    citations: citations.map(({ pmid }) => pmid),
    sources: citations.flatMap(({ pmid, passages }, index) => {
      const paper = papers.get(pmid);
      return paper ? [{ number: index + 1, pmid, paper, passages }] : [];
    }),
    createdAt: createdAt.toISOString(),
  }));
}
