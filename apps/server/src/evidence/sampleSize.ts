import { DESIGN_OF_STUDY_TYPE, type StudyType } from "@lamella/contract";

import type { PubmedRecord } from "../pubmed/record";
import { type SectionRole, sectionRole } from "../text/sectionRoles";
import { type Headcount, findHeadcounts } from "./sampleSizeMentions";

const OTHER_STUDIES_OF_PEOPLE: StudyType[] = [
  "cross-sectional",
  "survey",
  "qualitative-study",
  "diagnostic-study",
  "validation-study",
];
const REPORTING_ROLES: (SectionRole | null)[] = [null, "design", "methods", "results"];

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

/**
 * The number of people studied, when the abstract prints it as one number. Null when totals
 * compete (enrolled and analysed) or it would take a sum: no figure beats a wrong one.
 */
export function readSampleSize(
  record: Pick<PubmedRecord, "sections">,
  studyType: StudyType | null,
): number | null {
  if (studyType && !hasSample(studyType)) return null;
  const headcounts = record.sections
    .filter((section) => REPORTING_ROLES.includes(sectionRole(section)))
    .flatMap(({ text }) => findHeadcounts(text))
    .filter(({ kind }) => kind !== "screened");
  const total = Math.max(...headcounts.map(({ count }) => count));
  const isStated = headcounts.some(
    ({ count, kind }, index) =>
      count === total &&
      (kind === "total" || (index === 0 && (kind === "plain" || kind === "followed"))),
  );
  const isContested = headcounts.some(
    (other) =>
      other.count < total &&
      other.count > total / 5 &&
      (other.kind === "followed" ||
        (other.kind === "total" && !isShareOf(total, other, headcounts))),
  );
  return isStated && !isContested && total > 1 ? total : null;
}
