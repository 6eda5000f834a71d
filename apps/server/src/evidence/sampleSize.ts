import { DESIGN_OF_STUDY_TYPE, type StudyType } from "@lamella/contract";

import type { PubmedRecord } from "../pubmed/record";
import { type SectionRole, sectionRole } from "../text/sectionRoles";
import { type Headcount, findHeadcounts, findRemainders } from "./sampleSizeMentions";

const OTHER_STUDIES_OF_PEOPLE: StudyType[] = [
  "cross-sectional",
  "survey",
  "qualitative-study",
  "diagnostic-study",
  "validation-study",
];
const REPORTING_ROLES: (SectionRole | null)[] = [null, "design", "methods", "results"];

/** Shares of the total. A smaller count is a subgroup; a nearer one is a second group or total. */
const SMALLEST_RIVAL = 0.25;
const NEAR_TOTAL = 0.8;

function hasSample(studyType: StudyType): boolean {
  const design = DESIGN_OF_STUDY_TYPE[studyType];
  if (design === "other") return OTHER_STUDIES_OF_PEOPLE.includes(studyType);
  return design !== "review" && design !== "meta-analysis" && studyType !== "case-report";
}

/** Whether a count is one of the groups that add up to the total. */
function isShareOf(total: number, share: Headcount, headcounts: Headcount[]): boolean {
  const others = headcounts.filter((other) => other !== share).map(({ count }) => count);
  const rest = total - share.count;
  return others.some((count, index) => count === rest || others.includes(rest - count, index + 1));
}

function isRival(total: number, other: Headcount, headcounts: Headcount[]): boolean {
  if (other.kind === "followed") return true;
  const isNearTotal = other.kind === "described" && other.count > total * NEAR_TOTAL;
  return (other.kind === "total" || isNearTotal) && !isShareOf(total, other, headcounts);
}

/**
 * The number of people studied, when the abstract prints it as one number. Null when totals
 * compete (enrolled and analysed) or it would take a sum: no figure beats a wrong one.
 */
export function readSampleSize(
  record: Pick<PubmedRecord, "sections">,
  studyType: StudyType | null,
): number | null {
  if (studyType && !hasSample(studyType)) return null;
  const texts = record.sections
    .filter((section) => REPORTING_ROLES.includes(sectionRole(section)))
    .map(({ text }) => text);
  const headcounts = findHeadcounts(texts).filter(({ kind }) => kind !== "screened");
  const total = headcounts.reduce((most, { count }) => Math.max(most, count), 0);
  const isStated = headcounts.some(
    ({ count, kind }, index) =>
      count === total &&
      (kind === "total" || kind === "followed" || (kind === "described" && index === 0)),
  );
  if (!isStated || total < 2) return null;

  const rivals = [
    ...findRemainders(texts),
    ...headcounts.filter((other) => isRival(total, other, headcounts)).map(({ count }) => count),
  ];
  return rivals.some((count) => count < total && count > total * SMALLEST_RIVAL) ? null : total;
}
