import { act, renderHook } from "@testing-library/react-native";
import fc from "fast-check";

import { findNews, keepOrder, pmidOf } from "@/features/feed/steadyOrder";
import { useSteadyItems } from "@/features/feed/useSteadyItems";

const items = (pmids, score = 0) => [...pmids].map((pmid) => ({ paper: { pmid }, score }));
const page = (pmids, more = {}) => ({
  items: items(pmids),
  total: pmids.length,
  weekStart: "2026-03-02",
  ...more,
});

function read(pages, start = {}) {
  let input = {
    pages,
    hidden: new Set(),
    listName: "all",
    isInView: true,
    isAtTop: true,
    ...start,
  };
  const { result, rerender } = renderHook(useSteadyItems, { initialProps: input });
  return {
    result,
    order: () => result.current.items.map(pmidOf).join(""),
    change: (changes) => rerender((input = { ...input, ...changes })),
  };
}

test("no shown row moves, doubles or leaves, whatever the server answers", () => {
  const list = fc.shuffledSubarray([..."abcdefghij"]);
  fc.assert(
    fc.property(list, list, (shown, latest) => {
      const kept = keepOrder(items(shown), items(latest, 1));
      const order = kept.map(pmidOf);
      expect(order.slice(0, shown.length)).toEqual(shown);
      expect(new Set(order).size).toBe(order.length);
      expect(kept.map(({ score }) => score)).toEqual(
        order.map((id) => Number(latest.includes(id))),
      );
      const waiting = findNews(kept, items(latest))?.newPapers ?? 0;
      expect(order.length + waiting).toBe(new Set([...shown, ...latest]).size);
    }),
    { seed: 7 },
  );
});

test("papers that rank above the reader wait until they are asked for", () => {
  const feed = read([page("abc")]);
  feed.change({ pages: [page("xaybc")] });
  expect(feed.order()).toBe("abc");
  expect(feed.result.current.news).toEqual({ newPapers: 2 });

  act(() => feed.result.current.showLatest());
  expect(feed.order()).toBe("xaybc");
  expect(feed.result.current.news).toBeNull();
});

test("the next page is added without an announcement or a repeat", () => {
  const feed = read([page("abc")], { isAtTop: false });
  feed.change({ pages: [page("abc"), page("cde")] });
  expect(feed.order()).toBe("abcde");
  expect(feed.result.current.news).toBeNull();
});

test.each([
  ["the reader asks for another list", { listName: "trials" }, {}],
  ["nobody is looking", { isInView: false }, {}],
  ["a stored week has ended", {}, { weekStart: "2026-03-09" }],
])("the list is replaced when %s", (_, changes, facts) => {
  const feed = read([page("abc")]);
  feed.change({ ...changes, pages: [page("xy", facts)] });
  expect(feed.order()).toBe("xy");
});

test("a week that ends under a reader gives way once they are back at the heading", () => {
  const feed = read([page("abc")], { isAtTop: false });
  feed.change({ pages: [page("x", { weekStart: "2026-03-09" })] });
  expect(feed.order()).toBe("abc");
  feed.change({ isAtTop: true });
  expect(feed.order()).toBe("x");
});

test("a place in the list is kept while a paper is open", () => {
  const feed = read([page("abc")], { isInView: false, isAtTop: false });
  feed.change({ pages: [page("cba")] });
  expect(feed.order()).toBe("abc");
  expect(feed.result.current.news).toEqual({ newPapers: 0 });
});

test("a hidden paper is taken off the total once, and is no news", () => {
  const feed = read([page("abc")], { hidden: new Set("b") });
  expect(feed.result.current.total).toBe(2);
  feed.change({ pages: [page("ac")] });
  expect(feed.order()).toBe("ac");
  expect(feed.result.current).toMatchObject({ total: 2, news: null });
});
