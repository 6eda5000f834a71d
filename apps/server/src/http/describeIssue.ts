import type { z } from "zod";

const TYPE_NAMES: Record<string, string> = {
  string: "text",
  number: "a number",
  int: "a whole number",
  boolean: "true or false",
  array: "a list",
  object: "an object",
};
const LENGTH_UNITS: Record<string, string> = { string: "character", array: "item" };

const alternativesFormat = new Intl.ListFormat("en-US", { type: "disjunction" });

function describeBound(origin: string, comparison: string, bound: number | bigint): string {
  const unit = LENGTH_UNITS[origin];
  const amount = `${comparison} ${bound.toLocaleString("en-US")}`;
  return unit ? `must have ${amount} ${unit}${bound === 1 ? "" : "s"}` : `must be ${amount}`;
}

function describeRule(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined) return "is missing";
  switch (issue.code) {
    case "invalid_type":
      return `must be ${TYPE_NAMES[issue.expected] ?? issue.expected}`;
    case "too_big":
      return describeBound(issue.origin, "at most", issue.maximum);
    case "too_small":
      return describeBound(issue.origin, "at least", issue.minimum);
    case "invalid_value":
      return `must be ${alternativesFormat.format(issue.values.map(String))}`;
    default:
      return "is not in the right format";
  }
}

/** A Zod error map in plain words. A schema's own message takes precedence over it. */
export function describeIssue(issue: z.core.$ZodRawIssue): string {
  const subject = issue.path?.length ? `The field "${issue.path.join(".")}"` : "The input";
  return `${subject} ${describeRule(issue)}.`;
}
