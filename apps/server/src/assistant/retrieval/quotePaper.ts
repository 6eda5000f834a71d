import { SECTION_REQUESTS, selectMainFindings } from "./paperSections";
import { parseQuestion } from "./question/parseQuestion";
import { filterByRole, type Phrase } from "./question/phrase";
import type { AnalyzedPaper } from "./relevance/analyzePaper";
import { mentionsPhrase, mentionsPhraseWithoutSite } from "./relevance/mentions";
import { selectPassages } from "./relevance/selectPassages";

const MAX_MENTIONS = 2;

function isMentioned({ titleStems, sentences }: AnalyzedPaper, phrase: Phrase): boolean {
  return (
    mentionsPhrase(titleStems, phrase) ||
    sentences.some(({ stems }) => mentionsPhrase(stems, phrase))
  );
}

/** The results, or else the methods, that mention the asked outcome or all the other phrases. */
function selectMentions({ sentences }: AnalyzedPaper, phrases: Phrase[]): string[] {
  const outcomes = filterByRole(phrases, "outcome");
  const mentions = sentences.filter(({ stems }) => {
    const isInSentence = (phrase: Phrase): boolean => mentionsPhraseWithoutSite(stems, phrase);
    return outcomes.length > 0 ? outcomes.some(isInSentence) : phrases.every(isInSentence);
  });
  const results = mentions.filter(({ role }) => role === "results" || role === "conclusion");
  const selected = results.length > 0 ? results : mentions.filter(({ role }) => role === "methods");
  return selected.slice(0, MAX_MENTIONS).map(({ text }) => text);
}

/** The sentences of one paper that answer `questionText`, or [] if its abstract has none. */
export function quotePaper(paper: AnalyzedPaper, questionText: string): string[] {
  const request = SECTION_REQUESTS.find(({ pattern }) => pattern.test(questionText));
  const phrases = parseQuestion(request ? questionText.replace(request.pattern, "") : questionText);
  // "How many patients had an infection?" asks for a result, not for the sample size.
  const namesOutcome = phrases.some(({ concepts }) => concepts.at(-1)?.kind === "outcome");
  if (phrases.length === 0 || (request && !namesOutcome)) {
    return (request?.select ?? selectMainFindings)(paper.sentences).map(({ text }) => text);
  }
  if (!filterByRole(phrases, "focus", "setting").every((phrase) => isMentioned(paper, phrase)))
    return [];
  const passages = selectPassages(paper, phrases);
  return passages.length > 0 ? passages : selectMentions(paper, phrases);
}
