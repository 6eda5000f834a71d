import { PubmedQueryError } from "@lamella/server/pubmed/errors";
import { refuseBrokenQuery } from "@lamella/server/topics/query/checkSyntax";
import { dependsOnIndexing, widerQuery } from "@lamella/server/topics/query/indexing";
import { syntaxWarnings } from "@lamella/server/topics/query/warnings";
import fc from "fast-check";
import { expect, test } from "vitest";

test.each([
  ["knee AND (acl OR pcl", "A parenthesis is never closed, at character 10: knee AND (acl OR pcl"],
  ["knee) OR (hip", "parenthesis is never opened, at character 5"],
  ["knee[tiab AND hip[tiab]", "square bracket is never closed, at character 5"],
  ["knee tiab]", "square bracket is never opened"],
  ['knee AND "hip pain', "quotation mark is never closed, at character 10"],
  ['"knee pain[tiab] OR "hip pain"[tiab]', "quotation mark is never closed, at character 1:"],
  ["knee AND ( )", "parentheses is empty"],
  ['knee AND ""', "quotation marks is empty"],
  ["knee AND", "AND needs a term after it"],
  ["(knee OR) hip", "OR needs a term after it"],
  ["knee AND [tiab]", "AND needs a term after it"],
  ["NOT knee", "NOT needs a term before it"],
  ["knee AND OR hip", "in a row (AND OR)"],
  ["knee AND NOT hip", "NOT alone"],
  ["?!", "no words"],
  ["#1 AND #2", "#1 points to your search history"],
])("refuses %s", (query, message) => {
  expect(() => refuseBrokenQuery(query)).toThrow(message);
});

test.each([
  ["knee[taib]", "Did you mean [tiab]?"],
  ["knee[ti,ab]", "Did you mean [tiab]?"],
  ["knee[MeSH Term]", "Did you mean [mesh terms]?"],
  ["knee[foo]", /\[foo\] isn't a known tag.*instead\.$/],
  ['"hip pain"[tiab~2]', "Did you mean [tiab:~2]?"],
  ["(knee OR hip)[tiab]", "after a group"],
  ["knee[ti][ab]", "no term of its own"],
  ["knee or hip", "capitals: OR"],
  ["knee[ti] and hip[ti]", "capitals: AND"],
  ['"hip pain" not (child OR infant)', "capitals: NOT"],
  ["knee ACL*", "* in ACL*"],
  ['"hip pain"[tw:~2]', "only with [ti]"],
  ["hip pain[tiab:~2]", "in quotation marks"],
  ['"hip pain*"[tiab:~2]', "wildcard"],
  ["knee[tiab:noexp]", "only with [mh]"],
  ["graft AND (knee AND acl OR pcl)", "left to right"],
  ["knee NOT child OR infant", "left to right"],
])("warns once about %s", (query, message) => {
  expect(() => refuseBrokenQuery(query)).not.toThrow();
  expect(syntaxWarnings(query)).toEqual([expect.any(String)]);
  expect(syntaxWarnings(query)[0]).toMatch(message);
});

test.each([
  "(randomized controlled trial [pt] OR placebo [tiab] OR drug therapy [sh]) NOT (animals [mh] NOT humans [mh])",
  "clinical trials as topic [mesh: noexp] OR trial[ti] NOT review[pt]",
  'Wounds and Injuries[MeSH Terms] AND "Hip Fractures/prevention & control"[Majr:NoExp]',
  'Journal of bone and joint surgery[Journal] OR "Spine (Phila Pa 1976)"[ta]',
  'foot and ankle[tiab] AND ("2030/01/01"[Date - Publication] : "3000"[Date - Publication])',
  '"hip pain"[Title/Abstract:~2] AND "vitamin d*"[tiab] AND orthop*dic AND 2020:2030[dp]',
  "O'Brien SJ[1au] | Li J*[au] | orcid 0000-0002-1825-0097[auid]",
  '"fix OR replace"[ti] AND "[18F]fluoride"[tiab] AND hasabstract AND english[la]',
])("raises no alarm over %s", (query) => {
  expect(() => refuseBrokenQuery(query)).not.toThrow();
  expect(syntaxWarnings(query)).toEqual([]);
});

test("any text is refused as a query's fault, or else can be checked and widened", () => {
  const syntax = fc.constantFrom(
    ...'()[]"*&|/,: ',
    ...[" AND ", " OR ", " NOT ", "knee", '"hip, left"', "[mh]", "[tiab:~2]", "[constructor]"],
  );
  const pieces = fc.array(
    fc.oneof({ arbitrary: syntax, weight: 6 }, fc.string({ unit: "binary" })),
  );
  const property = fc.property(pieces, (parts) => {
    const query = parts.join("");
    expect(() => [syntaxWarnings(query), dependsOnIndexing(query)]).not.toThrow();
    try {
      refuseBrokenQuery(query);
    } catch (error) {
      return error instanceof PubmedQueryError;
    }
    expect(() => refuseBrokenQuery(widerQuery(query) ?? query)).not.toThrow();
    return true;
  });
  fc.assert(property, { seed: 4, numRuns: 1000 });
});
