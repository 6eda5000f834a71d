import { listSites, type Phrase } from "../question/phrase";
import { type Concept, matchTerm } from "../vocabulary/concepts";
import { stemWord, toStems } from "../vocabulary/tokenize";

interface Span {
  start: number;
  end: number;
}

/** The most words between two concepts of one phrase, as in "hip and total knee arthroplasty". */
const MAX_GAP = 5;
const MAX_INVERTED_GAP = 3;
const PHRASE_BOUNDARIES = new Set(
  toStems("after following during with without in for undergoing on at to"),
);
const INVERSION_LINKS = new Set(["of", "for", "in", "to"]);
const CONTRAST_LINKS = new Set(toStems("or and than compared with to over"));
const VERSUS = new Set(toStems("versus vs"));
const SEQUENCE_LINKS = new Set(toStems("after following before prior combined"));
const SETTING_LINKS = new Set(toStems("after following during undergoing in for"));
const EXCLUDING = stemWord("excluding");
const CONTROL_LINKS = new Set(toStems("versus vs than compared without"));

function findPatterns(stems: string[], patterns: string[][]): Span[] {
  const spans: Span[] = [];
  for (const pattern of patterns) {
    let start = stems.indexOf(pattern[0]!);
    while (start >= 0) {
      const isMatch = pattern.every((stem, offset) => stems[start + offset] === stem);
      if (isMatch) spans.push({ start, end: start + pattern.length });
      start = stems.indexOf(pattern[0]!, start + 1);
    }
  }
  return spans;
}

function findSpans(stems: string[], { patterns, excludedPatterns }: Concept): Span[] {
  const excludedSpans = findPatterns(stems, excludedPatterns);
  return findPatterns(stems, patterns).filter(
    (span) =>
      stems[span.start - 1] !== EXCLUDING &&
      !excludedSpans.some(({ start, end }) => start <= span.start && span.end <= end),
  );
}

/** True for the words between "ACL" and "repair" in "ACL reconstruction and meniscal repair". */
function startsOtherPhrase(gap: string[]): boolean {
  const kinds = listConcepts(gap).map(({ kind }) => kind);
  return (
    kinds.at(-1) === "anatomy" && kinds.some((kind) => kind === "procedure" || kind === "condition")
  );
}

/** Accepts "hip fracture" and "fracture of the hip", but not "fracture after hip arthroplasty". */
function isAttached(stems: string[], modifier: Span, head: Span): boolean {
  if (modifier.start < head.end) {
    const gap = stems.slice(modifier.end, head.start);
    return (
      gap.length <= MAX_GAP &&
      !gap.some((stem) => PHRASE_BOUNDARIES.has(stem)) &&
      !startsOtherPhrase(gap)
    );
  }
  const gap = stems.slice(head.end, modifier.start);
  return gap.length <= MAX_INVERTED_GAP && INVERSION_LINKS.has(gap[0] ?? "");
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

/** Under a title on the ACL, "graft failure" mentions "ACL graft failure", unless it has another site. */
export function mentionsPhraseInContext(
  stems: string[],
  phrase: Phrase,
  titleStems: string[],
): boolean {
  if (mentionsPhrase(stems, phrase)) return true;
  return (
    mentionsPhraseWithoutSite(stems, phrase) &&
    listSites(phrase).every((site) => mentionsConcept(titleStems, site)) &&
    [stems, titleStems].every((text) => listOtherSites(text, phrase).length === 0)
  );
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

/** The sites other than `phrase`'s own that `stems` attach to its head. */
export function listOtherSites(stems: string[], phrase: Phrase): Concept[] {
  const ownSites = listSites(phrase);
  const head = phrase.concepts.at(-1)!;
  return listConcepts(stems)
    .filter(
      ({ kind, patterns }) =>
        kind === "anatomy" && !ownSites.some((site) => mentionsConcept(patterns[0]!, site)),
    )
    .filter((site) => mentionsPhrase(stems, { ...phrase, concepts: [site, head] }));
}

/** True for "surgery versus rehabilitation", but not for "rehabilitation after surgery". */
export function mentionsContrast(stems: string[], first: Phrase, second: Phrase): boolean {
  const secondSpans = findSpans(stems, getDistinctConcept(second, first));
  return findSpans(stems, getDistinctConcept(first, second)).some((a) =>
    secondSpans.some((b) => {
      const gap = stems.slice(Math.min(a.end, b.end), Math.max(a.start, b.start));
      const isListed = a.end === b.start || b.end === a.start;
      return (
        isListed ||
        gap.some((stem) => VERSUS.has(stem)) ||
        (gap.some((stem) => CONTRAST_LINKS.has(stem)) &&
          !gap.some((stem) => SEQUENCE_LINKS.has(stem)))
      );
    }),
  );
}

function getDistinctConcept({ concepts }: Phrase, other: Phrase): Concept {
  return concepts.findLast((concept) => !other.concepts.includes(concept)) ?? concepts.at(-1)!;
}

/** False for "weight loss in patients with obesity", where obesity only describes the sample. */
export function mentionsAsFactor(stems: string[], { concepts }: Phrase): boolean {
  const hasControls = stems.some((stem) => CONTROL_LINKS.has(stem));
  return findSpans(stems, concepts.at(-1)!).some(({ start }) => {
    const precedingStems = stems.slice(0, start).slice(-MAX_GAP);
    return hasControls || !(precedingStems.includes("in") || precedingStems.includes("among"));
  });
}

/** In "Bracing after ACL repair", bracing is the subject and the repair only the setting. */
export function getTitleSubject(titleStems: string[]): string[] {
  const settingIndex = titleStems.findIndex((stem) => SETTING_LINKS.has(stem));
  return settingIndex < 0 ? titleStems : titleStems.slice(0, settingIndex);
}
