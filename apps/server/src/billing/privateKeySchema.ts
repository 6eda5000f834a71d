import { createPrivateKey, type KeyObject } from "node:crypto";

import { z } from "zod";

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
