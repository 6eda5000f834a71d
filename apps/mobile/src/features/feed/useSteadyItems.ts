import type { FeedItem, FeedPage } from "@lamella/contract";
import { useMemo, useState } from "react";

import { type FeedNews, findNews, keepOrder, pmidOf } from "./steadyOrder";

interface SteadyInput {
  pages: FeedPage[] | undefined;
  hidden: ReadonlySet<string>;
  /** A new name means that the reader asked for another list. */
  listName: string;
  isInView: boolean;
  isAtTop: boolean;
}

export interface SteadyItems {
  items: FeedItem[];
  /** The length of the whole list. Undefined until it has loaded. */
  total: number | undefined;
  news: FeedNews | null;
  showLatest: () => void;
}

/** A paper whose score changes between two pages can be on both. */
function itemsOf(pages: FeedPage[] = []): FeedItem[] {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [pmidOf(item), item])).values()];
}

/** Holds rows still while someone may be reading them, and reports what is waiting. */
export function useSteadyItems({
  pages,
  hidden,
  listName,
  isInView,
  isAtTop,
}: SteadyInput): SteadyItems {
  const latest = useMemo(() => itemsOf(pages), [pages]);
  const week = pages?.[0]?.weekStart;
  const current = { listName, week, latest, shown: latest };
  const [held, setHeld] = useState(current);

  // The heading names the new week, so the old week's rows go as soon as it can be seen.
  const isUnderNewWeek = isAtTop && held.week !== week;
  if (held.latest !== latest || held.listName !== listName || isUnderNewWeek) {
    const mayReplace =
      isUnderNewWeek ||
      held.listName !== listName ||
      held.shown.every((item) => hidden.has(pmidOf(item))) ||
      (isAtTop && !isInView);
    setHeld(
      mayReplace ? current : { ...current, week: held.week, shown: keepOrder(held.shown, latest) },
    );
  }

  const visible = useMemo(() => {
    const isVisible = (item: FeedItem): boolean => !hidden.has(pmidOf(item));
    const items = held.shown.filter(isVisible);
    const remaining = latest.filter(isVisible);
    const total = pages?.[0] && pages[0].total - (latest.length - remaining.length);
    return { items, total, news: findNews(items, remaining) };
  }, [held.shown, hidden, latest, pages]);

  return { ...visible, showLatest: () => setHeld(current) };
}
