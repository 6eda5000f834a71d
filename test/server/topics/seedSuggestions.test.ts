import { topicDraftSchema } from "@lamella/contract";
import { SEED_TAXONOMY } from "@lamella/server/taxonomy/seedTaxonomy";
import { refuseBrokenQuery } from "@lamella/server/topics/query/checkSyntax";
import { dependsOnIndexing } from "@lamella/server/topics/query/indexing";
import { syntaxWarnings } from "@lamella/server/topics/query/warnings";
import { SEED_SUGGESTIONS } from "@lamella/server/topics/suggestions/seedSuggestions";
import { expect, test } from "vitest";

import { sampleHits } from "./sampleHits";

test("every subspecialty has five suggestions, and none is repeated", () => {
  const suggestionsFor = (id) => SEED_SUGGESTIONS.filter((item) => item.subspecialtyId === id);
  for (const { id } of SEED_TAXONOMY.subspecialties) expect(suggestionsFor(id), id).toHaveLength(5);
  expect(suggestionsFor("knee")[0].name).toBe("ACL graft");
  for (const key of ["id", "name", "query", "order"]) {
    expect(new Set(SEED_SUGGESTIONS.map((item) => item[key])).size).toBe(SEED_SUGGESTIONS.length);
  }
});

test("each suggestion can be saved as it is, draws no warning and needs no indexing", () => {
  for (const { name, query } of SEED_SUGGESTIONS) {
    expect(topicDraftSchema.parse({ name, query })).toEqual({ name, query });
    expect(name.length, name).toBeLessThanOrEqual(20);
    refuseBrokenQuery(query);
    expect(syntaxWarnings(query), name).toEqual([]);
    expect(dependsOnIndexing(query), name).toBe(false);
  }
});

test("over nine in ten suggestions find a sample paper", () => {
  const empty = SEED_SUGGESTIONS.filter(({ query }) => sampleHits(query).length === 0);
  expect(empty.length, empty.map(({ name }) => name).join()).toBeLessThan(
    SEED_SUGGESTIONS.length / 10,
  );
});
