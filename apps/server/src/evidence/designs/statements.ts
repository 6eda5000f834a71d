import { cue } from "../cue";
import { because, type DesignFinding } from "../finding";
import { ANYWHERE, HEADLINE } from "../passages";
import type { Mention, Wording } from "../wording";
import { findPeople } from "./people";

const PROTOCOL_TITLE = cue`
  study protocol; trial protocol; review protocol; research protocol; analysis protocol
  protocol (?:for|of) (?:an?|the) … (?:trial|study|review|meta analysis|rct|cohort)
  rationale,? (?:and )?(?:study )?design; design (?:and )?rationale; statistical analysis plan`;
const PLANNED = cue`
  will be (?:randomi[sz]ed|randomly|recruited|enrolled|allocated|searched)
  will (?:recruit|enroll?|randomi[sz]e|search); primary (?:outcome|endpoint)s? (?:measures? )?will be
  describes? the (?:study )?protocol (?:of|for) (?:an?|the) ~ (?:trial|study)`;
const OPINION_TITLE = cue`
  editorial; commentary; comments? on; letter to the editor; letter regarding; reply to; in reply
  response to (?:the )?(?:letter|comment); corr insights; viewpoint; in memoriam
  presidential address`;
const OPINION = cue`this (?:editorial|commentary|viewpoint|essay|opinion (?:piece|paper|article))`;
const GUIDELINE_TITLE = cue`
  practice guidelines?; appropriate use criteria; appropriateness criteria
  guidelines? (?:for|on|summary|update); position (?:statement|paper); recommendations (?:of|from) the`;
const STUDY_OF_GUIDELINES = cue`
  adheren\w+; complian\w+; concordan\w+; implement\w+; apprais\w+; quality; impact; chatgpt
  language models?; review of; survey; effects?; meta analysis; trial; study`;
const CONSENSUS_TITLE = cue`
  consensus (?:statements?|study|recommendations?|guidelines?|on|conference|report); delphi
  expert consensus; formal consensus; international consensus(?! meeting)`;
const CONSENSUS = cue`
  delphi (?:method\w*|process|technique|study|consensus|survey|approach|rounds?|panel)
  modified delphi; nominal group technique`;
const BIBLIOMETRICS = cue`
  bibliometric\w*; scientometric\w*; most (?:frequently |highly )?cited (?:articles|papers|studies|publications)
  citation analysis; vosviewer; citespace; altmetric`;
const POOLED = cue`meta analysis`;

/** A clinical study may use a Delphi round only to agree on its definitions. */
function findConsensusMethod(wording: Wording): Mention | undefined {
  const method = wording.findOwn(CONSENSUS);
  return method && !findPeople(wording) ? method : undefined;
}

/** Papers that plan, judge or count studies, and so borrow the words of every other design. */
export function readStatement(wording: Wording): DesignFinding {
  const guideline = wording.find(GUIDELINE_TITLE, HEADLINE);
  return (
    because("opinion", wording.find(OPINION_TITLE, HEADLINE) ?? wording.find(OPINION, ANYWHERE)) ??
    because("protocol", wording.find(PROTOCOL_TITLE, HEADLINE) ?? wording.find(PLANNED)) ??
    because(
      "bibliometric-study",
      wording.find(POOLED, HEADLINE) ? undefined : wording.find(BIBLIOMETRICS),
    ) ??
    because(
      "consensus",
      wording.findOwn(CONSENSUS_TITLE, HEADLINE) ?? findConsensusMethod(wording),
    ) ??
    (guideline && !wording.find(STUDY_OF_GUIDELINES, HEADLINE)
      ? because("guideline", guideline)
      : undefined)
  );
}
