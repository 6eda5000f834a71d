import { contentStems, countShared } from "../text/stems";
import type { Glossary } from "./abbreviations";
import { HAS_MAGNITUDE } from "./cues";
import type { Outline } from "./outline";
import { type Candidate, rankResults, rankSubjects, rankTakeaways } from "./rankSentences";
import { LONGEST_SUMMARY, type SummaryWriter } from "./writeSummary";

export interface Choice {
  sentences: Candidate[];
  summary: string;
}

const MOST_SENTENCES = 3;
const SHORTLIST = 5;
const SHORTEST_USEFUL_SENTENCE = 70;
const REPEATED_SHARE = 0.75;
const LEAD_WEIGHT = 2;
/** A second result or takeaway must score this well, or the summary is better left short. */
const STRONG_RESULT = 9;
const STRONG_TAKEAWAY = 7;

/** A sentence that says the same again is still worth having if it brings the numbers. */
function repeats(one: Candidate, other: Candidate): boolean {
  if (one.source === other.source) return true;
  const fewest = Math.max(4, Math.min(one.stems.length, other.stems.length));
  return (
    countShared(one.stems, other.stems) > REPEATED_SHARE * fewest &&
    HAS_MAGNITUDE.test(one.text) === HAS_MAGNITUDE.test(other.text)
  );
}

function choosePair(leads: Candidate[], partners: Candidate[], write: SummaryWriter): Choice {
  const pairs: { lead: Candidate; partner: Candidate; score: number }[] = [];
  for (const lead of leads.slice(0, SHORTLIST)) {
    for (const partner of partners.slice(0, SHORTLIST)) {
      pairs.push({ lead, partner, score: LEAD_WEIGHT * lead.score + partner.score });
    }
  }
  for (const { lead, partner } of pairs.sort((a, b) => b.score - a.score)) {
    const summary = !repeats(lead, partner) && write([lead, partner], true);
    if (summary) return { sentences: [lead, partner], summary };
  }
  return { sentences: [], summary: "" };
}

function extend(choice: Choice, candidates: () => Candidate[], write: SummaryWriter): Choice {
  const isShort = choice.sentences.length < 2;
  const hasRoom = LONGEST_SUMMARY - choice.summary.length >= SHORTEST_USEFUL_SENTENCE;
  if (choice.sentences.length === MOST_SENTENCES || !(isShort || hasRoom)) return choice;
  for (const candidate of candidates().slice(0, SHORTLIST)) {
    if (choice.sentences.some((other) => repeats(candidate, other))) continue;
    const sentences = [...choice.sentences, candidate];
    const summary = write(sentences, isShort);
    if (summary) return { sentences, summary };
  }
  return choice;
}

function scoringAtLeast(candidates: Candidate[], lowest: number): Candidate[] {
  return candidates.filter(({ score }) => score >= lowest);
}

/** A much weaker sentence doesn't take the best one's place just because it is shorter. */
function nearBest(candidates: Candidate[], margin: number): Candidate[] {
  return scoringAtLeast(candidates, (candidates[0]?.score ?? 0) - margin);
}

/**
 * Picks up to three sentences. The title already names a study's subject, so its result and
 * takeaway come first; a case report or an essay needs its subject more than any one detail.
 */
export function chooseSentences(
  title: string,
  outline: Outline,
  glossary: Glossary,
  write: SummaryWriter,
): Choice {
  const paper = { outline, glossary, title: contentStems(title) };
  const takeaways = rankTakeaways(paper);
  const results = rankResults(paper, takeaways[0]?.stems ?? []);
  const subjects = (): Candidate[] => rankSubjects(paper);

  const isStudy = outline.kind === "study";
  let choice = isStudy
    ? choosePair(nearBest(takeaways, 3.5), results, write)
    : choosePair(subjects(), takeaways, write);
  const hasPair = choice.sentences.length > 0;
  if (!hasPair) choice = extend(choice, () => takeaways, write);
  if (!hasPair || isStudy) choice = extend(choice, subjects, write);
  choice = extend(
    choice,
    () => (isStudy ? scoringAtLeast(results, STRONG_RESULT) : results),
    write,
  );
  choice = extend(choice, () => scoringAtLeast(takeaways, STRONG_TAKEAWAY), write);
  for (const rest of [takeaways, results]) {
    if (choice.sentences.length < 2) choice = extend(choice, () => rest, write);
  }
  return choice;
}
