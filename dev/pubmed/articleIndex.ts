import type { IsoDate } from "@lamella/contract";

import {
  type Article,
  DATE_SOURCES,
  type DateSource,
  TEXT_SOURCES,
  type TextSource,
} from "./articleValues";
import type { DateRange } from "./dateRange";
import { type Hits, type PhraseOptions, TextIndex } from "./textIndex";

type DateIndex = Map<IsoDate, number[]>;

function newestFirst(a: Article, b: Article): number {
  return (b.createdOn ?? "").localeCompare(a.createdOn ?? "") || Number(b.pmid) - Number(a.pmid);
}

/** A fixed set of articles. Each field is indexed when it is first searched. */
export class ArticleIndex {
  /** In PubMed's default order, which is also the order of `Hits`. */
  readonly articles: readonly Article[];
  private readonly textIndexes = new Map<TextSource, TextIndex>();
  private readonly dateIndexes = new Map<DateSource, DateIndex>();

  constructor(articles: readonly Article[]) {
    this.articles = articles.toSorted(newestFirst);
  }

  /** Padded, so that flags can be combined four at a time. */
  noHits(): Hits {
    return new Uint8Array(Math.ceil(this.articles.length / 4) * 4);
  }

  findPhrase(sources: TextSource[], patterns: string[], options: PhraseOptions): Hits {
    const hits = this.noHits();
    for (const source of sources) this.textIndex(source).mark(hits, patterns, options);
    return hits;
  }

  findDates(source: DateSource, { from, to }: DateRange): Hits {
    const hits = this.noHits();
    for (const [date, articles] of this.dateIndex(source)) {
      if (date >= from && date <= to) for (const article of articles) hits[article] = 1;
    }
    return hits;
  }

  private dateIndex(source: DateSource): DateIndex {
    const known = this.dateIndexes.get(source);
    if (known) return known;

    const index: DateIndex = new Map();
    this.articles.map(DATE_SOURCES[source]).forEach((date, article) => {
      if (date === null) return;
      if (!index.has(date)) index.set(date, []);
      index.get(date)!.push(article);
    });
    this.dateIndexes.set(source, index);
    return index;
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
