export interface ImpactColumns {
  issns: number[];
  impactFactor: number;
}

const NAMES_IMPACT = /\b(?:j?if|impact ?factors?)\b/;
const NAMES_ANOTHER_MEASURE = /\b(?:5|five|quartile|percentile|rank|without|self|edition)\b/;

/** "2025_JIF" and "ImpactFactor2025" become words. */
function wordsOf(heading: string): string {
  return (heading.toLowerCase().match(/[a-z]+|\d+/g) ?? []).join(" ");
}

function yearOf(heading: string): number {
  return Number(/\b(?:19|20)\d\d\b/.exec(heading)?.[0] ?? 0);
}

function namesImpactFactor(words: string): boolean {
  return (
    NAMES_IMPACT.test(words) && !NAMES_ANOTHER_MEASURE.test(words) && !/issn|\D year$/.test(words)
  );
}

/** Null where the row is no header. Of several years' columns, the latest counts. */
export function findImpactColumns(header: string[]): ImpactColumns | null {
  const columns = header.map((heading, index) => ({ heading, index, words: wordsOf(heading) }));
  const issns = columns.filter(({ words }) => words.includes("issn")).map(({ index }) => index);
  const [latest, next] = columns
    .filter(({ words }) => namesImpactFactor(words))
    .sort((a, b) => yearOf(b.words) - yearOf(a.words));
  if (!latest || issns.length === 0) return null;
  if (next && yearOf(next.words) === yearOf(latest.words)) {
    throw new Error(
      `Both "${latest.heading}" and "${next.heading}" could be the impact factor. Remove one.`,
    );
  }
  return { issns, impactFactor: latest.index };
}
