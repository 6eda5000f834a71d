import { sql } from "drizzle-orm";

import type { Database } from "../db/database";
import { journals } from "../db/schema/taxonomy";
import type { ImpactRow } from "./impactTable";

export interface ImportReport {
  matched: { id: string; name: string; impactFactor: number | null }[];
  unmatched: string[];
  coreWithout: string[];
}

type JournalRow = typeof journals.$inferSelect;

function indexByIssn(known: JournalRow[]): Map<string, JournalRow[]> {
  const index = new Map<string, JournalRow[]>();
  for (const journal of known) {
    for (const issn of journal.issns) index.set(issn, [...(index.get(issn) ?? []), journal]);
  }
  return index;
}

/** Sets the journals that the table names, all or none, and leaves the others as they are. */
export async function importImpactFactors(db: Database, rows: ImpactRow[]): Promise<ImportReport> {
  const known = await db.select().from(journals).orderBy(journals.name);
  const byIssn = indexByIssn(known);
  const rowOf = new Map<JournalRow, ImpactRow>();
  const unmatched: string[] = [];
  for (const entry of rows) {
    const named = entry.issns.flatMap((issn) => byIssn.get(issn) ?? []);
    if (named.length === 0)
      unmatched.push(entry.issns.join(", ") || `row ${entry.row}, which has no ISSN`);
    for (const journal of named) {
      // An export repeats a journal for each of its categories.
      const earlier = rowOf.get(journal) ?? entry;
      if (earlier.impactFactor !== entry.impactFactor) {
        throw new Error(
          `Rows ${earlier.row} and ${entry.row} give ${journal.name} different impact factors.`,
        );
      }
      rowOf.set(journal, entry);
      journal.impactFactor = entry.impactFactor;
    }
  }
  const matched = known.filter((journal) => rowOf.has(journal));
  if (matched.length === 0) throw new Error("No row has the ISSN of a journal that Lamella knows.");

  await db.execute(sql`
    update journals set impact_factor = given."impactFactor"
    from json_to_recordset(${JSON.stringify(matched)}) as given(id text, "impactFactor" numeric)
    where journals.id = given.id`);
  const coreWithout = known
    .filter(
      ({ scope, historical, impactFactor }) =>
        scope === "core" && !historical && impactFactor === null,
    )
    .map((journal) => journal.name);
  return { matched, unmatched, coreWithout };
}
