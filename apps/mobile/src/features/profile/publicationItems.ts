import type { Publication } from "@lamella/contract";

import { doiUrl, pubmedUrl } from "@/features/papers/citation";
import { foldText } from "@/utils/text";

export type PublicationItem =
  | { kind: "year"; key: string; year: number | null; count: number }
  | { kind: "publication"; key: string; publication: Publication };

/** Keeps the publications whose title, journal and year together contain every word of `query`. */
export function filterPublications(publications: Publication[], query: string): Publication[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return publications;
  return publications.filter(({ title, journal, year }) => {
    const text = foldText([title, journal, year].join(" "));
    return words.every((word) => text.includes(word));
  });
}

/** Flattens `publications` into list items, with a header before each year. */
export function groupByYear(publications: Publication[]): PublicationItem[] {
  const years = new Set(publications.map(({ year }) => year));
  return [...years].flatMap((year): PublicationItem[] => {
    const rows = publications
      .filter((publication) => publication.year === year)
      .map((publication) => ({
        kind: "publication" as const,
        key: publication.putCode,
        publication,
      }));
    return [{ kind: "year", key: `year-${year}`, year, count: rows.length }, ...rows];
  });
}

export function getExternalUrl({ doi, pmid }: Publication): string | null {
  if (doi) return doiUrl(doi);
  return pmid ? pubmedUrl(pmid) : null;
}
