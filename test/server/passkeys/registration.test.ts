import { MAX_PASSKEYS } from "@lamella/contract";
import { expect, test } from "vitest";

import {
  addPasskey,
  createSoftwareAuthenticator,
  PUBLIC_URL,
  signInWithPasskey,
} from "../../support/softwareAuthenticator";
import { startTestServer } from "../../support/testServer";

async function startWithUser() {
  const server = await startTestServer({ env: { PUBLIC_URL } });
  return { server, user: await server.signIn(), authenticator: createSoftwareAuthenticator() };
}

test("a registered passkey is listed under its provider's name", async () => {
  const { server, user } = await startWithUser();
  expect((await addPasskey(user)).status).toBe(201);
  expect((await user.get("/passkeys")).body).toEqual({
    isEnabled: true,
    items: [
      {
        id: expect.any(String),
        providerName: "Google Password Manager",
        createdAt: server.clock.now().toISOString(),
        lastUsedAt: null,
      },
    ],
  });
});

test("creation options exclude the user's existing credentials", async () => {
  const { user, authenticator } = await startWithUser();
  await addPasskey(user, authenticator);
  expect((await user.post("/passkeys/options")).body.excludeCredentials).toEqual([
    { type: "public-key", id: authenticator.credentialId.toString("base64url") },
  ]);
});

test.each([
  ["another origin", { origin: "https://other.test" }],
  ["another relying party ID", { rpId: "other.test" }],
  ["no user verification", { isUserVerified: false }],
])("a registration with %s is rejected", async (_, overrides) => {
  const { user, authenticator } = await startWithUser();
  expect((await addPasskey(user, authenticator, overrides)).body.code).toBe("invalid_passkey");
  expect((await user.get("/passkeys")).body.items).toEqual([]);
});

test("a malformed attestation object is rejected", async () => {
  const { user, authenticator } = await startWithUser();
  const registration = authenticator.createRegistration(
    (await user.post("/passkeys/options")).body,
  );
  registration.credential.response.attestationObject = "AAAA";
  expect((await user.post("/passkeys", registration)).body.code).toBe("invalid_passkey");
});

test("a registration challenge is bound to its user", async () => {
  const { server, user, authenticator } = await startWithUser();
  const otherUser = await server.signIn();
  const registration = authenticator.createRegistration(
    (await user.post("/passkeys/options")).body,
  );
  expect((await otherUser.post("/passkeys", registration)).body.code).toBe("invalid_passkey");
  expect((await user.post("/passkeys", registration)).status).toBe(201);
});

test("a duplicate credential ID does not replace the stored credential", async () => {
  const { server, user, authenticator } = await startWithUser();
  await addPasskey(user, authenticator);
  const duplicate = createSoftwareAuthenticator(authenticator.credentialId);
  expect((await addPasskey(await server.signIn(), duplicate)).body.code).toBe("invalid_passkey");
  expect((await signInWithPasskey(server, authenticator)).body.user.id).toBe(user.id);
});

test("another user can neither list nor remove a passkey", async () => {
  const { server, user } = await startWithUser();
  const otherUser = await server.signIn();
  const { body: passkey } = await addPasskey(user);
  await otherUser.delete(`/passkeys/${passkey.id}`);
  expect((await otherUser.get("/passkeys")).body.items).toEqual([]);
  expect((await user.get("/passkeys")).body.items).toEqual([passkey]);
});

test("an account at the limit is refused before the device prompts", async () => {
  const { user } = await startWithUser();
  for (let index = 0; index < MAX_PASSKEYS; index++) await addPasskey(user);
  expect((await user.post("/passkeys/options")).body.message).toContain("Remove one first");
});

test("without PUBLIC_URL, the list reports passkeys as disabled", async () => {
  const user = await (await startTestServer()).signIn();
  expect((await user.get("/passkeys")).body).toEqual({ isEnabled: false, items: [] });
});
