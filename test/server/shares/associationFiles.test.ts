import { expect, test } from "vitest";

import { startTestServer } from "../../support/testServer";

const APPLE_PATH = "/.well-known/apple-app-site-association";
const ANDROID_PATH = "/.well-known/assetlinks.json";

test("the Apple file names the configured team and app", async () => {
  const { stranger } = await startTestServer({ env: { APPLE_TEAM_ID: "ABCDE12345" } });
  const appIds = ["ABCDE12345.app.lamella"];
  expect((await stranger.get(APPLE_PATH)).body).toEqual({
    applinks: { details: [{ appIDs: appIds, components: [{ "/": "/app/*" }] }] },
    webcredentials: { apps: appIds },
  });
});

test("the Android file names the configured package and certificate", async () => {
  const fingerprint = Array(32).fill("AB").join(":");
  const { stranger } = await startTestServer({ env: { ANDROID_CERT_FINGERPRINTS: fingerprint } });
  expect((await stranger.get(ANDROID_PATH)).body).toMatchObject([
    {
      relation: expect.arrayContaining(["delegate_permission/common.handle_all_urls"]),
      target: { package_name: "app.lamella", sha256_cert_fingerprints: [fingerprint] },
    },
  ]);
});

test("neither file is served without its setting", async () => {
  const { stranger } = await startTestServer();
  expect((await stranger.get(APPLE_PATH)).status).toBe(404);
  expect((await stranger.get(ANDROID_PATH)).status).toBe(404);
});
