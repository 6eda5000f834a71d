const REWRITES: [RegExp, string][] = [
  [/\bhow long (?:do|does|will|can) (.+) last\b/i, "survival in $1"],
  [/\b(?:play(?:ing)?(?: sports?)?|sports?) again\b/i, "return to sport"],
  [
    /\b(single|double|one|two|mobile|fixed)-? (vs\.?|versus|or|and|(?:better|worse) than) (\w+)[- ](bundle|row|stage|bearing)/i,
    "$1 $4 $2 $3 $4",
  ],
  [
    /\b(kinematic|mechanical|anterior|posterior|lateral|spinal|general) (vs\.?|versus|or|and|(?:better|worse) than) (\w+) (alignment|approach|ana?esthesia)/i,
    "$1 $4 $2 $3 $4",
  ],
  [/\b(PRP|plasma|acid|steroid|corticosteroid|cortisone|cell) (?:injection|shot)s?\b/gi, "$1"],
  [/\bGLP-?1(?: receptor)?(?: agonists?| RAs?)?/gi, "GLP"],
  [/\b(?:when|how soon) (?:can|do|will) (\w+) (return.*)/i, "$2 in $1"],
  [
    /\b((?:surgery|reconstruction|repair) (?:or|vs\.?|versus|better than)) (?:a )?(?:cast(?:ing)?|rehab\w*|physio\w*|physical therapy)/i,
    "$1 non-operative",
  ],
  [/\bas (?:good|well|effective) as\b|\bcompare[ds]? (?:with|to)\b/gi, "versus"],
  [
    /\bimprove (?=(?:total )?\w+ (?:arthroplasty|replacement|reconstruction|repair|surgery)|T[HK]A)/i,
    "help in ",
  ],
  [/\b(organisms|bacteria|pathogens) cause\b/i, "$1 in"],
  [/\bwear(?:ing)? an? /gi, ""],
  [/\blet(?:['’]s| me| us)\b/gi, ""],
];

/** Rewrites idioms and elliptical pairs ("single or double bundle") in vocabulary terms. */
export function rewriteIdioms(text: string): string {
  return REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}
