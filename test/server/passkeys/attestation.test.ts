import { rejectAttestationCertificates } from "@lamella/server/passkeys/registration";
import { isoBase64URL, isoCBOR } from "@simplewebauthn/server/helpers";
import { expect, test } from "vitest";

function encodeAttestation(format, statement) {
  const attestation = new Map()
    .set("fmt", format)
    .set("attStmt", new Map(Object.entries(statement)));
  return isoBase64URL.fromBuffer(isoCBOR.encode(attestation));
}

test.each(["none", "packed"])("the %s format without a certificate is allowed", (format) => {
  expect(() => rejectAttestationCertificates(encodeAttestation(format, {}))).not.toThrow();
});

test.each(["packed", "android-key"])("the %s format with a certificate is rejected", (format) => {
  const attestation = encodeAttestation(format, { x5c: [new Uint8Array(1)] });
  expect(() => rejectAttestationCertificates(attestation)).toThrow("self attestation");
});
