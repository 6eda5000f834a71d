import type { Queryable } from "../db/database";
import { conferenceSubspecialties } from "../db/schema/conferences";
import { listSubspecialties } from "../taxonomy/taxonomyStore";
import type { ConferenceSeed } from "./seed/conferenceSeed";

/** Stores the `subspecialtyIds` of `seeds`, skipping subspecialties that the operator deleted. */
export async function linkSubspecialties(db: Queryable, seeds: ConferenceSeed[]): Promise<void> {
  const knownIds = new Set((await listSubspecialties(db)).map(({ id }) => id));
  const rows = seeds.flatMap(({ id, subspecialtyIds }) =>
    subspecialtyIds
      .filter((subspecialtyId) => knownIds.has(subspecialtyId))
      .map((subspecialtyId) => ({ conferenceId: id, subspecialtyId })),
  );
  if (rows.length === 0) return;
  await db.insert(conferenceSubspecialties).values(rows).onConflictDoNothing();
}
