import { z } from "zod";

import { tidyLine } from "../fields";
import { defineRoute } from "../route";
import { userSchema } from "./account";
import { passkeyAssertionSchema, passkeyRequestOptionsSchema } from "./passkeys";

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_MINUTES = 10;

const EMAIL_MESSAGE = "Enter an email address like name@hospital.org.";
const CODE_MESSAGE = "Enter the six-digit code from the email.";
const METHOD_MESSAGE = "Sign in with a code or a passkey.";

/** Mail programs copy an address as `Name <address>` or `mailto:address`. */
function bareAddress(text: string): string {
  const line = tidyLine(text).toLowerCase();
  return (/<([^<>]+)>$/.exec(line)?.[1] ?? line).replace(/^mailto:/, "").trim();
}

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .max(254, { error: EMAIL_MESSAGE, abort: true })
  .overwrite(bareAddress)
  .pipe(z.email(EMAIL_MESSAGE));

export const signInCodeSchema = z
  .string(CODE_MESSAGE)
  .overwrite((text) => tidyLine(text.normalize("NFKC")).replace(/[ -]/g, ""))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), CODE_MESSAGE);

export const codeRequestSchema = z.object({ email: emailSchema });
export const codeSignInSchema = z.object({ email: emailSchema, code: signInCodeSchema });

const codeMethod = { method: z.literal("code").optional() };
const passkeyMethod = { method: z.literal("passkey") };

export const authRoutes = {
  startSignIn: defineRoute({
    method: "POST",
    path: "/auth/start",
    summary: "Email a one-time code, or issue a passkey challenge",
    isPublic: true,
    body: z.discriminatedUnion(
      "method",
      [codeRequestSchema.extend(codeMethod), z.object(passkeyMethod)],
      METHOD_MESSAGE,
    ),
    response: z.object({
      expiresInSeconds: z.number(),
      /** Present if `method` is "passkey". */
      passkeyOptions: passkeyRequestOptionsSchema.optional(),
    }),
  }),
  verifySignIn: defineRoute({
    method: "POST",
    path: "/auth/verify",
    summary: "Exchange a code or passkey assertion for a token. The first code creates the account",
    isPublic: true,
    body: z.discriminatedUnion(
      "method",
      [codeSignInSchema.extend(codeMethod), passkeyAssertionSchema.extend(passkeyMethod)],
      METHOD_MESSAGE,
    ),
    response: z.object({
      token: z.string(),
      user: userSchema,
      /** Passkeys are enabled on the server, and the user has none. */
      shouldOfferPasskey: z.boolean(),
    }),
  }),
  signOut: defineRoute({
    method: "POST",
    path: "/auth/sign-out",
    summary: "Revoke the token that makes the call",
  }),
  deleteAccount: defineRoute({
    method: "DELETE",
    path: "/me",
    summary: "Delete the user and all of their records, revoking their tokens and shares",
  }),
};
