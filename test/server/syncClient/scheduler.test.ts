import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { RefusalError } from "@/api/errors";
import { createScheduler } from "@/sync/engine/scheduler";

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

function startFailingScheduler(error = new Error("offline")) {
  const attemptSeconds = [];
  const scheduler = createScheduler(async () => {
    attemptSeconds.push(Date.now() / 1000);
    throw error;
  });
  scheduler.start();
  return { scheduler, attemptSeconds };
}

test("the retry delay doubles up to one minute", async () => {
  const { attemptSeconds } = startFailingScheduler();
  await vi.advanceTimersByTimeAsync(200_000);

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

test("a retry waits for the server's retryAfterSeconds", async () => {
  const reply = { code: "rate_limited", message: "Too many.", retryAfterSeconds: 90 };
  const { attemptSeconds } = startFailingScheduler(new RefusalError(429, reply));
  await vi.advanceTimersByTimeAsync(100_000);

  expect(attemptSeconds).toEqual([0, 90]);
});

test("stop cancels the retry", async () => {
  const { scheduler, attemptSeconds } = startFailingScheduler();
  await vi.advanceTimersByTimeAsync(0);
  scheduler.stop();
  await vi.advanceTimersByTimeAsync(100_000);

  expect(attemptSeconds).toEqual([0]);
});

test("flushes during a run share one further run", async () => {
  const runSync = vi.fn(() => new Promise((resolve) => setTimeout(resolve, 100)));
  const { flush } = createScheduler(runSync);
  for (let index = 0; index < 4; index += 1) {
    void flush();
    await vi.advanceTimersByTimeAsync(10);
  }
  await vi.runAllTimersAsync();

  expect(runSync).toHaveBeenCalledTimes(2);
});
