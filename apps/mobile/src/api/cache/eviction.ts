/** Lower tiers are evicted first. */
export const EVICTION_TIERS = {
  unsavedPaper: 0,
  oldQuery: 1,
  savedAbstract: 2,
  feedAbstract: 3,
  savedCard: 4,
  essentialQuery: 5,
} as const;
export type EvictionTier = (typeof EVICTION_TIERS)[keyof typeof EVICTION_TIERS];

/** A stored value, or a part of one that can be evicted separately. */
export interface Evictable {
  tier: EvictionTier;
  /** Within a tier, the earliest is evicted first. */
  timestamp: number;
  /** In characters, as are all sizes in the cache. */
  size: number;
  evict(): Promise<void>;
}

export function sumSizes(evictables: Evictable[]): number {
  return evictables.reduce((total, { size }) => total + size, 0);
}

/** Evicts `candidates` in eviction order until `targetSize` characters are freed. */
export async function evictInOrder(candidates: Evictable[], targetSize: number): Promise<void> {
  if (targetSize <= 0) return;
  const ordered = [...candidates].sort((a, b) => a.tier - b.tier || a.timestamp - b.timestamp);
  let freedSize = 0;
  for (const candidate of ordered) {
    await candidate.evict();
    freedSize += candidate.size;
    if (freedSize >= targetSize) return;
  }
}

export function evictOverBudget(candidates: Evictable[], budget: number): Promise<void> {
  return evictInOrder(candidates, sumSizes(candidates) - budget);
}
