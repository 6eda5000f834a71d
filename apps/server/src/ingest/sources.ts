import type { Taxonomy } from "../taxonomy/taxonomy";

/** A PubMed query whose papers Lamella screens. */
export interface Source {
  name: string;
  query: string;
}

/** Core journals alone would miss the many orthopedic trials that appear elsewhere. */
export function listSources({ journals, subspecialties }: Taxonomy): Source[] {
  const coreJournals = journals
    .filter((journal) => journal.scope === "core")
    .map((journal) => `${journal.id}[jid]`)
    .join(" OR ");
  return [{ name: "Core journals", query: coreJournals }, ...subspecialties].filter(
    (source) => source.query !== "",
  );
}
