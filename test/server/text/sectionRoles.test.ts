import { expect, test } from "vitest";

import { sectionRole } from "../../../apps/server/src/text/sectionRoles";

test.each([
  [null, null],
  ["UNLABELLED", null],
  ["SUMMARY OF BACKGROUND DATA", "background"],
  ["Questions/purposes", "aim"],
  ["STUDY DESIGN", "design"],
  ["DESIGN, SETTING, AND PARTICIPANTS", "methods"],
  ["MAIN OUTCOME MEASURES", "methods"],
  ["METHODS AND RESULTS", "results"],
  ["CONCLUSIONS AND RELEVANCE", "conclusion"],
  ["TYPE OF STUDY/LEVEL OF EVIDENCE", "level"],
  ["TRIAL REGISTRATION", "other"],
])("reads the label %s as %s", (label, role) => {
  expect(sectionRole({ label })).toBe(role);
});

test("takes NLM's category for a label that it doesn't know", () => {
  expect(sectionRole({ label: "WHAT WE SAW", category: "RESULTS" })).toBe("results");
});
