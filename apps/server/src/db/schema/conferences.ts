import { sql } from "drizzle-orm";
import { check, date, pgTable, primaryKey, text } from "drizzle-orm/pg-core";

import { subspecialties } from "./taxonomy";

export const conferences = pgTable(
  "conferences",
  {
    /** Also the key of a user's `reminder` record. */
    id: text().primaryKey(),
    name: text().notNull(),
    organizer: text(),
    startDate: date(),
    endDate: date(),
    city: text(),
    abstractDeadline: date(),
    url: text().notNull(),
  },
  () => [
    check("conference_id_is_a_slug", sql`id ~ '^[a-z0-9-]{1,60}$'`),
    check("conference_has_a_name", sql`length(trim(name)) between 1 and 120`),
    check("conference_organizer_is_not_blank", sql`length(trim(organizer)) between 1 and 120`),
    check("conference_city_is_not_blank", sql`length(trim(city)) between 1 and 60`),
    check("conference_has_both_dates_or_neither", sql`(start_date is null) = (end_date is null)`),
    check("conference_lasts_1_to_31_days", sql`end_date between start_date and start_date + 30`),
    check("conference_deadline_is_not_after_start", sql`abstract_deadline <= start_date`),
    check("conference_start_is_in_range", sql`start_date between '2000-01-01' and '2099-12-31'`),
    check(
      "conference_deadline_is_in_range",
      sql`abstract_deadline between '2000-01-01' and '2099-12-31'`,
    ),
    check(
      "conference_url_is_http",
      sql`url ~ '^https?://[[:alnum:]-]+([.][[:alnum:]-]+)+([/?#][^[:space:]]*)?$'`,
    ),
  ],
);

export const conferenceSubspecialties = pgTable(
  "conference_subspecialties",
  {
    conferenceId: text()
      .notNull()
      .references(() => conferences.id, { onDelete: "cascade" }),
    subspecialtyId: text()
      .notNull()
      .references(() => subspecialties.id, { onDelete: "cascade", onUpdate: "cascade" }),
  },
  (table) => [primaryKey({ columns: [table.conferenceId, table.subspecialtyId] })],
);
