import { expect, test } from "vitest";

import { articleXml, pmidsOf } from "../../support/articles";
import { runScript } from "../../support/runScript";
import { startTestServer } from "../../support/testServer";

test("an operator's new row brings papers on the next run, and reclassify tags the stored ones", async () => {
  const articles = [
    { pmid: 1, title: "Prehabilitation before total knee arthroplasty" },
    { pmid: 2, title: "Prehabilitation at home" },
    { pmid: 3 },
  ];
  const { tasks, sql, signIn, database } = await startTestServer({
    articles: articles.map(articleXml),
  });
  await tasks.ingest();
  await sql(`insert into subspecialties (id, name, display_order, query, terms)
             values ('prehab', 'Prehabilitation', 15, 'prehabilitation[tiab]', '{prehabilitation}')`);
  await tasks.ingest();
  const user = await signIn({ subspecialties: ["prehab"] });
  expect(pmidsOf(await user.get("/feed"))).toEqual([2]);

  const run = await runScript("reclassify", [], { DATABASE_URL: database.url });
  expect(run.stdout).toContain("3 of 3 papers classified, 1 changed");
  expect(pmidsOf(await user.get("/feed"))).toEqual([2, 1]);
});
