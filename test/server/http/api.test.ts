import { routes } from "@lamella/contract";
import { readSettings } from "@lamella/server/settings";
import { expect, test } from "vitest";

import { startTestServer } from "../../support/testServer";

test("every route of the contract is served, and wants a token unless it is public", async () => {
  const { api, stranger } = await startTestServer();
  for (const { method, path, isPublic } of Object.values(routes)) {
    expect(api.hasRoute({ method, url: path }), path).toBe(true);
    expect((await stranger[method.toLowerCase()](path)).status === 401, path).toBe(!isPublic);
  }
});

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

test("missing and malformed settings are all named", () => {
  expect(() => readSettings({ SMTP_URL: "mail.test", PORT: "" })).toThrow(
    /DATABASE_URL: is not set\s+SMTP_URL: must begin with smtp[^]+MAIL_FROM: is not set/,
  );
});
