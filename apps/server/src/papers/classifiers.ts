import { sql } from "drizzle-orm";

import type { Database } from "../db/database";
import { onlyRow, queryRows } from "../db/queryRows";
import { createJournalFinder, type JournalFinder } from "../taxonomy/journalFinder";
import { createTagger, type Tagger } from "../taxonomy/tagger";
import { loadTaxonomy } from "../taxonomy/taxonomyStore";

interface Classifiers {
  tagger: Tagger;
  findJournal: JournalFinder;
}

let latest: (Classifiers & { checksum: string }) | undefined;

/** Covers the rows that `loadTaxonomy` reads, and is much cheaper than loading them. */
async function readTaxonomyChecksum(db: Database): Promise<string> {
  const rows = await queryRows<{ checksum: string }>(
    db,
    sql`select encode(sha256(convert_to(concat(
          (select string_agg(s::text, '' order by id) from subspecialties s),
          (select string_agg(j::text, '' order by id) from journals j where scope is not null)
        ), 'UTF8')), 'hex') as checksum`,
  );
  return onlyRow(rows).checksum;
}

/** Building a tagger costs as much as tagging a thousand papers, so one lasts until an edit. */
export async function loadClassifiers(db: Database): Promise<Classifiers> {
  const checksum = await readTaxonomyChecksum(db);
  if (latest?.checksum !== checksum) {
    const taxonomy = await loadTaxonomy(db);
    const findJournal = createJournalFinder(taxonomy.journals);
    latest = { checksum, tagger: createTagger(taxonomy), findJournal };
  }
  return latest;
}
