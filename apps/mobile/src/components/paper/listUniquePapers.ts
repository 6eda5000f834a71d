import type { Paper } from "@lamella/contract";

/** Flattens `pages` and deduplicates by PMID: an insert between two requests shifts the offsets. */
export function listUniquePapers<Item extends Paper>(pages: readonly { items: Item[] }[]): Item[] {
  const papers = pages.flatMap(({ items }) => items);
  return [...new Map(papers.map((paper) => [paper.pmid, paper])).values()];
}
