import { expect, test } from "vitest";

import { articleXml } from "../../support/articles";
import { buildHideBody } from "../../support/edits";
import { startTestServer } from "../../support/testServer";

async function startWithTopic(papers) {
  const server = await startTestServer({ articles: papers.map(articleXml) });
  const user = await server.signIn();
  const { body: topic } = await user.post("/topics", { name: "Stiffness", query: "stiffness" });
  await server.runJobs();
  return { user, path: `/topics/${topic.id}/matches` };
}

const getPmids = (reply) => reply.body.items.map((paper) => paper.pmid);

test("matches of all weeks are listed, newest week first", async () => {
  const { user, path } = await startWithTopic([{ pmid: 1 }, { pmid: 2, created: "2031-02-03" }]);
  expect(getPmids(await user.get(path))).toEqual(["1", "2"]);
});

test("a hidden paper is left out", async () => {
  const { user, path } = await startWithTopic([{ pmid: 1 }, { pmid: 2 }]);
  await user.post("/sync", buildHideBody(2));
  expect((await user.get(path)).body).toMatchObject({ total: 1, items: [{ pmid: "1" }] });
});

test("nextOffset leads to the remaining matches", async () => {
  const { user, path } = await startWithTopic(
    Array.from({ length: 21 }, (_, index) => ({ pmid: index + 1 })),
  );
  const { nextOffset } = (await user.get(path)).body;
  const lastPage = await user.get(`${path}?offset=${nextOffset}`);
  expect(lastPage.body).toMatchObject({ total: 21, nextOffset: null, items: [{ pmid: "1" }] });
});
