import { zodResolver } from "@hookform/resolvers/zod";
import { type Topic, type TopicDraft, topicDraftSchema } from "@lamella/contract";
import { useForm, type UseFormReturn } from "react-hook-form";

import { showFormError } from "@/api/showFormError";
import { usePlanRefusalHandler } from "@/features/premium/usePlanGate";

import { useSaveTopic } from "./topicActions";

interface TopicEditor {
  form: UseFormReturn<TopicDraft>;
  isSaving: boolean;
  isSaved: boolean;
  save(): void;
}

export function useTopicEditor(topic: Topic | undefined): TopicEditor {
  const saveTopic = useSaveTopic(topic?.id);
  const handlePlanRefusal = usePlanRefusalHandler();
  const form = useForm({
    resolver: zodResolver(topicDraftSchema),
    defaultValues: {
      name: topic?.name ?? "",
      query: topic?.query ?? "",
      subspecialtyId: topic?.subspecialtyId ?? null,
    },
  });

  function onError(error: Error): void {
    if (!handlePlanRefusal(error)) showFormError(form.setError, error, ["name", "query"]);
  }

  return {
    form,
    isSaving: saveTopic.isPending,
    isSaved: saveTopic.isSuccess,
    save: form.handleSubmit((draft) => saveTopic.mutate(draft, { onError })),
  };
}
