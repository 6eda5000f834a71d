import type { Profile } from "@lamella/contract";
import { sql } from "drizzle-orm";

import type { Database } from "../db/database";
import { queryRows } from "../db/queryRows";
import { computeTotals } from "./computeTotals";

type ProfileRow = Omit<Profile, "syncedAt" | "totals"> & { syncedAt: Date | null };

const UNLINKED: ProfileRow = {
  orcidId: null,
  name: null,
  syncedAt: null,
  fault: null,
  publications: [],
};

/** One statement, so that `syncedAt` and the publications come from the same sync. */
export async function readProfile(db: Database, userId: string): Promise<Profile> {
  const [row = UNLINKED] = await queryRows<ProfileRow>(
    db,
    sql`select u.orcid_id as "orcidId", pr.name, pr.synced_at as "syncedAt", pr.fault, (
          select coalesce(json_agg(json_build_object(
            'putCode', w.put_code, 'title', w.title, 'journal', w.journal, 'year', w.year,
            'doi', w.doi, 'pmid', w.pmid::text, 'firstAuthor', w.first_author,
            'kind', w.kind, 'isStored', p.pmid is not null
          ) order by w.year desc nulls last, p.pub_date desc nulls last, w.title, w.put_code), '[]')
          from publications w left join papers p on p.pmid = w.pmid
          where w.user_id = u.id
        ) as publications
        from users u join profiles pr on pr.user_id = u.id where u.id = ${userId}`,
  );
  return {
    ...row,
    syncedAt: row.syncedAt?.toISOString() ?? null,
    totals: computeTotals(row.publications),
  };
}
