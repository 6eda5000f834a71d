import { once } from "node:events";
import type { AddressInfo } from "node:net";

import Fastify from "fastify";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

import { renderInboxPage } from "./inboxPage";

const HOST = "127.0.0.1";

export interface CaughtMessage {
  to: string;
  subject: string;
  text: string;
}

export interface MailCatcherOptions {
  smtpPort?: number;
  inboxPort?: number;
  onMessage?: (message: CaughtMessage) => void;
}

export interface MailCatcher {
  smtpUrl: string;
  inboxUrl: string;
  /** Newest first. A message is here before its sender hears that it was accepted. */
  messages: CaughtMessage[];
  close(): Promise<void>;
}

function createSmtpServer(keep: (message: CaughtMessage) => void): SMTPServer {
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, session, done) {
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        for (const { address } of session.envelope.rcptTo) keep({ to: address, subject, text });
        done();
      }, done);
    },
  });
  // A sender that drops its connection must not take the process down.
  return smtp.on("error", () => {});
}

/** An SMTP server that delivers nothing, and an inbox that shows what it received. */
export async function startMailCatcher(options: MailCatcherOptions = {}): Promise<MailCatcher> {
  const messages: CaughtMessage[] = [];
  const smtp = createSmtpServer((message) => {
    messages.unshift(message);
    options.onMessage?.(message);
  });

  const inbox = Fastify({ forceCloseConnections: true });
  inbox.get("/", (_, reply) =>
    reply.type("text/html; charset=utf-8").send(renderInboxPage(messages)),
  );
  inbox.get("/messages", () => messages);

  async function close(): Promise<void> {
    await Promise.all([inbox.close(), new Promise<void>((resolve) => smtp.close(resolve))]);
  }

  try {
    await once(smtp.listen(options.smtpPort ?? 0, HOST), "listening");
    const inboxUrl = await inbox.listen({ host: HOST, port: options.inboxPort ?? 0 });
    const { port } = smtp.server.address() as AddressInfo;
    return { smtpUrl: `smtp://${HOST}:${port}`, inboxUrl, messages, close };
  } catch (error) {
    await close();
    throw error;
  }
}
