import { MAX_FOLLOWS } from "@lamella/contract";
import { expect, test } from "vitest";

import { followResearcher, JOSE, listPmids, MINA, OMAR, startNetworkServer } from "./networkServer";

test("following twice lists the researcher once, with institutions", async () => {
  const { followAndSync, listFollows } = await startNetworkServer();
  await followAndSync();
  await followAndSync({ ...JOSE, orcid: JOSE.orcid.toLowerCase() });
  expect(await listFollows()).toEqual([
    {
      orcid: JOSE.orcid,
      name: "José García-Ruiz",
      institutions: ["Hospital del Norte"],
      syncStatus: "synced",
    },
  ]);
});

test("unfollowing removes the papers from that user's feed only", async () => {
  const { user, signIn, followAndSync } = await startNetworkServer({
    papers: [{ pmid: 1, authors: [JOSE] }],
  });
  const otherUser = await signIn();
  await followAndSync();
  await followResearcher(otherUser, JOSE);
  await user.delete(`/follows/${JOSE.orcid}`);
  expect(await listPmids(user, "/feed")).toEqual([]);
  expect(await listPmids(otherUser, "/feed")).toEqual([1]);
});

test("a follow past MAX_FOLLOWS is refused", async () => {
  const { user, sql } = await startNetworkServer();
  await sql(
    `insert into follows (user_id, researcher_orcid, researcher_name)
     select $1, n, n from generate_series(1, $2) n`,
    [user.id, MAX_FOLLOWS - 1],
  );
  expect((await followResearcher(user, JOSE)).status).toBe(200);
  expect((await followResearcher(user, MINA)).body.message).toContain(`up to ${MAX_FOLLOWS}`);
});

test("new work lists a shared paper once, with each followed author", async () => {
  const { user, followAndSync } = await startNetworkServer({
    papers: [{ pmid: 1, authors: [MINA, JOSE, OMAR] }],
  });
  await followAndSync(JOSE);
  await followAndSync(MINA);
  expect((await user.get("/network/papers")).body.items).toMatchObject([
    { pmid: "1", followedNames: ["José García-Ruiz", "Mina Park"] },
  ]);
});

test("new work omits old, retracted and hidden papers", async () => {
  const papers = [
    { pmid: 1 },
    { pmid: 2, created: "2030-06-01" },
    { pmid: 3, types: ["Retracted Publication"] },
    { pmid: 4 },
  ];
  const { user, sql, followAndSync } = await startNetworkServer({
    papers: papers.map((paper) => ({ ...paper, authors: [JOSE] })),
  });
  await followAndSync();
  await sql("insert into hidden_papers (user_id, pmid) values ($1, 4)", [user.id]);
  expect(await listPmids(user, "/network/papers")).toEqual([1]);
});

async function startCoauthorServer() {
  const server = await startNetworkServer({
    papers: [
      { pmid: 1, authors: [JOSE, MINA, { foreName: "Ada", lastName: "Tester" }] },
      { pmid: 2, authors: [OMAR, MINA] },
    ],
    works: [
      { title: "First", pmid: 1 },
      { title: "Second", pmid: 2 },
    ],
  });
  await server.user.patch("/me", { orcidId: JOSE.orcid });
  await server.runJobs();
  return server;
}

test("co-authors with an iD are suggested, most shared papers first", async () => {
  const { user } = await startCoauthorServer();
  expect((await user.get("/network/coauthors")).body.items).toMatchObject([
    { orcid: MINA.orcid, name: "Mina Park", sharedPaperCount: 2 },
    { orcid: OMAR.orcid, name: "Omar Said", sharedPaperCount: 1 },
  ]);
});

test("a followed co-author is not suggested", async () => {
  const { user, followAndSync } = await startCoauthorServer();
  await followAndSync(MINA);
  expect((await user.get("/network/coauthors")).body.items).toMatchObject([{ orcid: OMAR.orcid }]);
});
