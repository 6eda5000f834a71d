import "@/i18n";

import { STUDY_TYPES } from "@lamella/contract";
import { render, screen } from "@testing-library/react-native";

import { EvidenceBox } from "@/components/paper/EvidenceBox";
import { PaperRow } from "@/components/paper/PaperRow";
import { formatIssue } from "@/features/papers/citation";
import evidenceWords from "@/i18n/en/evidence.json";

const trial = {
  pmid: "99000001",
  title: "Bracing after meniscus repair",
  journal: { abbreviation: "Knee Q", impactFactor: null },
  pubDate: "2026-03-01",
  pubDatePrecision: "month",
  summary: "Bracing did not change healing.",
  design: "RCT",
  studyType: "rct",
  evidenceLevel: 1,
  levelSource: "stated",
  sampleSize: 4180,
};
const noLevel = { evidenceLevel: null, levelSource: null };
const showRow = (changes) =>
  render(<PaperRow paper={{ ...trial, ...changes }} onOpen={jest.fn()} />);

test("a row gives level, design, size and source, with a dash for no impact factor", () => {
  showRow({});
  for (const words of ["Level I", "RCT", "n = 4,180", "Knee Q · Mar 2026 · IF —"]) {
    expect(screen.getByText(words)).toBeVisible();
  }
});

test.each(["indexing", "estimated"])("a level from %s is marked as an estimate", (levelSource) => {
  showRow({ levelSource });
  expect(screen.getByLabelText("Level 1, estimated")).toHaveTextContent("Level I · est.");
});

test("only an unknown design is unclassified", () => {
  showRow({ ...noLevel, design: "other", studyType: "cadaver-study" });
  expect(screen.getByText("Cadaver study")).toBeVisible();
  expect(screen.queryByText(/Unclassified|Level/)).toBeNull();

  showRow({ ...noLevel, design: null, studyType: null });
  expect(screen.getByText("Unclassified")).toBeVisible();
});

test("a row carries every warning about its paper", () => {
  showRow({ retracted: true, preprint: true, expressionOfConcern: true });
  expect(screen.getAllByText(/^(Retracted|Preprint|Expression of concern)$/)).toHaveLength(3);
});

test("every study type has words", () => {
  expect(Object.keys(evidenceWords.studyType).sort()).toEqual([...STUDY_TYPES].sort());
});

test("the box names the source of the level and of the design", async () => {
  const sources = {
    levelBasis: ["Level I, therapeutic."],
    designSource: "indexing",
    designBasis: ["Randomized Controlled Trial"],
  };
  render(<EvidenceBox paper={{ ...trial, ...sources }} />);
  expect(
    await screen.findByText("Level · Stated by the authors: “Level I, therapeutic.”"),
  ).toBeVisible();
  expect(
    screen.getByText("Design · From PubMed indexing: “Randomized Controlled Trial”"),
  ).toBeVisible();
});

test("words that decided both are quoted once", async () => {
  const sources = {
    levelSource: "estimated",
    levelBasis: ["randomized", "pilot"],
    designSource: "estimated",
    designBasis: ["were randomized"],
  };
  render(<EvidenceBox paper={{ ...trial, ...sources }} />);
  expect(
    await screen.findByText("Estimated from the abstract: “were randomized”, “pilot”"),
  ).toBeVisible();
});

test.each([
  [{ issueYear: 2026, volume: "55", issue: "1", pages: "12-19" }, "2026;55(1):12-19"],
  [{ issueYear: null, volume: "55", issue: null, pages: null }, "55"],
  [{ issueYear: 2026, volume: null, issue: null, pages: "e104" }, null],
])("an issue is cited with the parts that it has", (parts, cited) => {
  expect(formatIssue(parts)).toBe(cited);
});
