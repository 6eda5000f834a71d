import {
  occasionalAuthor,
  SAMPLE_RESEARCHERS,
  type ResearchField,
  type SampleAuthor,
} from "./researchers";
import type { SamplePaper } from "./samplePaper";
import { element, textElement } from "./xml";

/** The field's researchers take turns as first and senior author. */
function authorsOf(
  { pmid, authorCount = 3 + (pmid % 4) }: SamplePaper,
  field: ResearchField | null,
): SampleAuthor[] {
  const team = SAMPLE_RESEARCHERS.filter((researcher) => researcher.field === field);
  const authors = Array.from({ length: authorCount }, (_, place) =>
    occasionalAuthor((pmid * 6 + place) * 7),
  );
  if (team.length === 0) return authors;
  return [team[pmid % team.length]!, ...authors.slice(2), team[(pmid + 1) % team.length]!];
}

function authorXml({ foreName, lastName, institution, orcid }: SampleAuthor): string {
  return element(
    "Author",
    [
      textElement("LastName", lastName),
      textElement("ForeName", foreName),
      textElement("Initials", foreName.replace(/\P{Lu}/gu, "")),
      orcid && textElement("Identifier", orcid, { Source: "ORCID" }),
      institution && element("AffiliationInfo", [textElement("Affiliation", `${institution}.`)]),
    ],
    { ValidYN: "Y" },
  );
}

export function authorListXml(paper: SamplePaper, field: ResearchField | null): string {
  const group =
    paper.groupAuthor &&
    element("Author", [textElement("CollectiveName", paper.groupAuthor)], { ValidYN: "Y" });
  return element("AuthorList", [...authorsOf(paper, field).map(authorXml), group], {
    CompleteYN: "Y",
  });
}
