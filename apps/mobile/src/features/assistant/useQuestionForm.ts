import { questionTextSchema } from "@lamella/contract";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import uuid from "react-native-uuid";

import { describeError } from "@/api/describeError";
import { isRefusal } from "@/api/errors";
import { usePlanGate } from "@/features/premium/usePlanGate";
import { useApi } from "@/hooks/useApi";

import { buildThreadKey, removePendingExchange } from "./threadCache";
import { useAnswerRequest } from "./useAnswerRequest";
import { useDraft } from "./useDraft";
import { getUsedCount, useQuota } from "./useQuota";
import { useThread } from "./useThread";
import { useThreadSelection } from "./useThreadSelection";

export interface QuestionForm {
  draft: string;
  changeDraft(text: string): void;
  /** If `text` is the draft, the draft is cleared only once the question is in a thread. */
  submitQuestion(text: string): void;
  isSubmitting: boolean;
  errorMessage: string | undefined;
}

export function useQuestionForm(): QuestionForm {
  const api = useApi();
  const queryClient = useQueryClient();
  const quota = useQuota();
  const checkPlanLimit = usePlanGate();
  const { requestAnswer } = useAnswerRequest();
  const [selection, updateSelection] = useThreadSelection();
  const { exchanges } = useThread(selection.threadId);
  const [draft, setDraft] = useDraft();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function createThread(): Promise<string> {
    const thread = await api.createThread({ body: { pmid: selection.pmid } });
    queryClient.setQueryData(buildThreadKey(thread.id), thread);
    updateSelection(() => ({ threadId: thread.id }));
    return thread.id;
  }

  const submission = useMutation({
    async mutationFn(text: string) {
      const threadId = selection.threadId ?? (await createThread());
      const exchange = {
        id: uuid.v4(),
        question: questionTextSchema.parse(text),
        createdAt: new Date().toISOString(),
        isComplete: false,
        index: exchanges.length,
      };
      setDraft((current) => (current === text ? "" : current));
      requestAnswer({
        threadId,
        exchange,
        // The server does not store a refused question, so it returns to the composer.
        onRefusal(error) {
          removePendingExchange(queryClient, threadId, exchange.id);
          setDraft((current) => `${text} ${current}`.trim());
          if (!isRefusal(error, "quota_exceeded")) setErrorMessage(describeError(error));
        },
      });
    },
    onError: (error) => setErrorMessage(describeError(error)),
  });

  function submitQuestion(text: string): void {
    const { error } = questionTextSchema.safeParse(text);
    setErrorMessage(error?.issues[0]?.message);
    if (error) return;
    if (checkPlanLimit("questions", quota ? getUsedCount(quota) : 0)) submission.mutate(text);
  }

  function changeDraft(text: string): void {
    setDraft(text);
    setErrorMessage(undefined);
  }

  return { draft, changeDraft, submitQuestion, isSubmitting: submission.isPending, errorMessage };
}
