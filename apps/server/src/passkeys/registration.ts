import {
  passkeyCreationOptionsSchema,
  type Passkey,
  type PasskeyCreationOptions,
  type PasskeyRegistration,
  type User,
} from "@lamella/contract";
import {
  generateRegistrationOptions,
  verifyRegistrationResponse,
  type VerifiedRegistrationResponse,
} from "@simplewebauthn/server";
import {
  COSEALG,
  decodeAttestationObject,
  isoBase64URL,
  isoUint8Array,
} from "@simplewebauthn/server/helpers";

import { Refusal } from "../http/refusal";
import { spendAllowance, type RateLimit } from "../limits/rateLimit";
import type { Services } from "../services";
import { MINUTE_MS } from "../time";
import { CHALLENGE_TIMEOUT_MS, consumeChallenge, storeChallenge } from "./challenges";
import { toCredentialJson } from "./credentialJson";
import { insertPasskey, listPasskeyRows, requirePasskeyCapacity } from "./passkeyStore";
import { requireRelyingParty, type RelyingParty } from "./relyingParty";

/** The library's default list varies with the Node.js version. */
const SUPPORTED_ALGORITHMS = [COSEALG.ES256, COSEALG.RS256];

const REGISTRATION_RATE_LIMIT: RateLimit = {
  name: "passkey registrations by a user",
  allowed: 60,
  windowMs: 15 * MINUTE_MS,
  complaint: "You've tried to add a passkey too many times.",
};

export async function startRegistration(
  services: Services,
  user: User,
): Promise<PasskeyCreationOptions> {
  const relyingParty = requireRelyingParty(services.settings);
  await spendAllowance(services, REGISTRATION_RATE_LIMIT, user.id);
  // Checked before the prompt too, so that the device stores no credential that is then refused.
  await requirePasskeyCapacity(services.db, user.id);
  const existingPasskeys = await listPasskeyRows(services.db, user.id);
  const options = await generateRegistrationOptions({
    rpName: "Lamella",
    rpID: relyingParty.id,
    userID: isoUint8Array.fromUTF8String(user.id),
    userName: user.email,
    userDisplayName: user.email,
    timeout: CHALLENGE_TIMEOUT_MS,
    attestationType: "none",
    supportedAlgorithmIDs: SUPPORTED_ALGORITHMS,
    excludeCredentials: existingPasskeys.map(({ credentialId }) => ({ id: credentialId })),
    authenticatorSelection: { residentKey: "required", userVerification: "required" },
  });
  await storeChallenge(services, options.challenge, user.id);
  return passkeyCreationOptionsSchema.parse(options);
}

/** No attestation is requested, and verifying a certificate would fetch the CRL URL inside it. */
export function rejectAttestationCertificates(attestationObject: string): void {
  const attestation = decodeAttestationObject(isoBase64URL.toBuffer(attestationObject));
  const format = attestation.get("fmt");
  const isSelfAttestation = format === "packed" && !attestation.get("attStmt").get("x5c");
  if (format === "none" || isSelfAttestation) return;
  throw new Error('attestationObject must use the "none" format or self attestation.');
}

async function verifyAttestation(
  relyingParty: RelyingParty,
  { challenge, credential }: PasskeyRegistration,
): Promise<VerifiedRegistrationResponse> {
  rejectAttestationCertificates(credential.response.attestationObject);
  return verifyRegistrationResponse({
    response: toCredentialJson(credential),
    expectedChallenge: challenge,
    expectedOrigin: relyingParty.origins,
    expectedRPID: relyingParty.id,
    requireUserVerification: true,
    supportedAlgorithmIDs: SUPPORTED_ALGORITHMS,
  });
}

export async function registerPasskey(
  services: Services,
  userId: string,
  registration: PasskeyRegistration,
): Promise<Passkey> {
  const relyingParty = requireRelyingParty(services.settings);
  await consumeChallenge(services, registration.challenge, userId);
  // The library throws on invalid input. Its messages quote the challenge, so they are not logged.
  const result = await verifyAttestation(relyingParty, registration).catch(() => null);
  if (!result?.verified || result.registrationInfo.credential.id !== registration.credential.id) {
    throw new Refusal("invalid_passkey", "That passkey couldn't be verified, so it wasn't added.");
  }
  const { aaguid, credential } = result.registrationInfo;
  return insertPasskey(services.db, {
    userId,
    aaguid,
    credentialId: credential.id,
    publicKey: Buffer.from(credential.publicKey),
    signCount: credential.counter,
    createdAt: services.now(),
  });
}
