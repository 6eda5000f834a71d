const UNITS =
  "one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen".split(
    " ",
  );
const TENS = "twenty thirty forty fifty sixty seventy eighty ninety".split(" ");

const VALUES = new Map([
  ...UNITS.map((word, index) => [word, index + 1] as const),
  ...TENS.map((word, index) => [word, (index + 2) * 10] as const),
]);

const BELOW_HUNDRED = `(?:(?:${TENS.join("|")})(?:[-‐ ](?:${UNITS.slice(0, 9).join("|")}))?|${UNITS.join("|")})\\b`;
const BELOW_THOUSAND = `${BELOW_HUNDRED}(?:[- ]hundred(?:[- ](?:and[- ])?${BELOW_HUNDRED})?)?`;

/** Pattern source for a whole number in digits or words. Use it without regard to case. */
export const WHOLE_NUMBER = String.raw`(?:\d{1,3}(?:[,\s]\d{3})+\b|\d+\b|${BELOW_THOUSAND}(?: thousand,?(?: (?:and )?${BELOW_THOUSAND})?)?)`;

/** The value of text that matches `WHOLE_NUMBER`: "1,204", "Two hundred and twelve". */
export function parseWholeNumber(text: string): number {
  if (/^\d/.test(text)) return Number(text.replace(/\D/g, ""));
  let thousands = 0;
  let rest = 0;
  for (const word of text.toLowerCase().split(/[^a-z]+/)) {
    if (word === "thousand") [thousands, rest] = [rest * 1000, 0];
    else if (word === "hundred") rest *= 100;
    else rest += VALUES.get(word) ?? 0;
  }
  return thousands + rest;
}
