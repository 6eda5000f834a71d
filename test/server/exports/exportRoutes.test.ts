import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { articleXml } from "../../support/articles";
import { buildCollectionChanges, buildSyncBody } from "../../support/edits";
import { startTestServer, TEST_NOW } from "../../support/testServer";
import { parseCsv, parseRis } from "./exportParsers";

const collectionId = randomUUID();

/** Papers 1 and 2 are in the collection, paper 3 is only saved, and paper 1 has a note. */
async function startWithLibrary() {
  const server = await startTestServer({ articles: [1, 2, 3].map((pmid) => articleXml({ pmid })) });
  await server.tasks.ingest();
  const user = await signInAsPremium(server);
  await user.post(
    "/sync",
    buildSyncBody([
      ...buildCollectionChanges({ id: collectionId, name: "Journal club", pmids: ["1", "2"] }),
      { kind: "saved", key: "3", value: { savedAt: TEST_NOW } },
      { kind: "note", key: "1", value: { text: "Present on Friday" } },
    ]),
  );
  return { server, user };
}

async function signInAsPremium(server) {
  const user = await server.signIn();
  await server.sql(
    "update users set plan = 'premium', plan_expires_at = '2031-03-14T00:00Z' where id = $1",
    [user.id],
  );
  return user;
}

test("a collection exports its papers with their notes", async () => {
  const { user } = await startWithLibrary();
  const { body } = await user.post("/exports", { format: "ris", collectionId });
  expect(body.fileName).toBe("Journal-club.ris");
  expect(parseRis(body.content)).toMatchObject([
    { "DOI": "10.5555/test.2", "container-title": "Test Journal" },
    { DOI: "10.5555/test.1", note: "Present on Friday" },
  ]);
});

test("without collectionId, all saved papers export, most recently saved first", async () => {
  const { user } = await startWithLibrary();
  const { body } = await user.post("/exports", { format: "csv" });
  expect(parseCsv(body.content).map((row) => row.PMID)).toEqual(["3", "2", "1"]);
});

test("export is refused with 402 after Premium lapses", async () => {
  const { server, user } = await startWithLibrary();
  server.clock.advance({ days: 2 });
  expect(await user.post("/exports", { format: "ris" })).toMatchObject({
    status: 402,
    body: { code: "plan_limit", limit: "exports" },
  });
});

test("another user's collection is not found", async () => {
  const { server } = await startWithLibrary();
  const otherUser = await signInAsPremium(server);
  expect((await otherUser.post("/exports", { format: "ris", collectionId })).status).toBe(404);
});

test("another user's note on the same paper is not exported", async () => {
  const { server } = await startWithLibrary();
  const otherUser = await signInAsPremium(server);
  await otherUser.post("/sync", buildSyncBody(buildCollectionChanges({ pmids: ["1"] })));
  const { body } = await otherUser.post("/exports", { format: "csv" });
  expect(parseCsv(body.content)).toMatchObject([{ PMID: "1", Note: "" }]);
});
