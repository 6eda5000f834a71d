import { PassThrough } from "node:stream";

import { AnswerDraft } from "@lamella/server/assistant/answerDraft";
import { createEventStream, KEEP_ALIVE_INTERVAL_MS } from "@lamella/server/assistant/eventStream";
import { createTaskTracker } from "@lamella/server/http/taskTracker";
import { expect, onTestFinished, test, vi } from "vitest";

import { QUESTION, startAssistantServer } from "./assistantServer";

test("the stream sends a comment at once, and more while it waits", () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const pendingEvents = new PassThrough({ objectMode: true });
  const stream = createEventStream(pendingEvents, createTaskTracker(), vi.fn()).setEncoding("utf8");
  expect(stream.read()).toBe(": keep-alive\n\n");
  vi.advanceTimersByTime(KEEP_ALIVE_INTERVAL_MS);
  expect(stream.read()).toBe(": keep-alive\n\n");
});

test("the answer is stored after the client disconnects", async () => {
  const { api, services, user, threadPath } = await startAssistantServer();
  const origin = await api.listen({ host: "127.0.0.1", port: 0 });
  // The lock blocks retrieval until the client has its headers and has disconnected.
  await services.db.transaction(async (tx) => {
    await tx.execute("lock table papers");
    const response = await fetch(`${origin}${threadPath}/messages`, {
      method: "POST",
      headers: { "authorization": `Bearer ${user.token}`, "content-type": "application/json" },
      body: JSON.stringify({ text: QUESTION }),
    });
    await response.body.cancel();
  });
  const readAnswer = async () => (await user.get(threadPath)).body.messages[1];
  await expect.poll(readAnswer, { timeout: 30_000 }).toMatchObject({ citations: ["101", "102"] });
  api.server.closeAllConnections();
});

test.each([
  ["Pain fell [3].", "Pain fell (3)."],
  ["Pain fell [1, 2][4-6].", "Pain fell (1, 2)(4-6)."],
  ["The odds ratio [OR] was 2 [1.2, 3.4].", "The odds ratio [OR] was 2 [1.2, 3.4]."],
])("the quote %j is sent as %j", (text, expected) => {
  expect(new AnswerDraft().appendPart({ text, startsParagraph: true })).toEqual([
    { event: "token", data: { text: expected } },
  ]);
});
