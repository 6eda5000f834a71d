import { findBrackets } from "../text/brackets";
import { HAS_MAGNITUDE, HAS_P_VALUE } from "./cues";

const NUMBER = String.raw`[-−–+]?\s?(?:\d+(?:[.·]\d+|,\d{3})*|\.\d+)`;
const UNIT = String.raw`(?:\s?(?:%|°|(?:mm|cm|m[lL]|degrees|points|years|months|weeks|days|minutes)\b))?`;
const SPAN = String.raw`${NUMBER}${UNIT}\s?(?:to|[-–‒−~,])\s?${NUMBER}${UNIT}`;
const BOUNDS = String.raw`(?:${SPAN}|\[${SPAN}\]|\(${SPAN}\))`;
const IS = String.raw`[\s,:=]{0,3}`;

/** Matches the detail when it is a whole aside, or one item of an aside, with its punctuation. */
function asideItem(detail: string): RegExp {
  return new RegExp(
    String.raw`\s[([](?:${detail})\s?[)\]]|[;,]\s?(?:${detail})(?=[;)\]]|,\s)|(?<=[([])(?:${detail})[;,]\s`,
    "g",
  );
}

const SPREAD = String.raw`(?:SD|SEM?|standard deviation|±)${IS}±?${NUMBER}${UNIT}|(?:range|IQR|interquartile range)${IS}${BOUNDS}`;
const TEST_STATISTIC = String.raw`(?:I\s?(?:2|²|\(2\))|χ\s?(?:2|²|\(2\))|[tFZzUQ](?:\s?[([][\d,. ]+[)\]]|[\d,]+|-statistics?)?|(?:partial )?η\S{0,4}|df|dz|rrb)\s?=\s?${NUMBER}${UNIT}`;
const INTERVAL = String.raw`95\s?%\s?(?:CI|CrI|[Cc]onfidence [Ii]ntervals?(?:\s[[(](?:95% )?CI[\])])?)${IS}${BOUNDS}`;

const MINOR_DETAIL = asideItem(`${SPREAD}|${TEST_STATISTIC}`);
const PLUS_MINUS = new RegExp(String.raw`(\d)(%|°)?\s?(?:±|\+/-)\s?${NUMBER}(%|°)?`, "g");
const CONFIDENCE_INTERVAL = asideItem(INTERVAL);
/** Around a plain share, an interval can't overturn the finding as it can around a difference. */
const SHARE_INTERVAL = new RegExp(String.raw`%\s[([]${INTERVAL}[)\]]`, "g");
const COMPARES =
  / by \d|[ ([,][-−–]\d|differen|than|vs|versus|ompared|reduc|increas|decreas|higher|lower|chang|improv/;
const STATES_CERTAINTY = /significant|[Nn]o difference/;
const STATES_LIKENESS =
  /\b(?:[Nn]o (?:\w+ ){0,2}differences?|not (?:\w+ly )?differ|similar|comparable)/;
const SIGNIFICANT_P = /\b[Pp]\s?(?:[<≤]\s?0?\.05\b|[<=≤]\s?0?\.0[0-4])/g;
const STATISTICAL_WORD =
  /\b(?:vs|versus|to|and|all|both|[Pp]|CI|a?[OHR]R|[SW]?MD|(?:odds|hazard|risk) ratio|mean difference|confidence interval|respectively|mm|m[lL]|days|minutes|points)\b/g;

/** Drops spreads and test statistics. Estimates, intervals and P values stay. */
export function trimSpreads(sentence: string): string {
  const trimmed =
    sentence.includes(")") || sentence.includes("]")
      ? sentence.replace(MINOR_DETAIL, "")
      : sentence;
  // A margin ("within 0 ± 3°") is part of the finding, and "mean ± SD" promises a second number.
  if (!/±|\+\/-/.test(trimmed) || /within|target|SD|standard dev/.test(trimmed)) return trimmed;
  return trimmed.replace(
    PLUS_MINUS,
    (_, digit: string, unit?: string, lastUnit?: string) => digit + (unit ?? lastUnit ?? ""),
  );
}

/** Whether the sentence's words say all that the aside does, but for the size of the effect. */
function isEchoedInWords(aside: string, sentence: string): boolean {
  if (STATES_LIKENESS.test(sentence)) return true;
  const doubtful = aside.replace(SIGNIFICANT_P, "");
  return !HAS_P_VALUE.test(doubtful) && (doubtful !== aside || STATES_CERTAINTY.test(sentence));
}

/** Keeps the first estimate of a list, and drops the other figures that the words already give. */
export function trimEchoedFigures(sentence: string): string {
  // After a colon come bare items, which say nothing without their figures.
  if (/: [a-z]/.test(sentence)) return sentence;
  const figures = findBrackets(sentence)
    .map(({ start, end }) => ({ start, end, aside: sentence.slice(start, end) }))
    .filter(({ aside }) => /[=<>A-Z]|vs|versus/.test(aside) && /\d/.test(aside))
    .filter(({ aside }) => !/[A-Za-z]/.test(aside.replace(STATISTICAL_WORD, "")));
  const firstEstimate = figures.find(({ aside }) => HAS_MAGNITUDE.test(aside));
  return figures
    .filter((figure) => figure !== firstEstimate && isEchoedInWords(figure.aside, sentence))
    .reduceRight(
      (text, { start, end }) => text.slice(0, start).trimEnd() + text.slice(end),
      sentence,
    );
}

/** Drops the interval of a comparison only where a P value or the wording shows the certainty. */
export function trimIntervals(sentence: string): string {
  if (!sentence.includes("95")) return sentence;
  if (STATES_CERTAINTY.test(sentence)) return sentence.replace(CONFIDENCE_INTERVAL, "");
  return findBrackets(sentence).reduceRight(
    (text, { start, end }) => {
      const aside = text.slice(start, end);
      if (!HAS_P_VALUE.test(aside)) return text;
      return text.slice(0, start) + aside.replace(CONFIDENCE_INTERVAL, "") + text.slice(end);
    },
    COMPARES.test(sentence) ? sentence : sentence.replace(SHARE_INTERVAL, "%"),
  );
}
