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

test("reclassifying brings no retracted or deleted paper back into a feed", async () => {
  const indexed = { created: "2031-03-11", mesh: ["Humans"] };
  const { tasks, sql, signIn, database, pubmed, clock } = await startTestServer({
    articles: [1, 2, 3].map((pmid) => articleXml({ pmid, ...indexed })),
  });
  await tasks.ingest();
  await tasks.refreshPapers();
  await pubmed.addArticles([
    articleXml({ pmid: 1, ...indexed, revised: "2031-03-13", links: ["RetractionIn"] }),
  ]);
  pubmed.removeArticle("2");
  clock.advance({ days: 1 });
  await tasks.refreshPapers();
  await sql("update papers set summary = 'Written by earlier rules.'");

  const run = await runScript("reclassify", [], { DATABASE_URL: database.url });
  expect(run.stdout).toContain("3 of 3 papers classified, 3 changed");
  const user = await signIn({ subspecialties: ["knee"] });
  expect(pmidsOf(await user.get("/feed"))).toEqual([3]);
  expect((await user.get("/papers/1")).body.retracted).toBe(true);
  expect((await user.get("/papers/2")).body.removed).toBe(true);
});
