import type { Conference, IsoDate } from "@lamella/contract";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";

export type DeadlineStatus =
  { kind: "open"; daysLeft: number } | { kind: "unknown" } | { kind: "passed" };

export interface ConferenceSection {
  kind: DeadlineStatus["kind"];
  conferences: Conference[];
}

const SECTION_ORDER = ["open", "unknown", "passed"] as const;

/** A deadline is open through its date. A meeting that has ended counts as passed without one. */
export function getDeadlineStatus(
  { abstractDeadline, endDate }: Conference,
  today: IsoDate,
): DeadlineStatus {
  if (!abstractDeadline) return { kind: endDate && endDate < today ? "passed" : "unknown" };
  const daysLeft = differenceInCalendarDays(parseISO(abstractDeadline), parseISO(today));
  return daysLeft < 0 ? { kind: "passed" } : { kind: "open", daysLeft };
}

/** Returns the non-empty sections. Each keeps the server's order, which is by deadline. */
export function groupByDeadline(conferences: Conference[], today: IsoDate): ConferenceSection[] {
  return SECTION_ORDER.map((kind) => ({
    kind,
    conferences: conferences.filter(
      (conference) => getDeadlineStatus(conference, today).kind === kind,
    ),
  })).filter((section) => section.conferences.length > 0);
}
