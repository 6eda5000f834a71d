import type { Paper, SharedListPage } from "@lamella/contract";
import { sql } from "drizzle-orm";

import type { Database } from "../db/database";
import { queryRows } from "../db/queryRows";
import { requireCollection, selectLibraryPapers } from "../library/readLibrary";
import { paperJson } from "../papers/paperJson";
import { requireShare } from "./shareStore";

const PAGE_SIZE = 30;

/** The PMIDs in a collection, most recently added first. */
export async function listCollectionPmids(
  db: Database,
  userId: string,
  collectionId: string,
): Promise<string[]> {
  const rows = await queryRows<{ pmid: string }>(
    db,
    sql`
    select member.pmid::text from ${selectLibraryPapers(userId, collectionId)} member
    order by member.added_at desc, member.pmid desc`,
  );
  return rows.map((row) => row.pmid);
}

export async function readSharedList(
  db: Database,
  token: string,
  offset: number,
): Promise<SharedListPage> {
  const { userId, collectionId, mode } = await requireShare(db, token);
  const { name } = await requireCollection(db, userId, collectionId);
  const pmids = await listCollectionPmids(db, userId, collectionId);
  const endOffset = offset + PAGE_SIZE;
  const rows = await queryRows<{ paper: Paper }>(
    db,
    sql`select ${paperJson} as paper
        from unnest(${sql.param(pmids.slice(offset, endOffset))}::integer[])
          with ordinality page (pmid, position)
        join papers p using (pmid)
        order by page.position`,
  );
  return {
    name,
    mode,
    items: rows.map((row) => row.paper),
    total: pmids.length,
    nextOffset: endOffset < pmids.length ? endOffset : null,
  };
}
