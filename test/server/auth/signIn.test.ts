import { expect, test } from "vitest";

import { startTestServer } from "../../support/testServer";

const email = "ana@hospital.test";

async function withCodeSent() {
  const server = await startTestServer();
  const start = (address = email, options) =>
    server.stranger.post("/auth/start", { email: address }, options);
  await start();
  const code = server.codeFor(email);
  const verify = (typed) => server.stranger.post("/auth/verify", { email, code: typed });
  return { ...server, start, verify, code, wrongCode: code === "000000" ? "000001" : "000000" };
}

test("an address in capitals and a code with a space sign in to the same account", async () => {
  const { stranger, signIn, codeFor } = await startTestServer();
  const first = await signIn({ email });
  await stranger.post("/auth/start", { email: "  Ana@Hospital.TEST " });
  const code = codeFor(email).replace(/^.../, " $& ");
  const reply = await stranger.post("/auth/verify", {
    email: "Ana Silva <ANA@hospital.test>",
    code,
  });
  expect(reply.body.user).toMatchObject({ id: first.id, email });
});

test("a code works once, even when it is sent twice at the same moment", async () => {
  const { verify, code } = await withCodeSent();
  const replies = await Promise.all([verify(code), verify(code)]);
  expect(replies.map((reply) => reply.status).sort()).toEqual([200, 400]);
});

test.each([
  [9, 200],
  [10, 400],
])("after %i minutes a code gets %i", async (minutes, status) => {
  const { verify, code, clock } = await withCodeSent();
  clock.advance({ minutes });
  expect((await verify(code)).status).toBe(status);
});

test.each([
  [4, 200],
  [5, 400],
  [30, 400],
])("after %i simultaneous wrong tries the right code gets %i", async (tries, status) => {
  const { verify, code, wrongCode } = await withCodeSent();
  await Promise.all(Array.from({ length: tries }, () => verify(wrongCode)));
  expect((await verify(code)).status).toBe(status);
});

test("a code is good for its own address only", async () => {
  const { stranger, code } = await withCodeSent();
  const reply = await stranger.post("/auth/verify", { email: "bo@hospital.test", code });
  expect(reply.body.code).toBe("invalid_code");
});

test("neither the database nor the log holds a code or a token", async () => {
  const { verify, code, sql, logLines } = await withCodeSent();
  const codes = await sql("select * from sign_in_codes");
  const { token } = (await verify(code)).body;
  const written = JSON.stringify([codes, await sql("select * from sessions"), logLines]);
  expect(written).not.toMatch(new RegExp(`(?<!pid\\\\":)\\b${code}\\b`));
  expect(written).not.toContain(token);
});

test("the reply is the same with and without an account", async () => {
  const { start, verify, code } = await withCodeSent();
  await verify(code);
  const [known, unknown] = [await start(), await start("new@hospital.test")];
  expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
});

test("sends are limited by address, while colleagues on the same network go on", async () => {
  const { start, clock } = await withCodeSent();
  for (let sent = 1; sent < 5; sent++) await start();
  const refused = await start();
  expect(refused).toMatchObject({ status: 429, headers: { "retry-after": "900" } });
  expect(refused.body.message).toContain("15 minutes");
  const colleagues = await Promise.all(
    Array.from({ length: 40 }, (_, n) => start(`${n}@hospital.test`)),
  );
  expect(colleagues.every((reply) => reply.status === 200)).toBe(true);
  clock.advance({ minutes: 15 });
  expect((await start()).status).toBe(200);
});

test("sends are limited by client, whatever header it forges", async () => {
  const { start, sql } = await withCodeSent();
  await sql("update rate_counters set used = 300");
  const forged = await start("bo@hospital.test", { headers: { "x-forwarded-for": "127.0.0.9" } });
  const elsewhere = await start("bo@hospital.test", { remoteAddress: "127.0.0.2" });
  expect([forged.status, elsewhere.status]).toEqual([429, 200]);
});

test("a mail outage is reported, costs no sends and spares the earlier code", async () => {
  const { start, verify, code, mail } = await withCodeSent();
  await mail.close();
  for (let tried = 0; tried < 7; tried++)
    expect((await start()).body.code).toBe("mail_unavailable");
  expect((await verify(code)).status).toBe(200);
});

test("a token lapses after 90 days unused, and use keeps it alive", async () => {
  const { signIn, clock } = await startTestServer();
  const [regular, absent] = [await signIn(), await signIn()];
  clock.advance({ days: 89 });
  await regular.get("/me");
  clock.advance({ days: 1 });
  expect((await regular.get("/me")).status).toBe(200);
  expect((await absent.get("/me")).status).toBe(401);
});

test("signing out revokes that token and no other", async () => {
  const { signIn } = await startTestServer();
  const [phone, tablet] = [await signIn({ email }), await signIn({ email })];
  expect((await phone.post("/auth/sign-out")).status).toBe(204);
  expect((await phone.get("/me")).status).toBe(401);
  expect((await tablet.get("/me")).status).toBe(200);
});
