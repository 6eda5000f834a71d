import { countShared } from "../text/stems";
import { HAS_MAGNITUDE, OPENS_CAVEAT } from "./cues";
import type { Candidate, Ranking } from "./ranking";
import {
  type OutlinedPaper,
  rankBackingResults,
  rankStatements,
  rankSubjects,
  rankTakeaways,
} from "./rankSentences";
import { LONGEST_SUMMARY, type SummaryWriter } from "./writeSummary";

/** Where to look for a sentence, how well it must score, and how long it may make the summary. */
interface Step {
  from: Ranking;
  weakest: number;
  /** A lesser result doesn't take the main one's place just because it is shorter. */
  margin?: number;
  longestAsSecond?: number;
  longestAsThird?: number;
}

const SHORTLIST = 4;
const SHORTEST_USEFUL_SENTENCE = 55;
const REPEATED_SHARE = 0.65;
const COMPACT = 290;
const ROOMY = 360;
/** Below this score a conclusion reports nothing, and the results speak instead. */
const EMPTY_CONCLUSION = 6.8;

/** A sentence that says the same again is still worth having if it brings the numbers. */
function repeats(one: Candidate, other: Candidate): boolean {
  if (one.source === other.source) return true;
  const fewest = Math.max(4, Math.min(one.stems.length, other.stems.length));
  return (
    countShared(one.stems, other.stems) > REPEATED_SHARE * fewest &&
    HAS_MAGNITUDE.test(one.text) === HAS_MAGNITUDE.test(other.text)
  );
}

/** The "However, …" that follows the takeaway, which would overstate without it. */
function caveatTo(
  anchor: Candidate | undefined,
  conclusion: string[],
  takeaways: Ranking,
): Ranking {
  const next = anchor && conclusion.at(conclusion.indexOf(anchor.source) + 1);
  return (place, weakest) =>
    place === 0 && next && OPENS_CAVEAT.test(next)
      ? conclusion.map((_, at) => takeaways(at, weakest)).find((found) => found?.source === next)
      : undefined;
}

/** What may join the takeaway in each kind of paper, best first. */
function planSteps(paper: OutlinedPaper, takeaways: Ranking, anchor?: Candidate): Step[] {
  const { kind } = paper.outline;
  const subjects = rankSubjects(paper);
  const body = kind === "study" ? rankBackingResults(paper, anchor) : rankStatements(paper);
  const caveat = {
    from: caveatTo(anchor, paper.outline.takeaways, takeaways),
    weakest: 4,
    longestAsThird: LONGEST_SUMMARY,
  };
  const lastResorts = [
    { from: body, weakest: 7, margin: 0.75 },
    { from: takeaways, weakest: 6 },
    { from: subjects, weakest: 3 },
    { from: takeaways, weakest: 0 },
    { from: body, weakest: 1 },
    { from: subjects, weakest: 1 },
  ];
  if (kind === "study") {
    return [
      { from: body, weakest: 8, margin: 0.75, longestAsSecond: ROOMY },
      { from: body, weakest: 11.5, margin: 0.75 },
      caveat,
      { from: body, weakest: 7, margin: 1.5 },
      { from: takeaways, weakest: 7.2, longestAsThird: ROOMY },
      // The title already says what was studied, so even a plain finding adds more than the aim.
      { from: body, weakest: 4.5, margin: 1.5 },
      { from: subjects, weakest: 5, longestAsSecond: ROOMY, longestAsThird: COMPACT },
      ...lastResorts,
    ];
  }
  const subject = { from: subjects, weakest: 4 };
  if (kind === "protocol") return [subject, subject, ...lastResorts];
  const longestAsThird = kind === "case" ? LONGEST_SUMMARY : COMPACT;
  return [subject, caveat, { from: body, weakest: 6.5, longestAsThird }, ...lastResorts];
}

/** Anchors on the authors' conclusion, which usually stands alone, and adds what supports it. */
export function chooseSentences(paper: OutlinedPaper, write: SummaryWriter): string | null {
  const takeaways = rankTakeaways(paper);
  const { kind, results } = paper.outline;
  const weakest = kind === "study" && results.length > 2 ? EMPTY_CONCLUSION : 0;
  // A protocol has found nothing yet, so its conclusion is only a hope.
  const anchor = kind === "protocol" ? undefined : takeaways(0, weakest);
  const chosen = anchor ? [anchor] : [];
  let summary: string | null = null;

  for (const step of planSteps(paper, takeaways, anchor)) {
    const longest =
      chosen.length < 2 ? (step.longestAsSecond ?? LONGEST_SUMMARY) : (step.longestAsThird ?? 0);
    if ((summary ?? anchor?.text ?? "").length + SHORTEST_USEFUL_SENTENCE > longest) continue;
    for (let place = 0; place < SHORTLIST; place++) {
      const candidate = step.from(place, step.weakest);
      if (
        !candidate ||
        candidate.score < (step.from(0, step.weakest)?.score ?? 0) - (step.margin ?? Infinity)
      )
        break;
      if (chosen.some((other) => repeats(candidate, other))) continue;
      const longer = write([...chosen, candidate], longest);
      if (!longer) continue;
      chosen.push(candidate);
      summary = longer;
      break;
    }
    if (chosen.length === 3) break;
  }
  return summary ?? (anchor ? write(chosen, LONGEST_SUMMARY) : null);
}
