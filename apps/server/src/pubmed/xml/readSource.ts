import type { RecordJournal } from "../record";
import { child, children, type XmlElement } from "./element";
import { textOf, textsOf } from "./plainText";
import { firstPublication, type PartialDate, readDate } from "./readDates";

/** Where and when a paper appeared: the part in which articles and book chapters differ. */
export interface Source {
  journal: RecordJournal;
  volume: string | null;
  issue: string | null;
  issueDate: PartialDate | null;
  published: PartialDate | null;
}

export function readJournalSource(citation: XmlElement | undefined): Source {
  const article = child(citation, "Article");
  const journal = child(article, "Journal");
  const catalog = child(citation, "MedlineJournalInfo");
  const issue = child(journal, "JournalIssue");
  const issueDate = readDate(child(issue, "PubDate"));
  const abbreviation =
    textOf(child(catalog, "MedlineTA")) ?? textOf(child(journal, "ISOAbbreviation"));
  const title = textOf(child(journal, "Title")) ?? abbreviation ?? "";
  return {
    journal: {
      nlmId: textOf(child(catalog, "NlmUniqueID")),
      title,
      abbreviation: abbreviation ?? title,
      issns: textsOf([...children(journal, "ISSN"), child(catalog, "ISSNLinking")]),
    },
    volume: textOf(child(issue, "Volume")),
    issue: textOf(child(issue, "Issue")),
    issueDate,
    published: firstPublication(issueDate, readDate(child(article, "ArticleDate"))),
  };
}

export function readBookSource(document: XmlElement): Source {
  const book = child(document, "Book");
  const title = textOf(child(book, "BookTitle")) ?? "";
  // A book that keeps growing is dated by its first chapter, often decades before this one.
  const published =
    readDate(child(document, "ContributionDate")) ?? readDate(child(book, "PubDate"));
  return {
    journal: { nlmId: null, title, abbreviation: title, issns: [] },
    volume: textOf(child(book, "Volume")),
    issue: null,
    issueDate: published,
    published,
  };
}
