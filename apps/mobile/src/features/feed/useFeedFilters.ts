import type { Design, EvidenceLevel } from "@lamella/contract";
import { useState } from "react";

import { queryKeys } from "@/api/queryKeys";

import { useAccountValue } from "./useAccountValue";

export interface FeedFilters {
  levels: EvidenceLevel[];
  designs: Design[];
  favoritesOnly?: boolean;
}

export interface FeedFiltering {
  filters: FeedFilters;
  isActive: boolean;
  change: (changes: Partial<FeedFilters>) => void;
  clear: () => void;
}

const NO_FILTERS: FeedFilters = { levels: [], designs: [] };

function filteringOf(
  filters: FeedFilters,
  update: (change: (current: FeedFilters) => FeedFilters) => void,
): FeedFiltering {
  return {
    filters,
    isActive: filters.favoritesOnly || filters.levels.length + filters.designs.length > 0,
    change: (changes) => update((current) => ({ ...current, ...changes })),
    clear: () => update(() => NO_FILTERS),
  };
}

/** Every week shares them, so "Last week · 12 papers" opens twelve papers. */
export function useRememberedFilters(): FeedFiltering {
  return filteringOf(...useAccountValue([...queryKeys.feed, "filters"], NO_FILTERS));
}

/** They start empty, so a list is as long as the number that opened it. */
export function useFreshFilters(): FeedFiltering {
  return filteringOf(...useState(NO_FILTERS));
}
