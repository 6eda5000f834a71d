import type { Cue } from "./cue";
import { concernsOtherWork } from "./otherWork";
import { METHODS, type Passage, type Place } from "./passages";
import { WordIndex } from "./wordIndex";

export interface Mention {
  /** Exactly as the paper has them. */
  words: string;
  place: Place;
  start: number;
}

/** A paper's words, indexed once so that hundreds of phrases are cheap to look up. */
export class Wording {
  private readonly text: string;
  private readonly index: WordIndex;

  constructor(readonly passages: Passage[]) {
    this.text = passages.map((passage) => passage.text).join("\n");
    this.index = new WordIndex(this.text);
  }

  hasPlace(place: Place): boolean {
    return this.passages.some((passage) => passage.place === place);
  }

  /** The first mention at or after `from`. */
  find(cue: Cue, places = METHODS, from = 0): Mention | undefined {
    const { index, text } = this;
    let first: Mention | undefined;
    let limit = text.length;
    for (const { key, fourthSymbols, pattern } of cue) {
      for (let start = index.first(key); start >= 0 && start < limit; start = index.next(start)) {
        if (start < from || !(fourthSymbols & (1 << index.fourthSymbol(start)))) continue;
        const place = this.placeAt(start);
        pattern.lastIndex = start;
        if (!places.includes(place) || !pattern.test(text)) continue;
        first = { words: text.slice(start, pattern.lastIndex), place, start };
        limit = start;
      }
    }
    return first;
  }

  findAll(cue: Cue, places: Place[]): Mention[] {
    const mentions: Mention[] = [];
    for (let next = this.find(cue, places); next; next = this.find(cue, places, next.start + 1)) {
      mentions.push(next);
    }
    return mentions;
  }

  /** The first mention that is about this paper, not about earlier, excluded or future work. */
  findOwn(cue: Cue, places = METHODS): Mention | undefined {
    let mention = this.find(cue, places);
    while (
      mention &&
      concernsOtherWork(this.text, mention.start, mention.start + mention.words.length)
    ) {
      mention = this.find(cue, places, mention.start + 1);
    }
    return mention;
  }

  private placeAt(position: number): Place {
    let end = 0;
    for (const { place, text } of this.passages) {
      end += text.length + 1;
      if (position < end) return place;
    }
    return "body";
  }
}
