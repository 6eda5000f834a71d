import { TZDate } from "@date-fns/tz";
import { shiftDate, utcDateOf, type Digest, type User } from "@lamella/contract";

type Issue = Pick<Digest, "issuedAt" | "nextIssueAt" | "startDate" | "endDate">;

/**
 * Finds the last scheduled time at or before `now`. Papers have a date but no time, so an issue
 * covers the UTC days that ended since the previous issue, and consecutive periods are adjacent.
 */
export function findLatestIssue(
  { digestDay, digestHour }: Pick<User, "digestDay" | "digestHour">,
  timeZone: string,
  now: Date,
): Issue {
  const localNow = new TZDate(now, timeZone);

  // Built from calendar fields, so a daylight saving gap in one week does not shift the others.
  function getIssueTime(weekOffset: number): Date {
    const day = localNow.getDate() - localNow.getDay() + digestDay + 7 * weekOffset;
    const time = new TZDate(localNow.getFullYear(), localNow.getMonth(), day, digestHour, timeZone);
    return new Date(time.getTime());
  }

  const latestOffset = getIssueTime(0) <= now ? 0 : -1;
  const issueTime = getIssueTime(latestOffset);
  return {
    issuedAt: issueTime.toISOString(),
    nextIssueAt: getIssueTime(latestOffset + 1).toISOString(),
    startDate: utcDateOf(getIssueTime(latestOffset - 1)),
    endDate: shiftDate(utcDateOf(issueTime), -1),
  };
}
