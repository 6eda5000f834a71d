import type { TopicSuggestion } from "@lamella/contract";

import { SUGGESTED_TOPICS } from "./suggestedTopics";

function anyOf(synonyms: string): string {
  const terms = synonyms
    .split(", ")
    .map((words) => (/[ -]/.test(words) ? `"${words}"[tiab]` : `${words}[tiab]`));
  const alternatives = terms.join(" OR ");
  return terms.length > 1 ? `(${alternatives})` : alternatives;
}

export const SEED_SUGGESTIONS: (TopicSuggestion & { order: number })[] = Object.entries(
  SUGGESTED_TOPICS,
)
  .flatMap(([subspecialtyId, topics]) =>
    Object.entries(topics).map(([name, concepts]) => ({
      id: `${subspecialtyId}-${name.toLowerCase().replace(/\W+/g, "-")}`,
      name,
      query: concepts.map(anyOf).join(" AND "),
      subspecialtyId,
    })),
  )
  .map((suggestion, order) => ({ ...suggestion, order }));
