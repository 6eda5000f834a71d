import { countShared } from "../text/stems";
import { HAS_MAGNITUDE, OPENS_CAVEAT } from "./cues";
import type { Candidate, Ranking } from "./ranking";
import { type OutlinedPaper, rankResults, rankSubjects, rankTakeaways } from "./rankSentences";
import { LONGEST_SUMMARY, type SummaryWriter } from "./writeSummary";

export interface Choice {
  sentences: Candidate[];
  summary: string;
}

const FEWEST_SENTENCES = 2;
const MOST_SENTENCES = 3;
const SHORTLIST = 5;
const SHORTEST_USEFUL_SENTENCE = 70;
const REPEATED_SHARE = 0.75;
/** A much weaker lead doesn't take the best one's place just because it is shorter. */
const LEAD_MARGIN = 3;
/** A result below this says less than the sentence about what was studied. */
const SOUND_RESULT = 5;
/** A second result or takeaway must score this well, or the summary is better left short. */
const STRONG_RESULT = { study: 10, narrative: 6, case: 5 };
const STRONG_TAKEAWAY = 7;
const SOUND_CAVEAT = 4;

/** A sentence that says the same again is still worth having if it brings the numbers. */
function repeats(one: Candidate, other: Candidate): boolean {
  if (one.source === other.source) return true;
  const fewest = Math.max(4, Math.min(one.stems.length, other.stems.length));
  return (
    countShared(one.stems, other.stems) > REPEATED_SHARE * fewest &&
    HAS_MAGNITUDE.test(one.text) === HAS_MAGNITUDE.test(other.text)
  );
}

function choosePair(leads: Ranking, partners: Ranking, write: SummaryWriter, weakest = 0): Choice {
  const weakestLead = (leads(0)?.score ?? 0) - LEAD_MARGIN;
  for (let place = 0; place < SHORTLIST; place++) {
    const lead = leads(place);
    if (!lead || lead.score < weakestLead) break;
    const pair = extend({ sentences: [lead], summary: "" }, partners, write, weakest);
    if (pair.summary) return pair;
  }
  return { sentences: [], summary: "" };
}

function isFull({ sentences, summary }: Choice): boolean {
  const hasRoom = LONGEST_SUMMARY - summary.length >= SHORTEST_USEFUL_SENTENCE;
  return sentences.length >= (hasRoom ? MOST_SENTENCES : FEWEST_SENTENCES);
}

/** Adds the best sentence that says something new and fits, if there is one. */
function extend(choice: Choice, ranking: Ranking, write: SummaryWriter, weakest = 0): Choice {
  if (isFull(choice)) return choice;
  for (let place = 0; place < SHORTLIST; place++) {
    const candidate = ranking(place);
    if (!candidate || candidate.score < weakest) break;
    if (choice.sentences.some((other) => repeats(candidate, other))) continue;
    const sentences = [...choice.sentences, candidate];
    const summary = write(sentences, sentences.length <= FEWEST_SENTENCES);
    if (summary) return { sentences, summary };
  }
  return choice;
}

/** The "However, …" that follows a chosen takeaway, which would overstate without it. */
function caveatsTo(choice: Choice, conclusion: string[], takeaways: Ranking): Ranking {
  const caveat = conclusion.find(
    (text, index) =>
      OPENS_CAVEAT.test(text) &&
      choice.sentences.some(({ source }) => source === conclusion[index - 1]),
  );
  const ranked = caveat ? conclusion.map((_, place) => takeaways(place)) : [];
  return (place) => ranked.filter((candidate) => candidate?.source === caveat)[place];
}

/**
 * Picks up to three sentences. The title already names a study's subject, so its result and
 * takeaway come first; a case report or an essay needs its subject more than any one detail.
 */
export function chooseSentences(paper: OutlinedPaper, write: SummaryWriter): Choice {
  const takeaways = rankTakeaways(paper);
  const results = rankResults(paper, takeaways(0)?.stems ?? []);
  const isStudy = paper.outline.kind === "study";

  let choice = isStudy
    ? choosePair(takeaways, results, write, SOUND_RESULT)
    : choosePair(rankSubjects(paper), takeaways, write);
  const lacksSubject = isStudy || !choice.summary;
  if (!choice.summary && paper.outline.kind !== "case") choice = extend(choice, takeaways, write);
  choice = extend(
    choice,
    caveatsTo(choice, paper.outline.takeaways, takeaways),
    write,
    SOUND_CAVEAT,
  );
  if (lacksSubject && !isFull(choice)) choice = extend(choice, rankSubjects(paper), write);
  choice = extend(choice, results, write, STRONG_RESULT[paper.outline.kind]);
  choice = extend(choice, takeaways, write, STRONG_TAKEAWAY);
  for (const rest of [results, takeaways]) {
    if (choice.sentences.length < FEWEST_SENTENCES) choice = extend(choice, rest, write);
  }
  return choice;
}
