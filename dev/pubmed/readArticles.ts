import { parseRecords } from "@lamella/server/pubmed/parseRecords";

import type { Article } from "./articleValues";

/** A record too broken to index can still be fetched, so that clients meet it. */
export type StoredArticle = Article | Pick<Article, "pmid" | "xml">;

export async function readArticles(xmls: readonly string[]): Promise<StoredArticle[]> {
  const articles: StoredArticle[] = [];
  for (const xml of xmls) {
    for await (const entry of parseRecords([`<PubmedArticleSet>${xml}</PubmedArticleSet>`])) {
      if (entry.kind === "record") articles.push({ ...entry.record, xml });
      if (entry.kind === "unreadable" && entry.pmid) articles.push({ pmid: entry.pmid, xml });
    }
  }
  return articles;
}
