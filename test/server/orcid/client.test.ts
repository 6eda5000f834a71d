import { inspect } from "node:util";

import { createOrcidClient } from "@lamella/server/orcid/createOrcidClient";
import { describe, expect, test } from "vitest";

import { startTestServer } from "../../support/testServer";

const JOSE = {
  orcid: "0000-0002-1825-0097",
  foreName: " José ",
  lastName: "García-O'Neil",
  institutions: ["Hospital del Mar"],
  email: "jose@hospital.test",
};

async function startClient({ hasCredentials = false, ...overrides } = {}) {
  const { orcid, services } = await startTestServer({ researchers: [JOSE] });
  const createClient = () =>
    createOrcidClient({
      baseUrl: orcid.baseUrl,
      tokenUrl: orcid.settings.ORCID_TOKEN_URL,
      ...(hasCredentials && {
        clientId: orcid.credentials.ORCID_CLIENT_ID,
        clientSecret: orcid.credentials.ORCID_CLIENT_SECRET,
      }),
      pool: services.pool,
      spacingMs: 0,
      retryDelayMs: 1,
      ...overrides,
    });
  const client = createClient();
  const fetchPerson = () => client.fetchPerson(JOSE.orcid, "interactive");
  return { orcid, client, createClient, fetchPerson };
}

test("a person has a trimmed name and no email address", async () => {
  const { fetchPerson } = await startClient();
  expect(await fetchPerson()).toEqual({
    orcid: JOSE.orcid,
    name: "José García-O'Neil",
    givenNames: "José",
    familyName: "García-O'Neil",
    aliases: [],
  });
});

describe("search", () => {
  test("finds a name or an iD as people type it", async () => {
    const { client } = await startClient();
    const texts = [
      "jose garcia",
      "García-O’Neil, J.",
      '"Jose\\ (garcia*',
      "Jose\u0301",
      `orcid.org/${JOSE.orcid}`,
    ];
    for (const text of texts) {
      expect(await client.searchResearchers(text, "interactive"), text).toEqual([
        { orcid: JOSE.orcid, name: "José García-O'Neil", institutions: ["Hospital del Mar"] },
      ]);
    }
  });

  test("returns [] when nothing matches", async () => {
    const { client } = await startClient();
    for (const text of ["jose OR nobody", "*:*", "\ud800", ""]) {
      expect(await client.searchResearchers(text, "interactive")).toEqual([]);
    }
  });
});

describe("failures", () => {
  test("a 503 is retried", async () => {
    const { orcid, fetchPerson } = await startClient();
    orcid.fail("outage", { times: 2 });
    expect((await fetchPerson()).orcid).toBe(JOSE.orcid);
  });

  test.each(["garbage", "wrongShape", "proxyNotFound", "slow"])("%s is an outage", async (mode) => {
    const { orcid, fetchPerson } = await startClient({ timeoutMs: 200 });
    orcid.fail(mode);
    await expect(fetchPerson()).rejects.toMatchObject({ fault: "unavailable" });
  });

  test("a spent quota stops the requests of every process", async () => {
    // The pause lasts at least `retryDelayMs`, so the test also passes just before UTC midnight.
    const { orcid, createClient, fetchPerson } = await startClient({ retryDelayMs: 600_000 });
    orcid.fail("quota", { times: 1 });
    await expect(fetchPerson()).rejects.toThrow(/quota/);
    await expect(createClient().fetchWorks(JOSE.orcid, "interactive")).rejects.toMatchObject({
      fault: "unavailable",
    });
    expect(orcid.requests).toHaveLength(1);
  });

  test("a redirect loop ends", async () => {
    const { orcid, fetchPerson } = await startClient();
    orcid.addResearchers([{ ...JOSE, mergedInto: JOSE.orcid }]);
    await expect(fetchPerson()).rejects.toMatchObject({ fault: "unavailable" });
  });
});

describe("credentials", () => {
  test("one token serves every request", async () => {
    const { orcid, fetchPerson } = await startClient({ hasCredentials: true });
    await fetchPerson();
    await fetchPerson();
    expect(orcid.tokens.size).toBe(1);
  });

  test("a revoked token is replaced", async () => {
    const { orcid, fetchPerson } = await startClient({ hasCredentials: true });
    await fetchPerson();
    orcid.tokens.clear();
    expect((await fetchPerson()).orcid).toBe(JOSE.orcid);
    expect(orcid.tokens.size).toBe(1);
  });

  test("a wrong secret fails with an error that omits it", async () => {
    const { fetchPerson } = await startClient({ hasCredentials: true, clientSecret: "s3cret" });
    const error = await fetchPerson().catch((thrown) => thrown);
    expect(error.message).toMatch(/HTTP 401/);
    expect(inspect(error)).not.toContain("s3cret");
  });
});
