import type { StandInWork } from "../orcid/researcher";
import { CAREER_SUBJECTS } from "./careerSubjects";
import { JOURNALS_BY_KEY } from "./journals";
import { occasionalAuthor, type SampleResearcher } from "./researchers";

/** The length is coprime with a field's five subjects, so no title repeats within 55 works. */
const TITLE_TEMPLATES = [
  "Early complications of %: a single-center series",
  "Patient-reported outcomes two years after %",
  "Risk factors for reoperation after %",
  "The learning curve of %",
  "Return to work after %: a prospective cohort study",
  "Outcome reporting in trials of %: a systematic review",
  "Does surgeon volume affect the results of %? A registry study",
  "Accelerated versus standard rehabilitation after %: a randomized trial",
  "What patients expect from %: a qualitative study",
  "Cost-effectiveness of %",
  "Ten-year results of % in a multicenter cohort",
];
/** Output grows over a career, with a pause for fellowship. */
const WORK_COUNTS_BY_CAREER_YEAR = [1, 1, 2, 0, 2, 3, 2, 4, 3, 5, 4, 6, 5, 7];
const MIN_CAREER_YEARS = 6;
const EARLY_WORK_COUNT = 4;

function listWorkYears(seed: number, currentYear: number): number[] {
  const maxYears = WORK_COUNTS_BY_CAREER_YEAR.length;
  const yearCount = maxYears - ((seed * 4 + 2) % (maxYears - MIN_CAREER_YEARS + 1));
  return WORK_COUNTS_BY_CAREER_YEAR.slice(0, yearCount).flatMap((workCount, index) =>
    Array<number>(workCount).fill(currentYear - yearCount + index),
  );
}

/** Invented works from before `currentYear`, newest first. PubMed's stand-in has none of them. */
export function buildCareer(
  researcher: SampleResearcher,
  seed: number,
  currentYear: number,
): StandInWork[] {
  const { journal: fieldJournal, subjects } = CAREER_SUBJECTS[researcher.field];
  const journalKeys = [
    fieldJournal,
    "boneJoint",
    fieldJournal,
    "open",
    fieldJournal,
    "boneJoint",
  ] as const;
  const owner = { name: `${researcher.foreName} ${researcher.lastName}` };

  const works = listWorkYears(seed, currentYear).map((year, index) => {
    const variant = seed + index;
    const template = TITLE_TEMPLATES[index % TITLE_TEMPLATES.length]!;
    const journal = JOURNALS_BY_KEY[journalKeys[variant % journalKeys.length]!];
    const { foreName, lastName } = occasionalAuthor(variant * 5);
    const colleague = { name: `${foreName} ${lastName}` };
    const isFirstAuthor = index < EARLY_WORK_COUNT || variant % 4 === 0;
    return {
      title: template.replace("%", subjects[variant % subjects.length]!),
      // Real records mix full and abbreviated journal names.
      journal: variant % 5 === 0 ? journal.abbreviation : journal.name,
      year,
      doi: `10.5555/career.${seed}.${index}`,
      contributors: isFirstAuthor ? [owner, colleague] : [colleague, owner],
    };
  });
  return works.toReversed();
}
