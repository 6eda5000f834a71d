import { existsSync } from "node:fs";

import { z } from "zod";

import { buildPrivateKeySchema } from "./billing/privateKeySchema";

export const DEFAULT_APP_ID = "app.lamella";

const listSchema = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));
const webAddressSchema = z.url({ protocol: /^https?$/, error: "must be an http(s) address" });
/** Browsers send an origin in lowercase and without a trailing slash. */
const originSchema = webAddressSchema.transform((address) => new URL(address).origin);
const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  "must be IP addresses or CIDR ranges",
);
const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(
    /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/,
    "must be SHA-256 fingerprints, as 32 hex pairs with colons",
  );

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must begin with postgres://"),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(8).max(200).default(12),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must begin with smtp:// or smtps://" }),
  MAIL_FROM: z.string().includes("@", "must hold an email address"),
  PUBMED_URL: webAddressSchema.default("https://eutils.ncbi.nlm.nih.gov/entrez/eutils/"),
  PUBMED_EMAIL: z.email("must be an email address"),
  PUBMED_API_KEY: z.string().optional(),
  ORCID_URL: webAddressSchema.default("https://pub.orcid.org/v3.0/"),
  ORCID_TOKEN_URL: webAddressSchema.default("https://orcid.org/oauth/token"),
  ORCID_CLIENT_ID: z.string().optional(),
  ORCID_CLIENT_SECRET: z.string().optional(),
  PROCESS_ROLE: z.enum(["all", "api", "worker"]).default("all"),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  PUBLIC_URL: webAddressSchema.optional(),
  WEB_ROOT: z.string().optional(),
  CORS_ORIGINS: listSchema.pipe(z.array(originSchema)).default([]),
  TRUSTED_PROXIES: listSchema.pipe(z.array(proxySchema)).default([]),
  APP_ID: z.string().default(DEFAULT_APP_ID),
  APPLE_TEAM_ID: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z0-9]{10}$/, "must be 10 letters or digits")
    .optional(),
  ANDROID_CERT_FINGERPRINTS: listSchema.pipe(z.array(fingerprintSchema)).default([]),
  PREMIUM_PRODUCT_IDS: listSchema.default(["lamella.premium.monthly"]),
  ALLOW_SANDBOX_PURCHASES: z.stringbool("must be true or false").default(false),
  APP_STORE_ISSUER_ID: z.string().optional(),
  APP_STORE_KEY_ID: z.string().optional(),
  APP_STORE_PRIVATE_KEY: buildPrivateKeySchema("ec").optional(),
  APP_STORE_URL: webAddressSchema.default("https://api.storekit.apple.com"),
  APP_STORE_SANDBOX_URL: webAddressSchema.default("https://api.storekit-sandbox.apple.com"),
  GOOGLE_PLAY_CLIENT_EMAIL: z.email("must be an email address").optional(),
  GOOGLE_PLAY_PRIVATE_KEY: buildPrivateKeySchema("rsa").optional(),
  GOOGLE_PLAY_URL: webAddressSchema.default("https://androidpublisher.googleapis.com"),
  GOOGLE_PLAY_TOKEN_URL: webAddressSchema.default("https://oauth2.googleapis.com/token"),
  MODEL_URL: webAddressSchema.optional(),
  MODEL_NAME: z.string().default("default"),
  MODEL_API_KEY: z.string().optional(),
  SPEECH_URL: webAddressSchema.optional(),
  SPEECH_MODEL: z.string().default("tts-1"),
  SPEECH_VOICE: z.string().default("alloy"),
  SPEECH_API_KEY: z.string().optional(),
  AUDIO_CACHE_MB: z.coerce.number().positive().default(1024),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
});

export type Settings = z.infer<typeof settingsSchema>;
type Environment = Record<string, string | undefined>;

/** A service is configured by all of its credentials or by none. */
const CREDENTIAL_GROUPS: (keyof Settings)[][] = [
  ["APP_STORE_ISSUER_ID", "APP_STORE_KEY_ID", "APP_STORE_PRIVATE_KEY"],
  ["GOOGLE_PLAY_CLIENT_EMAIL", "GOOGLE_PLAY_PRIVATE_KEY"],
  ["ORCID_CLIENT_ID", "ORCID_CLIENT_SECRET"],
];

function checkCredentialGroups(settings: Settings, context: z.RefinementCtx): void {
  for (const names of CREDENTIAL_GROUPS) {
    const missingNames = names.filter((name) => settings[name] === undefined);
    if (missingNames.length === names.length) continue;
    for (const name of missingNames) context.addIssue({ code: "custom", path: [name] });
  }
}

function readEnvironment<Shape>(schema: z.ZodType<Shape>, env: Environment): Shape {
  // A line such as `PORT=` in a .env file means "not set".
  const given = Object.fromEntries(
    Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name}: ${given[name] === undefined ? "is not set" : message}`;
  });
  throw new Error(`Fix these settings (see docs/settings.md):\n${faults.join("\n")}`);
}

export function readSettings(env: Environment): Settings {
  // Without `when`, Zod skips the check as soon as another setting is missing.
  const schema = settingsSchema.superRefine(checkCredentialGroups, { when: () => true });
  return readEnvironment(schema, env);
}

/** For commands that need nothing but the database. */
export function readDatabaseUrl(env: Environment): string {
  return readEnvironment(settingsSchema.pick({ DATABASE_URL: true }), env).DATABASE_URL;
}

/** The process's environment, with what the working folder's .env adds to it. */
export function loadEnvironment(): Environment {
  if (existsSync(".env")) process.loadEnvFile(".env");
  return process.env;
}
