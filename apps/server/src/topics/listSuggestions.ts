import type { TopicSuggestion } from "@lamella/contract";
import { eq } from "drizzle-orm";

import type { Database } from "../db/database";
import { subspecialties } from "../db/schema/taxonomy";
import { topicSuggestions } from "../db/schema/topics";

export function listSuggestions(db: Database): Promise<TopicSuggestion[]> {
  const { id, name, query, subspecialtyId, order } = topicSuggestions;
  return db
    .select({ id, name, query, subspecialtyId })
    .from(topicSuggestions)
    .innerJoin(subspecialties, eq(subspecialties.id, subspecialtyId))
    .orderBy(subspecialties.order, order);
}
