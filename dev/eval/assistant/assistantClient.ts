import {
  ANSWER_EVENT_SCHEMAS,
  type AssistantMessage,
  authRoutes,
  threadDetailSchema,
} from "@lamella/contract";
import { createParser, type EventSourceMessage } from "eventsource-parser";

import { signInCodeOf } from "../../mail/signInCode";
import type { Backend } from "../../run/startBackend";

const EMAIL = "evaluation@example.org";

export interface ApiSession {
  baseUrl: string;
  token?: string;
}

async function postJson(
  { baseUrl, token }: ApiSession,
  path: string,
  body: object,
): Promise<Response> {
  const response = await fetch(baseUrl + path, {
    method: "POST",
    headers: {
      "content-type": "application/json",
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`POST ${path} returned status ${response.status}: ${await response.text()}`);
  }
  return response;
}

export async function signInAsPremium({ url: baseUrl, mail }: Backend): Promise<ApiSession> {
  await postJson({ baseUrl }, "/auth/start", { email: EMAIL });
  const [code] = mail.messages.map(signInCodeOf);
  const response = await postJson({ baseUrl }, "/auth/verify", { email: EMAIL, code });
  const { token, user } = authRoutes.verifySignIn.response.parse(await response.json());
  const session = { baseUrl, token };
  await postJson(session, "/billing/verify", {
    store: "google",
    receipt: `dev-purchase.${user.id}`,
  });
  return session;
}

/** Asks in a new thread, so that no question is treated as a follow-up. */
export async function askQuestion(session: ApiSession, text: string): Promise<AssistantMessage> {
  const threadResponse = await postJson(session, "/assistant/threads", {});
  const thread = threadDetailSchema.parse(await threadResponse.json());
  const stream = await postJson(session, `/assistant/threads/${thread.id}/messages`, { text });

  const events: EventSourceMessage[] = [];
  createParser({ onEvent: (event) => events.push(event) }).feed(await stream.text());
  const doneEvent = events.find(({ event }) => event === "done");
  if (!doneEvent) throw new Error(`The stream for "${text}" ended without a done event.`);
  return ANSWER_EVENT_SCHEMAS.done.parse(JSON.parse(doneEvent.data)).message;
}
