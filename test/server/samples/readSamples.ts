import { assessPaper } from "@lamella/server/papers/assessPaper";
import { parseRecords } from "@lamella/server/pubmed/parseRecords";
import { SEED_TAXONOMY } from "@lamella/server/taxonomy/seedTaxonomy";
import { createTagger } from "@lamella/server/taxonomy/tagger";

import { ArticleIndex } from "../../../dev/pubmed/articleIndex";
import { readArticles } from "../../../dev/pubmed/readArticles";
import { runQuery } from "../../../dev/pubmed/runQuery";
import { SAMPLE_JOURNALS } from "../../../dev/samples/journals";
import { sampleArticles } from "../../../dev/samples/sampleArticles";

export const TAXONOMY = {
  ...SEED_TAXONOMY,
  journals: [
    ...SEED_TAXONOMY.journals,
    ...SAMPLE_JOURNALS.map((journal) => ({ ...journal, historical: false })),
  ],
};
const tagger = createTagger(TAXONOMY);

/** The samples as the server's own parser and classifiers see them, with a PubMed search. */
export async function readSamples(now) {
  const xmls = sampleArticles(now);
  const papers = [];
  for await (const entry of parseRecords(["<PubmedArticleSet>", ...xmls, "</PubmedArticleSet>"])) {
    if (entry.kind !== "record") throw new Error(`Sample ${entry.pmid} is ${entry.kind}.`);
    papers.push({ ...entry.record, ...assessPaper(entry.record, tagger) });
  }
  const index = new ArticleIndex(await readArticles(xmls));
  const search = (query) => {
    const hits = new Set(runQuery(index, query, now).articles.map(({ pmid }) => pmid));
    return papers.filter(({ pmid }) => hits.has(pmid));
  };
  return { papers, search };
}
