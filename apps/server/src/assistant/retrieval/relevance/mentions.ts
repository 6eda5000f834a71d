import type { Phrase } from "../question/phrase";
import { type Concept, matchTerm } from "../vocabulary/concepts";
import { toStems } from "../vocabulary/tokenize";

interface Span {
  start: number;
  end: number;
}

/** The most words between two concepts of one phrase, as in "hip and total knee arthroplasty". */
const MAX_GAP = 3;
const PHRASE_BOUNDARIES = new Set(
  toStems("after following during with without in for undergoing on at to"),
);
const INVERSION_LINKS = new Set(["of", "for", "in", "to"]);

function findSpans(stems: string[], { patterns }: Concept): Span[] {
  const spans: Span[] = [];
  for (const pattern of patterns) {
    for (
      let start = stems.indexOf(pattern[0]!);
      start >= 0;
      start = stems.indexOf(pattern[0]!, start + 1)
    ) {
      if (pattern.every((stem, offset) => stems[start + offset] === stem))
        spans.push({ start, end: start + pattern.length });
    }
  }
  return spans;
}

/** Accepts "hip fracture" and "fracture of the hip", but not "fracture after hip arthroplasty". */
function isAttached(stems: string[], modifier: Span, head: Span): boolean {
  if (modifier.start < head.end) {
    const gap = stems.slice(modifier.end, head.start);
    return gap.length <= MAX_GAP + 1 && !gap.some((stem) => PHRASE_BOUNDARIES.has(stem));
  }
  const gap = stems.slice(head.end, modifier.start);
  return gap.length <= MAX_GAP && INVERSION_LINKS.has(gap[0] ?? "");
}

export function mentionsConcept(stems: string[], concept: Concept): boolean {
  return findSpans(stems, concept).length > 0;
}

export function mentionsPhrase(stems: string[], { concepts }: Phrase): boolean {
  return findSpans(stems, concepts.at(-1)!).some((head) =>
    concepts
      .slice(0, -1)
      .every((modifier) =>
        findSpans(stems, modifier).some((span) => isAttached(stems, span, head)),
      ),
  );
}

/** Within a paper on the ACL, "repair" is enough to mention "ACL repair". */
export function mentionsPhraseWithoutSite(stems: string[], phrase: Phrase): boolean {
  const concepts = phrase.concepts.filter(({ kind }) => kind !== "anatomy");
  return mentionsPhrase(stems, concepts.length > 0 ? { ...phrase, concepts } : phrase);
}

/** The vocabulary concepts in `stems`, taking the longest term at each index. */
export function listConcepts(stems: string[]): Concept[] {
  const concepts: Concept[] = [];
  for (let index = 0; index < stems.length;) {
    const term = matchTerm(stems, index);
    concepts.push(...(term?.concepts ?? []));
    index += term?.length ?? 1;
  }
  return [...new Set(concepts)];
}
