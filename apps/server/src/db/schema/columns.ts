import { customType } from "drizzle-orm/pg-core";

/** PMIDs are text in code and in the API, and integers in PostgreSQL, where they must sort. */
export const pmid = customType<{ data: string; driverData: number }>({
  dataType: () => "integer",
  toDriver: Number,
  fromDriver: String,
});

export const tsvector = customType<{ data: string }>({ dataType: () => "tsvector" });

export const bytea = customType<{ data: Buffer }>({ dataType: () => "bytea" });

export const WITH_ZONE = { withTimezone: true } as const;
