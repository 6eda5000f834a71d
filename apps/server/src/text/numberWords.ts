const UNITS =
  "one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen".split(
    " ",
  );
const TENS = "twenty thirty forty fifty sixty seventy eighty ninety".split(" ");

const VALUES = new Map([
  ...UNITS.map((word, index) => [word, index + 1] as const),
  ...TENS.map((word, index) => [word, (index + 2) * 10] as const),
]);

export const NUMBER_WORD = `(?:${[...VALUES.keys()].join("|")}|hundred|thousand)`;

/** Pattern source for a whole number in digits or words. Use it without regard to case. */
export const WHOLE_NUMBER = String.raw`(?:\d{1,3}(?:[,\s]\d{3})+|\d+|(?:(?:${NUMBER_WORD}|(?:hundred|thousand)[- ]and)[-‐ ])*${NUMBER_WORD})\b`;

/** The value of text that matches `WHOLE_NUMBER`: "1,204", "Two hundred and twelve". */
export function parseWholeNumber(text: string): number {
  if (/^\d/.test(text)) return Number(text.replace(/\D/g, ""));
  let thousands = 0;
  let rest = 0;
  for (const word of text.toLowerCase().split(/[^a-z]+/)) {
    if (word === "thousand") [thousands, rest] = [(rest || 1) * 1000, 0];
    else if (word === "hundred") rest = (rest || 1) * 100;
    else rest += VALUES.get(word) ?? 0;
  }
  return thousands + rest;
}
