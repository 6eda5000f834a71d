import { InfiniteQueryObserver } from "@tanstack/react-query";

import { createQueryClient } from "@/api/queryClient";
import { loadTopPapers } from "@/features/briefing/topPapers";

import { buildCard, listPmids } from "../api/cacheFixtures";

const PAGE_SIZE = 10;
const items = listPmids(30).map((pmid) => ({ paper: buildCard(pmid) }));
const readPage = async (offset) => ({ items: items.slice(offset, offset + PAGE_SIZE) });

function observeFeed(fetchPage) {
  return new InfiniteQueryObserver(createQueryClient(), {
    queryKey: ["feed"],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: 0,
    getNextPageParam: (_, pages) => pages.length * PAGE_SIZE,
  }).getCurrentResult();
}

test("hidden papers are replaced from the next page", async () => {
  const papers = await loadTopPapers(observeFeed(readPage), new Set(["1", "2"]));
  expect(papers.map(({ pmid }) => pmid)).toEqual(listPmids(12).slice(2));
});

test("a failed next page leaves the papers already loaded", async () => {
  const fetchPage = jest
    .fn()
    .mockImplementationOnce(readPage)
    .mockRejectedValue(new Error("offline"));
  expect(await loadTopPapers(observeFeed(fetchPage), new Set(["1"]))).toHaveLength(9);
});

test("a failed first page rejects", async () => {
  const fetchPage = jest.fn().mockRejectedValue(new Error("offline"));
  await expect(loadTopPapers(observeFeed(fetchPage), new Set())).rejects.toThrow("offline");
});
