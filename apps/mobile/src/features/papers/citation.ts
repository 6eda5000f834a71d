import type { Author, PaperDetail } from "@lamella/contract";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

const MOST_AUTHORS_IN_FULL = 6;
const AUTHORS_BEFORE_ET_AL = 3;

export function pubmedUrl(pmid: string): string {
  return `https://pubmed.ncbi.nlm.nih.gov/${pmid}/`;
}

export function doiUrl(doi: string): string {
  return `https://doi.org/${doi.split("/").map(encodeURIComponent).join("/")}`;
}

export function pmcUrl(pmcId: string): string {
  return `https://pmc.ncbi.nlm.nih.gov/articles/${pmcId}/`;
}

/** "2027;55(1):12-19". Null for a paper that is so far only online. */
export function formatIssue({
  issueYear,
  volume,
  issue,
  pages,
}: Pick<PaperDetail, "issueYear" | "volume" | "issue" | "pages">): string | null {
  const number = [volume, issue && `(${issue})`].join("");
  if (!number) return null;
  return [issueYear && `${issueYear};`, number, pages && `:${pages}`].join("");
}

function citeAuthors(authors: Author[]): string {
  const names = authors.map(({ name, lastName, initials, suffix }) =>
    lastName ? [lastName, initials, suffix].filter(Boolean).join(" ") : name,
  );
  const isLong = names.length > MOST_AUTHORS_IN_FULL;
  return (isLong ? [...names.slice(0, AUTHORS_BEFORE_ET_AL), "et al"] : names).join(", ");
}

function citePlace(paper: PaperDetail): string {
  const issueYear = paper.issueYear ?? Number(paper.pubDate.slice(0, 4));
  const issue = formatIssue({ ...paper, issueYear });
  if (issue) return issue;
  if (paper.pubDatePrecision !== "day") return [issueYear, paper.pages].filter(Boolean).join(":");
  return `Published online ${format(parseISO(paper.pubDate), "MMMM d, yyyy")}`;
}

/** A reference in AMA style, which is English whatever the app's language. */
export function formatCitation(paper: PaperDetail): string {
  const sentences = [
    citeAuthors(paper.authors),
    paper.title,
    paper.journal.abbreviation,
    paper.preprint ? "Preprint" : "",
    citePlace(paper),
    paper.retracted ? "Retracted" : "",
  ]
    .filter(Boolean)
    .map((part) => (/[.?!]$/.test(part) ? part : `${part}.`));
  return [...sentences, ...(paper.doi ? [`doi:${paper.doi}`] : [])].join(" ");
}
