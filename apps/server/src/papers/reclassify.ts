import { eq, gt } from "drizzle-orm";
import { isDeepStrictEqual } from "node:util";

import { withAdvisoryLock } from "../db/advisoryLock";
import type { Database } from "../db/database";
import { papers } from "../db/schema/papers";
import { journals } from "../db/schema/taxonomy";
import { upsertRows } from "../db/upsertRows";
import { assessPaper } from "./assessPaper";
import { loadClassifiers } from "./classifiers";
import { paperBatches, REWRITE_LOCK } from "./paperBatches";

const BATCH_SIZE = 1000;

export interface ReclassifyProgress {
  total: number;
  done: number;
  changed: number;
}

/** Classifies every stored paper by today's rules and taxonomy, without calling PubMed. */
export async function reclassify(
  db: Database,
  report: (progress: ReclassifyProgress) => void,
): Promise<void> {
  await withAdvisoryLock(db, REWRITE_LOCK, "wait", async () => {
    const { tagger } = await loadClassifiers(db);
    const progress = { total: await db.$count(papers), done: 0, changed: 0 };
    report(progress);
    const batches = paperBatches(async (after) => {
      const rows = await db
        .select()
        .from(papers)
        .innerJoin(journals, eq(journals.id, papers.journalId))
        .where(gt(papers.pmid, after))
        .orderBy(papers.pmid)
        .limit(BATCH_SIZE);
      return rows.map(({ papers: paper, journals: journal }) => ({
        ...paper,
        journal: { ...journal, nlmId: journal.id, title: journal.name },
      }));
    });
    for await (const batch of batches) {
      const changed = batch.flatMap((stored) => {
        const fresh = { ...stored, ...assessPaper(stored, tagger) };
        return isDeepStrictEqual(fresh, stored) ? [] : fresh;
      });
      await upsertRows(db, papers, changed);
      progress.done += batch.length;
      progress.changed += changed.length;
      report(progress);
    }
  });
}
