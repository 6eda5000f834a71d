import type { Design, EvidenceLevel } from "@lamella/contract";

import { queryKeys } from "@/api/queryKeys";

import { useAccountValue } from "./useAccountValue";

export interface FeedFilters {
  levels: EvidenceLevel[];
  designs: Design[];
}

export interface FeedFiltering {
  filters: FeedFilters;
  isActive: boolean;
  change: (changes: Partial<FeedFilters>) => void;
  clear: () => void;
}

const NO_FILTERS: FeedFilters = { levels: [], designs: [] };

/** Every week shares them, so "Last week · 12 papers" opens twelve papers. */
export function useFeedFilters(): FeedFiltering {
  const [filters, update] = useAccountValue([...queryKeys.feed, "filters"], NO_FILTERS);
  return {
    filters,
    isActive: filters.levels.length + filters.designs.length > 0,
    change: (changes) => update((current) => ({ ...current, ...changes })),
    clear: () => update(() => NO_FILTERS),
  };
}
