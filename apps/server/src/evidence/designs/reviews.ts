import { cue } from "../cue";
import { because, type DesignFinding } from "../finding";
import { ANYWHERE, HEADLINE, STUDY } from "../passages";
import type { Wording } from "../wording";

const SYSTEMATIC = cue`
  systematic (?:\w+ ){0,2}(?:review|search|overview); systematically (?:review|search)\w*
  systemic review; umbrella review; overview of (?:systematic )?reviews; prisma
  preferred reporting items; cochrane review; evidence synthesis`;
const THIS_SYSTEMATIC = cue`(?<=(?:this|our|present|current) )systematic review; (?<=(?:this|our|present|current) )meta analysis`;
const SCOPING = cue`scoping (?:\w+ )?review; evidence map(?:ping)?; mapping review`;
const LITERATURE_SEARCH = cue`
  pubmed; medline; embase; cochrane; web of science; cinahl
  literature (?:search\w*|was searched); search of the (?:\w+ )?literature
  databases were (?:\w+ )?searched; electronic databases
  studies (?:were included|met (?:the |our )?(?:inclusion|eligibility)); included (?:studies|trials|articles)
  trials (?:were included|met (?:the |our )?inclusion); articles (?:were (?:included|selected|screened)|met); eligible (?:studies|trials|articles)`;
const NETWORK = cue`network meta ?analys[ie]s; mixed treatment comparisons?`;
const META_ANALYSIS = cue`(?<!items for (?:systematic reviews? (?:and|&) )?)meta ?analysis; meta analy(?:tic\w*|[sz]ed); meta regression`;
const POOLING = cue`
  meta analyses (?:were|was|showed|revealed|using|indicated); (?<=(?:performed|conducted) )meta analyses
  random effects? (?:model\w*|meta analyses); fixed effects? model\w*; revman; review manager; forest plots?
  pooled ~ (?:estimates?|rates?|analys[ie]s|effects?|odds|risks?|prevalence|incidence|sensitivity|proportions?|differences?|results)
  (?<=(?:were|was|we) )pooled; standardi[sz]ed mean differences?; weighted mean differences?; smd; wmd; pooling; mantel haenszel
  risk ratios?; rr … 95%; mean difference … 95%; quantitative (?:review|synthesis)`;
const NO_POOLING = cue`
  without (?:\w+ )?(?:pooling|meta analysis); (?<=(?:data|results|studies|outcomes) (?:were|could) )not (?:be )?pooled
  preclud\w+ (?:\w+ ){0,2}(?:pooling|meta analysis); too \w+ (?:to|for) (?:\w+ ){0,2}(?:pool(?:ing|ed)?|meta analysis)`;
const NARRATIVE_NAME = cue`narrative (?:\w+ )?review; non ?systematic review; clinical review; current concepts?`;
const NARRATIVE_TITLE = cue`
  (?<!(?:retrospective|chart|records?|case|year|database|institutional|cent(?:er|re)|cohort|radiographic|peer) )review(?! of (?:\d+|our))
  overview; update; state of the art; what(?:'s| is) new; current (?:evidence|status|trends|perspectives?|management)
  recent advances; advances in; primer`;
const THIS_REVIEW = cue`this (?:(?!retrospective|chart)\w+ )?review; our review; we review`;
const NARRATIVE = cue`
  this (?:(?!retrospective|chart)\w+ ){0,2}(?:review|overview|chapter); present review; current review; review article
  (?<=(?:this|the|present) )article (?:\w+ ){0,2}(?:review|discuss|summari[sz]e|outline|provide|highlight|focus|explore|cover|address|examine)(?:s|es)?
  (?<=(?:this|the|present) )paper (?:\w+ ){0,2}(?:review|discuss|summari[sz]e|outline|highlight|focus)(?:s|es)?
  this (?:article|paper) is to (?:review|discuss|summari[sz]e|outline)
  we (?:\w+ )?(?:review|discuss|summari[sz]e|outline|highlight); authors (?:review|discuss|summari[sz]e)
  are (?:\w+ )?(?:reviewed|discussed|summari[sz]ed|outlined); is (?:reviewed|discussed); overview of
  review(?:s|ed)? (?:of )?(?:the )?(?:\w+ ){0,2}(?:literature|evidence|knowledge); literature review
  summari[sz]es? (?:the )?(?:current|recent|available|existing)`;

function readPooling(wording: Wording): DesignFinding {
  if (wording.find(NO_POOLING, STUDY) && !wording.findOwn(META_ANALYSIS, HEADLINE)) return;
  return (
    because("network-meta-analysis", wording.findOwn(NETWORK, STUDY)) ??
    because(
      "meta-analysis",
      wording.findOwn(META_ANALYSIS, ANYWHERE) ?? wording.findOwn(POOLING, STUDY),
    )
  );
}

/** A review with a search behind it. Pooling, not the name alone, makes a meta-analysis. */
export function readSystematicReview(wording: Wording): DesignFinding {
  const scoping = wording.findOwn(SCOPING, ANYWHERE);
  const named =
    scoping ??
    wording.findOwn(SYSTEMATIC) ??
    wording.findOwn(META_ANALYSIS) ??
    wording.find(THIS_SYSTEMATIC, ANYWHERE);
  const review = named ?? wording.find(LITERATURE_SEARCH, STUDY);
  if (!review) return;
  const narrative = wording.find(NARRATIVE_NAME, named?.place === "title" ? HEADLINE : ANYWHERE);
  return (
    because("scoping-review", scoping) ??
    because("review", narrative) ??
    readPooling(wording) ??
    because("systematic-review", review)
  );
}

export function readAvowedReview(wording: Wording): DesignFinding {
  const title = wording.find(NARRATIVE_NAME, HEADLINE) ?? wording.find(NARRATIVE_TITLE, HEADLINE);
  return because("review", title ?? wording.find(THIS_REVIEW, ANYWHERE));
}

export function readNarrativeReview(wording: Wording): DesignFinding {
  return because("review", wording.find(NARRATIVE, ANYWHERE));
}
