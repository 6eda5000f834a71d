import { createPrivateKey, type KeyObject } from "node:crypto";

import { z } from "zod";

/** A store is configured by all of its credentials or by none. */
const CREDENTIAL_GROUPS = [
  ["APP_STORE_ISSUER_ID", "APP_STORE_KEY_ID", "APP_STORE_PRIVATE_KEY"],
  ["GOOGLE_PLAY_CLIENT_EMAIL", "GOOGLE_PLAY_PRIVATE_KEY"],
];

function parsePrivateKey(pem: string): KeyObject | null {
  try {
    // A key copied from a service account's JSON file has escaped line breaks.
    return createPrivateKey(pem.replaceAll("\\n", "\n"));
  } catch {
    return null;
  }
}

export function buildPrivateKeySchema(keyType: "ec" | "rsa"): z.ZodType<KeyObject, string> {
  return z.string().transform((pem, context) => {
    const key = parsePrivateKey(pem);
    if (key?.asymmetricKeyType === keyType) return key;
    context.addIssue(`must be the text of an ${keyType.toUpperCase()} private key in PEM format`);
    return z.NEVER;
  });
}

export function checkStoreCredentials(
  settings: Record<string, unknown>,
  context: z.RefinementCtx,
): void {
  for (const names of CREDENTIAL_GROUPS) {
    const missingNames = names.filter((name) => settings[name] === undefined);
    if (missingNames.length === names.length) continue;
    for (const name of missingNames) context.addIssue({ code: "custom", path: [name] });
  }
}
