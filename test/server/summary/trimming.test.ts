import { expect, test } from "vitest";

import { trimComment, trimToFirstFinding } from "../../../apps/server/src/summary/trimClauses";
import { trimLinks, trimOpening } from "../../../apps/server/src/summary/trimSentence";
import {
  trimEchoedFigures,
  trimIntervals,
  trimSpreads,
} from "../../../apps/server/src/summary/trimStatistics";

const FINDING = "Union was significantly faster after reamed nailing than after locked plating";

test.each([
  [trimOpening, "However, we found that casts did not fail.", "Casts did not fail."],
  [trimLinks, "Casts also cost less", "Casts cost less."],
  [trimSpreads, "Flexion was 120 ± 8° (range, 90-135).", "Flexion was 120°."],
  [trimSpreads, "Sway fell (F(1, 28) = 6.2, P = .02).", "Sway fell (P = .02)."],
  [trimIntervals, "Sensitivity was 91% (95% CI, 85-96%).", "Sensitivity was 91%."],
  [trimIntervals, "Risk fell (RR 0.5; 95% CI, 0.3-0.8; P = .01).", "Risk fell (RR 0.5; P = .01)."],
  [
    trimEchoedFigures,
    "Pain (2.1 vs 3.4; P = .01) and cost (P = .02) fell.",
    "Pain (2.1 vs 3.4; P = .01) and cost fell.",
  ],
  [trimComment, `${FINDING}, suggesting a role for reaming.`, `${FINDING}.`],
  [trimToFirstFinding, `${FINDING}, and costs were equal.`, `${FINDING}.`],
])("%o trims: %s", (trim, sentence, trimmed) => {
  expect(trim(sentence)).toBe(trimmed);
});

test.each([
  [trimLinks, `${FINDING}, however, the trials were small.`],
  [trimOpening, "Overall survival was 91%."],
  [trimOpening, "Our results suggest that casts suffice."],
  [trimSpreads, "Most knees were within 0 ± 3° of neutral."],
  [trimIntervals, "Risk was lower by 4% (95% CI, -1 to 9%)."],
  [trimIntervals, "Risk fell by 4% (95% CI, -1 to 9%)."],
  [trimIntervals, "Risk was lower (RR 0.8; 95% CI, 0.5-1.3)."],
  [trimEchoedFigures, "Pain (2.1 vs 3.4; P = .01) and cost (P = .09) fell."],
  [trimToFirstFinding, `${FINDING}, with no gain in smokers.`],
  [trimToFirstFinding, `${FINDING}; however, infections doubled.`],
])("%o leaves whole: %s", (trim, sentence) => {
  expect(trim(sentence)).toBe(sentence);
});
