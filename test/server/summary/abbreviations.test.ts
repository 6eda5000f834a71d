import { expect, test } from "vitest";

import {
  spellOutAbbreviations,
  trimKnownDefinitions,
} from "../../../apps/server/src/summary/abbreviations";
import { createGlossary } from "../../../apps/server/src/summary/glossary";

const glossary = createGlossary(
  "Double-row repair in rowers",
  "Suture tape augmentation (STA) is new. We saw a rotator cuff tear (RCT) after total knee arthroplasty (TKA), " +
    "used locking plates (LPs) and advised non-weight-bearing (NWB). Achilles tendinopathy (AT) was rare.",
);

test.each([
  ["STA held.", "Suture tape augmentation held."],
  [
    "Knees with STA held, so STA works.",
    "Knees with suture tape augmentation (STA) held, so STA works.",
  ],
  ["We removed an LP.", "We removed a locking plate."],
  ["Most had AT during NWB.", "Most had Achilles tendinopathy during non-weight-bearing."],
  ["An RCT followed TKA.", "A rotator cuff tear followed TKA."],
  ["The DR group healed.", "The double-row group healed."],
  ["Suture tape augmentation (STA) held.", "Suture tape augmentation held."],
  ["XYZ was unchanged.", "XYZ was unchanged."],
])("spells out: %s", (text, spelled) => {
  expect(spellOutAbbreviations(text, glossary)).toBe(spelled);
});

test("shortens a well-known term only when its letters say all of it", () => {
  expect(trimKnownDefinitions("We did a total knee arthroplasty (TKA).")).toBe("We did a TKA.");
  const qualified = "It was a non-randomized controlled trial (RCT).";
  expect(trimKnownDefinitions(qualified)).toBe(qualified);
});

test("neither repeats a word nor takes a list for a definition", () => {
  const terms = createGlossary(
    "",
    "We saw tibial stress injury (TSI) with patellar tendon, gracilis and peroneus longus (PLT) grafts.",
  );
  expect(spellOutAbbreviations("Tibial TSI followed PLT harvest.", terms)).toBe(
    "Tibial stress injury followed PLT harvest.",
  );
});

test("reads letters from inside a compound word", () => {
  const terms = createGlossary(
    "Neuromuscular electrical stimulation in skiers",
    "Each had a tear at the musculotendinous junction (MTJ).",
  );
  expect(terms("NMES")).toBe("neuromuscular electrical stimulation");
  expect(terms("MTJ")).toBe("musculotendinous junction");
});

test("neither echoes the next word nor takes a trial's design for a term", () => {
  const terms = createGlossary(
    "Two grafts: a single-blind trial",
    "We used the Harris hip score (HHS).",
  );
  expect(spellOutAbbreviations("The HHS score rose after SB.", terms)).toBe(
    "The Harris hip score rose after SB.",
  );
});
