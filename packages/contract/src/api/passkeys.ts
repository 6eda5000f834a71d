import { z } from "zod";

import { momentSchema } from "../fields";
import { defineRoute } from "../route";

export const MAX_PASSKEYS = 20;

const base64UrlSchema = z.string().regex(/^[\w-]+$/, "That passkey can't be read.");
/** WebAuthn limits a credential ID to 1,023 bytes, or 1,364 base64url characters. */
const credentialIdSchema = base64UrlSchema.max(1364);
const publicKeyTypeSchema = z.literal("public-key");

/** The subset of WebAuthn's `PublicKeyCredentialCreationOptionsJSON` that every platform reads. */
export const passkeyCreationOptionsSchema = z.object({
  challenge: z.string(),
  timeout: z.number(),
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type: publicKeyTypeSchema, alg: z.number() })),
  excludeCredentials: z.array(z.object({ type: publicKeyTypeSchema, id: z.string() })),
  attestation: z.literal("none"),
  authenticatorSelection: z.object({
    residentKey: z.literal("required"),
    requireResidentKey: z.literal(true),
    userVerification: z.literal("required"),
  }),
});
export type PasskeyCreationOptions = z.infer<typeof passkeyCreationOptionsSchema>;

/** Has no `allowCredentials`: credentials are discoverable, so the options identify no account. */
export const passkeyRequestOptionsSchema = z.object({
  challenge: z.string(),
  timeout: z.number(),
  rpId: z.string(),
  userVerification: z.literal("required"),
});
export type PasskeyRequestOptions = z.infer<typeof passkeyRequestOptionsSchema>;

const passkeyRegistrationSchema = z.object({
  challenge: base64UrlSchema,
  credential: z.object({
    id: credentialIdSchema,
    response: z.object({ clientDataJSON: base64UrlSchema, attestationObject: base64UrlSchema }),
  }),
});
export type PasskeyRegistration = z.infer<typeof passkeyRegistrationSchema>;

export const passkeyAssertionSchema = z.object({
  challenge: base64UrlSchema,
  credential: z.object({
    id: credentialIdSchema,
    response: z.object({
      clientDataJSON: base64UrlSchema,
      authenticatorData: base64UrlSchema,
      signature: base64UrlSchema,
    }),
  }),
});
export type PasskeyAssertion = z.infer<typeof passkeyAssertionSchema>;

const passkeySchema = z.object({
  id: z.string(),
  /** The password manager that holds it. Null if the authenticator's AAGUID is unknown. */
  providerName: z.string().nullable(),
  createdAt: momentSchema,
  lastUsedAt: momentSchema.nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;

const passkeyListSchema = z.object({
  /** False on a server without `PUBLIC_URL`. */
  isEnabled: z.boolean(),
  items: z.array(passkeySchema),
});
export type PasskeyList = z.infer<typeof passkeyListSchema>;

export const passkeyRoutes = {
  listPasskeys: defineRoute({
    method: "GET",
    path: "/passkeys",
    summary: "List the user's passkeys, oldest first",
    response: passkeyListSchema,
  }),
  startPasskeyRegistration: defineRoute({
    method: "POST",
    path: "/passkeys/options",
    summary: "Issue the WebAuthn options for creating a passkey",
    response: passkeyCreationOptionsSchema,
  }),
  registerPasskey: defineRoute({
    method: "POST",
    path: "/passkeys",
    summary: "Verify and store a new passkey",
    body: passkeyRegistrationSchema,
    response: passkeySchema,
    status: 201,
  }),
  deletePasskey: defineRoute({
    method: "DELETE",
    path: "/passkeys/:id",
    summary: "Remove a passkey. Idempotent",
    params: z.object({ id: z.uuid() }),
  }),
};
