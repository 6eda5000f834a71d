import { isSupported } from "@lamella/server/assistant/model/isSupported";
import fc from "fast-check";
import { expect, test } from "vitest";

test.each([
  [
    "a new word order",
    "Blood loss was lower in the TXA group than in the placebo group.",
    "TXA reduced blood loss compared with placebo.",
  ],
  [
    "a dropped lead-in",
    "Our results showed that repair improved function.",
    "Repair improved function.",
  ],
  ["a dropped significant P value", "Repair reduced pain (P < .001).", "Repair reduced pain."],
  [
    "reformatted numbers",
    "Three of 1,200 hips failed (P = .20).",
    "3 of 1200 hips failed (p=0.2).",
  ],
])("accepts %s", (_, passage, sentence) => {
  expect(isSupported(sentence, passage)).toBe(true);
});

test.each([
  ["a changed unit", "The dose was 10 mg.", "The dose was 10 g."],
  ["a dropped sign", "The difference was -1.5 points.", "The difference was 1.5 points."],
  ["a flipped inequality", "Pain differed (P > .05).", "Pain differed (P < .05)."],
  ["a changed preposition", "TXA reduced transfusion by 10%.", "TXA reduced transfusion to 10%."],
  [
    "swapped values",
    "Union was 90% with nails and 70% with plates.",
    "Union was 70% with nails and 90% with plates.",
  ],
  [
    "swapped letter groups",
    "Pain was lower in group A than in group B.",
    "Pain was lower in group B than in group A.",
  ],
  ["swapped cause and effect", "Pain was higher with obesity.", "Pain increased obesity."],
  [
    "causation from association",
    "Smoking was associated with higher risk.",
    "Smoking increased risk.",
  ],
  ["a dropped hedge", "Repair may reduce pain.", "Repair reduces pain."],
  ["a dropped population", "Repair reduced pain in children.", "Repair reduced pain."],
  ["a dropped clause", "Repair reduced pain but increased stiffness.", "Repair reduced pain."],
  ["a dropped non-significant P value", "Repair reduced pain (P = .05).", "Repair reduced pain."],
  ["a dropped non-significance label", "Repair reduced pain (NS).", "Repair reduced pain."],
  ["a dropped subgroup label", "Arthroplasty (TKA) reduced pain.", "Arthroplasty reduced pain."],
  ["a detached negation", "No benefit was found.", "No, benefit was found."],
  ["a fragment", "There is no evidence that repair reduces pain.", "Repair reduces pain."],
  ["an added sentence", "Repair reduced pain.", "Repair reduced pain. It is safe."],
  ["an added marker", "Repair reduced pain.", "Repair reduced pain [2]."],
  ["an empty sentence", "Repair reduced pain.", ""],
])("rejects %s", (_, passage, sentence) => {
  expect(isSupported(sentence, passage)).toBe(false);
});

const CLAIM_FIELDS = {
  groups: fc.shuffledSubarray(["aspirin", "placebo", "early motion"], {
    minLength: 2,
    maxLength: 2,
  }),
  outcome: fc.constantFrom("pain", "blood loss", "the revision rate"),
  values: fc.tuple(fc.integer({ min: -999, max: 999 }), fc.integer({ min: -999, max: 999 })),
  isLower: fc.boolean(),
  negation: fc.constantFrom("", "not "),
  significance: fc.constantFrom("", "significantly "),
  qualifier: fc.constantFrom("", " at 2 years", " and was safe"),
};
const claimArbitrary = fc.record(CLAIM_FIELDS);
const changeArbitrary = fc.oneof(
  ...Object.entries(CLAIM_FIELDS).map(([name, field]) => fc.record({ [name]: field })),
);
const PROPERTY_OPTIONS = { seed: 6, numRuns: 1000 };

const formatEnding = ({ qualifier, values }) =>
  `${qualifier} (${values[0] / 10} vs ${values[1] / 10}).`;

function formatPassage(claim) {
  const { groups, outcome, isLower, negation, significance } = claim;
  const effect = `${negation}${significance}${isLower ? "lower" : "higher"}`;
  return `We found that ${outcome} was ${effect} with ${groups[0]} than with ${groups[1]}${formatEnding(claim)}`;
}

function formatParaphrase(claim) {
  const { groups, outcome, isLower, negation, significance } = claim;
  const effect = `${negation}${significance}${isLower ? "reduce" : "increase"}`;
  return `${groups[0]} did ${effect} ${outcome} compared with ${groups[1]}${formatEnding(claim)}`;
}

test("accepts the paraphrase of any claim", () => {
  fc.assert(
    fc.property(claimArbitrary, (claim) => {
      expect(isSupported(formatParaphrase(claim), formatPassage(claim))).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

test("rejects a sentence that changes any one field of the claim", () => {
  fc.assert(
    fc.property(
      claimArbitrary,
      changeArbitrary,
      fc.constantFrom(formatPassage, formatParaphrase),
      (claim, change, formatSentence) => {
        const sentence = formatSentence({ ...claim, ...change });
        fc.pre(sentence !== formatSentence(claim));
        expect(isSupported(sentence, formatPassage(claim))).toBe(false);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
