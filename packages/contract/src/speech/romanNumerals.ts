const NUMBER_WORDS: Record<string, string> = {
  I: "one",
  II: "two",
  III: "three",
  IV: "four",
  V: "five",
  VI: "six",
  VII: "seven",
  VIII: "eight",
  IX: "nine",
  X: "ten",
};

/** After these words a numeral is a number. Elsewhere IV is intravenous, and I, V and X are letters. */
const CATEGORY_WORD =
  /\b(?:(?:level|grade|type|stage|phase|part|group|zone|division|factor)s?|class(?:es)?|evidence|collagen|garden|crowe|gustilo|anderson|schatzker|schenck|gartland|mason|rockwood|harris|lawrence|outerbridge|paprosky|neer|ficat|ASA|KL):?[ -]$/i;
const UNAMBIGUOUS_NUMERAL = /II/;

const NUMERAL = "(?:VI{0,3}|I[VX]|I{1,3}|X(?![ -][Rr]ay))";
const GRADE = `${NUMERAL}[A-Ca-c]?\\b`;
const GRADE_LIST = new RegExp(`\\b${GRADE}(?:(?:[-/]|, |,? (?:and|or|to) )${GRADE})*`, "g");
const GRADE_PARTS = new RegExp(`\\b(${NUMERAL})([A-Ca-c]?)\\b`, "g");

function expandGradeList(list: string): string {
  return list
    .replace(/-/g, " to ")
    .replace(/\//g, " or ")
    .replace(GRADE_PARTS, (_match, numeral: string, suffix: string) =>
      [NUMBER_WORDS[numeral], suffix.toUpperCase()].filter(Boolean).join("-"),
    );
}

export function expandRomanNumerals(text: string): string {
  return text.replace(GRADE_LIST, (list: string, offset: number) => {
    const isNumeric = UNAMBIGUOUS_NUMERAL.test(list) || CATEGORY_WORD.test(text.slice(0, offset));
    return isNumeric ? expandGradeList(list) : list;
  });
}
