import type { Cue } from "./cue";
import { concernsOtherWork } from "./otherWork";
import { HEADLINE, METHODS, type Passage, type Place } from "./passages";
import { wordIndex } from "./wordIndex";

export interface Mention {
  /** Exactly as the paper has them. */
  words: string;
  place: Place;
  start: number;
}

/** A paper's words, indexed once so that hundreds of phrases are cheap to look up. */
export class Wording {
  private readonly text: string;
  private readonly headlineEnd: number;

  constructor(readonly passages: Passage[]) {
    this.text = passages.map((passage) => passage.text).join("\n");
    this.headlineEnd = passages
      .filter(({ place }) => HEADLINE.includes(place))
      .reduce((end, { text }) => end + text.length + 1, 0);
  }

  hasPlace(place: Place): boolean {
    return this.passages.some((passage) => passage.place === place);
  }

  /** The first mention at or after `from`. */
  find(cue: Cue, places = METHODS, from = 0): Mention | undefined {
    wordIndex.load(this.text);
    // Many searches read the headline alone, which comes first.
    const to = places === HEADLINE ? this.headlineEnd : this.text.length;
    for (
      let span = wordIndex.search(cue, from, to);
      span;
      span = wordIndex.search(cue, span.start + 1, to)
    ) {
      const { start, end } = span;
      const place = this.placeAt(start);
      if (places.includes(place)) return { words: this.text.slice(start, end), place, start };
    }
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
      concernsOtherWork(
        wordIndex.load(this.text),
        mention.start,
        mention.start + mention.words.length,
      )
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
