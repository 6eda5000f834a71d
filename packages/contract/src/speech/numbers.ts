import { applyReplacements, type Replacement } from "./replacements";

/** The lookbehind excludes numbers inside names, such as L4-5 and SF-36. */
const NUMBER_START = "(?<![\\w.]|[A-Za-z]-)";
const NUMBER = "\\d+(?:,\\d{3})*(?:\\.\\d+)?";
const RANGE = new RegExp(`${NUMBER_START}(${NUMBER}[%°]?)( ?- ?)(?=([-+$]?${NUMBER}))`, "g");
const FRACTION = new RegExp(
  `${NUMBER_START}(?<!/)(${NUMBER}) ?/ ?(${NUMBER})(?![\\d/%°]|\\.\\d)`,
  "g",
);
const AMOUNT = `(${NUMBER}(?: (?:million|billion))?)`;

const BEFORE_RANGES: Replacement[] = [
  [/(\d)[eE]-0?(\d+)\b/g, "$1 × 10^-$2"],
  [/([x×] ?10) ?\((-?\d+)\)/g, "$1^$2"],
  [/([x×] ?10)(?=-\d\b)/g, "$1^"],
  [/(\d)\^/g, "$1 to the power of "],
  [/(\d) ?[x×*] ?(?=\d)|(\d)x\b/g, "$1$2 times "],
  [/\b((?:grade|type|stage|level|phase)s? \d)\/(?=\d)/gi, "$1 or "],
  // A range that repeats its unit, as in "1 mm-2 mm".
  [/(\d ?(?!to|and|or|versus)([a-z]+)) ?- ?(?=\d[\d.]* ?\2\b)/g, "$1 to "],
  [/([a-z])\/(?=10[0,]+\b)/g, "$1 per "],
  [/(\d) \((\d[\d.]*%)\)/g, "$1 (or $2)"],
  [/(\d):(?=\d)/g, "$1 to "],
];

const AFTER_RANGES: Replacement[] = [
  [/(^|[ ([=<>≤≥~,:;/])-(?=\$?\d)/g, "$1 minus "],
  // Some journals print a space after the minus sign.
  [
    /([([=<>≤≥,:;]|\b(?:difference|interval|to|of|was|by|from|and|versus|vs\.?)) ?- (?=\d)/g,
    "$1 minus ",
  ],
  [/(?<=[A-Z])-(?=0\.\d)/g, " minus "],
  [/ - (?=\d+\.\d+(?![\d-]))/g, " minus "],
  [new RegExp(`(?:\\bUS ?)?\\$ ?${AMOUNT}`, "g"), " $1 dollars"],
  [new RegExp(`€ ?${AMOUNT}`, "g"), " $1 euros"],
  [new RegExp(`£ ?${AMOUNT}`, "g"), " $1 pounds"],
];

function parseNumber(text: string): number {
  return parseFloat(text.replace(/[,$]/g, ""));
}

function expandRange(match: string, start: string, dash: string, end: string): string {
  // In "day 3 -0.5" the dash is a minus sign.
  const isMinusSign = dash === " -" && parseNumber(end) < parseNumber(start);
  return isMinusSign ? match : `${start} to `;
}

function expandFraction(match: string, numerator: string, denominator: string): string {
  const isCount = !match.includes(".") && parseNumber(numerator) <= parseNumber(denominator);
  return isCount ? `${numerator} of ${denominator}` : match;
}

/** Expands ranges, signs, fractions, powers and money. Every engine reads the digits itself. */
export function expandNumbers(text: string): string {
  const expanded = applyReplacements(text, BEFORE_RANGES)
    .replace(RANGE, expandRange)
    .replace(FRACTION, expandFraction);
  return applyReplacements(expanded, AFTER_RANGES);
}
