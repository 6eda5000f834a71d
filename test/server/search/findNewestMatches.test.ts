import { findNewestMatches } from "@lamella/server/search/findNewestMatches";
import fc from "fast-check";
import { expect, test, vi } from "vitest";

import { articleXml } from "../../support/articles";
import { startTestServer } from "../../support/testServer";

const ENTRY_COUNT = 20_000;
/** For each lexeme, the condition on `pmid` under which an entry contains it. */
const LEXEME_CONDITIONS = {
  frequent: "pmid % 2 = 0",
  occasional: "pmid % 37 = 0",
  rare: "pmid % 1999 = 0",
  newest: `pmid > ${ENTRY_COUNT - 150}`,
  oldest: "pmid < 400",
};

async function startWithEntries() {
  const server = await startTestServer();
  const lexemes = Object.entries(LEXEME_CONDITIONS).map(
    ([lexeme, condition]) => `case when ${condition} then '${lexeme}' end`,
  );
  await server.sql("alter table paper_index drop constraint paper_index_pmid_papers_pmid_fk");
  await server.sql(`
    insert into paper_index
    select pmid, concat_ws(' ', ${lexemes})::tsvector from generate_series(1, ${ENTRY_COUNT}) pmid`);
  return server;
}

test("equals a plain query, however the matches are distributed over PMIDs", async () => {
  const server = await startWithEntries();
  const term = fc.constantFrom(
    ...Object.keys(LEXEME_CONDITIONS),
    "freq:*",
    "!frequent",
    "!rare",
    "absent",
  );
  const tsquery = fc
    .array(term, { minLength: 1, maxLength: 2 })
    .map((terms) => `(${terms.join(" | ")})`);
  const tsqueryList = fc.array(tsquery, { minLength: 1, maxLength: 2 });

  await fc.assert(
    fc.asyncProperty(tsqueryList, fc.constantFrom(1, 301, 1500), async (tsqueries, limit) => {
      const expectedRows = await server.sql(
        "select pmid from paper_index where words @@ $1::tsquery order by pmid desc limit $2",
        [tsqueries.join(" & "), limit],
      );
      const pmids = await findNewestMatches(server.services.db, tsqueries, limit);
      expect(pmids).toEqual(expectedRows.map(({ pmid }) => pmid));
    }),
    { seed: 8, numRuns: 120 },
  );
});

test("a frequent term that the sample leaves one match short needs no GIN scan", async () => {
  const server = await startWithEntries();
  await server.sql(
    `update paper_index set words = '' where pmid between ${ENTRY_COUNT - 1020} and ${ENTRY_COUNT - 1000}`,
  );
  const ginTransaction = vi.spyOn(server.services.db, "transaction");
  expect(await findNewestMatches(server.services.db, ["frequent"], 501)).toHaveLength(501);
  expect(ginTransaction).not.toHaveBeenCalled();
});

test("omits notices and removed papers, but not retracted ones", async () => {
  const server = await startTestServer({ articles: [1, 2, 3].map((pmid) => articleXml({ pmid })) });
  await server.tasks.ingest();
  await server.sql(
    "update papers set is_notice = pmid = 1, removed = pmid = 2, retracted = pmid = 3",
  );
  expect(await findNewestMatches(server.services.db, ["knee"], 10)).toEqual([3]);
});
