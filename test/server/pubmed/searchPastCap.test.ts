import { shiftDate } from "@lamella/contract";
import { SEARCH_CAP, searchPastCap } from "@lamella/server/pubmed/searchPastCap";
import fc from "fast-check";
import { expect, test } from "vitest";

const FROM = "2026-02-25";

function searchDays(pmidsByDay) {
  const window = { from: FROM, to: shiftDate(FROM, pmidsByDay.length - 1), fields: ["crdt"] };
  return searchPastCap(window, async ({ from, to }) => {
    const days = pmidsByDay.filter(
      (_, day) => from <= shiftDate(FROM, day) && shiftDate(FROM, day) <= to,
    );
    const pmids = [...new Set(days.reverse().flat())];
    return { count: pmids.length, pmids: pmids.slice(0, SEARCH_CAP) };
  });
}

const pmidsOfDay = (length, day) => Array.from({ length }, (_, index) => `${day}-${index}`);

test("finds every PMID once, newest first, however the days are filled", async () => {
  const counts = fc.array(fc.constantFrom(0, 1, 5_000, SEARCH_CAP - 1), {
    minLength: 1,
    maxLength: 9,
  });
  await fc.assert(
    fc.asyncProperty(counts, async (perDay) => {
      const days = perDay.map((count, day) => [...pmidsOfDay(count, day), "revised daily"]);
      expect((await searchDays(days)).join()).toBe([...new Set(days.toReversed().flat())].join());
    }),
    { seed: 31, numRuns: 15 },
  );
});

test("a single day over the cap is too broad", async () => {
  await expect(searchDays([[], pmidsOfDay(SEARCH_CAP + 1, 1)])).rejects.toThrow(/too broad/);
});
