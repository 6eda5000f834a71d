import { expect, test } from "vitest";

import {
  addPasskey,
  createSoftwareAuthenticator,
  PUBLIC_URL,
  requestPasskeyOptions,
  signInWithPasskey,
} from "../../support/softwareAuthenticator";
import { startTestServer } from "../../support/testServer";

async function startWithPasskey(env = {}) {
  const server = await startTestServer({ env: { PUBLIC_URL, ...env } });
  const user = await server.signIn();
  const authenticator = createSoftwareAuthenticator();
  const { body: passkey } = await addPasskey(user, authenticator);
  return { server, user, authenticator, passkey };
}

async function signInWithCode(server, email) {
  await server.stranger.post("/auth/start", { email });
  return server.stranger.post("/auth/verify", { email, code: server.codeFor(email) });
}

test("a passkey signs in its owner", async () => {
  const { server, user, authenticator } = await startWithPasskey();
  const { body } = await signInWithPasskey(server, authenticator);
  expect((await server.clientFor(body.token).get("/me")).body.id).toBe(user.id);
});

test("a synced passkey, whose sign count stays 0, works repeatedly", async () => {
  const { server, user, authenticator } = await startWithPasskey();
  await signInWithPasskey(server, authenticator);
  server.clock.advance({ days: 1 });
  expect((await signInWithPasskey(server, authenticator)).status).toBe(200);
  expect((await user.get("/passkeys")).body.items[0].lastUsedAt).toBe(
    server.clock.now().toISOString(),
  );
});

test("a nonzero sign count must increase", async () => {
  const { server, authenticator } = await startWithPasskey();
  expect((await signInWithPasskey(server, authenticator, { signCount: 7 })).status).toBe(200);
  expect((await signInWithPasskey(server, authenticator, { signCount: 7 })).status).toBe(400);
});

test("a sign-in by code offers a passkey only to a user who has none", async () => {
  const { server, user } = await startWithPasskey();
  expect((await signInWithCode(server, "new@hospital.test")).body.shouldOfferPasskey).toBe(true);
  expect((await signInWithCode(server, user.email)).body).toMatchObject({
    user: { id: user.id },
    shouldOfferPasskey: false,
  });
});

test.each(["code", "passkey"])("starting a %s sign-in reveals no account", async (method) => {
  const { server, user } = await startWithPasskey();
  async function startSignIn(email) {
    const { status, body } = await server.stranger.post("/auth/start", { method, email });
    expect(status).toBe(200);
    delete body.passkeyOptions?.challenge;
    return body;
  }
  expect(await startSignIn(user.email)).toEqual(await startSignIn("unknown@hospital.test"));
});

test("an invalid signature and an unknown credential get the same refusal", async () => {
  const { server, authenticator } = await startWithPasskey();
  const invalid = await signInWithPasskey(
    server,
    createSoftwareAuthenticator(authenticator.credentialId),
  );
  const unknown = await signInWithPasskey(server, createSoftwareAuthenticator());
  expect(invalid.body.code).toBe("invalid_passkey");
  expect(unknown.body).toEqual(invalid.body);
});

test("a removed passkey no longer signs in", async () => {
  const { server, user, authenticator, passkey } = await startWithPasskey();
  await user.delete(`/passkeys/${passkey.id}`);
  expect((await signInWithPasskey(server, authenticator)).body.code).toBe("invalid_passkey");
});

test("a challenge works once, even for concurrent requests", async () => {
  const { server, authenticator } = await startWithPasskey();
  const assertion = authenticator.createAssertion(await requestPasskeyOptions(server));
  const responses = await Promise.all(
    [1, 2, 3].map(() => server.stranger.post("/auth/verify", assertion)),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
});

test("a challenge expires after 5 minutes", async () => {
  const { server, authenticator } = await startWithPasskey();
  const assertion = authenticator.createAssertion(await requestPasskeyOptions(server));
  server.clock.advance({ minutes: 5 });
  expect((await server.stranger.post("/auth/verify", assertion)).body.message).toContain("expired");
});

test("the sweep deletes only expired challenges", async () => {
  const { server } = await startWithPasskey();
  await requestPasskeyOptions(server);
  server.clock.advance({ minutes: 5 });
  const { challenge } = await requestPasskeyOptions(server);
  await server.tasks.sweep({});
  expect(await server.sql("select challenge from passkey_challenges")).toEqual([{ challenge }]);
});

test.each([
  ["another origin", { origin: "https://other.test" }],
  ["another relying party ID", { rpId: "other.test" }],
  ["another signed challenge", { challenge: "AAAA" }],
  ["no user verification", { isUserVerified: false }],
])("an assertion with %s is rejected", async (_, overrides) => {
  const { server, authenticator } = await startWithPasskey();
  expect((await signInWithPasskey(server, authenticator, overrides)).body.code).toBe(
    "invalid_passkey",
  );
});

test("request headers do not change the relying party", async () => {
  const { server } = await startWithPasskey();
  const headers = { host: "other.test", origin: "https://other.test" };
  const { body } = await server.stranger.post("/auth/start", { method: "passkey" }, { headers });
  expect(body.passkeyOptions.rpId).toBe("lamella.test");
});

test("only an Android app signed with a configured certificate is accepted", async () => {
  const { server, authenticator } = await startWithPasskey({
    ANDROID_CERT_FINGERPRINTS: Array(32).fill("FF").join(":"),
  });
  const signInFromApp = (keyHash) =>
    signInWithPasskey(server, authenticator, { origin: `android:apk-key-hash:${keyHash}` });
  expect((await signInFromApp(`${"_".repeat(42)}8`)).status).toBe(200);
  expect((await signInFromApp("A".repeat(43))).status).toBe(400);
});

test("without PUBLIC_URL, a code signs in and no passkey is offered", async () => {
  const { body } = await signInWithCode(await startTestServer(), "ada@hospital.test");
  expect(body).toMatchObject({ token: expect.any(String), shouldOfferPasskey: false });
});

test("without PUBLIC_URL, a passkey sign-in is refused with the reason", async () => {
  const { stranger } = await startTestServer();
  const { body } = await stranger.post("/auth/start", { method: "passkey" });
  expect(body.message).toBe("Passkeys aren't set up on this server. Sign in with a code.");
});
