import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { SEED_TAXONOMY } from "../../../apps/server/src/taxonomy/seedTaxonomy";
import { createTagger } from "../../../apps/server/src/taxonomy/tagger";
import { record } from "./record";
import { NEAR_MISSES, ORTHOPEDIC_TITLES } from "./titles";

const tag = createTagger(SEED_TAXONOMY);
const tagsOf = (title, details) => tag(record(title, details)).subspecialtyIds.join(" ");

test.each(ORTHOPEDIC_TITLES)("tags %j as %s", (title, tags) => {
  expect(tagsOf(title)).toBe(tags);
});

test.each(NEAR_MISSES)("refuses %j", (title) => {
  expect(tag(record(title))).toEqual({ orthopedic: false, subspecialtyIds: [] });
});

describe("the abstract", () => {
  test("gives the subject when the title does not", () => {
    const abstract = {
      PURPOSE: "To time discharge after total knee arthroplasty (TKA).",
      CONCLUSIONS: "Most people can leave on the day of their TKA, even after revision TKA.",
    };
    expect(tagsOf("Home by supper?", { abstract })).toBe("knee arthroplasty");
  });

  test("adds no tag for a complication or a passing mention", () => {
    const abstract = {
      BACKGROUND: "On the other hand, more is known about the knee.",
      RESULTS: "We saw two fractures, one deep infection and three superficial infections.",
    };
    expect(tagsOf("Short stems in hip arthroplasty", { abstract })).toBe("arthroplasty hip");
  });

  test("does not make a paper orthopedic by one remark", () => {
    const abstract = { RESULTS: "Sleep improved. One person withdrew with a hip fracture." };
    expect(tagsOf("Melatonin in care homes", { abstract })).toBe("");
  });
});

describe("indexing", () => {
  test("headings and keywords add to the text", () => {
    const details = { mesh: ["*Bone Neoplasms"], keywords: ["humerus", "shoulder"] };
    expect(tagsOf("Bone grafting after curettage", details)).toBe("shoulder-elbow oncology");
  });

  test("a heading that any field uses does not make a paper orthopedic", () => {
    expect(tagsOf("Inhaler technique", { mesh: ["*Child", "*Infant", "*Mice"] })).toBe("");
  });
});

describe("the journal", () => {
  test.each([{ nlmId: "7610646" }, { issns: ["1528-1159"] }, { abbreviation: "Eur. Spine J." }])(
    "is known by %j and lends its region",
    (journal) => {
      expect(tagsOf("Do drains matter?", { journal })).toBe("spine");
    },
  );

  test("gives way to the region in the title", () => {
    const journal = { abbreviation: "J Hand Surg Am" };
    expect(tagsOf("Releasing the stiff elbow", { journal })).toBe("shoulder-elbow");
  });

  test("when core, keeps a vague paper but not one from another field", () => {
    const journal = { abbreviation: "BMC Musculoskelet Disord" };
    expect(tagsOf("What patients ask in clinic", { journal })).toBe("general");
    expect(tagsOf("Occlusal splints for temporomandibular pain", { journal })).toBe("");
  });

  test("when adjacent, keeps nothing by its name alone", () => {
    const journal = { abbreviation: "Br J Sports Med" };
    expect(tagsOf("Caffeine and sprint speed in soccer players", { journal })).toBe("");
  });
});

test("any text gets distinct tags in order, whatever its case, exactly when it is orthopedic", () => {
  const rows = SEED_TAXONOMY.subspecialties;
  const terms = rows.flatMap((row) => [...row.terms, ...row.weakTerms, ...row.excludedTerms]);
  const text = fc
    .array(fc.oneof(fc.constantFrom(...terms), fc.string()))
    .map((words) => words.join(" "));

  fc.assert(
    fc.property(text, text, (title, aim) => {
      const result = tag(record(title, { abstract: { AIM: aim } }));
      const tags = result.subspecialtyIds;
      expect(tags.length > 0).toBe(result.orthopedic);
      expect(tags).toEqual(rows.map(({ id }) => id).filter((id) => tags.includes(id)));
      expect(tags.includes("general") && tags.length > 1).toBe(false);
      expect(tag(record(title.toUpperCase(), { abstract: { Aim: aim.toLowerCase() } }))).toEqual(
        result,
      );
    }),
    { seed: 14, numRuns: 300 },
  );
});
