import { RESEARCHER_LOOKUPS } from "@lamella/server/network/orcidAllowance";
import { parseResearcherQuery } from "@lamella/server/network/parseResearcherQuery";
import { fetchPapers } from "@lamella/server/papers/fetchPapers";
import { expect, test } from "vitest";

import { JOSE, JOSE_WITHOUT_ID, listPmids, MINA, startNetworkServer } from "./networkServer";

const searchResearchers = (user, text) => user.get(`/researchers?q=${encodeURIComponent(text)}`);

test.each([
  ["Dr. Marcus T. Delacroix Jr", "Marcus Delacroix"],
  ["García, José", "García José"],
  ["王 伟", "王 伟"],
  ["O", "O"],
  ["https://orcid.org/0000-0002-1642-628x", "0000-0002-1642-628X"],
])("parses the query %j as %j", (text, expected) => {
  expect(parseResearcherQuery(text)).toBe(expected);
});

test("an iD with a bad checksum is refused with the cause", () => {
  expect(() => parseResearcherQuery("0000-0002-1825-0098")).toThrow("mistyped digit");
});

test.each(["jose garcia", JOSE.orcid])(
  "searching %j returns the researcher with institutions",
  async (text) => {
    const { user } = await startNetworkServer();
    expect((await searchResearchers(user, text)).body.items).toEqual([
      { orcid: JOSE.orcid, name: "José García-Ruiz", institutions: ["Hospital del Norte"] },
    ]);
  },
);

test("query syntax in a name is treated as text", async () => {
  const { user } = await startNetworkServer();
  for (const text of ['"', "\\", "...", "(zz OR *:*"]) {
    expect((await searchResearchers(user, text)).body).toEqual({ items: [] });
  }
});

test("a search during an ORCID outage reports the outage", async () => {
  const { user, orcid } = await startNetworkServer();
  orcid.fail();
  expect((await searchResearchers(user, "park")).body.code).toBe("orcid_unavailable");
});

test("searches and requested syncs share a rate limit for each user", async () => {
  const { user, sql, signIn } = await startNetworkServer();
  const otherUser = await signIn();
  await searchResearchers(user, "park");
  await sql("update rate_counters set used = $1", [RESEARCHER_LOOKUPS.allowed]);
  expect((await searchResearchers(user, "park")).status).toBe(429);
  expect((await user.put(`/researchers/${MINA.orcid}/sync`)).status).toBe(429);
  expect((await searchResearchers(otherUser, "park")).status).toBe(200);
});

test("papers under a name ignore case, accents and hyphens", async () => {
  const { user, services } = await startNetworkServer({
    papers: [
      { pmid: 1, authors: [JOSE_WITHOUT_ID] },
      { pmid: 2, authors: [{ foreName: "José", lastName: "García" }] },
    ],
  });
  await fetchPapers(services, ["1", "2"], "background");
  expect(await listPmids(user, "/authors/papers?name=JOSE+garcia+ruiz")).toEqual([1]);
});

test.each([
  ["Marcus T. Delacroix", [4, 2, 1]],
  ["Marcus J R Delacroix", [4, 3, 1]],
  ["Marcus Delacroix", [4, 3, 2, 1]],
])("papers under %s exclude only conflicting middle initials", async (name, expectedPmids) => {
  const buildAuthors = (...foreNames) =>
    foreNames.map((foreName) => ({ foreName, lastName: "Delacroix" }));
  const { user, services } = await startNetworkServer({
    papers: [
      { pmid: 1, authors: buildAuthors("Marcus") },
      { pmid: 2, authors: buildAuthors("Marcus T") },
      { pmid: 3, authors: buildAuthors("Marcus J R") },
      { pmid: 4, authors: buildAuthors("Marcus", "Marcus T") },
    ],
  });
  await fetchPapers(services, ["1", "2", "3", "4"], "background");
  expect(await listPmids(user, `/authors/papers?name=${encodeURIComponent(name)}`)).toEqual(
    expectedPmids,
  );
});

test("papers under a name are paginated, newest first", async () => {
  const pmids = Array.from({ length: 22 }, (_, index) => String(index + 1));
  const { user, services } = await startNetworkServer({
    papers: pmids.map((pmid) => ({ pmid, authors: [MINA] })),
  });
  await fetchPapers(services, pmids, "background");
  const { nextOffset } = (await user.get("/authors/papers?name=Mina+Park")).body;
  expect(
    (await user.get(`/authors/papers?name=Mina+Park&offset=${nextOffset}`)).body,
  ).toMatchObject({
    items: [{ pmid: "2" }, { pmid: "1" }],
    nextOffset: null,
  });
});
