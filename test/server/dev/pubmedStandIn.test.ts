import { afterEach, beforeEach, describe, expect, test } from "vitest";

import { startPubmedStandIn } from "../../../dev/pubmed/server";
import { article } from "./article";

let pubmed;

beforeEach(async () => {
  pubmed = await startPubmedStandIn({
    articles: [
      article(1, "Knee braces for knee pain", { created: "2026-03-02", published: "2026-02-01" }),
      article(2, "Knee taping", { created: "2026-03-03", published: "2026-03-01" }),
      article(3, "Knee icing", { created: "2026-03-04", published: "2026-01-01" }),
    ],
  });
});
afterEach(() => pubmed.close());

function call(endpoint, params, signal) {
  const body = new URLSearchParams({ db: "pubmed", ...params });
  return fetch(`${pubmed.baseUrl}${endpoint}.fcgi`, { method: "POST", body, signal });
}
const rawSearch = (params, signal) =>
  call("esearch", { retmode: "json", term: "knee", ...params }, signal);
const search = async (params) => (await (await rawSearch(params)).json()).esearchresult;
const efetch = async (id) => (await call("efetch", { id, retmode: "xml" })).text();

describe("esearch", () => {
  test("a clean reply has strings for numbers and no remarks", async () => {
    expect(await search({ retstart: 1, retmax: 5 })).toEqual({
      count: "3",
      retmax: "2",
      retstart: "1",
      idlist: ["2", "1"],
      translationset: [],
      querytranslation: '"knee"[All Fields]',
    });
  });

  test.each([
    [{ sort: "pub_date" }, ["2", "1", "3"]],
    [{ sort: "relevance" }, ["1", "3", "2"]],
    [{ datetype: "pdat", mindate: "2026/01/01", maxdate: "2026/02/01" }, ["3", "1"]],
  ])("%j gives %j", async (params, idlist) => {
    expect(await search(params)).toMatchObject({ idlist });
  });

  test("tells no hits, nonsense and an empty query apart", async () => {
    expect((await search({ term: "elbow" })).warninglist.outputmessages).toEqual([
      "No items found.",
    ]);
    expect((await search({ term: "zzqx" })).errorlist.phrasesnotfound).toEqual(["zzqx"]);
    expect(await search({ term: "()" })).toEqual({ ERROR: expect.stringContaining("Empty Term") });
  });

  test("stops at 9,999 ids while the count stays true", async () => {
    await pubmed.setArticles(Array.from({ length: 10_010 }, (_, at) => article(at + 1, "Knee")));

    const page = await search({ retstart: 9990, retmax: 100 });
    expect(page).toMatchObject({ count: "10010", retmax: "9" });
    expect(page.warninglist.outputmessages[0]).toContain("Restrictions achieved");
    await expect(search({ retstart: 9999 })).rejects.toThrow(SyntaxError);
  });
});

test("articles can be replaced, removed and broken", async () => {
  await search();
  await pubmed.addArticles([article(1, "Elbow braces"), article(4, "Knee <i>unclosed")]);
  pubmed.removeArticle("2");

  expect((await search()).idlist).toEqual(["3"]);
  const xml = await efetch("1,2,4,404");
  expect(xml.match(/(?<=<PMID>)\d+/g)).toEqual(["1", "4"]);
  expect(xml).toContain("Elbow braces");
});

describe("failures", () => {
  test.each([
    ["backendError", 200, /"ERROR":.*temporarily unavailable/],
    ["emptyTerm", 200, /Empty Term/],
    ["invalidJson", 200, /"ERROR":"[^"]*\n/],
    ["rateLimit", 429, /"api-key":"secret"/],
    ["invalidKey", 400, /"error"/],
    ["outage", 502, /^<html>/],
    ["garbage", 200, /^<html>/],
    ["truncated", 200, /^\{"header".*[^}]$/],
  ])("%s answers %i once", async (mode, status, body) => {
    pubmed.fail(mode, { times: 1 });

    const response = await rawSearch({ api_key: "secret" });
    expect(response.status).toBe(status);
    expect(await response.text()).toMatch(body);
    expect((await search()).count).toBe("3");
  });

  test("a connection can drop or stall", async () => {
    pubmed.fail("disconnect", { matching: "efetch" });
    pubmed.fail("slow");

    await expect(efetch("1")).rejects.toThrow(TypeError);
    await expect(rawSearch({}, AbortSignal.timeout(50))).rejects.toMatchObject({
      name: "TimeoutError",
    });
  });

  test("the control endpoint fails matching requests until recovery", async () => {
    const control = (path, body = {}) =>
      fetch(new URL(`/control/${path}`, pubmed.baseUrl), {
        method: "POST",
        headers: { "content-type": "application/json" },
        body: JSON.stringify(body),
      });

    expect((await control("fail", { mode: "unheardOf" })).status).toBe(400);
    await control("fail", { mode: "outage", matching: "taping" });
    expect((await rawSearch({ term: "icing" })).status).toBe(200);
    expect((await rawSearch({ term: "taping" })).status).toBe(502);
    await control("recover");
    expect((await rawSearch({ term: "taping" })).status).toBe(200);
    expect(pubmed.requests.map(({ params }) => params.term)).toEqual(["icing", "taping", "taping"]);
  });
});
