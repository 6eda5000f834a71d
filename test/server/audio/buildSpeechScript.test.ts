import { buildSpeechScript } from "@lamella/contract";
import { expect, test } from "vitest";

const PAPER = {
  title: "Does TXA reduce blood loss?",
  journal: { name: "The bone & joint journal" },
  studyType: "rct",
  evidenceLevel: 1,
  levelSource: "stated",
  summary: "Blood loss fell by 210 mL (P = .03).",
};

test("the script has the title, journal, evidence and summary in order", () => {
  expect(buildSpeechScript(PAPER)).toBe(
    "Does T-X-A reduce blood loss? The bone and joint journal. Level one randomized trial. " +
      "Blood loss fell by 210 milliliters, P equals 0.03.",
  );
});

test.each(["estimated", "indexing"])(
  "a level with source %s is said to be estimated",
  (levelSource) => {
    expect(buildSpeechScript({ ...PAPER, levelSource })).toContain(
      "Estimated level one randomized trial.",
    );
  },
);

test("a study without a level is named by its design", () => {
  const script = buildSpeechScript({ ...PAPER, studyType: "cadaver-study", evidenceLevel: null });
  expect(script).toContain("journal. Cadaver study. Blood");
});

test("an unclassified paper has no evidence sentence", () => {
  expect(buildSpeechScript({ ...PAPER, studyType: null, evidenceLevel: null })).toContain(
    "journal. Blood",
  );
});

test.each([
  ["retracted", /has been retracted.*fell/],
  ["preprint", /has not been peer reviewed.*fell/],
  ["expressionOfConcern", /expression of concern.*fell/],
  ["removed", /removed this record.*fell/],
])("the %s warning precedes the findings", (flag, expected) => {
  expect(buildSpeechScript({ ...PAPER, [flag]: true })).toMatch(expected);
});

test.each(["Hand (New York, N.Y.)", "Hand : official journal of a society"])(
  "the journal %s is shortened",
  (name) => {
    expect(buildSpeechScript({ ...PAPER, journal: { name } })).toContain("? Hand. Level");
  },
);
