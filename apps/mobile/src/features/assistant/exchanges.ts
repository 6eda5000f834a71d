import type { AssistantMessage } from "@lamella/contract";

import type { Answer } from "./readAnswerStream";

/** A question and its answer. */
export interface Exchange {
  /** The question's message id, which a retry sends again. */
  id: string;
  question: string;
  createdAt: string;
  /** Partial or absent unless `isComplete`. */
  answer?: Answer;
  isComplete: boolean;
  /** The server's reason, if it refused the last attempt. */
  errorMessage?: string;
  /** Of a pending exchange: its index in the thread when it was asked. */
  index?: number;
}

function pairMessages(messages: AssistantMessage[]): Exchange[] {
  return messages.flatMap(({ id, role, text, createdAt }, index) => {
    if (role !== "user") return [];
    const nextMessage = messages[index + 1];
    const answer = nextMessage?.role === "assistant" ? nextMessage : undefined;
    return { id, question: text, createdAt, answer, isComplete: answer !== undefined };
  });
}

/** Merges the server's `messages` with the device's `pendingExchanges`. A complete answer wins. */
export function mergeExchanges(
  messages: AssistantMessage[],
  pendingExchanges: Exchange[],
): Exchange[] {
  const exchanges = pairMessages(messages);
  for (const pending of pendingExchanges) {
    const storedIndex = exchanges.findIndex(({ id }) => id === pending.id);
    if (storedIndex === -1) exchanges.splice(pending.index ?? exchanges.length, 0, pending);
    else if (!exchanges[storedIndex]?.isComplete) exchanges[storedIndex] = pending;
  }
  return exchanges;
}
