import type { FeedItem } from "@lamella/contract";

import type { IconName } from "@/components/primitives";

export const TERM_ICONS: Record<keyof FeedItem["scoreParts"], IconName> = {
  topic: "pricetag-outline",
  network: "people-outline",
  subspecialty: "body-outline",
  journal: "star-outline",
  evidence: "layers-outline",
  impact: "trending-up-outline",
};
