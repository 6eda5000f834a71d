import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { normalizeForSpeech } from "../../../packages/contract/src/speech/normalizeForSpeech";

const EXAMPLES = {
  "statistics": [
    ["P = .03", "P equals 0.03"],
    ["p<0.001", "P less than 0.001"],
    ["similar (p = n.s.)", "similar, not significant"],
    ["OR, 2.1; 95% CI, 1.2-3.4", "odds ratio, 2.1; 95 percent confidence interval, 1.2 to 3.4"],
    ["hazard ratio [HR], 1.3", "hazard ratio, 1.3"],
    ["(95% CI -4.28, -2.16)", "95 percent confidence interval minus 4.28 to minus 2.16"],
    ["95% CI -\u202f1.74 to - 0.86", "95 percent confidence interval minus 1.74 to minus 0.86"],
    ["I² = 43%", "I squared equals 43 percent"],
    ["P = 5 × 10⁻⁸", "P equals 5 times 10 to the power of minus 8"],
    ["time in the OR was 90 min", "time in the O-R was 90 minutes"],
  ],
  "numbers": [
    ["6.3 ± 2.0 vs. 4.8 +/- 2.6", "6.3 plus or minus 2.0 versus 4.8 plus or minus 2.6"],
    ["-0.5--0.2", "minus 0.5 to minus 0.2"],
    ["1.3 degrees -1.9 degrees", "1.3 degrees to 1.9 degrees"],
    ["at week 6 -0.5", "at week 6 minus 0.5"],
    ["21 (47.7%) healed", "21, or 47.7 percent, healed"],
    ["difference:0,73", "difference: 0.73"],
    ["11/24", "11 of 24"],
    ["SF-36 at L4-5", "S-F 36 at L 4 5"],
    ["$1.2 million", "1.2 million dollars"],
    ["12\u2009345 hips", "12,345 hips"],
  ],
  "units": [
    ["15 mg/kg/day", "15 milligrams per kilogram per day"],
    ["≥30 kg/m²", "at least 30 kilograms per square meter"],
    ["1 g", "1 gram"],
    ["a 10-mm graft", "a 10 millimeter graft"],
    ["5-10 µg", "5 to 10 micrograms"],
    ["60°/s", "60 degrees per second"],
    ["7.8 (1.7) cm", "7.8, 1.7, centimeters"],
    ["EQ-5D-5L in the 1990s", "E-Q 5 D 5 L in the 1990s"],
  ],
  "Roman numerals": [
    ["grade III-IV", "grade three to four"],
    ["Gustilo IIIB", "Gustilo three-B"],
    ["type I and II", "type one and two"],
    ["IV antibiotics", "I-V antibiotics"],
  ],
  "abbreviations": [
    ["THA in 3 RCTs", "T-H-A in 3 R-C-T's"],
    ["WOMAC and PROMs", "womac and proms"],
    ["blood flow restriction (BFR) helped", "blood flow restriction helped"],
    ["nerve block (NB): NB helped", "nerve block, N-B: N-B helped"],
    ["pain (VAS) fell", "pain, V-A-S, fell"],
    ["PAIN IN CARPAL TUNNEL SYNDROME", "pain in carpal tunnel syndrome"],
    ["TNF-α", "T-N-F alpha"],
  ],
};

describe.each(Object.entries(EXAMPLES))("%s", (_category, examples) => {
  test.each(examples)("%s", (text, expected) => {
    expect(normalizeForSpeech(text)).toBe(expected);
  });
});

test("an effect and its interval keep their values and signs", () => {
  const decimal = fc.integer({ min: -9999, max: 9999 }).map((value) => (value / 100).toFixed(2));
  const separators = fc.constantFrom("-", "–", " to ", ", ");
  const spellSign = (value) => value.replace("-", "minus ");
  const property = fc.property(
    decimal,
    decimal,
    decimal,
    separators,
    (effect, lower, upper, separator) => {
      expect(normalizeForSpeech(`MD ${effect} (95% CI ${lower}${separator}${upper})`)).toBe(
        `mean difference ${spellSign(effect)}, 95 percent confidence interval ${spellSign(lower)} to ${spellSign(upper)}`,
      );
    },
  );
  fc.assert(property, { seed: 1 });
});

test("any text becomes letters, digits and plain punctuation", () => {
  const property = fc.property(fc.oneof(fc.string(), fc.string({ unit: "grapheme" })), (text) => {
    expect(normalizeForSpeech(text)).toMatch(/^[A-Za-z\d .,;:?!'-]*$/);
  });
  fc.assert(property, { seed: 1 });
});
