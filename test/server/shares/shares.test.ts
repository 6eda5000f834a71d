import { expect, test } from "vitest";

import { buildCollectionChanges } from "../../support/edits";
import { pushChanges, startSharedCollection } from "./sharedCollection";

const NOT_SHARED = { status: 404, body: { message: "This list is no longer shared." } };
const getPmids = (page) => page.items.map((paper) => paper.pmid);

test("a visitor pages through the whole list without signing in", async () => {
  const { server, listPath, pmids } = await startSharedCollection({ paperCount: 35 });
  const { body: firstPage } = await server.stranger.get(listPath);
  const { body: lastPage } = await server.stranger.get(
    `${listPath}?offset=${firstPage.nextOffset}`,
  );
  expect(firstPage).toMatchObject({ name: "Journal club", mode: "read", total: 35 });
  expect(lastPage.nextOffset).toBeNull();
  expect([...getPmids(firstPage), ...getPmids(lastPage)]).toEqual(pmids.toReversed());
});

test("the list exposes no note and nothing about the owner", async () => {
  const { server, owner, listPath } = await startSharedCollection();
  const { body } = await server.stranger.get(listPath);
  expect(Object.keys(body)).toEqual(["name", "mode", "items", "total", "nextOffset"]);
  for (const secret of ["Private remark", owner.email, owner.id]) {
    expect(JSON.stringify(body)).not.toContain(secret);
  }
});

test("the list is not cacheable, and its token is not logged", async () => {
  const { server, share, listPath } = await startSharedCollection();
  expect((await server.stranger.get(listPath)).headers["cache-control"]).toBe("no-store");
  expect(server.logLines.join()).not.toContain(share.token);
});

test("the list omits papers that the owner has since removed", async () => {
  const { server, owner, collectionId, listPath } = await startSharedCollection();
  await pushChanges(owner, [
    { kind: "saved", key: "1", value: null },
    { kind: "membership", key: `${collectionId}:2`, value: null },
  ]);
  expect(getPmids((await server.stranger.get(listPath)).body)).toEqual(["3"]);
});

test("sharing a shared collection returns the same share", async () => {
  const { owner, collectionId, share } = await startSharedCollection();
  expect((await owner.post("/shares", { collectionId })).body).toEqual(share);
});

test("changing the mode keeps the token", async () => {
  const { owner, share } = await startSharedCollection();
  await owner.patch(`/shares/${share.id}`, { mode: "copy" });
  expect((await owner.get("/shares")).body.items).toEqual([{ ...share, mode: "copy" }]);
});

test("a revoked token stays invalid after the collection is shared again", async () => {
  const { server, owner, collectionId, share, listPath } = await startSharedCollection();
  await owner.delete(`/shares/${share.id}`);
  expect((await owner.post("/shares", { collectionId })).status).toBe(201);
  expect(await server.stranger.get(listPath)).toMatchObject(NOT_SHARED);
});

test("deleting a collection ends its share, even if the collection is restored", async () => {
  const { server, owner, collectionId, listPath } = await startSharedCollection();
  await pushChanges(owner, [{ kind: "collection", key: collectionId, value: null }]);
  await pushChanges(owner, buildCollectionChanges({ id: collectionId }));
  expect(await server.stranger.get(listPath)).toMatchObject(NOT_SHARED);
});

test("a truncated or malformed token reads as not shared", async () => {
  const { server, listPath } = await startSharedCollection();
  for (const path of [listPath.slice(0, -1), `${listPath}%00`]) {
    expect(await server.stranger.get(path)).toMatchObject(NOT_SHARED);
  }
});

test("another user cannot list, create, change or revoke the owner's share", async () => {
  const { server, owner, collectionId, share } = await startSharedCollection();
  const otherUser = await server.signIn();
  expect((await otherUser.get("/shares")).body.items).toEqual([]);
  expect((await otherUser.post("/shares", { collectionId })).status).toBe(404);
  expect((await otherUser.patch(`/shares/${share.id}`, { mode: "copy" })).status).toBe(404);
  await otherUser.delete(`/shares/${share.id}`);
  expect((await owner.get("/shares")).body.items).toEqual([share]);
});
