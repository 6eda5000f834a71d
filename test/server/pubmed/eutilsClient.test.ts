import { inspect } from "node:util";

import { PubmedQueryError, PubmedUnavailableError } from "@lamella/server/pubmed/errors";
import { createEutilsClient } from "@lamella/server/pubmed/eutilsClient";
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from "vitest";

import { startPubmedStandIn } from "../../../dev/pubmed/server";
import { createTestDatabase } from "../../support/database";
import { articleXml, historyXml } from "./xmlFixtures";

const KEY = "key-that-stays-private";
const MARCH = { from: "2026-03-01", to: "2026-03-31", fields: ["crdt", "mhda"] };
const articles = [
  ["99100001", "Meniscus repair in winter.", "2026-02-10"],
  ["99100002", "Meniscus roots in Malmö.", "2026-03-01"],
  ["99100003", "Meniscus grafts.", "2026-03-31"],
  ["99100005", "Hip fractures.", "2026-03-12"],
].map(([pmid, title, entrez]) => articleXml({ pmid, title, data: historyXml({ entrez }) }));

let database, pubmed;
beforeAll(async () => {
  database = await createTestDatabase();
});
afterAll(() => database.drop());
beforeEach(async () => {
  pubmed = await startPubmedStandIn({ articles });
  await database.pool.query("DELETE FROM outside_call_slots");
});
afterEach(() => pubmed.close());

const client = (settings) =>
  createEutilsClient({
    baseUrl: pubmed.baseUrl,
    apiKey: KEY,
    email: "operator@example.org",
    pool: database.pool,
    spacingMs: 0,
    retryDelayMs: 1,
    ...settings,
  });
const count = (settings, query = "meniscus") =>
  client(settings).search(query, { priority: "interactive", limit: 0 });
const fetchOne = (settings) => client(settings).fetchRecords(["99100002"], "interactive");

test("posts a search as a form, with its dates in the query", async () => {
  expect(await client().searchAll("meniscus OR elbow", MARCH)).toEqual(["99100003", "99100002"]);
  expect(pubmed.requests).toMatchObject([{ method: "POST" }]);
  expect(pubmed.requests[0].params).toEqual({
    db: "pubmed",
    tool: "lamella",
    email: "operator@example.org",
    api_key: KEY,
    retmode: "json",
    retmax: "9999",
    term: "(meniscus OR elbow) AND (2026/03/01:2026/03/31[crdt] OR 2026/03/01:2026/03/31[mhda])",
  });
});

test("counts without a key, and with an address that lacks its last slash", async () => {
  const result = await count({ apiKey: undefined, baseUrl: pubmed.baseUrl.slice(0, -1) });
  expect(result).toMatchObject({ count: 3, pmids: [] });
  expect(pubmed.requests[0].params).not.toHaveProperty("api_key");
});

test("fetches records and names those that PubMed lacks", async () => {
  expect(await client().fetchRecords(["99100009", "99100002"], "background")).toMatchObject({
    records: [{ title: "Meniscus roots in Malmö." }],
    missing: ["99100009"],
    unreadable: [],
  });
});

test("makes no call for no PMIDs", async () => {
  expect((await client().fetchRecords([], "background")).records).toEqual([]);
  expect(pubmed.requests).toEqual([]);
});

describe("a fault in the query", () => {
  test.each(["(hip", "hip) OR (knee", '"hip pain'])(
    "%s is refused before any call",
    async (query) => {
      await expect(count({}, query)).rejects.toThrow(PubmedQueryError);
      expect(pubmed.requests).toEqual([]);
    },
  );

  test("is not tried again, though PubMed words it as an outage", async () => {
    pubmed.fail("emptyTerm");
    await expect(count()).rejects.toThrow(PubmedQueryError);
    expect(pubmed.requests).toHaveLength(1);
  });
});

describe.each([
  ["a search", count],
  ["a fetch", fetchOne],
])("%s", (_, call) => {
  const PASSING_FAULTS = [
    "backendError",
    "invalidJson",
    "outage",
    "garbage",
    "truncated",
    "disconnect",
  ];

  test.each([...PASSING_FAULTS, "rateLimit"])("gets over one %s", async (mode) => {
    pubmed.fail(mode, { times: 1 });
    expect(await call()).toEqual(await call());
    expect(pubmed.requests).toHaveLength(3);
  });

  test.each([...PASSING_FAULTS, "invalidKey"])(
    "gives up on a lasting %s, quoting nothing",
    async (mode) => {
      pubmed.fail(mode);
      const error = await call().catch((thrown) => thrown);
      expect(error).toBeInstanceOf(PubmedUnavailableError);
      expect(inspect(error)).not.toMatch(new RegExp(`${KEY}|SOLR|html|esearchresult`));
      expect(pubmed.requests).toHaveLength(mode === "invalidKey" ? 1 : 3);
    },
  );

  test("gives up on a slow reply", async () => {
    pubmed.fail("slow");
    await expect(call({ timeoutMs: 30 })).rejects.toThrow("PubMed did not answer in time.");
  });
});
