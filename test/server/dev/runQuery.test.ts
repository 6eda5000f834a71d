import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { ArticleIndex } from "../../../dev/pubmed/articleIndex";
import { readArticles } from "../../../dev/pubmed/readArticles";
import { runQuery } from "../../../dev/pubmed/runQuery";
import { article } from "./article";

const NOW = new Date("2026-03-20T12:00:00Z");

const indexOf = async (xmls) => new ArticleIndex(await readArticles(xmls));
const index = await indexOf([
  article(1, "Graft choice in the knee", {
    abstract: "Pain in the hip was rare.",
    mesh: ["*Anterior Cruciate Ligament/surgery", "Humans"],
    type: "Randomized Controlled Trial",
    author: `<Author><LastName>Sílva</LastName><ForeName>Ana R</ForeName><Initials>AR</Initials>
      <Identifier Source="ORCID">0000-0002-1825-0097</Identifier></Author>`,
    indexed: "2026-03-15",
  }),
  article(2, "Hip pain after arthroplasty", {
    journal: "Bone Notes Open",
    created: "2026-03-09",
    published: "2025-12-31",
  }),
  article(3, "Knee arthroscopy with bone grafts", {
    mesh: ["Osteoarthritis, Knee", "Anterior Cruciate Ligament Injuries"],
    type: "Randomized Controlled Trial, Veterinary",
    created: "2026-03-16",
  }),
]);

const run = (query, within = index) => runQuery(within, query, NOW);
const hits = (query, within) =>
  run(query, within)
    .articles.map(({ pmid }) => Number(pmid))
    .sort((a, b) => a - b);

test.each([
  ["knee OR hip AND pain", [1, 2]],
  ["knee OR (hip AND pain)", [1, 2, 3]],
  ["knee NOT arthroscopy", [1]],
  ["arthroplasty | arthroscopy & knee", [3]],
  ["KNEE graft", [1, 3]],
  ["graft[ti]", [1]],
  ['"hip pain"', [2]],
  ["hip pain [TIAB]", [2]],
  ["pain[Title]", [2]],
  ['"knee pain"[tiab]', []],
  ['"hip pain"[tiab:~1]', [2]],
  ['"hip pain"[Title/Abstract:~2]', [1, 2]],
  ['"pain hip"[ti:~0]', [2]],
  ['"hip pain"[tw:~2]', [2]],
  ["arthro*", [2, 3]],
  ["art*[ti]", []],
  ["arth*sc*y", [3]],
  ['"hip pa*"[tiab]', [2]],
  ["anterior cruciate ligament[MeSH] AND graft", [1]],
  ["anterior cruciate ligament*[mh]", [1, 3]],
  ['"Anterior Cruciate Ligament/surgery"[mh:noexp]', [1]],
  ["knee osteoarthritis[MeSH Terms]", [3]],
  ["anterior cruciate ligament[majr] NOT humans[majr]", [1]],
  ["cruciate[tw] NOT cruciate[tiab]", [1, 3]],
  ["randomized controlled trial[pt]", [1]],
  ['"Bone Notes"[ta]', [1, 3]],
  ["772[jid]", [2]],
  ["silva a[au] AND Silva AR[1au] AND Silva, Ana[fau]", [1]],
  ["silva r[au]", []],
  ["orcid 0000-0002-1825-0097[auid]", [1]],
  ["2[pmid] OR 10.5555/NOTES.3[doi]", [2, 3]],
  ["hasabstract AND english[la]", [1]],
  ["2026/03/02:2026/03/09[crdt]", [1, 2]],
  ["knee AND (2026/03/15:2026/03/15[crdt] OR 2026/03/15:2026/03/15[mhda])", [1]],
  ['"2026/3/9"[Date - Entry] : "3000"[Date - Entry]', [2, 3]],
  ["2025[dp]", [2]],
  ['"last 7 days"[dp]', [3]],
  ["knee AND the[tiab]", []],
])("%s finds %j", (query, expected) => {
  expect(hits(query)).toEqual(expected);
});

test.each([
  ["(knee[ti] OR hip[ti]", '"knee"[Title] OR "hip"[Title]'],
  ["knee[ti]) AND", '"knee"[Title]'],
  ["knee[foo]", '"knee"[All Fields]'],
  ["(knee OR hip)[ti] pain[ti]", '("knee"[All Fields] OR "hip"[All Fields]) AND "pain"[Title]'],
  ['"hip pain', '"hip"[All Fields] AND "pain"[All Fields]'],
])("%s is repaired to %s", (query, translation) => {
  expect(run(query)).toMatchObject({ translation, wordsNotFound: [], phrasesNotFound: [] });
});

describe("words that match nothing", () => {
  test("a real word is only a miss", () => {
    expect(run("knee AND olecranon")).toMatchObject({ articles: [], wordsNotFound: [] });
  });

  test("nonsense and stop words are named and left out", () => {
    expect(run("the zzqx knee")).toMatchObject({ wordsNotFound: ["zzqx"], ignored: ["the"] });
    expect(hits("the zzqx knee")).toEqual([1, 3]);
  });

  test("an unknown phrase drops out of an OR and empties an AND", () => {
    expect(run('"zzq plate"[tiab] OR knee[ti]')).toMatchObject({
      phrasesNotFound: ['"zzq plate"[tiab]'],
      translation: '"knee"[Title]',
    });
    expect(hits('knee AND "zzq plate"[tiab]')).toEqual([]);
  });
});

test("any Boolean query agrees with plain logic, and so does its translation", async () => {
  const words = ["knee", "hip", "spine", "hand"];
  const pmids = Array.from({ length: 16 }, (_, at) => 16 + at);
  const holds = (pmid, word) => Boolean(pmid & (1 << words.indexOf(word)));
  const all = await indexOf(
    pmids.map((pmid) => article(pmid, `On ${words.filter((word) => holds(pmid, word)).join(" ")}`)),
  );
  const logic = { AND: (a, b) => a && b, OR: (a, b) => a || b, NOT: (a, b) => a && !b };
  const join = (left, [operator, right]) => ({
    text: `${left.text} ${operator} ${right.text}`,
    matches: (pmid) => logic[operator](left.matches(pmid), right.matches(pmid)),
  });
  const { chain } = fc.letrec((tie) => ({
    operand: fc.oneof(
      { maxDepth: 3 },
      fc.constantFrom(...words).map((text) => ({ text, matches: (pmid) => holds(pmid, text) })),
      tie("chain").map((inner) => ({ ...inner, text: `(${inner.text})` })),
    ),
    chain: fc
      .tuple(
        tie("operand"),
        fc.array(fc.tuple(fc.constantFrom("AND", "OR", "NOT"), tie("operand")), { maxLength: 3 }),
      )
      .map(([first, rest]) => rest.reduce(join, first)),
  }));

  fc.assert(
    fc.property(chain, ({ text, matches }) => {
      expect(hits(text, all)).toEqual(pmids.filter(matches));
      expect(hits(run(text, all).translation, all)).toEqual(pmids.filter(matches));
    }),
    { seed: 1 },
  );
});

test("no text makes it throw", () => {
  const unit = fc.constantFrom(
    ...'()[]":*~/\\& é',
    " OR ",
    " NOT ",
    "knee",
    "[dp]",
    "[ti:~2]",
    "2026",
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 30, size: "max" }), (query) => {
      expect(() => run(query)).not.toThrow();
    }),
    { seed: 1, numRuns: 2000 },
  );
});
