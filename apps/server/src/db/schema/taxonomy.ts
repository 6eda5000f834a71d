import { sql } from "drizzle-orm";
import { boolean, check, index, integer, numeric, pgTable, text } from "drizzle-orm/pg-core";

export const subspecialties = pgTable(
  "subspecialties",
  {
    id: text().primaryKey(),
    name: text().notNull().unique(),
    order: integer("display_order").notNull(),
    isDefault: boolean().notNull().default(false),
    isRegion: boolean().notNull().default(false),
    query: text().notNull(),
    terms: text().array().notNull().default([]),
    weakTerms: text().array().notNull().default([]),
    excludedTerms: text().array().notNull().default([]),
    meshHeadings: text().array().notNull().default([]),
  },
  () => [
    check("subspecialty_id_is_a_slug", sql`id ~ '^[a-z0-9-]{1,40}$'`),
    check("subspecialty_has_a_name", sql`length(trim(name)) between 1 and 40`),
    check("subspecialty_has_a_query", sql`trim(query) <> ''`),
    check(
      "subspecialty_terms_are_not_null",
      sql`array_position(terms || weak_terms || excluded_terms || mesh_headings, null) is null`,
    ),
    check(
      "subspecialty_terms_are_not_blank",
      sql`not (terms || weak_terms || excluded_terms || mesh_headings) && array['', ' ', '*']`,
    ),
    check("subspecialty_order_is_not_negative", sql`display_order >= 0`),
  ],
);

export const journals = pgTable(
  "journals",
  {
    id: text().primaryKey(),
    name: text().notNull(),
    abbreviation: text().notNull(),
    issns: text().array().notNull().default([]),
    /** Null for a journal that is known only because one of its papers came in. */
    scope: text({ enum: ["core", "adjacent", "general"] }),
    subspecialtyIds: text().array().notNull().default([]),
    historical: boolean().notNull().default(false),
    impactFactor: numeric({ precision: 6, scale: 3, mode: "number" }),
  },
  (table) => [
    index()
      .on(table.id, table.impactFactor)
      .where(sql`impact_factor is not null`),
    check("journal_scope_is_known", sql`scope in ('core', 'adjacent', 'general')`),
    check("impact_factor_is_in_range", sql`impact_factor between 0 and 999`),
  ],
);
