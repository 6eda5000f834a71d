import { applyReplacements, type Replacement } from "./replacements";
import { UNIT_NAMES } from "./unitNames";

/** Longest first, so that "N·m" is not read as "N". */
const SYMBOL = [...UNIT_NAMES.keys()]
  .sort((left, right) => right.length - left.length)
  .join("|")
  .replace(/\./g, "\\.");
const UNIT = `(${SYMBOL})(?:\\^?([23]))?(?![A-Za-z\\d])`;
/** The lookarounds exclude names such as EQ-5D-5L and N-terminal, and decades such as 1990s. */
const QUANTITY = new RegExp(
  `(?<![\\w.]|[A-Z]-)(?!\\d{3}0s)(\\d+(?:[.,]\\d+)*)([ -]?|\\) (?=\\w\\w|m/))(?![A-Z]-[a-z]{2})${UNIT}`,
  "g",
);
const UNIT_NAME = [...new Set(UNIT_NAMES.values())].join("|");
const DENOMINATOR = new RegExp(`(?:(?<=[a-zL%\\d]) ?/ ?| per )${UNIT}`, "g");
const WORD_DENOMINATOR = new RegExp(`/(?=(?:${UNIT_NAME})\\b)`, "g");
const EXPONENT_PREFIXES: Record<string, string> = { 2: "square ", 3: "cubic " };

/** Units whose plural is not the name with an "s", and older notations. */
const SPECIAL_CASES: Replacement[] = [
  [/m\(([23])\)/g, "m$1"],
  [/mm ?Hg\b/g, " millimeters of mercury"],
  [/° degrees/g, "°"],
  [/(\d) ?(?:yo|y\/o)\b/g, "$1 years old"],
  [/° ?C\b/g, " degrees Celsius"],
  [/(\d)[ -]?Hz\b/g, "$1 hertz"],
  [/(\d)[ -]?kHz\b/g, "$1 kilohertz"],
  [/(\d)[ -]?MHz\b/g, "$1 megahertz"],
  [/(\d)[ -]?T(?= MR| magnet| scanner)/g, "$1 tesla"],
];

function getUnitName(symbol: string, exponent = ""): string {
  return `${EXPONENT_PREFIXES[exponent] ?? ""}${UNIT_NAMES.get(symbol)}`;
}

function expandQuantity(
  _match: string,
  value: string,
  separator: string,
  symbol: string,
  exponent?: string,
): string {
  // A hyphen marks an adjective, as in "a 10-mm graft".
  const isSingular = value === "1" || separator === "-";
  const closingBracket = separator.startsWith(")") ? ")" : "";
  return `${value}${closingBracket} ${getUnitName(symbol, exponent)}${isSingular ? "" : "s"}`;
}

export function expandUnits(text: string): string {
  return applyReplacements(text, SPECIAL_CASES)
    .replace(QUANTITY, expandQuantity)
    .replace(
      DENOMINATOR,
      (_match, symbol: string, exponent?: string) => ` per ${getUnitName(symbol, exponent)}`,
    )
    .replace(WORD_DENOMINATOR, " per ");
}
