import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { brotliDecompressSync, gunzipSync } from "node:zlib";

import { expect, onTestFinished, test } from "vitest";

import { startTestServer } from "../../support/testServer";

const FILE_CONTENT = "Lamella\n".repeat(1_000);

async function startWebServer() {
  const webRoot = await mkdtemp(join(tmpdir(), "lamella-web-"));
  onTestFinished(() => rm(webRoot, { recursive: true }));
  for (const fileName of ["index.html", "bundle.js", "font.ttf"]) {
    await writeFile(join(webRoot, fileName), FILE_CONTENT);
  }
  return startTestServer({ env: { WEB_ROOT: webRoot } });
}

test.each([
  ["/bundle.js", "br", brotliDecompressSync],
  ["/font.ttf", "gzip", gunzipSync],
])("%s is compressed for a client that accepts %s", async (url, encoding, decompress) => {
  const { api } = await startWebServer();
  const reply = await api.inject({ url, headers: { "accept-encoding": encoding } });
  expect(reply.headers["content-encoding"]).toBe(encoding);
  expect(decompress(reply.rawPayload).toString()).toBe(FILE_CONTENT);
});

test("a client without Accept-Encoding gets the original file", async () => {
  const { stranger } = await startWebServer();
  expect((await stranger.get("/bundle.js")).body).toBe(FILE_CONTENT);
});

test("an API reply above the compression threshold is not compressed", async () => {
  const { api, signIn } = await startWebServer();
  const { token } = await signIn();
  const headers = { "authorization": `Bearer ${token}`, "accept-encoding": "br, gzip" };
  const reply = await api.inject({ url: "/journals", headers });
  expect(reply.rawPayload.length).toBeGreaterThan(1_024);
  expect(reply.headers["content-encoding"]).toBeUndefined();
});
