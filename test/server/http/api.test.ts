import { expect, test } from "vitest";

import { startTestServer } from "../../support/testServer";

test("a request that can't be read gets a code and a message", async () => {
  const { stranger } = await startTestServer();
  const post = (text) =>
    stranger.post("/auth/start", text, { headers: { "content-type": "application/json" } });
  expect((await post("{")).body).toEqual({
    code: "invalid_input",
    message: "Send the body as valid JSON.",
  });
  expect((await post("[]")).body.code).toBe("invalid_input");
  expect((await post(`"${"x".repeat(2_000_000)}"`)).body.code).toBe("too_large");
  expect((await stranger.get("/nowhere")).body.code).toBe("not_found");
});
