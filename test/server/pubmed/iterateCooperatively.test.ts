import { iterateCooperatively } from "@lamella/server/pubmed/iterateCooperatively";
import { expect, onTestFinished, test, vi } from "vitest";

/** Lists the items and one waiting callback in the order that they ran. */
async function recordOrder(itemDurationMs) {
  vi.useFakeTimers({ toFake: ["performance"] });
  onTestFinished(() => vi.useRealTimers());
  const events = [];
  setImmediate(() => events.push("callback"));
  for await (const item of iterateCooperatively(["first", "second"])) {
    events.push(item);
    vi.advanceTimersByTime(itemDurationMs);
  }
  return events;
}

test("yields the event loop between slow items", async () => {
  expect(await recordOrder(50)).toEqual(["first", "callback", "second"]);
});

test("does not yield within one time slice", async () => {
  expect(await recordOrder(1)).toEqual(["first", "second"]);
});
