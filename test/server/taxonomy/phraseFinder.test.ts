import fc from "fast-check";
import { expect, test } from "vitest";

import { createPhraseFinder } from "../../../apps/server/src/taxonomy/phraseFinder";

test.each([
  ["hip", "Fellowship in hippotherapy", 0],
  ["hip fractur*", "HIP-FRACTURE care and hip\u00a0fractures", 2],
  ["hip fractur*", "It spared the hip. Fractures were rare.", 0],
  ["Calve", "Legg–Calvé–Perthes", 1],
  ["S. aureus", "Cultures grew S. aureus.", 1],
])("finds %j in %j %i times", (phrase, text, count) => {
  expect(createPhraseFinder([{ phrase }])(text)).toHaveLength(count);
});

test("finds what comparing word by word finds, earliest and longest first", () => {
  const words = (pattern, maxLength) =>
    fc.array(fc.stringMatching(pattern), { minLength: 1, maxLength });
  const fits = (term, word = "") =>
    term.endsWith("*") ? word.startsWith(term.slice(0, -1)) : word === term;

  fc.assert(
    fc.property(
      fc.array(words(/^[ab]{1,2}\*?$/, 3)),
      words(/^[abc]{1,3}$/, 12),
      (phrases, text) => {
        const expected = text.flatMap((_, start) =>
          phrases
            .flatMap((terms, rank) =>
              terms.every((term, index) => fits(term, text[start + index]))
                ? [{ rank, start, end: start + terms.length }]
                : [],
            )
            .sort((a, b) => b.end - a.end),
        );
        const find = createPhraseFinder(phrases.map((terms) => ({ phrase: terms.join(" ") })));
        expect(find(text.join(" "))).toMatchObject(expected);
      },
    ),
    { seed: 14, numRuns: 500 },
  );
});
