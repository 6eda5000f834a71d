import { createTransport } from "nodemailer";

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** Each step gives up well inside the 15 seconds for which the app waits. */
const STEP_TIMEOUT_MS = 6000;

export function createSmtpMailer(url: string, from: string): Mailer {
  const address = new URL(url);
  // Nodemailer reads its options from the address, where the operator's own values win.
  for (const option of ["connectionTimeout", "greetingTimeout", "socketTimeout"]) {
    if (!address.searchParams.has(option)) address.searchParams.set(option, `${STEP_TIMEOUT_MS}`);
  }
  const transport = createTransport(address.href, { from });
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
