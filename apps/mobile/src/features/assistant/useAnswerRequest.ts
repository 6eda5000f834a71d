import { useMutation, useMutationState, useQueryClient } from "@tanstack/react-query";

import { isRefusal, RefusalError } from "@/api/errors";
import { queryKeys } from "@/api/queryKeys";
import { useAccountCache } from "@/features/papers/useAccountCache";
import { usePlanRefusalHandler } from "@/features/premium/usePlanGate";
import { useApi } from "@/hooks/useApi";

import type { Exchange } from "./exchanges";
import { readAnswerStream } from "./readAnswerStream";
import { buildThreadKey, completeExchange, savePendingExchange } from "./threadCache";

const MUTATION_KEY = ["requestAnswer"];

interface AnswerRequest {
  threadId: string;
  exchange: Exchange;
  onRefusal?: (error: RefusalError) => void;
}

interface AnswerRequests {
  requestAnswer(request: AnswerRequest): void;
  /** The ids of the exchanges whose answers are in flight, in any thread. */
  streamingIds: string[];
}

/** Streams answers into the account's cache, so that a question survives a failure or a restart. */
export function useAnswerRequest(): AnswerRequests {
  const api = useApi();
  const queryClient = useQueryClient();
  const { papers } = useAccountCache();
  const handlePlanRefusal = usePlanRefusalHandler();

  async function streamAnswer({ threadId, exchange, onRefusal }: AnswerRequest): Promise<void> {
    let pending = exchange;
    function updatePending(changes: Partial<Exchange>): void {
      pending = { ...pending, ...changes };
      savePendingExchange(queryClient, threadId, pending);
    }

    updatePending({ errorMessage: undefined });
    try {
      const response = await api.askQuestion({
        params: { id: threadId },
        body: { id: exchange.id, text: exchange.question },
      });
      const { message, quota } = await readAnswerStream(response, (answer) =>
        updatePending({ answer }),
      );
      // A read that started before the answer was stored would overwrite it.
      await queryClient.cancelQueries({ queryKey: buildThreadKey(threadId) });
      completeExchange(queryClient, exchange, message);
      queryClient.setQueryData(queryKeys.assistantQuota, quota);
      // Prefetches the cited abstracts for offline use. Paper Detail refetches after a failure.
      papers.loadCards(api, message.citations).catch(() => undefined);
    } catch (error) {
      if (error instanceof RefusalError) {
        updatePending({ errorMessage: error.message });
        onRefusal?.(error);
      }
      if (isRefusal(error, "quota_exceeded")) handlePlanRefusal(error);
      void queryClient.invalidateQueries({ queryKey: queryKeys.assistantQuota });
    }
    void queryClient.invalidateQueries({ queryKey: queryKeys.threads });
  }

  const { mutate } = useMutation({ mutationKey: MUTATION_KEY, mutationFn: streamAnswer });
  const streamingIds = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: "pending" },
    select: ({ state }) => (state.variables as AnswerRequest).exchange.id,
  });
  return { requestAnswer: mutate, streamingIds };
}
