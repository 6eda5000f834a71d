import type { PubmedRecord, RecordSection } from "../pubmed/record";

export interface Passage {
  text: string;
  /** What one mention here says about the paper's main subject. */
  weight: number;
}

/** The background, aim and conclusions, where authors say what the paper is about. */
const FRAMING = 1;
/** Methods also list exclusions and outcome scores. */
const METHODS = 0.5;
/** Results name every complication that occurred. */
const RESULTS = 0.1;
const UNSTRUCTURED_OPENING = 0.5;
const UNSTRUCTURED_BODY = 0.25;
const KEYWORDS = 0.5;
const OPENING_CHARACTERS = 150;

/** A record's abstract and keywords, in parts of equal standing. */
export function passagesOf({ sections, keywords }: PubmedRecord): Passage[] {
  const passages = [{ text: keywords.join(";"), weight: KEYWORDS }];
  for (const section of sections) passages.push(...splitSection(section));
  return passages;
}

function splitSection({ text, label, category }: RecordSection): Passage[] {
  const heading = label ?? category;
  if (heading) return [{ text, weight: weightUnder(heading) }];
  const openingEnd = text.indexOf(". ", OPENING_CHARACTERS);
  if (openingEnd < 0) return [{ text, weight: FRAMING }];
  return [
    { text: text.slice(0, openingEnd), weight: UNSTRUCTURED_OPENING },
    { text: text.slice(openingEnd), weight: UNSTRUCTURED_BODY },
  ];
}

function weightUnder(heading: string): number {
  if (
    /background|introduction|purpose|\baim|objective|hypothes|conclusion|relevance|^cases?$/i.test(
      heading,
    )
  ) {
    return FRAMING;
  }
  return /result|finding/i.test(heading) ? RESULTS : METHODS;
}
