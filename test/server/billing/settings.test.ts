import { generateKeyPairSync } from "node:crypto";

import { readSettings } from "@lamella/server/settings";
import { expect, test } from "vitest";

const REQUIRED_SETTINGS = {
  DATABASE_URL: "postgres://127.0.0.1/lamella",
  SMTP_URL: "smtp://127.0.0.1",
  MAIL_FROM: "hello@lamella.test",
  PUBMED_EMAIL: "operator@lamella.test",
};
const APP_STORE_SETTINGS = {
  ...REQUIRED_SETTINGS,
  APP_STORE_ISSUER_ID: "issuer",
  APP_STORE_KEY_ID: "key",
};

test("a partly configured store names each missing setting", () => {
  const env = {
    ...REQUIRED_SETTINGS,
    APP_STORE_KEY_ID: "key",
    GOOGLE_PLAY_CLIENT_EMAIL: "billing@lamella.test",
  };
  expect(() => readSettings(env)).toThrow(
    "  APP_STORE_ISSUER_ID: is not set\n" +
      "  APP_STORE_PRIVATE_KEY: is not set\n" +
      "  GOOGLE_PLAY_PRIVATE_KEY: is not set",
  );
});

test("a malformed private key is named", () => {
  expect(() => readSettings({ ...APP_STORE_SETTINGS, APP_STORE_PRIVATE_KEY: "key.p8" })).toThrow(
    "APP_STORE_PRIVATE_KEY: must be the text of an EC private key in PEM format",
  );
});

test("a private key may have escaped line breaks", () => {
  const { privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const pem = privateKey.export({ type: "pkcs8", format: "pem" }).replaceAll("\n", "\\n");
  const settings = readSettings({ ...APP_STORE_SETTINGS, APP_STORE_PRIVATE_KEY: pem });
  expect(settings.APP_STORE_PRIVATE_KEY.equals(privateKey)).toBe(true);
});
