import { hash } from "node:crypto";

import { expect, test } from "vitest";

import { pmidsOf } from "../../support/articles";
import { signInWithPasskey } from "../../support/softwareAuthenticator";
import { createPopulatedAccount, startDeletionServer } from "./populatedAccount";

async function startWithAccount() {
  const server = await startDeletionServer();
  return { server, ...(await createPopulatedAccount(server)) };
}

test("shares are revoked at once", async () => {
  const { server, user, share } = await startWithAccount();
  expect((await server.stranger.get(`/shared/${share.token}`)).status).toBe(200);
  await user.delete("/me");
  expect((await server.stranger.get(`/shared/${share.token}`)).status).toBe(404);
});

test("the tokens of every device are revoked at once", async () => {
  const { server, user } = await startWithAccount();
  const secondDevice = await server.signIn({ email: user.email });
  expect((await user.delete("/me")).status).toBe(204);
  expect((await user.get("/me")).status).toBe(401);
  expect((await secondDevice.get("/me")).status).toBe(401);
});

test("an old passkey does not open a new account with the same email", async () => {
  const { server, user, authenticator } = await startWithAccount();
  await user.delete("/me");
  await server.signIn({ email: user.email });
  expect((await signInWithPasskey(server, authenticator)).body.code).toBe("invalid_passkey");
});

test("only the rate counters of the client's IP address remain", async () => {
  const { server, user } = await startWithAccount();
  await user.delete("/me");
  expect(
    await server.sql("select distinct split_part(key, ':', 1) as subject from rate_counters"),
  ).toEqual([{ subject: hash("sha256", "127.0.0.1", "base64url") }]);
});

test("the queued job of a search that only the user tracked is removed", async () => {
  const server = await startDeletionServer();
  const user = await server.signIn();
  await user.post("/topics", { name: "Stiffness", query: "stiffness" });
  expect(await server.sql("select key from graphile_worker.jobs")).toHaveLength(1);
  await user.delete("/me");
  expect(await server.sql("select key from graphile_worker.jobs")).toEqual([]);
});

test("a search that another user tracks keeps its matches", async () => {
  const { server, user } = await startWithAccount();
  const otherUser = await server.signIn({ subspecialties: ["spine"] });
  await otherUser.post("/topics", { name: "Stiffness", query: "stiffness" });
  expect((await user.delete("/me")).status).toBe(204);
  expect(pmidsOf(await otherUser.get("/feed"))).toEqual([1]);
});

test("a subscription that is still active can be restored to a new account", async () => {
  const { server, user, receipt } = await startWithAccount();
  await user.delete("/me");
  const newUser = await server.signIn();
  expect((await newUser.post("/billing/verify", receipt)).body.plan).toBe("premium");
});
