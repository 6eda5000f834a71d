import fc from "fast-check";
import { expect, test } from "vitest";

import { summarize } from "../../../apps/server/src/summary/summarize";

const title = "Nailing versus plating for distal tibial fractures";
const SUBJECT = "A total of 212 patients were randomized to nailing or plating.";
const RESULT = "Deep infection occurred in 2.8% after nailing vs. 9.4% after plating (P = .03).";
const TAKEAWAY = "Nailing of distal tibial fractures led to fewer deep infections than plating.";
const TRIAL = {
  "BACKGROUND": "Distal tibial fractures are common, and 15% heal slowly.",
  "METHODS": `${SUBJECT} Radiographs were assessed at one year.`,
  "RESULTS": `The mean age was 44.2 years and 61% were men. Group A walked sooner (4.1 vs 6.0 weeks). ${RESULT}`,
  "CONCLUSIONS": `${TAKEAWAY} Further research is needed. Copyright © 2026 A Press.`,
  "LEVEL OF EVIDENCE": "Therapeutic Level I.",
};

function structured(parts: Record<string, string>) {
  return summarize({
    title,
    sections: Object.entries(parts).map(([label, text]) => ({ label, text })),
  });
}

function unstructured(text: string) {
  return summarize({ title, sections: [{ label: null, text }] });
}

test("gives what was studied, the main result and the takeaway", () => {
  expect(structured(TRIAL)).toBe(`${SUBJECT} ${RESULT} ${TAKEAWAY}`);
});

test("finds the same sentences when the labels are in the text, or missing", () => {
  const labelled = Object.entries(TRIAL).map(([label, text]) => `${label}: ${text}`);
  expect(unstructured(labelled.join(" "))).toBe(structured(TRIAL));
  expect(unstructured(Object.values(TRIAL).join(" "))).toBe(structured(TRIAL));
});

test("tells a case report by its patient, outcome and lesson", () => {
  const told = [
    "We report a 34-year-old roofer whose tibial nail broke.",
    "He underwent plating and healed in four months.",
    "Plating can rescue distal tibial fractures after nailing fails.",
  ];
  expect(unstructured(`Broken nails are rare in the young. ${told.join(" ")}`)).toBe(
    told.join(" "),
  );
});

test("prefers the result that the conclusion speaks of, wherever it stands", () => {
  const others = [
    "Operating time was 71 minutes after nailing vs. 88 minutes after plating (P = .01).",
    "Hospital charges were 12% higher in winter than in summer.",
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray([RESULT, ...others], { minLength: 3 }), (results) => {
      expect(structured({ ...TRIAL, RESULTS: results.join(" ") })).toContain(RESULT);
    }),
    { seed: 7, numRuns: 30 },
  );
});

test.each([
  'Deep infection was less common in the "Rod" group (P = .03).',
  "Deep infection was lower with XQZ than with WVK (2.8% vs 9.4%).",
  "There was an interaction for infection, F(2, 40) = 5.1, P = .01.",
  "Hospital charges were 12% higher in winter than in summer.",
])("tells what was studied rather than: %s", (RESULTS) => {
  expect(structured({ ...TRIAL, RESULTS })).toBe(`${SUBJECT} ${TAKEAWAY}`);
});

test("names the arms before speaking of both groups", () => {
  const RESULTS = "Deep infection differed between the two groups (2.8% vs 9.4%).";
  expect(structured({ ...TRIAL, RESULTS })).toContain(`${TAKEAWAY} ${RESULTS}`);
});

test("keeps the caveat that follows the takeaway", () => {
  const CONCLUSIONS = `${TAKEAWAY} However, nailing caused more knee pain.`;
  expect(structured({ ...TRIAL, CONCLUSIONS })).toBe(
    `${RESULT} ${TAKEAWAY} Nailing caused more knee pain.`,
  );
});

test("tells a protocol by its aim and design", () => {
  const INTRODUCTION = "This trial compares nailing with plating of distal tibial fractures.";
  const METHODS = "In all, 300 adults will be randomized to a nail or a plate.";
  const DISCUSSION = "The findings will provide better guidance on distal tibial fractures.";
  expect(structured({ INTRODUCTION, METHODS, DISCUSSION })).toBe(`${INTRODUCTION} ${METHODS}`);
});

test("says so when there is no abstract", () => {
  expect(summarize({ title, sections: [] })).toBe("No abstract available.");
  expect(unstructured("  ")).toBe("No abstract available.");
});

test("every number and negation of a chosen finding survives", () => {
  const percent = fc.integer({ min: 1, max: 999 }).map((tenths) => (tenths / 10).toFixed(1));
  const verdict = fc.constantFrom("was not lower", "was no higher", "was never lower", "was lower");
  const opening = fc.constantFrom("However, the", "We found that the", "The");
  fc.assert(
    fc.property(opening, verdict, percent, percent, (start, claim, nail, plate) => {
      const finding = `rate of deep infection ${claim} after nailing than plating (${nail}% vs. ${plate}%; P = .21).`;
      expect(structured({ ...TRIAL, RESULTS: `${start} ${finding}` })).toContain(`The ${finding}`);
    }),
    { seed: 7 },
  );
});

test("any text gives a summary that fits and invents no number", () => {
  const piece = fc.oneof(
    fc.constantFrom(...Object.values(TRIAL), "(", "±", "AB", "(AB)", "Results:"),
    fc.string(),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 30 }), (pieces) => {
      const text = pieces.join(" ");
      const summary = unstructured(text);
      expect(summary.length).toBeLessThanOrEqual(450);
      for (const number of summary.match(/\d+(?:\.\d+)?/g) ?? []) expect(text).toContain(number);
    }),
    { seed: 7, numRuns: 300 },
  );
});

test.each([
  " Cite this article as: Tester A. Nails or plates for the distal tibia. Test J.",
  "3.Retrospective Cohort Analysis.",
])("a publisher's tail stays out: %s", (tail) => {
  const sections = [{ label: null, text: `${SUBJECT} ${TAKEAWAY}${tail}` }];
  expect(summarize({ title: "Nails or plates for the distal tibia", sections })).toMatch(
    /than plating\.$/,
  );
});
