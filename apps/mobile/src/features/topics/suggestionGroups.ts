import type { Subspecialty, TopicSuggestion } from "@lamella/contract";

export interface SuggestionGroup {
  subspecialty: Subspecialty;
  isFollowed: boolean;
  suggestions: TopicSuggestion[];
}

const SHORTLIST_LENGTH = 6;

/** The followed subspecialties come first. */
export function groupSuggestions(
  suggestions: TopicSuggestion[],
  subspecialties: Subspecialty[],
  followedIds: readonly string[],
): SuggestionGroup[] {
  return subspecialties
    .map((subspecialty) => ({
      subspecialty,
      isFollowed: followedIds.includes(subspecialty.id),
      suggestions: suggestions.filter(({ subspecialtyId }) => subspecialtyId === subspecialty.id),
    }))
    .filter((group) => group.suggestions.length > 0)
    .sort((a, b) => Number(b.isFollowed) - Number(a.isFollowed));
}

/** The followed subspecialties take turns, or all of them for someone who follows none. */
export function shortlistSuggestions(groups: SuggestionGroup[]): TopicSuggestion[] {
  const followed = groups.filter((group) => group.isFollowed);
  return (followed.length > 0 ? followed : groups)
    .flatMap(({ suggestions }) => suggestions.map((suggestion, turn) => ({ suggestion, turn })))
    .sort((a, b) => a.turn - b.turn)
    .slice(0, SHORTLIST_LENGTH)
    .map(({ suggestion }) => suggestion);
}
