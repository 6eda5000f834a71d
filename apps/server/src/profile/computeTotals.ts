import type { Publication, PublicationTotals } from "@lamella/contract";

const TOP_JOURNAL_COUNT = 5;

function countValues<Value>(values: Value[]): Map<Value, number> {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return counts;
}

function countByYear(publications: Publication[]): PublicationTotals["countsByYear"] {
  const counts = countValues(publications.flatMap(({ year }) => year ?? []));
  if (counts.size === 0) return [];
  const firstYear = Math.min(...counts.keys());
  const yearCount = Math.max(...counts.keys()) - firstYear + 1;
  return Array.from({ length: yearCount }, (_, index) => {
    const year = firstYear + index;
    return { year, count: counts.get(year) ?? 0 };
  });
}

/** The sync has already given each journal one spelling. */
function listTopJournals(publications: Publication[]): PublicationTotals["topJournals"] {
  const counts = countValues(publications.flatMap(({ journal }) => journal ?? []));
  return Array.from(counts, ([name, count]) => ({ name, count }))
    .sort((a, b) => b.count - a.count || a.name.localeCompare(b.name))
    .slice(0, TOP_JOURNAL_COUNT);
}

export function computeTotals(publications: Publication[]): PublicationTotals {
  const papers = publications.filter(({ kind }) => kind === "paper");
  const countsByYear = countByYear(papers);
  return {
    paperCount: papers.length,
    firstAuthorCount: papers.filter(({ firstAuthor }) => firstAuthor).length,
    yearsActive: countsByYear.length,
    topJournals: listTopJournals(papers),
    countsByYear,
  };
}
