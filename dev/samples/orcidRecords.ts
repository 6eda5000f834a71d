import type { StandInResearcher } from "../orcid/researcher";
import { buildCareer } from "./careers";
import {
  buildSampleOrcid,
  findSampleOrcid,
  SAMPLE_RESEARCHERS,
  type SampleResearcher,
} from "./researchers";

/** ORCID's fictional example researcher, whose iD the app shows as a hint. */
const EXAMPLE_RESEARCHER: SampleResearcher = {
  orcid: "0000-0002-1825-0097",
  foreName: "Josiah",
  lastName: "Carberry",
  field: "arthroplasty",
  institution: "Lakemont Orthopedic Institute",
};

/** Records without works: namesakes in other fields, a private name, and each unreadable state. */
const SPECIAL_RECORDS: Omit<StandInResearcher, "orcid">[] = [
  { foreName: "Wei", lastName: "Chen", institutions: ["Harbor Point School of Oceanography"] },
  { foreName: "Mariana", lastName: "Goncalves", institutions: ["Instituto Agrário do Vale Alto"] },
  { foreName: "Chidi", lastName: "Okafor" },
  { foreName: null, lastName: null },
  { state: "locked" },
  { state: "deactivated" },
  { mergedInto: findSampleOrcid("Okafor") },
];
const FIRST_SPECIAL_INDEX = 900;

/** The sample researchers' ORCID records, with the works that precede the sample papers. */
export function buildSampleRecords(now: Date): StandInResearcher[] {
  const careerRecords = [...SAMPLE_RESEARCHERS, EXAMPLE_RESEARCHER].map((researcher, index) => ({
    orcid: researcher.orcid,
    foreName: researcher.foreName,
    lastName: researcher.lastName,
    // ORCID names an institution without its address.
    institutions: researcher.institution.split(",", 1),
    works: buildCareer(researcher, index, now.getUTCFullYear()),
  }));
  const specialRecords = SPECIAL_RECORDS.map((record, index) => ({
    ...record,
    orcid: buildSampleOrcid(FIRST_SPECIAL_INDEX + index),
  }));
  return [...careerRecords, ...specialRecords];
}
