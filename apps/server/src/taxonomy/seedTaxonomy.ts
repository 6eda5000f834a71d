import { CORE_JOURNALS, FORMER_CORE_JOURNALS } from "./seed/coreJournals";
import { ARTHROPLASTY, INFECTION, ONCOLOGY, PEDIATRICS } from "./seed/disciplines";
import { BASIC_SCIENCE, GENERAL } from "./seed/foundations";
import { SPORTS, TRAUMA } from "./seed/injuries";
import { FOOT_ANKLE, HIP, KNEE } from "./seed/lowerLimb";
import {
  ADJACENT_JOURNALS,
  FORMER_ADJACENT_JOURNALS,
  GENERAL_JOURNALS,
} from "./seed/otherJournals";
import { SPINE } from "./seed/spine";
import { HAND_WRIST, SHOULDER_ELBOW } from "./seed/upperLimb";
import type { Taxonomy } from "./taxonomy";

/** The rows of a new database. Journal ids, ISSNs and MeSH 2024 headings are courtesy of NLM. */
export const SEED_TAXONOMY: Taxonomy = {
  subspecialties: [
    KNEE,
    SPORTS,
    ARTHROPLASTY,
    HIP,
    SHOULDER_ELBOW,
    SPINE,
    TRAUMA,
    FOOT_ANKLE,
    HAND_WRIST,
    PEDIATRICS,
    INFECTION,
    ONCOLOGY,
    BASIC_SCIENCE,
    GENERAL,
  ].map((subspecialty, index) => ({ ...subspecialty, order: index + 1 })),
  journals: [
    ...CORE_JOURNALS,
    ...FORMER_CORE_JOURNALS,
    ...ADJACENT_JOURNALS,
    ...FORMER_ADJACENT_JOURNALS,
    ...GENERAL_JOURNALS,
  ],
};
