import { contentStems, countShared } from "../text/stems";
import { HAS_MAGNITUDE } from "./cues";
import type { Outline } from "./outline";
import { type Candidate, rankResults, rankSubjects, rankTakeaways } from "./rankSentences";
import { trimStudyPeriod } from "./trimSentence";

/** The characters left over once the sentences are written out; negative when they don't fit. */
export type RoomAfter = (sentences: Candidate[]) => number;

const MOST_SENTENCES = 3;
const SHORTLIST = 4;
const SHORTEST_USEFUL_SENTENCE = 70;
const REPEATED_SHARE = 0.75;

/** A sentence that says the same again is still worth having if it brings the numbers. */
function repeats(one: Candidate, other: Candidate): boolean {
  if (one.source === other.source) return true;
  if (HAS_MAGNITUDE.test(one.text) !== HAS_MAGNITUDE.test(other.text)) return false;
  const stems = contentStems(one.text);
  const otherStems = contentStems(other.text);
  return (
    countShared(stems, otherStems) >
    REPEATED_SHARE * Math.max(4, Math.min(stems.length, otherStems.length))
  );
}

function bestPair(leads: Candidate[], partners: Candidate[], roomAfter: RoomAfter): Candidate[] {
  const pairs: { lead: Candidate; partner: Candidate; score: number }[] = [];
  for (const lead of leads.slice(0, SHORTLIST)) {
    for (const partner of partners.slice(0, SHORTLIST)) {
      pairs.push({ lead, partner, score: 1.5 * lead.score + partner.score });
    }
  }
  const best = pairs
    .sort((a, b) => b.score - a.score)
    .find(({ lead, partner }) => !repeats(lead, partner) && roomAfter([lead, partner]) >= 0);
  return best ? [best.lead, best.partner] : [];
}

/**
 * Picks up to three sentences. The title already names a study's subject, so its result and
 * takeaway come first; a case report or an essay needs its subject more than any one detail.
 */
export function chooseSentences(
  title: string,
  outline: Outline,
  roomAfter: RoomAfter,
): Candidate[] {
  const titleStems = contentStems(title);
  const takeaways = rankTakeaways(outline, titleStems);
  const results = rankResults(outline, titleStems, contentStems(takeaways[0]?.text ?? ""));
  const subjects = (): Candidate[] =>
    rankSubjects(outline, titleStems).map((subject) => ({
      ...subject,
      text: trimStudyPeriod(subject.text),
    }));

  const isStudy = outline.kind === "study";
  const chosen = isStudy
    ? bestPair(takeaways, results, roomAfter)
    : bestPair(subjects(), takeaways, roomAfter);
  const reserves = [
    ...(chosen.length === 0 ? [() => takeaways] : []),
    ...(isStudy || chosen.length === 0 ? [subjects] : []),
    () => results,
  ];
  function addOneOf(candidates: Candidate[]): void {
    const next = candidates.find(
      (candidate) =>
        roomAfter([...chosen, candidate]) >= 0 &&
        !chosen.some((other) => repeats(candidate, other)),
    );
    if (next) chosen.push(next);
  }
  for (const reserve of reserves) {
    if (chosen.length === MOST_SENTENCES) break;
    if (chosen.length < 2 || roomAfter(chosen) >= SHORTEST_USEFUL_SENTENCE)
      addOneOf(reserve().slice(0, SHORTLIST));
  }
  if (chosen.length < 2) addOneOf([...takeaways, ...results]);
  return chosen;
}
