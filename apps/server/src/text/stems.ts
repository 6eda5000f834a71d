/** A word's first letters packed into an integer, so comparing texts allocates no strings. */
export type Stem = number;

const STEM_LETTERS = 6;
/** Two capitals count too, since they often name a trial's arms. */
const SHORTEST_WORD = 3;
const LOWER_CASE_BIT = 32;
const BEFORE_A = 96;
const LETTER_S = 19;

function readStems(text: string, ignored: Set<Stem>): Stem[] {
  const stems: Stem[] = [];
  let stem = 0;
  let letters = 0;
  for (let index = 0; index <= text.length; index++) {
    const letter = index < text.length ? (text.charCodeAt(index) | LOWER_CASE_BIT) - BEFORE_A : 0;
    if (letter >= 1 && letter <= 26) {
      if (letters++ < STEM_LETTERS) stem = (stem << 5) | letter;
      continue;
    }
    if (letters === 0) continue;
    const isPlural = (stem & 31) === LETTER_S && letters > SHORTEST_WORD && letters <= STEM_LETTERS;
    if (isPlural) stem >>= 5;
    const isWord =
      letters >= SHORTEST_WORD || (letters === 2 && text.charCodeAt(index - 1) < BEFORE_A);
    if (isWord && !ignored.has(stem)) stems.push(stem);
    stem = letters = 0;
  }
  return stems;
}

const EMPTY_WORDS = new Set(
  readStems(
    `the and for with was were are had has have been this that these those their there from than
    not but who which when while after between among both all also may can our into during more
    patient study studies group result significant compared versus showed using following
    systematic review meta analysis randomized controlled trial CI OR RR HR MD SD mean average
    higher lower greater better difference associated similar total overall respectively found
    observed demonstrated statistically however included only any other cruciate`,
    new Set(),
  ),
);

/** The stems of the words that carry a text's subject. */
export function contentStems(text: string): Stem[] {
  return readStems(text, EMPTY_WORDS);
}

/** How many distinct stems two texts have in common. */
export function countShared(stems: Stem[], others: Stem[]): number {
  let shared = 0;
  for (let index = 0; index < stems.length; index++) {
    const stem = stems[index] ?? 0;
    if (others.includes(stem) && stems.indexOf(stem) === index) shared++;
  }
  return shared;
}
