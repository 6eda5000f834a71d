import { z } from "zod";

import { tidyLine } from "../fields";
import { defineRoute } from "../route";
import { userSchema } from "./account";

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_MINUTES = 10;

const EMAIL_MESSAGE = "Enter an email address like name@hospital.org.";
const CODE_MESSAGE = "Enter the six-digit code from the email.";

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

export const authRoutes = {
  startSignIn: defineRoute({
    method: "POST",
    path: "/auth/start",
    summary: "Email a one-time code",
    isPublic: true,
    body: z.object({ email: emailSchema }),
    response: z.object({ expiresInSeconds: z.number() }),
  }),
  verifySignIn: defineRoute({
    method: "POST",
    path: "/auth/verify",
    summary: "Trade the code for a token, creating the account on first use",
    isPublic: true,
    body: z.object({ email: emailSchema, code: signInCodeSchema }),
    response: z.object({ token: z.string(), user: userSchema }),
  }),
  signOut: defineRoute({
    method: "POST",
    path: "/auth/sign-out",
    summary: "Revoke the token that makes the call",
  }),
};
