import type { PaperDetail } from "@lamella/contract";
import { sql } from "drizzle-orm";

import type { Database } from "../../db/database";
import { queryRows } from "../../db/queryRows";
import { paperDetailJson } from "../../papers/paperJson";
import { buildTsqueries } from "../../search/buildTsqueries";
import { findNewestMatches } from "../../search/findNewestMatches";
import type { Phrase } from "./question/phrase";
import { listRequiredPhrases } from "./question/relaxQuestion";
import { listTermGroups } from "./termGroups";

const MAX_RANKED_MATCHES = 1500;
/** The papers whose abstracts are analyzed. */
const MAX_CANDIDATES = 60;
const MAX_INDEX_WORDS = 50;

const IS_CITABLE = sql`not (p.retracted or p.is_notice or p.removed)
  and p.study_type is distinct from 'protocol'`;

function buildGroupQueries(db: Database, termGroups: string[][]): Promise<string[]> {
  return buildTsqueries(
    db,
    termGroups.map((terms) => ({ phrases: terms, isNegated: false })),
  );
}

function countWords(terms: string[]): number {
  return terms.join(" ").split(" ").length;
}

/**
 * A GIN scan slows with each word, so the broadest groups ("surgery") are left to the ranking. GIN
 * stores no positions, so phrases become conjunctions, which need no recheck of the matching rows.
 */
async function buildIndexQueries(db: Database, termGroups: string[][]): Promise<string[]> {
  const smallestGroups = termGroups
    .toSorted((a, b) => countWords(a) - countWords(b))
    .filter(
      (_, index, groups) =>
        index === 0 || countWords(groups.slice(0, index + 1).flat()) <= MAX_INDEX_WORDS,
    );
  const tsqueries = await buildGroupQueries(db, smallestGroups);
  return tsqueries.map((tsquery) => tsquery.replace(/<(?:-|\d+)>/g, "&"));
}

/** Citable papers that contain the required terms, those with most terms in their title first. */
export async function selectCandidates(db: Database, phrases: Phrase[]): Promise<PaperDetail[]> {
  const [indexQueries, groupQueries] = await Promise.all([
    buildIndexQueries(db, listTermGroups(listRequiredPhrases(phrases))),
    buildGroupQueries(db, listTermGroups(phrases)),
  ]);
  const pmids = await findNewestMatches(db, indexQueries, MAX_RANKED_MATCHES);
  if (pmids.length === 0) return [];

  const titleMatchCount = sql.join(
    groupQueries.map((groupQuery) => sql`(title_words @@ ${groupQuery}::tsquery)::int`),
    sql` + `,
  );
  const { rows } = await db.execute<{ paper: PaperDetail }>(sql`
    with matches as materialized (
      select pmid, ts_filter(words, '{a}') as title_words
      from paper_index where pmid = any(${sql.param(pmids)})
    ),
    candidates as (
      select pmid from matches join papers p using (pmid)
      where ${IS_CITABLE}
      order by ${titleMatchCount} desc, p.evidence_level nulls last, pmid desc
      limit ${MAX_CANDIDATES}
    )
    select ${paperDetailJson} as paper from candidates join papers p using (pmid)`);
  return rows.map(({ paper }) => paper);
}

export interface StoredPaper {
  paper: PaperDetail;
  isCitable: boolean;
}

export function selectPapers(db: Database, pmids: string[]): Promise<StoredPaper[]> {
  return queryRows<StoredPaper>(
    db,
    sql`select ${paperDetailJson} as paper, ${IS_CITABLE} as "isCitable"
        from papers p where pmid = any(${sql.param(pmids)})`,
  );
}
