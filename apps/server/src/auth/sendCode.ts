import { DAY_MS, SIGN_IN_CODE_MINUTES } from "@lamella/contract";

import { Refusal } from "../http/refusal";
import { refundAllowance, spendAllowance, type RateLimit } from "../limits/rateLimit";
import type { Mail } from "../mail/mailer";
import type { Services } from "../services";
import { MINUTE_MS } from "../time";
import { drawCode, storeCode } from "./signInCodes";

const complaint = "Too many codes were sent to this address.";
const ADDRESS_LIMITS: RateLimit[] = [
  { name: "codes to an address", allowed: 5, windowMs: 15 * MINUTE_MS, complaint },
  { name: "codes to an address in a day", allowed: 20, windowMs: DAY_MS, complaint },
];

/** Roomy, because a whole hospital or lecture hall can share one IP address. */
const CLIENT_LIMIT: RateLimit = {
  name: "codes from a client",
  allowed: 300,
  windowMs: 15 * MINUTE_MS,
  complaint: "Too many codes were requested from this network.",
};

function codeMail(to: string, code: string): Mail {
  const paragraphs = [
    `Your Lamella sign-in code is ${code}`,
    `It works once, within ${SIGN_IN_CODE_MINUTES} minutes.`,
    "If you didn't ask for it, ignore this email. Nobody can sign in without the code.",
  ];
  return { to, subject: `${code} is your Lamella code`, text: paragraphs.join("\n\n") };
}

/** Never looks at accounts, so nothing in the reply can tell who has one. */
export async function sendCode(services: Services, email: string, client: string): Promise<void> {
  await spendAllowance(services, CLIENT_LIMIT, client);
  for (const limit of ADDRESS_LIMITS) await spendAllowance(services, limit, email);
  const code = drawCode();
  try {
    await services.mailer.send(codeMail(email, code));
  } catch (error) {
    // A mail server's own words can quote the address or the message.
    const { code: cause, responseCode } = error as { code?: string; responseCode?: number };
    services.log.error({ cause, responseCode }, "The mail server did not take a sign-in code");
    for (const limit of ADDRESS_LIMITS) await refundAllowance(services, limit, email);
    throw new Refusal(
      "mail_unavailable",
      "We couldn't send the email. Check the address and try again.",
    );
  }
  await storeCode(services, email, code);
}
