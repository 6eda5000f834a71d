import { ArticleIndex } from "../../../dev/pubmed/articleIndex";
import { readArticles } from "../../../dev/pubmed/readArticles";
import { runQuery } from "../../../dev/pubmed/runQuery";
import { sampleArticles } from "../../../dev/samples/sampleArticles";

const now = new Date("2031-03-12T10:00:00Z");
const index = new ArticleIndex(await readArticles(sampleArticles(now)));

export const sampleHits = (query) => runQuery(index, query, now).articles.map(({ pmid }) => pmid);
