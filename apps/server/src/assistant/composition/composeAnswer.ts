import type { AnswerPart, DeclineReason, Retrieval } from "../answerTypes";
import { formatExcerpt, formatFinding } from "./formatFinding";

const DECLINE_MESSAGES: Record<DeclineReason, string> = {
  "no-subject":
    "I couldn't tell what to look up. Name a condition, an operation or a treatment, and what you'd like to know about it.",
  "paper-retracted":
    "This paper has been retracted, so I won't quote it. You can ask what other studies found.",
  "no-abstract":
    "This paper has no abstract for me to quote. You can ask what other studies found.",
  "not-in-abstract":
    "I couldn't find that in this paper's abstract. The full text may cover it, or you can ask what other studies found.",
};
const TOO_FEW_PAPERS =
  "I found fewer than 2 relevant papers, which is not enough to answer this. Try a broader question, or another name for the treatment or outcome.";

function describeOmission(omittedTerms: string[]): AnswerPart {
  const terms = new Intl.ListFormat("en-US").format(omittedTerms.map((term) => `“${term}”`));
  return {
    text: `I found too few papers on your exact question, so this answer leaves out ${terms}.`,
    startsParagraph: true,
  };
}

/** One cited paragraph for each paper. No sentence draws a conclusion across papers. */
export function composeAnswer({
  evidence,
  isSufficient,
  isSinglePaper,
  declineReason,
  omittedTerms = [],
}: Retrieval): AnswerPart[] {
  if (isSufficient || isSinglePaper) {
    const formatEvidence = isSinglePaper ? formatExcerpt : formatFinding;
    const findings = evidence.map((citation) => ({
      text: formatEvidence(citation),
      startsParagraph: true,
      citation,
    }));
    return omittedTerms.length > 0 ? [describeOmission(omittedTerms), ...findings] : findings;
  }
  return [
    {
      text: declineReason ? DECLINE_MESSAGES[declineReason] : TOO_FEW_PAPERS,
      startsParagraph: true,
    },
  ];
}
