import { cue } from "../cue";
import { because, type DesignFinding } from "../finding";
import { HEADLINE, STUDY } from "../passages";
import type { Wording } from "../wording";

/** Donor and animal tissue is also implanted in patients. */
const NOT_A_GRAFT = String.raw`(?! (?:\w+ )?(?:\w*grafts?|donors?|derived|collagen|patch|serum|thrombin|bites?|o?estrogens?|transplant\w*))`;

const CADAVER = cue`
  cadaver(?:s|ic)?${NOT_A_GRAFT}(?: (?:study|specimens|knees|shoulders|model))?; embalmed; body donors
  fresh frozen ~ (?:specimens|knees|shoulders|limbs); anatomic(?:al)? dissections?
  limbs were dissected; specimens were dissected`;
const ANIMAL = cue`
  rats?; mice; mouse; murine; rabbits?; sheep; goats?; dogs; beagles?; pigs; piglets; minipigs?; horses; cats
  zebrafish; monkeys; rodents?; animal (?:model|study|experiments?); animals were
  canine${NOT_A_GRAFT}; equine${NOT_A_GRAFT}; ovine model`;
const BENCH = cue`
  laboratory study; basic science study; in vitro(?! fertili); ex vivo; sawbones?; bench(?:top| test\w*)
  porcine${NOT_A_GRAFT}; bovine${NOT_A_GRAFT}; ovine
  biomechanical(?:ly)? test\w*; load(?:ed)? to failure; cyclic(?:al|ally)? load\w*; testing machine; mechanical testing
  synthetic (?:bone models?|bones|femora|femurs|tibiae?|humeri); composite (?:femora|femurs|tibiae|humeri)
  cell (?:lines?|cultures?|viability|proliferation); cells were; western blot\w*; knock(?:down|out)
  osteogenic differentiation; chondrocytes; osteoblasts; osteoclast(?:s|ogenesis); signal+ing pathways?; hydrogels?
  rna seq\w*; transcriptom\w+; phantoms?(?! limb| pain); wear simulator; electron microscopy
  retrieval (?:analysis|study); retrieved (?:\w+ )?(?:liners|inserts|implants|components); biofilms? (?:were|was); scaffolds? (?:were|was); cytocompatib\w+`;
const SIMULATION = cue`
  finite element(?: (?:analysis|study|models?))?; in silico; computational (?:model\w*|study|analysis|simulations?)
  computer (?:simulations?|model\w*); musculoskeletal (?:model\w*|simulations?); simulation study; numerical (?:model\w*|simulations?)`;
const BIOMECHANICS = cue`biomechanical (?:study|comparison|analysis|evaluation|investigation|effects?|assessment)`;
const CLINICAL = cue`
  patients (?:who )?(?:underwent|received|undergoing|treated); patients were; consecutive patients; \d+ (?:\w+ ){0,2}(?:patients|participants|women|children|volunteers)
  participants were; subjects were; women were; placebo
  retrospective\w*; year old (?:man|woman|boy|girl|male|female)`;
const FOLLOW_UP = cue`follow up`;
const PATIENTS_RANDOMIZED = cue`patients (?:\(n ?= ?\d+\) )?were random\w+`;
const TRIAL = cue`randomi[sz]ed ~ trial`;
const CALLS_ITSELF_LABORATORY = cue`
  laboratory study; basic science; cadaver(?:ic)? (?:\w+ )?study; finite element; in vitro study; simulation study
  rats?; mice; mouse; rabbits?`;

function readMaterial(wording: Wording): DesignFinding {
  return (
    because("simulation-study", wording.find(SIMULATION, HEADLINE)) ??
    because("cadaver-study", wording.findOwn(CADAVER)) ??
    because("animal-study", wording.findOwn(ANIMAL)) ??
    because("simulation-study", wording.findOwn(SIMULATION)) ??
    because("laboratory-study", wording.findOwn(BENCH) ?? wording.find(BIOMECHANICS, HEADLINE))
  );
}

/** Work on cadavers, animals, cells or models, however the specimens were allocated. */
export function readLaboratoryStudy(wording: Wording): DesignFinding {
  const material = readMaterial(wording);
  if (!material || wording.find(PATIENTS_RANDOMIZED)) return;
  if (wording.find(CALLS_ITSELF_LABORATORY, HEADLINE)) return material;
  const titledTrial = material.value === "laboratory-study" && wording.find(TRIAL, HEADLINE);
  const followed = material.value !== "animal-study" && wording.find(FOLLOW_UP, STUDY);
  return titledTrial || followed || wording.find(CLINICAL, STUDY) ? undefined : material;
}
