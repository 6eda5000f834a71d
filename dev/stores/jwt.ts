import { type KeyObject, sign, verify } from "node:crypto";

type Claims = Record<string, unknown>;

const MAX_LIFETIME_SECONDS = 3600;

function encodeSegment(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString("base64url");
}

function decodeSegment(segment: string): Claims {
  return JSON.parse(Buffer.from(segment, "base64url").toString());
}

export function signJws(payload: object, key: KeyObject): string {
  const input = `${encodeSegment({ alg: "ES256" })}.${encodeSegment(payload)}`;
  const signature = sign("sha256", Buffer.from(input), { key, dsaEncoding: "ieee-p1363" });
  return `${input}.${signature.toString("base64url")}`;
}

/**
 * Checks the signature, the lifetime, and the `expected` header fields and claims. It uses
 * node:crypto, so that it is independent of the library that the server signs with.
 */
export function isValidJwt(jwt: string, key: KeyObject, expected: Claims, now: Date): boolean {
  const [header = "", payload = "", signature = ""] = jwt.split(".");
  if (!signature) return false;
  const hasValidSignature = verify(
    "sha256",
    Buffer.from(`${header}.${payload}`),
    { key, dsaEncoding: "ieee-p1363" },
    Buffer.from(signature, "base64url"),
  );
  if (!hasValidSignature) return false;
  const claims = { ...decodeSegment(header), ...decodeSegment(payload) };
  return (
    Number(claims.exp) * 1000 > now.getTime() &&
    Number(claims.exp) - Number(claims.iat) <= MAX_LIFETIME_SECONDS &&
    Object.entries(expected).every(([name, value]) => claims[name] === value)
  );
}
