import type { Aspect } from "../question/aspects";
import type { Phrase } from "../question/phrase";
import { toStems } from "../vocabulary/tokenize";
import type { AnalyzedPaper } from "./analyzePaper";
import { listConcepts, mentionsPhrase } from "./mentions";

/** An abstract's opening sentence, if its grammatical subject is the term to define. */
export function selectDefinition(
  { sentences: [opening] }: AnalyzedPaper,
  phrases: Phrase[],
  aspect: Aspect,
): string[] {
  const subject = opening && aspect.sentencePattern.exec(opening.text)?.[0];
  if (!subject) return [];
  const stems = toStems(subject);
  const askedConcepts = phrases.flatMap(({ concepts }) => concepts);
  const isExactSubject =
    phrases.every((phrase) => mentionsPhrase(stems, phrase)) &&
    listConcepts(stems).every((concept) => askedConcepts.includes(concept)) &&
    !/ (?:of|for|in|after|with) /.test(subject);
  return isExactSubject ? [opening.text] : [];
}
