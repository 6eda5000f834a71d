import { expect, test } from "vitest";

import { QUESTION, startAssistantServer } from "./assistantServer";

test("shutdown waits for an answer whose client has disconnected", async () => {
  const { api, services, user, threadPath } = await startAssistantServer();
  const origin = await api.listen({ host: "127.0.0.1", port: 0 });
  let messagesAtShutdown;
  // The lock blocks retrieval until the HTTP server has closed.
  await services.db.transaction(async (tx) => {
    await tx.execute("lock table papers");
    const response = await fetch(`${origin}${threadPath}/messages`, {
      method: "POST",
      headers: { "authorization": `Bearer ${user.token}`, "content-type": "application/json" },
      body: JSON.stringify({ text: QUESTION }),
    });
    await response.body.cancel();
    api.server.closeAllConnections();
    messagesAtShutdown = api
      .close()
      .then(() => services.pool.query("select role from assistant_messages order by position"));
    await expect.poll(() => api.server.listening).toBe(false);
  });
  expect((await messagesAtShutdown).rows).toEqual([{ role: "user" }, { role: "assistant" }]);
});
