import { createTransport } from "nodemailer";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { startMailCatcher } from "../../../dev/mail/mailCatcher";
import { signInCodeOf } from "../../../dev/mail/signInCode";

let catcher;
let onMessage;

beforeEach(async () => {
  onMessage = vi.fn();
  catcher = await startMailCatcher({ onMessage });
});
afterEach(() => catcher.close());

const send = (message) =>
  createTransport(catcher.smtpUrl).sendMail({ from: "lamella@example.org", ...message });

test("lists caught mail newest first, decoded", async () => {
  await send({ to: "a@example.org", subject: "First", text: "one" });
  await send({ to: "Bo <b@example.org>", subject: "Größe ≥ 2", text: "zwei – drei" });

  expect(await (await fetch(`${catcher.inboxUrl}/messages`)).json()).toEqual([
    { to: "b@example.org", subject: "Größe ≥ 2", text: expect.stringContaining("zwei – drei") },
    { to: "a@example.org", subject: "First", text: expect.stringContaining("one") },
  ]);
  expect(onMessage).toHaveBeenCalledTimes(2);
});

test("the inbox page shows markup as text", async () => {
  await send({ to: "a@example.org", subject: "<b>Hi</b>", text: "<script>P<0.05</script>" });

  const page = await (await fetch(catcher.inboxUrl)).text();
  expect(page).toContain("&lt;b&gt;Hi&lt;/b&gt;");
  expect(page).toContain("&lt;script&gt;P&lt;0.05");
});

test("a port in use is an error", async () => {
  const inboxPort = Number(new URL(catcher.inboxUrl).port);
  await expect(startMailCatcher({ inboxPort })).rejects.toMatchObject({ code: "EADDRINUSE" });
});

test("only a sign-in message has a code", () => {
  expect(signInCodeOf({ to: "", subject: "Your sign-in code", text: "Enter 012345." })).toBe(
    "012345",
  );
  expect(signInCodeOf({ to: "", subject: "Your week", text: "120000 knees" })).toBeUndefined();
});
