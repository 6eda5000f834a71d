const STEMMED_SUFFIXES = "al ation ative ence ility ing ion itis ity ive ized ment".split(" ");

const BRITISH_TO_AMERICAN = Object.entries({
  aemi: "emi",
  aesth: "esth",
  centre: "center",
  fibre: "fiber",
  haem: "hem",
  isation: "ization",
  ised: "ized",
  oedem: "edem",
  paedi: "pedi",
  tumour: "tumor",
});

/** Completes a partial suffix, because the prefix "dislocat" doesn't match the lexeme "disloc". */
export function listCompletions(prefix: string): string[] {
  return STEMMED_SUFFIXES.flatMap((suffix) =>
    [...suffix].flatMap((_, length) =>
      length > 0 && prefix.endsWith(suffix.slice(0, length)) ? [prefix + suffix.slice(length)] : [],
    ),
  );
}

export function toAmericanSpelling(lowercaseText: string): string {
  return BRITISH_TO_AMERICAN.reduce(
    (text, [britishForm, americanForm]) => text.replaceAll(britishForm, americanForm),
    lowercaseText,
  );
}

/** Returns `phrase` with its American and British spellings. An invalid variant matches nothing. */
export function listSpellings(phrase: string): string[] {
  const original = phrase.toLowerCase();
  let british = original;
  for (const [britishForm, americanForm] of BRITISH_TO_AMERICAN) {
    if (!original.includes(britishForm)) british = british.replaceAll(americanForm, britishForm);
  }
  return [...new Set([original, toAmericanSpelling(original), british])];
}
