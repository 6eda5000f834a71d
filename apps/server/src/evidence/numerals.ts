import { EVIDENCE_LEVELS, type EvidenceLevel } from "@lamella/contract";

/** A level as printed: "IV", "4", Oxford's "2b", or a single-character Roman numeral. */
export const NUMERAL = String.raw`(?:iv|v|i{1,3}|[1-5Ⅰ-Ⅴ])[abc]?(?![a-z\d%])`;

const EVERY_NUMERAL = new RegExp(String.raw`(?<![a-z\d])${NUMERAL}`, "gi");
const SPELLINGS = { 1: "1 I Ⅰ", 2: "2 II Ⅱ", 3: "3 III Ⅲ", 4: "4 IV Ⅳ", 5: "5 V Ⅴ" };

/** The lowest level of evidence, which is the highest numeral, in words such as "I to III". */
export function weakestLevelIn(words: string): EvidenceLevel | undefined {
  const numerals = words.match(EVERY_NUMERAL)?.map((n) => n.toUpperCase().replace(/[ABC]$/, ""));
  return EVIDENCE_LEVELS.findLast((level) =>
    SPELLINGS[level].split(" ").some((spelling) => numerals?.includes(spelling)),
  );
}
