import type { conferences } from "../../db/schema/conferences";

/** An omitted date, city or deadline is unknown. */
export type ConferenceSeed = typeof conferences.$inferInsert & { subspecialtyIds: string[] };
