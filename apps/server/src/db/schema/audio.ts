import { index, pgTable, text, timestamp } from "drizzle-orm/pg-core";

import { bytea, WITH_ZONE } from "./columns";

/** A size-bounded cache of rendered speech. */
export const audioClips = pgTable(
  "audio_clips",
  {
    /** A hash of the engine and the script, so a revised summary is rendered again. */
    cacheKey: text().primaryKey(),
    audio: bytea().notNull(),
    lastUsedAt: timestamp(WITH_ZONE).notNull(),
  },
  (table) => [index().on(table.lastUsedAt)],
);
