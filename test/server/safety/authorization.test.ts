import { getSuccessStatus, routes } from "@lamella/contract";
import { expect, test } from "vitest";

import { pmidsOf } from "../../support/articles";
import { startTestServer } from "../../support/testServer";
import {
  createAccount,
  listOwnedIds,
  sendRequest,
  serializeRequest,
  startSafetyServer,
} from "./safetyServer";
import { VALID_REQUESTS } from "./validRequests";

const PUBLIC_ROUTES = ["readHealth", "startSignIn", "verifySignIn", "readSharedList"];

/** The routes that answer another user's id with a status other than 404. */
const FOREIGN_ID_STATUSES = {
  verifyPurchase: 409,
  // Idempotent deletions, which match no row.
  revokeShare: 204,
  deletePasskey: 204,
  // A key is scoped to its account, so the edit creates a record of the sender's own.
  syncRecords: 200,
  // The id filters the sender's own feed, and matches nothing.
  readFeed: 200,
};

async function readUserRows(server, { user, threadId }) {
  const tables = await server.sql(
    "select table_name as name from information_schema.columns where column_name = 'user_id'",
  );
  // Presenting a receipt refreshes it from its store, which reschedules the next check.
  const readRows = (table, column, id) =>
    server.sql(
      `select to_jsonb(t) - 'next_check_at' from ${table} t where ${column} = $1 order by 1`,
      [id],
    );
  return Promise.all([
    readRows("users", "id", user.id),
    readRows("assistant_messages", "thread_id", threadId),
    ...tables.map(({ name }) => readRows(name, "user_id", user.id)),
  ]);
}

test("only the public routes answer without a valid token", async () => {
  const server = await startTestServer();
  const signedOutUser = await server.signIn();
  await signedOutUser.post("/auth/sign-out");

  for (const token of [undefined, "unknown-token", signedOutUser.token]) {
    const openRoutes = [];
    for (const [name, { method, path }] of Object.entries(routes)) {
      const reply = await sendRequest(server, { method, url: path }, token);
      if (reply.statusCode !== 401) openRoutes.push(name);
    }
    expect(openRoutes).toEqual(PUBLIC_ROUTES);
  }
});

test("the owner's requests succeed, with exactly the fields that the contract declares", async () => {
  const server = await startSafetyServer();
  const owner = await createAccount(server);
  let { token } = owner.user;

  for (const { name, route, buildInput } of VALID_REQUESTS) {
    const request = serializeRequest(route, await buildInput(owner, server));
    const reply = await sendRequest(server, request, token);
    expect.soft(reply.statusCode, name).toBe(getSuccessStatus(route));
    if (route.response)
      expect.soft(reply.json(), name).toEqual(route.response.safeParse(reply.json()).data);
    if (route === routes.signOut) ({ token } = await server.signIn({ email: owner.user.email }));
  }
});

test("the same requests from a second user neither read nor change the owner's data", async () => {
  const server = await startSafetyServer();
  const owner = await createAccount(server);
  const { user: secondUser } = await createAccount(server);
  let { token } = secondUser;
  const ownedIds = listOwnedIds(owner);
  const privateValues = [...ownedIds, owner.user.email, owner.note, owner.share.token];
  const rowsBefore = await readUserRows(server, owner);

  for (const { name, route, buildInput } of VALID_REQUESTS) {
    if (route.isPublic) continue;
    const input = await buildInput({ ...owner, user: secondUser }, server);
    const sentIds = ownedIds.filter((id) => JSON.stringify(input).includes(id));
    const reply = await sendRequest(server, serializeRequest(route, input), token);

    expect.soft(reply.statusCode, name).not.toBe(401);
    if (sentIds.length > 0)
      expect.soft(reply.statusCode, name).toBe(FOREIGN_ID_STATUSES[name] ?? 404);
    const leakedValues = privateValues.filter(
      (value) => reply.body.includes(value) && !sentIds.includes(value),
    );
    expect.soft(leakedValues, name).toEqual([]);
    if (route === routes.signOut) ({ token } = await server.signIn({ email: secondUser.email }));
  }
  expect(await readUserRows(server, owner)).toEqual(rowsBefore);
});

test("another user's topic id lists none of its papers", async () => {
  const server = await startSafetyServer();
  const { user, topicId } = await createAccount(server);
  const secondUser = await server.signIn({ subspecialties: ["hip"] });
  expect(pmidsOf(await user.get(`/feed?topic=${topicId}`))).toEqual([3, 2]);
  expect(pmidsOf(await secondUser.get(`/feed?topic=${topicId}`))).toEqual([]);
});

test("another user's question id does not replay their answer", async () => {
  const server = await startSafetyServer();
  const { user, threadId } = await createAccount(server);
  const { body: thread } = await user.get(`/assistant/threads/${threadId}`);
  const [question, answer] = thread.messages;
  const secondUser = await server.signIn();
  const { body: secondThread } = await secondUser.post("/assistant/threads", {});

  const reply = await secondUser.post(`/assistant/threads/${secondThread.id}/messages`, question);

  expect(reply.status).toBeLessThan(500);
  expect(JSON.stringify(reply.body)).not.toContain(answer.id);
  expect((await user.get(`/assistant/threads/${threadId}`)).body).toEqual(thread);
});
