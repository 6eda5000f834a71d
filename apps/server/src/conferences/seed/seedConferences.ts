import type { ConferenceSeed } from "./conferenceSeed";
import { DATED_GENERAL } from "./datedGeneral";
import { DATED_SPECIALTY } from "./datedSpecialty";
import { UNDATED_GENERAL } from "./undatedGeneral";
import { UNDATED_SPECIALTY } from "./undatedSpecialty";

/** Dates are those published as of January 2027, never estimates. Subspecialties are model-labelled. */
export const SEED_CONFERENCES: ConferenceSeed[] = [
  ...DATED_GENERAL,
  ...DATED_SPECIALTY,
  ...UNDATED_GENERAL,
  ...UNDATED_SPECIALTY,
];
