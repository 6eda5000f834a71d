import { type Cue, symbolAt, WORD_KEYS, wordKey } from "./cue";
import { concernsOtherWork } from "./otherWork";
import { METHODS, type Passage, type Place } from "./passages";

export interface Mention {
  /** Exactly as the paper has them. */
  words: string;
  place: Place;
  start: number;
}

/** A paper's words, indexed in one pass so that hundreds of phrases are cheap to look up. */
export class Wording {
  private readonly text: string;
  /** Chains of the words that share a key. Word 0 ends a chain. */
  private readonly lastWord = new Uint16Array(WORD_KEYS);
  private readonly earlierWord = [0];
  private readonly wordStart = [0];

  constructor(private readonly passages: Passage[]) {
    const text = passages.map((passage) => passage.text).join("\n");
    this.text = text;
    for (let index = 0; index < text.length && this.wordStart.length <= 0xffff; index++) {
      if (!symbolAt(text, index)) continue;
      const key = wordKey(text, index);
      this.earlierWord.push(this.lastWord[key] ?? 0);
      this.lastWord[key] = this.wordStart.push(index) - 1;
      do index++;
      while (symbolAt(text, index));
    }
  }

  hasPlace(place: Place): boolean {
    return this.passages.some((passage) => passage.place === place);
  }

  /** Every mention, in reading order. */
  findAll(cue: Cue, places = METHODS): Mention[] {
    const mentions: Mention[] = [];
    for (const { key, pattern } of cue) {
      for (let word = this.lastWord[key]; word; word = this.earlierWord[word]) {
        const start = this.wordStart[word] ?? 0;
        pattern.lastIndex = start;
        if (!pattern.test(this.text)) continue;
        const place = this.placeAt(start);
        if (!places.includes(place)) continue;
        mentions.push({ words: this.text.slice(start, pattern.lastIndex), place, start });
      }
    }
    return mentions.length > 1 ? mentions.sort((a, b) => a.start - b.start) : mentions;
  }

  find(cue: Cue, places = METHODS): Mention | undefined {
    return this.findAll(cue, places).at(0);
  }

  /** The first mention that is about this paper, not about earlier, excluded or future work. */
  findOwn(cue: Cue, places = METHODS): Mention | undefined {
    return this.findAll(cue, places).find(
      ({ start, words }) => !concernsOtherWork(this.text, start, start + words.length),
    );
  }

  private placeAt(index: number): Place {
    let end = 0;
    for (const { place, text } of this.passages) {
      end += text.length + 1;
      if (index < end) return place;
    }
    return "body";
  }
}
