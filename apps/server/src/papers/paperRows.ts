import { hash } from "node:crypto";

import { utcDateOf, weekStartOf } from "@lamella/contract";

import type { papers } from "../db/schema/papers";
import type { journals } from "../db/schema/taxonomy";
import type { PubmedRecord, RecordJournal } from "../pubmed/record";
import type { Services } from "../services";
import { assessPaper } from "./assessPaper";
import { loadClassifiers } from "./classifiers";

export interface PaperRows {
  paper: typeof papers.$inferInsert;
  journal: typeof journals.$inferInsert;
}

export type RowMaker = (record: PubmedRecord) => PaperRows;

/** A book has no NLM id, so its title stands for it. */
function unlistedJournal({
  nlmId,
  issns,
  title,
  abbreviation,
}: RecordJournal): PaperRows["journal"] {
  const id = nlmId ?? `unlisted-${hash("sha1", title.toLowerCase()).slice(0, 16)}`;
  return { id, name: title, abbreviation, issns };
}

/** Classifies by the taxonomy as it stands in the database now. */
export async function loadRowMaker({ db, now }: Pick<Services, "db" | "now">): Promise<RowMaker> {
  const { tagger, findJournal } = await loadClassifiers(db);

  return (record) => {
    const { journal: named, ...fields } = record;
    const journal = findJournal(named) ?? unlistedJournal(named);
    const createdOn = record.createdOn ?? record.pubDate ?? utcDateOf(now());
    const paper = {
      journalId: journal.id,
      ...fields,
      ...assessPaper(record, tagger),
      removed: false,
      createdOn,
      weekStart: weekStartOf(createdOn),
      pubDate: record.pubDate ?? createdOn,
    };
    return { paper, journal };
  };
}
