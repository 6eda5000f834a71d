import type { Publication } from "@lamella/contract";
import { eq, inArray } from "drizzle-orm";

import type { Database } from "../db/database";
import { papers } from "../db/schema/papers";
import { journals } from "../db/schema/taxonomy";
import type { OrcidContributor, OrcidPerson, OrcidWork } from "../orcid/orcidClient";
import type { CallPriority } from "../outside/callSlots";
import type { Services } from "../services";
import { loadTaxonomy } from "../taxonomy/taxonomyStore";
import { isFirstAuthor } from "./firstAuthorship";
import { getPublicationKind } from "./getPublicationKind";
import { type KnownJournal, unifyJournalNames } from "./journalNames";

export type PublicationRow = Omit<Publication, "isStored">;

interface StoredPaper {
  authors: OrcidContributor[];
  pubDate: string;
  journal: KnownJournal;
}

async function selectPapers(db: Database, works: OrcidWork[]): Promise<Map<string, StoredPaper>> {
  const pmids = works.flatMap(({ pmid }) => pmid ?? []);
  const rows = await db
    .select({
      pmid: papers.pmid,
      authors: papers.authors,
      pubDate: papers.pubDate,
      journal: { name: journals.name, abbreviation: journals.abbreviation },
    })
    .from(papers)
    .innerJoin(journals, eq(journals.id, papers.journalId))
    .where(inArray(papers.pmid, pmids));
  return new Map(rows.map((row) => [row.pmid, row]));
}

/** Completes `works` from their stored papers, and from ORCID's contributors where there is none. */
export async function buildPublications(
  { db, orcid }: Services,
  person: OrcidPerson,
  works: OrcidWork[],
  priority: CallPriority,
): Promise<PublicationRow[]> {
  const papersByPmid = await selectPapers(db, works);
  const findPaper = ({ pmid }: OrcidWork): StoredPaper | undefined =>
    pmid ? papersByPmid.get(pmid) : undefined;

  const putCodes = works
    .filter((work) => !findPaper(work)?.authors.length)
    .map(({ putCode }) => putCode);
  const firstContributors = await orcid.fetchFirstContributors(person.orcid, putCodes, priority);

  const taxonomy = await loadTaxonomy(db);
  const journalNames = unifyJournalNames(
    works.flatMap((work) => findPaper(work)?.journal.name ?? work.journal ?? []),
    [...taxonomy.journals, ...Array.from(papersByPmid.values(), ({ journal }) => journal)],
  );

  return works.map((work) => {
    const { putCode, title, journal, year, doi, pmid } = work;
    const paper = findPaper(work);
    const contributor = firstContributors.get(putCode);
    return {
      putCode,
      kind: getPublicationKind(work),
      title,
      journal: paper?.journal.name ?? (journal && journalNames.get(journal)) ?? null,
      year: year ?? (paper ? Number(paper.pubDate.slice(0, 4)) : null),
      doi,
      pmid,
      firstAuthor: isFirstAuthor(person, contributor ? [contributor] : (paper?.authors ?? [])),
    };
  });
}
