import { expect, test } from "vitest";

import { articleXml } from "../../support/articles";
import { startTestServer } from "../../support/testServer";

const asthma = (fields) => articleXml({ title: "Asthma after total knee arthroplasty", ...fields });

async function track(query, { papers = [], at } = {}) {
  const server = await startTestServer({ articles: papers.map(asthma), at });
  const user = await server.signIn({ subspecialties: ["spine"] });
  const { id } = (await user.post("/topics", { name: "Asthma", query })).body;
  await server.runJobs();
  return {
    ...server,
    user,
    id,
    publish: (...added) => server.pubmed.addArticles(added.map(asthma)),
    topic: async () => (await user.get("/topics")).body.items[0],
    async runAt(moment) {
      server.clock.set(moment);
      await server.tasks.queueDueSearches();
      await server.runJobs();
    },
    async feed(week) {
      const { items } = (await user.get(week ? `/feed?week=${week}` : "/feed")).body;
      return items.map(
        ({ paper, newlyIndexed }) => paper.pmid + (newlyIndexed ? " newly indexed" : ""),
      );
    },
  };
}

test("a new topic looks back 12 weeks, and a paper over two years old stays out", async () => {
  const papers = [
    { pmid: 1, created: "2030-12-15" },
    { pmid: 2, created: "2030-12-16" },
    { pmid: 3, published: "2029-01-01" },
  ];
  const { feed } = await track("asthma", { papers });
  expect([await feed("2030-12-09"), await feed("2030-12-16"), await feed()]).toEqual([
    [],
    ["2"],
    [],
  ]);
});

test("a week runs through New Year, and the count resets on Monday", async () => {
  const papers = [{ pmid: 1, created: "2030-12-30" }];
  const { publish, runAt, topic } = await track("asthma", { papers, at: "2030-12-31T23:00Z" });
  await publish({ pmid: 2, created: "2031-01-01" }, { pmid: 3, created: "2031-01-05" });
  await runAt("2031-01-05T23:59Z");
  expect((await topic()).weekMatchCount).toBe(3);
  await runAt("2031-01-06T00:00Z");
  expect((await topic()).weekMatchCount).toBe(0);
});

test("a three-day outage misses no paper, and the feed says that its check is overdue", async () => {
  const { user, tasks, pubmed, publish, runAt, topic, feed } = await track("asthma");
  await tasks.ingest();
  pubmed.fail("outage");
  for (const day of [13, 14, 15]) {
    await publish({ pmid: day, created: `2031-03-${day - 1}` });
    await runAt(`2031-03-${day}T12:00Z`);
    expect((await topic()).fault.kind).toBe("outage");
  }
  expect((await user.get("/feed")).body.isCheckOverdue).toBe(true);
  pubmed.recover();
  await runAt("2031-03-15T12:10Z");
  await tasks.ingest();
  expect(await feed()).toEqual(["15", "14", "13"]);
  expect((await user.get("/feed")).body).toMatchObject({ isCheckOverdue: false, screened: 3 });
});

test("a paper that first matches when indexed enters that week's feed, once", async () => {
  const held = { pmid: 1, created: "2031-02-04" };
  const unheld = { pmid: 2, created: "2030-06-04" };
  const tooOld = { pmid: 3, created: "2028-06-04" };
  const { tasks, publish, runAt, feed } = await track("asthma[MeSH]", { papers: [held] });
  await tasks.ingest();
  const indexOn = (indexed) =>
    publish(...[held, unheld, tooOld].map((paper) => ({ ...paper, indexed, mesh: ["Asthma"] })));

  await indexOn("2031-03-18");
  await runAt("2031-03-18T12:00Z");
  expect([await feed(), await feed("2031-02-03")]).toEqual([
    ["1 newly indexed", "2 newly indexed"],
    [],
  ]);
  await indexOn("2031-03-25");
  await runAt("2031-03-25T12:00Z");
  expect(await feed()).toEqual([]);
});

test("a print issue never brings a paper back", async () => {
  const { publish, runAt, feed } = await track("asthma", { papers: [{ pmid: 1 }] });
  await publish({ pmid: 1, published: "2031-04-01", indexed: "2031-04-01", mesh: ["Asthma"] });
  await runAt("2031-04-01T12:00Z");
  expect([await feed(), await feed("2031-03-10")]).toEqual([[], ["1"]]);
});

test("one query runs once for all its users, and a pause binds only its own", async () => {
  const { user, id, signIn, runJobs, pubmed, publish, runAt, feed } = await track("asthma", {
    papers: [{ pmid: 1 }],
  });
  const colleague = await signIn();
  await colleague.post("/topics", { name: "Mine", query: " Asthma " });
  await runJobs();
  expect((await user.patch(`/topics/${id}`, { status: "paused" })).body.status).toBe("paused");

  await publish({ pmid: 2 });
  pubmed.requests.length = 0;
  await runAt("2031-03-13T12:00Z");
  expect(pubmed.requests.map((call) => call.endpoint)).toEqual(["esearch", "efetch"]);
  expect((await colleague.get("/topics")).body.items[0].weekMatchCount).toBe(2);
  expect(await feed()).toEqual(["1"]);
});

test("a paused topic makes no call, and catches up when resumed", async () => {
  const { user, id, runJobs, pubmed, publish, runAt, feed } = await track("asthma");
  await user.patch(`/topics/${id}`, { status: "paused" });
  await publish({ pmid: 1, created: "2031-03-13" });
  pubmed.requests.length = 0;
  await runAt("2031-04-01T12:00Z");
  expect(pubmed.requests).toEqual([]);
  expect((await user.patch(`/topics/${id}`, { status: "active" })).body.searching).toBe(true);
  await runJobs();
  expect(await feed("2031-03-10")).toEqual(["1"]);
});

test("a query with over 1,000 hits a week is refused with the number, or flagged if it grew", async () => {
  const { user, publish, runAt, topic } = await track("asthma");
  await publish(...Array.from({ length: 1001 }, (_, n) => ({ pmid: n + 1 })));
  const refused = await user.post("/topics", { name: "Knee", query: "knee" });
  expect(refused.body).toMatchObject({
    code: "invalid_query",
    message: expect.stringContaining("1,001"),
  });
  await runAt("2031-03-13T12:00Z");
  expect(await topic()).toMatchObject({
    status: "error",
    fault: { kind: "query" },
    weekMatchCount: 0,
  });
});
