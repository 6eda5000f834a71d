import { topicSchema } from "@lamella/contract";
import { expect, test } from "vitest";

import { articleXml, pmidsOf } from "../../support/articles";
import { startTestServer } from "../../support/testServer";

const ASTHMA = { name: "Asthma", query: "asthma[tiab]" };
const ECZEMA = { name: "Eczema", query: "eczema[tiab]" };

async function start() {
  const articles = [
    articleXml({ pmid: 1, title: "Asthma in winter" }),
    articleXml({ pmid: 2, title: "Eczema in summer" }),
  ];
  const server = await startTestServer({ articles });
  const user = await server.signIn({ subspecialties: ["knee"] });
  const passTime = async (span) => {
    server.clock.advance(span);
    await server.tasks.queueDueSearches();
    await server.runJobs();
  };
  return { ...server, user, passTime, listed: async () => (await user.get("/topics")).body.items };
}

test("a saved topic runs at once, and its matches carry its name", async () => {
  const { user, runJobs, listed } = await start();
  const created = await user.post("/topics", ASTHMA);
  expect(topicSchema.parse(created.body)).toMatchObject({ searching: true, lastRunAt: null });
  await runJobs();
  expect(await listed()).toMatchObject([{ searching: false, status: "active", weekMatchCount: 1 }]);
  expect((await user.get("/feed")).body.items).toMatchObject([
    { score: 0.4, reasons: [{ type: "topic", refId: created.body.id, label: "Asthma" }] },
  ]);
});

test("a new topic can't reuse a name, in any letter case", async () => {
  const { user } = await start();
  await user.post("/topics", ASTHMA);
  const response = await user.post("/topics", { ...ECZEMA, name: "ASTHMA" });
  expect(response.body).toMatchObject({ code: "invalid_input", field: "name" });
});

test("a topic can't be renamed to another topic's name", async () => {
  const { user } = await start();
  await user.post("/topics", ASTHMA);
  const { id } = (await user.post("/topics", ECZEMA)).body;
  const response = await user.patch(`/topics/${id}`, { name: ASTHMA.name });
  expect(response.body).toMatchObject({ code: "invalid_input", field: "name" });
});

test("a topic's own name can change its letter case", async () => {
  const { user } = await start();
  const { id } = (await user.post("/topics", ASTHMA)).body;
  expect((await user.patch(`/topics/${id}`, { name: "ASTHMA" })).body.name).toBe("ASTHMA");
});

test("it runs again every 6 hours", async () => {
  const { user, runJobs, pubmed, passTime } = await start();
  await user.post("/topics", ASTHMA);
  await runJobs();
  await pubmed.addArticles([articleXml({ pmid: 3, title: "Asthma in spring" })]);
  await passTime({ hours: 5 });
  expect(pmidsOf(await user.get("/feed"))).toEqual([1]);
  await passTime({ hours: 1 });
  expect(pmidsOf(await user.get("/feed"))).toEqual([3, 1]);
});

test.each([
  ["emptyTerm", "query"],
  ["outage", "outage"],
])("a query that meets %s is flagged, blocks no other, and recovers", async (mode, kind) => {
  const { user, runJobs, pubmed, passTime, listed } = await start();
  await user.post("/topics", ASTHMA);
  await user.post("/topics", ECZEMA);
  pubmed.fail(mode, { matching: "asthma" });
  await runJobs();
  expect(await listed()).toMatchObject([
    { status: "error", fault: { kind }, searching: false },
    { status: "active", weekMatchCount: 1 },
  ]);
  pubmed.recover();
  await passTime({ hours: 6 });
  expect((await listed())[0]).toMatchObject({ status: "active", fault: null, weekMatchCount: 1 });
});

test("editing and deleting change this user's feed and nobody else's", async () => {
  const { user, signIn, runJobs, tasks } = await start();
  const colleague = await signIn();
  const { id } = (await user.post("/topics", ASTHMA)).body;
  await colleague.post("/topics", ASTHMA);
  await user.patch(`/topics/${id}`, { query: ECZEMA.query });
  await runJobs();
  expect(pmidsOf(await user.get("/feed"))).toEqual([2]);
  expect((await colleague.patch(`/topics/${id}`, { name: "Mine" })).status).toBe(404);
  expect((await colleague.delete(`/topics/${id}`)).status).toBe(404);
  await user.delete(`/topics/${id}`);
  await tasks.sweep();
  expect(pmidsOf(await user.get("/feed"))).toEqual([]);
  expect(pmidsOf(await colleague.get("/feed"))).toEqual([1]);
});

test("the plan's limit holds under simultaneous requests, and again after Premium lapses", async () => {
  const { user, sql, clock, listed } = await start();
  let made = 0;
  const addAtOnce = async (length) => {
    const adding = Array.from({ length }, () =>
      user.post("/topics", { name: `Topic ${made}`, query: `asthma OR w${made++}` }),
    );
    return (await Promise.all(adding)).map((reply) => reply.status).sort();
  };
  expect(await addAtOnce(6)).toEqual([201, 201, 201, 402, 402, 402]);
  await sql("update users set plan = 'premium', plan_expires_at = '2031-03-13T00:00Z'");
  expect(await addAtOnce(1)).toEqual([201]);
  clock.advance({ days: 1 });
  expect(await addAtOnce(1)).toEqual([402]);
  expect(await listed()).toHaveLength(4);
});

test("a test counts hits, with curly quotes straightened, and tells an outage from no hits", async () => {
  const { user, pubmed } = await start();
  const testQuery = (query) => user.post("/topics/test", { query });
  expect((await testQuery(" “asthma in winter”\nOR eczema ")).body.count).toBe(2);
  expect((await testQuery("   ")).body).toMatchObject({ code: "invalid_input", field: "query" });
  pubmed.fail("backendError");
  expect((await testQuery("asthma")).body.code).toBe("pubmed_unavailable");
});
