import { cue } from "../cue";
import { findProspectiveDesign } from "../designs/observational";
import { because, type LevelFinding } from "../finding";
import type { Wording } from "../wording";

const CONSECUTIVE = cue`(?<!non )consecutive(?:ly)?`;
const BLINDED = cue`(?<!not )blinded; (?<!not )masked`;
const REFERENCE = cue`reference standard; gold standard`;
const INCEPTION = cue`inception cohort`;

/** Level I takes consecutive patients, tested prospectively and blind against a reference. */
export function estimateDiagnosticLevel(wording: Wording): LevelFinding {
  const prospective = findProspectiveDesign(wording);
  const safeguards = [CONSECUTIVE, BLINDED, REFERENCE].map((safeguard) => wording.find(safeguard));
  return safeguards.every(Boolean)
    ? because(1, prospective, ...safeguards)
    : because(2, prospective);
}

/** Level I takes patients enrolled at the same point of their disease. */
export function estimatePrognosticLevel(wording: Wording): LevelFinding {
  return because(1, wording.findOwn(INCEPTION));
}
