import type { Database } from "../db/database";
import { createJournalFinder, type JournalFinder } from "../taxonomy/journalFinder";
import { createTagger, type Tagger } from "../taxonomy/tagger";
import { loadTaxonomy } from "../taxonomy/taxonomyStore";

interface Classifiers {
  tagger: Tagger;
  findJournal: JournalFinder;
}

let latest: (Classifiers & { builtFrom: string }) | undefined;

/** Building a tagger costs as much as tagging a thousand papers, so one lasts until an edit. */
export async function loadClassifiers(db: Database): Promise<Classifiers> {
  const taxonomy = await loadTaxonomy(db);
  const builtFrom = JSON.stringify(taxonomy);
  if (latest?.builtFrom !== builtFrom) {
    const findJournal = createJournalFinder(taxonomy.journals);
    latest = { builtFrom, tagger: createTagger(taxonomy), findJournal };
  }
  return latest;
}
