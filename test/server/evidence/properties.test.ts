import { DESIGN_OF_STUDY_TYPE } from "@lamella/contract";
import fc from "fast-check";
import { expect, test } from "vitest";

import { cue } from "../../../apps/server/src/evidence/cue";
import { assessPaper } from "./assessPaper";

const FRAGMENTS = `randomized controlled trial|were randomized|pilot|meta-analysis|PubMed|rats
  |40 patients|two groups|case series|retrospective|prospective|a 9-year-old|Level of evidence:
  |Level|IV|2b|Ⅲ|are needed|.|;|(|)|İ|≥|🦴`.split(/\s*\|/);
const prose = fc
  .array(fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({ unit: "binary", maxLength: 4 })))
  .map((words) => words.join(" "));
const label = fc.constantFrom("BACKGROUND", "STUDY DESIGN", "METHODS", "LEVEL OF EVIDENCE");

test("every conclusion has a source and rests on the paper's exact words", () => {
  const property = fc.property(
    prose,
    fc.oneof(prose, fc.dictionary(label, prose)),
    (title, abstract) => {
      const texts = [
        title,
        ...(typeof abstract === "string" ? [abstract] : Object.values(abstract)),
      ];
      const evidence = assessPaper({ title, abstract });
      const { studyType, evidenceLevel, designBasis, levelBasis } = evidence;

      expect(evidence.design).toBe(studyType && DESIGN_OF_STUDY_TYPE[studyType]);
      expect([!!evidence.designSource, designBasis.length > 0]).toEqual([!!studyType, !!studyType]);
      expect([!!evidence.levelSource, levelBasis.length > 0]).toEqual([
        !!evidenceLevel,
        !!evidenceLevel,
      ]);
      for (const words of [...designBasis, ...levelBasis]) {
        expect(texts).toContainEqual(expect.stringContaining(words));
      }
    },
  );
  fc.assert(property, { seed: 20270107, numRuns: 200 });
});

test.each(["1,", "a", "level ", "future randomized ", "( "])(
  "a flood of %j is not a study",
  (unit) => {
    expect(assessPaper({ abstract: unit.repeat(20_000) }).design).toBeNull();
  },
);

test("a phrase that could never be looked up is refused when it is declared", () => {
  expect(() => cue`(?:hip|knee) surgery`).toThrow("must open with plain letters");
});
