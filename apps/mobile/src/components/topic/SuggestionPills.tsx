import type { TopicSuggestion } from "@lamella/contract";
import type { ReactElement } from "react";

import { Pill, PillRow } from "@/components/shared";

export interface SuggestionChoice {
  chosen: TopicSuggestion | undefined;
  onChoose: (suggestion: TopicSuggestion) => void;
}

interface SuggestionPillsProps extends SuggestionChoice {
  suggestions: TopicSuggestion[];
  wrap?: boolean;
}

export function SuggestionPills({
  suggestions,
  wrap,
  chosen,
  onChoose,
}: SuggestionPillsProps): ReactElement {
  return (
    <PillRow wrap={wrap}>
      {suggestions.map((suggestion) => (
        <Pill
          key={suggestion.id}
          role="radio"
          label={suggestion.name}
          selected={suggestion.id === chosen?.id}
          onPress={() => onChoose(suggestion)}
        />
      ))}
    </PillRow>
  );
}
