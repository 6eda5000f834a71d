import { readSettings } from "@lamella/server/settings";
import { expect, test } from "vitest";

const REQUIRED_NAMES = ["DATABASE_URL", "SMTP_URL", "MAIL_FROM", "PUBMED_EMAIL"];

test("every missing setting is named at once", () => {
  const lines = [...REQUIRED_NAMES, "ORCID_CLIENT_SECRET"].map((name) => `  ${name}: is not set`);
  expect(() => readSettings({ ORCID_CLIENT_ID: "APP-1", PORT: "" })).toThrow(lines.join("\n"));
});

test.each([
  ["SMTP_URL", "mail.test", "must begin with smtp://"],
  ["CORS_ORIGINS", "*", "must be an http(s) address"],
  ["TRUSTED_PROXIES", "true", "must be IP addresses or CIDR ranges"],
])("%s=%s is refused by name", (name, value, rule) => {
  expect(() => readSettings({ [name]: value })).toThrow(`${name}: ${rule}`);
});

test("the refusal does not quote a malformed value", () => {
  const names = [...REQUIRED_NAMES, "APP_STORE_PRIVATE_KEY", "MODEL_URL"];
  const env = Object.fromEntries(names.map((name) => [name, "secret-value"]));
  expect(() => readSettings(env)).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining("secret-value") }),
  );
});
