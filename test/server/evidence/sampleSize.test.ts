import fc from "fast-check";
import { expect, test } from "vitest";

import { readSampleSize } from "../../../apps/server/src/evidence/sampleSize";

function paper(text: string, label = "METHODS") {
  return { sections: [{ label, category: null, text }] };
}

test.each([
  ["We enrolled 212 patients. Ten patients (4.7%) tore the graft.", 212],
  ["Two hundred and twelve consecutive adult patients were randomized.", 212],
  ["Forty-six children with clubfoot were treated in casts.", 46],
  ["We reviewed 93 hips in 73 patients who had an osteotomy.", 73],
  ["Of 900 patients screened, 120 patients were included.", 120],
  ["A total of 50 patients were included; 20 patients had nails and 30 patients had plates.", 50],
])("reads the total in: %s", (text, size) => {
  expect(readSampleSize(paper(text), "cohort")).toBe(size);
});

test.each([
  "We enrolled 100 patients. In all, 88 patients were analyzed.",
  "Sixty patients were randomized, with 52 completing the program.",
  "We compared 40 patients with nails and 35 patients with plates.",
  "There were 30 patients in each group.",
  "The incidence was 12 per 100,000 adults.",
  "Three patients had a numb thumb.",
  "Between 2010 and 2020 patients with a bunion were reviewed.",
])("gives none for: %s", (text) => {
  expect(readSampleSize(paper(text), "cohort")).toBeNull();
});

test("gives none for reviews, laboratory work, or a count in the background", () => {
  const text = "A total of 80 patients were included.";
  expect(readSampleSize(paper(text), "meta-analysis")).toBeNull();
  expect(readSampleSize(paper(text), "cadaver-study")).toBeNull();
  expect(readSampleSize(paper(text, "BACKGROUND"), "rct")).toBeNull();
});

test("reads any total, however its thousands are separated", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 2, max: 9_000_000 }),
      fc.constantFrom(",", " ", "\u2009", ""),
      (size, separator) => {
        const printed = size.toLocaleString("en-US").replaceAll(",", separator);
        expect(
          readSampleSize(paper(`A total of ${printed} patients were included.`), "cohort"),
        ).toBe(size);
      },
    ),
    { seed: 7 },
  );
});
