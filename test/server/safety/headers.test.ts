import { routes } from "@lamella/contract";
import { expect, test } from "vitest";

import { startTestServer } from "../../support/testServer";

const APP_ORIGIN = "https://app.lamella.test";

async function getAllowedOrigin({ api }, origin) {
  const headers = { origin, "access-control-request-method": "PATCH" };
  const reply = await api.inject({ method: "OPTIONS", url: "/me", headers });
  return reply.headers["access-control-allow-origin"];
}

/** Tries to sign in with each `X-Forwarded-For` value, and counts the clients that the limiter saw. */
async function countClients(server, forwardedValues) {
  for (const value of forwardedValues) {
    const body = { email: "ana@hospital.test", code: "000000" };
    await server.stranger.post("/auth/verify", body, { headers: { "x-forwarded-for": value } });
  }
  return (await server.sql("select key from rate_counters")).length;
}

test("every route sends the security headers, also with an error", async () => {
  const { api } = await startTestServer();
  for (const { method, path } of Object.values(routes)) {
    const { headers } = await api.inject({ method, url: path });
    expect(headers, path).toMatchObject({
      "cache-control": "no-store",
      "content-security-policy": expect.stringMatching(
        /^default-src 'self';.*frame-ancestors 'none'/,
      ),
      "referrer-policy": "no-referrer",
      "strict-transport-security": expect.stringContaining("max-age=31536000"),
      "x-content-type-options": "nosniff",
    });
  }
});

test("no other origin may call the API by default", async () => {
  const server = await startTestServer();
  expect(await getAllowedOrigin(server, APP_ORIGIN)).toBeUndefined();
});

test("CORS_ORIGINS allows only its origins, in any case and with a trailing slash", async () => {
  const server = await startTestServer({ env: { CORS_ORIGINS: "https://App.Lamella.test/" } });
  expect(await getAllowedOrigin(server, APP_ORIGIN)).toBe(APP_ORIGIN);
  expect(await getAllowedOrigin(server, `${APP_ORIGIN}.other.test`)).toBeUndefined();
});

test("X-Forwarded-For is ignored by default", async () => {
  const server = await startTestServer();
  expect(await countClients(server, ["192.0.2.1", "192.0.2.2"])).toBe(1);
});

test("behind a trusted proxy, the client is the address that the proxy appended", async () => {
  const server = await startTestServer({ env: { TRUSTED_PROXIES: "127.0.0.0/8" } });
  expect(await countClients(server, ["192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.2"])).toBe(2);
});
