import type { AssistantMessage, ThreadDetail } from "@lamella/contract";
import type { QueryClient, QueryKey } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";

import type { Exchange } from "./exchanges";

export function buildThreadKey(threadId: string | undefined): QueryKey {
  return [...queryKeys.thread, threadId];
}

/** The key of the thread's exchanges that have no complete answer yet. */
export function buildPendingKey(threadId: string | undefined): QueryKey {
  return [...queryKeys.assistantState, "pending", threadId];
}

export function savePendingExchange(
  queryClient: QueryClient,
  threadId: string,
  exchange: Exchange,
): void {
  queryClient.setQueryData<Exchange[]>(buildPendingKey(threadId), (exchanges = []) =>
    exchanges.some(({ id }) => id === exchange.id)
      ? exchanges.map((current) => (current.id === exchange.id ? exchange : current))
      : [...exchanges, exchange],
  );
}

export function removePendingExchange(
  queryClient: QueryClient,
  threadId: string,
  exchangeId: string,
): void {
  queryClient.setQueryData<Exchange[]>(buildPendingKey(threadId), (exchanges) =>
    exchanges?.filter(({ id }) => id !== exchangeId),
  );
}

/** Moves a pending exchange into the cached thread, with `answer` directly after its question. */
export function completeExchange(
  queryClient: QueryClient,
  { id, question, createdAt }: Exchange,
  answer: AssistantMessage,
): void {
  const { threadId } = answer;
  queryClient.setQueryData<ThreadDetail>(buildThreadKey(threadId), (thread) => {
    if (!thread) return undefined;
    const messages = thread.messages.filter((message) => message.id !== answer.id);
    if (!messages.some((message) => message.id === id)) {
      messages.push({
        id,
        threadId,
        role: "user",
        text: question,
        citations: [],
        sources: [],
        createdAt,
      });
    }
    return {
      ...thread,
      messages: messages.flatMap((message) => (message.id === id ? [message, answer] : message)),
    };
  });
  removePendingExchange(queryClient, threadId, id);
}
