import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { startAssistantServer } from "./assistantServer";

const runConcurrently = (length, run) => Promise.all(Array.from({ length }, () => run()));

test("concurrent questions in separate threads stop at the daily limit", async () => {
  const { user, askQuestion, readUsedCount } = await startAssistantServer();
  const threads = await runConcurrently(12, () => user.post("/assistant/threads", {}));
  const replies = await Promise.all(
    threads.map(({ body }) => askQuestion({}, `/assistant/threads/${body.id}`)),
  );

  expect(replies.filter(({ message }) => message)).toHaveLength(5);
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(7);
  expect(await readUsedCount()).toBe(5);
});

test("a question over the quota is refused until 00:00 UTC", async () => {
  const { askQuestion, clock } = await startAssistantServer();
  clock.set("2031-03-12T23:59:00Z");
  await runConcurrently(5, askQuestion);
  expect(await askQuestion()).toMatchObject({
    status: 429,
    body: { code: "quota_exceeded", limit: "questions", retryAfterSeconds: 60 },
  });

  clock.advance({ minutes: 1 });
  expect((await askQuestion()).quota).toEqual({
    used: 1,
    limit: 5,
    resetsAt: "2031-03-14T00:00:00.000Z",
  });
});

test("Premium raises the limit to 100", async () => {
  const { askQuestion, sql } = await startAssistantServer();
  await runConcurrently(5, askQuestion);
  await sql("update users set plan = 'premium', plan_expires_at = '2031-04-01T00:00Z'");
  expect((await askQuestion()).quota).toMatchObject({ used: 6, limit: 100 });
});

test("a retry replays the stored answer for free, even at the limit", async () => {
  const { askQuestion } = await startAssistantServer();
  const id = randomUUID();
  const first = await askQuestion({ id });
  await runConcurrently(4, askQuestion);
  expect(await askQuestion({ id })).toMatchObject({ message: first.message, quota: { used: 5 } });
});

test("concurrent requests with one id are charged and stored once", async () => {
  const { askQuestion, readUsedCount } = await startAssistantServer();
  const id = randomUUID();
  const replies = await runConcurrently(6, () => askQuestion({ id }));
  expect(new Set(replies.map(({ message }) => message.id)).size).toBe(1);
  expect(await readUsedCount()).toBe(1);
});

test("an id can't be reused for a different question", async () => {
  const { askQuestion } = await startAssistantServer();
  const id = randomUUID();
  await askQuestion({ id });
  expect(await askQuestion({ id, text: "Does aspirin prevent thrombosis?" })).toMatchObject({
    status: 400,
    body: { field: "id" },
  });
});

test("a failed answer is refunded, and its retry is charged once", async () => {
  const { askQuestion, readUsedCount, rejectAnswerWrites } = await startAssistantServer();
  await askQuestion();
  const id = randomUUID();
  const allowAnswerWrites = await rejectAnswerWrites();
  const failures = await runConcurrently(3, () => askQuestion({ id }));
  expect(failures.filter(({ message }) => message)).toEqual([]);
  expect(await readUsedCount()).toBe(1);

  await allowAnswerWrites();
  expect((await askQuestion({ id })).quota.used).toBe(2);
});

test("deleting a thread refunds nothing", async () => {
  const { user, threadPath, askQuestion, readUsedCount } = await startAssistantServer();
  await askQuestion();
  await user.delete(threadPath);
  expect(await readUsedCount()).toBe(1);
});

test("the rate limit has its own code and charges nothing", async () => {
  const { askQuestion, readUsedCount, sql } = await startAssistantServer();
  await sql("update rate_counters set used = 300");
  expect(await askQuestion()).toMatchObject({ status: 429, body: { code: "rate_limited" } });
  expect(await readUsedCount()).toBe(0);
});

test("the sweep refunds a question that a crash left unanswered", async () => {
  const { askQuestion, readUsedCount, sql, clock, tasks } = await startAssistantServer();
  await runConcurrently(2, askQuestion);
  await sql("delete from assistant_messages where position = 1");
  clock.advance({ hours: 1 });
  await tasks.sweep({});
  expect(await readUsedCount()).toBe(1);
});
