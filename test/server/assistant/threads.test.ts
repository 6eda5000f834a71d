import { threadDetailSchema } from "@lamella/contract";
import { MAX_QUESTIONS_PER_THREAD } from "@lamella/server/assistant/questionStore";
import { MAX_THREADS_PER_USER } from "@lamella/server/assistant/threadStore";
import { expect, test } from "vitest";

import { QUESTION, startAssistantServer } from "./assistantServer";

const INSERT_THREADS = `insert into assistant_threads (user_id, title, created_at, updated_at)
  select $1, 'Thread ' || n, now(), now() - n * interval '1 minute' from generate_series(1, $2::int) n`;

test("the streamed tokens and citations are what the thread stores", async () => {
  const { user, threadPath, askQuestion } = await startAssistantServer();
  const { events, message } = await askQuestion();
  const listData = (name) => events.filter(({ event }) => event === name).map(({ data }) => data);

  expect(message.citations).toEqual(["101", "102"]);
  expect(
    listData("token")
      .map(({ text }) => text)
      .join(""),
  ).toBe(message.text);
  expect(listData("citation")).toEqual(message.sources);
  expect(threadDetailSchema.parse((await user.get(threadPath)).body)).toMatchObject({
    title: QUESTION,
    messages: [{ role: "user", text: QUESTION }, message],
  });
});

test("the stream's headers disable proxy buffering", async () => {
  const { askQuestion } = await startAssistantServer();
  expect((await askQuestion()).headers).toMatchObject({
    "content-type": "text/event-stream",
    "cache-control": "no-store, no-transform",
    "x-accel-buffering": "no",
  });
});

test("a stored source shows a later retraction", async () => {
  const { user, threadPath, askQuestion, sql } = await startAssistantServer();
  await askQuestion();
  await sql("update papers set retracted = true where pmid = 101");
  const { sources } = (await user.get(threadPath)).body.messages[1];
  expect(sources.map(({ paper }) => paper.retracted)).toEqual([true, false]);
});

test("a thread's context paper must be stored", async () => {
  const { user } = await startAssistantServer();
  expect((await user.post("/assistant/threads", { pmid: "101" })).body.contextPaper.pmid).toBe(
    "101",
  );
  expect((await user.post("/assistant/threads", { pmid: "999" })).status).toBe(404);
});

test("a thread is invisible to other users", async () => {
  const { signIn, threadPath, askQuestion } = await startAssistantServer();
  await askQuestion();
  const other = await signIn();
  const replies = await Promise.all([
    other.get(threadPath),
    other.delete(threadPath),
    other.post(`${threadPath}/messages`, { text: QUESTION }),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404]);
  expect((await other.get("/assistant/threads")).body.items).toEqual([]);
});

test("the history pages by most recent use and omits empty threads", async () => {
  const { user, sql } = await startAssistantServer();
  await sql(INSERT_THREADS, [user.id, 51]);
  expect((await user.get("/assistant/threads")).body.nextOffset).toBe(50);
  expect((await user.get("/assistant/threads?offset=50")).body).toMatchObject({
    items: [{ title: "Thread 51" }],
    nextOffset: null,
  });
});

test("a full history refuses a new thread", async () => {
  const { user, sql } = await startAssistantServer();
  await sql(INSERT_THREADS, [user.id, MAX_THREADS_PER_USER - 1]);
  expect((await user.post("/assistant/threads", {})).body.code).toBe("too_large");
});

test("a full thread refuses a new question", async () => {
  const { askQuestion, sql } = await startAssistantServer();
  await sql(
    `insert into assistant_messages (thread_id, position, role, text, created_at)
     select id, n * 2, 'user', 'Question', now() from assistant_threads, generate_series(1, $1::int) n`,
    [MAX_QUESTIONS_PER_THREAD],
  );
  expect((await askQuestion()).body.code).toBe("too_large");
});

test("the sweep deletes old empty threads and counters, and keeps the history", async () => {
  const { user, askQuestion, sql, clock, tasks } = await startAssistantServer();
  await askQuestion();
  await user.post("/assistant/threads", {});
  clock.advance({ days: 8 });
  await tasks.sweep({});
  expect(await sql("select title from assistant_threads")).toEqual([{ title: QUESTION }]);
  expect(await sql("select * from usage_counters")).toEqual([]);
});

test("a failed answer is logged without the question", async () => {
  const { askQuestion, rejectAnswerWrites, logLines } = await startAssistantServer();
  await rejectAnswerWrites();
  await askQuestion();
  expect(logLines.join()).toContain("Answer failed");
  expect(logLines.join()).not.toMatch(/tranexamic/i);
});
