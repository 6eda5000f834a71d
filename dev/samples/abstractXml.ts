import type { SamplePaper } from "./samplePaper";
import { element, textElement } from "./xml";

const CATEGORIES = ["BACKGROUND", "METHODS", "RESULTS", "CONCLUSIONS"];
const NUMERALS = { 1: "I", 2: "II", 3: "III", 4: "IV", 5: "V" };

function headingsOf({ design, journal }: SamplePaper): string[] {
  if (design === "caseReport") return ["BACKGROUND", "CASE PRESENTATION", "OUTCOME", "CONCLUSION"];
  if (design === "protocol") return ["INTRODUCTION", "METHODS", "ANALYSIS", "DISCUSSION"];
  if (design === "narrativeReview")
    return ["PURPOSE OF REVIEW", "SCOPE", "RECENT FINDINGS", "SUMMARY"];
  if (journal === "knee" || journal === "hand")
    return ["PURPOSE", "METHODS", "RESULTS", "CONCLUSION"];
  return CATEGORIES;
}

function levelXml({ level, journal }: SamplePaper): string | undefined {
  if (!level) return undefined;
  const numeral = NUMERALS[level];
  const houseStyles: Partial<Record<SamplePaper["journal"], string>> = {
    boneJoint: `Level ${numeral}. The guide for authors defines each level.`,
    sports: `Level ${level}.`,
    knee: `${numeral}.`,
    hand: `Therapeutic ${numeral}.`,
    spine: `${level}.`,
  };
  const Label = journal === "hand" ? "TYPE OF STUDY/LEVEL OF EVIDENCE" : "LEVEL OF EVIDENCE";
  return textElement("AbstractText", houseStyles[journal] ?? `Level ${numeral}.`, { Label });
}

export function abstractXml(paper: SamplePaper, year: string): string | undefined {
  if (!paper.abstract) return undefined;
  const headings = headingsOf(paper);
  return element("Abstract", [
    ...paper.abstract.map((text, index) =>
      textElement("AbstractText", text, {
        Label: headings[index]!,
        ...(paper.mesh && { NlmCategory: CATEGORIES[index]! }),
      }),
    ),
    levelXml(paper),
    textElement(
      "CopyrightInformation",
      `© ${year} Sample Press. An invented study, not for clinical use.`,
    ),
  ]);
}
