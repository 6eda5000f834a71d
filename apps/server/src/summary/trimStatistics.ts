import { findBrackets } from "../text/brackets";

const NUMBER = String.raw`[-−–+]?\s?(?:\d+(?:[.·]\d+|,\d{3})*|\.\d+)`;
const UNIT = String.raw`(?:\s?(?:%|°|(?:mm|cm|m[lL]|degrees|points|years|months|weeks|days|minutes)\b))?`;
const SPAN = String.raw`${NUMBER}${UNIT}\s?(?:to|[-–‒−~,])\s?${NUMBER}${UNIT}`;
const BOUNDS = String.raw`(?:${SPAN}|\[${SPAN}\]|\(${SPAN}\))`;
const IS = String.raw`[\s,:=]{0,3}`;

/** Matches the detail when it is a whole aside, or one item of an aside, with its punctuation. */
function asideItem(detail: string): RegExp {
  return new RegExp(
    String.raw`\s[([](?:${detail})[)\]]|[;,]\s?(?:${detail})(?=[;)\]]|,\s)|(?<=[([])(?:${detail})[;,]\s`,
    "g",
  );
}

const SPREAD = String.raw`(?:SD|SEM?|standard deviation|±)${IS}±?${NUMBER}${UNIT}|(?:range|IQR|interquartile range)${IS}${BOUNDS}`;
const TEST_STATISTIC = String.raw`(?:I\s?(?:2|²|\(2\))|χ\s?(?:2|²|\(2\))|[tFZz]|df)\s?=\s?${NUMBER}${UNIT}`;
const INTERVAL = String.raw`95\s?%\s?(?:CI|CrI|[Cc]onfidence [Ii]ntervals?(?:\s[[(](?:95% )?CI[\])])?)${IS}${BOUNDS}`;

const MINOR_DETAIL = asideItem(`${SPREAD}|${TEST_STATISTIC}`);
const PLUS_MINUS = new RegExp(String.raw`(\d)(%|°)?\s?(?:±|\+/-)\s?${NUMBER}(%|°)?`, "g");
const CONFIDENCE_INTERVAL = asideItem(INTERVAL);
const P_VALUE = /\b[Pp]\s?[<=>≤≥]/;
const STATES_CERTAINTY = /significant|no difference/;

/** Drops spreads and test statistics. Estimates, intervals and P values stay. */
export function trimSpreads(sentence: string): string {
  if (!/\d/.test(sentence)) return sentence;
  const trimmed = sentence.replace(MINOR_DETAIL, "");
  // A margin ("within 0 ± 3°") is part of the finding, and "mean ± SD" promises a second number.
  if (!/±|\+\/-/.test(trimmed) || /within|target|SD|standard dev/.test(trimmed)) return trimmed;
  return trimmed.replace(
    PLUS_MINUS,
    (_, digit: string, unit?: string, lastUnit?: string) => digit + (unit ?? lastUnit ?? ""),
  );
}

/** Drops a confidence interval only where a P value or the wording still shows the certainty. */
export function trimIntervals(sentence: string): string {
  if (!sentence.includes("95")) return sentence;
  if (STATES_CERTAINTY.test(sentence)) return sentence.replace(CONFIDENCE_INTERVAL, "");
  return findBrackets(sentence).reduceRight((text, { start, end }) => {
    const aside = text.slice(start, end);
    if (!P_VALUE.test(aside)) return text;
    return text.slice(0, start) + aside.replace(CONFIDENCE_INTERVAL, "") + text.slice(end);
  }, sentence);
}
