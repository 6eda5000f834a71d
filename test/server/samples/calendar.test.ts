import { PAST_WEEKS, shiftDate, utcDateOf, weekStartOf } from "@lamella/contract";
import { listSources } from "@lamella/server/ingest/sources";
import { describe, expect, test } from "vitest";

import { readSamples, TAXONOMY } from "./readSamples";

describe.each([
  ["the first minute of Monday", "2026-03-09T00:01:00Z"],
  ["Tuesday", "2026-03-10T06:00:00Z"],
  ["Wednesday", "2026-03-11T12:00:00Z"],
  ["Thursday", "2026-03-12T00:00:00Z"],
  ["Friday", "2026-03-13T18:00:00Z"],
  ["Saturday", "2026-03-14T09:00:00Z"],
  ["the last minute of Sunday", "2026-03-15T23:59:00Z"],
  ["New Year in midweek", "2027-01-01T00:01:00Z"],
  ["New Year on a Monday", "2029-01-01T00:01:00Z"],
  ["a leap day", "2028-02-29T12:00:00Z"],
])("on %s", async (_, moment) => {
  const now = new Date(moment);
  const { papers, search } = await readSamples(now);
  const ingested = [...new Set(listSources(TAXONOMY).flatMap(({ query }) => search(query)))];
  const readable = ingested.filter(
    (paper) => paper.orthopedic && !paper.isNotice && !paper.retracted,
  );
  const inWeek = (list, weeksAgo) =>
    list.filter(
      ({ createdOn }) => weekStartOf(createdOn) === shiftDate(weekStartOf(now), -7 * weeksAgo),
    );
  const count = (id, weeksAgo) =>
    inWeek(readable, weeksAgo).filter(({ subspecialtyIds }) => subspecialtyIds.includes(id)).length;

  test("no date is in the future", () => {
    const dates = papers.flatMap((paper) => [
      paper.createdOn,
      paper.pubDate,
      paper.revisedOn,
      paper.indexedOn,
    ]);
    expect(dates.filter((date) => date && date > utcDateOf(now))).toEqual([]);
  });

  test("this week has more than 25 knee papers and more than 4 in every subspecialty", () => {
    expect(count("knee", 0)).toBeGreaterThanOrEqual(30);
    expect(TAXONOMY.subspecialties).toHaveLength(14);
    for (const { id } of TAXONOMY.subspecialties) expect(count(id, 0), id).toBeGreaterThan(4);
  });

  test("every past week has papers, and last week more than 8 on the knee", () => {
    expect(count("knee", 1)).toBeGreaterThan(8);
    for (let weeksAgo = 1; weeksAgo <= PAST_WEEKS; weeksAgo++) {
      expect(inWeek(readable, weeksAgo).length, `${weeksAgo} weeks ago`).toBeGreaterThanOrEqual(3);
    }
  });

  test("the ACL graft query finds exactly 12 knee papers this week, and some earlier", () => {
    const hits = search("anterior cruciate ligament[MeSH] AND graft");
    const thisWeek = inWeek(hits, 0);
    expect(thisWeek).toHaveLength(12);
    for (const paper of thisWeek) {
      expect(readable).toContain(paper);
      expect(paper.subspecialtyIds).toContain("knee");
    }
    expect(hits.length - thisWeek.length).toBeGreaterThanOrEqual(3);
  });
});
