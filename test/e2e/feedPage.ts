import { expect } from "./support/fixtures";

export const isFeedCall = (url) => url.pathname === "/feed";

/** The app drops a title's final period, except after an abbreviation such as "U.S.". */
export const headingOf = ({ title }) => title.replace(/(?<!\.[A-Z])\.$/, "");

export function rowOf(page, paper) {
  return page
    .getByRole("article")
    .filter({ has: page.getByRole("heading", { name: headingOf(paper), exact: true }) });
}

/** Runs in the page. The list recycles rows, so only their positions tell their order. */
function readRowsAndScrollOn(rows) {
  const inView = rows
    .map((row) => ({ row, box: row.getBoundingClientRect() }))
    .filter(({ box }) => box.bottom > 0 && box.top < window.innerHeight)
    .sort((a, b) => a.box.top - b.box.top);
  const titles = inView.map(({ row }) => row.querySelector("h2").textContent);
  inView.at(-1)?.row.scrollIntoView();
  return titles;
}

/** Scrolls until it has passed `count` papers, and gives their titles in order. */
export async function scrollThroughFeed(page, count) {
  const titles = new Set();
  const readOn = async () => {
    const inView = await page.getByRole("article").evaluateAll(readRowsAndScrollOn);
    for (const title of inView) titles.add(title);
    return titles.size;
  };
  await expect.poll(readOn, { intervals: [100], timeout: 60_000 }).toBe(count);
  return [...titles];
}

export async function pullToRefresh(page) {
  await page.mouse.move(195, 300);
  await page.mouse.down();
  await page.mouse.move(195, 430, { steps: 8 });
  await page.mouse.up();
}
