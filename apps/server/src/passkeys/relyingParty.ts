import { Refusal } from "../http/refusal";
import type { Settings } from "../settings";

export interface RelyingParty {
  id: string;
  origins: string[];
}

/** An Android app's WebAuthn origin is the SHA-256 of its signing certificate, in base64url. */
function toAndroidOrigin(fingerprint: string): string {
  const digest = Buffer.from(fingerprint.replaceAll(":", ""), "hex");
  return `android:apk-key-hash:${digest.toString("base64url")}`;
}

export function arePasskeysEnabled(settings: Settings): boolean {
  return settings.PUBLIC_URL !== undefined;
}

/** Reads settings only, since a client controls the Host and Origin headers. */
export function requireRelyingParty({
  PUBLIC_URL,
  ANDROID_CERT_FINGERPRINTS,
}: Settings): RelyingParty {
  if (PUBLIC_URL === undefined) {
    throw new Refusal("forbidden", "Passkeys aren't set up on this server. Sign in with a code.");
  }
  const { hostname, origin } = new URL(PUBLIC_URL);
  return { id: hostname, origins: [origin, ...ANDROID_CERT_FINGERPRINTS.map(toAndroidOrigin)] };
}
