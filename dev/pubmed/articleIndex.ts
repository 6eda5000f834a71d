import {
  type Article,
  DATE_SOURCES,
  type DateSource,
  TEXT_SOURCES,
  type TextSource,
} from "./articleValues";
import type { DateRange } from "./dateRange";
import { type Hits, type PhraseOptions, TextIndex } from "./textIndex";

function newestFirst(a: Article, b: Article): number {
  return (b.createdOn ?? "").localeCompare(a.createdOn ?? "") || Number(b.pmid) - Number(a.pmid);
}

/** A fixed set of articles. Each field is indexed when it is first searched. */
export class ArticleIndex {
  /** In PubMed's default order, which is also the order of `Hits`. */
  readonly articles: readonly Article[];
  private readonly textIndexes = new Map<TextSource, TextIndex>();

  constructor(articles: readonly Article[]) {
    this.articles = articles.toSorted(newestFirst);
  }

  noHits(): Hits {
    return new Uint8Array(this.articles.length);
  }

  findPhrase(sources: TextSource[], patterns: string[], options: PhraseOptions): Hits {
    const hits = this.noHits();
    for (const source of sources) this.textIndex(source).mark(hits, patterns, options);
    return hits;
  }

  findDates(source: DateSource, { from, to }: DateRange): Hits {
    const dateOf = DATE_SOURCES[source];
    return this.noHits().map((_, at) => {
      const date = dateOf(this.articles[at]!);
      return Number(date !== null && date >= from && date <= to);
    });
  }

  private textIndex(source: TextSource): TextIndex {
    let index = this.textIndexes.get(source);
    if (!index) {
      const valuesOf = (article: Article): string[] =>
        TEXT_SOURCES[source](article).filter((value) => typeof value === "string");
      index = new TextIndex(this.articles.map(valuesOf));
      this.textIndexes.set(source, index);
    }
    return index;
  }
}
