import { expect, test } from "vitest";

import { SEED_TAXONOMY } from "../../../apps/server/src/taxonomy/seedTaxonomy";
import { createTagger } from "../../../apps/server/src/taxonomy/tagger";
import { record } from "./record";

const ROWS = SEED_TAXONOMY.subspecialties;
const tagsWith = (changes, paper) =>
  createTagger({ ...SEED_TAXONOMY, ...changes })(paper).subspecialtyIds;
const edited = (id, fields) => ({
  subspecialties: ROWS.map((row) => (row.id === id ? { ...row, ...fields } : row)),
});

const REHABILITATION = {
  id: "rehabilitation",
  name: "Rehabilitation",
  order: 0,
  isDefault: false,
  isRegion: false,
  query: "prehabilitation[tiab]",
  terms: ["  Prehab* "],
  weakTerms: ["rehabilitation,"],
  excludedTerms: ["Cardiac-Rehabilitation"],
  meshHeadings: [" exercise therapy"],
};

test.each([
  [record("Prehabilitation by video"), ["rehabilitation"]],
  [record("Rehabilitation after lumbar fusion"), ["rehabilitation", "spine"]],
  [
    record("Walking after lumbar fusion", { mesh: ["*Exercise Therapy"] }),
    ["rehabilitation", "spine"],
  ],
  [record("Cardiac rehabilitation after lumbar fusion"), ["spine"]],
  [record("Rehabilitation of the voice"), []],
])("a new row takes effect however it is typed: $title", (paper, tags) => {
  expect(tagsWith({ subspecialties: [...ROWS, REHABILITATION] }, paper)).toEqual(tags);
});

test("an excluded phrase silences its own row only", () => {
  const changes = edited("knee", { excludedTerms: ["meniscal"] });
  expect(tagsWith(changes, record("Meniscal repair"))).toEqual(["sports"]);
});

test("blank and bare-wildcard terms match nothing", () => {
  const changes = edited("knee", { terms: ["", " ", "*", ".", "(["] });
  expect(tagsWith(changes, record("Asthma. A review (part 1)"))).toEqual([]);
});

test("without the general row, a paper stays orthopedic and gets no unknown tag", () => {
  const subspecialties = ROWS.filter(({ id }) => id !== "general");
  const paper = record("What patients ask", { journal: { abbreviation: "Acta Orthop" } });
  expect(createTagger({ ...SEED_TAXONOMY, subspecialties })(paper)).toEqual({
    orthopedic: true,
    subspecialtyIds: [],
  });
});

test("a new core journal's papers are kept, and blank names match no other journal", () => {
  const journals = [
    {
      id: "42",
      name: "Heel Notes",
      abbreviation: "",
      issns: [],
      scope: "core",
      subspecialtyIds: ["foot-ankle", "deleted"],
      historical: false,
    },
  ];
  const paperIn = (journal) => record("Do drains matter?", { journal });
  expect(tagsWith({ journals }, paperIn({ nlmId: "42" }))).toEqual(["foot-ankle"]);
  expect(tagsWith({ journals }, paperIn({ abbreviation: "" }))).toEqual([]);
});
