import { existsSync, readFileSync } from "node:fs";

import { CallFailure } from "@lamella/server/outside/callFailure";
import { PubmedQueryError } from "@lamella/server/pubmed/errors";
import { readFetchReply } from "@lamella/server/pubmed/fetchReply";
import { readSearchReply } from "@lamella/server/pubmed/searchReply";
import { describe, expect, test } from "vitest";

import { articleXml, setXml } from "./xmlFixtures";

const FOLDER = "../shared/services/replies/pubmed";

describe("a search reply", () => {
  test.each([{}, { count: "" }, { count: "0", ERROR: "Down" }, { count: "3", idlist: ["1"] }])(
    "%j is a failure, not a short result",
    (esearchresult) => {
      expect(() => readSearchReply(JSON.stringify({ esearchresult }), 20)).toThrow(CallFailure);
    },
  );

  test("names the words that matched nothing or were left out", () => {
    const esearchresult = {
      count: "0",
      errorlist: { phrasesnotfound: ["menisqus"] },
      warninglist: { quotedphrasesnotfound: ['"torn root"'], phrasesignored: ["of"] },
    };
    expect(readSearchReply(JSON.stringify({ esearchresult }), 20)).toMatchObject({
      notFound: ["menisqus", '"torn root"'],
      ignored: ["of"],
    });
  });
});

describe("a fetch reply", () => {
  test("accounts for each PMID once, whatever the order", async () => {
    const xml = setXml(
      ...["3", "9", "3"].map((pmid) => articleXml({ pmid })),
      articleXml({ pmid: "1", title: "<" }),
    );
    expect(await readFetchReply([xml], ["1", "2", "3"])).toMatchObject({
      records: [{ pmid: "3" }],
      missing: ["2"],
      unreadable: ["1"],
    });
  });

  test("calls nothing missing beside a record that it cannot name", async () => {
    const result = await readFetchReply([setXml(articleXml({ pmid: "" }))], ["1"]);
    expect(result).toEqual({ records: [], missing: [], unreadable: ["1"] });
  });
});

describe.skipIf(!existsSync(FOLDER))("PubMed's recorded replies", () => {
  const read = (name) => readSearchReply(readFileSync(`${FOLDER}/${name}`, "utf8"), 0);

  test.each([
    ["count-only", 26498, 0, 0],
    ["ok", 2712, 3, 0],
    ["page-clamped", 195441, 9, 0],
    ["phrase-dropped-with-hits", 5, 0, 1],
    ["phrase-not-found", 0, 0, 1],
    ["quoted-phrase-not-found", 0, 0, 1],
    ["unknown-mesh", 0, 0, 1],
    ["unknown-tag", 246024, 0, 0],
    ["zero-hits", 0, 0, 0],
  ])("%s", (name, ...counts) => {
    const { count, pmids, notFound, translation } = read(`esearch-${name}.json`);
    expect([count, pmids.length, notFound.length]).toEqual(counts);
    expect(translation).not.toBe("");
  });

  test.each([
    ["esearch-error-backend.json", CallFailure],
    ["esearch-error-past-cap.invalid-json.txt", CallFailure],
    ["http-429.json", CallFailure],
    ["esearch-error-empty-term.xml", PubmedQueryError],
  ])("%s", (name, kind) => {
    expect(() => read(name)).toThrow(kind);
  });
});
