import { refuseBrokenQuery } from "@lamella/server/topics/query/checkSyntax";
import { dependsOnIndexing, widerQuery } from "@lamella/server/topics/query/indexing";
import { syntaxWarnings } from "@lamella/server/topics/query/warnings";
import fc from "fast-check";
import { expect, test } from "vitest";

import { sampleHits } from "./sampleHits";

test.each([
  "knee",
  '"hip pain"',
  "knee[mh]",
  "knee[majr:noexp]",
  "surgery[sh]",
  "knee[ti] AND review[pt]",
  "knee[tw]",
  "medline[sb]",
  "knee[foo]",
])("%s depends on indexing", (query) => expect(dependsOnIndexing(query)).toBe(true));

test.each([
  "knee pain[tiab] OR hip[Title]",
  "Tester A[au] AND Injury[ta]",
  '"2030"[dp] : "3000"[dp]',
])("%s doesn't depend on indexing", (query) => expect(dependsOnIndexing(query)).toBe(false));

test.each([
  ['"Hip Fractures/surgery"[Mesh]', '"hip fracture*"[tiab]'],
  ["Rotator Cuff Injuries[majr:noexp]", '"rotator cuff injur*"[tiab]'],
  ["Meniscus[mh]", '"meniscus"[tiab]'],
  ['"Osteoarthritis, Knee"[mh]', '"knee osteoarthritis"[tiab:~2]'],
  [
    '"Arthroplasty, Replacement, Knee"[MeSH]',
    '"knee arthroplasty"[tiab:~2] OR "knee replacement"[tiab:~2]',
  ],
  ["humans[mh]", "human*[tiab] OR patient*[tiab] OR participant*[tiab]"],
])("widens %s and leaves the rest as typed", (heading, text) => {
  const around = (middle) => `pain  AND ${middle} NOT (animals[mh] NOT humans[mh])`;
  expect(widerQuery(around(heading))).toBe(around(`(${heading} OR ${text})`));
});

test.each([
  "knee pain",
  '("Anterior Cruciate Ligament"[mh] OR ACL[tiab]) AND graft',
  "(Meniscus[mh]) OR (meniscal[tiab] AND tear[tiab])",
  "knee[ti] NOT Rats[mh]",
  `Meniscus[mh] AND ${"a".repeat(475)}`,
])("offers nothing when there is nothing to add, or no room (%#)", (query) => {
  expect(widerQuery(query)).toBeNull();
});

test("widening keeps a query sound, loses no hit, and is needed only once", () => {
  const term = fc.constantFrom(
    ...['"Arthroplasty, Replacement, Knee"[mh]', "Hip Fractures/surgery[majr]", "humans[mh]"],
    ...[
      '"Anterior Cruciate Ligament Reconstruction"[MeSH]',
      "graft*[tiab]",
      '"knee"',
      "review[pt]",
    ],
  );
  const joint = fc.constantFrom(" AND ", " OR ", " NOT ", " ");
  const chainOf = (operand) =>
    fc
      .tuple(operand, fc.array(fc.tuple(joint, operand), { maxLength: 2 }))
      .map((parts) => parts.flat(2).join(""));
  const queries = chainOf(
    fc.oneof(
      term,
      chainOf(term).map((inner) => `(${inner})`),
    ),
  );
  let gains = 0;
  const property = fc.property(queries, (query) => {
    const wider = widerQuery(query);
    fc.pre(wider !== null);
    refuseBrokenQuery(wider);
    expect(syntaxWarnings(wider)).toEqual(syntaxWarnings(query));
    expect(widerQuery(wider)).toBeNull();
    const [before, after] = [sampleHits(query), sampleHits(wider)];
    expect(before.filter((pmid) => !after.includes(pmid))).toEqual([]);
    if (after.length > before.length) gains++;
  });
  fc.assert(property, { seed: 4, numRuns: 300 });
  expect(gains).toBeGreaterThan(50);
});
