import { applyReplacements, type Replacement } from "./replacements";

/** Matches `abbreviation` only before a value: OR is also the operating room, HR the heart rate. */
function buildValuePattern(abbreviation: string): RegExp {
  return new RegExp(`\\b${abbreviation}(?=[\\])]?(?: of| was)?[ ,:;=~<>≤≥([]*-? ?\\d)`, "g");
}

/** As `buildValuePattern`, but the value must be a decimal. */
function buildRatioPattern(abbreviation: string): RegExp {
  return new RegExp(`\\b${abbreviation}(?=[\\])]?(?: of| was)?[ ,:=<>≤≥([]*\\d+\\.\\d)`, "g");
}

const REPLACEMENTS: Replacement[] = [
  // "odds ratio [OR]" would otherwise be said twice.
  [
    /(ratios?|risks?|intervals?|differences?|deviations?|range) ?[([](?:a?[OHR]R|Cr?I|[SW]?MD|SD|IQR)s?[)\]]/gi,
    "$1",
  ],
  [/(intervals?),? Cr?I\b/g, "$1"],
  [/(Cr?I) ?[([](?:confidence|credible) intervals?[)\]]/g, "$1"],
  // Bounds printed as "CI 1.2, 3.4".
  [
    /((?:Cr?I|(?:confidence|credible) intervals?)[ ,:=([]*(?:- ?)?\d[\d.]*%?)[,;] (?=(?:- ?)?\d[\d.]*%?[)\],;])/g,
    "$1 to ",
  ],
  [/\bCI ?(9[059]) ?%(?! ?(?:-|to))/g, "$1% CI"],
  [/%[ -]?CI(s?)(?![A-Za-z])/g, "% confidence interval$1 "],
  [buildValuePattern("CI"), "confidence interval "],
  [/\bCrI\b/g, " credible interval"],
  [buildRatioPattern("[aA]OR"), "adjusted odds ratio "],
  [buildRatioPattern("[aA]HR"), "adjusted hazard ratio "],
  [buildRatioPattern("aRR"), "adjusted risk ratio "],
  [buildRatioPattern("OR"), "odds ratio "],
  [buildRatioPattern("HR"), "hazard ratio "],
  [buildRatioPattern("RR"), "risk ratio "],
  [buildRatioPattern("IRR"), "incidence rate ratio "],
  [buildValuePattern("MD"), "mean difference "],
  [buildValuePattern("RD"), "risk difference "],
  [buildValuePattern("SD"), "standard deviation "],
  [buildRatioPattern("ES"), "effect size "],
  [/\b(pooled|significant) MD\b/g, "$1 mean difference"],
  [/\bSMD(s?)\b/g, "standardized mean difference$1"],
  [/\bWMD(s?)\b/g, "weighted mean difference$1"],
  [/\bIQR\b/g, "interquartile range"],
  [/\bNNT\b/g, "number needed to treat"],
  [/(\b[IRr]|[χη])(?:\^?2|\(2\))(?=[ :]*[=<>≤≥]|:? \d)/g, "$1 squared"],
  [/\b[Pp] ?= ?(?:NS\b|n\.s\.|ns\b)|\bn\.s\./g, "not significant"],
  [/\bp(?= ?[=<>≤≥]|[ -]value)/g, "P"],
];

export function expandStatistics(text: string): string {
  return applyReplacements(text, REPLACEMENTS);
}
