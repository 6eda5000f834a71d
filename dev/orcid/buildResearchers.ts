import type { Article } from "../pubmed/articleValues";
import { buildSampleRecords } from "../samples/orcidRecords";
import type { StandInResearcher, StandInWork } from "./researcher";

/** As on real records, many works have a DOI but no PMID. */
function toWork({ pmid, doi, title, journal, pubDate, authors }: Article): StandInWork {
  return {
    title: title.replace(/\.$/, ""),
    journal: journal.title,
    year: pubDate ? Number(pubDate.slice(0, 4)) : null,
    doi,
    pmid: doi && Number(pmid) % 3 === 0 ? null : pmid,
    contributors: authors,
  };
}

/** The sample records, plus one for every other author with an iD. Each lists its `articles`. */
export function buildResearchers(articles: readonly Article[], now: Date): StandInResearcher[] {
  const records = new Map(buildSampleRecords(now).map((record) => [record.orcid, record]));
  for (const article of articles.toReversed()) {
    const work = toWork(article);
    for (const { orcid, foreName, lastName } of article.authors) {
      if (!orcid) continue;
      const record: StandInResearcher = records.get(orcid) ?? { orcid, foreName, lastName };
      // PubMed sometimes gives one iD to several authors of a paper.
      records.set(orcid, { ...record, works: [...new Set([work, ...(record.works ?? [])])] });
    }
  }
  return [...records.values()];
}
