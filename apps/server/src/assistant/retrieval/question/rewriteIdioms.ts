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
  [/\b(?:total )?(?:hips?|knees?)(?: and | or |\/)(?:total )?(?:hip|knee)/i, "hip or knee"],
  [/\bT[HK][AR](?: and | or |\/)T[HK][AR]\b/i, "hip or knee arthroplasty"],
  [
    /\b(?:wait(?:ing)? (?:before|for|with|to)|delaying|postponing|putting off)(?= (?:\w+ )?(?:surg|operat|repair|reconstruct|fix))/i,
    "delayed",
  ],
  [/\b(?:likely|prone) to (?:get |have )?/i, "increase "],
  [/\b(?:in[- ]person|face[- ]to[- ]face)\b/i, ""],
  [/\b(?:e\.g|i\.e)\./gi, ""],
  [/\bsafe to\b/i, "to"],
  [/\b(?:when|while) (?=\w+ing\b)/gi, "during "],
  [/\bGLP-?1(?: receptor)?(?: agonists?| RAs?)?/gi, "GLP"],
  [/\b(?:when|how soon) (?:can|do|will) (\w+) (return.*)/i, "$2 in $1"],
  [
    /\b((?:surgery|reconstruction|repair) (?:or|vs\.?|versus|better than)) (?:a )?(?:cast(?:ing)?|rehab\w*|physio\w*|physical therapy)/i,
    "$1 non-operative",
  ],
  [
    /\b(?:cast(?:ing)?|rehab\w*|physio\w*|physical therapy) ((?:or|vs\.?|versus|better than) (?:surgery|reconstruction|repair))/i,
    "non-operative $1",
  ],
  [/\b(?:with|to|than|vs\.?|versus) other (?:operations|surgeries)/i, ""],
  [
    /\b((?:improve|affect|worsen|change|influence|on)s? (?:the )?(?:results?|outcomes?|success)) of\b/i,
    "$1 in",
  ],
  [/\bas (?:good|well|effective) as\b|\bcompare[ds]? (?:with|to)\b/gi, "versus"],
  [
    /\bimprove (?=(?:total )?\w+ (?:arthroplasty|replacement|reconstruction|repair|surgery)|T[HK]A)/i,
    "help in ",
  ],
  [/\b(organisms|bacteria|pathogens) cause\b/i, "$1 in"],
  [/\bwear(?:ing)? an? /gi, ""],
  [/\blet(?:['’]s| me| us)\b/gi, ""],
  // After a noun, "let" is the verb and not the tenodesis.
  [
    /(?<=\w )(?<!\b(?:an?|the|of|with|without|plus|and|or|vs|[Dd]oes|[Ii]s|add|adding|about) )lets?\b/g,
    "allow",
  ],
];

/** Rewrites idioms and elliptical pairs ("single or double bundle") in vocabulary terms. */
export function rewriteIdioms(text: string): string {
  return REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}
