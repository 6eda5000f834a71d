import fc from "fast-check";
import { expect, test } from "vitest";

import { splitSentences } from "../../../apps/server/src/text/sentences";

test.each([
  ["Nails failed less often (2% vs. 9%; P = .03).", "Plates cost less."],
  ["We compared nails vs. Ilizarov frames.", "48 tibias healed."],
  ["Okafor et al. (2019) grew S. aureus from the pins.", "Was it a contaminant?", "No."],
  ["Some grafts (e.g. Achilles. See below) tore.", "Others held."],
  ["Pain was worst in group B.", "Function was equal."],
  ["Soldiers of the U.S. Army were followed.", "All served in the U.S.", "The rest left."],
  ["We tied No. 2 sutures.", "mRNA was then extracted."],
  ['They called it "a good knee."', "We did not (a bracket stays open.", "It still splits."],
])("splits after: %s", (...sentences) => {
  expect(splitSentences(sentences.join(" "))).toEqual(sentences);
});

test("splits where the space after a stop was lost", () => {
  expect(splitSentences("All healed.The rate was 5%.Two failed.© 2026 A Press.")).toEqual([
    "All healed.",
    "The rate was 5%.",
    "Two failed.",
    "© 2026 A Press.",
  ]);
});

test("loses no character and gives no empty sentence", () => {
  const piece = fc.oneof(
    fc.constantFrom(". ", ".", " ", "(", ")", "vs.", "The ", "P = .03", "?", "\n"),
    fc.string(),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 40 }), (pieces) => {
      const text = pieces.join("");
      const sentences = splitSentences(text);
      expect(sentences.join("").replace(/\s/g, "")).toBe(text.replace(/\s/g, ""));
      expect(sentences).not.toContain("");
    }),
    { seed: 7, numRuns: 500 },
  );
});
