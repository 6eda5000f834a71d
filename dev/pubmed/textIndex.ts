import { wordsOf } from "./words";

/** One flag an article, in index order. */
export type Hits = Uint8Array;

export interface PhraseOptions {
  /** The phrase must be a whole value, such as a heading or a journal's name. */
  whole?: boolean;
  /** A word also matches its singular or plural. */
  inflected?: boolean;
  /** The words may come in any order, with up to this many others among them. */
  within?: number;
}

/** Stands between values, so that no phrase runs from one into the next. */
const BREAK = 0;

/** A positional inverted index of one field. */
export class TextIndex {
  private readonly wordIds = new Map<string, number>();
  private readonly positionsByWord: number[][] = [[]];
  private readonly wordAt: number[] = [BREAK];
  private readonly articleAt: number[] = [0];
  private readonly wordsByInitial = new Map<string, string[]>();

  constructor(valuesByArticle: readonly (readonly string[])[]) {
    valuesByArticle.forEach((values, article) => {
      for (const value of values) {
        for (const word of wordsOf(value)) this.append(this.idOf(word), article);
        this.append(BREAK, article);
      }
    });
  }

  /** Flags each article that holds the phrase. */
  mark(hits: Hits, patterns: readonly string[], options: PhraseOptions): void {
    const slots = patterns.map((pattern) => this.idsMatching(pattern, options));
    const positions = slots.map((ids) => [...ids].map((id) => this.positionsByWord[id]!));
    const sizes = positions.map((lists) => lists.reduce((sum, list) => sum + list.length, 0));
    const rarest = sizes.indexOf(Math.min(...sizes));
    const openEnded = patterns.at(-1)?.endsWith("*");

    const isPhraseAt = (start: number): boolean =>
      slots.every((ids, offset) => ids.has(this.wordAt[start + offset]!)) &&
      (!options.whole ||
        (this.wordAt[start - 1] === BREAK &&
          (openEnded || this.wordAt[start + slots.length] === BREAK)));

    for (const list of positions[rarest] ?? []) {
      for (const position of list) {
        const article = this.articleAt[position]!;
        if (hits[article]) continue;
        const found =
          options.within === undefined
            ? isPhraseAt(position - rarest)
            : this.areNear(position, slots, options.within);
        if (found) hits[article] = 1;
      }
    }
  }

  private areNear(position: number, slots: Set<number>[], within: number): boolean {
    const width = slots.length + within;
    const valueEnd = this.wordAt.indexOf(BREAK, position);
    for (let start = position; start > position - width && this.wordAt[start] !== BREAK; start--) {
      const window = this.wordAt.slice(start, Math.min(start + width, valueEnd));
      if (slots.every((ids) => window.some((id) => ids.has(id)))) return true;
    }
    return false;
  }

  private idsMatching(pattern: string, { inflected }: PhraseOptions): Set<number> {
    let words = inflected ? [pattern, `${pattern}s`, pattern.replace(/(?<=...)s$/, "")] : [pattern];
    if (pattern.includes("*")) {
      const shape = new RegExp(`^${pattern.replace(/\*+/g, ".*")}$`);
      words = this.wordsByInitial.get(pattern.charAt(0))?.filter((word) => shape.test(word)) ?? [];
    }
    return new Set(words.flatMap((word) => this.wordIds.get(word) ?? []));
  }

  private idOf(word: string): number {
    const known = this.wordIds.get(word);
    if (known !== undefined) return known;

    const id = this.positionsByWord.push([]) - 1;
    this.wordIds.set(word, id);
    const siblings = this.wordsByInitial.get(word.charAt(0));
    if (siblings) siblings.push(word);
    else this.wordsByInitial.set(word.charAt(0), [word]);
    return id;
  }

  private append(wordId: number, article: number): void {
    this.positionsByWord[wordId]!.push(this.wordAt.length);
    this.wordAt.push(wordId);
    this.articleAt.push(article);
  }
}
