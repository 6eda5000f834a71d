import { routes, type PaperDetail } from "@lamella/contract";
import { sql } from "drizzle-orm";

import { queryRows } from "../db/queryRows";
import { Refusal } from "../http/refusal";
import type { Serve } from "../http/serve";
import type { Services } from "../services";
import { paperDetailJson } from "./paperJson";

export function servePapers(serve: Serve, { db }: Services): void {
  serve(routes.readPaper, async ({ params }) => {
    const [row] = await queryRows<{ paper: PaperDetail }>(
      db,
      sql`select ${paperDetailJson} as paper from papers p where pmid = ${params.pmid}`,
    );
    if (!row) throw new Refusal("not_found", "Lamella doesn't hold that paper.");
    return row.paper;
  });

  serve(routes.readPaperBatch, async ({ body }) => {
    const rows = await queryRows<{ paper: PaperDetail }>(
      db,
      sql`select ${paperDetailJson} as paper from papers p
          where pmid = any(${sql.param(body.pmids)}) order by pmid`,
    );
    return rows.map((row) => row.paper);
  });
}
