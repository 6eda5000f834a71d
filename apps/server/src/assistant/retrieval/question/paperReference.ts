import type { Question } from "../../answerTypes";

const ORDINALS = ["first", "second", "third", "fourth", "fifth"];
const PAPER_NOUN = "(?:study|paper|trial|article|source|review|meta-analysis|citation|reference)";
const ORDINAL_REFERENCE = new RegExp(
  String.raw`\bthe (${ORDINALS.join("|")}|last) (?:${PAPER_NOUN}|one)\b`,
  "i",
);
const NUMBERED_REFERENCE = new RegExp(String.raw`(?:\b${PAPER_NOUN} [#[]?|\[|#)([1-9])\b\]?`, "i");
const OTHER_PAPERS =
  /\b(?:other|similar|related|more|previous|earlier|further) (?:studies|papers|trials|research|evidence|work)\b|\bliterature\b/i;
const AGREEMENT = /\b(?:(?:dis)?agree|confirm|contradict|consistent|replicate|fit)\w*/gi;

function findCitedPmid({ text, previousCitations }: Question): string | undefined {
  const ordinal = ORDINAL_REFERENCE.exec(text)?.[1]?.toLowerCase();
  if (ordinal === "last") return previousCitations.at(-1);
  if (ordinal) return previousCitations[ORDINALS.indexOf(ordinal)];
  const number = NUMBERED_REFERENCE.exec(text)?.[1];
  return number ? previousCitations[Number(number) - 1] : undefined;
}

export interface PaperReference {
  pmid: string;
  /** The question without the words that refer to papers. */
  text: string;
  asksForOtherPapers: boolean;
}

/** The paper that `question` is about: a source of the last answer, or else the thread's paper. */
export function findPaperReference(question: Question): PaperReference | null {
  const pmid = findCitedPmid(question) ?? question.contextPmid;
  if (!pmid) return null;
  const text = [ORDINAL_REFERENCE, NUMBERED_REFERENCE, OTHER_PAPERS, AGREEMENT].reduce(
    (rest, pattern) => rest.replace(pattern, ""),
    question.text,
  );
  return { pmid, text, asksForOtherPapers: OTHER_PAPERS.test(question.text) };
}
