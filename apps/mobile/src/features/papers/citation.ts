import type { PaperDetail } from "@lamella/contract";

export function pubmedUrl(pmid: string): string {
  return `https://pubmed.ncbi.nlm.nih.gov/${pmid}/`;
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
