import { cue } from "../cue";
import { because, type DesignFinding } from "../finding";
import { ANYWHERE, STUDY } from "../passages";
import type { Mention, Wording } from "../wording";
import { weighComparison } from "./comparison";
import { findHeadCount } from "./people";
import { readNonrandomizedTrial } from "./trials";

const CASE_CONTROL = cue`case control(?:led)?(?: study)?; cases (?:and|were matched (?:to|with)) (?:\w+ ){0,3}controls; (?<! )cases\)[^.]{1,120}controls; case group … control group`;
const DATABASE = cue`
  national ~ (?:database|registry|register|sample|data ?bank); nationwide ~ (?:database|registry|register|sample|study|cohort|analysis)
  claims (?:data\w*|analysis); administrative (?:\w+ )?data\w*; insurance (?:\w+ )?database; database (?:study|analysis)
  arthroplasty regist(?:er|ry); joint replacement registry; ligament regist(?:er|ry); fracture regist(?:er|ry); regist(?:er|ry) (?:based|study|analysis)
  pearldiver; trinetx; nsqip; marketscan; medicare (?:\w+ )?(?:data\w*|beneficiaries); seer; premier healthcare; national surgical quality improvement
  national electronic (?:injury )?surveillance system; neiss; epic cosmos; quality outcomes database; statewide ~ database`;
const RETROSPECTIVE = cue`retrospective(?:ly)?(?: cohort| comparative)?(?: study)?; chart review; records were reviewed; historical (?:controls?|cohort)`;
/** A later look at "prospectively collected" data is retrospective: the question came afterwards. */
const PROSPECTIVE = cue`
  prospective(?! (?:\w+ )?(?:data\w*|regist\w+))(?: cohort| comparative| observational)?(?: study)?
  (?<!(?:collected|recorded|gathered) )prospectively(?! (?:collect|maintain|gather|record|acquir|obtain|regist|kept|enter))
  inception cohort; longitudinal (?:cohort|study)`;

export function findProspectiveDesign(wording: Wording): Mention | undefined {
  return wording.findOwn(RETROSPECTIVE, STUDY) ? undefined : wording.findOwn(PROSPECTIVE, ANYWHERE);
}

function readCohort(wording: Wording, comparison: Mention | undefined): DesignFinding {
  const prospective = findProspectiveDesign(wording);
  return (
    because("database-study", prospective ? undefined : wording.findOwn(DATABASE)) ??
    because("retrospective-cohort", wording.findOwn(RETROSPECTIVE, STUDY), comparison) ??
    readNonrandomizedTrial(wording) ??
    because("prospective-cohort", prospective, comparison) ??
    because("cohort", comparison)
  );
}

/** Tells apart the studies of people whose treatment chance did not decide. */
export function readObservationalStudy(
  wording: Wording,
  people: Mention | undefined,
): DesignFinding {
  const caseControl = because("case-control", wording.findOwn(CASE_CONTROL));
  if (caseControl) return caseControl;
  const { comparesGroups, sign } = weighComparison(wording);
  if (comparesGroups) return readCohort(wording, sign);
  return (
    because("case-series", sign) ??
    because("database-study", wording.findOwn(DATABASE)) ??
    because("case-series", people && (findHeadCount(wording) ?? people))
  );
}
