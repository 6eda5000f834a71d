import type { ArticleIndex } from "./articleIndex";
import type { Article } from "./articleValues";
import { emptyTermReply, type Params, pastCapReply, type Reply, searchReply } from "./reply";
import { type QueryResult, runQuery } from "./runQuery";
import { isStopWord, wordsOf } from "./words";

const RESULT_CAP = 9_999;
const DEFAULT_PAGE_SIZE = 20;

function queryOf({ term = "", datetype = "edat", reldate, mindate, maxdate }: Params): string {
  if (reldate) return `(${term}) AND "last ${reldate} days"[${datetype}]`;
  if (mindate && maxdate) return `(${term}) AND ${mindate}:${maxdate}[${datetype}]`;
  return term;
}

/** Best Match is a trained ranker; the count of query words in the title is its rough likeness. */
function byRelevance(articles: Article[], term: string): Article[] {
  const wanted = new Set(
    wordsOf(term.replace(/\[.*?\]/g, " ")).filter((word) => !isStopWord(word)),
  );
  return articles
    .map((article) => ({
      article,
      score: wordsOf(article.title).filter((word) => wanted.has(word)).length,
    }))
    .sort((a, b) => b.score - a.score)
    .map(({ article }) => article);
}

function sorted(articles: Article[], { sort, term = "" }: Params): Article[] {
  const by = (key: (article: Article) => string | null | undefined, direction = 1): Article[] =>
    articles.toSorted((a, b) => direction * (key(a) ?? "").localeCompare(key(b) ?? ""));

  if (sort === "pub_date") return by((article) => article.pubDate, -1);
  if (sort === "Author") return by((article) => article.authors[0]?.lastName);
  if (sort === "JournalName") return by((article) => article.journal.abbreviation);
  return sort === "relevance" ? byRelevance(articles, term) : articles;
}

/** A clean reply has neither list. */
function remarkLists(result: QueryResult, outputmessages: string[]): object {
  const { wordsNotFound, phrasesNotFound, ignored } = result;
  const warninglist = {
    phrasesignored: ignored,
    quotedphrasesnotfound: phrasesNotFound,
    outputmessages,
  };
  return {
    ...(wordsNotFound.length > 0 && {
      errorlist: { phrasesnotfound: wordsNotFound, fieldsnotfound: [] },
    }),
    ...(Object.values(warninglist).some((list) => list.length > 0) && { warninglist }),
  };
}

export function esearch(index: ArticleIndex, params: Params, now: Date): Reply {
  const start = Number(params.retstart ?? 0);
  if (start >= RESULT_CAP) return pastCapReply();

  const result = runQuery(index, queryOf(params), now);
  if (result.termCount === 0) return emptyTermReply();

  const askedSize = Number(params.retmax ?? DEFAULT_PAGE_SIZE);
  const size = Math.min(askedSize, RESULT_CAP - start);
  const count = String(result.articles.length);
  if (params.rettype === "count") return searchReply({ count });

  const messages = [];
  if (size < askedSize)
    messages.push(`Restrictions achieved. start and count adjusted to ${start}, ${size}`);
  if (count === "0") messages.push("No items found.");

  const page = sorted(result.articles, params).slice(start, start + size);
  return searchReply({
    count,
    retmax: String(page.length),
    retstart: String(start),
    idlist: page.map((article) => article.pmid),
    translationset: [],
    querytranslation: result.translation,
    ...remarkLists(result, messages),
  });
}
